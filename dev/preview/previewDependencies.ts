import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../../app/package.json';
import { openSqlDriver } from '../../app/src/adapters/sqlDriver.adapter';
import { VideoPlayer } from '../../app/src/adapters/videoPlayer.adapter';
import type { AppDependencies } from '../../app/src/ports/AppDependencies';
import { createBillingAccount } from '../billingAccount';
import { FakeBilling } from '../FakeBilling';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { loadUnavailableGlSurface } from '../fakes/FakeGlSurface';
import { FakeLocationService } from '../fakes/FakeLocationService';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { FakeSystem } from '../fakes/FakeSystem';
import { FakeZipArchiver } from '../fakes/FakeZipArchiver';
import { FaultySqlDriver } from '../fakes/FaultySqlDriver';
import type { PreviewOptions } from './previewOptions';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { BrowserDisk } from './standIns/BrowserDisk';
import { BrowserDocumentPicker } from './standIns/BrowserDocumentPicker';
import { browserMediaPicker, browserMediaProcessor } from './standIns/browserMedia';
import { createBrowserServerPorts } from './standIns/browserServerPorts';
import { BrowserShareSheet } from './standIns/BrowserShareSheet';
import { createBrowserViewCapture } from './standIns/browserViewCapture';
import { browserTileCache } from './standIns/map/browserTileCache';
import { LeafletMapSurface } from './standIns/map/LeafletMapSurface';
import { OffsetClock } from './standIns/OffsetClock';
import { SimulatedSafeArea } from './standIns/SimulatedSafeArea';

/** The app's dependencies under the concrete types that the control panel changes. */
export interface PreviewDependencies extends AppDependencies {
    disk: BrowserDisk;
    system: FakeSystem;
    billing: FakeBilling;
    sqlDriver: FaultySqlDriver;
    clock: OffsetClock;
    documents: FakeFileStore;
    location: FakeLocationService;
    network: FakeNetworkMonitor;
    photoLibrary: FakePhotoLibrary;
    notifications: FakeNotificationService;
}

export async function createPreviewDependencies(
    options: PreviewOptions,
): Promise<PreviewDependencies> {
    const clock = new OffsetClock();
    const disk = await BrowserDisk.open();
    const system = new FakeSystem();
    const network = new FakeNetworkMonitor();
    const sqlDriver = new FaultySqlDriver(await openSqlDriver());
    const apiUrl = `http://127.0.0.1:${Number(options.apiPort)}`;
    const config = {
        version,
        apiUrl,
        sentryDsn: null,
        isMapAvailable: options.mapsKey === '1',
        tileSources: {},
    };
    const serverPorts = createBrowserServerPorts(disk, network, AsyncStorage);
    return {
        disk,
        system,
        sqlDriver,

        config,
        clock,
        billing: new FakeBilling(
            clock,
            AsyncStorage,
            createBillingAccount({ config, ...serverPorts }),
        ),
        idGenerator: { createId: () => crypto.randomUUID() },
        getDeviceLanguages: () => [
            options.language,
            ...navigator.languages.map((tag) => tag.slice(0, 2)),
        ],
        reportError: console.warn,

        openSqlDriver: async () => sqlDriver,
        keyValueStore: AsyncStorage,
        documents: new FakeFileStore(disk, 'documents'),
        cache: new FakeFileStore(disk, 'cache'),
        tileCache: browserTileCache,

        ...serverPorts,

        mediaPicker: browserMediaPicker,
        mediaProcessor: browserMediaProcessor,
        location: new FakeLocationService(clock),
        network,
        documentPicker: new BrowserDocumentPicker(disk),
        shareSheet: new BrowserShareSheet(disk),
        zipArchiver: new FakeZipArchiver(disk),
        viewCapture: createBrowserViewCapture(disk),
        notifications: new FakeNotificationService(),
        photoLibrary: new FakePhotoLibrary(),
        haptics: system,
        systemLinks: system,
        clipboard: system,
        wakeLock: { keepAwake: (task) => task() },
        splashScreen: system,

        loadGlSurface:
            options.gl === 'failing'
                ? loadUnavailableGlSurface
                : async () => (await import('./standIns/browserGlSurface')).browserGlSurface,
        SafeAreaProvider: SimulatedSafeArea,
        MapSurface: LeafletMapSurface,
        VideoPlayer,
        DateTimePicker: BrowserDateTimePicker,
    };
}
