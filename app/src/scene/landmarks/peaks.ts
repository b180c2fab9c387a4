import type { Vector2Tuple } from 'three';

import type { Model, Primitive } from '../geometry/primitives';
import { createDoor, createFlag, createPerson, createWindow } from './parts';

const SUMMIT_FLAG: Model = [
    ...createFlag([0, 0, 0], 0.85),
    { shape: 'octahedron', radius: 0.05, at: [0, 0.88, 0], paint: 'lantern' },
];

const HUT: Model = [
    { shape: 'box', size: [0.7, 0.12, 0.48], paint: 'stone' },
    { shape: 'box', size: [0.64, 0.32, 0.42], at: [0, 0.12, 0], paint: 'wall' },
    {
        shape: 'gable',
        size: [0.42, 0.22, 0.64],
        at: [0, 0.44, 0],
        rotation: [0, 90, 0],
        paint: 'wall',
    },
    {
        shape: 'roof',
        size: [0.52, 0.27, 0.76],
        at: [0, 0.4, 0],
        rotation: [0, 90, 0],
        paint: 'raspberry',
    },
    { shape: 'box', size: [0.1, 0.22, 0.1], at: [-0.16, 0.58, 0.04], paint: 'stone' },
    createDoor([0, 0.12, 0.21]),
    createWindow([-0.2, 0.2, 0.21]),
    createWindow([0.2, 0.2, 0.21]),
];

function createPylon(x: number, height: number): Primitive[] {
    return [
        { shape: 'beam', from: [x, 0, 0.14], to: [x, height, 0], radius: 0.03, paint: 'slate' },
        { shape: 'beam', from: [x, 0, -0.14], to: [x, height, 0], radius: 0.03, paint: 'slate' },
        { shape: 'box', size: [0.12, 0.06, 0.14], at: [x, height, 0], paint: 'gold' },
    ];
}

const CABLE_CAR: Model = [
    ...createPylon(-0.38, 0.76),
    ...createPylon(0.38, 1),
    { shape: 'beam', from: [-0.38, 0.77, 0], to: [0.38, 1.01, 0], radius: 0.014, paint: 'slate' },
    { shape: 'beam', from: [0, 0.66, 0], to: [0, 0.89, 0], radius: 0.018, paint: 'slate' },
    {
        shape: 'lathe',
        profile: [
            [0.2, 0.26],
            [0.25, 0.42],
            [0.25, 0.6],
            [0.14, 0.69],
        ],
        sides: 4,
        paint: 'raspberry',
        bandPaint: 'wall',
    },
    createWindow([-0.075, 0.44, 0.177]),
    createWindow([0.075, 0.44, 0.177]),
];

const ARROW_OUTLINE: Vector2Tuple[] = [
    [-0.12, 0],
    [0.3, 0],
    [0.42, 0.09],
    [0.3, 0.18],
    [-0.12, 0.18],
];

const SIGNPOST: Model = [
    {
        shape: 'sphere',
        radius: 0.2,
        roughness: 0.2,
        scale: [1.1, 0.7, 1],
        at: [0, 0.04, 0],
        paint: 'stone',
    },
    { shape: 'box', size: [0.07, 0.95, 0.07], paint: 'wood' },
    { shape: 'panel', outline: ARROW_OUTLINE, at: [0, 0.72, 0.05], paint: 'raspberry' },
    {
        shape: 'panel',
        outline: ARROW_OUTLINE,
        at: [0, 0.51, 0.05],
        rotation: [0, 180, 0],
        paint: 'gold',
    },
    {
        shape: 'panel',
        outline: ARROW_OUTLINE,
        at: [0, 0.3, 0.05],
        rotation: [0, 0, -6],
        paint: 'raspberry',
    },
    { shape: 'octahedron', radius: 0.07, at: [0, 1.01, 0], paint: 'lantern' },
];

const CLIMBING_ROCK: Model = [
    {
        shape: 'lathe',
        profile: [
            [0.3, 0],
            [0.22, 0.35],
            [0.24, 0.55],
            [0.12, 0.8],
        ],
        sides: 5,
        paint: 'masonry',
    },
    { shape: 'sphere', radius: 0.18, roughness: 0.2, at: [0.25, 0.1, 0.05], paint: 'masonry' },
    { shape: 'beam', from: [-0.04, 0, 0.32], to: [0, 0.8, 0.14], radius: 0.014, paint: 'gold' },
    ...createPerson([-0.02, 0.26, 0.25], 'raspberry'),
    ...createFlag([0, 0.72, 0], 0.5),
];

export const PEAKS_LANDMARKS = {
    summitFlag: { model: SUMMIT_FLAG },
    hut: { model: HUT },
    cableCar: { model: CABLE_CAR },
    signpost: { model: SIGNPOST },
    climbingRock: { model: CLIMBING_ROCK },
};
