import type { WorldTier } from '../../domain/types';
import type { Point } from '../../domain/world/types';
import type { Primitive } from '../geometry/primitives';
import { ENCHANTED_FLORA, NATURAL_FLORA, type Flora } from '../scenery/flora';
import { GIANT_TOADSTOOLS, HANGING_CRYSTALS, TREE_ISLET } from './enchantedModels';
import { createGiantTree } from './giantTree';
import type { GroundPaints } from './plateaus';
import {
    CAVE_MOUTH,
    CLOUD,
    createRopeBridge,
    createStairs,
    createStoneBridge,
    placeModel,
} from './structures';

/** Returns the point `lift` above the ground, `x` cells from the centre, in grid row `row`. */
export type Locator = (position: { x: number; row: number; lift?: number }) => Point;

export interface TierStyle {
    /** The share of the screen's width that the island may fill. */
    widthShare: number;
    /** The depth of the underside in island radii. */
    depthRatio: number;
    /** Landmarks shrink from `sparse` to `dense` as the island's slots fill up. */
    landmarkScales: { sparse: number; dense: number };
    /** The size of trees outside groves; 0 leaves those cells open. */
    treeScale: number;
    groveTreeScale: number;
    /** The distance of scenery from the centre of its cell. */
    sceneryOffset: number;
    cropProbability: number;
    fireflyCount: number;
    /** After dark the sky has an aurora and the water glows. */
    isEnchanted: boolean;
    /** Landmarks stand on paved pads instead of on the bare ground. */
    hasPads: boolean;
    groundPaints: GroundPaints;
    flora: Flora;
    createStructures: (locate: Locator) => Primitive[];
}

const NATURAL_GROUND: GroundPaints = {
    forest: 'moss',
    lake: 'grass',
    peaks: 'pasture',
    cave: 'caveFloor',
    sky: 'pasture',
    snow: 'snow',
    water: 'sand',
    heritage: 'grass',
    meadow: 'meadow',
};

const ENCHANTED_GROUND: GroundPaints = {
    ...NATURAL_GROUND,
    forest: 'enchantedMoss',
    lake: 'moss',
    peaks: 'enchantedMoss',
    sky: 'enchantedMoss',
    water: 'moss',
    heritage: 'enchantedMoss',
    meadow: 'enchantedMoss',
};

const DEFAULT_STYLE: TierStyle = {
    widthShare: 0.94,
    depthRatio: 1.22,
    landmarkScales: { sparse: 1.3, dense: 0.92 },
    treeScale: 0.85,
    groveTreeScale: 1.05,
    sceneryOffset: 0.28,
    cropProbability: 0.6,
    fireflyCount: 0,
    isEnchanted: false,
    hasPads: true,
    groundPaints: NATURAL_GROUND,
    flora: NATURAL_FLORA,
    createStructures: () => [],
};

export const TIER_STYLES: Record<WorldTier, TierStyle> = {
    1: {
        ...DEFAULT_STYLE,
        widthShare: 0.86,
        depthRatio: 1.1,
        landmarkScales: { sparse: 1.45, dense: 0.85 },
        treeScale: 0,
        groveTreeScale: 0.9,
        cropProbability: 0.25,
    },
    2: {
        ...DEFAULT_STYLE,
        widthShare: 0.88,
        depthRatio: 1.15,
        landmarkScales: { sparse: 1.15, dense: 0.85 },
        treeScale: 0.8,
        groveTreeScale: 1,
        createStructures: (locate) => placeModel(CAVE_MOUTH, locate({ x: -1.5, row: 6.62 }), 0.7),
    },
    3: {
        ...DEFAULT_STYLE,
        depthRatio: 1.25,
        createStructures: (locate) => [
            ...placeModel(CAVE_MOUTH, locate({ x: -2, row: 9.62 }), 0.9),
            ...createStoneBridge(locate({ x: -0.75, row: 7.9 }), locate({ x: 0.75, row: 7.9 })),
            ...createStairs(locate({ x: 2.1, row: 10.35 }), locate({ x: 2.6, row: 9.45 })),
        ],
    },
    4: {
        ...DEFAULT_STYLE,
        createStructures: (locate) => [
            ...placeModel(CAVE_MOUTH, locate({ x: -2.5, row: 11.62 }), 1.15),
            ...createStoneBridge(locate({ x: 0.15, row: 9.1 }), locate({ x: 1.8, row: 9.1 })),
            ...createStairs(locate({ x: 2.75, row: 11.5 }), locate({ x: 3.45, row: 10.45 })),
        ],
    },
    5: {
        ...DEFAULT_STYLE,
        widthShare: 0.96,
        depthRatio: 1.75,
        groveTreeScale: 1.2,
        fireflyCount: 30,
        createStructures: (locate) => [
            ...placeModel(CAVE_MOUTH, locate({ x: -6.5, row: 16.62 }), 1.1),
            ...createStoneBridge(locate({ x: -0.8, row: 11.9 }), locate({ x: 0.8, row: 11.9 })),
            ...createRopeBridge(locate({ x: 1.8, row: 3 }), locate({ x: 4.2, row: 3 })),
            ...createRopeBridge(locate({ x: 2.8, row: 11 }), locate({ x: 4.75, row: 11.9 })),
            ...placeModel(CLOUD, locate({ x: -4.1, row: 2.6, lift: 3 }), 1.1),
            ...placeModel(CLOUD, locate({ x: -0.7, row: 2, lift: 3.9 }), 0.8),
        ],
    },
    6: {
        widthShare: 0.96,
        depthRatio: 1.08,
        landmarkScales: { sparse: 1.6, dense: 0.65 },
        treeScale: 1.6,
        groveTreeScale: 2.25,
        sceneryOffset: 0.46,
        cropProbability: 0,
        fireflyCount: 48,
        isEnchanted: true,
        hasPads: false,
        groundPaints: ENCHANTED_GROUND,
        flora: ENCHANTED_FLORA,
        createStructures: (locate) => [
            ...placeModel(createGiantTree(), locate({ x: 0, row: 2.8 })),
            ...placeModel(GIANT_TOADSTOOLS, locate({ x: -9.1, row: 11.6 }), 1.15),
            ...placeModel(GIANT_TOADSTOOLS, locate({ x: 8.6, row: 9.4 }), 1.25),
            ...placeModel(GIANT_TOADSTOOLS, locate({ x: 6.4, row: 19.2 }), 0.85),
            ...placeModel(TREE_ISLET, { x: -7.9, y: -4.4, z: 6 }, 1.15),
            ...placeModel(TREE_ISLET, { x: 7.9, y: -3.8, z: 6 }),
            ...placeModel(HANGING_CRYSTALS, { x: -4, y: -1.2, z: 8.7 }, 1.1),
            ...placeModel(HANGING_CRYSTALS, { x: -1.2, y: -2.2, z: 8.9 }, 1.3),
            ...placeModel(HANGING_CRYSTALS, { x: 4.9, y: -0.5, z: 7.7 }),
            ...placeModel(CAVE_MOUTH, locate({ x: -5, row: 17.62 }), 1.15),
            ...createStoneBridge(locate({ x: 0.15, row: 14.1 }), locate({ x: 1.8, row: 14.1 })),
        ],
    },
};
