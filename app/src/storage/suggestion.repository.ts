import type { Coordinates, Suggestion, SuggestionStatus } from '../domain/types';
import type { SqlValue } from '../ports/SqlDriver';
import type { Transaction } from './database';
import { insertRows } from './sql';

type SuggestionRow = Omit<Suggestion, 'assetIds'> & { assetIds: string };

const SUGGESTION_COLUMNS = [
    'id',
    'centroidLat',
    'centroidLon',
    'assetIds',
    'firstAt',
    'lastAt',
    'status',
] as const;
/** Covers the rounding error of summing the same photos in another order. */
const CENTROID_TOLERANCE_DEGREES = 1e-7;

async function querySuggestions(
    transaction: Transaction,
    condition: string,
    parameters: SqlValue[],
): Promise<Suggestion[]> {
    const rows = await transaction.queryRows<SuggestionRow>(
        `SELECT * FROM suggestions WHERE ${condition} ORDER BY id`,
        parameters,
    );
    return rows.map((row) => ({ ...row, assetIds: JSON.parse(row.assetIds) as string[] }));
}

export function insertSuggestions(
    transaction: Transaction,
    suggestions: readonly Suggestion[],
): Promise<void> {
    const rows = suggestions.map((suggestion) => ({
        ...suggestion,
        assetIds: JSON.stringify(suggestion.assetIds),
    }));
    return insertRows(transaction, 'suggestions', SUGGESTION_COLUMNS, rows);
}

export async function replaceSuggestions(
    transaction: Transaction,
    suggestions: readonly Suggestion[],
): Promise<void> {
    await transaction.runStatement('DELETE FROM suggestions');
    await insertSuggestions(transaction, suggestions);
}

export async function findSuggestion(
    transaction: Transaction,
    suggestionId: string,
): Promise<Suggestion | null> {
    const [suggestion] = await querySuggestions(transaction, 'id = ?', [suggestionId]);
    return suggestion ?? null;
}

export async function findSuggestionByCentroid(
    transaction: Transaction,
    { lat, lon }: Coordinates,
): Promise<Suggestion | null> {
    const [suggestion] = await querySuggestions(
        transaction,
        'ABS(centroidLat - ?) + ABS(centroidLon - ?) < ?',
        [lat, lon, CENTROID_TOLERANCE_DEGREES],
    );
    return suggestion ?? null;
}

/** Returns the accepted and the dismissed suggestions. */
export function listReviewedSuggestions(transaction: Transaction): Promise<Suggestion[]> {
    return querySuggestions(transaction, "status != 'new'", []);
}

export function updateSuggestionStatus(
    transaction: Transaction,
    suggestionId: string,
    status: SuggestionStatus,
): Promise<void> {
    return transaction.runStatement('UPDATE suggestions SET status = ? WHERE id = ?', [
        status,
        suggestionId,
    ]);
}

export function markSuggestionAccepted(
    transaction: Transaction,
    suggestionId: string,
): Promise<void> {
    return updateSuggestionStatus(transaction, suggestionId, 'accepted');
}

export function deleteSuggestionRow(transaction: Transaction, suggestionId: string): Promise<void> {
    return transaction.runStatement('DELETE FROM suggestions WHERE id = ?', [suggestionId]);
}
