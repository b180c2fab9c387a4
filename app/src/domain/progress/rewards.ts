import type { WorldTier } from '../types';
import type { CurrentChallenge } from './challenges';
import type { TrophyId } from './trophies';

/** What one action earned. */
export interface Rewards {
    /** The action's own XP plus the XP of `challenges`. */
    xp: number;
    /** The level reached, or null if it did not increase. */
    level: number | null;
    /** The tier reached for the first time, or null. */
    worldTier: WorldTier | null;
    trophyIds: TrophyId[];
    challenges: CurrentChallenge[];
}

export const NO_REWARDS: Rewards = {
    xp: 0,
    level: null,
    worldTier: null,
    trophyIds: [],
    challenges: [],
};

export function mergeRewards(earlier: Rewards, later: Rewards): Rewards {
    return {
        xp: earlier.xp + later.xp,
        level: later.level ?? earlier.level,
        worldTier: later.worldTier ?? earlier.worldTier,
        trophyIds: [...earlier.trophyIds, ...later.trophyIds],
        challenges: [...earlier.challenges, ...later.challenges],
    };
}
