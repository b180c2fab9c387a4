import { strToU8, zipSync } from 'fflate';

import { addPhotoFiles, addSpot, addVisit } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { buildArchive, SNAPSHOT } from '../../../dev/testing/transferFiles';
import { getMediaFileName } from '../domain/snapshot';
import { stageArchive } from './archive.service';
import { deleteAllData } from './dataDeletion.service';
import { exportJournal } from './export.service';
import { commitRestore } from './restore.service';
import { createSnapshot } from './snapshot.service';

const [PHOTO_NAME, VIDEO_NAME] = SNAPSHOT.media.map(getMediaFileName);

async function stageBytes(context: TestContext, bytes: Uint8Array) {
    const { uri } = await context.documentPicker.createDocument('archive.zip', bytes);
    return stageArchive(context, uri);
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

    await exportJournal(context, 'zip');
    await deleteAllData(context);
    await commitRestore(
        context,
        await stageBytes(context, context.shareSheet.sharedFiles[0].bytes),
    );

    expect([await createSnapshot(context), await readFiles()]).toEqual(expected);
});

test('reads no media file into JavaScript', async () => {
    const context = await createTestContext();
    const readDocument = jest.spyOn(context.documents, 'readBytes');
    const readCache = jest.spyOn(context.cache, 'readBytes');
    await commitRestore(context, await stageBytes(context, buildArchive()));
    await exportJournal(context, 'zip');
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
    ['a corrupt photo', buildArchive({ [PHOTO_NAME]: 'phoXo' }), 'corruptMedia'],
    ['a video of another size', buildArchive({ [VIDEO_NAME]: 'a longer video' }), 'corruptMedia'],
])('refuses %s and leaves no file behind', async (_, bytes, code) => {
    const context = await createTestContext();
    await expect(stageBytes(context, bytes)).rejects.toMatchObject({ code });
    expect(context.disk.listUris('')).toEqual([]);
});
