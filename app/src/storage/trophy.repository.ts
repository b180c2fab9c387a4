import { FAMILIES, type FamilyId } from '../domain/catalog';
import type { TrophyRuleKey } from '../domain/progress/trophies';
import type { Coordinates, TrophyUnlock } from '../domain/types';
import type { Transaction } from './database';
import { buildFamilyCondition } from './progress.repository';
import { insertRows, queryNumber } from './sql';

/** The rules whose value is one SQL aggregate. */
type AggregateRuleKey = Exclude<TrophyRuleKey, 'level' | 'streakWeekCount' | 'spotDistanceKm'>;

function buildFamilyVisitQuery(familyId: FamilyId, resultColumn: string = 'COUNT(*)'): string {
    return `SELECT ${resultColumn} FROM visits
        WHERE spotId IN (SELECT id FROM spots WHERE ${buildFamilyCondition(familyId)})`;
}

/** Builds a query for the highest value of `aggregate` among the visits grouped by `column`. */
function buildGroupMaximumQuery(aggregate: string, column: 'spotId' | 'localDate'): string {
    return `SELECT COALESCE(MAX(value), 0)
        FROM (SELECT ${aggregate} AS value FROM visits GROUP BY ${column})`;
}

const AGGREGATE_QUERIES: Record<AggregateRuleKey, string> = {
    spotCount: 'SELECT COUNT(*) FROM spots',
    favouriteSpotCount: 'SELECT COUNT(*) FROM spots WHERE favourite',
    ratedSpotCount: 'SELECT COUNT(*) FROM spots WHERE rating > 0',
    discoveredSpotCount: "SELECT COUNT(*) FROM spots WHERE source = 'photo'",
    onSiteSpotCount: "SELECT COUNT(*) FROM spots WHERE source = 'here'",
    photoCount: "SELECT COUNT(*) FROM media WHERE kind = 'photo'",
    videoCount: "SELECT COUNT(*) FROM media WHERE kind = 'video'",
    challengeCount: 'SELECT COUNT(completedAt) FROM challenges',

    visitCount: 'SELECT COUNT(*) FROM visits',
    visitDayCount: 'SELECT COUNT(DISTINCT localDate) FROM visits',
    calendarMonthCount: 'SELECT COUNT(DISTINCT substr(localDate, 6, 2)) FROM visits',
    noteCount: 'SELECT COUNT(note) FROM visits',
    sunriseVisitCount: "SELECT COUNT(*) FROM visitSunPhases WHERE sunPhase = 'sunrise'",
    sunsetVisitCount: "SELECT COUNT(*) FROM visitSunPhases WHERE sunPhase = 'sunset'",
    nightVisitCount: "SELECT COUNT(*) FROM visitSunPhases WHERE sunPhase = 'night'",
    sameDaySpotCount: buildGroupMaximumQuery('COUNT(DISTINCT spotId)', 'localDate'),
    sameSpotVisitCount: buildGroupMaximumQuery('COUNT(*)', 'spotId'),
    sameSpotYearCount: buildGroupMaximumQuery('COUNT(DISTINCT substr(localDate, 1, 4))', 'spotId'),
    allSeasonSpotCount: `SELECT COUNT(*) FROM (
        SELECT spotId FROM visits GROUP BY spotId
        HAVING COUNT(DISTINCT substr(localDate, 6, 2) % 12 / 3) = 4)`,

    visitedActivityCount: `SELECT COUNT(DISTINCT activityId) FROM spots
        WHERE EXISTS (SELECT 1 FROM visits WHERE spotId = spots.id)`,
    visitedFamilyCount: `SELECT ${FAMILIES.map(
        ({ id }) => `EXISTS (${buildFamilyVisitQuery(id, '1')})`,
    ).join(' + ')}`,
    forestVisitCount: buildFamilyVisitQuery('forest'),
    lakeVisitCount: buildFamilyVisitQuery('lake'),
    peaksVisitCount: buildFamilyVisitQuery('peaks'),
    caveVisitCount: buildFamilyVisitQuery('cave'),
    skyVisitCount: buildFamilyVisitQuery('sky'),
    snowVisitCount: buildFamilyVisitQuery('snow'),
    waterVisitCount: buildFamilyVisitQuery('water'),
    heritageVisitCount: buildFamilyVisitQuery('heritage'),
    meadowVisitCount: buildFamilyVisitQuery('meadow'),
};

export function queryAggregate(
    transaction: Transaction,
    ruleKey: AggregateRuleKey,
): Promise<number> {
    return queryNumber(transaction, AGGREGATE_QUERIES[ruleKey]);
}

/** Lists the position of every spot, the oldest first. */
export function listSpotPositions(transaction: Transaction): Promise<Coordinates[]> {
    return transaction.queryRows<Coordinates>(
        'SELECT lat, lon FROM spots ORDER BY createdAt, rowid',
    );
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
