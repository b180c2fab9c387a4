/**
 * Search, filters and sort orders of the spot list. The three steps (index, sort, filter) are
 * separate so that a keystroke repeats only the last one.
 */
import { type ActivityId, type FamilyId, getActivity } from './catalog';
import { calculateDistanceM } from './geo';
import { foldText } from './text';
import type { Coordinates, SpotSummary } from './types';

export const SPOT_SORT_ORDERS = ['newest', 'lastVisit', 'rating', 'nearest', 'name'] as const;
export type SpotSortOrder = (typeof SPOT_SORT_ORDERS)[number];

export interface SpotFilter {
    query: string;
    favouritesOnly: boolean;
    familyId: FamilyId | null;
    activityId: ActivityId | null;
}

export const EMPTY_SPOT_FILTER: SpotFilter = {
    query: '',
    favouritesOnly: false,
    familyId: null,
    activityId: null,
};

export interface SpotIndexEntry {
    spot: SpotSummary;
    foldedName: string;
    familyId: FamilyId;
}

/** A family that occurs in the journal, with those of its activities that occur. */
export interface FamilyFacet {
    familyId: FamilyId;
    activityIds: ActivityId[];
}

/** Summaries are immutable, so saving one spot folds one name instead of all names. */
const entryCache = new WeakMap<SpotSummary, SpotIndexEntry>();

export function buildSpotIndex(spots: readonly SpotSummary[]): SpotIndexEntry[] {
    return spots.map((spot) => {
        let entry = entryCache.get(spot);
        if (!entry) {
            entry = {
                spot,
                foldedName: foldText(spot.name),
                familyId: getActivity(spot.activityId).familyId,
            };
            entryCache.set(spot, entry);
        }
        return entry;
    });
}

/** Keys sort in ascending order. An absent value gives `Infinity`, which sorts last. */
function getSortKey(
    { spot, foldedName }: SpotIndexEntry,
    order: SpotSortOrder,
    origin: Coordinates | null,
): number | string {
    switch (order) {
        case 'newest':
            return -spot.createdAt;
        case 'lastVisit':
            return spot.lastVisitedAt === null ? Infinity : -spot.lastVisitedAt;
        case 'rating':
            return spot.rating === null ? Infinity : -spot.rating;
        case 'nearest':
            return origin === null ? Infinity : calculateDistanceM(origin, spot);
        case 'name':
            return foldedName;
    }
}

/** Returns a sorted copy of `index`. Spots with equal keys are ordered newest first. */
export function sortSpotIndex(
    index: readonly SpotIndexEntry[],
    order: SpotSortOrder,
    origin: Coordinates | null,
): SpotIndexEntry[] {
    return index
        .map((entry) => ({ entry, key: getSortKey(entry, order, origin) }))
        .sort((left, right) => {
            if (left.key === right.key) {
                return right.entry.spot.createdAt - left.entry.spot.createdAt;
            }
            return left.key < right.key ? -1 : 1;
        })
        .map(({ entry }) => entry);
}

/** Returns the spots that match every criterion and whose name contains every word of the query. */
export function filterSpotIndex(
    index: readonly SpotIndexEntry[],
    { query, favouritesOnly, familyId, activityId }: SpotFilter,
): SpotSummary[] {
    let entries = index.filter(
        (entry) =>
            (!favouritesOnly || entry.spot.favourite) &&
            (familyId === null || entry.familyId === familyId) &&
            (activityId === null || entry.spot.activityId === activityId),
    );
    for (const term of new Set(foldText(query).match(/\S+/g))) {
        entries = entries.filter((entry) => entry.foldedName.includes(term));
    }
    return entries.map((entry) => entry.spot);
}

/** Returns the families of the indexed spots, most frequent first. */
export function listFamilyFacets(index: readonly SpotIndexEntry[]): FamilyFacet[] {
    const activityIdsByFamily = new Map<FamilyId, ActivityId[]>();
    for (const { familyId, spot } of index) {
        const activityIds = activityIdsByFamily.get(familyId) ?? [];
        activityIds.push(spot.activityId);
        activityIdsByFamily.set(familyId, activityIds);
    }
    return [...activityIdsByFamily]
        .sort(([, left], [, right]) => right.length - left.length)
        .map(([familyId, activityIds]) => ({ familyId, activityIds: [...new Set(activityIds)] }));
}
