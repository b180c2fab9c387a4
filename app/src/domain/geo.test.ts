import { calculateBearingDegrees, calculateDistanceM } from './geo';

it('measures one degree of latitude as 111.2 km', () => {
    expect(calculateDistanceM({ lat: 46, lon: 8 }, { lat: 47, lon: 8 })).toBeCloseTo(111_195, 0);
});

it('measures across the antimeridian', () => {
    expect(calculateDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(
        111,
        0,
    );
});

it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
])('the bearing from the origin to %o is %i degrees', (destination, expected) => {
    expect(calculateBearingDegrees({ lat: 0, lon: 0 }, destination)).toBeCloseTo(expected);
});
