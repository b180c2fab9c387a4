import type { Bounds, Viewport } from '../viewport';

/** ISO 3166-1 alpha-2 codes of the countries and territories that have a national map. */
export type CountryCode =
    | 'AT'
    | 'AU'
    | 'CA'
    | 'CH'
    | 'CZ'
    | 'DE'
    | 'EE'
    | 'ES'
    | 'FR'
    | 'HK'
    | 'IS'
    | 'JP'
    | 'LI'
    | 'LU'
    | 'NL'
    | 'NO'
    | 'SG'
    | 'SI'
    | 'SK'
    | 'TW'
    | 'US';

export interface TileSource {
    id: string;
    /** The publisher's name for the map. */
    name: string;
    protocol: 'xyz' | 'wms';
    /** XYZ: `{x} {y} {z}`. WMS: `{width} {height}` and `{minX} {minY} {maxX} {maxY}` in EPSG:3857. */
    urlTemplate: string;
    minZoom: number;
    /** Above this zoom the source has no tiles, and those of this zoom are enlarged. */
    maxNativeZoom: number;
    bounds: Bounds;
    /** Short form of `attribution`, always visible on the map. Both may contain `{year}`. */
    credit: string;
    attribution: string;
    /** The publisher's logo, where its terms require one beside the credit. */
    logoUrl?: string;
    /** `null` for a source from the app config. */
    licence: string | null;
}

export interface NationalTileSource extends TileSource {
    country: CountryCode;
    /** Large parts of `bounds` that lie entirely in neighbouring countries. */
    excludedAreas?: Bounds[];
    /** Where the map moves when the source is chosen from outside its country. */
    defaultViewport: Viewport;
}
