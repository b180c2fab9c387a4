import { addPhotoFiles, addSpot, addVisit } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { SNAPSHOT } from '../../../dev/testing/transferFiles';
import { getThumbnailPath } from '../domain/mediaPaths';
import type { Snapshot } from '../domain/snapshot';
import { deleteOrphanFiles } from './mediaFile.service';
import {
    commitRestore,
    discardRestore,
    getStagedPath,
    listMissingMedia,
    prepareRestore,
    type RestoreSource,
} from './restore.service';
import { createSnapshot } from './snapshot.service';

const [PHOTO, VIDEO] = SNAPSHOT.media;

/** Creates a journal of one spot, with the files of `SNAPSHOT` staged. */
async function createStagedContext() {
    const context = await createTestContext({
        automaticBackup: true,
        backupEtag: 'etag',
        lastBackupAt: 1000,
    });
    context.clock.setTime(SNAPSHOT.createdAt);
    await addVisit(context, await addSpot(context, { media: await addPhotoFiles(context, 1) }));
    for (const media of SNAPSHOT.media) {
        await context.documents.writeBytes(getStagedPath(media), Buffer.from(media.kind));
    }
    return context;
}

async function restoreSnapshot(context: TestContext, source: RestoreSource = 'archive') {
    await commitRestore(context, await prepareRestore(context, SNAPSHOT, source));
}

function listExpectedPaths({ media }: Snapshot) {
    return media.flatMap(({ id, localUri }) => [localUri, getThumbnailPath(id)]).sort();
}

/** Fails every file and database write from `stepIndex` on, as a killed process does. */
async function injectCrash(context: TestContext, stepIndex: number) {
    const driver = await context.openSqlDriver();
    const { disk } = context;
    let stepCount = 0;
    function failAfterCrash<Arguments extends unknown[]>(
        operation: (...values: Arguments) => Promise<void>,
    ) {
        return async (...values: Arguments) => {
            // SQLite rolls an interrupted transaction back when the database is next opened.
            if (values[0] !== 'ROLLBACK' && (stepCount += 1) > stepIndex) {
                throw new Error(`Crash at stepIndex ${stepIndex}`);
            }
            return operation(...values);
        };
    }
    const writeFile = failAfterCrash(disk.writeFile.bind(disk));
    const deleteFile = failAfterCrash(disk.deleteFile.bind(disk));
    const runStatement = failAfterCrash(driver.runStatement);
    const executeScript = failAfterCrash(driver.executeScript);
    jest.spyOn(disk, 'writeFile').mockImplementation(writeFile);
    jest.spyOn(disk, 'deleteFile').mockImplementation(deleteFile);
    jest.spyOn(driver, 'runStatement').mockImplementation(runStatement);
    jest.spyOn(driver, 'executeScript').mockImplementation(executeScript);
    return { hasCrashed: () => stepCount > stepIndex };
}

test('replaces every row with those of the snapshot', async () => {
    const context = await createStagedContext();
    await restoreSnapshot(context);
    expect(await createSnapshot(context)).toEqual(SNAPSHOT);
});

test('leaves only the restored files and their new thumbnails', async () => {
    const context = await createStagedContext();
    await restoreSnapshot(context);
    expect(context.documents.listPaths()).toEqual(listExpectedPaths(SNAPSHOT));
});

test('reports the size of the journal that would be replaced', async () => {
    const plan = await prepareRestore(await createStagedContext(), SNAPSHOT, 'archive');
    expect(plan.currentCounts).toEqual({ spotCount: 1, visitCount: 1, mediaCount: 1 });
});

test('needs no file that the journal already holds', async () => {
    const context = await createStagedContext();
    await restoreSnapshot(context);
    await context.documents.deleteFile(VIDEO.localUri);
    expect(await listMissingMedia(context, SNAPSHOT)).toEqual([VIDEO]);
});

test.each([
    ['truncated', 'pho'],
    ['corrupt', 'phoXo'],
])('refuses a backup with a %s file', async (_, content) => {
    const context = await createStagedContext();
    await context.documents.writeBytes(getStagedPath(PHOTO), Buffer.from(content));
    await expect(restoreSnapshot(context, 'backup')).rejects.toMatchObject({
        code: 'corruptMedia',
    });
});

test('refuses to overwrite a file of the current journal with other content', async () => {
    const context = await createStagedContext();
    await restoreSnapshot(context);
    const snapshot = { ...SNAPSHOT, media: [{ ...PHOTO, md5: VIDEO.md5 }] };
    await expect(prepareRestore(context, snapshot, 'archive')).rejects.toMatchObject({
        code: 'invalidSnapshot',
    });
});

test('restores a video that this phone cannot decode', async () => {
    const context = await createStagedContext();
    jest.spyOn(context.mediaProcessor, 'extractVideoFrame').mockRejectedValue(
        new Error('Unsupported codec'),
    );
    await restoreSnapshot(context);
    expect(await context.documents.hasFile(VIDEO.localUri)).toBe(true);
});

test.each([
    ['archive', { automaticBackup: false, backupEtag: null, lastBackupAt: null }],
    ['backup', { automaticBackup: true, backupEtag: null, lastBackupAt: null }],
] as const)('after a restore from the %s the settings are %j', async (source, expected) => {
    const context = await createStagedContext();
    await restoreSnapshot(context, source);
    expect(context.settings.get()).toMatchObject(expected);
});

test('keeps the backup settings when the rows cannot be replaced', async () => {
    const context = await createStagedContext();
    const plan = await prepareRestore(context, SNAPSHOT, 'archive');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(commitRestore(context, plan)).rejects.toThrow('SQLITE_FULL');
    expect(context.settings.get()).toMatchObject({
        automaticBackup: true,
        backupEtag: 'etag',
        lastBackupAt: 1000,
    });
});

test('can be repeated after a full disk', async () => {
    const context = await createStagedContext();
    const plan = await prepareRestore(context, SNAPSHOT, 'archive');
    context.disk.isFull = true;
    await expect(commitRestore(context, plan)).rejects.toThrow('ENOSPC');
    context.disk.isFull = false;
    await commitRestore(context, plan);
    expect(await createSnapshot(context)).toEqual(SNAPSHOT);
});

test('a crash at any step leaves the whole old journal or the whole new one', async () => {
    const spotCountsAfterCrash = new Set<number>();
    for (let stepIndex = 0; ; stepIndex += 1) {
        const context = await createStagedContext();
        const oldSnapshot = await createSnapshot(context);
        const crash = await injectCrash(context, stepIndex);
        await restoreSnapshot(context).catch(() => undefined);
        jest.restoreAllMocks();
        if (!crash.hasCrashed()) {
            break;
        }

        await deleteOrphanFiles(context);
        await discardRestore(context);
        const snapshot = await createSnapshot(context);
        expect([oldSnapshot, SNAPSHOT]).toContainEqual(snapshot);
        expect(await listMissingMedia(context, snapshot)).toEqual([]);
        expect(context.documents.listPaths()).toEqual(listExpectedPaths(snapshot));
        spotCountsAfterCrash.add(snapshot.spots.length);
    }
    expect([...spotCountsAfterCrash]).toEqual([1, 2]);
});
