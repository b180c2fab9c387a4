import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../domain/geo';
import type { DatedPhoto, PhotoDaySummary } from '../domain/photoDays';
import { SAME_LOCATION_RADIUS_M } from '../domain/proximityGrid';
import type { Coordinates } from '../domain/types';
import type { Transaction } from './database';

const RADIUS_DEGREES = SAME_LOCATION_RADIUS_M / EARTH_RADIUS_M / RADIANS_PER_DEGREE;

/**
 * A photo without a position has only an `assetId`. An indexed asset is ignored, because the last
 * page of a cancelled scan can overlap the first page of the next one.
 */
export function insertScannedPhotos(
    transaction: Transaction,
    photos: readonly (DatedPhoto | Pick<DatedPhoto, 'assetId'>)[],
): Promise<void> {
    return transaction.runStatement(
        `INSERT OR IGNORE INTO scannedPhotos (assetId, takenAt, localDate, lat, lon)
        SELECT value ->> 'assetId', value ->> 'takenAt', value ->> 'localDate',
            value ->> 'lat', value ->> 'lon'
        FROM json_each(?)`,
        [JSON.stringify(photos)],
    );
}

export async function listScannedAssetIds(transaction: Transaction): Promise<string[]> {
    const rows = await transaction.queryRows<{ assetId: string }>(
        'SELECT assetId FROM scannedPhotos',
    );
    return rows.map(({ assetId }) => assetId);
}

/** Returns every indexed photo that has a position, newest first. */
export function listLocatedPhotos(transaction: Transaction): Promise<DatedPhoto[]> {
    return transaction.queryRows<DatedPhoto>(
        'SELECT * FROM scannedPhotos WHERE lat IS NOT NULL ORDER BY takenAt DESC, rowid',
    );
}

export function listPhotosByAssetId(
    transaction: Transaction,
    assetIds: readonly string[],
): Promise<DatedPhoto[]> {
    return transaction.queryRows<DatedPhoto>(
        `SELECT * FROM scannedPhotos
        WHERE assetId IN (SELECT value FROM json_each(?)) AND lat IS NOT NULL`,
        [JSON.stringify(assetIds)],
    );
}

/**
 * Returns the days, newest first, with photos at `position`. SQLite does the grouping, because a
 * home can have tens of thousands of photos. Distances use a planar approximation.
 */
export function listPhotoDaysNear(
    transaction: Transaction,
    position: Coordinates,
): Promise<PhotoDaySummary[]> {
    // In a query with MIN(), SQLite takes the bare column `assetId` from the row with the minimum.
    return transaction.queryRows<PhotoDaySummary>(
        `SELECT localDate, MIN(takenAt) AS visitedAt, assetId AS firstAssetId,
            COUNT(*) AS photoCount
        FROM (
            SELECT *, lat - ?1 AS north, MIN(ABS(lon - ?2), 360 - ABS(lon - ?2)) * ?3 AS east
            FROM scannedPhotos WHERE lat BETWEEN ?1 - ?4 AND ?1 + ?4
        )
        WHERE north * north + east * east <= ?4 * ?4
        GROUP BY localDate ORDER BY localDate DESC`,
        [position.lat, position.lon, Math.cos(position.lat * RADIANS_PER_DEGREE), RADIUS_DEGREES],
    );
}

export function deleteScannedPhotos(
    transaction: Transaction,
    assetIds: readonly string[],
): Promise<void> {
    return transaction.runStatement(
        'DELETE FROM scannedPhotos WHERE assetId IN (SELECT value FROM json_each(?))',
        [JSON.stringify(assetIds)],
    );
}

export function clearScanIndex(transaction: Transaction): Promise<void> {
    return transaction.runStatement('DELETE FROM scannedPhotos');
}
