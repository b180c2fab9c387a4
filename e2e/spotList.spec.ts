import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

test.beforeEach(async ({ app }) => {
    await app.open({ demo: '1' });
    await app.openTab('spots');
});

test('swiping a card deletes its spot after confirmation', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('two heron');

    await swipeLeft(app.getButton(/^Two Heron Cove/));
    await app.pressButton('Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(app.getText('No matching spots')).toBeVisible();
});

test('a recycled row does not keep the open swipe of another spot', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('two heron');
    await swipeLeft(app.getButton(/^Two Heron Cove/));
    await expect(app.getButton('Delete')).toBeVisible();

    await page.getByRole('searchbox').fill('grey tooth');

    await expect.poll(async () => (await app.getButton(/^Grey Tooth/).boundingBox())?.x).toBe(16);
});
