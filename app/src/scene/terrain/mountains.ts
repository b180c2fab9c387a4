import type { RandomGenerator } from '../../domain/random';
import type { Mountain } from '../../domain/world/island';
import type { PaintName } from '../appearance/paints';
import { FULL_TURN, createList, getJitter } from '../geometry/math';
import {
    closeRing,
    triangulateStrip,
    type MeshBuilder,
    type Vertex,
} from '../geometry/MeshBuilder';

const RIDGE_COUNT = 5;

/**
 * From the summit down, as shares of the mountain's height and radius. `paint` covers the slope
 * above the ring. `relief` lowers the gullies between ridges, which makes the snow line zigzag.
 */
const RINGS: { height: number; radius: number; relief: number; paint: PaintName }[] = [
    { height: 0.8, radius: 0.23, relief: 0.03, paint: 'snow' },
    { height: 0.56, radius: 0.5, relief: 0.14, paint: 'snow' },
    { height: 0.33, radius: 0.72, relief: 0.11, paint: 'winterSnow' },
    { height: 0.15, radius: 0.86, relief: 0.06, paint: 'mountain' },
    { height: -0.01, radius: 0.97, relief: 0, paint: 'mountain' },
    { height: -0.25, radius: 0.6, relief: 0, paint: 'mountain' },
];
const GULLY_RADIUS_RATIO = 0.86;

/** Lower peaks that lean on the main one, as shares of its radius and height. */
const SHOULDERS = [
    { x: -0.55, z: 0.16, radius: 0.5, height: 0.58 },
    { x: 0.68, z: 0.22, radius: 0.42, height: 0.46 },
];
const MIN_RADIUS_FOR_SHOULDERS = 1.7;
const JITTER = { angle: 0.13, radius: 0.12, height: 0.04, brightness: 0.04 };

function addPeak(builder: MeshBuilder, mountain: Mountain, random: RandomGenerator): void {
    const firstAngle = random() * FULL_TURN;
    let upperRing: Vertex[] = [
        { x: mountain.x, y: mountain.y + mountain.height, z: mountain.z, tone: 1, occlusion: 0 },
    ];
    for (const { height, radius, relief, paint } of RINGS) {
        const ring = createList(RIDGE_COUNT * 2, (index): Vertex => {
            const isGully = index % 2 === 1;
            const angle =
                firstAngle +
                (index / (RIDGE_COUNT * 2)) * FULL_TURN +
                getJitter(random, JITTER.angle);
            const distance =
                mountain.radius *
                radius *
                (isGully ? GULLY_RADIUS_RATIO : 1) *
                (1 + getJitter(random, JITTER.radius));
            const heightShare = height - (isGully ? relief : 0) - random() * JITTER.height;
            return {
                x: mountain.x + Math.sin(angle) * distance,
                y: mountain.y + mountain.height * heightShare,
                z: mountain.z + Math.cos(angle) * distance,
                tone: Math.max(0, height),
                occlusion: isGully ? 0.15 : 0,
            };
        });
        const lowerRing = closeRing(ring);
        for (const triangle of triangulateStrip(upperRing, lowerRing)) {
            builder.addFace(triangle, paint, 1 + getJitter(random, JITTER.brightness));
        }
        upperRing = lowerRing;
    }
}

export function addMountain(
    builder: MeshBuilder,
    mountain: Mountain,
    random: RandomGenerator,
): void {
    const { x, y, z, radius, height } = mountain;
    addPeak(builder, mountain, random);
    for (const shoulder of radius >= MIN_RADIUS_FOR_SHOULDERS ? SHOULDERS : []) {
        const center = { x: x + shoulder.x * radius, y, z: z + shoulder.z * radius };
        addPeak(
            builder,
            { ...center, radius: radius * shoulder.radius, height: height * shoulder.height },
            random,
        );
    }
}
