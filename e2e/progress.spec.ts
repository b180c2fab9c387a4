import { expect, test } from './support/fixtures';
import { createSpot, logVisit } from './support/journalSteps';
import { openSettings } from './support/settingsSteps';

test('tapping a scheduled notification opens its spot', async ({ app, page }) => {
    await app.open();
    await createSpot(app, { name: 'Silverthread Falls' });
    await logVisit(app);
    await app.pressButton('Back');
    await openSettings(app);
    await page.getByRole('switch', { name: 'Memory notifications' }).click();
    await page.waitForFunction(
        () => window.preview.dependencies.notifications.scheduled.length > 0,
    );

    await page.evaluate(() => {
        const { notifications } = window.preview.dependencies;
        notifications.tapNotification(notifications.scheduled[0].spotId);
    });

    await expect(page.getByRole('heading', { name: 'Silverthread Falls' })).toBeVisible();
});
