import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import englishPermissions from './permissions/en.json';

const APPLICATION_ID = 'app.fernmark';
const BRAND_COLOR = '#264653';
const LANGUAGES = ['en', 'fr', 'de', 'it'];

const locationPermission = englishPermissions.ios.NSLocationWhenInUseUsageDescription;
const photosPermission = englishPermissions.ios.NSPhotoLibraryUsageDescription;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${apiUrl}`);
}

const config: ExpoConfig = {
    name: 'Fernmark',
    slug: 'fernmark',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./permissions/${code}.json`])),
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        // Android's automatic backup would upload the journal without the user's choice.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 140,
                backgroundColor: BRAND_COLOR,
                dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#0C171B' },
            },
        ],
        ['expo-localization', { supportedLocales: LANGUAGES }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: locationPermission,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-media-library',
            {
                photosPermission,
                savePhotosPermission: false,
                isAccessMediaLocationEnabled: true,
                preventAutomaticLimitedAccessAlert: true,
                granularPermissions: ['photo'],
            },
        ],
        [
            'expo-image-picker',
            { photosPermission, cameraPermission: false, microphonePermission: false },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        // Must precede expo-notifications, whose entitlement it removes.
        './plugins/withoutPushEntitlement',
        ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2A9D87' }],
        ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
        '@sentry/react-native/expo',
    ],
    extra: {
        apiUrl,
        sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
        hasAndroidMapsKey: Boolean(androidMapsKey),
        // Replacements for the outdoor and aerial layers: see docs/map-sources.md.
        tileSources: {},
    },
};

export default config;
