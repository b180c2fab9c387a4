import { addMonths } from 'date-fns/addMonths';

import { MONTHS_PER_PERIOD, type Plan } from '../app/src/domain/plans';
import type { Entitlement } from '../app/src/domain/types';
import {
    type BillingService,
    FREE_ENTITLEMENT,
    PurchaseCancelledError,
} from '../app/src/ports/BillingService';
import type { Clock } from '../app/src/ports/Clock';
import type { KeyValueStore } from '../app/src/ports/KeyValueStore';

/**
 * `cancel` and `pending` affect purchases. `failure` rejects every call except `getPlans`, and
 * `unreachable` that one too. `slow` delays every call.
 */
export type BillingMode =
    'success' | 'cancel' | 'pending' | 'failure' | 'unreachable' | 'slow' | 'notOnSale';

/** The signed-in account on the development server. */
export interface BillingAccount {
    /** Resolves with `null` while signed out. */
    readEntitlement(): Promise<Entitlement | null>;
    /** Resolves with `false` while signed out. */
    writeEntitlement(entitlement: Entitlement): Promise<boolean>;
}

interface StoredState {
    entitlement: Entitlement;
    /** The entitlement changed and the account has not received it yet. */
    isUnsent: boolean;
}

const STATE_KEY = 'fakeBilling';
const SLOW_REPLY_MS = 5000;
const PLANS: Plan[] = [
    { id: 'monthly', period: 'month', price: 3.49, currencyCode: 'EUR' },
    { id: 'yearly', period: 'year', price: 24.99, currencyCode: 'EUR' },
];

/** Simulates a store, including its notification of each entitlement change to the server. */
export class FakeBilling implements BillingService {
    mode: BillingMode = 'success';
    private readonly listeners = new Set<() => void>();

    constructor(
        private readonly clock: Clock,
        private readonly keyValueStore: KeyValueStore,
        private readonly account?: BillingAccount,
    ) {}

    grantPremium(expiresAt: number | null = null): Promise<void> {
        return this.changeEntitlement({ premium: true, expiresAt });
    }

    lapsePremium(): Promise<void> {
        return this.changeEntitlement(FREE_ENTITLEMENT);
    }

    async getPlans(): Promise<Plan[]> {
        await this.simulateRequest(['unreachable']);
        return this.mode === 'notOnSale' ? [] : PLANS;
    }

    async purchase(planId: string): Promise<Entitlement> {
        await this.simulateRequest();
        const plan = PLANS.find(({ id }) => id === planId);
        if (!plan) {
            throw new Error(`Unknown planId ${planId}`);
        }
        if (this.mode === 'cancel') {
            throw new PurchaseCancelledError();
        }
        if (this.mode === 'pending') {
            return FREE_ENTITLEMENT;
        }
        const expiresAt = addMonths(this.clock.now(), MONTHS_PER_PERIOD[plan.period]).getTime();
        await this.grantPremium(expiresAt);
        return { premium: true, expiresAt };
    }

    restore(): Promise<Entitlement> {
        return this.getEntitlement();
    }

    async getEntitlement(): Promise<Entitlement> {
        await this.simulateRequest();
        const { entitlement, isUnsent } = await this.readState();
        if (isUnsent) {
            await this.sendEntitlement(entitlement);
            return entitlement;
        }
        const accountEntitlement = await this.account?.readEntitlement();
        if (accountEntitlement) {
            await this.writeState({ entitlement: accountEntitlement, isUnsent: false });
        }
        return accountEntitlement ?? entitlement;
    }

    subscribeToChanges(listener: () => void): void {
        this.listeners.add(listener);
    }

    private async changeEntitlement(entitlement: Entitlement): Promise<void> {
        await this.writeState({ entitlement, isUnsent: true });
        await this.sendEntitlement(entitlement);
        this.listeners.forEach((listener) => listener());
    }

    /** While signed out or offline the change stays unsent, and `getEntitlement` retries it. */
    private async sendEntitlement(entitlement: Entitlement): Promise<void> {
        if (await this.account?.writeEntitlement(entitlement).catch(() => false)) {
            await this.writeState({ entitlement, isUnsent: false });
        }
    }

    private async simulateRequest(
        failingModes: BillingMode[] = ['failure', 'unreachable'],
    ): Promise<void> {
        if (this.mode === 'slow') {
            await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
        }
        if (failingModes.includes(this.mode)) {
            throw new Error(`Simulated billing error in mode ${this.mode}`);
        }
    }

    private async readState(): Promise<StoredState> {
        const json = await this.keyValueStore.getItem(STATE_KEY);
        return json
            ? (JSON.parse(json) as StoredState)
            : { entitlement: FREE_ENTITLEMENT, isUnsent: false };
    }

    private writeState(state: StoredState): Promise<void> {
        return this.keyValueStore.setItem(STATE_KEY, JSON.stringify(state));
    }
}
