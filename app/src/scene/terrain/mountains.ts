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
    { height: 0.78, radius: 0.22, relief: 0.03, paint: 'snow' },
    { height: 0.6, radius: 0.47, relief: 0.13, paint: 'snow' },
    { height: 0.33, radius: 0.74, relief: 0.1, paint: 'winterSnow' },
    { height: 0, radius: 1.04, relief: 0, paint: 'mountain' },
    { height: -0.25, radius: 0.6, relief: 0, paint: 'mountain' },
];
const GULLY_RADIUS_RATIO = 0.84;
const JITTER = { angle: 0.13, radius: 0.12, height: 0.04, brightness: 0.04 };

export function addMountain(
    builder: MeshBuilder,
    mountain: Mountain,
    random: RandomGenerator,
): void {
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
