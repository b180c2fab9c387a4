import { PlaneGeometry, type BufferGeometry } from 'three';

import { createRandomGenerator } from '../../domain/random';
import type { Season } from '../../domain/season';
import type { Point } from '../../domain/world/types';
import { parseColor } from '../appearance/palette';
import { createList, getJitter } from '../geometry/math';
import type { SceneryItem } from '../scenery/scatter';
import { getSceneryType } from '../scenery/sceneryModels';
import type { Terrain } from '../terrain/terrain';
import { createInstancedGeometry } from './instancing';

/** A quad that faces the camera and moves up to `driftAmplitude` from its point. */
interface Sprite extends Point {
    radius: number;
    color: number;
    driftAmplitude: number;
}

const SPRITE_SEED = 3;

const LANDMARK_HALO = { radius: 0.6, color: 0x281804, driftAmplitude: 0 };
const LANTERN_HALO = { radius: 0.7, color: 0xc89c48, driftAmplitude: 0 };
const FIREFLY = { radius: 0.17, driftAmplitude: 0.45 };
const FIREFLY_COLORS = [0xf4ffa8, 0x8cf5cc];
const FIREFLY_HEIGHT = { min: 0.8, range: 2.2 };

/** Petals, seeds, leaves and snowflakes. `radius` is in island radii. */
const PARTICLES: Record<
    Season,
    { count: number; radius: number; aspectRatio: number; colors: number[] }
> = {
    spring: { count: 120, radius: 0.018, aspectRatio: 0.6, colors: [0xffcfe0, 0xfff0f4, 0xf7a8c6] },
    summer: { count: 24, radius: 0.004, aspectRatio: 1, colors: [0xfffbe0] },
    autumn: { count: 100, radius: 0.02, aspectRatio: 0.5, colors: [0xe0702a, 0xffa23e, 0xffcc50] },
    winter: { count: 170, radius: 0.01, aspectRatio: 1, colors: [0xffffff] },
};
const PARTICLE_SPREAD = 1.1;
const PARTICLE_DRIFT_AMPLITUDE = 0.05;

function buildSpriteGeometry(sprites: readonly Sprite[], aspectRatio: number): BufferGeometry {
    return createInstancedGeometry(new PlaneGeometry(2 * aspectRatio, 2), {
        sprite: sprites.map(({ x, y, z, radius }) => [x, y, z, radius]),
        tint: sprites.map(({ color, driftAmplitude }) => [
            ...parseColor(color).toArray(),
            driftAmplitude,
        ]),
    });
}

function createFireflies({ island, style }: Terrain): Sprite[] {
    const random = createRandomGenerator(SPRITE_SEED);
    return createList(style.fireflyCount, (index) => {
        const { x, y, z } = island.cells[Math.floor(random() * island.cells.length)];
        const color = FIREFLY_COLORS[index % FIREFLY_COLORS.length];
        return {
            ...FIREFLY,
            color,
            x,
            y: y + FIREFLY_HEIGHT.min + random() * FIREFLY_HEIGHT.range,
            z,
        };
    });
}

function createSceneryHalos(scenery: readonly SceneryItem[]): Sprite[] {
    return scenery.flatMap(({ kind, x, y, z, scale }) => {
        const { haloColor, height } = getSceneryType(kind);
        const radius = height * scale;
        return haloColor
            ? [{ x, y: y + radius * 0.65, z, radius, color: haloColor, driftAmplitude: 0 }]
            : [];
    });
}

export function buildHaloGeometry(
    terrain: Terrain,
    landmarkCenters: readonly Point[],
    scenery: readonly SceneryItem[],
): BufferGeometry {
    return buildSpriteGeometry(
        [
            ...landmarkCenters.map((center) => ({ ...center, ...LANDMARK_HALO })),
            ...terrain.lanterns.map((lantern) => ({ ...lantern, ...LANTERN_HALO })),
            ...createSceneryHalos(scenery),
            ...createFireflies(terrain),
        ],
        1,
    );
}

export function buildParticleGeometry(season: Season): BufferGeometry {
    const { count, radius, aspectRatio, colors } = PARTICLES[season];
    const random = createRandomGenerator(SPRITE_SEED);
    const particles = createList(count, (index) => ({
        x: getJitter(random, PARTICLE_SPREAD),
        y: random(),
        z: getJitter(random, PARTICLE_SPREAD),
        radius: radius * (1 + getJitter(random, 0.35)),
        color: colors[index % colors.length],
        driftAmplitude: PARTICLE_DRIFT_AMPLITUDE,
    }));
    return buildSpriteGeometry(particles, aspectRatio);
}
