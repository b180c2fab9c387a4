import type { Snapshot } from '../snapshot';
import type { Visit } from '../types';
import { assertPointCount } from './limits';
import type { ImportedSpot } from './types';

/** Returns the spots of an exported journal with their visits, for merging into another journal. */
export function readSnapshotSpots({ spots, visits }: Snapshot): ImportedSpot[] {
    assertPointCount(spots.length);
    const visitsBySpotId = new Map<string, Visit[]>(spots.map((spot) => [spot.id, []]));
    for (const visit of visits) {
        visitsBySpotId.get(visit.spotId)?.push(visit);
    }
    return spots.map((spot, index) => ({
        rowNumber: index + 1,
        name: spot.name,
        lat: spot.lat,
        lon: spot.lon,
        note: spot.note,
        activityId: spot.activityId,
        createdAt: spot.createdAt,
        rating: spot.rating,
        unreadFields: [],
        truncatedFields: [],
        original: { spot, visits: visitsBySpotId.get(spot.id) ?? [] },
    }));
}
