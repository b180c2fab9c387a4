import fc from 'fast-check';

import { calculateSunDay, type TimeRange } from './sunTimes';

const LONDON = { lat: 51.5074, lon: -0.1278 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const MIDSUMMER = Date.parse('2026-06-21T12:00Z');
const MIDWINTER = Date.parse('2026-12-21T12:00Z');

function formatRange({ start, end }: TimeRange) {
    return [start, end].map((instant) => new Date(instant).toISOString().slice(0, 16));
}

test('gives sunrise and sunset in London at midsummer', () => {
    const { daylight } = calculateSunDay(LONDON, MIDSUMMER);
    expect(formatRange(daylight as TimeRange)).toEqual(['2026-06-21T03:43', '2026-06-21T20:21']);
});

test('gives a golden hour after sunrise and one before sunset', () => {
    expect(calculateSunDay(LONDON, MIDSUMMER).goldenHours.map(formatRange)).toEqual([
        ['2026-06-21T03:43', '2026-06-21T04:37'],
        ['2026-06-21T19:27', '2026-06-21T20:21'],
    ]);
});

test('uses the day at the spot, which in Auckland is ahead of UTC', () => {
    const { daylight } = calculateSunDay(
        { lat: -36.85, lon: 174.76 },
        Date.parse('2026-06-21T14:00Z'),
    );
    expect(formatRange(daylight as TimeRange)[1]).toMatch('2026-06-22T05:1');
});

test('has no golden hour in a polar night', () => {
    expect(calculateSunDay(TROMSO, MIDWINTER)).toMatchObject({
        daylight: 'polarNight',
        goldenHours: [],
    });
});

test('has golden hours around midnight under a low midnight sun', () => {
    const day = calculateSunDay(TROMSO, MIDSUMMER);
    expect(day).toMatchObject({
        daylight: 'polarDay',
        goldenHours: [{ start: day.start }, { end: day.end }],
    });
});

test('has no golden hour under a high midnight sun', () => {
    expect(calculateSunDay({ lat: 78.22, lon: 15.65 }, MIDSUMMER).goldenHours).toEqual([]);
});

test('has one golden hour all day when the sun stays low', () => {
    const { daylight, goldenHours } = calculateSunDay({ lat: 64.15, lon: -21.94 }, MIDWINTER);
    expect(goldenHours).toEqual([daylight]);
});

test('every golden hour ends after it starts', () => {
    const instant = fc.integer({ min: MIDSUMMER, max: Date.parse('2027-06-21') });
    const position = fc.record({
        lat: fc.integer({ min: -90, max: 90 }),
        lon: fc.integer({ min: -180, max: 180 }),
    });
    const property = fc.property(position, instant, (coordinates, now) => {
        const { goldenHours } = calculateSunDay(coordinates, now);
        expect(goldenHours.filter(({ start, end }) => !(start < end))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
});
