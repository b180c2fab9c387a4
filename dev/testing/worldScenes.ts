import { InstancedBufferGeometry, InstancedMesh, Mesh, type Object3D } from 'three';

import type { WorldTier } from '../../app/src/domain/types';
import { assignSlots, type WorldSpot } from '../../app/src/domain/world/slotAssignment';
import { WorldScene, type WorldState } from '../../app/src/scene/WorldScene';

interface FrameCost {
    drawCallCount: number;
    triangleCount: number;
}

/** A winter night, which is the most expensive atmosphere to draw. */
export function buildWorldState(tier: WorldTier, spots: readonly WorldSpot[]): WorldState {
    return {
        tier,
        slots: assignSlots(tier, spots, []),
        season: 'winter',
        daylight: { from: 'night', to: 'dawn', fraction: 0 },
    };
}

export function createWorldScene(state: WorldState): WorldScene {
    const world = new WorldScene();
    world.setState(state);
    return world;
}

function countTriangles(mesh: Mesh): number {
    const { geometry } = mesh;
    const triangleCount = (geometry.index ?? geometry.getAttribute('position')).count / 3;
    if (geometry instanceof InstancedBufferGeometry) {
        return triangleCount * geometry.instanceCount;
    }
    return mesh instanceof InstancedMesh ? triangleCount * mesh.count : triangleCount;
}

/** Counts a frame that also redraws the shadow map. */
export function getFrameCost(scene: Object3D): FrameCost {
    const cost = { drawCallCount: 0, triangleCount: 0 };
    scene.traverseVisible((object) => {
        if (object instanceof Mesh) {
            const passCount = object.castShadow ? 2 : 1;
            cost.drawCallCount += passCount;
            cost.triangleCount += passCount * countTriangles(object);
        }
    });
    return cost;
}
