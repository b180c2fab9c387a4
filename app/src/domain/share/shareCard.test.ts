import { containsCoordinates } from './shareCard';

test.each([
    '46.5, 8.25',
    "46°30'N 8°15'E",
    'Dropped pin (46.6184, 8.2417)',
    'Hut 46°30\'12"N 8°15\'04"E',
])('finds coordinates in the name %s', (name) => {
    expect(containsCoordinates(name)).toBe(true);
});

test.each(['Two Heron Cove', '007', 'Spot 12', '360° view', 'Trail 3.5 km'])(
    'finds none in the name %s',
    (name) => {
        expect(containsCoordinates(name)).toBe(false);
    },
);
