import type { Vector3Tuple } from 'three';

import type { PaintName } from '../appearance/paints';
import { translateModel, type Model, type Primitive } from '../geometry/primitives';

/** A landmark fits a circle one cell wide. */
export interface Landmark {
    model: Model;
    /** A part that spins about the z axis through `hub`. Its model is centred on the origin. */
    rotor?: { hub: Vector3Tuple; model: Model };
}

interface HouseOptions {
    width: number;
    depth: number;
    wallHeight: number;
    roofHeight: number;
    wallPaint?: PaintName;
    roofPaint?: PaintName;
}

/** Keeps a door or window in front of its wall in a 16-bit depth buffer. */
const DECAL_OFFSET = 0.008;

const EAVES = 0.06;

/** The gable faces +z. */
export function createHouse({
    width,
    depth,
    wallHeight,
    roofHeight,
    wallPaint = 'wall',
    roofPaint = 'raspberry',
}: HouseOptions): Primitive[] {
    const eavesDrop = (roofHeight * EAVES) / (width / 2);
    return [
        { shape: 'box', size: [width, wallHeight, depth], paint: wallPaint },
        {
            shape: 'gable',
            size: [width, roofHeight, depth],
            at: [0, wallHeight, 0],
            paint: wallPaint,
            tones: [1, 1],
        },
        {
            shape: 'roof',
            size: [width + EAVES * 2, roofHeight + eavesDrop, depth + EAVES * 2],
            at: [0, wallHeight - eavesDrop, 0],
            paint: roofPaint,
        },
    ];
}

/** `at` is the middle of the sill, on a wall that faces +z. */
export function createDoor([x, y, z]: Vector3Tuple): Primitive {
    return {
        shape: 'arch',
        width: 0.14,
        height: 0.23,
        at: [x, y, z + DECAL_OFFSET],
        paint: 'window',
    };
}

export function createWindow([x, y, z]: Vector3Tuple): Primitive {
    return {
        shape: 'arch',
        width: 0.1,
        height: 0.14,
        at: [x, y, z + DECAL_OFFSET],
        paint: 'window',
    };
}

/** Returns a window on the left wall and one on the right wall, `x` from the centre. */
export function createSideWindows([x, y, z]: Vector3Tuple): Primitive[] {
    return [-1, 1].map((side) => ({
        ...createWindow([0, 0, 0]),
        at: [side * (x + DECAL_OFFSET), y, z],
        rotation: [0, side * 90, 0],
    }));
}

export function createFlag(at: Vector3Tuple, height: number): Primitive[] {
    const flag: Model = [
        { shape: 'beam', from: [0, 0, 0], to: [0, height, 0], radius: 0.02, paint: 'darkWood' },
        {
            shape: 'panel',
            outline: [
                [0, height * 0.55],
                [height * 0.62, height * 0.76],
                [0, height],
            ],
            paint: 'raspberry',
        },
    ];
    return translateModel(flag, at);
}

export function createPerson(at: Vector3Tuple, jacketPaint: PaintName): Primitive[] {
    const person: Model = [
        {
            shape: 'cylinder',
            radius: 0.07,
            topRadius: 0.05,
            height: 0.16,
            sides: 5,
            paint: jacketPaint,
        },
        { shape: 'sphere', radius: 0.055, at: [0, 0.21, 0], paint: 'wall' },
    ];
    return translateModel(person, at);
}

/** Returns a hull that is pointed at both ends and lies along x. */
export function createHull(length: number, width: number): Primitive[] {
    const scale: Vector3Tuple = [length, 1, width];
    return [
        {
            shape: 'lathe',
            profile: [
                [0.36, 0],
                [0.48, 0.1],
                [0.5, 0.14],
            ],
            scale,
            paint: 'raspberry',
            bandPaint: 'wall',
        },
        { shape: 'cone', radius: 0.5, height: 0.002, scale, at: [0, 0.145, 0], paint: 'wall' },
        { shape: 'cone', radius: 0.41, height: 0.002, scale, at: [0, 0.155, 0], paint: 'wood' },
    ];
}
