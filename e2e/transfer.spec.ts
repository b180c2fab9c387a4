import { createHash } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { buildCsv } from '../dev/testing/transferFiles';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { deleteAllData, openSettings } from './support/settingsSteps';
import {
    chooseImportActivity,
    pickFile,
    receiveSharedFile,
    restoreArchive,
    startImport,
} from './support/transferSteps';

async function exportArchive(app: PreviewApp) {
    await app.pressButton('Export journal');
    const { content } = await receiveSharedFile(app, 'Export as ZIP');
    await app.pressButton('Back');
    return content;
}

/** Returns the snapshot without its export time, and the hash of each media file. */
function readArchive(archive: Buffer) {
    const { 'journal.json': snapshot, ...mediaFiles } = unzipSync(archive);
    return {
        ...JSON.parse(strFromU8(snapshot)),
        createdAt: null,
        fileHashes: Object.entries(mediaFiles).map(([name, bytes]) => [
            name,
            createHash('sha256').update(bytes).digest('hex'),
        ]),
    };
}

test('export, "Delete all data" and restore give back an identical journal', async ({ app }) => {
    await app.open({ demo: '1', premium: '0' });
    await openSettings(app);
    const archive = await exportArchive(app);
    await deleteAllData(app);

    await app.open();
    await openSettings(app);
    await restoreArchive(app, archive);

    expect(readArchive(await exportArchive(app))).toEqual(readArchive(archive));
});

test('importing a file twice adds its spots once', async ({ app }) => {
    await app.open();
    await openSettings(app);
    await startImport(app, 'places.csv', buildCsv(3));
    await chooseImportActivity(app);
    await app.pressButton('Import 3 spots');
    await app.page.getByTestId('celebration').getByRole('button', { name: 'Continue' }).click();

    await pickFile(app, 'Choose another file', 'places.csv', buildCsv(3));

    await expect(app.getButton('Nothing to import')).toBeDisabled();
    expect(await app.queryRows('SELECT name FROM spots')).toHaveLength(3);
});
