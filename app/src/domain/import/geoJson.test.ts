import { parseText } from '../../../../dev/testing/transferFiles';

const POINT = { type: 'Point', coordinates: [8.25, 46.5] };
const ZERO_POINT = { type: 'Point', coordinates: [0, 0] };

const parseJson = (json: unknown) => parseText('spots.json', JSON.stringify(json));
const parseFeature = (geometry: unknown, properties: unknown = null) =>
    parseJson({ type: 'FeatureCollection', features: [{ type: 'Feature', geometry, properties }] });

test.each([
    ['a feature', { type: 'Feature', geometry: POINT }],
    ['an array of features', [{ type: 'Feature', geometry: POINT }]],
    ['a bare point', POINT],
    ['a multi-point', { type: 'MultiPoint', coordinates: [[8.25, 46.5]] }],
    ['a geometry collection', { type: 'GeometryCollection', geometries: [POINT] }],
])('reads longitude first from %s', (_, json) => {
    expect(parseJson(json).spots).toMatchObject([{ lat: 46.5, lon: 8.25 }]);
});

test.each([
    ['a title', { Title: 'Col' }],
    ['a Takeout location', { location: { address: 'Road 1', name: 'Col' } }],
    ['an older Takeout location', { Location: { Address: 'Road 1', 'Business Name': 'Col' } }],
])('reads the name from %s', (_, properties) => {
    expect(parseFeature(POINT, properties).spots[0].name).toBe('Col');
});

test('takes the position of a Takeout place at (0, 0) from its URL', () => {
    const properties = {
        google_maps_url: 'http://maps.google.com/?q=46.5,8.25',
        Comment: 'No location',
    };
    expect(parseFeature(ZERO_POINT, properties).spots).toMatchObject([
        { lat: 46.5, lon: 8.25, note: null },
    ]);
});

test('skips a Takeout place without any position', () => {
    const { skippedRows } = parseFeature(ZERO_POINT, {
        google_maps_url: 'http://maps.google.com/?cid=123',
    });
    expect(skippedRows).toEqual([{ rowNumber: 1, name: null, reason: 'missingPosition' }]);
});

test.each([
    [null, 'missingPosition'],
    [{ type: 'Point', coordinates: [8.25, null] }, 'missingPosition'],
    [{ type: 'Point', coordinates: [2600000, 1200000] }, 'positionOutOfRange'],
    [{ type: 'LineString', coordinates: [] }, 'notAPoint'],
])('skips the geometry %j as %s', (geometry, reason) => {
    expect(parseFeature(geometry)).toMatchObject({ spots: [], skippedRows: [{ reason }] });
});
