import {
    addPhotoSpot,
    createSignedInContext,
    interceptOnce,
    readPhoneJournal,
    readServerJournal,
    runBackup,
    takeRoutes,
} from '../../../dev/testing/backupFixtures';
import type { TestContext } from '../../../dev/testing/createTestContext';
import { listMedia } from '../storage/media.repository';
import { deleteAllRows } from '../storage/sql';
import { findConflict } from './backup.service';
import { deleteSpot } from './spot.service';

let context: TestContext;
let spotId: string;

beforeEach(async () => {
    context = await createSignedInContext();
    spotId = await addPhotoSpot(context, 'Cove', 4);
});

function listServerSpotNames() {
    return readServerJournal(context.server).records.spots.map((spot) => spot.name);
}

describe('a backup', () => {
    it('stores the journal with identical media', async () => {
        await runBackup(context);
        expect(readServerJournal(context.server)).toEqual(await readPhoneJournal(context));
    });

    it('records its time and marks the media as backed up', async () => {
        context.clock.setTime(1_800_000_000_000);
        await runBackup(context);
        const mediaList = await context.database.runTransaction(listMedia);
        expect(mediaList.map((media) => media.backedUp)).toEqual([true, true, true, true]);
        expect(context.settings.get()).toMatchObject({
            lastBackupAt: 1_800_000_000_000,
            lastBackupSpotCount: 1,
        });
    });

    it('always sends a precondition', async () => {
        await runBackup(context);
        expect(context.server.requests.at(-1)?.headers.get('If-None-Match')).toBe('*');
        const { etag } = context.server.snapshots[0].summary;
        await runBackup(context);
        expect(context.server.requests.at(-1)?.headers.get('If-Match')).toBe(etag);
    });

    it('sends one photo and the snapshot after one new photo in a journal of 2,000', async () => {
        for (let index = 0; index < 40; index += 1) {
            await addPhotoSpot(context, `Spot ${index}`, 50);
        }
        await runBackup(context);
        await addPhotoSpot(context, 'Ridge', 1);
        takeRoutes(context.server);
        await runBackup(context);
        expect(takeRoutes(context.server)).toEqual([
            'GET /backup/snapshots',
            'GET /backup/media',
            'PUT /backup/media/:id',
            'PUT /backup/snapshot',
        ]);
    });

    it('sends media again that the server has lost', async () => {
        await runBackup(context);
        context.server.media.clear();
        await runBackup(context);
        expect(context.server.media.size).toBe(4);
    });

    it('is no longer reported once the server has no snapshot', async () => {
        await runBackup(context);
        context.server.snapshots.length = 0;
        await findConflict(context);
        expect(context.settings.get().lastBackupAt).toBeNull();
    });

    it.each([
        ['missing', (path: string) => context.documents.deleteFile(path)],
        ['corrupt', (path: string) => context.documents.writeBytes(path, Uint8Array.of(1))],
    ])('names the spot whose file is %s on the phone', async (_name, damageFile) => {
        const [media] = await context.database.runTransaction(listMedia);
        await damageFile(media.localUri);
        await expect(runBackup(context)).rejects.toMatchObject({
            code: 'damagedMedia',
            details: { spotName: 'Cove' },
        });
        expect(context.settings.get().lastBackupAt).toBeNull();
    });

    it('writes no file, so it works on a full disk', async () => {
        context.disk.isFull = true;
        await runBackup(context);
        expect(listServerSpotNames()).toEqual(['Cove']);
    });

    it('reports a full disk that prevents the temporary copy of an upload', async () => {
        context.disk.isFull = true;
        jest.spyOn(context.fileTransfer, 'uploadFile').mockRejectedValue(new Error('No body'));
        await expect(runBackup(context)).rejects.toMatchObject({ code: 'diskFull' });
    });

    it('commits nothing after it is cancelled', async () => {
        const controller = new AbortController();
        interceptOnce(context.server, 'PUT /backup/media', (_request, respond) => {
            controller.abort();
            return respond();
        });
        await expect(runBackup(context, { signal: controller.signal })).rejects.toThrow('aborted');
        expect(context.server.snapshots).toEqual([]);
    });
});

