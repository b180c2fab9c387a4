import type { DraftTarget, DraftValues } from '../domain/drafts';
import type { Transaction } from './database';

function getVisitId(target: DraftTarget): string | null {
    return target.form === 'visit' ? target.visitId : null;
}

function getDraftKey(target: DraftTarget): string {
    return [target.form, target.spotId, getVisitId(target)].join(':');
}

export function upsertDraft(
    transaction: Transaction,
    target: DraftTarget,
    values: DraftValues,
): Promise<void> {
    return transaction.runStatement(
        `INSERT OR REPLACE INTO drafts (key, valuesJson, mediaIdsJson, spotId, visitId)
        VALUES (?, ?, ?, ?, ?)`,
        [
            getDraftKey(target),
            JSON.stringify(values),
            JSON.stringify(values.media.map((file) => file.id)),
            target.spotId,
            getVisitId(target),
        ],
    );
}

export async function findDraft<Values extends DraftValues>(
    transaction: Transaction,
    target: DraftTarget,
): Promise<Values | null> {
    const [row] = await transaction.queryRows<{ valuesJson: string }>(
        'SELECT valuesJson FROM drafts WHERE key = ?',
        [getDraftKey(target)],
    );
    return row ? (JSON.parse(row.valuesJson) as Values) : null;
}

/** Returns the target of the draft that was written last, since a write replaces the row. */
export async function findLatestDraftTarget(transaction: Transaction): Promise<DraftTarget | null> {
    const [row] = await transaction.queryRows<{
        key: string;
        spotId: string | null;
        visitId: string | null;
    }>('SELECT key, spotId, visitId FROM drafts ORDER BY rowid DESC LIMIT 1');
    if (!row) {
        return null;
    }
    const { key, spotId, visitId } = row;
    return spotId !== null && key.startsWith('visit')
        ? { form: 'visit', spotId, visitId }
        : { form: 'spot', spotId };
}

export function deleteDraftRow(transaction: Transaction, target: DraftTarget): Promise<void> {
    return transaction.runStatement('DELETE FROM drafts WHERE key = ?', [getDraftKey(target)]);
}
