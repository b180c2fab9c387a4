import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addSpot, addVisit } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { openTab } from '../../../../dev/testing/journalSteps';
import { insertFixtures } from '../../../../dev/testing/progressFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { grantEarnedRewards } from '../../services/reward.service';
import { loadTrophies } from '../../services/trophy.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function openProfile() {
    await renderApp(context);
    await openTab('Profile');
    await screen.findByText('Challenges');
}

async function earnLegendaryTrophy() {
    await insertFixtures(context, [
        { lat: 46, lon: 8 },
        { lat: -41, lon: 174 },
    ]);
    await grantEarnedRewards(context);
}

test('shows the XP and the streak', async () => {
    const spotId = await addSpot(context);
    await addVisit(context, spotId, { visitedAt: Date.parse('2026-10-08T12:00') });
    await addVisit(context, spotId);
    await openProfile();
    expect(screen.getByText('40 XP · 10 to level 2')).toBeOnTheScreen();
    expect(screen.getByText('2-week streak')).toBeOnTheScreen();
});

test('a lapse locks the monthly challenge without a restart', async () => {
    await context.billing.grantPremium();
    await openProfile();
    expect(screen.getByRole('progressbar', { name: 'Save 5 new spots' })).toBeOnTheScreen();
    await act(() => context.billing.lapsePremium());
    expect(await screen.findByRole('button', { name: /Save 5 new spots/ })).toHaveTextContent(
        /Premium/,
    );
});

test('a trophy opens its details', async () => {
    await addSpot(context);
    await openProfile();
    await userEvent.press(screen.getByRole('button', { name: 'First Mark, Bronze' }));
    expect(await screen.findByText('Unlocked on 17 October 2026')).toBeOnTheScreen();
});

test('a celebration does not interrupt onboarding', async () => {
    await context.settings.update({ onboardingCompleted: false });
    await earnLegendaryTrophy();
    await renderApp(context);
    await act(() => context.billing.grantPremium());
    await waitFor(async () =>
        expect((await loadTrophies(context))[0].id).toBe('spotDistanceKm5000'),
    );
    expect(screen.queryByTestId('celebration')).toBeNull();
});

describe('after an upgrade that unlocks a legendary trophy', () => {
    beforeEach(async () => {
        await earnLegendaryTrophy();
        await openProfile();
        await act(() => context.billing.grantPremium());
        await screen.findByRole('heading', { name: 'Ends of the Earth' });
    });

    test('the celebration hides the app from screen readers', () => {
        expect(screen.queryByText('Challenges')).toBeNull();
    });

    test('Continue returns to the app', async () => {
        await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
        expect(
            await screen.findByRole('button', { name: 'Ends of the Earth, Legendary' }),
        ).toBeOnTheScreen();
    });

    test('the celebration links to all trophies', async () => {
        await userEvent.press(screen.getByRole('button', { name: 'See all trophies' }));
        expect(await screen.findByRole('tab', { name: 'Unlocked' })).toBeOnTheScreen();
    });
});
