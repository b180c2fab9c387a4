import { MathUtils } from 'three';

import { findMinimum, getGroundDistance } from '../domain/world/island';
import { getLandmarkId } from '../domain/world/landmarks';
import { getCentroid, getSlot, isOnGround } from '../domain/world/slots';
import type { Point, WorldSlot } from '../domain/world/types';
import type { GroundDisc } from './appearance/groundLight';
import { createList } from './geometry/math';
import { placeFirstMarker, placeLandmark, type PlacedLandmark } from './landmarks/placement';
import type { SceneryItem } from './scenery/scatter';
import { clearSightlines } from './scenery/sightlines';
import { getSceneryType } from './scenery/sceneryModels';
import type { Terrain } from './terrain/terrain';

export interface SpotLandmark extends PlacedLandmark {
    /** Null for the marker of an empty journal. */
    spotId: string | null;
}

/** What the journal's spots add to a terrain. */
interface Population {
    landmarks: SpotLandmark[];
    scenery: SceneryItem[];
    lamps: GroundDisc[];
    occluders: GroundDisc[];
    /** The points that the camera keeps in view besides the terrain's. */
    outline: Point[];
}

/** The camera makes room for this many floating rocks at a time, not for each new one. */
const ROCK_BATCH_SIZE = 8;
const ROCK_MARGIN = { x: 0.3, y: 0.7 };
const TREE_SHADE_RATIO = 1.6;
const LANDMARK_SHADE_RADIUS = 0.85;
const LAMP_RADIUS = 1;

function getLandmarkScale({ slots, style }: Terrain, landmarkCount: number): number {
    const { sparse, dense } = style.landmarkScales;
    return MathUtils.lerp(sparse, dense, Math.sqrt(Math.min(1, landmarkCount / slots.length)));
}

function placeLandmarks(
    { island, slots, style: { hasPads } }: Terrain,
    worldSlots: readonly WorldSlot[],
    scale: number,
): SpotLandmark[] {
    if (worldSlots.length === 0) {
        const landSlots = slots.filter(({ surface }) => surface === 'land');
        const center = getCentroid(landSlots);
        const centralSlot = findMinimum(landSlots, (slot) => getGroundDistance(slot, center));
        return [{ ...placeFirstMarker(centralSlot), spotId: null }];
    }
    return worldSlots.map(({ spotId, activityId, slotIndex }) => ({
        ...placeLandmark(getLandmarkId(activityId), getSlot(island, slots, slotIndex), {
            scale,
            hasPads,
        }),
        spotId,
    }));
}

function getRockOutline({ island, slots }: Terrain, worldSlots: readonly WorldSlot[]): Point[] {
    const slotCount = Math.max(slots.length, ...worldSlots.map(({ slotIndex }) => slotIndex + 1));
    const rockCount = Math.ceil((slotCount - slots.length) / ROCK_BATCH_SIZE) * ROCK_BATCH_SIZE;
    return createList(rockCount, (rockIndex) => {
        const { x, y, z } = getSlot(island, slots, slots.length + rockIndex);
        return { x: x + Math.sign(x) * ROCK_MARGIN.x, y: y + Math.sign(y) * ROCK_MARGIN.y, z };
    });
}

export function populateTerrain(terrain: Terrain, worldSlots: readonly WorldSlot[]): Population {
    const landmarkScale = getLandmarkScale(terrain, worldSlots.length);
    const landmarks = placeLandmarks(terrain, worldSlots, landmarkScale);
    const groundSlots = landmarks.map(({ slot }) => slot).filter(isOnGround);
    const scenery = clearSightlines(terrain.scenery, groundSlots, landmarkScale);
    const createLandmarkDiscs = (radius: number): GroundDisc[] =>
        groundSlots.map(({ x, y, z }) => ({ x, y, z, radius: radius * landmarkScale }));
    const occluders = [
        ...createLandmarkDiscs(LANDMARK_SHADE_RADIUS),
        ...scenery
            .filter(({ kind }) => getSceneryType(kind).isTree)
            .map(({ kind, x, y, z, scale }) => ({
                x,
                y,
                z,
                radius: getSceneryType(kind).radius * scale * TREE_SHADE_RATIO,
            })),
    ];
    return {
        landmarks,
        scenery,
        lamps: createLandmarkDiscs(LAMP_RADIUS),
        occluders,
        outline: getRockOutline(terrain, worldSlots),
    };
}
