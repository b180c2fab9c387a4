/** One damaged file must not keep the rest of a journal from reaching another phone. */
import type { Snapshot, SnapshotMedia } from '../snapshot';

export interface OmittedMedia {
    mediaCount: number;
    /** The name of each spot that loses a photo or video. */
    spotNames: string[];
}

export interface ReducedSnapshot {
    snapshot: Snapshot;
    /** `null` when `snapshot` is complete. */
    omittedMedia: OmittedMedia | null;
}

/** Removes the records of `damagedMedia` from `snapshot`, and every reference to them. */
export function omitMedia(snapshot: Snapshot, damagedMedia: SnapshotMedia[]): ReducedSnapshot {
    if (damagedMedia.length === 0) {
        return { snapshot, omittedMedia: null };
    }
    const mediaIds = new Set<string | null>(damagedMedia.map(({ id }) => id));
    const spotIds = new Set(damagedMedia.map(({ spotId }) => spotId));
    return {
        snapshot: {
            ...snapshot,
            spots: snapshot.spots.map((spot) =>
                mediaIds.has(spot.coverMediaId) ? { ...spot, coverMediaId: null } : spot,
            ),
            media: snapshot.media.filter(({ id }) => !mediaIds.has(id)),
        },
        omittedMedia: {
            mediaCount: damagedMedia.length,
            spotNames: snapshot.spots.filter(({ id }) => spotIds.has(id)).map(({ name }) => name),
        },
    };
}
