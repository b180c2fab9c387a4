import {
    AdditiveBlending,
    BufferGeometry,
    Group,
    Mesh,
    PlaneGeometry,
    ShaderMaterial,
    UniformsLib,
    UniformsUtils,
    DoubleSide,
    type ShaderMaterialParameters,
} from 'three';

import { buildCloudGeometry } from './effects/clouds';
import { CLOUD_SHADER, SKY_SHADER } from './shaders/sky.glsl';
import { HALO_SHADER, PARTICLE_SHADER } from './shaders/sprites.glsl';
import {
    LANDMARK_DEPTH_SHADER,
    LANDMARK_SHADER,
    SCENERY_SHADER,
    TERRAIN_SHADER,
} from './shaders/surface.glsl';
import type { WorldUniforms } from './shaders/uniforms';
import { WATERFALL_SHADER, WATER_SHADER } from './shaders/water.glsl';

const LIT: ShaderMaterialParameters = { lights: true, shadowSide: DoubleSide };
const BLENDED: ShaderMaterialParameters = { transparent: true, depthWrite: false };

/** In drawing order. The sky follows the solid meshes, so that it skips the pixels they cover. */
const MESH_MATERIALS = {
    landmarks: { ...LANDMARK_SHADER, ...LIT },
    ground: { ...TERRAIN_SHADER, ...LIT },
    water: { ...WATER_SHADER, ...LIT },
    sky: { ...SKY_SHADER, depthWrite: false },
    clouds: { ...CLOUD_SHADER, ...BLENDED },
    waterfalls: { ...WATERFALL_SHADER, ...LIT, ...BLENDED },
    halos: { ...HALO_SHADER, ...BLENDED, blending: AdditiveBlending },
    particles: { ...PARTICLE_SHADER, ...BLENDED },
} satisfies Record<string, ShaderMaterialParameters>;

type LayerMesh = Mesh<BufferGeometry, ShaderMaterial>;

/** The permanent objects of the scene. Only their geometry is ever replaced. */
interface Layers {
    meshes: Record<keyof typeof MESH_MATERIALS, LayerMesh>;
    scenery: Group;
    sceneryMaterial: ShaderMaterial;
}

function createMaterial(
    parameters: ShaderMaterialParameters,
    uniforms: WorldUniforms,
): ShaderMaterial {
    const lightUniforms = parameters.lights ? UniformsUtils.clone(UniformsLib.lights) : {};
    return new ShaderMaterial({ ...parameters, uniforms: { ...lightUniforms, ...uniforms } });
}

export function replaceGeometry(mesh: Mesh, geometry: BufferGeometry): void {
    mesh.geometry.dispose();
    mesh.geometry = geometry;
}

export function createLayers(uniforms: WorldUniforms): Layers {
    const entries = Object.entries(MESH_MATERIALS).map(([name, parameters], renderOrder) => {
        const mesh = new Mesh(new BufferGeometry(), createMaterial(parameters, uniforms));
        mesh.name = name;
        mesh.renderOrder = renderOrder;
        mesh.frustumCulled = false;
        return [name, mesh];
    });
    const meshes: Layers['meshes'] = Object.fromEntries(entries);
    replaceGeometry(meshes.sky, new PlaneGeometry(2, 2));
    replaceGeometry(meshes.clouds, buildCloudGeometry());
    meshes.ground.castShadow = true;
    meshes.landmarks.castShadow = true;
    meshes.landmarks.customDepthMaterial = createMaterial(LANDMARK_DEPTH_SHADER, uniforms);
    return {
        meshes,
        scenery: new Group(),
        sceneryMaterial: createMaterial({ ...SCENERY_SHADER, ...LIT }, uniforms),
    };
}
