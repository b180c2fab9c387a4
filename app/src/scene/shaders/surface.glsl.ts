import { RAMP_TEXEL_COUNT } from '../appearance/palette';
import { NEUTRAL_BRIGHTNESS } from '../geometry/MeshBuilder';
import { MOTIONS } from '../landmarks/placement';
import { COMMON_GLSL, LIGHTING_GLSL } from './common.glsl';

/**
 * Each variant defines `getWorldPosition`, and `getLightGains`: its share of cast shade (x), contact
 * shade (y) and lamp light (z).
 */
const TERRAIN_POSITION = /* glsl */ `
    vec3 getWorldPosition() { return position; }
    vec3 getLightGains() { return vec3(0.85, 1, 1); }
`;

const SCENERY_POSITION = /* glsl */ `
    vec3 getWorldPosition() {
        vec3 point = (instanceMatrix * vec4(position, 1)).xyz;
        float wind = sin(time * 1.3 + instanceMatrix[3].x * 0.9 + instanceMatrix[3].z * 0.6);
        return point + vec3(wind * 0.022 * position.y * position.y, 0, 0);
    }
    vec3 getLightGains() { return vec3(0.55, 0, 0.6); }
`;

const LANDMARK_POSITION = /* glsl */ `
    attribute vec3 origin;
    attribute vec4 pose;

    mat2 getRotation(float angle) { return mat2(cos(angle), -sin(angle), sin(angle), cos(angle)); }

    vec3 getWorldPosition() {
        int motion = int(pose.z);
        float phase = origin.x * 1.7 + origin.z * 2.3;
        vec3 point = position;
        if (motion == ${MOTIONS.spin}) {
            point.xy = getRotation(time * 0.7) * point.xy;
        } else if (motion == ${MOTIONS.float}) {
            point.xy = getRotation(sin(time * 1.4 + phase) * 0.05) * point.xy;
        } else if (motion == ${MOTIONS.fly}) {
            point.xy += vec2(sin(time * 0.31 + phase) * 0.1, sin(time * 0.8 + phase) * 0.08);
        }
        point.xz = getRotation(pose.x) * point.xz;
        return origin + point * pose.y * mix(1.0, growth, pose.w);
    }

    // The shadow map is not redrawn per frame, so a moving part would cross its own shadow.
    vec3 getLightGains() { return vec3(int(pose.z) == ${MOTIONS.none} ? 0.5 : 0.0, 0, 0.15); }
`;

const VARYINGS = /* glsl */ `
    varying vec3 vPosition, vAlbedo, vGlow;
    varying vec4 vFog;
    varying vec3 vLightGains;
    varying float vUnlit, vOcclusion;
`;

function createVertexShader(positionFunctions: string): string {
    return /* glsl */ `
        ${COMMON_GLSL}
        ${VARYINGS}
        ${positionFunctions}
        attribute vec4 paint;

        void main() {
            vPosition = getWorldPosition();
            gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1);

            float tone = paint.y / 255.0;
            vec4 surface = samplePalette(paint.x, tone, 0.0);
            float brightness = paint.z / ${NEUTRAL_BRIGHTNESS}.0;
            vAlbedo = toLinear(surface.rgb * brightness);
            vGlow = toLinear(samplePalette(paint.x, tone, ${RAMP_TEXEL_COUNT}.0).rgb * brightness) * glowGain;
            vUnlit = surface.a;
            vOcclusion = paint.w / 255.0;
            vLightGains = getLightGains();

            vec3 relative = vPosition / islandRadius;
            float fog = 0.42 * smoothstep(0.35, 2.0, -relative.y) + 0.13 * smoothstep(0.0, 1.2, -relative.z);
            vFog = vec4(getSkyColor(toBackdrop(gl_Position.xy / gl_Position.w)), fog * mix(0.4, 1.0, vLightGains.y));
        }
    `;
}

const fragmentShader = /* glsl */ `
    ${COMMON_GLSL}
    ${LIGHTING_GLSL}
    ${VARYINGS}

    void main() {
        vec3 normal = normalize(cross(dFdx(vPosition), dFdy(vPosition)));
        vec2 ground = sampleGroundLight(vPosition);
        float contactShade = ground.y * vLightGains.y * step(0.95, normal.y) * 0.42;
        float keyVisibility = mix(1.0, getKeyVisibility(vPosition, normal), vLightGains.x);
        vec3 light = getLight(normal, keyVisibility, max(vOcclusion, contactShade));
        vec3 glow = vGlow * (0.66 + 0.58 * dot(normal, keyDirection));
        vec3 color = shadeSurface(vAlbedo, light, vUnlit, ground.x) + glow;
        gl_FragColor = vec4(mix(toDisplay(max(color, 0.0)), vFog.rgb, vFog.a), 1);
    }
`;

export const TERRAIN_SHADER = {
    vertexShader: createVertexShader(TERRAIN_POSITION),
    fragmentShader,
};
export const SCENERY_SHADER = {
    vertexShader: createVertexShader(SCENERY_POSITION),
    fragmentShader,
};
export const LANDMARK_SHADER = {
    vertexShader: createVertexShader(LANDMARK_POSITION),
    fragmentShader,
};

export const LANDMARK_DEPTH_SHADER = {
    vertexShader: /* glsl */ `
        ${COMMON_GLSL}
        ${LANDMARK_POSITION}
        void main() { gl_Position = projectionMatrix * modelViewMatrix * vec4(getWorldPosition(), 1); }
    `,
    fragmentShader: /* glsl */ `void main() { gl_FragColor = vec4(1); }`,
};
