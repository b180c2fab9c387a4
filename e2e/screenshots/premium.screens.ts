import type { BillingMode } from '../../dev/FakeBilling';
import { startSpot } from '../support/journalSteps';
import { FULL_FREE_JOURNAL, openPremium, purchaseYearlyPlan } from '../support/premiumSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';

async function purchaseInMode(app: PreviewApp, billing: BillingMode): Promise<void> {
    await openPremium(app, { billing });
    await purchaseYearlyPlan(app);
}

defineScreens('premium', {
    plans: (app) => openPremium(app),
    full: async (app) => {
        await app.open(FULL_FREE_JOURNAL);
        await startSpot(app);
    },
    loading: (app) => openPremium(app, { billing: 'slow' }),
    offline: (app) => openPremium(app, { billing: 'unreachable' }),
    notOnSale: (app) => openPremium(app, { billing: 'notOnSale' }),
    purchasing: (app) => purchaseInMode(app, 'slow'),
    pending: (app) => purchaseInMode(app, 'pending'),
    failed: (app) => purchaseInMode(app, 'failure'),
    active: (app) => purchaseInMode(app, 'success'),
    nothingToRestore: async (app) => {
        await openPremium(app);
        await app.pressButton(app.t('premium.restore'));
    },
});
