import { addDays, type DateRange } from '../domain/calendar';
import { parseLocalDate } from '../domain/dates';
import type { ChallengeRuleKey } from '../domain/progress/challenges';
import type { Challenge } from '../domain/types';
import type { Transaction } from './database';
import { buildFamilyCondition } from './progress.repository';
import { queryNumber } from './sql';

/** SQL aggregates over the visits of a period, joined with their spots and sun phases. */
const VISIT_AGGREGATES: Record<Exclude<ChallengeRuleKey, 'newSpotCount'>, string> = {
    visitCount: 'COUNT(*)',
    visitDayCount: 'COUNT(DISTINCT localDate)',
    visitWeekCount: "COUNT(DISTINCT date(localDate, 'weekday 0'))",
    visitedSpotCount: 'COUNT(DISTINCT spotId)',
    visitedActivityCount: 'COUNT(DISTINCT activityId)',
    photoCount:
        "TOTAL((SELECT COUNT(*) FROM media WHERE media.visitId = visits.id AND kind = 'photo'))",
    noteCount: 'COUNT(visits.note)',
    twilightVisitCount: "TOTAL(sunPhase IN ('sunrise', 'sunset'))",
    nightVisitCount: "TOTAL(sunPhase = 'night')",
    meadowVisitCount: `TOTAL(${buildFamilyCondition('meadow')})`,
    watersideVisitCount: `TOTAL(${buildFamilyCondition('lake', 'water')})`,
    forestVisitCount: `TOTAL(${buildFamilyCondition('forest')})`,
    snowVisitCount: `TOTAL(${buildFamilyCondition('snow', 'peaks')})`,
};

/** Imported spots and imported visits (`xpAwarded = 0`) are excluded, so an import pays no XP. */
export function countChallengeProgress(
    transaction: Transaction,
    ruleKey: ChallengeRuleKey,
    { start, end }: DateRange,
): Promise<number> {
    if (ruleKey === 'newSpotCount') {
        return queryNumber(
            transaction,
            "SELECT COUNT(*) FROM spots WHERE createdAt >= ? AND createdAt < ? AND source <> 'import'",
            [parseLocalDate(start).getTime(), parseLocalDate(addDays(end, 1)).getTime()],
        );
    }
    return queryNumber(
        transaction,
        `SELECT ${VISIT_AGGREGATES[ruleKey]}
        FROM visits
        JOIN spots ON spots.id = visits.spotId
        JOIN visitSunPhases ON visitSunPhases.visitId = visits.id
        WHERE localDate BETWEEN ? AND ? AND xpAwarded > 0`,
        [start, end],
    );
}

export async function findChallenge(
    transaction: Transaction,
    id: string,
): Promise<Challenge | null> {
    const rows = await transaction.queryRows<Challenge>('SELECT * FROM challenges WHERE id = ?', [
        id,
    ]);
    return rows.at(0) ?? null;
}

export async function saveChallenge(
    transaction: Transaction,
    { id, period, periodStart, ruleKey, target, progress, completedAt }: Challenge,
): Promise<void> {
    await transaction.runStatement(
        `INSERT OR REPLACE INTO challenges
            (id, period, periodStart, ruleKey, target, progress, completedAt)
        VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, period, periodStart, ruleKey, target, progress, completedAt],
    );
}
