/** The Premium policy: every difference between the free tier and Premium is decided here. */
import { JournalError } from './errors';
import type { Trophy } from './progress/trophies';
import type { Settings } from './settings';
import type { ChallengePeriod, MemoryKind, WorldTier } from './types';

export const FREE_SPOT_LIMIT = 30;
export const FREE_MAX_WORLD_TIER: WorldTier = 3;

export function isPremiumActive(
    { premium, premiumExpiresAt }: Pick<Settings, 'premium' | 'premiumExpiresAt'>,
    now: number,
): boolean {
    return premium && (premiumExpiresAt === null || now < premiumExpiresAt);
}

export function getRemainingSpotCount(spotCount: number, isPremium: boolean): number {
    return isPremium ? Infinity : Math.max(0, FREE_SPOT_LIMIT - spotCount);
}

export function canAddSpot(spotCount: number, isPremium: boolean): boolean {
    return getRemainingSpotCount(spotCount, isPremium) > 0;
}

export function assertSpotCapacity(
    spotCount: number,
    addedCount: number,
    isPremium: boolean,
): void {
    if (addedCount > getRemainingSpotCount(spotCount, isPremium)) {
        throw new JournalError(
            'spotLimitReached',
            `spotCount ${spotCount} plus addedCount ${addedCount} exceeds ${FREE_SPOT_LIMIT}`,
        );
    }
}

export function canUseLayer(layer: { premiumOnly: boolean }, isPremium: boolean): boolean {
    return isPremium || !layer.premiumOnly;
}

export function canReachWorldTier(tier: WorldTier, isPremium: boolean): boolean {
    return isPremium || tier <= FREE_MAX_WORLD_TIER;
}

export function getVisibleWorldTier(earnedTier: WorldTier, isPremium: boolean): WorldTier {
    return canReachWorldTier(earnedTier, isPremium) ? earnedTier : FREE_MAX_WORLD_TIER;
}

export function canUnlockTrophy(trophy: Pick<Trophy, 'tier'>, isPremium: boolean): boolean {
    return isPremium || trophy.tier !== 'legendary';
}

export function canSeeMemory(kind: MemoryKind, isPremium: boolean): boolean {
    return isPremium || kind === 'anniversary';
}

export function canJoinChallenge(period: ChallengePeriod, isPremium: boolean): boolean {
    return isPremium || period === 'week';
}

export function canUseBackup(isPremium: boolean): boolean {
    return isPremium;
}
