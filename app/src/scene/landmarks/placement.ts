import { Vector3 } from 'three';

import { createRandomGenerator } from '../../domain/random';
import { getPreferredSurface, type LandmarkId } from '../../domain/world/landmarks';
import { isOnGround } from '../../domain/world/slots';
import type { Point, Slot, Surface } from '../../domain/world/types';
import type { Model } from '../geometry/primitives';
import { BASE_HEIGHT, FIRST_MARKER, PAD, getBaseModels } from './bases';
import { CAVE_LANDMARKS } from './cave';
import { FOREST_LANDMARKS } from './forest';
import { HERITAGE_LANDMARKS } from './heritage';
import { LAKE_LANDMARKS } from './lake';
import { MEADOW_LANDMARKS } from './meadow';
import type { Landmark } from './parts';
import { PEAKS_LANDMARKS } from './peaks';
import { SKY_LANDMARKS } from './sky';
import { SNOW_LANDMARKS } from './snow';
import { WATER_LANDMARKS } from './water';

const LANDMARKS: Record<LandmarkId, Landmark> = {
    ...FOREST_LANDMARKS,
    ...LAKE_LANDMARKS,
    ...PEAKS_LANDMARKS,
    ...CAVE_LANDMARKS,
    ...SKY_LANDMARKS,
    ...SNOW_LANDMARKS,
    ...WATER_LANDMARKS,
    ...HERITAGE_LANDMARKS,
    ...MEADOW_LANDMARKS,
};

/** The idle animations of the vertex shader. */
export const MOTIONS = { none: 0, spin: 1, float: 2, fly: 3 } as const;

/** One model in the world. Its point is the origin about which it grows, sways or spins. */
export interface ModelInstance extends Point {
    model: Model;
    yaw: number;
    scale: number;
    motion: keyof typeof MOTIONS;
}

export interface PlacedLandmark {
    slot: Slot;
    /** The middle of the model, to which taps are measured. */
    center: Point;
    instances: ModelInstance[];
}

/** How the landmarks on a tier's ground are drawn. */
interface GroundStyle {
    scale: number;
    hasPads: boolean;
}

const UP = new Vector3(0, 1, 0);
const CENTER_HEIGHT = 0.42;
const HOVER_HEIGHT = 0.55;
const SUMMIT_EMBED_DEPTH = 0.06;
const MARKER_SCALE = 1.15;
const YAW = { min: 0.25, range: 0.3 };
const SCALE_BY_SURFACE: Partial<Record<Surface, number>> = { air: 1.15, summit: 1.1, rock: 0.75 };

function getLift(isAircraft: boolean, hasBase: boolean, slot: Slot): number {
    if (slot.surface === 'summit') {
        return -SUMMIT_EMBED_DEPTH;
    }
    if (isAircraft) {
        return isOnGround(slot) ? HOVER_HEIGHT : 0;
    }
    return hasBase ? BASE_HEIGHT : 0;
}

/** Turns each landmark a little to one side, so that it shows two walls. */
function getYaw(slotIndex: number): number {
    const random = createRandomGenerator(slotIndex);
    return (random() < 0.5 ? -1 : 1) * (YAW.min + random() * YAW.range);
}

export function placeLandmark(
    landmarkId: LandmarkId,
    slot: Slot,
    { scale: groundScale, hasPads }: GroundStyle,
): PlacedLandmark {
    const { model, rotor } = LANDMARKS[landmarkId];
    const preferredSurface = getPreferredSurface(landmarkId);
    const isAircraft = preferredSurface === 'air';
    const scale = SCALE_BY_SURFACE[slot.surface] ?? groundScale;
    const yaw = getYaw(slot.index);
    const bases = getBaseModels(preferredSurface, slot.surface).filter(
        (base) => hasPads || base !== PAD,
    );
    const { x, z } = slot;
    const y = slot.y + getLift(isAircraft, bases.length > 0, slot) * scale;
    const groundMotion = preferredSurface === 'water' ? 'float' : 'none';

    const instances: ModelInstance[] = [
        ...bases.map((base): ModelInstance => ({
            model: base,
            x,
            y: slot.y,
            z,
            yaw,
            scale,
            motion: 'none',
        })),
        { model, x, y, z, yaw, scale, motion: isAircraft ? 'fly' : groundMotion },
    ];
    if (rotor) {
        const hub = new Vector3(...rotor.hub).multiplyScalar(scale).applyAxisAngle(UP, yaw);
        instances.push({
            model: rotor.model,
            x: x + hub.x,
            y: y + hub.y,
            z: z + hub.z,
            yaw,
            scale,
            motion: 'spin',
        });
    }
    return {
        slot,
        center: { x, y: y + CENTER_HEIGHT * scale * (isAircraft ? 1.5 : 1), z },
        instances,
    };
}

export function placeFirstMarker(slot: Slot): PlacedLandmark {
    const { x, y, z } = slot;
    return {
        slot,
        center: { x, y: y + HOVER_HEIGHT + CENTER_HEIGHT, z },
        instances: [
            { model: PAD, x, y, z, yaw: 0, scale: 1, motion: 'none' },
            {
                model: FIRST_MARKER,
                x,
                y: y + BASE_HEIGHT,
                z,
                yaw: 0,
                scale: MARKER_SCALE,
                motion: 'float',
            },
        ],
    };
}
