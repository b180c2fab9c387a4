import { isValidPosition } from './geo';
import {
    buildGrid,
    type CartesianPoint,
    extractIndexesAround,
    type Grid,
    SAME_LOCATION_RADIUS_M,
    toCoordinates,
} from './proximityGrid';
import { sampleEvenly } from './sampling';
import type { Coordinates, Suggestion } from './types';

export interface LocatedPhoto extends Coordinates {
    assetId: string;
    takenAt: number;
}

export type PhotoCluster = Omit<Suggestion, 'id' | 'status'>;

const SEED_SAMPLE_SIZE = 64;

/** Cameras without a fix, and systems that redact a location, write exactly (0, 0). */
export function isUsablePhotoPosition(position: Coordinates): boolean {
    const { lat, lon } = position;
    const isPresent = typeof lat === 'number' && typeof lon === 'number';
    return isPresent && isValidPosition(position) && (lat !== 0 || lon !== 0);
}

function calculateMeanPoint({ xs, ys, zs }: Grid, indexes: readonly number[]): CartesianPoint {
    const count = indexes.length;
    let x = 0;
    let y = 0;
    let z = 0;
    for (let offset = 0; offset < count; offset += 1) {
        const index = indexes[offset];
        x += xs[index];
        y += ys[index];
        z += zs[index];
    }
    return { x: x / count, y: y / count, z: z / count };
}

/** Returns the most central point of a sample of `cell`. */
function findSeed(grid: Grid, cell: readonly number[]): CartesianPoint {
    const { xs, ys, zs } = grid;
    const sample = cell.length > SEED_SAMPLE_SIZE ? sampleEvenly(cell, SEED_SAMPLE_SIZE) : cell;
    const { x, y, z } = calculateMeanPoint(grid, sample);
    let seedIndex = sample[0];
    let minSquaredDistance = Infinity;
    for (let offset = 0; offset < sample.length; offset += 1) {
        const index = sample[offset];
        const deltaX = xs[index] - x;
        const deltaY = ys[index] - y;
        const deltaZ = zs[index] - z;
        const squaredDistance = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
        if (squaredDistance < minSquaredDistance) {
            seedIndex = index;
            minSquaredDistance = squaredDistance;
        }
    }
    return { x: xs[seedIndex], y: ys[seedIndex], z: zs[seedIndex] };
}

function createCluster(
    photos: readonly LocatedPhoto[],
    grid: Grid,
    indexes: readonly number[],
): PhotoCluster {
    const assetIds = new Array<string>(indexes.length);
    let firstAt = Infinity;
    let lastAt = -Infinity;
    for (let offset = 0; offset < indexes.length; offset += 1) {
        const { assetId, takenAt } = photos[indexes[offset]];
        assetIds[offset] = assetId;
        firstAt = takenAt < firstAt ? takenAt : firstAt;
        lastAt = takenAt > lastAt ? takenAt : lastAt;
    }
    const centroid = toCoordinates(calculateMeanPoint(grid, indexes));
    return { centroidLat: centroid.lat, centroidLon: centroid.lon, assetIds, firstAt, lastAt };
}

/**
 * Partitions the photos with a usable position into clusters whose members all lie within 150 m of
 * a seed photo. The densest cells are seeded first, so that a stop is not split by the photos on
 * the way to it. The work per photo is constant, however dense a location is.
 */
export function clusterPhotos(photos: readonly LocatedPhoto[]): PhotoCluster[] {
    const usablePhotos = photos.filter(isUsablePhotoPosition);
    const grid = buildGrid(usablePhotos, SAME_LOCATION_RADIUS_M);
    const cells = [...grid.cells.values()].sort((first, second) => second.length - first.length);
    const clusters: PhotoCluster[] = [];
    for (const cell of cells) {
        while (cell.length > 0) {
            const indexes = extractIndexesAround(grid, findSeed(grid, cell));
            clusters.push(createCluster(usablePhotos, grid, indexes));
        }
    }
    return clusters;
}

export function getCentroid({ centroidLat, centroidLon }: PhotoCluster): Coordinates {
    return { lat: centroidLat, lon: centroidLon };
}
