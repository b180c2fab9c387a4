import type { WorldTier } from '../types';
import type { CurrentChallenge } from './challenges';
import type { Rewards } from './rewards';
import { compareTrophyTiers, TROPHIES, type Trophy } from './trophies';

/** A reward that is celebrated. XP alone is not. */
export type Achievement =
    | { kind: 'worldTier'; worldTier: WorldTier }
    | { kind: 'trophy'; trophy: Trophy }
    | { kind: 'level'; level: number }
    | { kind: 'challenge'; challenge: CurrentChallenge };

/** Lists the achievements in `rewards`, the most significant first. */
export function listAchievements({
    worldTier,
    trophyIds,
    level,
    challenges,
}: Rewards): Achievement[] {
    const trophies = TROPHIES.filter((trophy) => trophyIds.includes(trophy.id)).sort(
        compareTrophyTiers,
    );
    const achievements: Achievement[] = [];
    if (worldTier !== null) {
        achievements.push({ kind: 'worldTier', worldTier });
    }
    if (level !== null) {
        achievements.push({ kind: 'level', level });
    }
    for (const trophy of trophies) {
        achievements.push({ kind: 'trophy', trophy });
    }
    for (const challenge of challenges) {
        achievements.push({ kind: 'challenge', challenge });
    }
    return achievements;
}
