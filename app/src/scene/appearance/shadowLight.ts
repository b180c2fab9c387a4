import { DirectionalLight, type Vector3 } from 'three';

const SHADOW_MAP_SIZE = 1024;

/** In island radii. */
const SHADOW_EXTENT = 1.5;
const LIGHT_DISTANCE = 3;

/** In shadow map texels. */
const NORMAL_BIAS = 2;
const BLUR_RADIUS = 1.2;

/** The light only renders the shadow map; the shaders take its colour from their uniforms. */
export function createShadowLight(): DirectionalLight {
    const light = new DirectionalLight();
    light.castShadow = true;
    light.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
    light.shadow.radius = BLUR_RADIUS;
    light.shadow.bias = -0.0008;
    light.shadow.autoUpdate = false;
    return light;
}

/** Points `light` at the island from `direction` and schedules one shadow pass. */
export function aimShadowLight(
    light: DirectionalLight,
    direction: Vector3,
    islandRadius: number,
): void {
    const extent = islandRadius * SHADOW_EXTENT;
    const { shadow } = light;
    light.position.copy(direction).multiplyScalar(islandRadius * LIGHT_DISTANCE);
    light.updateMatrixWorld();
    shadow.camera.left = -extent;
    shadow.camera.right = extent;
    shadow.camera.bottom = -extent;
    shadow.camera.top = extent;
    shadow.camera.far = islandRadius * LIGHT_DISTANCE * 2;
    shadow.camera.updateProjectionMatrix();
    shadow.normalBias = (NORMAL_BIAS * 2 * extent) / SHADOW_MAP_SIZE;
    shadow.needsUpdate = true;
}
