import { getMapsAppUrl } from './mapsAppUrl';

test.each([
    ['ios', 'maps://?ll=46.500000,-8.250000&q=46.500000,-8.250000'],
    ['android', 'geo:46.500000,-8.250000?q=46.500000,-8.250000'],
])('uses the maps scheme of %s', (platform, expectedUrl) => {
    expect(getMapsAppUrl({ lat: 46.5, lon: -8.25 }, platform)).toBe(expectedUrl);
});

test('writes a tiny longitude without an exponent', () => {
    expect(getMapsAppUrl({ lat: 45, lon: 1e-7 }, 'android')).toBe(
        'geo:45.000000,0.000000?q=45.000000,0.000000',
    );
});
