import {
    type FavouriteSpot,
    type MemoryDetail,
    NEGLECTED_DAY_COUNT,
    type SeasonalSpot,
    type VisitDay,
} from '../domain/progress/memories';
import type { LocalDate, Memory, MemoryKind } from '../domain/types';
import type { Transaction } from './database';
import { insertRows } from './sql';

type MemoryRow = Omit<Memory, 'seen'> & { seen: number };

interface MemoryDetailRow
    extends Pick<MemoryRow, 'id' | 'kind' | 'date' | 'seen'>, Omit<MemoryDetail['spot'], 'id'> {
    spotId: string;
    visitDate: LocalDate | null;
    visitNote: string | null;
}

/** Lists the earliest visit of each spot on each of `monthDays` (`MM-DD`). */
export function listVisitDaysOn(
    transaction: Transaction,
    monthDays: readonly string[],
): Promise<VisitDay[]> {
    return transaction.queryRows<VisitDay>(
        `SELECT spotId, MIN(localDate) AS localDate
        FROM visits
        WHERE substr(localDate, 6) IN (SELECT value FROM json_each(?))
        GROUP BY spotId, substr(localDate, 6)`,
        [JSON.stringify(monthDays)],
    );
}

/** Lists the earliest visit on each day of the year, which gives at most 366 rows. */
export function listEarliestVisitDays(transaction: Transaction): Promise<VisitDay[]> {
    // SQLite takes a bare column, here spotId, from the row that holds the minimum.
    return transaction.queryRows<VisitDay>(
        `SELECT spotId, MIN(localDate) AS localDate
        FROM (SELECT localDate, spotId FROM visits GROUP BY localDate)
        GROUP BY substr(localDate, 6)`,
    );
}

/** Lists one spot per activity and hemisphere: a favourite if there is one, then the best rated. */
export function listSeasonalSpots(
    transaction: Transaction,
    maxCreatedAt: number,
): Promise<SeasonalSpot[]> {
    return transaction.queryRows<SeasonalSpot>(
        `SELECT id, activityId, lat, MAX(favourite * 10 + COALESCE(rating, 0)) AS score
        FROM spots WHERE createdAt <= ? GROUP BY activityId, lat >= 0`,
        [maxCreatedAt],
    );
}

export function listFavouriteSpots(transaction: Transaction): Promise<FavouriteSpot[]> {
    return transaction.queryRows<FavouriteSpot>(
        `SELECT id, createdAt,
            (SELECT MAX(localDate) FROM visits WHERE spotId = spots.id) AS lastVisitDate,
            (SELECT MAX(date) FROM memories WHERE spotId = spots.id AND kind = 'neglected')
                AS lastMemoryDate
        FROM spots WHERE favourite`,
    );
}

export async function listMemoriesSince(
    transaction: Transaction,
    startDate: LocalDate,
): Promise<Memory[]> {
    const rows = await transaction.queryRows<MemoryRow>('SELECT * FROM memories WHERE date >= ?', [
        startDate,
    ]);
    return rows.map((row) => ({ ...row, seen: row.seen === 1 }));
}

export function insertMemories(
    transaction: Transaction,
    memories: readonly Memory[],
): Promise<void> {
    return insertRows(
        transaction,
        'memories',
        ['id', 'kind', 'spotId', 'activityId', 'date', 'seen'],
        memories,
    );
}

export async function setMemoriesSeen(
    transaction: Transaction,
    memoryIds: readonly string[],
): Promise<void> {
    await transaction.runStatement(
        'UPDATE memories SET seen = 1 WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(memoryIds)],
    );
}

/** The visit that a memory refers to. See `MemoryDetail.visit`. */
const RECALLED_VISIT_QUERY = `
    SELECT id FROM visits
    WHERE spotId = memories.spotId AND localDate < memories.date AND (
        memories.kind <> 'anniversary'
        OR substr(localDate, 6) = substr(memories.date, 6)
        OR substr(localDate, 6) = '02-29' AND strftime('%m-%d', memories.date, '+1 day') = '03-01'
    )
    ORDER BY localDate DESC, visitedAt DESC LIMIT 1`;

/** Excludes a memory that a later edit of its spot or of the spot's visits has invalidated. */
const VALID_MEMORY_CONDITION = `
    CASE memories.kind
        WHEN 'anniversary' THEN visit.id IS NOT NULL
        WHEN 'seasonal' THEN memories.activityId = spots.activityId
        WHEN 'neglected' THEN favourite AND NOT EXISTS (
            SELECT 1 FROM visits WHERE spotId = spots.id
                AND localDate > date(memories.date, '-${NEGLECTED_DAY_COUNT} days'))
    END`;

/** Lists the newest valid memories of `kinds` that are dated `maxDate` or earlier. */
export async function listMemoryDetails(
    transaction: Transaction,
    kinds: readonly MemoryKind[],
    maxDate: LocalDate,
    maxCount: number,
): Promise<MemoryDetail[]> {
    const rows = await transaction.queryRows<MemoryDetailRow>(
        `SELECT memories.id, memories.kind, date, seen, memories.spotId, name, spots.activityId,
            visit.localDate AS visitDate,
            visit.note AS visitNote,
            COALESCE(
                (SELECT id FROM media WHERE visitId = visit.id ORDER BY sortIndex LIMIT 1),
                spots.coverMediaId,
                (SELECT id FROM media WHERE spotId = spots.id
                    ORDER BY visitId IS NOT NULL, sortIndex LIMIT 1)
            ) AS coverMediaId
        FROM memories
        JOIN spots ON spots.id = memories.spotId
        LEFT JOIN visits AS visit ON visit.id = (${RECALLED_VISIT_QUERY})
        WHERE memories.kind IN (SELECT value FROM json_each(?))
            AND date <= ? AND ${VALID_MEMORY_CONDITION}
        ORDER BY date DESC, memories.kind, name LIMIT ?`,
        [JSON.stringify(kinds), maxDate, maxCount],
    );
    return rows.map((row) => ({
        id: row.id,
        kind: row.kind,
        date: row.date,
        seen: row.seen === 1,
        spot: {
            id: row.spotId,
            name: row.name,
            activityId: row.activityId,
            coverMediaId: row.coverMediaId,
        },
        visit: row.visitDate === null ? null : { localDate: row.visitDate, note: row.visitNote },
    }));
}
