import { CameraRig } from './CameraRig';
import { createUniforms } from './shaders/uniforms';

const LEFT = { x: -5, y: 0, z: 0 };
const RIGHT = { x: 5, y: 0, z: 0 };
const FRAME_CENTER = { x: 200, y: 400 };

function createRig(uniforms = createUniforms()) {
    const rig = new CameraRig(uniforms);
    rig.setViewport({ width: 400, height: 800, frameTop: 100, frameBottom: 700 });
    rig.fitOutline([LEFT, RIGHT], 0.9);
    return rig;
}

function getScreenSpan(rig: CameraRig) {
    return [LEFT, RIGHT].map((point) => Math.round(rig.projectPoint(point).x));
}

test('the outline fills its share of the width', () => {
    expect(getScreenSpan(createRig())).toEqual([20, 380]);
});

test('a zoom keeps the point under the fingers in position', () => {
    const rig = createRig();

    rig.zoomBy(2, { x: 20, y: 400 });

    expect(getScreenSpan(rig)).toEqual([20, 740]);
});

test.each([
    [0.1, 36],
    [100, 120],
])('a zoom by %d stops at %i points per cell', (factor, expectedPoints) => {
    const rig = createRig();

    rig.zoomBy(factor, FRAME_CENTER);

    expect(rig.getPointsPerCell()).toBeCloseTo(expectedPoints);
});

test('a pan stops at the edge of the magnified frame', () => {
    const rig = createRig();
    rig.zoomBy(2, FRAME_CENTER);

    rig.panBy({ x: 5000, y: 0 });

    expect(getScreenSpan(rig)).toEqual([40, 760]);
});

test('an orbit stops at 30 degrees', () => {
    const uniforms = createUniforms();

    createRig(uniforms).orbitBy({ x: -5000, y: 0 });

    expect(uniforms.viewYaw.value).toBeCloseTo(Math.PI / 6);
});

test('a reset returns to the fitted view', () => {
    const rig = createRig();
    rig.zoomBy(2, { x: 20, y: 300 });
    rig.orbitBy({ x: 60, y: 30 });

    rig.startReset();
    rig.advanceReset(0.4);

    expect([getScreenSpan(rig), rig.isResetting()]).toEqual([[20, 380], false]);
});

test('the share card ignores the zoom, which returns afterwards', () => {
    const rig = createRig();
    rig.zoomBy(2, FRAME_CENTER);

    const restoreCamera = rig.frameShareCard();
    const cardSpan = getScreenSpan(rig);
    restoreCamera();

    expect([cardSpan, getScreenSpan(rig)]).toEqual([
        [54, 1026],
        [-160, 560],
    ]);
});
