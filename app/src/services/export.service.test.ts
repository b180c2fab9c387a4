import { unzipSync } from 'fflate';

import { addPhotoFiles, addSpot } from '../../../dev/testing/builders';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { parseSpotFile } from '../domain/import/parseSpotFile';
import { createExport, shareExport } from './export.service';

test.each([
    ['zip', 'fernmark-2026-10-17.zip', 'application/zip'],
    ['json', 'fernmark-2026-10-17.json', 'application/json'],
    ['gpx', 'fernmark-2026-10-17.gpx', 'application/gpx+xml'],
] as const)('shares the %s export as %s', async (format, name, mimeType) => {
    const context = await createTestContext();
    await shareExport(context, await createExport(context, format));
    expect(context.shareSheet.sharedFiles).toMatchObject([{ name, mimeType }]);
});

test.each(['json', 'gpx'] as const)('writes %s that the import reads', async (format) => {
    const context = await createTestContext();
    await addSpot(context, { name: 'Zürichsee' });
    await shareExport(context, await createExport(context, format));
    const [{ name, bytes }] = context.shareSheet.sharedFiles;
    expect(parseSpotFile(name, bytes).spots).toMatchObject([
        { name: 'Zürichsee', lat: 46.6184, lon: 8.2417, activityId: 'canoeing' },
    ]);
});

test('leaves the files of an unsaved form out of the archive', async () => {
    const context = await createTestContext();
    await addPhotoFiles(context, 1);
    await shareExport(context, await createExport(context, 'zip'));
    expect(Object.keys(unzipSync(context.shareSheet.sharedFiles[0].bytes))).toEqual([
        'journal.json',
    ]);
});
