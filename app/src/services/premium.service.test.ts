import { createTestContext } from '../../../dev/testing/createTestContext';
import type { Entitlement } from '../domain/types';
import { hasPremium } from './context';
import { purchasePlan, refreshEntitlement, restorePurchases } from './premium.service';

describe('purchasePlan', () => {
    it('stores the purchased entitlement', async () => {
        const context = await createTestContext();
        expect(await purchasePlan(context, 'yearly')).toBe('purchased');
        expect(context.settings.get()).toMatchObject({
            premium: true,
            premiumExpiresAt: new Date('2027-10-17T09:41:00').getTime(),
        });
    });

    it.each([
        ['cancel', 'cancelled'],
        ['pending', 'pending'],
        ['failure', 'purchaseFailed'],
    ] as const)('in billing mode %s resolves with %s and grants nothing', async (mode, outcome) => {
        const context = await createTestContext();
        context.billing.mode = mode;
        expect(await purchasePlan(context, 'monthly')).toBe(outcome);
        expect(hasPremium(context)).toBe(false);
    });
});

describe('restorePurchases', () => {
    it('stores an earlier purchase', async () => {
        const context = await createTestContext();
        await context.billing.grantPremium();
        expect(await restorePurchases(context)).toBe('restored');
        expect(hasPremium(context)).toBe(true);
    });

    it('reports an expired purchase as nothing to restore', async () => {
        const context = await createTestContext();
        await context.billing.grantPremium(context.clock.now() - 1);
        expect(await restorePurchases(context)).toBe('nothingToRestore');
    });

    it('keeps the entitlement when the billing service fails', async () => {
        const context = await createTestContext({ premium: true });
        context.billing.mode = 'failure';
        expect(await restorePurchases(context)).toBe('restoreFailed');
        expect(hasPremium(context)).toBe(true);
    });
});

describe('refreshEntitlement', () => {
    it('keeps the cached entitlement while the billing service is unreachable', async () => {
        const context = await createTestContext({ premium: true });
        context.billing.mode = 'unreachable';
        await refreshEntitlement(context);
        expect(hasPremium(context)).toBe(true);
    });

    it('ignores a reply that is older than a completed purchase', async () => {
        const context = await createTestContext();
        jest.spyOn(context.billing, 'getEntitlement').mockImplementation(
            async (): Promise<Entitlement> => {
                await purchasePlan(context, 'monthly');
                return { premium: false, expiresAt: null };
            },
        );
        await refreshEntitlement(context);
        expect(hasPremium(context)).toBe(true);
    });
});
