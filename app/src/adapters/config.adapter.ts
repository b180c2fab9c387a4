import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import { tileSourceOverridesSchema } from '../domain/map/mapLayers';
import type { AppConfig } from '../ports/AppConfig';

const extraSchema = z.object({
    // Any other scheme disables backup rather than sending the journal unencrypted.
    apiUrl: z
        .url({ protocol: /^https$/ })
        .nullable()
        .catch(null),
    sentryDsn: z.string().nullable().default(null),
    hasAndroidMapsKey: z.boolean().default(false),
    tileSources: tileSourceOverridesSchema.default({}),
});

/** Reads the `extra` values of app.config.ts. */
export function readAppConfig(): AppConfig {
    const { hasAndroidMapsKey, ...values } = extraSchema.parse(Constants.expoConfig?.extra ?? {});
    return {
        ...values,
        version: Constants.expoConfig?.version ?? '',
        isMapAvailable: Platform.OS !== 'android' || hasAndroidMapsKey,
    };
}
