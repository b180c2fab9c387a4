import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../ports/SplashScreen';

/** Keeps the native splash screen visible until `hide` is called. */
export function holdSplashScreen(): SplashScreen {
    void preventAutoHideAsync();
    return { hide };
}
