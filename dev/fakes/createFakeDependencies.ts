import { createElement, Fragment } from 'react';

import type { AppDependencies } from '../../app/src/ports/AppDependencies';
import { FakeBilling } from '../FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeDisk } from './FakeDisk';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeEventSocket } from './FakeEventSocket';
import { FakeFileStore } from './FakeFileStore';
import { FakeFileTransfer } from './FakeFileTransfer';
import { loadUnavailableGlSurface } from './FakeGlSurface';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationService } from './FakeLocationService';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakeMediaProcessor } from './FakeMediaProcessor';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FAKE_API_URL, FakeServer } from './FakeServer';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSystem } from './FakeSystem';
import { FakeTileCache } from './FakeTileCache';
import { FakeTokenStore } from './FakeTokenStore';
import { FakeViewCapture } from './FakeViewCapture';
import { FakeZipArchiver } from './FakeZipArchiver';

/** The app's dependencies under their concrete types, so that tests can control them. */
export interface FakeDependencies extends AppDependencies {
    disk: FakeDisk;
    system: FakeSystem;
    server: FakeServer;
    eventSocket: FakeEventSocket;
    billing: FakeBilling;
    clock: FakeClock;
    keyValueStore: FakeKeyValueStore;
    documents: FakeFileStore;
    cache: FakeFileStore;
    tileCache: FakeTileCache;
    mediaPicker: FakeMediaPicker;
    location: FakeLocationService;
    network: FakeNetworkMonitor;
    photoLibrary: FakePhotoLibrary;
    notifications: FakeNotificationService;
    viewCapture: FakeViewCapture;
    zipArchiver: FakeZipArchiver;
    shareSheet: FakeShareSheet;
    documentPicker: FakeDocumentPicker;
}

/** Imports no React Native module, so that service tests and benchmarks run in plain Node. */
export function createFakeDependencies(): Omit<FakeDependencies, 'openSqlDriver'> {
    const clock = new FakeClock();
    const disk = new FakeDisk();
    const keyValueStore = new FakeKeyValueStore();
    const server = new FakeServer();
    const system = new FakeSystem();
    return {
        disk,
        system,
        server,

        config: {
            version: '1.0.0',
            apiUrl: FAKE_API_URL,
            sentryDsn: null,
            isMapAvailable: true,
            tileSources: {},
        },
        clock,
        billing: new FakeBilling(clock, keyValueStore),
        idGenerator: { createId: () => crypto.randomUUID() },
        getDeviceLanguages: () => ['en'],
        reportError: () => undefined,

        keyValueStore,
        documents: new FakeFileStore(disk, 'documents'),
        cache: new FakeFileStore(disk, 'cache'),
        tileCache: new FakeTileCache(),

        httpAdapter: server.httpAdapter,
        fileTransfer: new FakeFileTransfer(disk, server.httpAdapter),
        eventSocket: new FakeEventSocket(),
        tokenStore: new FakeTokenStore(),

        mediaPicker: new FakeMediaPicker(),
        mediaProcessor: new FakeMediaProcessor(disk),
        location: new FakeLocationService(clock),
        network: new FakeNetworkMonitor(),
        documentPicker: new FakeDocumentPicker(disk),
        shareSheet: new FakeShareSheet(disk),
        zipArchiver: new FakeZipArchiver(disk),
        viewCapture: new FakeViewCapture(disk),
        notifications: new FakeNotificationService(),
        photoLibrary: new FakePhotoLibrary(),
        haptics: system,
        systemLinks: system,
        clipboard: system,
        wakeLock: { keepAwake: (task) => task() },
        splashScreen: system,

        loadGlSurface: loadUnavailableGlSurface,
        SafeAreaProvider: Fragment,
        MapSurface: () => null,
        // Host elements of the test renderer: find them by label and call `fireEvent` on them.
        VideoPlayer: (props) =>
            createElement('VideoPlayer', { ...props, 'aria-label': props.label }),
        DateTimePicker: (props) =>
            createElement('DateTimePicker', { ...props, 'aria-label': props.label }),
    };
}
