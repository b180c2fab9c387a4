import type { Model, Primitive } from '../geometry/primitives';
import { createDoor, createFlag, createWindow } from './parts';

const CHALET: Model = [
    { shape: 'gable', size: [0.68, 0.8, 0.52], paint: 'wood' },
    { shape: 'roof', size: [0.78, 0.86, 0.62], paint: 'raspberry' },
    { shape: 'box', size: [0.42, 0.05, 0.1], at: [0, 0.3, 0.29], paint: 'wall' },
    { shape: 'box', size: [0.1, 0.4, 0.1], at: [0.18, 0.42, -0.08], paint: 'wall' },
    createDoor([-0.1, 0.02, 0.26]),
    createDoor([0.1, 0.02, 0.26]),
    createWindow([0, 0.4, 0.26]),
];

const IGLOO: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.39, 0],
            [0.37, 0.17],
            [0.29, 0.33],
            [0.16, 0.44],
            [0, 0.47],
        ],
        sides: 10,
        at: [0, 0, -0.04],
        paint: 'ice',
        bandPaint: 'wall',
    },
    {
        shape: 'cylinder',
        radius: 0.19,
        height: 0.24,
        sides: 8,
        scale: [1, 1, 1.3],
        at: [0, 0.04, 0.18],
        rotation: [90, 0, 0],
        paint: 'raspberry',
    },
    { shape: 'arch', width: 0.2, height: 0.21, at: [0, 0, 0.43], paint: 'window' },
    ...createFlag([0, 0.44, -0.04], 0.45),
];

const SNOWMAN: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.18, 0],
            [0.27, 0.17],
            [0.15, 0.36],
            [0.2, 0.48],
            [0.1, 0.62],
            [0.15, 0.72],
            [0.1, 0.84],
        ],
        sides: 7,
        paint: 'wall',
    },
    { shape: 'cylinder', radius: 0.17, height: 0.07, at: [0, 0.57, 0], paint: 'raspberry' },
    { shape: 'box', size: [0.08, 0.22, 0.03], at: [0.08, 0.37, 0.19], paint: 'raspberry' },
    {
        shape: 'lathe',
        profile: [
            [0.21, 0.81],
            [0.12, 0.85],
            [0.13, 1.02],
        ],
        paint: 'raspberry',
    },
    {
        shape: 'cone',
        radius: 0.035,
        height: 0.16,
        sides: 3,
        at: [0, 0.71, 0.12],
        rotation: [90, 0, 0],
        paint: 'flame',
    },
    ...[-1, 1].flatMap((side): Primitive[] => [
        {
            shape: 'beam',
            from: [side * 0.16, 0.48, 0],
            to: [side * 0.42, 0.68, 0],
            radius: 0.018,
            paint: 'darkWood',
        },
        {
            shape: 'arch',
            width: 0.035,
            height: 0.04,
            at: [side * 0.05, 0.74, 0.14],
            paint: 'slate',
        },
    ]),
];

const SKIS: Model = [
    { shape: 'sphere', radius: 0.32, roughness: 0.1, scale: [1, 0.5, 0.9], paint: 'snow' },
    ...[-1, 1].flatMap((side): Primitive[] => [
        {
            shape: 'lathe',
            profile: [
                [0.08, 0],
                [0.08, 0.6],
                [0.08, 0.72],
                [0.09, 0.92],
                [0, 1.06],
            ],
            sides: 4,
            scale: [1, 1, 0.3],
            at: [side * 0.16, 0, side * 0.025],
            rotation: [0, 0, side * 20],
            paint: 'raspberry',
            bandPaint: 'wall',
        },
        {
            shape: 'beam',
            from: [side * 0.28, 0, 0.14],
            to: [side * 0.36, 0.6, 0.14],
            radius: 0.016,
            paint: 'slate',
        },
        { shape: 'octahedron', radius: 0.045, at: [side * 0.36, 0.62, 0.14], paint: 'lantern' },
    ]),
];

export const SNOW_LANDMARKS = {
    chalet: { model: CHALET },
    igloo: { model: IGLOO },
    snowman: { model: SNOWMAN },
    skis: { model: SKIS },
};
