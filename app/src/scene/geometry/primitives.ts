import type { Vector2Tuple, Vector3Tuple } from 'three';

import type { PaintName } from '../appearance/paints';

type Size = [width: number, height: number, depth: number];

/** Rings from bottom to top. */
export type Profile = [radius: number, y: number][];

/** Dimensions are in cells. A shape stands on its origin, except a sphere, which is centred. */
export type Shape =
    | { shape: 'box'; size: Size }
    /** A triangular prism whose ridge runs along z. */
    | { shape: 'gable'; size: Size }
    /** Two slabs that cover a gable of the same size. */
    | { shape: 'roof'; size: Size }
    | { shape: 'cone'; radius: number; height: number; sides?: number }
    | { shape: 'cylinder'; radius: number; height: number; topRadius?: number; sides?: number }
    /** Every second side takes `stripePaint`, and every second ring takes `bandPaint`. */
    | {
          shape: 'lathe';
          profile: Profile;
          sides?: number;
          stripePaint?: PaintName;
          bandPaint?: PaintName;
      }
    | { shape: 'crystal'; radius: number; height: number }
    | { shape: 'octahedron'; radius: number }
    /** An icosahedron, subdivided if `isRound`. `roughness` displaces its vertices. */
    | { shape: 'sphere'; radius: number; roughness?: number; isRound?: boolean }
    | { shape: 'beam'; from: Vector3Tuple; to: Vector3Tuple; radius: number }
    | { shape: 'tube'; path: Vector3Tuple[]; radius: number; endRadius?: number; sides?: number }
    /** A convex polygon in the xy plane, visible from both sides. */
    | { shape: 'panel'; outline: Vector2Tuple[] }
    /** A flat door or window with a rounded top, facing +z. */
    | { shape: 'arch'; width: number; height: number };

/** A shape that is scaled, rotated (degrees about z, then x, then y) and moved to `at`. */
export type Primitive = Shape & {
    paint: PaintName;
    at?: Vector3Tuple;
    rotation?: Vector3Tuple;
    scale?: Vector3Tuple;
    /** The part of the paint's ramp that spans the primitive from bottom to top. */
    tones?: [bottom: number, top: number];
};

/** A model faces +z, with its origin on the ground. */
export type Model = readonly Primitive[];

export function translateModel(model: Model, [x, y, z]: Vector3Tuple): Primitive[] {
    return model.map((primitive) => {
        const at = primitive.at ?? [0, 0, 0];
        return { ...primitive, at: [at[0] + x, at[1] + y, at[2] + z] };
    });
}

export function scaleModel(model: Model, factor: number): Primitive[] {
    const scaleTuple = ([x, y, z]: Vector3Tuple): Vector3Tuple => [
        x * factor,
        y * factor,
        z * factor,
    ];
    return model.map((primitive) => ({
        ...primitive,
        at: scaleTuple(primitive.at ?? [0, 0, 0]),
        scale: scaleTuple(primitive.scale ?? [1, 1, 1]),
    }));
}