describe('an edit during a backup', () => {
    it.each(['GET /backup/media', 'PUT /backup/media', 'PUT /backup/snapshot'])(
        'at %s stays marked as a change for the next backup',
        async (route) => {
            const journalBefore = await readPhoneJournal(context);
            interceptOnce(context.server, route, async (_request, respond) => {
                await addPhotoSpot(context, 'Ridge', 1);
                await context.settings.update({ journalChangedAt: context.clock.now() });
                return respond();
            });
            await runBackup(context);
            expect(readServerJournal(context.server)).toEqual(journalBefore);
            expect(context.settings.get()).toMatchObject({
                lastBackupAt: context.clock.now() - 1000,
                journalChangedAt: context.clock.now(),
            });
        },
    );

    it.each(['GET /backup/media', 'PUT /backup/media'])(
        'that deletes unsent files at %s restarts the backup',
        async (route) => {
            await addPhotoSpot(context, 'Ridge', 0);
            let deletion: Promise<unknown> | undefined;
            context.server.interceptor = async (request, respond) => {
                if (request.route.startsWith(route)) {
                    deletion ??= deleteSpot(context, spotId);
                    await deletion;
                }
                return respond();
            };
            await runBackup(context);
            expect(listServerSpotNames()).toEqual(['Ridge']);
        },
    );
});

describe('a journal that has lost most of its spots', () => {
    beforeEach(async () => {
        for (let index = 0; index < 11; index += 1) {
            await addPhotoSpot(context, `Spot ${index}`, 0);
        }
        await runBackup(context);
        await context.database.runTransaction(deleteAllRows);
        await addPhotoSpot(context, 'Ridge', 0);
    });

    it('does not replace its own backup without a question', async () => {
        expect(await runBackup(context)).toMatchObject({
            cloudSnapshot: { spotCount: 12 },
            currentCounts: { spotCount: 1 },
        });
        expect(context.server.snapshots).toHaveLength(1);
    });

    it('replaces it when the user chooses so', async () => {
        const conflict = await runBackup(context);
        await runBackup(context, { replacedEtag: conflict?.cloudSnapshot.etag });
        expect(listServerSpotNames()).toEqual(['Ridge']);
    });
});

describe('a backup from another phone', () => {
    let otherPhone: TestContext;

    beforeEach(async () => {
        otherPhone = await createSignedInContext(context.server);
        await addPhotoSpot(otherPhone, 'Ridge', 1);
    });

    it('is reported with both counts before anything is uploaded', async () => {
        await runBackup(otherPhone);
        takeRoutes(context.server);
        expect(await runBackup(context)).toMatchObject({
            cloudSnapshot: { mediaCount: 1 },
            currentCounts: { mediaCount: 4 },
        });
        expect(takeRoutes(context.server)).toEqual(['GET /backup/snapshots']);
    });

    it('is reported when it arrives during the upload', async () => {
        interceptOnce(context.server, 'PUT /backup/media', async (_request, respond) => {
            otherPhone.clock.advanceTime(1);
            await runBackup(otherPhone);
            return respond();
        });
        expect(await runBackup(context)).toMatchObject({ cloudSnapshot: { revision: 1 } });
        expect(listServerSpotNames()).toEqual(['Ridge']);
    });

    it('is replaced when the user chooses so', async () => {
        await runBackup(otherPhone);
        const conflict = await runBackup(context);
        await runBackup(context, { replacedEtag: conflict?.cloudSnapshot.etag });
        expect(listServerSpotNames()).toEqual(['Cove']);
    });

    it("clears lastBackupAt only once it has evicted this phone's snapshot", async () => {
        context.clock.setTime(1_800_000_000_000);
        await runBackup(context);
        await runBackup(otherPhone, { replacedEtag: context.server.snapshots[0].summary.etag });
        await findConflict(context);
        expect(context.settings.get().lastBackupAt).toBe(1_800_000_000_000);
        context.server.snapshots.pop();
        await findConflict(context);
        expect(context.settings.get().lastBackupAt).toBeNull();
    });

    it('is not replaced if it is newer than the one that the user saw', async () => {
        await runBackup(otherPhone);
        const conflict = await runBackup(context);
        await addPhotoSpot(otherPhone, 'Cave', 0);
        await runBackup(otherPhone);
        expect(
            await runBackup(context, { replacedEtag: conflict?.cloudSnapshot.etag }),
        ).toMatchObject({ cloudSnapshot: { spotCount: 2 } });
    });
});
