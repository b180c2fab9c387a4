import { clusterPhotos, getCentroid, type PhotoCluster } from './photoClusters';
import type { DatedPhoto } from './photoDays';
import { findIndexesNear, SAME_LOCATION_RADIUS_M } from './proximityGrid';
import type { Coordinates, LocalDate } from './types';

/** A cluster that becomes a stored `Suggestion` when the user opens or dismisses it. */
export interface SuggestionCandidate extends PhotoCluster {
    /** The distinct dates of its photos, ascending. */
    localDates: LocalDate[];
}

interface SuggestionSections {
    outings: SuggestionCandidate[];
    frequentLocations: SuggestionCandidate[];
}

const FREQUENT_DAY_COUNT = 20;
/** Within this distance of a frequent location, photos are likely to show everyday life. */
const NEIGHBORHOOD_RADIUS_M = 2000;
const NEIGHBORHOOD_SCORE_FACTOR = 0.25;

export function isFrequentLocation(dayCount: number): boolean {
    return dayCount >= FREQUENT_DAY_COUNT;
}

/** Many photos on few days indicate an outing; a few photos on each of many days, a routine. */
function calculateScore(candidate: SuggestionCandidate, isInNeighborhood: boolean): number {
    const score = candidate.assetIds.length / Math.sqrt(candidate.localDates.length);
    return isInNeighborhood ? score * NEIGHBORHOOD_SCORE_FACTOR : score;
}

function rankCandidates(candidates: readonly SuggestionCandidate[]): SuggestionCandidate[] {
    const frequentPositions = candidates
        .filter(({ localDates }) => isFrequentLocation(localDates.length))
        .map(getCentroid);
    const neighborhoodIndexes = findIndexesNear(
        candidates.map(getCentroid),
        frequentPositions,
        NEIGHBORHOOD_RADIUS_M,
    );
    return candidates
        .map((candidate, index) => ({
            candidate,
            score: calculateScore(candidate, neighborhoodIndexes.has(index)),
        }))
        .sort(
            (first, second) =>
                second.score - first.score || second.candidate.lastAt - first.candidate.lastAt,
        )
        .map(({ candidate }) => candidate);
}

/** Clusters `photos` and returns the best candidates first. */
export function findCandidates(photos: readonly DatedPhoto[]): SuggestionCandidate[] {
    const datesByAssetId = new Map<string, LocalDate>();
    photos.forEach(({ assetId, localDate }) => datesByAssetId.set(assetId, localDate));
    const candidates = clusterPhotos(photos).map((cluster) => {
        const dates = new Set(cluster.assetIds.map((assetId) => datesByAssetId.get(assetId)));
        return { ...cluster, localDates: [...dates].filter((date) => date !== undefined).sort() };
    });
    return rankCandidates(candidates);
}

/**
 * Drops the candidates at an existing spot or at a reviewed (accepted or dismissed) suggestion, and
 * those whose photos are at least half reviewed. A smaller overlap is a neighboring location that
 * took over some photos when the clusters were recomputed.
 */
export function selectSuggestionSections(
    candidates: readonly SuggestionCandidate[],
    spots: readonly Coordinates[],
    reviewed: readonly PhotoCluster[],
): SuggestionSections {
    const knownIndexes = findIndexesNear(
        candidates.map(getCentroid),
        [...spots, ...reviewed.map(getCentroid)],
        SAME_LOCATION_RADIUS_M,
    );
    const reviewedAssetIds = new Set(reviewed.flatMap(({ assetIds }) => assetIds));
    const visible = candidates.filter(({ assetIds }, index) => {
        const reviewedCount = assetIds.filter((assetId) => reviewedAssetIds.has(assetId)).length;
        return reviewedCount < assetIds.length / 2 && !knownIndexes.has(index);
    });
    return {
        outings: visible.filter(({ localDates }) => !isFrequentLocation(localDates.length)),
        frequentLocations: visible.filter(({ localDates }) =>
            isFrequentLocation(localDates.length),
        ),
    };
}
