import { createEmail, signIn, test } from './support/backupSteps';
import { expect } from './support/fixtures';
import { createSpot, startSpot } from './support/journalSteps';
import { FULL_FREE_JOURNAL, openPremium, purchaseYearlyPlan } from './support/premiumSteps';

test('a purchase lifts the spot limit, also after a restart', async ({ app }) => {
    await app.open(FULL_FREE_JOURNAL);
    await startSpot(app);

    await purchaseYearlyPlan(app);
    await expect(app.getText('Until 17 October 2027')).toBeVisible();
    await app.open();
    await createSpot(app, { name: 'Hollin Veil Falls' });

    expect(await app.queryRows('SELECT id FROM spots')).toHaveLength(31);
});

test('Premium ends when the app returns to the foreground after the expiry', async ({ app }) => {
    await openPremium(app);
    await purchaseYearlyPlan(app);
    await expect(app.getText('Premium is active')).toBeVisible();

    await app.setOptions({ date: '2027-10-18T09:00' });

    await expect(app.getButton('Subscribe for €24.99 a year')).toBeVisible();
});

test('a purchase before sign-in reaches another installation of the account', async ({
    app,
    otherApp,
}) => {
    const email = createEmail();
    // The server compares the expiry with the real time.
    await openPremium(app, { date: new Date().toISOString().slice(0, 16) });
    await purchaseYearlyPlan(app);
    await app.pressButton('Continue');
    await signIn(app, email);

    await otherApp.open();
    await signIn(otherApp, email);
    await openPremium(otherApp);

    await expect(otherApp.getText(/^Until /)).toBeVisible();
});
