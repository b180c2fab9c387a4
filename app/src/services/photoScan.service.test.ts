import type { FakePhoto } from '../../../dev/fakes/FakePhotoLibrary';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import {
    buildPhotos,
    offsetPosition,
    ORIGIN,
    toFakePhoto,
} from '../../../dev/testing/photoLibraries';
import { runScan } from '../../../dev/testing/runScan';
import { listScannedAssetIds } from '../storage/scanIndex.repository';
import { clearIndexWithoutAccess, scanPhotoLibrary } from './photoScan.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

function fillLibrary(photoCount: number, otherPhotos: FakePhoto[] = []) {
    context.photoLibrary.setPhotos([
        ...buildPhotos('lake', ORIGIN, photoCount).map(toFakePhoto),
        ...otherPhotos,
    ]);
}

function listIndexedIds() {
    return context.database.runTransaction(listScannedAssetIds);
}

function scanUntil(cancelCount: number) {
    return runScan(context, ({ scannedCount }, cancelScan) => {
        if (scannedCount >= cancelCount) {
            cancelScan();
        }
    });
}

describe('scanPhotoLibrary', () => {
    it('completes on an empty library', async () => {
        expect(await runScan(context)).toMatchObject({
            outcome: 'completed',
            progress: { totalCount: 0 },
            candidates: [],
        });
    });

    it('publishes candidates at each doubling of the scanned count and at the end', async () => {
        fillLibrary(1100);
        expect((await runScan(context)).publishedPhotoCounts).toEqual([
            0, 100, 200, 400, 800, 1100,
        ]);
    });

    it('yields to the event loop between pages', async () => {
        fillLibrary(300);
        const events: string[] = [];
        await runScan(context, () => {
            events.push('progress');
            setTimeout(() => events.push('timer'), 0);
        });
        expect(events.slice(0, 5)).toEqual(['progress', 'timer', 'progress', 'timer', 'progress']);
    });

    it('reads the locations inside the wake lock', async () => {
        fillLibrary(3);
        const readCounts: number[] = [];
        jest.spyOn(context.wakeLock, 'keepAwake').mockImplementation((task) => {
            readCounts.push(context.photoLibrary.locationReadCount);
            return task().finally(() => readCounts.push(context.photoLibrary.locationReadCount));
        });
        await runScan(context);
        expect(readCounts).toEqual([0, 3]);
    });

    it('skips photos without a usable position', async () => {
        fillLibrary(0, [
            { assetId: 'screenshot', takenAt: 1, position: null },
            { assetId: 'redacted', takenAt: 2, position: { lat: 0, lon: 0 } },
            { assetId: 'corrupt', takenAt: 3, position: { lat: NaN, lon: NaN } },
        ]);
        expect(await runScan(context)).toMatchObject({
            candidates: [],
            progress: { scannedCount: 3, unreadableCount: 0 },
        });
    });

    it.each([
        ['an unreadable file', { takenAt: 1, isUnreadable: true }],
        ['no time', { takenAt: null }],
        ['a time outside the range of Date', { takenAt: 1e18 }],
    ])('counts and skips an asset with %s', async (_, fields) => {
        fillLibrary(1, [{ assetId: 'broken', position: ORIGIN, ...fields }]);
        expect(await runScan(context)).toMatchObject({
            outcome: 'completed',
            progress: { unreadableCount: 1 },
            candidates: [{ assetIds: ['lake-0'] }],
        });
    });

    it('counts an asset once when paging repeats it', async () => {
        fillLibrary(1500);
        const { photoLibrary } = context;
        const firstPage = await photoLibrary.listAssets(0, 1000);
        const shiftedPage = await photoLibrary.listAssets(999, 1000);
        jest.spyOn(photoLibrary, 'listAssets')
            .mockResolvedValueOnce(firstPage)
            .mockResolvedValueOnce(shiftedPage);
        expect((await runScan(context)).candidates[0].assetIds).toHaveLength(1500);
    });
});

