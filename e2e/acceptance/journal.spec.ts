import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import {
    createSpot,
    fillSpotForm,
    getTextbox,
    logVisit,
    PHOTO_PATH,
    saveSpotForm,
    startSpot,
} from '../support/journalSteps';

const ROW_COUNTS_SQL = `SELECT
    (SELECT COUNT(*) FROM spots) AS spots,
    (SELECT COUNT(*) FROM visits) AS visits,
    (SELECT COUNT(*) FROM media) AS media`;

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
    const originalBytes = readFileSync(PHOTO_PATH);
    await app.open();
    await createSpot(app, { name: 'Hollin Veil Falls', mediaPaths: [PHOTO_PATH] });
    await logVisit(app, { dateTime: '2026-08-09T18:00', mediaPaths: [PHOTO_PATH] });
    await logVisit(app);
    expect(await app.queryRows(ROW_COUNTS_SQL)).toEqual([{ spots: 1, visits: 2, media: 2 }]);

    await app.pressButton(/^Delete spot/);
    await expect(app.getText(/^Its 2 visits are deleted too/)).toBeVisible();
    await app.pressButton('Delete');

    await expect(app.getText('No spots yet')).toBeVisible();
    expect(await app.queryRows(ROW_COUNTS_SQL)).toEqual([{ spots: 0, visits: 0, media: 0 }]);
    expect(
        await app.page.evaluate(() => window.preview.dependencies.documents.listFileNames('media')),
    ).toEqual([]);
    expect(readFileSync(PHOTO_PATH).equals(originalBytes)).toBe(true);
});
