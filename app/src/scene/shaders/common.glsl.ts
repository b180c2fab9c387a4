import { GROUND_LIGHT_EXTENT } from '../appearance/groundLight';
import { SKY_STOPS } from '../appearance/lightingPresets';
import { PALETTE_HEIGHT, PALETTE_WIDTH, RAMP_TEXEL_COUNT } from '../appearance/palette';
import { UNIFORM_DECLARATIONS } from './uniforms';

export const GAMMA = 2.2;

/**
 * Backdrop coordinates are the points of a reference phone screen, with x from its middle and y
 * from its top. They are scaled so that this frame matches the one the island is fitted into.
 */
export const BACKDROP = { height: 844, frameTop: 130, frameBottom: 644 };

export const COMMON_GLSL = /* glsl */ `
    ${UNIFORM_DECLARATIONS}

    vec3 toLinear(vec3 color) { return pow(color, vec3(${GAMMA})); }
    vec3 toDisplay(vec3 color) { return pow(color, vec3(1.0 / ${GAMMA})); }

    // Falls from 1 at the lower bound to 0 at the upper bound.
    float fadeOut(float lower, float upper, float value) {
        return 1.0 - smoothstep(lower, upper, value);
    }

    // Returns a number in [0, 1) for a point with integer coordinates.
    float hashPoint(vec2 point) {
        uvec2 bits = uvec2(ivec2(point) + 32768);
        uint hash = (bits.x * 0x9E3779B1u) ^ (bits.y * 0x85EBCA77u);
        hash = (hash ^ (hash >> 15)) * 0xC2B2AE3Du;
        return float(hash >> 16) / 65536.0;
    }

    float getNoise(vec2 point) {
        vec2 cell = floor(point);
        vec2 blend = smoothstep(0.0, 1.0, point - cell);
        return mix(
            mix(hashPoint(cell), hashPoint(cell + vec2(1, 0)), blend.x),
            mix(hashPoint(cell + vec2(0, 1)), hashPoint(cell + vec2(1, 1)), blend.x),
            blend.y
        );
    }

    vec4 samplePalette(float row, float tone, float firstColumn) {
        vec2 texel = vec2(firstColumn + tone * ${RAMP_TEXEL_COUNT - 1}.0, row) + 0.5;
        return textureLod(palette, texel / vec2(${PALETTE_WIDTH}, ${PALETTE_HEIGHT}), 0.0);
    }

    vec2 toBackdrop(vec2 clipPoint) {
        return clipPoint * backdropTransform.xy + backdropTransform.zw;
    }

    vec3 getSkyColor(vec2 backdropPoint) {
        float height = backdropPoint.y / ${BACKDROP.height}.0;
        vec4 starts = vec4(${SKY_STOPS.slice(0, -1)}), ends = vec4(${SKY_STOPS.slice(1)});
        vec4 blend = clamp((height - starts) / (ends - starts), 0.0, 1.0);
        blend = mix(blend, smoothstep(0.0, 1.0, blend), 0.5);
        vec3 color = mix(skyColors[0], skyColors[1], blend.x);
        color = mix(color, skyColors[2], blend.y);
        color = mix(color, skyColors[3], blend.z);
        return mix(color, skyColors[4], blend.w);
    }
`;

/** Fragment shader functions for materials that set `lights`. All colours are linear. */
export const LIGHTING_GLSL = /* glsl */ `
    #include <common>
    #include <shadowmap_pars_fragment>
    uniform mat4 directionalShadowMatrix[1];

    const float TOP_LIGHT_GAIN = 0.16;
    const vec3 LAMP_COLOR = vec3(1.0, 0.52, 0.06);
    const vec3 OCCLUSION_TINT = vec3(0.34, 0.4, 0.62);
    const vec3 NIGHT_TINT = vec3(0.2, 0.7, 2.1);

    float getKeyVisibility(vec3 position, vec3 normal) {
        #ifdef USE_SHADOWMAP
            DirectionalLightShadow shadow = directionalLightShadows[0];
            vec4 point = directionalShadowMatrix[0] * vec4(position + normal * shadow.shadowNormalBias, 1);
            return getShadow(
                directionalShadowMap[0], shadow.shadowMapSize, shadow.shadowIntensity,
                shadow.shadowBias, shadow.shadowRadius, point
            );
        #else
            return 1.0;
        #endif
    }

    // Returns the lamp light (x) and the contact shade (y) at a position.
    vec2 sampleGroundLight(vec3 position) {
        float extent = islandRadius * ${GROUND_LIGHT_EXTENT};
        vec3 texel = texture2D(groundLight, position.xz / extent * 0.5 + 0.5).rgb;
        float heightAboveLamp = position.y - (texel.g * 2.0 - 1.0) * extent;
        return vec2(texel.r * texel.r * texel.r * fadeOut(0.2, 1.0, abs(heightAboveLamp)), texel.b * texel.b);
    }

    vec3 getLight(vec3 normal, float keyVisibility, float occlusion) {
        vec3 fillDirection = normalize(vec3(-keyDirection.x, 0.2, 0.5));
        vec3 light = mix(groundAmbientColor, skyAmbientColor, normal.y * 0.5 + 0.5)
            + keyColor * max(dot(normal, keyDirection), 0.0) * keyVisibility
            + fillColor * max(dot(normal, fillDirection), 0.0);
        light *= 1.0 + TOP_LIGHT_GAIN * normal.y;
        return light * mix(vec3(1), OCCLUSION_TINT, occlusion);
    }

    vec3 shadeSurface(vec3 albedo, vec3 light, float unlit, float lampLight) {
        vec3 color = albedo * mix(light, vec3(1.0 - 0.8 * darkness), unlit);
        float brightness = dot(color, vec3(0.3, 0.55, 0.15));
        color = mix(color, brightness * NIGHT_TINT, 0.22 * darkness);
        return color + (albedo * 0.5 + 0.13) * LAMP_COLOR * lampLight * glowGain * glowGain;
    }
`;
