import { ACTIVITIES, type FamilyId } from '../domain/catalog';
import type { MonthlyVisitCount } from '../domain/progress/progressSummary';
import type { Coordinates, LocalDate, WorldTier } from '../domain/types';
import type { Transaction } from './database';

export interface StoredProgress {
    xp: number;
    highestWorldTier: WorldTier;
}

export async function getStoredProgress(transaction: Transaction): Promise<StoredProgress> {
    const rows = await transaction.queryRows<StoredProgress>(
        'SELECT xp, highestWorldTier FROM progress',
    );
    return rows.at(0) ?? { xp: 0, highestWorldTier: 1 };
}

export async function saveStoredProgress(
    transaction: Transaction,
    { xp, highestWorldTier }: StoredProgress,
): Promise<void> {
    await transaction.runStatement(
        'INSERT OR REPLACE INTO progress (id, xp, highestWorldTier) VALUES (1, ?, ?)',
        [xp, highestWorldTier],
    );
}

/** Lists the distinct dates that have a visit, in ascending order. */
export async function listVisitDates(transaction: Transaction): Promise<LocalDate[]> {
    // One concatenated value crosses the native boundary much faster than thousands of rows.
    const [{ dates }] = await transaction.queryRows<{ dates: string | null }>(
        `SELECT group_concat(localDate ORDER BY localDate) AS dates
        FROM (SELECT DISTINCT localDate FROM visits)`,
    );
    return dates?.split(',') ?? [];
}

/** Omits the months that have no visit. */
export function countVisitsPerMonth(
    transaction: Transaction,
    startDate: LocalDate,
): Promise<MonthlyVisitCount[]> {
    return transaction.queryRows<MonthlyVisitCount>(
        `SELECT substr(localDate, 1, 8) || '01' AS monthStart, COUNT(*) AS visitCount
        FROM visits WHERE localDate >= ? GROUP BY monthStart`,
        [startDate],
    );
}

export async function findNewestSpotPosition(
    transaction: Transaction,
): Promise<Coordinates | undefined> {
    const rows = await transaction.queryRows<Coordinates>(
        'SELECT lat, lon FROM spots ORDER BY createdAt DESC, rowid DESC LIMIT 1',
    );
    return rows.at(0);
}

/** Builds an SQL condition that matches the spots of `familyIds`. */
export function buildFamilyCondition(...familyIds: FamilyId[]): string {
    const activities = ACTIVITIES.filter((activity) => familyIds.includes(activity.familyId));
    return `activityId IN (${activities.map(({ id }) => `'${id}'`).join(', ')})`;
}
