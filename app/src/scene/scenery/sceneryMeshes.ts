import { InstancedMesh, Matrix4, Vector3, type Material } from 'three';

import type { Season } from '../../domain/season';
import { createGeometry } from '../geometry/MeshBuilder';
import { getMeshData } from '../geometry/models';
import type { SceneryItem } from './scatter';
import { getSceneryType, type SceneryKind } from './sceneryModels';

function getSeasonalKind(kind: SceneryKind, season: Season): SceneryKind {
    return kind === 'pine' && season === 'winter' ? 'snowyPine' : kind;
}

/** Returns one instanced mesh per kind of scenery. */
export function buildSceneryMeshes(
    items: readonly SceneryItem[],
    season: Season,
    material: Material,
): InstancedMesh[] {
    const matrix = new Matrix4();
    const scale = new Vector3();
    const kinds = new Set(items.map((item) => item.kind));
    return [...kinds].map((kind) => {
        const { model, isTree = false } = getSceneryType(getSeasonalKind(kind, season));
        const instances = items.filter((item) => item.kind === kind);
        const mesh = new InstancedMesh(
            createGeometry(getMeshData(model)),
            material,
            instances.length,
        );
        instances.forEach((item, index) => {
            matrix.makeRotationY(item.yaw).scale(scale.setScalar(item.scale));
            mesh.setMatrixAt(index, matrix.setPosition(item.x, item.y, item.z));
        });
        mesh.castShadow = isTree;
        mesh.frustumCulled = false;
        return mesh;
    });
}
