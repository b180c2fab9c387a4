import { expect, test } from './support/fixtures';
import {
    createSpot,
    fillSpotForm,
    getTextbox,
    logVisit,
    openSpot,
    PHOTO_PATH,
    saveSpotForm,
    startSpot,
    VIDEO_PATH,
} from './support/journalSteps';

const TWO_PHOTO_PATHS = [PHOTO_PATH, 'dev/demo/photos/forest-gold.jpg'];

test('a new user saves a spot with media and a visit, and finds it after a restart', async ({
    app,
    page,
}) => {
    await app.open({ onboarded: '0', gl: 'working' });
    await app.pressButton('Skip');
    await app.pressButton('Continue');
    await createSpot(app, {
        name: 'Zürichsee jetty',
        activityId: 'lakeSwimming',
        mediaPaths: [PHOTO_PATH, VIDEO_PATH],
    });
    await logVisit(app, { note: 'Mist on the water until ten.' });

    await app.restart();
    await app.openTab('spots');
    await page.getByRole('searchbox').fill('zurich');
    await app.pressButton(/^Zürichsee jetty/);

    await expect(app.getText('Mist on the water until ten.')).toBeVisible();
    await expect(app.getButton('Photo 1 of 2')).toBeVisible();
    await app.pressButton('Video 2 of 2');
    await expect
        .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
        .toBeGreaterThan(0);
});

test('an unsaved spot survives a restart with its photo', async ({ app }) => {
    await app.open();
    await startSpot(app);
    await fillSpotForm(app, { name: 'Hollin Veil Falls', mediaPaths: [PHOTO_PATH] });
    await expect
        .poll(() => app.queryRows("SELECT key FROM drafts WHERE mediaIdsJson != '[]'"))
        .toHaveLength(1);

    await app.restart();
    await startSpot(app);
    await app.pressButton('Finish that spot');
    await expect(getTextbox(app, 'Name')).toHaveValue('Hollin Veil Falls');
    await saveSpotForm(app);

    await expect(app.getButton('Photo 1 of 1').locator('img').last()).toHaveJSProperty(
        'naturalWidth',
        900,
    );
});

test('the viewer makes the displayed photo the cover', async ({ app }) => {
    await app.open();
    await createSpot(app, { name: 'Hollin Veil Falls', mediaPaths: TWO_PHOTO_PATHS });

    await app.pressButton('Photo 1 of 2');
    await app.pressButton('Next');
    await app.pressButton('Use as cover');

    await expect(app.getButton('Cover')).toBeDisabled();
    const covers = await app.queryRows(
        'SELECT sortIndex FROM media JOIN spots ON coverMediaId = media.id',
    );
    expect(covers).toEqual([{ sortIndex: 1 }]);
});

test('a double tap zooms a photo in the viewer', async ({ app, page }) => {
    await app.open({ demo: '1' });
    await openSpot(app, 'Eibsee');
    await app.pressButton('Photo 1 of 1');
    const photo = page.getByRole('img', { name: 'Photo 1 of 1' }).last();

    await photo.dblclick();

    await expect.poll(async () => (await photo.boundingBox())?.width).toBe(975);
});
