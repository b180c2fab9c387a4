import fc from 'fast-check';

import { PHONE_MAP_SIZE } from '../../../../dev/testing/mapFixtures';
import { wrapDegrees } from '../angles';
import {
    chooseInitialViewport,
    containsPosition,
    fitPositions,
    getViewportBounds,
    isCenteredOn,
} from './viewport';

describe('getViewportBounds', () => {
    test('spans 90° for one tile at zoom 2', () => {
        expect(getViewportBounds({ lat: 0, lon: 0, zoom: 2 }, { width: 256, height: 256 })).toEqual(
            [-45, expect.closeTo(-40.98), 45, expect.closeTo(40.98)],
        );
    });

    test('contains both sides of the antimeridian', () => {
        const bounds = getViewportBounds({ lat: -16.8, lon: 179.9, zoom: 8 }, PHONE_MAP_SIZE);
        const results = [179.5, -179.5, 0].map((lon) =>
            containsPosition(bounds, { lat: -16.8, lon }),
        );
        expect(results).toEqual([true, true, false]);
    });
});

describe('fitPositions', () => {
    test('shows one position at the detail zoom', () => {
        expect(fitPositions([{ lat: 46.5, lon: 8.25 }], PHONE_MAP_SIZE)).toEqual({
            lat: expect.closeTo(46.5, 6),
            lon: expect.closeTo(8.25, 6),
            zoom: 14,
        });
    });

    test('takes the short way across the antimeridian', () => {
        const positions = [
            { lat: -16.8, lon: 179.8 },
            { lat: -16.8, lon: -179.6 },
        ];
        expect(fitPositions(positions, PHONE_MAP_SIZE)).toMatchObject({
            lon: expect.closeTo(-179.9),
            zoom: 9,
        });
    });

    test('centres on the first position when they do not fit on one screen', () => {
        const positions = [
            { lat: 46, lon: 8 },
            { lat: 37, lon: -119 },
            { lat: -25, lon: 131 },
        ];
        expect(fitPositions(positions, PHONE_MAP_SIZE)).toEqual({ lat: 46, lon: 8, zoom: 2 });
    });

    test('shows every position of any region', () => {
        const offset = fc.double({ min: -10, max: 10, noNaN: true });
        const offsets = fc.array(fc.tuple(offset, offset), { minLength: 1 });
        const property = fc.property(
            fc.integer({ min: -60, max: 60 }),
            fc.integer({ min: -180, max: 180 }),
            offsets,
            (lat, lon, pairs) => {
                const positions = pairs.map(([north, east]) => ({
                    lat: lat + north,
                    lon: wrapDegrees(lon + east),
                }));
                const bounds = getViewportBounds(
                    fitPositions(positions, PHONE_MAP_SIZE),
                    PHONE_MAP_SIZE,
                );
                expect(positions.filter((position) => !containsPosition(bounds, position))).toEqual(
                    [],
                );
            },
        );
        fc.assert(property, { seed: 1 });
    });
});

describe('chooseInitialViewport', () => {
    const mapViewport = { lat: 10, lon: 10, zoom: 9 };
    const spot = { lat: 20, lon: 20 };
    const lastPosition = { lat: 30, lon: 30 };

    test.each([
        ['prefers the saved viewport', { mapViewport, lastPosition }, [spot], 10],
        ['then the spots', { mapViewport: null, lastPosition }, [spot], 20],
        ['then the last position', { mapViewport: null, lastPosition }, [], 30],
        ['then the Alps', { mapViewport: null, lastPosition: null }, [], 46.8],
    ])('%s', (_source, settings, spots, expectedLatitude) => {
        expect(chooseInitialViewport(settings, spots, PHONE_MAP_SIZE).lat).toBeCloseTo(
            expectedLatitude,
        );
    });
});

test.each([
    [8.25004, true],
    [8.2502, false],
])('a viewport at longitude %d and zoom 15 is centred on 8.25: %s', (lon, expected) => {
    expect(isCenteredOn({ lat: 46.5, lon, zoom: 15 }, { lat: 46.5, lon: 8.25 })).toBe(expected);
});
