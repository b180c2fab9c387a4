/** Replaces the libraries that need native code, so that the real adapters can run in Jest. */
import type { SqlValue } from '../../app/src/ports/SqlDriver';
import { openSqlJsDriver as mockOpenDriver } from './sqlJsDriver';

/** The launch must not wait for the calls that use this. */
function mockPendingCall(): Promise<never> {
    return new Promise(() => undefined);
}

jest.mock('expo-sqlite', () => ({
    async openDatabaseAsync(): Promise<object> {
        const driver = await mockOpenDriver();
        return {
            execAsync: (sql: string) => driver.executeScript(sql),
            runAsync: (sql: string, values: SqlValue[]) => driver.runStatement(sql, values),
            getAllAsync: (sql: string, values: SqlValue[]) => driver.queryRows(sql, values),
        };
    },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => ({
    expoConfig: {
        version: '1.0.0',
        extra: { apiUrl: 'https://api.example.com', hasAndroidMapsKey: true },
    },
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-location', () => {
    const position = { coords: { latitude: 46.5, longitude: 8.25, accuracy: 5 }, timestamp: 0 };
    return {
        Accuracy: { High: 4 },
        hasServicesEnabledAsync: async () => true,
        getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
        requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
        getCurrentPositionAsync: async () => position,
        getLastKnownPositionAsync: async () => position,
        watchPositionAsync: async () => ({ remove: jest.fn() }),
    };
});

jest.mock('expo-network', () => ({
    getNetworkStateAsync: mockPendingCall,
    addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-media-library', () => ({ getPermissionsAsync: mockPendingCall }));
jest.mock('expo-media-library/legacy', () => ({}));

jest.mock('expo-notifications', () => ({
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    AndroidImportance: { DEFAULT: 5 },
    getPermissionsAsync: async () => ({ granted: false, status: 'undetermined' }),
    setNotificationChannelAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => null,
}));

jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: 'MapView',
    Circle: 'Circle',
    Marker: 'Marker',
    UrlTile: 'UrlTile',
    WMSTile: 'WMSTile',
}));

// React Native defines this global and its Jest preset does not. Its requests never complete.
Object.assign(globalThis, {
    XMLHttpRequest: jest.fn(() => ({
        open: jest.fn(),
        setRequestHeader: jest.fn(),
        send: jest.fn(),
    })),
});
