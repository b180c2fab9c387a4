import { expect, test } from '../support/fixtures';
import { createSpot, getTextbox, openSpot, saveSpotForm } from '../support/journalSteps';
import { openLayerPicker, openMap } from '../support/mapSteps';

test('acceptance 6: in airplane mode the Map shows Offline and spots stay editable', async ({
    app,
    page,
}) => {
    await app.open({ network: 'airplane' });
    await createSpot(app, { name: 'Hollin Veil Falls' });
    await app.pressButton('Back');

    await openMap(app);
    await expect(app.getText('Offline')).toBeVisible();
    await expect(app.getButton('Hollin Veil Falls')).toBeVisible();

    await openSpot(app, 'Hollin Veil Falls');
    await app.pressButton('Edit');
    await getTextbox(app, 'Name').fill('Upper Falls');
    await saveSpotForm(app);
    await expect(page.getByRole('heading', { name: 'Upper Falls' })).toBeVisible();
    expect(app.requests).toEqual([]);
});

test('acceptance 8: the Swiss national layer opens Premium for a free user', async ({ app }) => {
    await app.open();
    await openMap(app);
    const picker = await openLayerPicker(app);

    await picker.getByRole('radio', { name: 'Switzerland' }).click();

    await expect(app.getText(app.t('premium.headline.maps'))).toBeVisible();
    expect(app.requests.filter((request) => request.url().includes('geo.admin.ch'))).toEqual([]);
});
