// Subpath imports keep the other 15 font files of the package out of the bundle.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

export const fontAssets: Record<string, FontSource> = {
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_700Bold,
    ...MaterialCommunityIcons.font,
};

/** Each weight is a separate font family. Do not combine these with `fontWeight`. */
export const fontFamilies = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
};

export const typography = {
    display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
    title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
    subtitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 18 },
    labelSmall: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
    caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
    bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 25 },
    bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
};

export type TextVariant = keyof typeof typography;
