import { JournalError } from '../domain/errors';
import type { Spot, SpotSummary } from '../domain/types';
import type { Transaction } from './database';
import { SPOT_MEDIA_ORDER } from './media.repository';
import { insertRows, queryNumber, updateRow } from './sql';

const SPOT_COLUMNS = [
    'id',
    'name',
    'activityId',
    'lat',
    'lon',
    'accuracyM',
    'rating',
    'favourite',
    'note',
    'createdAt',
    'updatedAt',
    'coverMediaId',
    'source',
    'photoXpAwarded',
] as const;

const SELECT_SUMMARIES = `
    SELECT spots.id, name, activityId, lat, lon, rating, favourite, createdAt,
        COALESCE(coverMediaId, (
            SELECT media.id FROM media LEFT JOIN visits ON visits.id = visitId
            WHERE media.spotId = spots.id ORDER BY ${SPOT_MEDIA_ORDER} LIMIT 1
        )) AS coverMediaId,
        (SELECT COUNT(*) FROM media WHERE spotId = spots.id) AS mediaCount,
        (SELECT COUNT(*) FROM visits WHERE spotId = spots.id) AS visitCount,
        lastVisit.visitedAt AS lastVisitedAt,
        lastVisit.localDate AS lastVisitDate
    FROM spots
    LEFT JOIN visits AS lastVisit ON lastVisit.rowid = (
        SELECT rowid FROM visits WHERE spotId = spots.id
        ORDER BY localDate DESC, visitedAt DESC LIMIT 1
    )`;

type StoredSpot<Entity> = Omit<Entity, 'favourite'> & { favourite: number };

function decodeRow<Row extends { favourite: number }>(
    row: Row,
): Omit<Row, 'favourite'> & { favourite: boolean } {
    return { ...row, favourite: row.favourite === 1 };
}

export function insertSpots(transaction: Transaction, spots: readonly Spot[]): Promise<void> {
    return insertRows(transaction, 'spots', SPOT_COLUMNS, spots);
}

export function updateSpotRow(transaction: Transaction, spot: Spot): Promise<void> {
    return updateRow(transaction, 'spots', SPOT_COLUMNS, spot);
}

/** Foreign keys delete the spot's visits, media rows and drafts. */
export function deleteSpotRow(transaction: Transaction, spotId: string): Promise<void> {
    return transaction.runStatement('DELETE FROM spots WHERE id = ?', [spotId]);
}

export function countSpots(transaction: Transaction): Promise<number> {
    return queryNumber(transaction, 'SELECT COUNT(*) FROM spots');
}

export async function findSpot(transaction: Transaction, spotId: string): Promise<Spot | null> {
    const [row] = await transaction.queryRows<StoredSpot<Spot>>(
        'SELECT * FROM spots WHERE id = ?',
        [spotId],
    );
    return row ? decodeRow(row) : null;
}

export async function getSpot(transaction: Transaction, spotId: string): Promise<Spot> {
    const spot = await findSpot(transaction, spotId);
    if (!spot) {
        throw new JournalError('spotNotFound', `No spot has spotId ${spotId}`);
    }
    return spot;
}

/** Returns every spot, oldest first. */
export async function listSpots(transaction: Transaction): Promise<Spot[]> {
    const rows = await transaction.queryRows<StoredSpot<Spot>>(
        'SELECT * FROM spots ORDER BY createdAt, id',
    );
    return rows.map(decodeRow);
}

/** Returns the summary of every spot, newest first, in one query. */
export async function listSpotSummaries(transaction: Transaction): Promise<SpotSummary[]> {
    const rows = await transaction.queryRows<StoredSpot<SpotSummary>>(
        `${SELECT_SUMMARIES} ORDER BY createdAt DESC, spots.id DESC`,
    );
    return rows.map(decodeRow);
}

export async function getSpotSummary(
    transaction: Transaction,
    spotId: string,
): Promise<SpotSummary> {
    const [row] = await transaction.queryRows<StoredSpot<SpotSummary>>(
        `${SELECT_SUMMARIES} WHERE spots.id = ?`,
        [spotId],
    );
    return decodeRow(row);
}
