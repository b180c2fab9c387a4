import { z } from 'zod';

import { EUROPEAN_SOURCES } from './tileSources/european';
import { NON_EUROPEAN_SOURCES } from './tileSources/nonEuropean';
import type { CountryCode, NationalTileSource, TileSource } from './tileSources/types';
import { AERIAL_SOURCE, OUTDOOR_SOURCE } from './tileSources/worldwide';

const FREE_COUNTRY: CountryCode = 'FR';

interface WorldwideLayer extends TileSource {
    kind: 'outdoor' | 'aerial';
    country: null;
    premiumOnly: false;
}

interface NationalLayer extends NationalTileSource {
    kind: 'national';
    premiumOnly: boolean;
}

export type MapLayer = WorldwideLayer | NationalLayer;

export interface LayerCatalog {
    /** Shown wherever the chosen layer cannot be. */
    outdoorLayer: MapLayer;
    /** Outdoor, aerial, then the national layers. */
    layers: readonly MapLayer[];
}

const tileSourceOverrideSchema = z.object({
    urlTemplate: z
        .string()
        .startsWith('https://')
        .includes('{x}')
        .includes('{y}')
        .includes('{z}')
        .refine((template) => !/\{(?![xyz]\})/.test(template), {
            error: 'urlTemplate supports only the placeholders {x}, {y} and {z}',
        }),
    attribution: z.string().min(1),
    maxNativeZoom: z.int().min(1).max(22),
});

export const tileSourceOverridesSchema = z.object({
    outdoor: tileSourceOverrideSchema.optional(),
    aerial: tileSourceOverrideSchema.optional(),
});

/** The operator's replacements for the bundled worldwide sources. */
export type TileSourceOverrides = z.infer<typeof tileSourceOverridesSchema>;

const NATIONAL_LAYERS = [...EUROPEAN_SOURCES, ...NON_EUROPEAN_SOURCES].map(
    (source): NationalLayer => ({
        ...source,
        kind: 'national',
        premiumOnly: source.country !== FREE_COUNTRY,
    }),
);

function createWorldwideLayer(
    kind: WorldwideLayer['kind'],
    source: TileSource,
    overrides: TileSourceOverrides,
): WorldwideLayer {
    const layer: WorldwideLayer = { ...source, kind, country: null, premiumOnly: false };
    const override = overrides[kind];
    if (!override) {
        return layer;
    }
    const name = new URL(override.urlTemplate).hostname;
    return { ...layer, ...override, name, credit: override.attribution, licence: null };
}

export function createLayerCatalog(overrides: TileSourceOverrides): LayerCatalog {
    const outdoorLayer = createWorldwideLayer('outdoor', OUTDOOR_SOURCE, overrides);
    const aerialLayer = createWorldwideLayer('aerial', AERIAL_SOURCE, overrides);
    return { outdoorLayer, layers: [outdoorLayer, aerialLayer, ...NATIONAL_LAYERS] };
}

/** Completes a layer's `credit` or `attribution` with the year of the instant `now`. */
export function formatAttribution(template: string, now: number): string {
    return template.replace('{year}', String(new Date(now).getFullYear()));
}
