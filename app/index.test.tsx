import '../dev/testing/nativeModuleMocks';
import './index';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { enterText, openTab, pressControl } from '../dev/testing/journalSteps';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('three', () => {
    throw new Error('The release entry must not import three statically');
});

const [[ReleaseApp]] = jest.mocked(registerRootComponent).mock.calls;

async function launchOnboardedApp() {
    await AsyncStorage.setItem('settings', JSON.stringify({ onboardingCompleted: true }));
    render(<ReleaseApp />);
}

beforeEach(() => AsyncStorage.clear());

it('starts with onboarding on a new installation', async () => {
    render(<ReleaseApp />);
    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

it.each(['World', 'Map', 'Spots', 'Memories', 'Profile'])('opens the %s tab', async (name) => {
    await launchOnboardedApp();
    await openTab(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
});

it('saves a spot at the position of the device', async () => {
    await launchOnboardedApp();
    await pressControl('Spot here');
    await enterText('Name', 'Hollin Veil Falls');
    await pressControl(/Activity/);
    await pressControl('Water', 'radio');
    await pressControl('Waterfall', 'radio');
    await pressControl('Save spot');
    // The first spot unlocks a trophy, whose celebration defers the snackbar.
    await pressControl('Continue');
    expect(await screen.findByText('46.50000, 8.25000')).toBeOnTheScreen();
    expect(await screen.findByText('+20 XP')).toBeOnTheScreen();
});
