import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { pressControl, renderSpotDetail } from '../../../../dev/testing/journalSteps';

/** The spot lies 2.1 km from the fake position, at a bearing of 28°. */
async function renderCompass(locationChanges: object = {}) {
    const context = await createTestContext();
    Object.assign(context.location, locationChanges);
    await addSpot(context);
    await renderSpotDetail(context);
    await pressControl('Compass');
    return context;
}

async function setAppState(appState: AppStateStatus) {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

test('the arrow follows the heading', async () => {
    const { location } = await renderCompass();
    await act(async () => location.setHeading(118));
    expect(screen.getByRole('img', { name: 'The spot is at 9 o’clock' })).toBeVisible();
});

test('walking to the spot ends with the arrival', async () => {
    const { location } = await renderCompass();
    expect(screen.getByText('2.1 km')).toBeVisible();
    await act(async () => location.setPosition({ lat: 46.61838, lon: 8.2417 }));
    expect(screen.getByText('You have arrived')).toBeVisible();
});

test('an old position is labelled', async () => {
    await renderCompass({
        hasSignal: false,
        cachedFixAgeMs: 300_000,
        getCurrentPosition: () => Promise.reject(new Error('No signal')),
    });
    expect(screen.getByText(/^From your last known position/)).toBeVisible();
});

test('a position from before an hour in the background is labelled', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { clock, location } = await renderCompass();
    await setAppState('background');
    clock.advanceTime(3_600_000);
    Object.assign(location, { hasSignal: false, cachedFixAgeMs: 3_600_000 });
    await setAppState('active');
    expect(screen.getByText(/^From your last known position/)).toBeVisible();
});

test('a phone without a compass still shows the bearing', async () => {
    await renderCompass({ hasCompass: false });
    expect(screen.getByRole('img', { name: '28° NE' })).toBeVisible();
});

test('denied location leads to the system settings', async () => {
    const { system } = await renderCompass({ permission: 'denied' });
    await pressControl('Open settings');
    expect(system.settingsOpenCount).toBe(1);
});
