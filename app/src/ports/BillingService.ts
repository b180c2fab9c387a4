import type { Plan } from '../domain/plans';
import type { Entitlement } from '../domain/types';

export const FREE_ENTITLEMENT: Entitlement = { premium: false, expiresAt: null };

/** The user closed the store's purchase dialog. */
export class PurchaseCancelledError extends Error {
    constructor() {
        super('The purchase was cancelled by the user.');
        this.name = 'PurchaseCancelledError';
    }
}

/** Source of the Premium entitlement. A rejected call leaves the cached entitlement unchanged. */
export interface BillingService {
    /** Resolves with an empty array when nothing is on sale. */
    getPlans(): Promise<Plan[]>;
    /**
     * Resolves with the resulting entitlement; `premium: false` means that the payment awaits
     * approval. Rejects with `PurchaseCancelledError` if the user cancels.
     */
    purchase(planId: string): Promise<Entitlement>;
    /** Recovers earlier purchases. May show the store's sign-in dialog. */
    restore(): Promise<Entitlement>;
    /** Reads the current entitlement without user interaction. */
    getEntitlement(): Promise<Entitlement>;
    /** Reports entitlement changes from outside the app, such as an approval or a refund. */
    subscribeToChanges?(listener: () => void): void;
}
