/** Synchronises the scan index with the photo library and derives suggestions from it. */
import { yieldToEventLoop } from '../domain/eventLoop';
import { isUsablePhotoPosition } from '../domain/photoClusters';
import { type DatedPhoto, estimatePhotoDate } from '../domain/photoDays';
import { findCandidates, type SuggestionCandidate } from '../domain/suggestions';
import {
    canReadPhotos,
    type PhotoAsset,
    type PhotoLibrary,
    PhotoLocationDeniedError,
} from '../ports/PhotoLibrary';
import {
    clearScanIndex,
    deleteScannedPhotos,
    insertScannedPhotos,
    listLocatedPhotos,
    listScannedAssetIds,
} from '../storage/scanIndex.repository';
import type { ServiceContext } from './context';

const LIST_PAGE_SIZE = 1000;
/** Android opens one file per location, on the thread pool that SQLite also uses. */
const LOCATION_PAGE_SIZE = 100;

export type ScanOutcome = 'completed' | 'cancelled' | 'accessRevoked' | 'locationDenied';

export interface ScanProgress {
    totalCount: number;
    /** Includes the assets indexed by earlier scans, and the unreadable ones. */
    scannedCount: number;
    unreadableCount: number;
}

interface ScanOptions {
    signal: AbortSignal;
    onProgress: (progress: ScanProgress) => void;
    /** Receives all candidates found so far, each time they are recomputed. */
    onCandidates: (candidates: SuggestionCandidate[]) => void;
}

interface PageResult {
    locatedPhotos: DatedPhoto[];
    unreadableCount: number;
}

class PhotoAccessRevokedError extends Error {}

async function assertPhotoAccess(photoLibrary: PhotoLibrary): Promise<void> {
    const permission = await photoLibrary.getPermission();
    if (!canReadPhotos(permission)) {
        throw new PhotoAccessRevokedError(`Photo permission is ${permission}`);
    }
}

/** Keyed by `assetId`, because an insertion during paging repeats an asset on the next page. */
async function listAllAssets(
    photoLibrary: PhotoLibrary,
    signal: AbortSignal,
): Promise<Map<string, PhotoAsset>> {
    const assets = new Map<string, PhotoAsset>();
    for (let offset = 0; !signal.aborted; offset += LIST_PAGE_SIZE) {
        const page = await photoLibrary.listAssets(offset, LIST_PAGE_SIZE);
        page.forEach((asset) => assets.set(asset.assetId, asset));
        if (page.length < LIST_PAGE_SIZE) {
            break;
        }
        await yieldToEventLoop();
    }
    return assets;
}

/** Deletes the index rows that are not in `assets`, and returns the assets that have no row. */
function reconcileIndex(
    context: ServiceContext,
    assets: Map<string, PhotoAsset>,
): Promise<PhotoAsset[]> {
    return context.database.runTransaction(async (transaction) => {
        const scannedIds = new Set(await listScannedAssetIds(transaction));
        const removedIds = [...scannedIds].filter((assetId) => !assets.has(assetId));
        await deleteScannedPhotos(transaction, removedIds);
        return [...assets.values()].filter(({ assetId }) => !scannedIds.has(assetId));
    });
}

async function readPhoto(
    photoLibrary: PhotoLibrary,
    { assetId, takenAt }: PhotoAsset,
): Promise<DatedPhoto | 'unlocated' | 'unreadable'> {
    try {
        const position = await photoLibrary.readLocation(assetId);
        if (!position || !isUsablePhotoPosition(position)) {
            return 'unlocated';
        }
        if (takenAt === null) {
            return 'unreadable';
        }
        const photo = { assetId, takenAt, lat: position.lat, lon: position.lon };
        return { ...photo, localDate: estimatePhotoDate(photo) };
    } catch (error) {
        if (error instanceof PhotoLocationDeniedError) {
            throw error;
        }
        return 'unreadable';
    }
}

