import { expect, test } from '../support/fixtures';
import { createSpot, logVisit, openSpot } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';

const SPOT_NAME = 'Silverthread Falls';

async function expectStreak(app: PreviewApp, expectedText: string): Promise<void> {
    await app.pressButton('Back');
    await app.openTab('profile');
    await expect(app.getText(expectedText)).toBeVisible();
}

test('acceptance 5: an anniversary memory appears one year after a visit', async ({
    app,
    page,
}) => {
    await app.open({ date: '2026-10-17T11:00' });
    await createSpot(app, { name: SPOT_NAME });
    await logVisit(app, { note: 'Spray on the lens.' });

    await app.open({ date: '2027-10-17T08:00' });
    await app.openTab('memories');

    const memoryCard = page.getByRole('button', { name: 'On this day, a year ago' });
    await expect(memoryCard).toContainText(SPOT_NAME);
    await expect(memoryCard).toContainText('“Spray on the lens.”');
    await memoryCard.click();
    await expect(page.getByRole('heading', { name: SPOT_NAME })).toBeVisible();
});

test('acceptance 9: three consecutive weeks give a streak of 3, and a gap resets it to 1', async ({
    app,
}) => {
    await app.open({ date: '2026-12-27T11:00' });
    await createSpot(app, { name: SPOT_NAME });
    for (const date of ['2026-12-27T12:00', '2027-01-01T12:00', '2027-01-04T12:00']) {
        await app.setOptions({ date });
        await logVisit(app);
    }
    await expectStreak(app, '3-week streak');

    await app.setOptions({ date: '2027-01-18T12:00' });
    await expect(app.getText('Streak ended')).toBeVisible();
    await openSpot(app, SPOT_NAME);
    await logVisit(app);
    await expectStreak(app, '1-week streak');
});
