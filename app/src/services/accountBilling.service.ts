import type { Plan } from '../domain/plans';
import type { Entitlement } from '../domain/types';
import { type BillingService, FREE_ENTITLEMENT } from '../ports/BillingService';

/** The release's billing without a store: it sells nothing and reads the account's entitlement. */
export class AccountBillingService implements BillingService {
    /** `readAccountEntitlement` resolves with `null` while no account is signed in. */
    constructor(private readonly readAccountEntitlement: () => Promise<Entitlement | null>) {}

    async getPlans(): Promise<Plan[]> {
        return [];
    }

    async purchase(planId: string): Promise<Entitlement> {
        throw new Error(`planId ${planId} is not on sale`);
    }

    restore(): Promise<Entitlement> {
        return this.getEntitlement();
    }

    async getEntitlement(): Promise<Entitlement> {
        return (await this.readAccountEntitlement()) ?? FREE_ENTITLEMENT;
    }
}
