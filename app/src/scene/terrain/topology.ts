import { MathUtils } from 'three';

import type { RandomGenerator } from '../../domain/random';
import { ROW_SPACING, type Cell } from '../../domain/world/island';
import { getJitter } from '../geometry/math';

/** A vertical line where up to three cells meet. Fewer than three means the island's rim. */
export interface Corner {
    x: number;
    z: number;
    cells: Cell[];
}

/** One side of `cell`. Seen from outside the cell, `start` is on the left. */
export interface Edge {
    cell: Cell;
    neighbor: Cell | undefined;
    start: Corner;
    end: Corner;
}

export interface Direction {
    x: number;
    z: number;
}

/** Counter-clockwise from the rear. Corner rows are counted in thirds of a cell row. */
const SIDES = [
    { corner: { column: 0, row: -2 }, neighbor: { column: -1, row: -1 } },
    { corner: { column: -1, row: -1 }, neighbor: { column: -2, row: 0 } },
    { corner: { column: -1, row: 1 }, neighbor: { column: -1, row: 1 } },
    { corner: { column: 0, row: 2 }, neighbor: { column: 1, row: 1 } },
    { corner: { column: 1, row: 1 }, neighbor: { column: 2, row: 0 } },
    { corner: { column: 1, row: -1 }, neighbor: { column: 1, row: -1 } },
];

const KEY_ROW_STRIDE = 1000;
const CORNER_JITTER = 0.09;
const CONTOUR_RELAXATION = 0.42;

function getGridKey(column: number, row: number): number {
    return row * KEY_ROW_STRIDE + column;
}

/** True where the ground drops from `cell` to a lower neighbour or off the island. */
export function isDropEdge({ cell, neighbor }: Edge): boolean {
    return !neighbor || neighbor.y < cell.y;
}

/** Rounds the hexagonal outline of each terrace by moving corners toward their two neighbours. */
function relaxContours(edges: readonly Edge[]): void {
    const adjacentPoints = new Map<Corner, Direction[]>();
    const addAdjacentPoint = (corner: Corner, { x, z }: Corner): void => {
        adjacentPoints.set(corner, [...(adjacentPoints.get(corner) ?? []), { x, z }]);
    };
    for (const { start, end } of edges.filter(isDropEdge)) {
        addAdjacentPoint(start, end);
        addAdjacentPoint(end, start);
    }
    for (const [corner, points] of adjacentPoints) {
        if (points.length === 2) {
            corner.x = MathUtils.lerp(
                corner.x,
                (points[0].x + points[1].x) / 2,
                CONTOUR_RELAXATION,
            );
            corner.z = MathUtils.lerp(
                corner.z,
                (points[0].z + points[1].z) / 2,
                CONTOUR_RELAXATION,
            );
        }
    }
}

/** Returns the six edges of every cell. Adjacent cells share their `Corner` objects. */
export function buildEdges(cells: readonly Cell[], random: RandomGenerator): Edge[] {
    const cellsByKey = new Map(cells.map((cell) => [getGridKey(cell.column, cell.row), cell]));
    const cornersByKey = new Map<number, Corner>();

    const edges = cells.flatMap((cell) => {
        const corners = SIDES.map(({ corner: offset }) => {
            const key = getGridKey(cell.column + offset.column, cell.row * 3 + offset.row);
            const corner = cornersByKey.get(key) ?? {
                x: cell.x + offset.column / 2 + getJitter(random, CORNER_JITTER),
                z: cell.z + (offset.row * ROW_SPACING) / 3 + getJitter(random, CORNER_JITTER),
                cells: [],
            };
            corner.cells.push(cell);
            cornersByKey.set(key, corner);
            return corner;
        });
        return SIDES.map(({ neighbor: offset }, side) => ({
            cell,
            neighbor: cellsByKey.get(
                getGridKey(cell.column + offset.column, cell.row + offset.row),
            ),
            start: corners[side],
            end: corners[(side + 1) % SIDES.length],
        }));
    });
    relaxContours(edges);
    return edges;
}

/** Returns the unit direction from `corner` away from the cells that reach height `y`. */
export function getOutwardDirection(corner: Corner, y: number): Direction {
    let x = 0;
    let z = 0;
    for (const cell of corner.cells) {
        if (cell.y >= y) {
            x += corner.x - cell.x;
            z += corner.z - cell.z;
        }
    }
    const length = Math.hypot(x, z);
    return { x: x / length, z: z / length };
}

/** Returns the counter-clockwise rim of each separate land mass. */
export function findRims(edges: readonly Edge[]): Corner[][] {
    const nextCorners = new Map(
        edges.filter((edge) => !edge.neighbor).map((edge) => [edge.start, edge.end]),
    );
    const rims: Corner[][] = [];
    for (const firstCorner of nextCorners.keys()) {
        const rim: Corner[] = [];
        let corner: Corner | undefined = firstCorner;
        while (corner && nextCorners.has(corner)) {
            rim.push(corner);
            const nextCorner = nextCorners.get(corner);
            nextCorners.delete(corner);
            corner = nextCorner;
        }
        rims.push(rim);
    }
    return rims;
}
