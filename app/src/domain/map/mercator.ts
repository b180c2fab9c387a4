import { RADIANS_PER_DEGREE } from '../geo';
import { clamp } from '../numbers';
import type { Coordinates } from '../types';

/** Width and height of a map tile in dp. */
export const TILE_SIZE = 256;

const MAX_MERCATOR_LATITUDE = 85.0511287798;

/** A Web Mercator position in the unit square, with (0, 0) in the north-west. */
export interface WorldPoint {
    x: number;
    y: number;
}

/** Returns the width of the whole world at `zoom`, in dp. */
export function getWorldSize(zoom: number): number {
    return TILE_SIZE * 2 ** zoom;
}

export function projectPosition({ lat, lon }: Coordinates): WorldPoint {
    const latitude = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
    return {
        x: lon / 360 + 0.5,
        y: 0.5 - Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI),
    };
}

/** The longitude is not wrapped: `x` outside [0, 1] gives a value beyond ±180. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
    return {
        lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
        lon: (x - 0.5) * 360,
    };
}
