import { strToU8, zipSync } from 'fflate';

import { addPhotoFiles, addSpot, addVisit } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { buildArchive, SNAPSHOT } from '../../../dev/testing/transferFiles';
import { getMediaFileName } from '../domain/snapshot';
import { stageArchive } from './archive.service';
import { deleteAllData } from './dataDeletion.service';
import { createExport } from './export.service';
import { commitRestore } from './restore.service';
import { createSnapshot } from './snapshot.service';

const PHOTO_PATH = SNAPSHOT.media[0].localUri;
const [PHOTO_NAME, VIDEO_NAME] = SNAPSHOT.media.map(getMediaFileName);
const SNAPSHOT_WITHOUT_PHOTO = {
    ...SNAPSHOT,
    spots: [{ ...SNAPSHOT.spots[0], coverMediaId: null }, SNAPSHOT.spots[1]],
    media: [SNAPSHOT.media[1]],
};

async function stageBytes(context: TestContext, bytes: Uint8Array) {
    const { uri } = await context.documentPicker.createDocument('archive.zip', bytes);
    return stageArchive(context, uri);
}

async function exportArchive(context: TestContext) {
    const { path, omittedMedia } = await createExport(context, 'zip');
    return { bytes: await context.cache.readBytes(path), omittedMedia };
}

async function createRestoredContext(bytes = buildArchive()) {
    const context = await createTestContext();
    context.clock.setTime(SNAPSHOT.createdAt);
    await commitRestore(context, await stageBytes(context, bytes));
    return context;
}

test('export, deletion and restore give back an identical journal', async () => {
    const context = await createTestContext();
    const spotId = await addSpot(context, {
        note: 'Früh 🌲',
        media: await addPhotoFiles(context, 2),
    });
    await addVisit(context, spotId, { media: await addPhotoFiles(context, 1) });
    const readFiles = () =>
        Promise.all(
            context.documents
                .listPaths()
                .map(async (path) => [path, await context.documents.getChecksum(path)]),
        );
    const expected = [await createSnapshot(context), await readFiles()];

    const { bytes } = await exportArchive(context);
    await deleteAllData(context);
    await commitRestore(context, await stageBytes(context, bytes));

    expect([await createSnapshot(context), await readFiles()]).toEqual(expected);
});

test('reads no media file into JavaScript', async () => {
    const context = await createTestContext();
    const readDocument = jest.spyOn(context.documents, 'readBytes');
    const readCache = jest.spyOn(context.cache, 'readBytes');
    await commitRestore(context, await stageBytes(context, buildArchive()));
    await createExport(context, 'zip');
    expect([...readDocument.mock.calls, ...readCache.mock.calls]).toEqual([
        ['restore/journal.json'],
    ]);
});

test('extracts only the entries that the snapshot names', async () => {
    const context = await createTestContext();
    await stageBytes(
        context,
        buildArchive({ '../outside.txt': 'a', '/absolute.txt': 'b', 'extra.jpg': 'c' }),
    );
    expect(context.disk.listUris('')).toEqual([
        'file:///documents/restore/journal.json',
        `file:///documents/restore/${PHOTO_NAME}`,
        `file:///documents/restore/${VIDEO_NAME}`,
    ]);
});

test.each([
    ['a text file', strToU8('name,lat,lon'), 'notAnArchive'],
    ['another ZIP file', zipSync({ 'doc.kml': strToU8('<kml/>') }), 'notAnArchive'],
    ['a truncated archive', buildArchive().slice(0, 500), 'notAnArchive'],
    ['a truncated snapshot', buildArchive({ 'journal.json': '{"formatVersion"' }), 'malformedFile'],
    ['a newer archive', buildArchive({ 'journal.json': '{"formatVersion":2}' }), 'newerVersion'],
])('refuses %s and leaves no file behind', async (_, bytes, code) => {
    const context = await createTestContext();
    await expect(stageBytes(context, bytes)).rejects.toMatchObject({ code });
    expect(context.disk.listUris('')).toEqual([]);
});

describe.each<[string, (context: TestContext) => unknown]>([
    ['missing', ({ documents }) => documents.deleteFile(PHOTO_PATH)],
    ['corrupt', ({ documents }) => documents.writeBytes(PHOTO_PATH, strToU8('phoXo'))],
    [
        'unreadable',
        ({ documents }) =>
            jest.spyOn(documents, 'getChecksum').mockRejectedValueOnce(new Error('EIO')),
    ],
])('an export of a journal whose cover photo is %s', (_, damagePhoto) => {
    async function exportDamagedJournal() {
        const context = await createRestoredContext();
        await damagePhoto(context);
        return exportArchive(context);
    }

    test('names the spot of the photo', async () => {
        const { omittedMedia } = await exportDamagedJournal();
        expect(omittedMedia).toEqual({ mediaCount: 1, spotNames: ['Lac de Taney'] });
    });

    test('restores everything else on another phone', async () => {
        const newContext = await createRestoredContext((await exportDamagedJournal()).bytes);
        expect(await createSnapshot(newContext)).toEqual(SNAPSHOT_WITHOUT_PHOTO);
    });
});

describe.each([
    ['corrupt', 'phoXo'],
    ['of another size', 'a longer photo'],
])('an archive whose cover photo is %s', (_, content) => {
    const bytes = buildArchive({ [PHOTO_NAME]: content });

    test('names the spot of the photo before the restore', async () => {
        const { omittedMedia } = await stageBytes(await createTestContext(), bytes);
        expect(omittedMedia).toEqual({ mediaCount: 1, spotNames: ['Lac de Taney'] });
    });

    test('restores everything else', async () => {
        const context = await createRestoredContext(bytes);
        expect(await createSnapshot(context)).toEqual(SNAPSHOT_WITHOUT_PHOTO);
    });

    test('loses nothing when the phone holds an intact copy', async () => {
        const context = await createRestoredContext();
        await commitRestore(context, await stageBytes(context, bytes));
        expect(await createSnapshot(context)).toEqual(SNAPSHOT);
    });
});

test('a full disk fails the restore instead of omitting media', async () => {
    const context = await createTestContext();
    const { uri } = await context.documentPicker.createDocument('archive.zip', buildArchive());
    const fillDisk = () => (context.disk.isFull = true);
    await expect(stageArchive(context, uri, { onProgress: fillDisk })).rejects.toThrow('ENOSPC');
});

test('does not export a snapshot that a restore would refuse', async () => {
    const context = await createRestoredContext();
    await context.database.runTransaction((transaction) =>
        transaction.executeScript("UPDATE spots SET activityId = 'unknown'"),
    );
    await expect(exportArchive(context)).rejects.toMatchObject({ code: 'invalidSnapshot' });
});

test('reports one rising progress across verification and packing', async () => {
    const percentages: number[] = [];
    await createExport(await createRestoredContext(), 'zip', {
        onProgress: (progress) => percentages.push(Math.round(100 * progress)),
    });
    expect(percentages).toEqual([20, 40, 60, 80, 100]);
});

test('a cancelled export verifies no further file', async () => {
    const context = await createRestoredContext();
    const getChecksum = jest.spyOn(context.documents, 'getChecksum');
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(createExport(context, 'zip', options)).rejects.toThrow('aborted');
    expect(getChecksum).toHaveBeenCalledTimes(1);
});
