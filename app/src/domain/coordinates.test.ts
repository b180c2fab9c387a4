import fc from 'fast-check';

import { formatCoordinates, parseCoordinates } from './coordinates';

const PROPERTY_OPTIONS = { seed: 71, numRuns: 500 };

describe('parseCoordinates', () => {
    test.each([
        '46.5, 8.25',
        '46.5,8.25',
        '46.5 8.25',
        '46.5\t8.25\n',
        '46.5 / 8.25',
        '(46.5, 8.25)',
        '"46.5, 8.25"',
        '46.5°, 8.25°',
        '46.5° 8.25°',
        '+46.5+008.25/',
        '46,5 8,25',
        '46,5, 8,25',
        '46,5,8,25',
        '\u200e46,50000° N, 8,25000° E',
        '46.5N 8.25E',
        'n46.5 e8.25',
        '8.25 E, 46.5 N',
        "46°30'N 8°15'E",
        "46°30' 8°15'",
        '46°30\'00.0"N 8°15\'00.0"E',
        '46° 30′ 0″ N, 8° 15′ 0″ E',
        '46º30’00”N 8º15’00”E',
        "46°30'00''N 8°15'00''E",
        '46 30 0 N 8 15 0 E',
        '46:30:00N 8:15:00E',
        'N 46° 30.000 E 008° 15.000',
        "N46°30,000' E8°15,000'",
        'Lat: 46.5, Lon: 8.25',
        'Longitude 8.25 Latitude 46.5',
        'Breite 46,5 Länge 8,25',
        '{"lng": 8.25, "lat": 46.5}',
        'POINT(8.25 46.5)',
    ])('reads the text %j', (text) => {
        expect(parseCoordinates(text)).toEqual({ lat: 46.5, lon: 8.25 });
    });

    test.each([
        'geo:46.5,8.25',
        'geo:46.5,8.25,1800;u=35',
        'geo:0,0?q=46.5,8.25(Hut)',
        'https://www.google.com/maps/@46.5,8.25,15z',
        'https://www.google.com/maps/place/Hut/@47.1,9.1,15z/data=!8m2!3d46.5!4d8.25',
        'https://www.google.com/maps/search/?api=1&query=46.5%2C8.25',
        'https://www.google.com/maps/search/46.5,+8.25',
        'https://maps.apple.com/?ll=46.5,8.25&q=Marked%20Location',
        'https://maps.apple.com/place?coordinate=46.5,8.25',
        'https://www.openstreetmap.org/#map=15/46.5/8.25',
        'https://www.openstreetmap.org/?mlat=46.5&mlon=8.25#map=9/47.1/9.1',
        'Meet here: https://maps.google.com/?q=46.5,8.25 at nine',
        'geo:46.5,8.25\n',
    ])('reads the link %j', (text) => {
        expect(parseCoordinates(text)).toEqual({ lat: 46.5, lon: 8.25 });
    });

    test.each([
        ['46,5; -8,25', 46.5, -8.25],
        ['−33.5, −70.75', -33.5, -70.75],
        ["33°30'S 70°45'W", -33.5, -70.75],
        ["-0°30' -0°15'", -0.5, -0.25],
        ['-33,5,-70,75', -33.5, -70.75],
    ])('reads the negative values of %j', (text, lat, lon) => {
        expect(parseCoordinates(text)).toEqual({ lat, lon });
    });

    test.each([
        ['45, 0', 45, 0],
        ['geo:45,0', 45, 0],
        ['0 S 0 W', 0, 0],
        ['-90, 180', -90, 180],
    ])('accepts the boundary value %j', (text, lat, lon) => {
        expect(parseCoordinates(text)).toEqual({ lat, lon });
    });

    test.each([
        ['  ', 'empty'],
        ['46.5', 'incomplete'],
        ["46°30'N", 'incomplete'],
        ["46° 30' N", 'incomplete'],
        ['46° 30.5', 'incomplete'],
        ['N46 30.5', 'incomplete'],
        ['46 30N', 'incomplete'],
        ['46,5', 'ambiguousCommas'],
        ['46,5,8', 'ambiguousCommas'],
        ['46,5° N, 8,25° O', 'ambiguousHemisphere'],
        ['46.5 N, 8.25 S', 'conflictingHemispheres'],
        ['-46.5 N, 8.25 E', 'conflictingHemispheres'],
        ['90.1, 8', 'latitudeRange'],
        ['46, -180.1', 'longitudeRange'],
        ["46°61'N 8°15'E", 'minutesRange'],
        ["2'600'000, 1'200'000", 'projectedGrid'],
        ['600 000 / 200 000', 'projectedGrid'],
        ['32T 442451 5149876', 'projectedGrid'],
        ['https://maps.app.goo.gl/Xy12', 'linkWithoutPosition'],
        ['geo:0,0?q=Grimselpass', 'linkWithoutPosition'],
        ['Grimselpass', 'unrecognised'],
        ['8.25,46.5,1800', 'unrecognised'],
        ['46 30 8 15', 'unrecognised'],
        ["46.5°30'N 8°15'E", 'unrecognised'],
    ])('refuses %j as %s', (text, errorCode) => {
        expect(parseCoordinates(text)).toEqual({ errorCode });
    });

    test('refuses text over 2,000 characters', () => {
        expect(parseCoordinates('46.5, 8.25'.padEnd(2001))).toEqual({ errorCode: 'unrecognised' });
    });

    test('returns an error or a position in range for any sequence of coordinate characters', () => {
        const texts = fc.string({ unit: fc.constantFrom(...'0123456789 .,;-°\'"NSEW') });
        const property = fc.property(texts, (text) => {
            const result = parseCoordinates(text);
            const isValid =
                'errorCode' in result ||
                (Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180);
            expect(isValid).toBe(true);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('formatCoordinates', () => {
    const positions = fc.record({
        lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 1e5),
        lon: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 1e5),
    });

    test('rounds to five decimal places', () => {
        expect(formatCoordinates({ lat: 46.618404, lon: -8.2417 })).toBe('46.61840, -8.24170');
    });

    test('omits the sign of a value that rounds to zero', () => {
        expect(formatCoordinates({ lat: 45, lon: -0.000001 })).toBe('45.00000, 0.00000');
    });

    test.each(['.', ','])('round-trips with the decimal separator %j', (separator) => {
        const property = fc.property(positions, (position) => {
            const text = formatCoordinates(position).replaceAll('.', separator);
            expect(parseCoordinates(text)).toEqual(position);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});