describe('a rescan', () => {
    it('reads the locations of new assets only', async () => {
        const screenshot = { assetId: 'screenshot', takenAt: 1, position: null };
        fillLibrary(250, [screenshot]);
        await runScan(context);
        fillLibrary(350, [screenshot]);
        context.photoLibrary.locationReadCount = 0;
        await runScan(context);
        expect(context.photoLibrary.locationReadCount).toBe(100);
    });

    it('clusters an unchanged library once, from the index', async () => {
        fillLibrary(250);
        await runScan(context);
        expect((await runScan(context)).publishedPhotoCounts).toEqual([250]);
    });

    it('counts an asset once after two overlapping scans', async () => {
        fillLibrary(3);
        await Promise.all([runScan(context), runScan(context)]);
        expect((await runScan(context)).publishedPhotoCounts).toEqual([3]);
    });

    it('retries an asset that was unreadable', async () => {
        const photo = { assetId: 'summit', takenAt: 1, position: offsetPosition(ORIGIN, 5000) };
        fillLibrary(0, [{ ...photo, isUnreadable: true }]);
        await runScan(context);
        fillLibrary(0, [photo]);
        expect((await runScan(context)).candidates).toMatchObject([{ assetIds: ['summit'] }]);
    });

    it('drops deleted assets from the candidates', async () => {
        fillLibrary(3);
        await runScan(context);
        fillLibrary(1);
        expect((await runScan(context)).candidates).toMatchObject([{ assetIds: ['lake-0'] }]);
    });

    it('drops assets that are no longer permitted from the index', async () => {
        fillLibrary(3);
        await runScan(context);
        context.photoLibrary.permission = 'limited';
        context.photoLibrary.selectedCount = 1;
        await runScan(context);
        expect(await listIndexedIds()).toEqual(['lake-2']);
    });

    it('keeps the index when it is cancelled during the listing', async () => {
        fillLibrary(1500);
        await runScan(context);
        const controller = new AbortController();
        const scan = scanPhotoLibrary(context, {
            signal: controller.signal,
            onProgress: jest.fn(),
            onCandidates: () => setTimeout(() => controller.abort(), 0),
        });
        expect(await scan).toBe('cancelled');
        expect(await listIndexedIds()).toHaveLength(1500);
    });
});

describe('an interrupted scan', () => {
    beforeEach(() => fillLibrary(1000));

    it('publishes the photos scanned before the cancellation', async () => {
        expect(await scanUntil(300)).toMatchObject({
            outcome: 'cancelled',
            publishedPhotoCounts: [0, 100, 200, 300],
        });
    });

    it('resumes without reading a location twice', async () => {
        await scanUntil(300);
        const { candidates } = await runScan(context);
        expect(candidates[0].assetIds).toHaveLength(1000);
        expect(context.photoLibrary.locationReadCount).toBe(1000);
    });

    it('keeps the committed pages after a crash', async () => {
        const scan = runScan(context, ({ scannedCount }) => {
            if (scannedCount === 200) {
                throw new Error('Simulated crash');
            }
        });
        await expect(scan).rejects.toThrow('Simulated crash');
        expect(await listIndexedIds()).toHaveLength(200);
    });

    it('discards its results when access is revoked', async () => {
        const result = await runScan(context, ({ scannedCount }) => {
            context.photoLibrary.permission = scannedCount < 200 ? 'granted' : 'denied';
        });
        expect(result).toMatchObject({ outcome: 'accessRevoked', candidates: [] });
        expect(await listIndexedIds()).toEqual([]);
    });

    it('reports a listing that fails for lack of permission as revoked access', async () => {
        context.photoLibrary.permission = 'denied';
        expect((await runScan(context)).outcome).toBe('accessRevoked');
    });

    it('indexes nothing while the system withholds locations', async () => {
        context.photoLibrary.isLocationDenied = true;
        expect((await runScan(context)).outcome).toBe('locationDenied');
        expect(await listIndexedIds()).toEqual([]);
    });
});

describe('clearIndexWithoutAccess', () => {
    it.each([
        ['denied', []],
        ['limited', ['lake-0']],
    ] as const)('with permission %s leaves the index as %j', async (permission, expectedIds) => {
        fillLibrary(1);
        await runScan(context);
        context.photoLibrary.permission = permission;
        await clearIndexWithoutAccess(context);
        expect(await listIndexedIds()).toEqual(expectedIds);
    });
});
