import { JournalError } from '../domain/errors';
import type { Visit } from '../domain/types';
import type { Transaction } from './database';
import { insertRows, updateRow } from './sql';

const VISIT_COLUMNS = [
    'id',
    'spotId',
    'visitedAt',
    'localDate',
    'note',
    'xpAwarded',
    'photoXpAwarded',
] as const;

export function insertVisits(transaction: Transaction, visits: readonly Visit[]): Promise<void> {
    return insertRows(transaction, 'visits', VISIT_COLUMNS, visits);
}

export function updateVisitRow(transaction: Transaction, visit: Visit): Promise<void> {
    return updateRow(transaction, 'visits', VISIT_COLUMNS, visit);
}

/** Foreign keys delete the visit's media rows and draft. */
export function deleteVisitRow(transaction: Transaction, visitId: string): Promise<void> {
    return transaction.runStatement('DELETE FROM visits WHERE id = ?', [visitId]);
}

export async function getVisit(transaction: Transaction, visitId: string): Promise<Visit> {
    const [visit] = await transaction.queryRows<Visit>('SELECT * FROM visits WHERE id = ?', [
        visitId,
    ]);
    if (!visit) {
        throw new JournalError('visitNotFound', `No visit has visitId ${visitId}`);
    }
    return visit;
}

/** Returns the visits of one spot, newest first. */
export function listSpotVisits(transaction: Transaction, spotId: string): Promise<Visit[]> {
    return transaction.queryRows<Visit>(
        'SELECT * FROM visits WHERE spotId = ? ORDER BY localDate DESC, visitedAt DESC',
        [spotId],
    );
}

/** Returns every visit, oldest first. */
export function listVisits(transaction: Transaction): Promise<Visit[]> {
    return transaction.queryRows<Visit>('SELECT * FROM visits ORDER BY visitedAt, id');
}
