import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

test('a swipe turns to the next panel', async ({ app, page }) => {
    await app.open({ onboarded: '0' });

    await swipeLeft(page.getByRole('heading'), 280);

    await expect(page.getByRole('heading')).toHaveText('Your photos already know the way');
});

test.describe('on a French device', () => {
    test.use({ locale: 'fr-CH' });

    test('onboarding preselects French', async ({ app, page }) => {
        await app.open({ onboarded: '0' });

        await app.pressButton('Passer');

        await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
    });
});
