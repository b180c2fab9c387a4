import { calculateDistanceM } from '../geo';
import type { Coordinates } from '../types';

export const TROPHY_TIERS = ['bronze', 'silver', 'gold', 'legendary'] as const;
export type TrophyTier = (typeof TROPHY_TIERS)[number];

/**
 * Rows of [ruleKey, threshold, tier, icon]. A trophy's id is its ruleKey followed by its threshold.
 * Ids are persisted in journals: changing either value needs a migration.
 */
const TROPHY_ROWS = [
    ['spotCount', 1, 'bronze', 'map-marker'],
    ['spotCount', 5, 'bronze', 'map-marker-multiple'],
    ['spotCount', 15, 'silver', 'map-marker-path'],
    ['spotCount', 30, 'gold', 'map'],
    ['spotCount', 100, 'legendary', 'map-legend'],
    ['spotCount', 250, 'legendary', 'earth'],
    ['visitCount', 1, 'bronze', 'shoe-print'],
    ['visitCount', 10, 'bronze', 'walk'],
    ['visitCount', 50, 'silver', 'hiking'],
    ['visitCount', 100, 'gold', 'bag-personal'],
    ['visitCount', 250, 'gold', 'sign-direction'],
    ['visitCount', 1000, 'legendary', 'infinity'],
    ['visitDayCount', 5, 'bronze', 'sprout'],
    ['visitDayCount', 15, 'bronze', 'leaf'],
    ['visitDayCount', 40, 'silver', 'tree'],
    ['visitDayCount', 80, 'gold', 'forest'],
    ['visitDayCount', 150, 'legendary', 'auto-fix'],
    ['visitDayCount', 365, 'legendary', 'white-balance-sunny'],
    ['forestVisitCount', 1, 'bronze', 'pine-tree'],
    ['forestVisitCount', 10, 'silver', 'mushroom'],
    ['forestVisitCount', 25, 'gold', 'paw'],
    ['forestVisitCount', 100, 'legendary', 'pine-tree-variant'],
    ['lakeVisitCount', 1, 'bronze', 'duck'],
    ['lakeVisitCount', 10, 'silver', 'waves'],
    ['lakeVisitCount', 25, 'gold', 'kayaking'],
    ['lakeVisitCount', 100, 'legendary', 'sail-boat'],
    ['peaksVisitCount', 1, 'bronze', 'slope-uphill'],
    ['peaksVisitCount', 10, 'silver', 'flag-variant'],
    ['peaksVisitCount', 25, 'gold', 'image-filter-hdr'],
    ['peaksVisitCount', 100, 'legendary', 'summit'],
    ['caveVisitCount', 1, 'bronze', 'bat'],
    ['caveVisitCount', 10, 'silver', 'flashlight'],
    ['caveVisitCount', 25, 'gold', 'diamond-stone'],
    ['caveVisitCount', 100, 'legendary', 'pickaxe'],
    ['skyVisitCount', 1, 'bronze', 'weather-partly-cloudy'],
    ['skyVisitCount', 10, 'silver', 'kite'],
    ['skyVisitCount', 25, 'gold', 'airballoon'],
    ['skyVisitCount', 100, 'legendary', 'star-shooting'],
    ['snowVisitCount', 1, 'bronze', 'snowman'],
    ['snowVisitCount', 10, 'silver', 'ski'],
    ['snowVisitCount', 25, 'gold', 'snowflake'],
    ['snowVisitCount', 100, 'legendary', 'snowflake-variant'],
    ['waterVisitCount', 1, 'bronze', 'water'],
    ['waterVisitCount', 10, 'silver', 'fish'],
    ['waterVisitCount', 25, 'gold', 'waterfall'],
    ['waterVisitCount', 100, 'legendary', 'lighthouse'],
    ['heritageVisitCount', 1, 'bronze', 'pillar'],
    ['heritageVisitCount', 10, 'silver', 'castle'],
    ['heritageVisitCount', 25, 'gold', 'timer-sand'],
    ['heritageVisitCount', 100, 'legendary', 'shield-crown'],
    ['meadowVisitCount', 1, 'bronze', 'grass'],
    ['meadowVisitCount', 10, 'silver', 'flower'],
    ['meadowVisitCount', 25, 'gold', 'bee'],
    ['meadowVisitCount', 100, 'legendary', 'butterfly'],
    ['visitedFamilyCount', 3, 'bronze', 'shape'],
    ['visitedFamilyCount', 6, 'silver', 'palette'],
    ['visitedFamilyCount', 9, 'legendary', 'creation'],
    ['visitedActivityCount', 5, 'bronze', 'magnify'],
    ['visitedActivityCount', 12, 'silver', 'puzzle'],
    ['visitedActivityCount', 25, 'gold', 'dice-multiple'],
    ['visitedActivityCount', 50, 'legendary', 'bookshelf'],
    ['sameSpotVisitCount', 3, 'bronze', 'repeat'],
    ['sameSpotVisitCount', 10, 'silver', 'bench'],
    ['sameSpotVisitCount', 25, 'gold', 'tent'],
    ['sameSpotVisitCount', 100, 'legendary', 'home-heart'],
    ['allSeasonSpotCount', 1, 'silver', 'sun-snowflake-variant'],
    ['allSeasonSpotCount', 3, 'gold', 'leaf-maple'],
    ['allSeasonSpotCount', 10, 'legendary', 'orbit'],
    ['sameSpotYearCount', 2, 'bronze', 'calendar-refresh'],
    ['sameSpotYearCount', 3, 'silver', 'campfire'],
    ['sameSpotYearCount', 5, 'gold', 'bullseye'],
    ['sunriseVisitCount', 1, 'bronze', 'coffee'],
    ['sunriseVisitCount', 5, 'silver', 'weather-sunset-up'],
    ['sunriseVisitCount', 20, 'gold', 'bird'],
    ['sunsetVisitCount', 1, 'bronze', 'weather-sunset'],
    ['sunsetVisitCount', 5, 'silver', 'weather-sunset-down'],
    ['sunsetVisitCount', 20, 'gold', 'sunglasses'],
    ['nightVisitCount', 1, 'bronze', 'weather-night'],
    ['nightVisitCount', 5, 'silver', 'owl'],
    ['nightVisitCount', 20, 'gold', 'telescope'],
    ['streakWeekCount', 2, 'bronze', 'flash'],
    ['streakWeekCount', 4, 'bronze', 'candle'],
    ['streakWeekCount', 12, 'silver', 'fire'],
    ['streakWeekCount', 26, 'gold', 'weather-partly-rainy'],
    ['streakWeekCount', 52, 'legendary', 'torch'],
    ['noteCount', 1, 'bronze', 'pencil'],
    ['noteCount', 10, 'silver', 'notebook'],
    ['noteCount', 50, 'gold', 'feather'],
    ['noteCount', 200, 'legendary', 'book-open-page-variant'],
    ['photoCount', 1, 'bronze', 'camera-iris'],
    ['photoCount', 25, 'silver', 'image-multiple'],
    ['photoCount', 250, 'gold', 'camera'],
    ['photoCount', 1000, 'legendary', 'image-frame'],
    ['videoCount', 1, 'bronze', 'movie-open'],
    ['videoCount', 10, 'silver', 'filmstrip'],
    ['discoveredSpotCount', 1, 'bronze', 'image-search'],
    ['discoveredSpotCount', 5, 'silver', 'history'],
    ['discoveredSpotCount', 20, 'gold', 'treasure-chest'],
    ['onSiteSpotCount', 3, 'bronze', 'crosshairs-gps'],
    ['onSiteSpotCount', 15, 'silver', 'map-marker-radius'],
    ['spotDistanceKm', 10, 'bronze', 'bike'],
    ['spotDistanceKm', 100, 'silver', 'train'],
    ['spotDistanceKm', 1000, 'gold', 'compass-rose'],
    ['spotDistanceKm', 5000, 'legendary', 'globe-model'],
    ['challengeCount', 1, 'bronze', 'flag-checkered'],
    ['challengeCount', 10, 'silver', 'bullseye-arrow'],
    ['challengeCount', 25, 'gold', 'medal'],
    ['challengeCount', 100, 'legendary', 'trophy'],
    ['favouriteSpotCount', 3, 'bronze', 'heart'],
    ['favouriteSpotCount', 10, 'silver', 'heart-multiple'],
    ['ratedSpotCount', 5, 'bronze', 'star-half-full'],
    ['ratedSpotCount', 20, 'silver', 'star'],
    ['calendarMonthCount', 6, 'silver', 'circle-half-full'],
    ['calendarMonthCount', 12, 'gold', 'calendar-check'],
    ['sameDaySpotCount', 3, 'bronze', 'routes'],
    ['sameDaySpotCount', 5, 'silver', 'map-marker-distance'],
    ['level', 5, 'silver', 'chevron-double-up'],
    ['level', 10, 'gold', 'shield-star'],
    ['level', 20, 'legendary', 'crown'],
] as const;

