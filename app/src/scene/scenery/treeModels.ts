import type { PaintName } from '../appearance/paints';
import { createList } from '../geometry/math';
import type { Model, Primitive } from '../geometry/primitives';

const TRUNK: Primitive = { shape: 'cone', radius: 0.06, height: 0.9, sides: 4, paint: 'bark' };

const PINE_LAYERS = [
    { radius: 0.3, height: 0.48, y: 0.16 },
    { radius: 0.235, height: 0.44, y: 0.42 },
    { radius: 0.16, height: 0.42, y: 0.68 },
];
const SNOW_COVER = 0.72;

export const PINE: Model = [
    TRUNK,
    ...PINE_LAYERS.map(({ radius, height, y }, layer): Primitive => ({
        shape: 'cone',
        radius,
        height,
        at: [0, y, 0],
        rotation: [0, layer * 30, 0],
        paint: 'pine',
        tones: [0.12 + layer * 0.2, 0.6 + layer * 0.2],
    })),
];

export const SNOWY_PINE: Model = [
    ...PINE,
    ...PINE_LAYERS.map(({ radius, height, y }, layer): Primitive => ({
        shape: 'cone',
        radius: radius * SNOW_COVER + 0.015,
        height: height * SNOW_COVER + 0.02,
        at: [0, y + height * (1 - SNOW_COVER), 0],
        rotation: [0, layer * 30, 0],
        paint: 'snow',
    })),
];

export const CYPRESS: Model = [
    { ...TRUNK, radius: 0.04, height: 0.5 },
    {
        shape: 'lathe',
        profile: [
            [0.06, 0.1],
            [0.135, 0.34],
            [0.1, 0.7],
            [0, 1.05],
        ],
        sides: 5,
        paint: 'cypress',
    },
];

export const PALM: Model = [
    {
        shape: 'tube',
        path: [
            [0, 0, 0],
            [0.04, 0.45, 0],
            [0.16, 0.85, 0],
        ],
        radius: 0.05,
        endRadius: 0.03,
        sides: 4,
        paint: 'wood',
    },
    ...createList(6, (index): Primitive => ({
        shape: 'tube',
        path: [
            [0, 0, 0],
            [0.2, 0.16, 0],
            [0.42, -0.26, 0],
        ],
        radius: 0.15,
        endRadius: 0.01,
        sides: 3,
        scale: [1, 0.4, 1],
        at: [0.16, 0.85, 0],
        rotation: [0, index * 60, 0],
        paint: 'shrub',
    })),
];

export function createBroadleaf(paint: PaintName): Model {
    return [
        TRUNK,
        { shape: 'sphere', radius: 0.29, roughness: 0.1, at: [0, 0.68, 0], paint, tones: [0.1, 1] },
        {
            shape: 'sphere',
            radius: 0.19,
            roughness: 0.12,
            at: [0.19, 0.49, 0.07],
            paint,
            tones: [0, 0.75],
        },
        {
            shape: 'sphere',
            radius: 0.17,
            roughness: 0.12,
            at: [-0.18, 0.52, -0.06],
            paint,
            tones: [0, 0.75],
        },
    ];
}

export function createEnchantedTree(paint: PaintName): Model {
    return [
        { ...TRUNK, paint: 'ancientBark' },
        {
            shape: 'sphere',
            radius: 0.37,
            roughness: 0.1,
            scale: [1, 0.62, 1],
            at: [0, 0.62, 0],
            paint,
            tones: [0, 0.72],
        },
        {
            shape: 'sphere',
            radius: 0.25,
            roughness: 0.1,
            scale: [1, 0.75, 1],
            at: [0.05, 0.85, 0],
            paint,
            tones: [0.3, 1],
        },
    ];
}
