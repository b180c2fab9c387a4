import { VIEW_PITCH, findMinimum, getViewHeight, isUnderMountain, type Island } from './island';
import { ISLAND_PLANS } from './islandPlans';
import type { Point, Slot } from './types';

/** Bounds the scene's size. A spot that finds no free slot has no landmark. */
export const MAX_SLOT_COUNT = 1200;

/** Air slots in order of use, in island radii: from the centre, and above the highest cell. */
const AIR_OFFSETS = [
    { right: 0.68, up: 0.3 },
    { right: -0.82, up: 0.4 },
    { right: 0.9, up: 0.1 },
    { right: -0.55, up: 0.62 },
    { right: 0.55, up: 0.66 },
    { right: 0.88, up: 0.52 },
    { right: -0.88, up: 0.72 },
    { right: -0.98, up: 0.14 },
    { right: 0.8, up: 0.78 },
    { right: 1, up: 0.32 },
    { right: -1, up: 0.54 },
    { right: 0.72, up: 0.52 },
    { right: -0.72, up: 0.86 },
    { right: 0.98, up: 0.7 },
    { right: -0.98, up: 0.32 },
    { right: 0.64, up: 0.9 },
];
const AIR_DEPTH_RATIO = -0.35;

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const ROCK_RING = { margin: 0.7, radiusRatio: 1.06, heightRatio: 1.32, areaPerRock: 1.9 };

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
function getRockPoint(islandRadius: number, rockIndex: number): Point {
    const innerRadius = islandRadius * ROCK_RING.radiusRatio + ROCK_RING.margin;
    const radius = Math.sqrt(innerRadius ** 2 + (rockIndex * ROCK_RING.areaPerRock) / Math.PI);
    const angle = rockIndex * GOLDEN_ANGLE - Math.PI / 4;
    const viewHeight = Math.sin(angle) * radius * ROCK_RING.heightRatio;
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
    const point = getRockPoint(island.radius, index - islandSlots.length);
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

/** Orders `slots` from the most central one, each next slot being the farthest on screen. */
export function rankSlots(slots: readonly Slot[]): Slot[] {
    const centroid = getCentroid(slots);
    let candidates = slots.map((slot) => ({ slot, clearance: Infinity }));
    const ranked: Slot[] = [];
    while (candidates.length > 0) {
        const best = findMinimum(candidates, ({ slot, clearance }) =>
            ranked.length === 0 ? getViewDistance(slot, centroid) : -clearance,
        );
        ranked.push(best.slot);
        candidates = candidates.filter((candidate) => candidate !== best);
        for (const candidate of candidates) {
            const distance = getViewDistance(candidate.slot, best.slot);
            candidate.clearance = Math.min(candidate.clearance, distance);
        }
    }
    return ranked;
}
