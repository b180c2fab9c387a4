import type { FamilyId } from '../catalog';
import { RADIANS_PER_DEGREE } from '../geo';
import type { WorldTier } from '../types';
import { ISLAND_PLANS, type GridPosition } from './islandPlans';
import type { Point } from './types';

/** A hexagonal plateau. Its point is the centre of its top surface. */
export interface Cell extends Point {
    /** Adjacent cells of a row are two columns apart. */
    column: number;
    row: number;
    region: FamilyId;
    isWater: boolean;
    isGrove: boolean;
}

/** Its point is the centre of its base. */
export interface Mountain extends Point {
    radius: number;
    height: number;
}

export interface Island {
    tier: WorldTier;
    /** Half of the island's width. */
    radius: number;
    cells: Cell[];
    mountains: Mountain[];
}

export const ROW_SPACING = Math.sqrt(3) / 2;

/** The angle at which the default camera looks down, in radians. */
export const VIEW_PITCH = 31 * RADIANS_PER_DEGREE;

const CHARACTERS_PER_COLUMN = 2;
const WATER_SYMBOL = /[~=-]/;
const GROVE_SYMBOL = /[a-z-]/;
const WATER_HEIGHT_OFFSET = -0.13;
const MOUNTAIN_COVER_RATIO = 0.92;

const REGION_BY_SYMBOL: Record<string, FamilyId> = {
    F: 'forest',
    L: 'lake',
    P: 'peaks',
    C: 'cave',
    A: 'sky',
    S: 'snow',
    W: 'water',
    H: 'heritage',
    M: 'meadow',
    '~': 'lake',
    '=': 'water',
    '-': 'water',
};

/** Separates adjacent regions of one terrace level by a low step. */
const REGION_HEIGHT_OFFSETS: Partial<Record<FamilyId, number>> = {
    snow: 0.24,
    forest: 0.12,
    heritage: 0.08,
};

function parseCells(grid: string, levelHeight: number): Cell[] {
    const lines = grid.split('\n').filter((line) => line !== '');
    const lastColumn = Math.max(...lines.map((line) => line.length)) / CHARACTERS_PER_COLUMN - 1;
    return lines.flatMap((line, row) =>
        [...line.matchAll(/(\S)(\d)/g)].map((match) => {
            const [, symbol, level] = match;
            const column = match.index / CHARACTERS_PER_COLUMN;
            const region = REGION_BY_SYMBOL[symbol.toUpperCase()];
            const isWater = WATER_SYMBOL.test(symbol);
            const offset = isWater ? WATER_HEIGHT_OFFSET : (REGION_HEIGHT_OFFSETS[region] ?? 0);
            return {
                x: (column - lastColumn / 2) / 2,
                y: Number(level) * levelHeight + offset,
                z: (row - (lines.length - 1) / 2) * ROW_SPACING,
                column,
                row,
                region,
                isWater,
                isGrove: GROVE_SYMBOL.test(symbol),
            };
        }),
    );
}

export function getGroundDistance(first: Point, second: Point): number {
    return Math.hypot(first.x - second.x, first.z - second.z);
}

/** Returns the first of `items` with the lowest score. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
    let minimumItem = items[0];
    let minimumScore = Infinity;
    for (const item of items) {
        const score = getScore(item);
        if (score < minimumScore) {
            minimumItem = item;
            minimumScore = score;
        }
    }
    return minimumItem;
}

/** Converts a grid position to a point at the height of the nearest cell. */
export function getSurfacePoint(cells: readonly Cell[], { x, row }: GridPosition): Point {
    const point = { x, y: 0, z: cells[0].z + row * ROW_SPACING };
    return { ...point, y: findMinimum(cells, (cell) => getGroundDistance(cell, point)).y };
}

/** Returns the height at which the default camera shows `point`, ignoring perspective. */
export function getViewHeight(point: Point): number {
    return point.y * Math.cos(VIEW_PITCH) - point.z * Math.sin(VIEW_PITCH);
}

export function isUnderMountain(island: Island, point: Point): boolean {
    return island.mountains.some(
        (mountain) => getGroundDistance(mountain, point) < mountain.radius * MOUNTAIN_COVER_RATIO,
    );
}

export function createIsland(tier: WorldTier): Island {
    const plan = ISLAND_PLANS[tier];
    const cells = parseCells(plan.grid, plan.levelHeight);
    const mountains = plan.mountains.map(({ radius, height, ...position }) => ({
        ...getSurfacePoint(cells, position),
        radius,
        height,
    }));
    return { tier, radius: Math.max(...cells.map((cell) => cell.x)) + 0.5, cells, mountains };
}
