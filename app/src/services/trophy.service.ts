import { calculateLevel } from '../domain/level';
import { calculateLongestStreakWeeks } from '../domain/streak';
import {
    compareTrophyStatuses,
    isReadyToUnlock,
    listTrophyStatuses,
    type TrophyId,
    type TrophyStatistics,
    type TrophyStatus,
} from '../domain/trophies';
import type { Transaction } from '../storage/database';
import { getStoredProgress, listVisitDates } from '../storage/progress.repository';
import { refreshSunPhases } from '../storage/sunPhase.repository';
import {
    insertTrophyUnlocks,
    listTrophyUnlocks,
    queryTrophyStatistics,
} from '../storage/trophy.repository';
import { hasPremium, type ServiceContext } from './context';

export async function calculateTrophyStatistics(
    transaction: Transaction,
    xp: number,
): Promise<TrophyStatistics> {
    await refreshSunPhases(transaction);
    const visitDates = await listVisitDates(transaction);
    return {
        ...(await queryTrophyStatistics(transaction)),
        level: calculateLevel(xp),
        visitDayCount: visitDates.length,
        streakWeekCount: calculateLongestStreakWeeks(visitDates),
    };
}

/** Returns every trophy in display order. */
export function loadTrophies(context: ServiceContext): Promise<TrophyStatus[]> {
    return context.database.runTransaction(async (transaction) => {
        const { xp } = await getStoredProgress(transaction);
        const statistics = await calculateTrophyStatistics(transaction, xp);
        const unlocks = await listTrophyUnlocks(transaction);
        return listTrophyStatuses(statistics, unlocks, hasPremium(context)).sort(
            compareTrophyStatuses,
        );
    });
}

/** Unlocks the trophies whose threshold `statistics` reaches and returns their ids. */
export async function unlockTrophies(
    transaction: Transaction,
    context: ServiceContext,
    statistics: TrophyStatistics,
): Promise<TrophyId[]> {
    const unlocks = await listTrophyUnlocks(transaction);
    const trophyIds = listTrophyStatuses(statistics, unlocks, hasPremium(context))
        .filter(isReadyToUnlock)
        .map((trophy) => trophy.id);
    const unlockedAt = context.clock.now();
    await insertTrophyUnlocks(
        transaction,
        trophyIds.map((trophyId) => ({ trophyId, unlockedAt })),
    );
    return trophyIds;
}
