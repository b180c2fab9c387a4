import { canReachWorldTier, getVisibleWorldTier } from '../premium';
import { WORLD_TIERS, type WorldTier } from '../types';

/** The count of distinct visit days at which each tier starts. */
export const TIER_START_VISIT_DAYS: Record<WorldTier, number> = {
    1: 0,
    2: 5,
    3: 15,
    4: 40,
    5: 80,
    6: 150,
};

export interface TierProgress {
    /** `earnedTier` after the Premium gate. */
    tier: WorldTier;
    earnedTier: WorldTier;
    visitDayCount: number;
    nextTier: WorldTier | null;
    nextTierVisitDayCount: number | null;
    /** Progress from `tier` to `nextTier`, from 0 to 1. */
    fraction: number;
    isNextTierLocked: boolean;
}

export function calculateWorldTier(visitDayCount: number): WorldTier {
    return WORLD_TIERS.findLast((tier) => visitDayCount >= TIER_START_VISIT_DAYS[tier]) ?? 1;
}

export function calculateTierProgress(visitDayCount: number, isPremium: boolean): TierProgress {
    const earnedTier = calculateWorldTier(visitDayCount);
    const tier = getVisibleWorldTier(earnedTier, isPremium);
    const nextTier = WORLD_TIERS.find((candidate) => candidate > tier) ?? null;
    const common = { tier, earnedTier, visitDayCount, nextTier };
    if (nextTier === null) {
        return { ...common, nextTierVisitDayCount: null, fraction: 1, isNextTierLocked: false };
    }
    const startDayCount = TIER_START_VISIT_DAYS[tier];
    const endDayCount = TIER_START_VISIT_DAYS[nextTier];
    return {
        ...common,
        nextTierVisitDayCount: endDayCount,
        fraction: Math.min(1, (visitDayCount - startDayCount) / (endDayCount - startDayCount)),
        isNextTierLocked: !canReachWorldTier(nextTier, isPremium),
    };
}
