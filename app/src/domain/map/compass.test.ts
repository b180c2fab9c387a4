import { calculateGuidance, getClockDirection } from './compass';

const FIX = { lat: 0, lon: 0, accuracyM: 5 };

test.each([
    [{ lat: 1, lon: 0 }, 0, 'n'],
    [{ lat: -1, lon: 1 }, 135, 'se'],
    [{ lat: 1, lon: -0.1 }, 354, 'n'],
    [{ lat: 1, lon: -0.001 }, 0, 'n'],
])('the bearing to %j is %d° %s', (target, bearingDegrees, compassPoint) => {
    expect(calculateGuidance(FIX, target)).toMatchObject({ bearingDegrees, compassPoint });
});

test('points the short way across the antimeridian', () => {
    expect(calculateGuidance({ ...FIX, lon: 179.999 }, { lat: 0, lon: -179.999 })).toMatchObject({
        compassPoint: 'e',
        distanceM: expect.closeTo(222, 0),
    });
});

test.each([
    [0.00008, null, 'arrived'],
    [0.0002, 5, 'distant'],
    [0.0002, 25, 'arrived'],
    [0.0002, 140, 'uncertain'],
])('a target %d° north with an accuracy of %s m is %s', (lat, accuracyM, expected) => {
    expect(calculateGuidance({ ...FIX, accuracyM }, { lat, lon: 0 }).proximity).toBe(expected);
});

test.each([
    [90, 0, 3],
    [0, 90, 9],
    [5, 355, 12],
    [355, 5, 12],
])('a bearing of %d° at a heading of %d° is at %d o’clock', (bearing, heading, expected) => {
    expect(getClockDirection(bearing, heading)).toBe(expected);
});
