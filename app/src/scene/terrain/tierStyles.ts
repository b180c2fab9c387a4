import type { WorldTier } from '../../domain/types';
import type { Point } from '../../domain/world/types';
import type { Primitive } from '../geometry/primitives';
import { ENCHANTED_FLORA, NATURAL_FLORA, type Flora } from '../scenery/flora';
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
    landmarkScale: number;
    treeScale: number;
    groveTreeScale: number;
    fireflyCount: number;
    hasAurora: boolean;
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
    sky: 'moss',
    heritage: 'enchantedMoss',
    meadow: 'grass',
};

const DEFAULT_STYLE: TierStyle = {
    widthShare: 0.97,
    depthRatio: 1.35,
    landmarkScale: 1.06,
    treeScale: 0.92,
    groveTreeScale: 1.12,
    fireflyCount: 0,
    hasAurora: false,
    groundPaints: NATURAL_GROUND,
    flora: NATURAL_FLORA,
    createStructures: () => [],
};

export const TIER_STYLES: Record<WorldTier, TierStyle> = {
    1: {
        ...DEFAULT_STYLE,
        widthShare: 0.92,
        depthRatio: 1.1,
        landmarkScale: 1,
        treeScale: 0.6,
        groveTreeScale: 0.95,
    },
    2: {
        ...DEFAULT_STYLE,
        widthShare: 0.88,
        depthRatio: 1.15,
        landmarkScale: 1,
        treeScale: 0.8,
        groveTreeScale: 1,
        createStructures: (locate) => placeModel(CAVE_MOUTH, locate({ x: -1.5, row: 6.62 }), 0.7),
    },
    3: {
        ...DEFAULT_STYLE,
        depthRatio: 1.45,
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
        widthShare: 0.99,
        depthRatio: 1.6,
        landmarkScale: 1.1,
        groveTreeScale: 1.3,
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
        widthShare: 1,
        depthRatio: 1.15,
        landmarkScale: 0.85,
        treeScale: 1.35,
        groveTreeScale: 1.9,
        fireflyCount: 110,
        hasAurora: true,
        groundPaints: ENCHANTED_GROUND,
        flora: ENCHANTED_FLORA,
        createStructures: (locate) => [
            ...placeModel(createGiantTree(), locate({ x: 0, row: 2.4 })),
            ...placeModel(CAVE_MOUTH, locate({ x: -5, row: 17.62 }), 1.15),
            ...createStoneBridge(locate({ x: 0.15, row: 14.1 }), locate({ x: 1.8, row: 14.1 })),
        ],
    },
};
