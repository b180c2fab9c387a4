import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import { createRandomGenerator, type RandomGenerator } from '../../domain/random';
import { getJitter } from './math';
import { MeshBuilder, type MeshData, type Vertex } from './MeshBuilder';
import type { Model, Primitive } from './primitives';
import { createPolyhedron } from './shapes';

const MODEL_SEED = 7;
const FACE_BRIGHTNESS_JITTER = 0.025;

const meshDataByModel = new WeakMap<Model, MeshData>();

function getTransform({ at, rotation, scale }: Primitive): Matrix4 {
    const angles = new Vector3().fromArray(rotation ?? [0, 0, 0]).multiplyScalar(MathUtils.DEG2RAD);
    return new Matrix4().compose(
        new Vector3().fromArray(at ?? [0, 0, 0]),
        new Quaternion().setFromEuler(new Euler().setFromVector3(angles, 'YXZ')),
        new Vector3().fromArray(scale ?? [1, 1, 1]),
    );
}

function addPrimitive(builder: MeshBuilder, primitive: Primitive, random: RandomGenerator): void {
    const { points, faces, facePaints } = createPolyhedron(primitive, random);
    const transform = getTransform(primitive);
    const positions = points.map((point) => new Vector3().fromArray(point).applyMatrix4(transform));
    const heights = positions.map((position) => position.y);
    const bottom = Math.min(...heights);
    const top = Math.max(...heights);
    const [bottomTone, topTone] = primitive.tones ?? [0, 1];
    const vertices = positions.map(({ x, y, z }): Vertex => {
        const tone = MathUtils.lerp(bottomTone, topTone, MathUtils.inverseLerp(bottom, top, y));
        return { x, y, z, tone, occlusion: 0 };
    });
    faces.forEach((face, faceIndex) => {
        builder.addFace(
            face.map((index) => vertices[index]),
            facePaints?.[faceIndex] ?? primitive.paint,
            1 + getJitter(random, FACE_BRIGHTNESS_JITTER),
        );
    });
}

export function addModel(builder: MeshBuilder, model: Model): void {
    const random = createRandomGenerator(MODEL_SEED);
    for (const primitive of model) {
        addPrimitive(builder, primitive, random);
    }
}

/** Triangulates `model` on first use and returns the same arrays afterwards. */
export function getMeshData(model: Model): MeshData {
    let meshData = meshDataByModel.get(model);
    if (!meshData) {
        const builder = new MeshBuilder();
        addModel(builder, model);
        meshData = builder.toMeshData();
        meshDataByModel.set(model, meshData);
    }
    return meshData;
}
