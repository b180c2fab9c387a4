import { BufferAttribute, type BufferGeometry } from 'three';

import { createGeometry } from '../geometry/MeshBuilder';
import { getMeshData } from '../geometry/models';
import { MOTIONS, type ModelInstance } from './placement';

/** Repeats `values` over `target` by doubling the part that is already filled. */
function fillPattern(target: Float32Array, values: readonly number[]): void {
    target.set(values);
    for (let filledLength = values.length; filledLength < target.length; filledLength *= 2) {
        target.copyWithin(filledLength, 0, filledLength);
    }
}

/**
 * Batches all landmarks into one draw call, however many different models they use. Each model's
 * vertices are copied unchanged, and the vertex shader applies `origin` (x, y, z) and `pose` (yaw,
 * scale, motion, and 1 for the `growingInstances`).
 */
export function buildLandmarkGeometry(
    instances: readonly ModelInstance[],
    growingInstances: ReadonlySet<ModelInstance>,
): BufferGeometry {
    const vertexCount = instances.reduce(
        (sum, { model }) => sum + getMeshData(model).positions.length / 3,
        0,
    );
    const positions = new Float32Array(vertexCount * 3);
    const paints = new Uint8Array(vertexCount * 4);
    const origins = new Float32Array(vertexCount * 3);
    const poses = new Float32Array(vertexCount * 4);

    let start = 0;
    for (const instance of instances) {
        const { model, x, y, z, yaw, scale, motion } = instance;
        const meshData = getMeshData(model);
        const end = start + meshData.positions.length / 3;
        positions.set(meshData.positions, start * 3);
        paints.set(meshData.paints, start * 4);
        fillPattern(origins.subarray(start * 3, end * 3), [x, y, z]);
        fillPattern(poses.subarray(start * 4, end * 4), [
            yaw,
            scale,
            MOTIONS[motion],
            Number(growingInstances.has(instance)),
        ]);
        start = end;
    }
    return createGeometry({ positions, paints })
        .setAttribute('origin', new BufferAttribute(origins, 3))
        .setAttribute('pose', new BufferAttribute(poses, 4));
}
