import { getSuggestionButtons, openDiscovery, scanPhotos } from './support/discoverySteps';
import { expect, test } from './support/fixtures';
import { fillSpotForm, saveSpotForm } from './support/journalSteps';

test('accepting saves the chosen photos and past visits, then returns to the list', async ({
    app,
    page,
}) => {
    await scanPhotos(app, { photos: 'single' });
    await getSuggestionButtons(app, 'accept').click();
    await fillSpotForm(app, { name: 'Giessbach Falls' });
    await app.pressButton(/^Choose photos/);
    await page
        .getByRole('checkbox', { name: /^Photo from/ })
        .first()
        .click();
    await app.pressButton('Done');
    await expect(app.getText('4 of 5 photos taken here')).toBeVisible();

    await saveSpotForm(app);
    await app.pressButton('Back');

    await expect(app.getText('You’re all caught up')).toBeVisible();
    expect(await app.queryRows('SELECT id FROM media')).toHaveLength(4);
    expect(await app.queryRows('SELECT localDate FROM visits ORDER BY localDate')).toEqual([
        { localDate: '2024-07-12' },
        { localDate: '2024-07-13' },
    ]);
});

test('a dismissed suggestion stays hidden after a restart', async ({ app }) => {
    await scanPhotos(app, { photos: 'single' });
    await getSuggestionButtons(app, 'dismiss').click();
    await expect(app.getText('Suggestion dismissed')).toBeVisible();

    await scanPhotos(app, { photos: 'single' });

    await expect(app.getText('You’re all caught up')).toBeVisible();
});

test('a scan shows suggestions while it runs, and can be cancelled and resumed', async ({
    app,
}) => {
    await openDiscovery(app, { photos: 'slow' });
    await expect(getSuggestionButtons(app, 'accept').first()).toBeVisible();

    await app.pressButton('Cancel');
    await expect(app.getText('Scan paused')).toBeVisible();
    await app.setOptions({ photos: 'demo' });
    await app.pressButton('Resume');

    await expect(app.getText('3,480 photos')).toBeVisible();
});

test('the scan starts after access is granted in the system settings', async ({ app }) => {
    await openDiscovery(app, { photos: 'single', photoAccess: 'denied' });
    await expect(app.getText('Photo access is off')).toBeVisible();

    await app.setOptions({ photoAccess: 'granted' });

    await expect(getSuggestionButtons(app, 'accept')).toBeVisible();
});