/** Unreadable assets get no index row, so the next scan retries them. */
async function indexPage(
    { database, photoLibrary }: ServiceContext,
    page: readonly PhotoAsset[],
): Promise<PageResult> {
    const results = await Promise.all(page.map((asset) => readPhoto(photoLibrary, asset)));
    const locatedPhotos = results.filter((result) => typeof result === 'object');
    const unlocatedAssets = page
        .filter((_, index) => results[index] === 'unlocated')
        .map(({ assetId }) => ({ assetId }));
    const unreadableCount = results.filter((result) => result === 'unreadable').length;
    if (unreadableCount > 0) {
        await assertPhotoAccess(photoLibrary);
    }
    await database.runTransaction((transaction) =>
        insertScannedPhotos(transaction, [...locatedPhotos, ...unlocatedAssets]),
    );
    return { locatedPhotos, unreadableCount };
}

/** Holds the located photos, and clusters them only if they changed since the last publication. */
class CandidatePublisher {
    private photos: DatedPhoto[] = [];
    private hasChanged = true;

    constructor(private readonly onCandidates: ScanOptions['onCandidates']) {}

    addPhotos(photos: readonly DatedPhoto[]): void {
        photos.forEach((photo) => this.photos.push(photo));
        this.hasChanged ||= photos.length > 0;
    }

    retainPhotos(predicate: (photo: DatedPhoto) => boolean): void {
        const retainedPhotos = this.photos.filter(predicate);
        this.hasChanged ||= retainedPhotos.length < this.photos.length;
        this.photos = retainedPhotos;
    }

    publishCandidates(): void {
        if (this.hasChanged) {
            this.hasChanged = false;
            this.onCandidates(findCandidates(this.photos));
        }
    }
}

async function indexLibrary(
    context: ServiceContext,
    publisher: CandidatePublisher,
    { signal, onProgress }: ScanOptions,
): Promise<ScanOutcome> {
    const { photoLibrary } = context;
    // Without permission a listing either rejects or is empty, depending on the platform.
    const assets = await listAllAssets(photoLibrary, signal).finally(() =>
        assertPhotoAccess(photoLibrary),
    );
    if (signal.aborted) {
        return 'cancelled';
    }
    const newAssets = await reconcileIndex(context, assets);
    publisher.retainPhotos(({ assetId }) => assets.has(assetId));

    const progress = {
        totalCount: assets.size,
        scannedCount: assets.size - newAssets.length,
        unreadableCount: 0,
    };
    let publishedCount = progress.scannedCount;
    onProgress({ ...progress });
    for (let offset = 0; offset < newAssets.length; offset += LOCATION_PAGE_SIZE) {
        await yieldToEventLoop();
        if (signal.aborted) {
            return 'cancelled';
        }
        const page = newAssets.slice(offset, offset + LOCATION_PAGE_SIZE);
        const { locatedPhotos, unreadableCount } = await indexPage(context, page);
        publisher.addPhotos(locatedPhotos);
        progress.scannedCount += page.length;
        progress.unreadableCount += unreadableCount;
        onProgress({ ...progress });
        // Clustering at each doubling keeps the total clustering time linear in the library size.
        if (progress.scannedCount >= 2 * publishedCount) {
            publishedCount = progress.scannedCount;
            publisher.publishCandidates();
        }
    }
    return 'completed';
}

/**
 * Publishes the candidates of the existing index, then reads the location of each new asset. Every
 * page is committed, so a cancelled or killed scan resumes where it stopped.
 */
export async function scanPhotoLibrary(
    context: ServiceContext,
    options: ScanOptions,
): Promise<ScanOutcome> {
    const publisher = new CandidatePublisher(options.onCandidates);
    publisher.addPhotos(await context.database.runTransaction(listLocatedPhotos));
    publisher.publishCandidates();
    try {
        // A first scan outlasts the screen timeout, and a locked phone suspends the app.
        return await context.wakeLock.keepAwake(() => indexLibrary(context, publisher, options));
    } catch (error) {
        if (error instanceof PhotoLocationDeniedError) {
            return 'locationDenied';
        }
        if (error instanceof PhotoAccessRevokedError) {
            await context.database.runTransaction(clearScanIndex);
            publisher.retainPhotos(() => false);
            return 'accessRevoked';
        }
        throw error;
    } finally {
        publisher.publishCandidates();
    }
}

/** Deletes the indexed locations if the app may no longer read the photos that they came from. */
export async function clearIndexWithoutAccess({
    database,
    photoLibrary,
}: ServiceContext): Promise<void> {
    if (!canReadPhotos(await photoLibrary.getPermission())) {
        await database.runTransaction(clearScanIndex);
    }
}
