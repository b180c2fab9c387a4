import { type ActivityId, FAMILIES, type FamilyId, getActivity } from '../domain/catalog';
import { calculateDistanceM } from '../domain/geo';
import type { TrophyStatistics } from '../domain/trophies';
import type { Coordinates, TrophyUnlock } from '../domain/types';
import type { Transaction } from './database';
import { insertRows } from './sql';

/** The rules whose value is a single SQL aggregate. */
const AGGREGATE_QUERIES = {
    spotCount: 'SELECT COUNT(*) FROM spots',
    favouriteSpotCount: 'SELECT COUNT(*) FROM spots WHERE favourite',
    ratedSpotCount: 'SELECT COUNT(*) FROM spots WHERE rating > 0',
    discoveredSpotCount: "SELECT COUNT(*) FROM spots WHERE source = 'photo'",
    onSiteSpotCount: "SELECT COUNT(*) FROM spots WHERE source = 'here'",
    visitCount: 'SELECT COUNT(*) FROM visits',
    noteCount: 'SELECT COUNT(note) FROM visits',
    photoCount: "SELECT COUNT(*) FROM media WHERE kind = 'photo'",
    videoCount: "SELECT COUNT(*) FROM media WHERE kind = 'video'",
    sunriseVisitCount: "SELECT COUNT(*) FROM visitSunPhases WHERE sunPhase = 'sunrise'",
    sunsetVisitCount: "SELECT COUNT(*) FROM visitSunPhases WHERE sunPhase = 'sunset'",
    nightVisitCount: "SELECT COUNT(*) FROM visitSunPhases WHERE sunPhase = 'night'",
    challengeCount: 'SELECT COUNT(completedAt) FROM challenges',
    calendarMonthCount: `SELECT COUNT(DISTINCT substr(localDate, 6, 2))
        FROM (SELECT DISTINCT localDate FROM visits)`,
    sameDaySpotCount: `SELECT COALESCE(MAX(spotCount), 0)
        FROM (SELECT COUNT(DISTINCT spotId) AS spotCount FROM visits GROUP BY localDate)`,
} satisfies Partial<Record<keyof TrophyStatistics, string>>;

type AggregateStatistics = Pick<TrophyStatistics, keyof typeof AGGREGATE_QUERIES>;
type FamilyStatistics = Pick<TrophyStatistics, `${FamilyId}VisitCount`>;

interface ActivityRow extends Pick<
    TrophyStatistics,
    'visitCount' | 'sameSpotVisitCount' | 'sameSpotYearCount' | 'allSeasonSpotCount'
> {
    activityId: ActivityId;
}

async function queryAggregates(transaction: Transaction): Promise<AggregateStatistics> {
    const columns = Object.entries(AGGREGATE_QUERIES).map(
        ([ruleKey, sql]) => `(${sql}) AS ${ruleKey}`,
    );
    const [row] = await transaction.queryRows<AggregateStatistics>(`SELECT ${columns.join(', ')}`);
    return row;
}

/** Aggregates visits by spot and then by activity, which gives one row per visited activity. */
function queryActivityRows(transaction: Transaction): Promise<ActivityRow[]> {
    return transaction.queryRows<ActivityRow>(
        `SELECT activityId,
            SUM(visitCount) AS visitCount,
            MAX(visitCount) AS sameSpotVisitCount,
            MAX(yearCount) AS sameSpotYearCount,
            SUM(seasonCount = 4) AS allSeasonSpotCount
        FROM (
            SELECT spotId,
                COUNT(*) AS visitCount,
                COUNT(DISTINCT substr(localDate, 1, 4)) AS yearCount,
                COUNT(DISTINCT substr(localDate, 6, 2) % 12 / 3) AS seasonCount
            FROM visits GROUP BY spotId
        )
        JOIN spots ON spots.id = spotId
        GROUP BY activityId`,
    );
}

function sumColumn(
    rows: readonly ActivityRow[],
    column: 'visitCount' | 'allSeasonSpotCount',
): number {
    return rows.reduce((sum, row) => sum + row[column], 0);
}

function countVisitsPerFamily(activityRows: readonly ActivityRow[]): FamilyStatistics {
    const entries = FAMILIES.map(({ id }) => {
        const familyRows = activityRows.filter(
            (row) => getActivity(row.activityId).familyId === id,
        );
        return [`${id}VisitCount`, sumColumn(familyRows, 'visitCount')];
    });
    return Object.fromEntries(entries);
}

/** Returns the distance from the oldest spot to the spot farthest from it. */
async function querySpotDistanceKm(transaction: Transaction): Promise<number> {
    const positions = await transaction.queryRows<Coordinates>(
        'SELECT lat, lon FROM spots ORDER BY createdAt, rowid',
    );
    const maxDistanceM = positions.reduce(
        (maximum, position) => Math.max(maximum, calculateDistanceM(positions[0], position)),
        0,
    );
    return Math.floor(maxDistanceM / 1000);
}

export async function queryTrophyStatistics(
    transaction: Transaction,
): Promise<Omit<TrophyStatistics, 'level' | 'visitDayCount' | 'streakWeekCount'>> {
    const activityRows = await queryActivityRows(transaction);
    const familyStatistics = countVisitsPerFamily(activityRows);
    return {
        ...(await queryAggregates(transaction)),
        ...familyStatistics,
        visitedFamilyCount: Object.values(familyStatistics).filter((count) => count > 0).length,
        visitedActivityCount: activityRows.length,
        sameSpotVisitCount: Math.max(0, ...activityRows.map((row) => row.sameSpotVisitCount)),
        sameSpotYearCount: Math.max(0, ...activityRows.map((row) => row.sameSpotYearCount)),
        allSeasonSpotCount: sumColumn(activityRows, 'allSeasonSpotCount'),
        spotDistanceKm: await querySpotDistanceKm(transaction),
    };
}

export function listTrophyUnlocks(transaction: Transaction): Promise<TrophyUnlock[]> {
    return transaction.queryRows<TrophyUnlock>('SELECT trophyId, unlockedAt FROM trophyUnlocks');
}

export function insertTrophyUnlocks(
    transaction: Transaction,
    unlocks: readonly TrophyUnlock[],
): Promise<void> {
    return insertRows(transaction, 'trophyUnlocks', ['trophyId', 'unlockedAt'], unlocks);
}
