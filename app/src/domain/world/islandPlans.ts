import type { WorldTier } from '../types';
import {
    ENCHANTED_FOREST_GRID,
    FIRST_MARKER_GRID,
    HIGHLANDS_GRID,
    LITTLE_ISLE_GRID,
    LONE_SUMMIT_GRID,
    WILD_VALLEY_GRID,
} from './islandGrids';

/** `x` is measured in cells from the centre of the grid, and `row` from its rear. */
export interface GridPosition {
    x: number;
    row: number;
}

/** Covers the cells within `radius`; `height` is measured from the cell below the summit. */
interface MountainPlan extends GridPosition {
    radius: number;
    height: number;
}

interface IslandPlan {
    grid: string;
    /** The height of one terrace level, in cells. */
    levelHeight: number;
    airSlotCount: number;
    /** How far above the island's base the ring of floating rocks is centred, in cells. */
    rockRingLift: number;
    /** The highest mountain comes first. */
    mountains: MountainPlan[];
}

export const ISLAND_PLANS: Record<WorldTier, IslandPlan> = {
    1: {
        grid: FIRST_MARKER_GRID,
        levelHeight: 0.3,
        airSlotCount: 0,
        rockRingLift: 0,
        mountains: [],
    },
    2: {
        grid: LITTLE_ISLE_GRID,
        levelHeight: 0.23,
        airSlotCount: 3,
        rockRingLift: 0.4,
        mountains: [
            { x: 0.6, row: 0.7, radius: 1.15, height: 2.2 },
            { x: -0.7, row: 0.7, radius: 1, height: 1.65 },
        ],
    },
    3: {
        grid: LONE_SUMMIT_GRID,
        levelHeight: 0.33,
        airSlotCount: 6,
        rockRingLift: 1,
        mountains: [{ x: 0, row: 1.3, radius: 2, height: 4.1 }],
    },
    4: {
        grid: WILD_VALLEY_GRID,
        levelHeight: 0.4,
        airSlotCount: 8,
        rockRingLift: 0.8,
        mountains: [
            { x: 0.6, row: 1.1, radius: 1.75, height: 3.7 },
            { x: -1.4, row: 1.1, radius: 1.4, height: 2.7 },
            { x: 2.4, row: 1.3, radius: 1.25, height: 2.3 },
            { x: -2.8, row: 1.2, radius: 0.85, height: 1.4 },
        ],
    },
    5: {
        grid: HIGHLANDS_GRID,
        levelHeight: 0.58,
        airSlotCount: 12,
        rockRingLift: 1.6,
        mountains: [
            { x: -2.4, row: 1.5, radius: 2.3, height: 5.8 },
            { x: -0.1, row: 1.3, radius: 1.55, height: 3.7 },
            { x: -4.7, row: 1.6, radius: 1.4, height: 3.1 },
        ],
    },
    6: {
        grid: ENCHANTED_FOREST_GRID,
        levelHeight: 0.52,
        airSlotCount: 14,
        rockRingLift: 3.2,
        mountains: [
            { x: 5.3, row: 2.7, radius: 1.6, height: 2.9 },
            { x: -5.3, row: 2.7, radius: 1.6, height: 2.9 },
        ],
    },
};
