import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme';

/**
 * Returns the covered height at the bottom of the screen: in a tab, the tab bar's corner radius,
 * by which the bar overlaps the scene; elsewhere, the safe area inset.
 */
export function useBottomInset(): number {
    const theme = useAppTheme();
    const insets = useSafeAreaInsets();
    const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
    return isTabScreen ? theme.radii.md : insets.bottom;
}
