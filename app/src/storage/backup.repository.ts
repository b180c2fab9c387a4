import type { Transaction } from './database';

/** Sets `backedUp` on the rows of `mediaIds` and clears it on all others. */
export function setBackedUpMedia(
    transaction: Transaction,
    mediaIds: readonly string[],
): Promise<void> {
    return transaction.runStatement(
        `UPDATE media SET backedUp = NOT backedUp
        WHERE backedUp != (id IN (SELECT value FROM json_each(?)))`,
        [JSON.stringify(mediaIds)],
    );
}
