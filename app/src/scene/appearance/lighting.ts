import { MathUtils, Vector3 } from 'three';

import type { Season } from '../../domain/season';
import type { Daylight } from '../../domain/world/daylight';
import { GAMMA } from '../shaders/common.glsl';
import type { WorldUniforms } from '../shaders/uniforms';
import { getLightingPreset, type Light, type LightingPreset } from './lightingPresets';
import { parseColor } from './palette';

/** Returns the linear colour that a white Lambertian surface facing `light` reflects. */
function getRadiance({ color, intensity }: Light): Vector3 {
    const { x, y, z } = parseColor(color);
    return new Vector3(x ** GAMMA, y ** GAMMA, z ** GAMMA).multiplyScalar(intensity / Math.PI);
}

/** Writes the blend of the two phases of `daylight` into `uniforms`. */
export function applyLighting(uniforms: WorldUniforms, daylight: Daylight, season: Season): void {
    const from = getLightingPreset(daylight.from, season);
    const to = getLightingPreset(daylight.to, season);
    const blendVector = (select: (preset: LightingPreset) => Vector3): Vector3 =>
        select(from).lerp(select(to), daylight.fraction);

    uniforms.skyColors.value = from.sky.map((_, stop) =>
        blendVector(({ sky }) => parseColor(sky[stop])),
    );
    uniforms.keyDirection.value = blendVector(
        ({ keyDirection }) => new Vector3(...keyDirection),
    ).normalize();
    for (const name of ['key', 'fill', 'skyAmbient', 'groundAmbient'] as const) {
        uniforms[`${name}Color`].value = blendVector((preset) => getRadiance(preset[name]));
    }
    for (const name of ['cloudLight', 'cloudShade', 'ridge'] as const) {
        uniforms[`${name}Color`].value = blendVector((preset) => parseColor(preset[name]));
    }
    uniforms.disc.value = blendVector(({ disc }) => new Vector3(disc.x, disc.y, disc.radius));
    uniforms.discColor.value = blendVector(({ disc }) => parseColor(disc.color));
    uniforms.glowGain.value = MathUtils.lerp(from.glowGain, to.glowGain, daylight.fraction);
    uniforms.darkness.value = MathUtils.lerp(from.darkness, to.darkness, daylight.fraction);
}