type TrophyRow = (typeof TROPHY_ROWS)[number];
type RowId<Row> = Row extends TrophyRow ? `${Row[0]}${Row[1]}` : never;

export type TrophyId = RowId<TrophyRow>;
export type TrophyRuleKey = TrophyRow[0];

export interface Trophy {
    id: TrophyId;
    tier: TrophyTier;
    ruleKey: TrophyRuleKey;
    threshold: number;
    /** A MaterialCommunityIcons glyph name. */
    icon: TrophyRow[3];
}

export interface TrophyStatus extends Trophy {
    /** The rule's value, capped at `threshold`. */
    progress: number;
    unlockedAt: number | null;
    /** True for a locked trophy that the free tier cannot unlock. */
    requiresPremium: boolean;
}

export const TROPHIES: readonly Trophy[] = TROPHY_ROWS.map(([ruleKey, threshold, tier, icon]) => ({
    id: `${ruleKey}${threshold}` as TrophyId,
    tier,
    ruleKey,
    threshold,
    icon,
}));

/** Returns the distance in whole kilometres from the first of `positions` to the farthest one. */
export function calculateSpotDistanceKm(positions: readonly Coordinates[]): number {
    const maxDistanceM = positions.reduce(
        (maximum, position) => Math.max(maximum, calculateDistanceM(positions[0], position)),
        0,
    );
    return Math.floor(maxDistanceM / 1000);
}

