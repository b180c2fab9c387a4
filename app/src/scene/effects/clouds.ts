import { IcosahedronGeometry, type BufferGeometry } from 'three';

import { createList } from '../geometry/math';
import { createInstancedGeometry } from './instancing';

/** Offsets and radii as shares of the cloud's height, in drawing order. */
const CUMULUS_PUFFS = [
    { x: 0, y: 0.4, radius: 0.64 },
    { x: -0.72, y: 0.22, radius: 0.46 },
    { x: 0.74, y: 0.2, radius: 0.42 },
    { x: -1.3, y: 0.08, radius: 0.3 },
    { x: 1.32, y: 0.06, radius: 0.3 },
    { x: 0.22, y: 0.08, radius: 0.38 },
];

/** `clipX` runs from -1 to 1 across the screen; `baseline` and `height` are backdrop lengths. */
const CLOUDS = [
    { clipX: 0.1, baseline: 104, height: 26, opacity: 0.55 },
    { clipX: -0.92, baseline: 236, height: 20, opacity: 0.5 },
    { clipX: -1, baseline: 330, height: 46, opacity: 0.75 },
    { clipX: 0.9, baseline: 322, height: 52, opacity: 0.8 },
    { clipX: -0.98, baseline: 640, height: 84, opacity: 0.95 },
    { clipX: 1.04, baseline: 630, height: 80, opacity: 0.95 },
];

/** Returns the half of a faceted sphere that faces the viewer. */
function createPuffShape(): BufferGeometry {
    const sphere = new IcosahedronGeometry(1, 2).rotateZ(0.4).rotateX(0.3);
    sphere.computeVertexNormals();
    const normals = sphere.getAttribute('normal');
    return sphere.setIndex(
        createList(normals.count, (index) => index).filter((index) => normals.getZ(index) > 0),
    );
}

export function buildCloudGeometry(): BufferGeometry {
    return createInstancedGeometry(createPuffShape(), {
        puff: CLOUDS.flatMap(({ height }) =>
            CUMULUS_PUFFS.map(({ x, y, radius }) => [x * height, y * height, radius * height]),
        ),
        cloud: CLOUDS.flatMap(({ clipX, baseline, height, opacity }) =>
            CUMULUS_PUFFS.map(() => [clipX, baseline, height, opacity]),
        ),
    });
}
