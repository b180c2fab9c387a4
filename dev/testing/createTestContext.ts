import type { Settings } from '../../app/src/domain/settings';
import { openServiceContext, type ServiceContext } from '../../app/src/services/context';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import { openSqlJsDriver } from './sqlJsDriver';

export type TestContext = FakeDependencies & ServiceContext;

/**
 * Creates a new installation on in-memory SQLite and fake ports, with onboarding completed. To
 * simulate a restart, pass the result to `openServiceContext`.
 */
export async function createTestContext(settings: Partial<Settings> = {}): Promise<TestContext> {
    const driver = await openSqlJsDriver();
    const context = await openServiceContext({
        ...createFakeDependencies(),
        openSqlDriver: async () => driver,
    });
    await context.settings.update({ onboardingCompleted: true, ...settings });
    if (settings.premium) {
        await context.billing.grantPremium(settings.premiumExpiresAt);
    }
    return context;
}
