import type { Media } from '../domain/types';
import type { Transaction } from './database';
import { insertRows } from './sql';

const MEDIA_COLUMNS = [
    'id',
    'spotId',
    'visitId',
    'kind',
    'localUri',
    'assetId',
    'takenAt',
    'durationS',
    'byteCount',
    'md5',
    'backedUp',
    'sortIndex',
] as const;

/** Orders `media` joined with `visits`: the spot's own, then its visits' from newest to oldest. */
export const SPOT_MEDIA_ORDER =
    'visitId IS NOT NULL, visits.localDate DESC, visits.visitedAt DESC, visitId, sortIndex';

type MediaRow = Omit<Media, 'backedUp'> & { backedUp: number };

function decodeRow(row: MediaRow): Media {
    return { ...row, backedUp: row.backedUp === 1 };
}

export function insertMedia(transaction: Transaction, media: readonly Media[]): Promise<void> {
    return insertRows(transaction, 'media', MEDIA_COLUMNS, media);
}

export function updateMediaSortIndex(
    transaction: Transaction,
    mediaId: string,
    sortIndex: number,
): Promise<void> {
    return transaction.runStatement('UPDATE media SET sortIndex = ? WHERE id = ?', [
        sortIndex,
        mediaId,
    ]);
}

export function deleteMediaRow(transaction: Transaction, mediaId: string): Promise<void> {
    return transaction.runStatement('DELETE FROM media WHERE id = ?', [mediaId]);
}

export async function listSpotMedia(transaction: Transaction, spotId: string): Promise<Media[]> {
    const rows = await transaction.queryRows<MediaRow>(
        `SELECT media.* FROM media LEFT JOIN visits ON visits.id = visitId
        WHERE media.spotId = ? ORDER BY ${SPOT_MEDIA_ORDER}`,
        [spotId],
    );
    return rows.map(decodeRow);
}

export async function listMedia(transaction: Transaction): Promise<Media[]> {
    const rows = await transaction.queryRows<MediaRow>('SELECT * FROM media ORDER BY id');
    return rows.map(decodeRow);
}

/** Returns those of `mediaIds` that neither a media row nor a draft refers to. */
export async function listUnreferencedMediaIds(
    transaction: Transaction,
    mediaIds: readonly string[],
): Promise<string[]> {
    const rows = await transaction.queryRows<{ mediaId: string }>(
        `SELECT candidate.value AS mediaId FROM json_each(?) AS candidate
        WHERE candidate.value NOT IN (SELECT id FROM media)
            AND candidate.value NOT IN (
                SELECT item.value FROM drafts, json_each(drafts.mediaIdsJson) AS item
            )`,
        [JSON.stringify(mediaIds)],
    );
    return rows.map((row) => row.mediaId);
}
