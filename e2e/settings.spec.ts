import { expect, test } from './support/fixtures';
import { deleteAllData, openSettings } from './support/settingsSteps';

test('"Delete all data" empties the journal and returns to onboarding', async ({ app }) => {
    await app.open({ demo: '1' });
    await openSettings(app);

    await deleteAllData(app);

    await expect(app.getText('Keep the places worth finding again')).toBeVisible();
    expect(await app.queryRows('SELECT id FROM spots')).toEqual([]);
});
