import { PAINT_ROWS } from '../appearance/paints';
import { COMMON_GLSL, LIGHTING_GLSL } from './common.glsl';

const WATER_GLSL = /* glsl */ `
    ${COMMON_GLSL}
    ${LIGHTING_GLSL}

    const vec3 MOONLIT_WATER = vec3(0.02, 0.24, 0.32);
    const vec3 LUMINOUS_WATER = vec3(0.2, 0.66, 0.66);

    vec3 shadeWater(float depth, float foam, vec3 light, float lampLight) {
        vec4 water = samplePalette(${PAINT_ROWS.water}.0, clamp(depth, 0.0, 1.0), 0.0);
        vec3 albedo = toLinear(mix(water.rgb, vec3(0.96, 1, 1), clamp(foam, 0.0, 1.0)));
        vec3 emission = albedo * mix(MOONLIT_WATER, LUMINOUS_WATER, enchantment) * darkness;
        return toDisplay(shadeSurface(albedo, light, water.a, lampLight) + emission);
    }
`;

export const WATER_SHADER = {
    vertexShader: /* glsl */ `
        attribute float shoreDistance;
        varying vec3 vPosition;
        varying float vShoreDistance;

        void main() {
            vPosition = position;
            vShoreDistance = shoreDistance;
            gl_Position = projectionMatrix * viewMatrix * vec4(position, 1);
        }
    `,
    fragmentShader: /* glsl */ `
        ${WATER_GLSL}
        varying vec3 vPosition;
        varying float vShoreDistance;

        void main() {
            const vec3 up = vec3(0, 1, 0);
            float swell = getNoise(vPosition.xz * 2.2 - vec2(0, time * 0.35));
            float shore = vShoreDistance + (swell - 0.5) * 0.07;
            float shoreFoam = fadeOut(0.125, 0.145, shore) * 0.85;
            float wave = smoothstep(0.8, 0.95, sin(shore * 24.0 + time * 1.2)) * fadeOut(0.15, 0.5, shore) * 0.35;
            float ripple = getNoise(vPosition.xz * vec2(3.5, 15) - vec2(0, time * 0.9));
            float glint = smoothstep(0.8, 0.84, ripple * (0.62 + swell * 0.45)) * 0.7;

            vec3 light = getLight(up, mix(0.4, 1.0, getKeyVisibility(vPosition, up)), 0.0);
            float depth = smoothstep(0.0, 0.85, shore) + (swell - 0.5) * 0.14;
            float lampLight = sampleGroundLight(vPosition).x * 0.3;
            gl_FragColor = vec4(shadeWater(depth, shoreFoam + wave + glint, light, lampLight), 1);
        }
    `,
};

export const WATERFALL_SHADER = {
    vertexShader: /* glsl */ `
        attribute vec3 flow;
        varying vec4 vFlow;

        void main() {
            vFlow = vec4(flow, position.x);
            gl_Position = projectionMatrix * viewMatrix * vec4(position, 1);
        }
    `,
    fragmentShader: /* glsl */ `
        ${WATER_GLSL}
        varying vec4 vFlow;

        void main() {
            float drop = max(vFlow.x, 0.0), progress = vFlow.y, isRimFall = vFlow.z, across = vFlow.w;
            // The square root stretches the pattern as the water accelerates.
            float travel = sqrt(drop + 0.1) * 3.2 - time * 1.5;
            float ribbon = hashPoint(vec2(floor(across * 7.0), 3));
            float lane = floor(across * 11.0);
            float dash = travel * 0.8 + hashPoint(vec2(lane, 5)) * 9.0;
            float dashWidth = fract(dash) * fadeOut(0.85, 1.0, fract(dash)) * step(0.62, hashPoint(vec2(lane, floor(dash))));
            float streak = smoothstep(0.0, 0.14, dashWidth * 0.42 - abs(fract(across * 11.0) - 0.5) - 0.05);
            float lip = smoothstep(0.0, 0.03, drop) * fadeOut(0.06, 0.2 + 0.2 * getNoise(vec2(across * 12.0, time)), drop);
            float mist = smoothstep(0.35, 1.0, progress) * 0.6;
            float foam = (0.08 + ribbon * 0.36 + mist) * smoothstep(0.0, 0.05, drop) + streak * 0.6 + lip * 0.75;

            vec3 light = mix(getLight(vec3(0, 0.8, 0.6), 0.8, 0.0), vec3(1.0 - 0.75 * darkness), 0.4);
            float opacity = 1.0 - isRimFall * smoothstep(0.5, 0.85 + ribbon * 0.15, progress);
            gl_FragColor = vec4(shadeWater(0.6 - ribbon * 0.4, foam, light, 0.0), opacity);
        }
    `,
};
