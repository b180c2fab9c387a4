import { COMMON_GLSL } from './common.glsl';

/** Just inside the far plane, so that rounding cannot clip the backdrop. */
const BACKDROP_DEPTH = 0.9999;

const CELESTIAL_GLSL = /* glsl */ `
    vec3 addDisc(vec3 color, vec2 point) {
        float discDistance = distance(point, disc.xy);
        float halo = exp(-discDistance / (disc.z * 1.2 + 42.0)) * mix(0.55, 0.2, darkness);
        float cutoutDistance = distance(point, disc.xy + vec2(0.5, -0.28) * disc.z);
        float crescentCutout = fadeOut(-0.5, 0.5, cutoutDistance - disc.z * 0.86) * smoothstep(0.4, 0.8, darkness);
        float coverage = fadeOut(-0.5, 0.5, discDistance - disc.z) * (1.0 - crescentCutout);
        return mix(color, discColor, max(halo, coverage));
    }

    float getStars(vec2 point) {
        const float spacing = 19.0;
        vec2 cell = floor(point / spacing);
        float seed = hashPoint(cell);
        vec2 center = (cell + 0.15 + 0.7 * vec2(hashPoint(cell + 71.0), hashPoint(cell + 137.0))) * spacing;
        float radius = 0.35 + pow(seed, 9.0) * 1.0;
        float twinkle = 0.75 + 0.25 * sin(time * 1.7 + seed * 90.0);
        return step(0.5, seed) * fadeOut(radius - 0.3, radius + 0.4, distance(point, center))
            * twinkle * fadeOut(160.0, 460.0, point.y);
    }

    vec3 getAuroraCurtain(vec2 point, float baseline, float phase) {
        float edge = baseline + sin(point.x * 0.014 + phase + time * 0.11) * 26.0
            + sin(point.x * 0.037 + phase * 2.0 - time * 0.17) * 9.0;
        float rays = getNoise(vec2(point.x * 0.085 + point.y * 0.012 + phase * 9.0, time * 0.25));
        float height = (edge - point.y) / (80.0 + rays * 50.0);
        vec3 color = mix(vec3(0.3, 0.96, 0.7), vec3(0.69, 0.35, 0.85), smoothstep(0.1, 0.7, height));
        return color * smoothstep(-0.12, 0.12, height) * fadeOut(-0.2, 1.0, height) * (0.7 + rays * 0.3);
    }
`;

const LANDSCAPE_GLSL = /* glsl */ `
    float getBird(vec2 point, float halfSpan, float phase) {
        float span = abs(point.x) / halfSpan;
        float wingHeight = (sin(span * 2.4) * 0.42 + span * sin(time * 4.0 + phase) * 0.22) * halfSpan;
        return fadeOut(0.2, 1.0, abs(point.y + wingHeight) + span * 0.5) * step(span, 1.0);
    }

    float getFlock(vec2 point) {
        vec2 local = point - vec2(-40.0 + sin(time * 0.07) * 30.0, 160.0 + sin(time * 0.19) * 5.0);
        if (length(local) > 32.0) return 0.0;
        return getBird(local + vec2(14, 0), 6.0, 0.0) + getBird(local + vec2(-3, 11), 5.0, 2.0)
            + getBird(local - vec2(12, 9), 4.0, 4.0);
    }

    float getRidgeProfile(float x, float seed) {
        return mix(hashPoint(vec2(floor(x), seed)), hashPoint(vec2(floor(x) + 1.0, seed)), fract(x));
    }

    vec3 addRidges(vec3 color, vec2 point) {
        vec3 skyColor = color;
        for (float layer = 0.0; layer < 4.0; layer += 1.0) {
            float x = point.x + viewYaw * (30.0 + layer * 26.0);
            float crest = 640.0 + layer * 48.0 - getRidgeProfile(x / (40.0 + layer * 7.0), layer) * (30.0 + layer * 7.0)
                - getRidgeProfile(x / 17.0, layer + 9.0) * 9.0;
            float depth = point.y - crest;
            float density = (0.2 + layer * 0.22) * mix(1.0, 0.55, smoothstep(0.0, 70.0, depth));
            color = mix(color, mix(skyColor, ridgeColor, density), smoothstep(-0.4, 0.4, depth));
        }
        return color;
    }
`;

export const SKY_SHADER = {
    vertexShader: /* glsl */ `
        ${COMMON_GLSL}
        varying vec2 vPoint;

        void main() {
            vPoint = toBackdrop(position.xy);
            gl_Position = vec4(position.xy, ${BACKDROP_DEPTH}, 1);
        }
    `,
    fragmentShader: /* glsl */ `
        ${COMMON_GLSL}
        ${CELESTIAL_GLSL}
        ${LANDSCAPE_GLSL}
        varying vec2 vPoint;

        void main() {
            vec3 color = getSkyColor(vPoint);
            if (vPoint.y > 590.0) {
                color = addRidges(color, vPoint);
            } else {
                if (darkness > 0.0) {
                    color += getStars(vPoint) * darkness * step(disc.z, distance(vPoint, disc.xy));
                }
                if (enchantment * darkness > 0.0) {
                    vec3 aurora = getAuroraCurtain(vPoint, 170.0, 0.6) * 0.5 + getAuroraCurtain(vPoint, 262.0, 3.4) * 0.3;
                    color += aurora * darkness;
                }
                color = addDisc(color, vPoint);
                color = mix(color, ridgeColor, getFlock(vPoint) * (1.0 - darkness) * 0.8);
            }
            float dither = (hashPoint(floor(gl_FragCoord.xy)) - 0.5) / 255.0;
            gl_FragColor = vec4(color + dither, 1);
        }
    `,
};

export const CLOUD_SHADER = {
    vertexShader: /* glsl */ `
        ${COMMON_GLSL}
        // The puff's offset from its cloud (xy) and its radius (z).
        attribute vec3 puff;
        // The cloud's clip-space x, and its backdrop baseline, height and opacity.
        attribute vec4 cloud;
        varying vec3 vColor;
        varying vec2 vPoint;
        varying float vHeight, vOpacity;

        void main() {
            float drift = sin(time * 0.06 + cloud.y) * 16.0 - viewYaw * cloud.z;
            vec2 offset = puff.xy + position.xy * vec2(1.2, 0.9) * puff.z;
            vPoint = vec2(cloud.x * backdropTransform.x + offset.x + drift, cloud.y - offset.y);
            vHeight = offset.y / cloud.z;
            vOpacity = cloud.w;
            float light = dot(normal, normalize(vec3(keyDirection.x * 0.6, 0.8, 0.4)));
            vColor = mix(cloudShadeColor, cloudLightColor, smoothstep(-0.6, 0.95, light));
            gl_Position = vec4((vPoint - backdropTransform.zw) / backdropTransform.xy, ${BACKDROP_DEPTH}, 1);
        }
    `,
    fragmentShader: /* glsl */ `
        ${COMMON_GLSL}
        varying vec3 vColor;
        varying vec2 vPoint;
        varying float vHeight, vOpacity;

        void main() {
            vec3 color = mix(getSkyColor(vPoint), vColor, smoothstep(-0.1, 0.6, vHeight) * vOpacity);
            gl_FragColor = vec4(color, smoothstep(0.0, 0.25, vHeight));
        }
    `,
};
