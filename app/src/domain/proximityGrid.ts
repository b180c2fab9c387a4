/**
 * A grid of cubes in Earth-centered Cartesian space. It has no seam at the antimeridian or the
 * poles, and all points within the radius of a point lie in the 27 cells around it.
 */
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './geo';
import type { Coordinates } from './types';

/** Positions at most this far apart count as the same location. */
export const SAME_LOCATION_RADIUS_M = 150;

/** Meters from the center of the Earth. */
export interface CartesianPoint {
    x: number;
    y: number;
    z: number;
}

/** Points are stored in typed arrays, because one object per point makes garbage collection slow. */
export interface Grid {
    /** The search radius, and the edge length of a cell. At least 100, for `AXIS_STRIDE`. */
    radiusM: number;
    xs: Float64Array;
    ys: Float64Array;
    zs: Float64Array;
    /** By cell key, the indexes of the points that have not been extracted. */
    cells: Map<number, number[]>;
}

/** Exceeds the cell count of the Earth's diameter. Three axes fit in a safe integer. */
const AXIS_STRIDE = 2 ** 17;
const AXIS_OFFSETS = [-1, 0, 1];

/** Added to a cell key, these give the keys of that cell and its 26 neighbors. */
const NEIGHBOR_KEY_OFFSETS = AXIS_OFFSETS.flatMap((x) =>
    AXIS_OFFSETS.flatMap((y) => AXIS_OFFSETS.map((z) => (x * AXIS_STRIDE + y) * AXIS_STRIDE + z)),
);

export function toCartesianPoint({ lat, lon }: Coordinates): CartesianPoint {
    const latitude = lat * RADIANS_PER_DEGREE;
    const longitude = lon * RADIANS_PER_DEGREE;
    const axisDistanceM = EARTH_RADIUS_M * Math.cos(latitude);
    return {
        x: axisDistanceM * Math.cos(longitude),
        y: axisDistanceM * Math.sin(longitude),
        z: EARTH_RADIUS_M * Math.sin(latitude),
    };
}

/** Returns the surface position in the direction of the vector, whatever its length. */
export function toCoordinates({ x, y, z }: CartesianPoint): Coordinates {
    return {
        lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
        lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
    };
}

/** `| 0` is faster than `Math.floor` in an interpreter, and only widens the cells at index 0. */
function getCellKey({ x, y, z }: CartesianPoint, radiusM: number): number {
    const xIndex = (x / radiusM) | 0;
    const yIndex = (y / radiusM) | 0;
    const zIndex = (z / radiusM) | 0;
    return (xIndex * AXIS_STRIDE + yIndex) * AXIS_STRIDE + zIndex;
}

export function buildGrid(positions: readonly Coordinates[], radiusM: number): Grid {
    const xs = new Float64Array(positions.length);
    const ys = new Float64Array(positions.length);
    const zs = new Float64Array(positions.length);
    const cells = new Map<number, number[]>();
    for (let index = 0; index < positions.length; index += 1) {
        const point = toCartesianPoint(positions[index]);
        xs[index] = point.x;
        ys[index] = point.y;
        zs[index] = point.z;
        const key = getCellKey(point, radiusM);
        const cell = cells.get(key);
        if (cell) {
            cell.push(index);
        } else {
            cells.set(key, [index]);
        }
    }
    return { radiusM, xs, ys, zs, cells };
}

/** Removes from the cells, and returns, the indexes of all points within the radius of `center`. */
export function extractIndexesAround(
    { radiusM, xs, ys, zs, cells }: Grid,
    center: CartesianPoint,
): number[] {
    const { x, y, z } = center;
    const centerKey = getCellKey(center, radiusM);
    // Compared with squared chord lengths. At 150 m a chord is 4 nm shorter than its arc.
    const squaredRadius = radiusM * radiusM;
    const extracted: number[] = [];
    for (let neighbor = 0; neighbor < NEIGHBOR_KEY_OFFSETS.length; neighbor += 1) {
        const cell = cells.get(centerKey + NEIGHBOR_KEY_OFFSETS[neighbor]);
        if (!cell?.length) {
            continue;
        }
        let remainingCount = 0;
        for (let offset = 0; offset < cell.length; offset += 1) {
            const index = cell[offset];
            const deltaX = xs[index] - x;
            const deltaY = ys[index] - y;
            const deltaZ = zs[index] - z;
            if (deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ <= squaredRadius) {
                extracted.push(index);
            } else {
                cell[remainingCount] = index;
                remainingCount += 1;
            }
        }
        cell.length = remainingCount;
    }
    return extracted;
}

/** Returns the indexes of the `positions` that lie within `radiusM` of any of the `centers`. */
export function findIndexesNear(
    positions: readonly Coordinates[],
    centers: readonly Coordinates[],
    radiusM: number,
): Set<number> {
    const grid = buildGrid(positions, radiusM);
    return new Set(
        centers.flatMap((center) => extractIndexesAround(grid, toCartesianPoint(center))),
    );
}
