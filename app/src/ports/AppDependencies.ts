import type { AxiosAdapter } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';

import type { AppConfig } from './AppConfig';
import type { BillingService } from './BillingService';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { EventSocket } from './EventSocket';
import type { FileStore } from './FileStore';
import type { FileTransfer } from './FileTransfer';
import type { GlSurface } from './GlSurface';
import type { Haptics } from './Haptics';
import type { IdGenerator } from './IdGenerator';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationService } from './LocationService';
import type { MapSurfaceProps } from './MapSurface';
import type { MediaPicker } from './MediaPicker';
import type { MediaProcessor } from './MediaProcessor';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationService } from './NotificationService';
import type { PhotoLibrary } from './PhotoLibrary';
import type { ShareSheet } from './ShareSheet';
import type { SplashScreen } from './SplashScreen';
import type { SqlDriver } from './SqlDriver';
import type { SystemLinks } from './SystemLinks';
import type { TileCache } from './TileCache';
import type { TokenStore } from './TokenStore';
import type { VideoPlayerProps } from './VideoPlayer';
import type { ViewCapture } from './ViewCapture';
import type { WakeLock } from './WakeLock';
import type { ZipArchiver } from './ZipArchiver';

/** Every device capability that the app uses. An entry point passes these to `<App>`. */
export interface AppDependencies {
    config: AppConfig;
    billing: BillingService;
    clock: Clock;
    idGenerator: IdGenerator;
    /** Returns the device's ISO 639-1 language codes, most preferred first. */
    getDeviceLanguages: () => string[];
    /** Sends a crash report for a caught error, in a build that has crash reports. */
    reportError: (error: unknown) => void;

    openSqlDriver: () => Promise<SqlDriver>;
    keyValueStore: KeyValueStore;
    documents: FileStore;
    /** The operating system may delete these files at any time. */
    cache: FileStore;
    tileCache: TileCache;

    httpAdapter: AxiosAdapter;
    fileTransfer: FileTransfer;
    eventSocket: EventSocket;
    tokenStore: TokenStore;

    mediaPicker: MediaPicker;
    mediaProcessor: MediaProcessor;
    location: LocationService;
    network: NetworkMonitor;
    documentPicker: DocumentPicker;
    shareSheet: ShareSheet;
    zipArchiver: ZipArchiver;
    viewCapture: ViewCapture;
    notifications: NotificationService;
    photoLibrary: PhotoLibrary;
    haptics: Haptics;
    systemLinks: SystemLinks;
    clipboard: Clipboard;
    wakeLock: WakeLock;
    splashScreen: SplashScreen;

    /** Loaded on demand, so that the launch does not evaluate three.js. */
    loadGlSurface: () => Promise<GlSurface>;
    SafeAreaProvider: ComponentType<PropsWithChildren>;
    MapSurface: ComponentType<MapSurfaceProps>;
    VideoPlayer: ComponentType<VideoPlayerProps>;
    DateTimePicker: ComponentType<DateTimePickerProps>;
}
