import { expect, test } from './support/fixtures';
import { createSpot, getTextbox, startSpot } from './support/journalSteps';
import { openCountryList, openMap, panMap, showSpotOnMap, waitForTiles } from './support/mapSteps';
import { openSettings } from './support/settingsSteps';

test('the layer picker requests no tiles', async ({ app }) => {
    await app.open();
    await openMap(app);
    const requestCount = app.requests.length;
    await expect(await openCountryList(app)).toContainText('Japan');
    expect(app.requests).toHaveLength(requestCount);
});

test('the country list starts at its top on a small phone', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open();
    await openMap(app);
    await openCountryList(app);
    await expect(app.getText('Australia')).toBeInViewport({ ratio: 1 });
});

test('choosing a country moves there, and a restart returns to it', async ({ app, page }) => {
    await app.open({ premium: '1' });
    await openMap(app);
    await (await openCountryList(app)).getByRole('radio', { name: 'Japan' }).click();
    await expect(app.getButton(/GSI Japan/)).toBeVisible();

    await app.restart();
    app.requests.length = 0;
    await openMap(app);
    await expect(page.getByRole('radio', { name: 'Japan' })).toBeChecked();
    expect(app.requests.map((request) => request.url())).toContain(
        'https://cyberjapandata.gsi.go.jp/xyz/std/6/56/25.png',
    );
});

test('a cluster across the antimeridian opens into both pins', async ({ app }) => {
    await app.open({ position: '-16.8, 179.9995' });
    await createSpot(app, { name: 'West Reef' });
    await app.pressButton('Back');
    await app.setOptions({ position: '-16.8, -179.999' });
    await createSpot(app, { name: 'East Reef' });
    await app.pressButton('Back');

    await openMap(app);
    await app.pressButton('2 spots');
    await expect(app.getButton('West Reef')).toBeInViewport();
    await expect(app.getButton('East Reef')).toBeInViewport();
});

test('a tap on a cluster animates the map to its pins', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await app.open({ demo: '1' });
    await openMap(app);
    await app.pressButton('2 spots');
    await app.pressButton('Two Heron Cove');
    await expect(app.getButton(/^Two Heron Cove.+Canoeing/)).toBeVisible();
});

test('a long press starts a spot at the pressed point', async ({ app, page }) => {
    await app.open();
    await openMap(app);
    await page.mouse.click(100, 300, { button: 'right' });
    await expect(getTextbox(app, 'Coordinates')).toHaveValue(/^46\.60[67]\d\d, 8\.22[01]\d\d$/);
});

test('"Spot here" falls back to the map centre when location is denied', async ({ app, page }) => {
    await app.open({ location: 'denied' });
    await openMap(app);
    await page.getByRole('radio', { name: 'France' }).click();
    await app.pressButton('Spot here');
    await app.pressButton('Use the map centre');
    await expect(getTextbox(app, 'Coordinates')).toHaveValue('46.60000, 2.40000');
});

test('moving the map under the pin adjusts the position in the form', async ({ app }) => {
    await app.open();
    await startSpot(app);
    await app.pressButton('Adjust on the map');
    await waitForTiles(app);
    await panMap(app, -100, 0);
    await app.pressButton('Use this position');
    await expect(getTextbox(app, 'Coordinates')).toHaveValue(/^46\.602\d\d, 8\.233\d\d$/);
});

test('"Show on map" moves an open map to the spot and selects it', async ({ app, page }) => {
    await app.open();
    await openMap(app);
    await page.getByRole('radio', { name: 'France' }).click();
    await createSpot(app, { name: 'Hollin Veil Falls' });
    await showSpotOnMap(app);
    await expect(app.getButton('Hollin Veil Falls')).toBeInViewport();
    await expect(app.getButton(/^Hollin Veil Falls.+Waterfall/)).toBeVisible();
});

test('Settings shows the size of the saved map and clears it', async ({ app }) => {
    await app.open();
    await openMap(app);
    await openSettings(app);
    await app.pressButton(/0\.\d\sMB of 500\sMB used/);
    await app.pressButton('Clear');
    await expect(app.getText(/^None yet/)).toBeVisible();
});
