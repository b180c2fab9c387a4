import { getSunPhase } from '../domain/progress/sunPhase';
import type { Coordinates } from '../domain/types';
import type { Transaction } from './database';
import { insertRows } from './sql';

interface UnclassifiedVisit extends Coordinates {
    visitId: string;
    visitedAt: number;
}

/** Computes the sun phase of each visit that was added or changed since the previous call. */
export async function refreshSunPhases(transaction: Transaction): Promise<void> {
    const visits = await transaction.queryRows<UnclassifiedVisit>(
        `SELECT visitId, visitedAt, lat, lon
        FROM visitSunPhases
        JOIN visits ON visits.id = visitId
        JOIN spots ON spots.id = visits.spotId
        WHERE sunPhase IS NULL`,
    );
    await transaction.runStatement('DELETE FROM visitSunPhases WHERE sunPhase IS NULL');
    await insertRows(
        transaction,
        'visitSunPhases',
        ['visitId', 'sunPhase'],
        visits.map((visit) => ({
            visitId: visit.visitId,
            sunPhase: getSunPhase(visit.visitedAt, visit),
        })),
    );
}
