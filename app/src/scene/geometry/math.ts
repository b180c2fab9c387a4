import type { Vector3Tuple } from 'three';

import type { RandomGenerator } from '../../domain/random';
import type { Point } from '../../domain/world/types';

export const FULL_TURN = 2 * Math.PI;

/** Returns a number from -`amplitude` to `amplitude`. */
export function getJitter(random: RandomGenerator, amplitude: number): number {
    return (random() * 2 - 1) * amplitude;
}

export function createList<Item>(count: number, createItem: (index: number) => Item): Item[] {
    return Array.from({ length: count }, (_, index) => createItem(index));
}

export function toTuple({ x, y, z }: Point): Vector3Tuple {
    return [x, y, z];
}

/** Returns a point on a horizontal circle. Angle 0 faces the viewer; angles are in radians. */
export function getCirclePoint(angle: number, radius: number, y: number): Vector3Tuple {
    return [Math.sin(angle) * radius, y, Math.cos(angle) * radius];
}
