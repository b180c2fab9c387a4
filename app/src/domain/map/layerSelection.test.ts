import { getLayer } from '../../../../dev/testing/mapFixtures';
import {
    addRecentLayer,
    getActiveLayer,
    getChipLayers,
    getDisplayedLayer,
    getViewportForLayer,
} from './layerSelection';
import { createLayerCatalog } from './mapLayers';

const catalog = createLayerCatalog({});
const BERN = { lat: 46.95, lon: 7.45 };
const BLED = { lat: 46.36, lon: 14.09 };
const ULURU = { lat: -25.34, lon: 131.04 };

describe('getActiveLayer', () => {
    test('keeps a Premium layer for a Premium user', () => {
        expect(getActiveLayer(catalog, 'ch-swisstopo', true).id).toBe('ch-swisstopo');
    });

    test('falls back to the outdoor layer when Premium has lapsed', () => {
        expect(getActiveLayer(catalog, 'ch-swisstopo', false).id).toBe('outdoor');
    });

    test('falls back to the outdoor layer for an unknown id', () => {
        expect(getActiveLayer(catalog, 'removed', true).id).toBe('outdoor');
    });
});

describe('getDisplayedLayer', () => {
    test.each([
        ['inside the bounds', 'ch-swisstopo', { ...BERN, zoom: 12 }, 'ch-swisstopo'],
        ['outside the bounds', 'ch-swisstopo', { ...BLED, zoom: 12 }, 'outdoor'],
        ['below the minimum zoom', 'si-gurs', { ...BLED, zoom: 12.5 }, 'outdoor'],
        ['a rounding error below the minimum zoom', 'si-gurs', { ...BLED, zoom: 12.99 }, 'si-gurs'],
        ['far above the native zoom', 'au-ga', { ...ULURU, zoom: 17 }, 'outdoor'],
        ['at the maximum zoom', 'aerial', { ...ULURU, zoom: 18 }, 'aerial'],
        ['on the antimeridian', 'aerial', { lat: -16.8, lon: 180, zoom: 9 }, 'aerial'],
    ])('%s with %s', (_situation, layerId, viewport, expectedId) => {
        expect(getDisplayedLayer(catalog, getLayer(layerId), viewport).id).toBe(expectedId);
    });
});

describe('getViewportForLayer', () => {
    test('moves to a country outside the viewport', () => {
        expect(getViewportForLayer(getLayer('fr-ign'), { ...BERN, zoom: 12 })).toEqual({
            lat: 46.6,
            lon: 2.4,
            zoom: 6,
        });
    });

    test('stays in a country that is already in view', () => {
        expect(getViewportForLayer(getLayer('ch-swisstopo'), { ...BERN, zoom: 12 })).toBeNull();
    });

    test('zooms in to the minimum zoom without panning', () => {
        expect(getViewportForLayer(getLayer('si-gurs'), { lat: 46, lon: 15, zoom: 9 })).toEqual({
            lat: 46,
            lon: 15,
            zoom: 13,
        });
    });

    test('zooms out to the highest readable zoom', () => {
        expect(getViewportForLayer(getLayer('au-ga'), { ...ULURU, zoom: 18 })?.zoom).toBe(16);
    });
});

describe('addRecentLayer', () => {
    const RECENT_IDS = ['at-basemap', 'fr-ign', 'es-ign'];

    test.each([
        ['drops the oldest of three', 'jp-gsi', ['jp-gsi', 'at-basemap', 'fr-ign']],
        ['moves a repeated layer to the front', 'es-ign', ['es-ign', 'at-basemap', 'fr-ign']],
        ['ignores a worldwide layer', 'aerial', ['at-basemap', 'fr-ign', 'es-ign']],
    ])('%s', (_behavior, layerId, expectedIds) => {
        expect(addRecentLayer(RECENT_IDS, getLayer(layerId))).toEqual(expectedIds);
    });
});

describe('getChipLayers', () => {
    test.each([
        ['starts with the free layers', [], true, ['outdoor', 'aerial', 'fr-ign']],
        [
            'lists recent layers in catalog order',
            ['jp-gsi', 'es-ign'],
            true,
            ['outdoor', 'aerial', 'es-ign', 'jp-gsi'],
        ],
        ['omits locked layers', ['jp-gsi'], false, ['outdoor', 'aerial', 'fr-ign']],
    ])('%s', (_behavior, recentLayerIds, isPremium, expectedIds) => {
        expect(getChipLayers(catalog, recentLayerIds, isPremium).map(({ id }) => id)).toEqual(
            expectedIds,
        );
    });
});
