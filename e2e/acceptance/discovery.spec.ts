import { getSuggestionButtons, openDiscovery, scanPhotos } from '../support/discoverySteps';
import { expect, test } from '../support/fixtures';

test('acceptance 2: five photos within 100 m make one suggestion, with no network request', async ({
    app,
}) => {
    await scanPhotos(app, { photos: 'single' });

    await expect(getSuggestionButtons(app, 'accept')).toHaveCount(1);
    await expect(app.getButton('Accept, 5 photos, 12–13 July 2024')).toBeVisible();
    expect(app.requests.map((request) => request.url())).toEqual([]);
    expect(app.webSocketUrls).toEqual([]);
});

test('acceptance 11: denied photo access shows an explanation and opens the settings', async ({
    app,
    page,
}) => {
    await openDiscovery(app, { photoAccess: 'denied' });

    await expect(
        app.getText('To suggest spots, Fernmark needs to read where your photos were taken.'),
    ).toBeVisible();
    await app.pressButton('Open settings');
    expect(await page.evaluate(() => window.preview.dependencies.system.settingsOpenCount)).toBe(1);
});
