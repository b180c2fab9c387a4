import { getDaylight, getDominantPhase, isSkyDark } from './daylight';

const ZURICH = { lat: 47.38, lon: 8.54 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const SVALBARD = { lat: 78.22, lon: 15.63 };

test.each([
    ['dawn', 'Zurich', '2026-07-15T04:00Z', ZURICH],
    ['day', 'Zurich', '2026-07-15T11:00Z', ZURICH],
    ['golden', 'Zurich', '2026-07-15T19:00Z', ZURICH],
    ['night', 'Zurich', '2026-12-15T19:00Z', ZURICH],
    ['dawn', 'Sydney', '2026-07-14T21:10Z', SYDNEY],
    ['golden', 'Sydney', '2026-07-15T06:50Z', SYDNEY],
    ['night', 'Svalbard', '2026-12-21T11:00Z', SVALBARD],
    ['day', 'Svalbard', '2026-06-21T23:00Z', SVALBARD],
])('it is %s in %s at %s', (expectedPhase, _name, instant, position) => {
    expect(getDominantPhase(getDaylight(Date.parse(instant), position))).toBe(expectedPhase);
});

test.each([
    ['02:00', 'night'],
    ['06:45', 'dawn'],
    ['13:00', 'day'],
    ['19:15', 'golden'],
    ['22:00', 'night'],
])('without a position, %s on the clock is %s', (time, expectedPhase) => {
    expect(getDominantPhase(getDaylight(Date.parse(`2026-07-15T${time}`), null))).toBe(
        expectedPhase,
    );
});

test('the light blends between two phases', () => {
    expect(getDaylight(Date.parse('2026-07-15T07:45'), null)).toEqual({
        from: 'dawn',
        to: 'day',
        fraction: 0.5,
    });
});

test('the sky stays dark until late in the blend from night to dawn', () => {
    const results = [0, 0.6, 0.9].map((fraction) =>
        isSkyDark({ from: 'night', to: 'dawn', fraction }),
    );

    expect(results).toEqual([true, true, false]);
});
