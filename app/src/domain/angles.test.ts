import { unwrapDegrees, wrapDegrees } from './angles';

test.each([
    [8.2417, 8.2417],
    [190, -170],
    [-181, 179],
    [540, -180],
])('wrapDegrees(%d) is %d', (degrees, expected) => {
    expect(wrapDegrees(degrees)).toBe(expected);
});

test.each([
    [10, 350, 370],
    [350, 10, -10],
    [90, 720, 810],
])('unwrapDegrees(%d, %d) is %d', (degrees, referenceDegrees, expected) => {
    expect(unwrapDegrees(degrees, referenceDegrees)).toBe(expected);
});
