import type { Vector3Tuple } from 'three';

import type { PaintName } from '../appearance/paints';
import { createList, getCirclePoint } from '../geometry/math';
import type { Model, Primitive } from '../geometry/primitives';
import {
    CYPRESS,
    PALM,
    PINE,
    SNOWY_PINE,
    createBroadleaf,
    createEnchantedTree,
} from './treeModels';

interface SceneryType {
    model: Model;
    height: number;
    radius: number;
    /** A tree grows with the tier, casts a shadow and shades the ground around it. */
    isTree?: boolean;
    /** The colour of its halo after dark. */
    haloColor?: number;
}

const SHEEP: Model = [
    { shape: 'sphere', radius: 0.11, scale: [1.3, 0.95, 1], at: [0, 0.14, 0], paint: 'snow' },
    { shape: 'octahedron', radius: 0.06, at: [0.16, 0.17, 0], paint: 'slate' },
    { shape: 'box', size: [0.15, 0.08, 0.06], paint: 'slate' },
];

const BOULDER: Model = [
    {
        shape: 'sphere',
        radius: 0.14,
        roughness: 0.25,
        scale: [1.2, 0.8, 1],
        at: [0, 0.04, 0],
        paint: 'stone',
    },
];

const SHRUB: Model = [
    {
        shape: 'sphere',
        radius: 0.16,
        roughness: 0.15,
        scale: [1.1, 0.85, 1],
        at: [0, 0.08, 0],
        paint: 'shrub',
    },
];

const FLOWERS: Model = createList(4, (index) => ({
    shape: 'cone',
    radius: 0.035,
    height: 0.03,
    sides: 4,
    at: getCirclePoint(index * 2.4, 0.07 + index * 0.04, 0.02),
    paint: index === 2 ? 'wheat' : 'petal',
}));

const VINE: Model = createList(6, (index) => ({
    shape: 'octahedron',
    radius: 0.1 - index * 0.009,
    at: [index % 2 === 0 ? 0.015 : -0.015, -0.08 - index * 0.13, 0],
    rotation: [0, index * 40, 0],
    paint: 'shrub',
}));

const LILY_PADS: Model = createList(3, (index) => ({
    shape: 'cone',
    radius: 0.1 - index * 0.02,
    height: 0.004,
    at: getCirclePoint(index * 2.2, 0.12, 0.012),
    paint: 'shrub',
    tones: [0.7, 1],
}));

function createCrystals(paint: PaintName): Model {
    return [
        { shape: 'crystal', radius: 0.08, height: 0.5, rotation: [0, 0, 6], paint },
        {
            shape: 'crystal',
            radius: 0.055,
            height: 0.3,
            at: [0.06, 0, 0.03],
            rotation: [10, 0, -30],
            paint,
        },
    ];
}

function createCropRows(paint: PaintName): Model {
    return createList(4, (row) => ({
        shape: 'gable',
        size: [0.15, 0.1, 0.62],
        at: [(row - 1.5) * 0.16, 0, 0],
        paint,
    }));
}

function createToadstool(at: Vector3Tuple, height: number): Primitive[] {
    return [
        { shape: 'cone', radius: height * 0.16, height: height * 1.2, sides: 3, at, paint: 'snow' },
        {
            shape: 'lathe',
            profile: [
                [0.55, 0.8],
                [0.38, 1.12],
                [0, 1.25],
            ],
            scale: [height, height, height],
            at,
            paint: 'mintCrystal',
        },
    ];
}

const TREE = { height: 1.05, radius: 0.3, isTree: true };
const CRYSTALS = { height: 0.5, radius: 0.12 };
const CROP = { height: 0.1, radius: 0.42 };

const SCENERY_TYPES = {
    pine: { ...TREE, model: PINE },
    snowyPine: { ...TREE, model: SNOWY_PINE },
    broadleaf: { ...TREE, model: createBroadleaf('leaf') },
    lightBroadleaf: { ...TREE, model: createBroadleaf('lightLeaf') },
    cypress: { ...TREE, radius: 0.16, model: CYPRESS },
    palm: { ...TREE, model: PALM },
    lilyPads: { height: 0.02, radius: 0.2, model: LILY_PADS },
    tealTree: { ...TREE, model: createEnchantedTree('tealLeaf') },
    glowingTree: { ...TREE, model: createEnchantedTree('enchantedLeaf') },
    violetTree: { ...TREE, model: createEnchantedTree('violetLeaf') },
    mintCrystals: { ...CRYSTALS, model: createCrystals('mintCrystal'), haloColor: 0x1c8c78 },
    violetCrystals: { ...CRYSTALS, model: createCrystals('violetCrystal'), haloColor: 0x6440b0 },
    toadstools: {
        height: 0.4,
        radius: 0.2,
        model: createToadstool([0, 0, 0], 0.36),
        haloColor: 0x1c8c78,
    },
    lavender: { ...CROP, model: createCropRows('lavender') },
    wheat: { ...CROP, model: createCropRows('wheat') },
    sheep: { height: 0.25, radius: 0.15, model: SHEEP },
    boulder: { height: 0.15, radius: 0.15, model: BOULDER },
    shrub: { height: 0.22, radius: 0.16, model: SHRUB },
    flowers: { height: 0.05, radius: 0.15, model: FLOWERS },
    vine: { height: 0, radius: 0, model: VINE },
} satisfies Record<string, SceneryType>;

export type SceneryKind = keyof typeof SCENERY_TYPES;

export function getSceneryType(kind: SceneryKind): SceneryType {
    return SCENERY_TYPES[kind];
}
