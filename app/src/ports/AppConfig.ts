import type { TileSourceOverrides } from '../domain/map/mapLayers';

/** Values that the operator sets at build time. */
export interface AppConfig {
    version: string;
    /** Address of the backup server, or `null` in a build without one. */
    apiUrl: string | null;
    sentryDsn: string | null;
    /** False in an Android build without a Google Maps key, where mounting a map would crash. */
    isMapAvailable: boolean;
    tileSources: TileSourceOverrides;
}