export function isUnlocked(trophy: TrophyStatus): boolean {
    return trophy.unlockedAt !== null;
}

/** Comparator that orders trophies from legendary to bronze. */
export function compareTrophyTiers(left: Trophy, right: Trophy): number {
    return TROPHY_TIERS.indexOf(right.tier) - TROPHY_TIERS.indexOf(left.tier);
}

/** Adds 1 to both terms of the fraction, so that 0 / 1 ranks between 1 / 10 and 8 / 10. */
function getCompletionScore({ progress, threshold }: TrophyStatus): number {
    return (progress + 1) / (threshold + 1);
}

/**
 * Comparator for display: unlocked trophies from newest to oldest, then locked ones by descending
 * completion, with those that require Premium last.
 */
export function compareTrophyStatuses(left: TrophyStatus, right: TrophyStatus): number {
    return (
        (right.unlockedAt ?? 0) - (left.unlockedAt ?? 0) ||
        Number(left.requiresPremium) - Number(right.requiresPremium) ||
        getCompletionScore(right) - getCompletionScore(left) ||
        (left.unlockedAt === null
            ? compareTrophyTiers(right, left)
            : compareTrophyTiers(left, right))
    );
}

/**
 * Selects `count` of `trophies`, which are in display order: half unlocked and half locked, unless
 * one group has too few.
 */
export function selectPreviewTrophies(
    trophies: readonly TrophyStatus[],
    count: number,
): TrophyStatus[] {
    const lockedTrophies = trophies.filter((trophy) => !isUnlocked(trophy));
    const maxUnlockedCount = Math.max(count / 2, count - lockedTrophies.length);
    return [...trophies.filter(isUnlocked).slice(0, maxUnlockedCount), ...lockedTrophies].slice(
        0,
        count,
    );
}
