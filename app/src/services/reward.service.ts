import { CHALLENGE_XP } from '../domain/progress/challenges';
import { calculateLevel } from '../domain/progress/level';
import type { Rewards } from '../domain/progress/rewards';
import { calculateTierProgress } from '../domain/progress/worldTier';
import type { Transaction } from '../storage/database';
import { getStoredProgress, saveStoredProgress } from '../storage/progress.repository';
import { queryAggregate } from '../storage/trophy.repository';
import { updateChallenges } from './challenge.service';
import { hasPremium, type ServiceContext } from './context';
import { unlockTrophies } from './trophy.service';

/**
 * Adds `earnedXp`, completes challenges, unlocks trophies and reports what is new. Call it as the
 * last write of the action's `transaction`. A repeated call with 0 changes nothing.
 */
export async function applyRewards(
    transaction: Transaction,
    context: ServiceContext,
    earnedXp: number,
): Promise<Rewards> {
    const previous = await getStoredProgress(transaction);
    const challenges = await updateChallenges(transaction, context);
    const addedXp = challenges.reduce((sum, { period }) => sum + CHALLENGE_XP[period], earnedXp);
    const xp = previous.xp + addedXp;

    const visitDayCount = await queryAggregate(transaction, 'visitDayCount');
    const { tier } = calculateTierProgress(visitDayCount, hasPremium(context));
    const worldTier = tier > previous.highestWorldTier ? tier : null;
    await saveStoredProgress(transaction, {
        xp,
        highestWorldTier: worldTier ?? previous.highestWorldTier,
    });

    const level = calculateLevel(xp) > calculateLevel(previous.xp) ? calculateLevel(xp) : null;
    // Trophies are last, because their rules read the stored XP and the completed challenges.
    const trophyIds = await unlockTrophies(transaction, context);
    return { xp: addedXp, level, worldTier, trophyIds, challenges };
}

/** Grants the rewards that the journal has already earned, such as after an upgrade to Premium. */
export function grantEarnedRewards(context: ServiceContext): Promise<Rewards> {
    return context.database.runTransaction((transaction) => applyRewards(transaction, context, 0));
}
