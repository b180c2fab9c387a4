import type { Entitlement } from '../app/src/domain/types';
import { type BillingAccount, FakeBilling } from './FakeBilling';
import { FakeClock } from './fakes/FakeClock';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';

let isSignedIn: boolean;
let serverEntitlement: Entitlement;

const account: BillingAccount = {
    readEntitlement: async () => (isSignedIn ? serverEntitlement : null),
    writeEntitlement: async (entitlement) => {
        serverEntitlement = isSignedIn ? entitlement : serverEntitlement;
        return isSignedIn;
    },
};

function createBilling(keyValueStore = new FakeKeyValueStore()) {
    return new FakeBilling(new FakeClock(), keyValueStore, account);
}

beforeEach(() => {
    isSignedIn = false;
    serverEntitlement = { premium: false, expiresAt: null };
});

describe('FakeBilling', () => {
    it('holds a purchase across a restart and sends it at the restore after sign-in', async () => {
        const keyValueStore = new FakeKeyValueStore();
        await createBilling(keyValueStore).purchase('monthly');
        isSignedIn = true;
        await createBilling(keyValueStore).restore();
        expect(serverEntitlement.premium).toBe(true);
    });

    it('sends a lapse at once while signed in', async () => {
        isSignedIn = true;
        serverEntitlement = { premium: true, expiresAt: null };
        await createBilling().lapsePremium();
        expect(serverEntitlement.premium).toBe(false);
    });

    it('restores the entitlement of the account on a new installation', async () => {
        isSignedIn = true;
        await createBilling().grantPremium(5000);
        const reinstalledBilling = createBilling();
        await reinstalledBilling.restore();
        expect(await reinstalledBilling.getEntitlement()).toEqual({
            premium: true,
            expiresAt: 5000,
        });
    });
});
