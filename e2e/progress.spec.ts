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

test('a notification tap keeps the open spot on the stack', async ({ app, page }) => {
    await app.open();
    await createSpot(app, { name: 'Silverthread Falls' });
    const [{ id }] = await app.queryRows<{ id: string }>('SELECT id FROM spots');
    await app.pressButton('Back');
    await createSpot(app, { name: 'Tansy Hollow' });

    await page.evaluate(
        (spotId) => window.preview.dependencies.notifications.tapNotification(spotId),
        id,
    );
    await expect(page.getByRole('heading', { name: 'Silverthread Falls' })).toBeVisible();
    await app.pressButton('Back');

    await expect(page.getByRole('heading', { name: 'Tansy Hollow' })).toBeVisible();
});
