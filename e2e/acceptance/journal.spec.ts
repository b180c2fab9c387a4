import { getSuggestionButtons, scanPhotos } from '../support/discoverySteps';
import { expect, test } from '../support/fixtures';
import { fillSpotForm, getTextbox, saveSpotForm, startSpot } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';

const ROW_COUNTS_SQL = `SELECT
    (SELECT COUNT(*) FROM spots) AS spots,
    (SELECT COUNT(*) FROM visits) AS visits,
    (SELECT COUNT(*) FROM media) AS media`;

/** Reads every original in the photo library and returns its size. */
function readLibraryByteCounts(app: PreviewApp): Promise<number[]> {
    return app.page.evaluate(async () => {
        const { disk, photoLibrary } = window.preview.dependencies;
        const assets = await photoLibrary.listAssets(0, 100);
        const files = await Promise.all(
            assets.map(({ assetId }) => disk.readFile(photoLibrary.getImageUri(assetId))),
        );
        return files.map((bytes) => bytes.length);
    });
}

test('acceptance 1: "Spot here" saves a spot at the current position for 20 XP', async ({
    app,
}) => {
    await app.open({ position: '46.5585, 7.9083' });

    await startSpot(app);
    await expect(getTextbox(app, 'Coordinates')).toHaveValue('46.55850, 7.90830');
    await fillSpotForm(app, { name: 'Hollin Veil Falls' });
    await saveSpotForm(app);

    await app.pressButton('Back');
    await expect(app.getText('1 spot')).toBeVisible();
    await app.openTab('profile');
    await expect(app.getText(/^20 XP/)).toBeVisible();
});

test('acceptance 7: deleting a spot deletes its visits and media and keeps the originals', async ({
    app,
}) => {
    await scanPhotos(app, { photos: 'single' });
    const originalByteCounts = await readLibraryByteCounts(app);
    expect(originalByteCounts).toHaveLength(5);
    await getSuggestionButtons(app, 'accept').click();
    await fillSpotForm(app, { name: 'Hollin Veil Falls' });
    await saveSpotForm(app);
    expect(await app.queryRows(ROW_COUNTS_SQL)).toEqual([{ spots: 1, visits: 2, media: 5 }]);

    await app.pressButton(/^Delete spot/);
    await expect(app.getText(/^Its 2 visits are deleted too/)).toBeVisible();
    await app.pressButton('Delete');

    await expect(app.getText('Spot deleted')).toBeVisible();
    expect(await app.queryRows(ROW_COUNTS_SQL)).toEqual([{ spots: 0, visits: 0, media: 0 }]);
    expect(
        await app.page.evaluate(() => window.preview.dependencies.documents.listFileNames('media')),
    ).toEqual([]);
    expect(await readLibraryByteCounts(app)).toEqual(originalByteCounts);
});
