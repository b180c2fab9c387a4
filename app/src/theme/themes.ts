import type { Theme } from '@react-navigation/native';

import type { FamilyId } from '../domain/catalog';
import {
    type ColorName,
    darkColors,
    darkFamilyColors,
    lightColors,
    lightFamilyColors,
    medalColors,
} from './colors';
import { radii, shadows, sizes, spacing } from './metrics';
import { fontFamilies, typography } from './typography';

export interface AppTheme extends Theme {
    colors: Theme['colors'] & Record<ColorName, string>;
    familyColors: Record<FamilyId, string>;
    medalColors: typeof medalColors;
    typography: typeof typography;
    spacing: typeof spacing;
    radii: typeof radii;
    sizes: typeof sizes;
    shadows: typeof shadows;
}

function createTheme(scheme: 'light' | 'dark'): AppTheme {
    const dark = scheme === 'dark';
    const colors = dark ? darkColors : lightColors;
    return {
        dark,
        colors: {
            ...colors,
            card: colors.surface,
            text: colors.onSurface,
            border: colors.divider,
            notification: colors.accent,
        },
        fonts: {
            regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
            medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
            bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
            heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
        },
        familyColors: dark ? darkFamilyColors : lightFamilyColors,
        medalColors,
        typography,
        spacing,
        radii,
        sizes,
        shadows,
    };
}

export const lightTheme = createTheme('light');
export const darkTheme = createTheme('dark');
