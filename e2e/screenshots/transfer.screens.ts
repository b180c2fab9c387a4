import { getMediaFileName } from '../../app/src/domain/snapshot';
import { buildArchive, buildCsv, SNAPSHOT } from '../../dev/testing/transferFiles';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { openSettings } from '../support/settingsSteps';
import { chooseImportActivity, pickFile, startImport } from '../support/transferSteps';

type Options = Parameters<PreviewApp['open']>[0];

const LAKES_CSV = `Name;Latitude;Longitude
Lac de Taney;46,3447;6,8394
Oeschinensee;46,4983;7,7269
Lago di Saoseo;46,3992;10,1244
Caumasee;46,8197;9,2956
Bachalpsee;46,6694;8,0236
Caumasee;46,8197;9,2956
Blausee;;7,6648
Seealpsee;472,685;9,4003`;

const RATED_LAKES_CSV = `Name,Latitude,Longitude,Date,Rating
Lac de Taney,46.3447,6.8394,2025-07-19,5
Oeschinensee,46.4983,7.7269,06/08/2025,4`;

async function launchSettings(app: PreviewApp, options?: Options): Promise<void> {
    await app.open(options);
    await openSettings(app);
}

async function openPreview(app: PreviewApp, csv: string, options?: Options): Promise<void> {
    await launchSettings(app, options);
    await startImport(app, 'mountain-lakes.csv', csv);
    await expect(app.getText('mountain-lakes.csv')).toBeVisible();
}

async function importLakes(app: PreviewApp, options: Options = {}): Promise<void> {
    await openPreview(app, LAKES_CSV);
    await chooseImportActivity(app);
    await app.setOptions(options);
    await app.pressButton(app.t('transfer.import.importSpots', { count: 5 }));
}

async function openExport(app: PreviewApp): Promise<void> {
    await launchSettings(app, { demo: '1' });
    await app.pressButton(app.t('transfer.exportTitle'));
    await expect(app.getText(app.t('transfer.export.privacy'))).toBeVisible();
}

async function startExport(app: PreviewApp, options: Options = {}): Promise<void> {
    await openExport(app);
    await app.setOptions(options);
    await app.pressButton(app.t('transfer.export.action', { format: 'ZIP' }));
}

function pickArchive(
    app: PreviewApp,
    content: Uint8Array | string = buildArchive(),
): Promise<void> {
    return pickFile(app, app.t('transfer.restoreArchive'), 'fernmark.zip', content);
}

defineScreens('transfer', {
    async importIntro(app) {
        await launchSettings(app);
        await app.pressButton(app.t('transfer.importTitle'));
    },
    async importReading(app) {
        await launchSettings(app);
        await app.setOptions({ database: 'stalled' });
        await startImport(app, 'mountain-lakes.csv', LAKES_CSV);
    },
    async importRefused(app) {
        await launchSettings(app);
        await startImport(app, 'grid.csv', 'Name,East,North\nBern,600351,200193');
        await expect(app.getText(app.t('transfer.import.failedTitle'))).toBeVisible();
    },
    async importEmpty(app) {
        await launchSettings(app);
        await startImport(app, 'run.gpx', '<gpx><trk/></gpx>');
        await expect(app.getText(app.t('transfer.import.noPointsTitle'))).toBeVisible();
    },
    async importPreview(app) {
        await openPreview(app, LAKES_CSV);
        await chooseImportActivity(app);
    },
    async importSkipped(app) {
        await openPreview(app, LAKES_CSV);
        await app.getText(app.t('transfer.import.tabs.skipped', { total: 2 })).click();
    },
    importUnreadDate: (app) => openPreview(app, RATED_LAKES_CSV),
    importOverLimit: (app) => openPreview(app, buildCsv(86)),
    importFull: (app) => openPreview(app, LAKES_CSV, { demo: '1', premium: '0' }),
    importSaving: (app) => importLakes(app, { database: 'stalled' }),
    async importFailed(app) {
        await importLakes(app, { database: 'failing' });
        await expect(app.getText(app.t('transfer.import.saveFailed'))).toBeVisible();
    },
    async importDone(app) {
        await importLakes(app);
        await app.pressButton(app.t('common.continue'));
        await expect(app.getButton(app.t('transfer.import.showSpots'))).toBeVisible();
    },
    exportFormats: openExport,
    async exportEmpty(app) {
        await launchSettings(app);
        await app.pressButton(app.t('transfer.exportTitle'));
        await expect(app.getText(app.t('transfer.export.emptyTitle'))).toBeVisible();
    },
    exportWriting: (app) => startExport(app, { database: 'stalled' }),
    async exportFailed(app) {
        await startExport(app, { diskFull: '1' });
        await expect(app.getText(app.t('transfer.export.failed'))).toBeVisible();
    },
    async exportIncomplete(app) {
        await openExport(app);
        await app.queryRows('UPDATE media SET byteCount = 1 WHERE rowid IN (1, 9)');
        await app.pressButton(app.t('transfer.export.action', { format: 'ZIP' }));
        await expect(app.getText(app.t('transfer.omittedMedia.exportTitle'))).toBeVisible();
    },
    async restoreChecking(app) {
        await launchSettings(app);
        await app.setOptions({ database: 'stalled' });
        await pickArchive(app);
        await expect(app.getText(app.t('transfer.restore.unpacking'))).toBeVisible();
    },
    async restoreConfirmation(app) {
        await launchSettings(app, { demo: '1' });
        await pickArchive(app);
        await expect(app.getText(app.t('transfer.restore.replaceTitle'))).toBeVisible();
    },
    async restoreIncomplete(app) {
        await launchSettings(app);
        await pickArchive(app, buildArchive({ [getMediaFileName(SNAPSHOT.media[0])]: 'corrupt' }));
        await expect(app.getText(app.t('transfer.restore.title'))).toBeVisible();
    },
    async restoreRefused(app) {
        await launchSettings(app);
        await pickArchive(app, LAKES_CSV);
        await expect(app.getText(app.t('transfer.restore.failedTitle'))).toBeVisible();
    },
});
