import { expect, test } from '../support/fixtures';
import { startSpot } from '../support/journalSteps';
import { FULL_FREE_JOURNAL } from '../support/premiumSteps';

test('acceptance 3: spot 31 of a free user opens Premium and is not saved', async ({ app }) => {
    await app.open(FULL_FREE_JOURNAL);

    await startSpot(app);

    await expect(app.getText('Room for every spot')).toBeVisible();
    await expect(app.getText(/^A free journal holds 30 spots/)).toBeVisible();
    expect(await app.queryRows('SELECT id FROM spots')).toHaveLength(30);
});
