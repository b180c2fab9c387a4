import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { getAdapter } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppConfig } from '../ports/AppConfig';
import type { AppDependencies } from '../ports/AppDependencies';
import { DateTimePicker } from './dateTimePicker.adapter';
import { documentPicker } from './documentPicker.adapter';
import { eventSocket } from './eventSocket.adapter';
import { createCacheStore, createDocumentStore } from './fileStore.adapter';
import { createFileTransfer } from './fileTransfer.adapter';
import { haptics } from './haptics.adapter';
import { locationService } from './location.adapter';
import { createMapSurface } from './mapSurface.adapter';
import { mediaPicker } from './mediaPicker.adapter';
import { mediaProcessor } from './mediaProcessor.adapter';
import { networkMonitor } from './network.adapter';
import { createNotificationService } from './notifications.adapter';
import { photoLibrary } from './photoLibrary.adapter';
import { shareSheet } from './shareSheet.adapter';
import { holdSplashScreen } from './splashScreen.adapter';
import { openSqlDriver } from './sqlDriver.adapter';
import { nativeTileFiles, tileCache } from './tileCache.adapter';
import { tokenStore } from './tokenStore.adapter';
import { VideoPlayer } from './videoPlayer.adapter';
import { viewCapture } from './viewCapture.adapter';
import { wakeLock } from './wakeLock.adapter';
import { zipArchiver } from './zipArchiver.adapter';

/** Creates the phone's adapters. The entry point adds the billing service. */
export function createDeviceDependencies(config: AppConfig): Omit<AppDependencies, 'billing'> {
    const documents = createDocumentStore();
    return {
        config,
        clock: { now: () => Date.now() },
        idGenerator: { createId: () => randomUUID().toLowerCase() },
        getDeviceLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
        reportError: (error) => captureException(error),

        openSqlDriver,
        keyValueStore: AsyncStorage,
        documents,
        cache: createCacheStore(),
        tileCache,

        httpAdapter: getAdapter('xhr'),
        fileTransfer: createFileTransfer(documents),
        eventSocket,
        tokenStore,

        mediaPicker,
        mediaProcessor,
        location: locationService,
        network: networkMonitor,
        documentPicker,
        shareSheet,
        zipArchiver,
        viewCapture,
        notifications: createNotificationService(),
        photoLibrary,
        haptics,
        systemLinks: {
            openUrl: (url) => Linking.openURL(url),
            openSettings: () => Linking.openSettings(),
        },
        clipboard: {
            async copyText(text) {
                await setStringAsync(text);
            },
        },
        wakeLock,
        splashScreen: holdSplashScreen(),

        loadGlSurface: async () => (await import('./glSurface.adapter')).glSurface,
        SafeAreaProvider,
        MapSurface: createMapSurface(nativeTileFiles),
        VideoPlayer,
        DateTimePicker,
    };
}
