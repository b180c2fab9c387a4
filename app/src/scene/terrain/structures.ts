import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { Point } from '../../domain/world/types';
import { createList, toTuple } from '../geometry/math';
import { scaleModel, translateModel, type Model, type Primitive } from '../geometry/primitives';

const STEP = { height: 0.12, width: 0.42 };
const STONE_BRIDGE = { segmentCount: 6, rise: 0.34, halfWidth: 0.15 };
const ROPE_BRIDGE = { plankSpacing: 0.2, sag: 0.3, halfWidth: 0.22, railHeight: 0.3 };

export const CAVE_MOUTH: Model = [
    {
        shape: 'tube',
        path: [
            [-0.42, -0.1, 0],
            [-0.38, 0.42, 0],
            [-0.16, 0.7, 0],
            [0.16, 0.72, 0],
            [0.38, 0.42, 0],
            [0.44, -0.1, 0],
        ],
        radius: 0.15,
        sides: 5,
        scale: [1, 1, 2.2],
        paint: 'caveFloor',
    },
    { shape: 'arch', width: 0.74, height: 0.72, at: [0, 0, 0.14], paint: 'caveLight' },
];

export const CLOUD: Model = [
    { shape: 'sphere', radius: 0.5, isRound: true, scale: [1.2, 0.8, 1], paint: 'cloud' },
    {
        shape: 'sphere',
        radius: 0.36,
        isRound: true,
        scale: [1.4, 0.7, 1],
        at: [-0.62, -0.1, 0.1],
        paint: 'cloud',
    },
    {
        shape: 'sphere',
        radius: 0.32,
        isRound: true,
        scale: [1.6, 0.7, 1],
        at: [0.66, -0.12, 0.1],
        paint: 'cloud',
    },
];

export function placeModel(model: Model, point: Point, scale = 1): Primitive[] {
    return translateModel(scaleModel(model, scale), toTuple(point));
}

function getYawDegrees(from: Point, to: Point): number {
    return MathUtils.radToDeg(Math.atan2(to.x - from.x, to.z - from.z));
}

/** Returns a parabola from `from` to `to` whose middle is `rise` above the straight line. */
function createArc(from: Point, to: Point, rise: number, segmentCount: number): Vector3Tuple[] {
    return createList(segmentCount + 1, (index) => {
        const fraction = index / segmentCount;
        const point = new Vector3().lerpVectors(from, to, fraction);
        return [point.x, point.y + rise * 4 * fraction * (1 - fraction), point.z];
    });
}

/** Returns the offsets of the left and right side of a path from `from` to `to`. */
function getSideOffsets(from: Point, to: Point, halfWidth: number, y: number): Vector3Tuple[] {
    const side = new Vector3(to.z - from.z, 0, from.x - to.x).setLength(halfWidth);
    return [
        [side.x, y, side.z],
        [-side.x, y, -side.z],
    ];
}

export function createStairs(bottom: Point, top: Point): Primitive[] {
    const stepCount = Math.round((top.y - bottom.y) / STEP.height);
    const stepDepth = Math.hypot(top.x - bottom.x, top.z - bottom.z) / stepCount;
    return createList(stepCount, (index) => {
        const { x, y, z } = new Vector3().lerpVectors(bottom, top, (index + 1) / stepCount);
        return {
            shape: 'box',
            size: [STEP.width, y - bottom.y + 0.02, stepDepth],
            at: [x, bottom.y, z],
            rotation: [0, getYawDegrees(bottom, top), 0],
            paint: 'masonry',
        };
    });
}

export function createStoneBridge(from: Point, to: Point): Primitive[] {
    const path = createArc(from, to, STONE_BRIDGE.rise, STONE_BRIDGE.segmentCount);
    return [
        {
            shape: 'tube',
            path,
            radius: 0.16,
            sides: 4,
            at: [0, -0.08, 0],
            paint: 'masonry',
            tones: [0, 0.5],
        },
        ...getSideOffsets(from, to, STONE_BRIDGE.halfWidth, 0).map((at): Primitive => ({
            shape: 'tube',
            path,
            radius: 0.1,
            sides: 4,
            at,
            paint: 'masonry',
        })),
    ];
}

export function createRopeBridge(from: Point, to: Point): Primitive[] {
    const { plankSpacing, sag, halfWidth, railHeight } = ROPE_BRIDGE;
    const plankCount = Math.round(new Vector3().subVectors(to, from).length() / plankSpacing);
    const path = createArc(from, to, -sag, plankCount);
    const planks = path.map((at): Primitive => ({
        shape: 'box',
        size: [halfWidth * 2, 0.05, plankSpacing * 0.75],
        at,
        rotation: [0, getYawDegrees(from, to), 0],
        paint: 'wood',
    }));
    const rail: Model = [
        { shape: 'tube', path, radius: 0.028, sides: 3, at: [0, railHeight, 0], paint: 'masonry' },
        ...[from, to].map((end): Primitive => ({
            shape: 'cylinder',
            radius: 0.055,
            height: railHeight + 0.12,
            sides: 4,
            at: toTuple(end),
            paint: 'darkWood',
        })),
    ];
    return [
        ...planks,
        ...getSideOffsets(from, to, halfWidth, 0).flatMap((offset) => translateModel(rail, offset)),
    ];
}
