/** Caches the billing service's entitlement in the settings. A failure never changes the cache. */
import { type Plan, sortPlansByMonthlyPrice } from '../domain/plans';
import type { Entitlement } from '../domain/types';
import { PurchaseCancelledError } from '../ports/BillingService';
import { hasPremium, type ServiceContext } from './context';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

function storeEntitlement(
    { settings }: ServiceContext,
    { premium, expiresAt }: Entitlement,
): Promise<void> {
    return settings.update({ premium, premiumExpiresAt: expiresAt });
}

export async function loadPlans({ billing }: ServiceContext): Promise<Plan[]> {
    return sortPlansByMonthlyPrice(await billing.getPlans());
}

export async function purchasePlan(
    context: ServiceContext,
    planId: string,
): Promise<PurchaseOutcome> {
    try {
        const entitlement = await context.billing.purchase(planId);
        if (!entitlement.premium) {
            return 'pending';
        }
        await storeEntitlement(context, entitlement);
        return 'purchased';
    } catch (error) {
        return error instanceof PurchaseCancelledError ? 'cancelled' : 'purchaseFailed';
    }
}

export async function restorePurchases(context: ServiceContext): Promise<RestoreOutcome> {
    try {
        await storeEntitlement(context, await context.billing.restore());
        return hasPremium(context) ? 'restored' : 'nothingToRestore';
    } catch {
        return 'restoreFailed';
    }
}

export async function refreshEntitlement(context: ServiceContext): Promise<void> {
    const before = context.settings.get();
    try {
        const entitlement = await context.billing.getEntitlement();
        const after = context.settings.get();
        // A purchase or restore that finished during the request has the newer entitlement.
        if (
            after.premium === before.premium &&
            after.premiumExpiresAt === before.premiumExpiresAt
        ) {
            await storeEntitlement(context, entitlement);
        }
    } catch {
        // The cached entitlement holds until `premiumExpiresAt`.
    }
}
