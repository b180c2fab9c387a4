import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { clockTicked, networkChanged } from './device.slice';
import { appForegrounded, appLaunched } from './lifecycle.events';
import { selectIsPremium } from './selectors';
import { type AppStore, openStore } from './store';

let context: TestContext;
let store: AppStore;

async function readIsPremium() {
    await flushPromises();
    return selectIsPremium(store.getState());
}

beforeEach(async () => {
    context = await createTestContext();
    store = await openStore(context);
});

describe('premium listeners', () => {
    it.each([appLaunched(), appForegrounded()])(
        'refresh the entitlement on $type',
        async (action) => {
            await context.billing.grantPremium();
            store.dispatch(action);
            expect(await readIsPremium()).toBe(true);
        },
    );

    it('refresh the entitlement when the connection returns', async () => {
        store.dispatch(networkChanged({ isOnline: false, isWifi: false }));
        await context.billing.grantPremium();
        store.dispatch(networkChanged({ isOnline: true, isWifi: false }));
        expect(await readIsPremium()).toBe(true);
    });

    it('apply a lapse that the billing service reports', async () => {
        await context.billing.grantPremium();
        store.dispatch(appLaunched());
        await flushPromises();
        await context.billing.lapsePremium();
        expect(await readIsPremium()).toBe(false);
    });

    it.each([
        ['keep a renewed subscription', 60_000, true],
        ['end a subscription that was not renewed', 0, false],
    ])('%s at the cached expiry', async (_, extensionMs, expected) => {
        const expiresAt = context.clock.now() + 1000;
        await context.settings.update({ premium: true, premiumExpiresAt: expiresAt });
        await context.billing.grantPremium(expiresAt + extensionMs);
        context.clock.setTime(expiresAt);
        store.dispatch(clockTicked(expiresAt));
        expect(await readIsPremium()).toBe(expected);
    });
});
