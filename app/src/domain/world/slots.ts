import { VIEW_PITCH, getViewHeight, isUnderMountain, type Island } from './island';
import { ISLAND_PLANS } from './islandPlans';
import type { Point, Slot } from './types';

/** Bounds the scene's size. A spot that finds no free slot has no landmark. */
export const MAX_SLOT_COUNT = 1200;

/** Air slots in order of use, in island radii: from the centre, and above the highest cell. */
const AIR_OFFSETS = [
    { right: 0.7, up: 0.3 },
    { right: -0.86, up: 0.26 },
    { right: 0.92, up: 0.08 },
    { right: 0.88, up: 0.6 },
    { right: -0.88, up: 0.68 },
    { right: 0.9, up: 0.84 },
    { right: -0.98, up: 0.04 },
    { right: 0.96, up: 0.35 },
    { right: 0.78, up: 0.44 },
    { right: 0.76, up: 0.96 },
    { right: -0.97, up: 0.52 },
    { right: -0.74, up: 0.46 },
    { right: 0.62, up: 1.08 },
    { right: 0.82, up: 0.2 },
];
const AIR_DEPTH_RATIO = -0.35;

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const ROCK_RING = { margin: 0.2, radiusRatio: 1.08, heightRatio: 1.34, areaPerRock: 1 };

type SlotPosition = Omit<Slot, 'index'>;

function getAirSlots({ tier, radius, cells }: Island): SlotPosition[] {
    const top = Math.max(...cells.map((cell) => cell.y));
    return AIR_OFFSETS.slice(0, ISLAND_PLANS[tier].airSlotCount).map(({ right, up }) => ({
        x: right * radius,
        y: top + up * radius,
        z: AIR_DEPTH_RATIO * radius,
        surface: 'air',
        region: 'sky',
    }));
}

/** Returns the slots on and above `island`, ordered by index. */
export function getIslandSlots(island: Island): Slot[] {
    const summitSlots = island.mountains.map(({ x, y, z, height }): SlotPosition => ({
        x,
        y: y + height,
        z,
        surface: 'summit',
        region: 'peaks',
    }));
    const cellSlots = island.cells
        .filter((cell) => !cell.isGrove && !isUnderMountain(island, cell))
        .map(({ x, y, z, isWater, region }): SlotPosition => ({
            x,
            y,
            z,
            surface: isWater ? 'water' : 'land',
            region,
        }));
    return [...getAirSlots(island), ...summitSlots, ...cellSlots].map((slot, index) => ({
        ...slot,
        index,
    }));
}

/** Floating rocks spiral outward around the island, in the plane that faces the default camera. */
function getRockPoint(island: Island, rockIndex: number): Point {
    const innerRadius = island.radius * ROCK_RING.radiusRatio + ROCK_RING.margin;
    const radius = Math.sqrt(innerRadius ** 2 + (rockIndex * ROCK_RING.areaPerRock) / Math.PI);
    const angle = rockIndex * GOLDEN_ANGLE - Math.PI / 4;
    const viewHeight =
        Math.sin(angle) * radius * ROCK_RING.heightRatio + ISLAND_PLANS[island.tier].rockRingLift;
    return {
        x: Math.cos(angle) * radius,
        y: viewHeight * Math.cos(VIEW_PITCH),
        z: -viewHeight * Math.sin(VIEW_PITCH),
    };
}

/** Indexes past the end of `islandSlots` are floating rocks. */
export function getSlot(island: Island, islandSlots: readonly Slot[], index: number): Slot {
    if (index < islandSlots.length) {
        return islandSlots[index];
    }
    const point = getRockPoint(island, index - islandSlots.length);
    return { ...point, index, surface: 'rock', region: null };
}

export function getCentroid(points: readonly Point[]): Point {
    const centroid = { x: 0, y: 0, z: 0 };
    for (const point of points) {
        centroid.x += point.x / points.length;
        centroid.y += point.y / points.length;
        centroid.z += point.z / points.length;
    }
    return centroid;
}

export function getViewDistance(first: Point, second: Point): number {
    return Math.hypot(first.x - second.x, getViewHeight(first) - getViewHeight(second));
}

export function isOnGround({ surface }: Slot): boolean {
    return surface === 'land' || surface === 'water';
}
