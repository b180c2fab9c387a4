import { AccountBillingService } from './accountBilling.service';

describe('AccountBillingService', () => {
    const signedOutBilling = new AccountBillingService(async () => null);

    it('offers no plans', async () => {
        expect(await signedOutBilling.getPlans()).toEqual([]);
    });

    it('refuses a purchase', async () => {
        await expect(signedOutBilling.purchase('yearly')).rejects.toThrow(
            'planId yearly is not on sale',
        );
    });

    it('reports the free tier while signed out', async () => {
        expect(await signedOutBilling.getEntitlement()).toEqual({
            premium: false,
            expiresAt: null,
        });
    });

    it('restores the entitlement of the account', async () => {
        const billing = new AccountBillingService(async () => ({ premium: true, expiresAt: 5000 }));
        expect(await billing.restore()).toEqual({ premium: true, expiresAt: 5000 });
    });

    it('rejects when the account cannot be read, instead of reporting the free tier', async () => {
        const billing = new AccountBillingService(() => Promise.reject(new Error('Network Error')));
        await expect(billing.getEntitlement()).rejects.toThrow('Network Error');
    });
});
