import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme';

/** Returns how many columns of `minColumnWidth`, scaled with the text size, fit across a screen. */
export function useColumnCount(minColumnWidth: number): number {
    const { spacing } = useAppTheme();
    const { width } = useSafeAreaFrame();
    const { fontScale } = useWindowDimensions();
    return Math.max(
        2,
        Math.floor((width - 2 * spacing.lg) / (minColumnWidth * Math.max(1, fontScale))),
    );
}
