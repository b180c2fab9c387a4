import { translateModel, type Model, type Primitive } from '../geometry/primitives';
import { createDoor, createHouse, createHull, createPerson, createSideWindows } from './parts';

const SAILBOAT: Model = [
    ...createHull(0.9, 0.4),
    { shape: 'beam', from: [0.04, 0.1, 0], to: [0.04, 1.02, 0], radius: 0.02, paint: 'darkWood' },
    {
        shape: 'panel',
        outline: [
            [-0.4, 0.24],
            [0.02, 0.24],
            [0.02, 0.98],
        ],
        paint: 'wall',
    },
    {
        shape: 'panel',
        outline: [
            [0.07, 0.22],
            [0.42, 0.22],
            [0.07, 0.84],
        ],
        paint: 'raspberry',
    },
];

const ROWBOAT: Model = [
    ...createHull(0.82, 0.42),
    ...createPerson([-0.06, 0.14, 0], 'gold'),
    ...[-1, 1].map((side): Primitive => ({
        shape: 'beam',
        from: [0.02, 0.26, side * 0.05],
        to: [-0.16, 0, side * 0.42],
        radius: 0.022,
        paint: 'gold',
    })),
    { shape: 'octahedron', radius: 0.05, at: [0.3, 0.22, 0], paint: 'lantern' },
];

const WINDSURFER: Model = [
    { shape: 'cylinder', radius: 0.42, height: 0.05, scale: [1, 1, 0.32], paint: 'wall' },
    { shape: 'beam', from: [0.12, 0.04, 0], to: [-0.04, 0.95, 0], radius: 0.018, paint: 'slate' },
    {
        shape: 'panel',
        outline: [
            [0.1, 0.1],
            [0.05, 0.42],
            [-0.38, 0.36],
        ],
        paint: 'raspberry',
    },
    {
        shape: 'panel',
        outline: [
            [0.05, 0.42],
            [0.02, 0.58],
            [-0.34, 0.54],
            [-0.38, 0.36],
        ],
        paint: 'gold',
    },
    {
        shape: 'panel',
        outline: [
            [0.02, 0.58],
            [-0.04, 0.95],
            [-0.24, 0.78],
            [-0.34, 0.54],
        ],
        paint: 'raspberry',
    },
    ...createPerson([-0.1, 0.05, 0.08], 'slate'),
];

const BOATHOUSE: Model = [
    ...createHouse({ width: 0.42, depth: 0.38, wallHeight: 0.32, roofHeight: 0.24 }),
    createDoor([0, 0, 0.19]),
    ...createSideWindows([0.21, 0.1, 0]),
];

const JETTY: Model = [
    { shape: 'box', size: [0.54, 0.1, 0.48], at: [0, 0, -0.14], paint: 'wood' },
    ...translateModel(BOATHOUSE, [0, 0.1, -0.15]),
    ...[0.17, 0.3, 0.43].map((z): Primitive => ({
        shape: 'box',
        size: [0.32, 0.04, 0.115],
        at: [0, 0.06, z],
        paint: 'wood',
    })),
    ...[-0.17, 0.17].map((x): Primitive => ({
        shape: 'box',
        size: [0.05, 0.22, 0.05],
        at: [x, 0, 0.46],
        paint: 'darkWood',
    })),
];

export const LAKE_LANDMARKS = {
    sailboat: { model: SAILBOAT },
    rowboat: { model: ROWBOAT },
    windsurfer: { model: WINDSURFER },
    jetty: { model: JETTY },
};
