import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { openTab } from '../../../../dev/testing/journalSteps';
import { insertFixtures } from '../../../../dev/testing/progressFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';

let context: TestContext;

beforeEach(async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    context = await createTestContext();
    await insertFixtures(context, [
        { id: 'spot', name: 'Emberlarch Wood', visits: [{ localDate: '2026-06-01' }] },
    ]);
});

async function openMemories(tabName = 'Memories') {
    await renderApp(context);
    await openTab(tabName);
}

async function enableNotifications() {
    await openMemories();
    await userEvent.press(await screen.findByRole('switch', { name: /Memory notifications/ }));
}

function enterBackground() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    return act(async () => calls.forEach(([, listener]) => listener('background')));
}

test('the empty state names the date of the first memory', async () => {
    await openMemories();
    expect(await screen.findByText(/^Your first one arrives on 1 June 2027\./)).toBeOnTheScreen();
});

test.each([
    ['another tab opens', () => openTab('World')],
    ['the app enters the background', enterBackground],
])('the unseen badge of a viewed memory clears when %s', async (_, leaveScreen) => {
    context.clock.setTime('2027-06-01T10:00');
    await openMemories('Memories, 1 new');
    await screen.findByText('On this day, a year ago');
    await leaveScreen();
    await waitFor(() => expect(screen.queryByLabelText('Memories, 1 new')).toBeNull());
});

test('the switch schedules the notifications', async () => {
    await enableNotifications();
    await waitFor(() =>
        expect(context.notifications.scheduled).toMatchObject([{ spotId: 'spot' }]),
    );
});

test('a denied permission offers the system settings', async () => {
    context.notifications.promptResult = 'denied';
    await enableNotifications();
    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('a notification tap opens its spot from a cold start', async () => {
    context.notifications.tapNotification('spot');
    await renderApp(context);
    expect(await screen.findByRole('heading', { name: 'Emberlarch Wood' })).toBeOnTheScreen();
});
