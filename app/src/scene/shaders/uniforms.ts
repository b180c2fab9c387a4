import { Vector3, Vector4, type DataTexture, type IUniform } from 'three';

import { GROUND_LIGHT_SIZE } from '../appearance/groundLight';
import { PALETTE_HEIGHT, PALETTE_WIDTH, createByteTexture } from '../appearance/palette';

const FLOAT_NAMES = [
    'time',
    'growth',
    'glowGain',
    'darkness',
    'enchantment',
    'islandRadius',
    'viewYaw',
] as const;

const VECTOR_NAMES = [
    'keyDirection',
    'keyColor',
    'fillColor',
    'skyAmbientColor',
    'groundAmbientColor',
    'cloudLightColor',
    'cloudShadeColor',
    'ridgeColor',
    'disc',
    'discColor',
] as const;

/** One set of uniforms that every material of the scene shares. */
export type WorldUniforms = Record<(typeof FLOAT_NAMES)[number], IUniform<number>> &
    Record<(typeof VECTOR_NAMES)[number], IUniform<Vector3>> & {
        skyColors: IUniform<Vector3[]>;
        /** The scale (xy) and offset (zw) from clip space to backdrop coordinates. */
        backdropTransform: IUniform<Vector4>;
        palette: IUniform<DataTexture>;
        groundLight: IUniform<DataTexture>;
    };

export const UNIFORM_DECLARATIONS = /* glsl */ `
    uniform float ${FLOAT_NAMES.join(', ')};
    uniform vec3 ${VECTOR_NAMES.join(', ')};
    uniform vec3 skyColors[5];
    uniform vec4 backdropTransform;
    uniform sampler2D palette, groundLight;
`;

function createUniformGroup<Name extends string, Value>(
    names: readonly Name[],
    createValue: () => Value,
): Record<Name, IUniform<Value>> {
    const entries = names.map((name) => [name, { value: createValue() }]);
    return Object.fromEntries(entries);
}

export function createUniforms(): WorldUniforms {
    return {
        ...createUniformGroup(FLOAT_NAMES, () => 0),
        ...createUniformGroup(VECTOR_NAMES, () => new Vector3()),
        skyColors: { value: [] },
        backdropTransform: { value: new Vector4() },
        palette: { value: createByteTexture(PALETTE_WIDTH, PALETTE_HEIGHT) },
        groundLight: { value: createByteTexture(GROUND_LIGHT_SIZE, GROUND_LIGHT_SIZE) },
    };
}
