import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { holdSplashScreen } from './splashScreen.adapter';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('keeps the splash screen visible until `hide` is called', () => {
    const splashScreen = holdSplashScreen();
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(hide).not.toHaveBeenCalled();

    splashScreen.hide();
    expect(hide).toHaveBeenCalledTimes(1);
});
