import { COMMON_GLSL } from './common.glsl';

const SPRITE_GLSL = /* glsl */ `
    ${COMMON_GLSL}
    // The sprite's centre (xyz) and radius (w).
    attribute vec4 sprite;
    // Its colour (rgb) and its drift amplitude (a).
    attribute vec4 tint;
    varying vec2 vCorner;
    varying vec4 vColor;

    vec3 getDriftOffset(float speed) {
        return sin(time * speed * vec3(0.9, 1.3, 0.7) + sprite.zxy * 37.0) * tint.a;
    }
`;

export const HALO_SHADER = {
    vertexShader: /* glsl */ `
        ${SPRITE_GLSL}

        void main() {
            vec4 center = viewMatrix * vec4(sprite.xyz + getDriftOffset(0.4), 1);
            // Moving toward the camera keeps the ground from cutting the halo.
            center.xyz -= normalize(center.xyz) * sprite.w * 1.5;
            float flicker = 0.9 + (0.1 + tint.a) * sin(time * 2.0 + sprite.x * 53.0);
            vCorner = position.xy;
            vColor = vec4(tint.rgb, glowGain * flicker);
            gl_Position = projectionMatrix * (center + vec4(position.xy * sprite.w, 0, 0));
        }
    `,
    fragmentShader: /* glsl */ `
        varying vec2 vCorner;
        varying vec4 vColor;

        void main() {
            float falloff = max(1.0 - length(vCorner), 0.0);
            gl_FragColor = vec4(vColor.rgb, vColor.a * falloff * falloff);
        }
    `,
};

export const PARTICLE_SHADER = {
    vertexShader: /* glsl */ `
        ${SPRITE_GLSL}

        // Particle coordinates and sizes are in island radii; y is the start of a fall from 1 to 0.
        void main() {
            float height = fract(sprite.y - time * 0.028);
            vec3 center = vec3(sprite.x, mix(-0.9, 1.5, height), sprite.z) + getDriftOffset(0.6);
            float angle = time * 1.1 + sprite.x * 91.0;
            vec2 corner = mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * position.xy;
            vCorner = sign(position.xy);
            float opacity = smoothstep(0.0, 0.15, height) * fadeOut(0.85, 1.0, height);
            vColor = vec4(tint.rgb * mix(vec3(1), vec3(0.55, 0.62, 0.85), darkness), opacity * 0.92);
            vec4 viewCenter = viewMatrix * vec4(center * islandRadius, 1);
            gl_Position = projectionMatrix * (viewCenter + vec4(corner * sprite.w * islandRadius, 0, 0));
        }
    `,
    fragmentShader: /* glsl */ `
        varying vec2 vCorner;
        varying vec4 vColor;

        void main() {
            gl_FragColor = vec4(vColor.rgb, vColor.a * (1.0 - smoothstep(0.7, 1.0, length(vCorner))));
        }
    `,
};
