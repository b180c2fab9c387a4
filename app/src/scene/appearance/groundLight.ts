import { MathUtils } from 'three';

import type { Point } from '../../domain/world/types';
import { BYTE_MAX, CHANNEL_COUNT } from './palette';

/**
 * The ground light texture is a top view of the island. Red is lamp light, green is the height of
 * that lamp and blue is contact shade. It lets landmarks light the terrain without rebuilding it.
 */
export const GROUND_LIGHT_SIZE = 128;

/** The texture spans this many island radii from the origin, along each of the three axes. */
export const GROUND_LIGHT_EXTENT = 1.4;

/** In lamp radii. Light falls in front of a landmark, where the camera sees it. */
const LAMP_FORWARD_OFFSET = 0.2;

export interface GroundDisc extends Point {
    radius: number;
}

/** Calls `visit` for each texel of the disc, with a falloff from 1 at its centre to 0. */
function forEachTexel(
    disc: GroundDisc,
    extent: number,
    visit: (offset: number, falloff: number) => void,
): void {
    const texelsPerCell = GROUND_LIGHT_SIZE / (2 * extent);
    const centerColumn = (disc.x + extent) * texelsPerCell - 0.5;
    const centerRow = (disc.z + extent) * texelsPerCell - 0.5;
    const radius = disc.radius * texelsPerCell;
    const firstColumn = Math.max(0, Math.ceil(centerColumn - radius));
    const lastColumn = Math.min(GROUND_LIGHT_SIZE - 1, centerColumn + radius);
    const lastRow = Math.min(GROUND_LIGHT_SIZE - 1, centerRow + radius);
    for (let row = Math.max(0, Math.ceil(centerRow - radius)); row <= lastRow; row += 1) {
        const rowDistance = (row - centerRow) / radius;
        for (let column = firstColumn; column <= lastColumn; column += 1) {
            const columnDistance = (column - centerColumn) / radius;
            const falloff = 1 - rowDistance * rowDistance - columnDistance * columnDistance;
            if (falloff > 0) {
                visit((row * GROUND_LIGHT_SIZE + column) * CHANNEL_COUNT, falloff);
            }
        }
    }
}

export function buildGroundLightTexels(
    islandRadius: number,
    lamps: readonly GroundDisc[],
    occluders: readonly GroundDisc[],
): Uint8Array {
    const extent = islandRadius * GROUND_LIGHT_EXTENT;
    const texels = new Uint8Array(GROUND_LIGHT_SIZE ** 2 * CHANNEL_COUNT);
    for (const { x, y, z, radius } of lamps) {
        const height = MathUtils.inverseLerp(-extent, extent, y) * BYTE_MAX;
        const disc = { x, y, z: z + LAMP_FORWARD_OFFSET * radius, radius };
        forEachTexel(disc, extent, (offset, falloff) => {
            if (falloff * BYTE_MAX > texels[offset]) {
                texels[offset] = falloff * BYTE_MAX;
                texels[offset + 1] = height;
            }
        });
    }
    for (const occluder of occluders) {
        forEachTexel(occluder, extent, (offset, falloff) => {
            texels[offset + 2] = Math.max(texels[offset + 2], falloff * BYTE_MAX);
        });
    }
    return texels;
}
