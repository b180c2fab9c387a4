import { createList } from '../geometry/math';
import { translateModel, type Model, type Primitive } from '../geometry/primitives';
import {
    createDoor,
    createHouse,
    createPerson,
    createSideWindows,
    createWindow,
    type Landmark,
} from './parts';

const LIGHTHOUSE: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.25, 0],
            [0.22, 0.26],
            [0.195, 0.48],
            [0.17, 0.7],
            [0.15, 0.92],
        ],
        sides: 8,
        paint: 'wall',
        bandPaint: 'raspberry',
    },
    {
        shape: 'cylinder',
        radius: 0.2,
        topRadius: 0.25,
        height: 0.07,
        sides: 8,
        at: [0, 0.9, 0],
        paint: 'slate',
    },
    { shape: 'cylinder', radius: 0.12, height: 0.2, at: [0, 0.97, 0], paint: 'lantern' },
    { shape: 'cone', radius: 0.2, height: 0.22, sides: 8, at: [0, 1.17, 0], paint: 'raspberry' },
    createDoor([0, 0, 0.228]),
    createWindow([0, 0.52, 0.175]),
];

const WHEEL = { radius: 0.26, paddleReach: 0.33, spokeCount: 4 };

const WATERMILL: Landmark = {
    model: translateModel(
        [
            ...createHouse({ width: 0.5, depth: 0.46, wallHeight: 0.46, roofHeight: 0.28 }),
            createWindow([-0.04, 0.48, 0.23]),
            ...createSideWindows([0.25, 0.18, 0]),
        ],
        [-0.06, 0, -0.08],
    ),
    rotor: {
        hub: [0.14, 0.3, 0.24],
        model: [
            {
                shape: 'cylinder',
                radius: WHEEL.radius,
                height: 0.1,
                sides: 8,
                at: [0, 0, -0.07],
                rotation: [90, 0, 0],
                paint: 'wood',
            },
            {
                shape: 'cone',
                radius: WHEEL.radius * 0.75,
                height: 0.01,
                sides: 8,
                at: [0, 0, 0.035],
                rotation: [90, 0, 0],
                paint: 'darkWood',
            },
            ...createList(WHEEL.spokeCount, (index): Primitive => {
                const x = Math.cos((index / WHEEL.spokeCount) * Math.PI) * WHEEL.paddleReach;
                const y = Math.sin((index / WHEEL.spokeCount) * Math.PI) * WHEEL.paddleReach;
                return {
                    shape: 'beam',
                    from: [-x, -y, 0.045],
                    to: [x, y, 0.045],
                    radius: 0.028,
                    paint: 'wood',
                };
            }),
            { shape: 'octahedron', radius: 0.06, at: [0, 0, 0.06], paint: 'gold' },
        ],
    },
};

const KAYAK: Model = [
    {
        shape: 'lathe',
        profile: [
            [0, -0.48],
            [0.11, -0.24],
            [0.11, 0.24],
            [0, 0.48],
        ],
        scale: [0.8, 1, 1.2],
        at: [0, 0.05, 0],
        rotation: [0, 0, 90],
        paint: 'gold',
        bandPaint: 'raspberry',
    },
    ...createPerson([0, 0.11, 0], 'wall'),
    {
        shape: 'beam',
        from: [0.2, 0.04, 0.28],
        to: [-0.04, 0.48, -0.22],
        radius: 0.016,
        paint: 'slate',
    },
    { shape: 'octahedron', radius: 0.06, at: [0.2, 0.04, 0.28], paint: 'gold' },
    { shape: 'octahedron', radius: 0.06, at: [-0.04, 0.48, -0.22], paint: 'gold' },
];

const SWIM_RING: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.31, 0],
            [0.32, 0.09],
            [0.23, 0.16],
            [0.14, 0.09],
            [0.14, -0.02],
        ],
        sides: 8,
        paint: 'raspberry',
        stripePaint: 'wall',
    },
    ...createPerson([0, 0.06, 0], 'gold'),
    { shape: 'sphere', radius: 0.09, at: [0.36, 0.06, 0.2], paint: 'gold' },
];

const WELL: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.3, 0],
            [0.3, 0.24],
            [0.21, 0.24],
            [0.21, 0.16],
        ],
        sides: 8,
        paint: 'wall',
    },
    { shape: 'cone', radius: 0.22, height: 0.01, sides: 8, at: [0, 0.19, 0], paint: 'water' },
    ...[-0.25, 0.25].map((x): Primitive => ({
        shape: 'box',
        size: [0.05, 0.46, 0.05],
        at: [x, 0.24, 0],
        paint: 'wood',
    })),
    { shape: 'roof', size: [0.7, 0.26, 0.42], at: [0, 0.62, 0], paint: 'raspberry' },
    { shape: 'beam', from: [0, 0.48, 0], to: [0, 0.86, 0], radius: 0.012, paint: 'darkWood' },
    {
        shape: 'cylinder',
        radius: 0.05,
        topRadius: 0.07,
        height: 0.1,
        at: [0, 0.4, 0],
        paint: 'lantern',
    },
];

const BEACH_HUT: Model = [
    { shape: 'box', size: [0.56, 0.08, 0.6], at: [-0.08, 0, 0], paint: 'wood' },
    ...translateModel(
        [
            ...createHouse({ width: 0.42, depth: 0.4, wallHeight: 0.42, roofHeight: 0.2 }),
            ...[0.05, 0.22].map((y): Primitive => ({
                shape: 'box',
                size: [0.435, 0.08, 0.415],
                at: [0, y, 0],
                paint: 'raspberry',
            })),
            createDoor([0, 0, 0.21]),
        ],
        [-0.08, 0.08, -0.06],
    ),
    {
        shape: 'lathe',
        profile: [
            [0.07, 0],
            [0.12, 0.3],
            [0.09, 0.56],
            [0, 0.74],
        ],
        scale: [1, 1, 0.25],
        at: [0.33, 0, 0.18],
        rotation: [-8, 0, 6],
        paint: 'gold',
    },
];

export const WATER_LANDMARKS = {
    lighthouse: { model: LIGHTHOUSE },
    watermill: WATERMILL,
    kayak: { model: KAYAK },
    swimRing: { model: SWIM_RING },
    well: { model: WELL },
    beachHut: { model: BEACH_HUT },
};
