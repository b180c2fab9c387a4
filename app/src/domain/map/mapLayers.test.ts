import { getLayer } from '../../../../dev/testing/mapFixtures';
import { createLayerCatalog, formatAttribution, tileSourceOverridesSchema } from './mapLayers';

const OVERRIDE = {
    urlTemplate: 'https://tiles.example.com/{z}/{x}/{y}.png',
    attribution: '© Example',
    maxNativeZoom: 17,
};

test('the catalog has 21 national layers', () => {
    expect(createLayerCatalog({}).layers.filter(({ kind }) => kind === 'national')).toHaveLength(
        21,
    );
});

test('the free layers are outdoor, aerial and France', () => {
    const freeLayers = createLayerCatalog({}).layers.filter((layer) => !layer.premiumOnly);
    expect(freeLayers.map(({ id }) => id)).toEqual(['outdoor', 'aerial', 'fr-ign']);
});

test('an override replaces the URL, the zoom and every credit of its layer', () => {
    expect(createLayerCatalog({ outdoor: OVERRIDE }).outdoorLayer).toMatchObject({
        id: 'outdoor',
        name: 'tiles.example.com',
        urlTemplate: 'https://tiles.example.com/{z}/{x}/{y}.png',
        maxNativeZoom: 17,
        credit: '© Example',
        attribution: '© Example',
        licence: null,
    });
});

test('an aerial override leaves the outdoor layer unchanged', () => {
    const [outdoorLayer, aerialLayer] = createLayerCatalog({ aerial: OVERRIDE }).layers;
    expect([outdoorLayer.name, aerialLayer.name]).toEqual(['OpenTopoMap', 'tiles.example.com']);
});

test.each([
    ['https://tiles.example.com/{z}/{y}/{x}?key=1', true],
    ['http://tiles.example.com/{z}/{x}/{y}.png', false],
    ['https://{s}.example.com/{z}/{x}/{y}.png', false],
    ['https://tiles.example.com/{z}/{x}.png', false],
])('the override URL %s is valid: %s', (urlTemplate, expected) => {
    expect(
        tileSourceOverridesSchema.safeParse({ outdoor: { ...OVERRIDE, urlTemplate } }).success,
    ).toBe(expected);
});

test('the German credit names the current year', () => {
    expect(formatAttribution(getLayer('de-topplusopen').credit, Date.parse('2031-06-01'))).toBe(
        '© BKG (2031) dl-de/by-2-0',
    );
});
