import { translateModel, type Model, type Primitive } from '../geometry/primitives';
import { createDoor, createFlag, createHouse, createSideWindows, createWindow } from './parts';

const TOWER: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.27, 0],
            [0.23, 0.62],
            [0.29, 0.7],
            [0.29, 0.8],
        ],
        sides: 8,
        paint: 'wall',
    },
    {
        shape: 'lathe',
        profile: [
            [0.35, 0.79],
            [0.15, 1.02],
            [0, 1.3],
        ],
        sides: 8,
        paint: 'raspberry',
    },
    { shape: 'cylinder', radius: 0.13, height: 0.5, at: [0.29, 0, 0.08], paint: 'wall' },
    { shape: 'cone', radius: 0.18, height: 0.3, at: [0.29, 0.5, 0.08], paint: 'raspberry' },
    ...createFlag([0, 1.22, 0], 0.28),
    createDoor([0, 0, 0.248]),
    createWindow([0, 0.42, 0.224]),
];

const CHAPEL: Model = [
    ...translateModel(
        [
            ...createHouse({ width: 0.44, depth: 0.54, wallHeight: 0.36, roofHeight: 0.26 }),
            createWindow([0.06, 0.14, 0.27]),
            ...createSideWindows([0.22, 0.12, 0]),
        ],
        [0.12, 0, -0.06],
    ),
    { shape: 'box', size: [0.26, 0.78, 0.26], at: [-0.16, 0, 0.16], paint: 'wall' },
    {
        shape: 'lathe',
        profile: [
            [0.25, 0.77],
            [0.1, 0.95],
            [0, 1.3],
        ],
        sides: 4,
        at: [-0.16, 0, 0.16],
        paint: 'raspberry',
    },
    { shape: 'octahedron', radius: 0.04, at: [-0.16, 1.32, 0.16], paint: 'gold' },
    createDoor([-0.16, 0, 0.29]),
    createWindow([-0.16, 0.54, 0.29]),
];

const RUIN_COLUMNS = [
    { x: -0.24, z: -0.12, height: 0.58 },
    { x: 0.1, z: -0.12, height: 0.58 },
    { x: 0.26, z: 0.14, height: 0.32 },
    { x: -0.22, z: 0.17, height: 0.16 },
];

const RUIN: Model = [
    { shape: 'box', size: [0.76, 0.06, 0.6], paint: 'wall' },
    { shape: 'box', size: [0.66, 0.06, 0.5], at: [0, 0.06, 0], paint: 'wall' },
    ...RUIN_COLUMNS.map(({ x, z, height }): Primitive => ({
        shape: 'cylinder',
        radius: 0.07,
        topRadius: 0.06,
        height,
        at: [x, 0.12, z],
        paint: 'wall',
    })),
    { shape: 'box', size: [0.54, 0.08, 0.18], at: [-0.07, 0.7, -0.12], paint: 'wall' },
    { shape: 'gable', size: [0.62, 0.18, 0.24], at: [-0.07, 0.78, -0.12], paint: 'raspberry' },
    {
        shape: 'panel',
        outline: [
            [-0.08, 0.7],
            [-0.08, 0.38],
            [0, 0.3],
            [0.08, 0.38],
            [0.08, 0.7],
        ],
        at: [-0.07, 0, -0.06],
        paint: 'raspberry',
    },
];

const TOWNHOUSES: Model = [
    ...translateModel(
        [
            ...createHouse({ width: 0.34, depth: 0.44, wallHeight: 0.66, roofHeight: 0.28 }),
            createDoor([0, 0, 0.22]),
            createWindow([-0.07, 0.4, 0.22]),
            createWindow([0.07, 0.4, 0.22]),
        ],
        [-0.18, 0, -0.04],
    ),
    ...translateModel(
        [
            ...createHouse({
                width: 0.34,
                depth: 0.42,
                wallHeight: 0.4,
                roofHeight: 0.24,
                wallPaint: 'gold',
            }),
            createDoor([0, 0, 0.21]),
            createWindow([0, 0.33, 0.21]),
        ],
        [0.18, 0, 0.05],
    ),
];

const COVERED_BRIDGE: Model = [
    {
        shape: 'cone',
        radius: 0.4,
        height: 0.01,
        scale: [0.5, 1, 1],
        at: [0, 0.01, 0],
        paint: 'water',
    },
    {
        shape: 'tube',
        path: [
            [-0.36, -0.05, 0],
            [-0.26, 0.2, 0],
            [0, 0.3, 0],
            [0.26, 0.2, 0],
            [0.36, -0.05, 0],
        ],
        radius: 0.11,
        sides: 4,
        scale: [1, 1, 2.2],
        paint: 'stone',
    },
    { shape: 'box', size: [0.72, 0.26, 0.3], at: [0, 0.32, 0], paint: 'wall' },
    {
        shape: 'gable',
        size: [0.42, 0.22, 0.84],
        at: [0, 0.58, 0],
        rotation: [0, 90, 0],
        paint: 'raspberry',
    },
    ...[-0.22, 0, 0.22].map((x) => createWindow([x, 0.38, 0.15])),
];

export const HERITAGE_LANDMARKS = {
    tower: { model: TOWER },
    chapel: { model: CHAPEL },
    ruin: { model: RUIN },
    townhouses: { model: TOWNHOUSES },
    coveredBridge: { model: COVERED_BRIDGE },
};
