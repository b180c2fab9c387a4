import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 700;

/** True on phones where illustrations and titles must shrink to keep the main action in view. */
export function useIsShortScreen(): boolean {
    return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
