import { act, screen } from '@testing-library/react-native';

import type { BillingMode } from '../../../../dev/FakeBilling';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { openTab, pressControl } from '../../../../dev/testing/journalSteps';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openPremium(mode: BillingMode) {
    const context = await createTestContext();
    context.billing.mode = mode;
    context.config.apiUrl = 'https://api.example.test';
    await renderApp(context);
    await openTab('Profile');
    await pressControl('Premium');
    return context;
}

describe('PremiumScreen', () => {
    it('purchases the selected plan', async () => {
        await openPremium('success');
        await pressControl(/Monthly/, 'radio');
        await pressControl(/^Subscribe/);
        expect(await screen.findByText('Until 17 November 2026')).toBeOnTheScreen();
    });

    it('reports a failed purchase and allows another attempt', async () => {
        await openPremium('failure');
        await pressControl(/^Subscribe/);
        expect(await screen.findByText('The purchase did not go through')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Subscribe for €24.99 a year' })).toBeEnabled();
    });

    it('activates a pending purchase when the store approves it', async () => {
        const context = await openPremium('pending');
        await pressControl(/^Subscribe/);
        await screen.findByText('Your purchase is waiting for approval');
        await act(() => context.billing.grantPremium());
        expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
    });

    it('offers sign-in and restore when no plan is on sale', async () => {
        await openPremium('notOnSale');
        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
    });
});
