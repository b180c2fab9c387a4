import { ThemeContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type AppTheme, darkTheme, lightTheme } from './themes';

/** Returns the theme of the nearest `ThemeProvider` or `NavigationContainer`. */
export function useAppTheme(): AppTheme {
    return useContext(ThemeContext)?.dark ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
    const lightStyles = StyleSheet.create(buildStyles(lightTheme));
    const darkStyles = StyleSheet.create(buildStyles(darkTheme));
    return function useStyles(): Styles {
        return useAppTheme().dark ? darkStyles : lightStyles;
    };
}
