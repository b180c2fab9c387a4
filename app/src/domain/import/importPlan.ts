import { foldText } from '../text';
import type { Coordinates, Spot, Visit } from '../types';
import type { ImportedSpot } from './types';

/** What a merge needs to know about the journal. */
export interface JournalIndex {
    spots: Pick<Spot, 'id' | 'name' | 'lat' | 'lon'>[];
    visits: Pick<Visit, 'id' | 'spotId' | 'visitedAt'>[];
}

export interface ImportPlan {
    newSpots: ImportedSpot[];
    duplicateSpots: ImportedSpot[];
    /** Visits that the file adds to spots that are already in the journal. */
    addedVisits: Visit[];
}

/** Five decimal places, or about 1 m, so that another tool's rounding does not make a new spot. */
const POSITION_SCALE = 1e5;

function getSpotKey({ name, lat, lon }: Coordinates & { name: string }): string {
    return `${Math.round(lat * POSITION_SCALE)} ${Math.round(lon * POSITION_SCALE)} ${foldText(name)}`;
}

function getVisitKey({ spotId, visitedAt }: JournalIndex['visits'][number]): string {
    return `${spotId} ${visitedAt}`;
}

function findNewVisits(visits: Visit[], journal: JournalIndex): Visit[] {
    const visitIds = new Set(journal.visits.map((visit) => visit.id));
    const visitKeys = new Set(journal.visits.map(getVisitKey));
    return visits.filter((visit) => !visitIds.has(visit.id) && !visitKeys.has(getVisitKey(visit)));
}

/**
 * Separates new spots from duplicates. A duplicate shares its id, a visit, or its name and position
 * with a spot in the journal. A file without ids can also repeat one of its own rows.
 */
export function planImport(importedSpots: ImportedSpot[], journal: JournalIndex): ImportPlan {
    const spotIds = new Set(journal.spots.map((spot) => spot.id));
    const spotIdsByKey = new Map(journal.spots.map((spot) => [getSpotKey(spot), spot.id]));
    const spotIdsByVisitId = new Map(journal.visits.map(({ id, spotId }) => [id, spotId]));
    const seenIdentities = new Set<string>();
    const newSpots: ImportedSpot[] = [];
    const duplicateSpots: ImportedSpot[] = [];
    const visitsOfExistingSpots: Visit[] = [];

    for (const spot of importedSpots) {
        const key = getSpotKey(spot);
        const identity = spot.original?.spot.id ?? key;
        const visits = spot.original?.visits ?? [];
        const visitedSpotId = visits.map(({ id }) => spotIdsByVisitId.get(id)).find(Boolean);
        const existingSpotId = spotIds.has(identity)
            ? identity
            : (visitedSpotId ?? spotIdsByKey.get(key));
        if (existingSpotId !== undefined) {
            duplicateSpots.push(spot);
            for (const visit of visits) {
                visitsOfExistingSpots.push({ ...visit, spotId: existingSpotId });
            }
        } else if (seenIdentities.has(identity)) {
            duplicateSpots.push(spot);
        } else {
            seenIdentities.add(identity);
            newSpots.push(spot);
        }
    }
    return { newSpots, duplicateSpots, addedVisits: findNewVisits(visitsOfExistingSpots, journal) };
}
