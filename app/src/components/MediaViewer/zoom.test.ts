import { constrainZoom, NO_ZOOM, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_IMAGE = { width: 2000, height: 1000 };
const CENTER = { x: 200, y: 400 };

test('scaling keeps the content under the focal point in position', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({
        scale: 2,
        x: -100,
        y: 50,
    });
});

test.each([
    [0.5, 1],
    [20, 6],
])('a factor of %d is limited to the scale %d', (factor, scale) => {
    expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(scale);
});

test('panning stops at the edge of the image', () => {
    expect(constrainZoom({ scale: 2, x: -900, y: 0 }, LANDSCAPE_IMAGE, VIEWPORT).x).toBe(-200);
});

test('an image that is shorter than the viewport stays vertically centred', () => {
    expect(constrainZoom({ scale: 2, x: 0, y: 90 }, LANDSCAPE_IMAGE, VIEWPORT).y).toBe(0);
});
