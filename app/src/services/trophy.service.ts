import { canUnlockTrophy } from '../domain/premium';
import { calculateLevel } from '../domain/progress/level';
import {
    calculateSpotDistanceKm,
    compareTrophyStatuses,
    TROPHIES,
    type Trophy,
    type TrophyId,
    type TrophyRuleKey,
    type TrophyStatus,
} from '../domain/progress/trophies';
import { calculateLongestStreakWeeks } from '../domain/streak';
import type { Transaction } from '../storage/database';
import { getStoredProgress, listVisitDates } from '../storage/progress.repository';
import { refreshSunPhases } from '../storage/sunPhase.repository';
import {
    insertTrophyUnlocks,
    listSpotPositions,
    listTrophyUnlocks,
    queryAggregate,
} from '../storage/trophy.repository';
import { hasPremium, type ServiceContext } from './context';

async function evaluateRule(transaction: Transaction, ruleKey: TrophyRuleKey): Promise<number> {
    switch (ruleKey) {
        case 'level':
            return calculateLevel((await getStoredProgress(transaction)).xp);
        case 'streakWeekCount':
            return calculateLongestStreakWeeks(await listVisitDates(transaction));
        case 'spotDistanceKm':
            return calculateSpotDistanceKm(await listSpotPositions(transaction));
        default:
            return queryAggregate(transaction, ruleKey);
    }
}

/** Evaluates each rule of `trophies` once. Passing only locked ones keeps large journals fast. */
async function evaluateRules(
    transaction: Transaction,
    trophies: readonly Trophy[],
): Promise<Record<string, number>> {
    await refreshSunPhases(transaction);
    const valuesByRuleKey: Record<string, number> = {};
    for (const { ruleKey } of trophies) {
        valuesByRuleKey[ruleKey] ??= await evaluateRule(transaction, ruleKey);
    }
    return valuesByRuleKey;
}

async function getUnlockTimesById(transaction: Transaction): Promise<Map<string, number>> {
    const unlocks = await listTrophyUnlocks(transaction);
    return new Map(unlocks.map(({ trophyId, unlockedAt }) => [trophyId, unlockedAt]));
}

/** Returns every trophy in display order. */
export function loadTrophies(context: ServiceContext): Promise<TrophyStatus[]> {
    return context.database.runTransaction(async (transaction) => {
        const unlockTimes = await getUnlockTimesById(transaction);
        const values = await evaluateRules(
            transaction,
            TROPHIES.filter(({ id }) => !unlockTimes.has(id)),
        );
        return TROPHIES.map((trophy): TrophyStatus => {
            const isLocked = !unlockTimes.has(trophy.id);
            return {
                ...trophy,
                progress: isLocked
                    ? Math.min(values[trophy.ruleKey], trophy.threshold)
                    : trophy.threshold,
                unlockedAt: unlockTimes.get(trophy.id) ?? null,
                requiresPremium: isLocked && !canUnlockTrophy(trophy, hasPremium(context)),
            };
        }).sort(compareTrophyStatuses);
    });
}

/** Unlocks the trophies whose threshold has been reached and returns their ids. */
export async function unlockTrophies(
    transaction: Transaction,
    context: ServiceContext,
): Promise<TrophyId[]> {
    const unlockTimes = await getUnlockTimesById(transaction);
    const candidates = TROPHIES.filter(
        (trophy) => !unlockTimes.has(trophy.id) && canUnlockTrophy(trophy, hasPremium(context)),
    );
    const values = await evaluateRules(transaction, candidates);
    const trophyIds = candidates
        .filter(({ ruleKey, threshold }) => values[ruleKey] >= threshold)
        .map(({ id }) => id);
    const unlockedAt = context.clock.now();
    await insertTrophyUnlocks(
        transaction,
        trophyIds.map((trophyId) => ({ trophyId, unlockedAt })),
    );
    return trophyIds;
}
