import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readAppConfig } from './config.adapter';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

function readConfigWith(extra: object) {
    Object.assign(Constants.expoConfig ?? {}, { extra });
    return readAppConfig();
}

it('accepts an HTTPS server address', () => {
    expect(readConfigWith({ apiUrl: 'https://api.example.com' }).apiUrl).toBe(
        'https://api.example.com',
    );
});

it('ignores an HTTP server address', () => {
    expect(readConfigWith({ apiUrl: 'http://api.example.com' }).apiUrl).toBeNull();
});

it('has a map without a Maps key only on iOS', () => {
    expect(readConfigWith({ hasAndroidMapsKey: false }).isMapAvailable).toBe(Platform.OS === 'ios');
});
