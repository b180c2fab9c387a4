import { calculateDistanceM, EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../domain/geo';
import type { DatedPhoto } from '../domain/photoDays';
import { SAME_LOCATION_RADIUS_M } from '../domain/proximityGrid';
import type { Coordinates } from '../domain/types';
import type { Transaction } from './database';
import { insertRows } from './sql';

const PHOTO_COLUMNS = ['assetId', 'takenAt', 'localDate', 'lat', 'lon'] as const;
const RADIUS_DEGREES = SAME_LOCATION_RADIUS_M / EARTH_RADIUS_M / RADIANS_PER_DEGREE;

export async function insertScannedPhotos(
    transaction: Transaction,
    locatedPhotos: readonly DatedPhoto[],
    unlocatedAssets: readonly Pick<DatedPhoto, 'assetId'>[],
): Promise<void> {
    await insertRows(transaction, 'scannedPhotos', PHOTO_COLUMNS, locatedPhotos);
    await insertRows(transaction, 'scannedPhotos', ['assetId'], unlocatedAssets);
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
        'SELECT DISTINCT * FROM scannedPhotos WHERE lat IS NOT NULL ORDER BY takenAt DESC',
    );
}

export function listPhotosByAssetId(
    transaction: Transaction,
    assetIds: readonly string[],
): Promise<DatedPhoto[]> {
    return transaction.queryRows<DatedPhoto>(
        `SELECT DISTINCT * FROM scannedPhotos
        WHERE assetId IN (SELECT value FROM json_each(?)) AND lat IS NOT NULL`,
        [JSON.stringify(assetIds)],
    );
}

export async function listPhotosNear(
    transaction: Transaction,
    position: Coordinates,
): Promise<DatedPhoto[]> {
    const photos = await transaction.queryRows<DatedPhoto>(
        'SELECT DISTINCT * FROM scannedPhotos WHERE lat BETWEEN ? AND ?',
        [position.lat - RADIUS_DEGREES, position.lat + RADIUS_DEGREES],
    );
    return photos.filter((photo) => calculateDistanceM(position, photo) <= SAME_LOCATION_RADIUS_M);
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
