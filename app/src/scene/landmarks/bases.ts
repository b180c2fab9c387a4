import type { Surface } from '../../domain/world/types';
import type { Model } from '../geometry/primitives';

/** The height above its slot at which a landmark stands on a pad, pond or deck. */
export const BASE_HEIGHT = 0.05;

export const PAD: Model = [
    {
        shape: 'cylinder',
        radius: 0.48,
        topRadius: 0.45,
        height: BASE_HEIGHT,
        sides: 9,
        paint: 'pad',
    },
];

const POND: Model = [
    ...PAD,
    {
        shape: 'cone',
        radius: 0.41,
        height: 0.004,
        sides: 9,
        at: [0, BASE_HEIGHT + 0.008, 0],
        paint: 'water',
        tones: [0.2, 0.9],
    },
];

const CAIRN: Model = [
    {
        shape: 'sphere',
        radius: 0.28,
        roughness: 0.15,
        scale: [1, 0.6, 1],
        at: [0, 0.12, 0],
        paint: 'stone',
    },
    {
        shape: 'sphere',
        radius: 0.17,
        roughness: 0.15,
        scale: [1, 0.7, 1],
        at: [0, 0.32, 0],
        paint: 'stone',
    },
];

const DECK: Model = [
    { shape: 'cylinder', radius: 0.46, height: BASE_HEIGHT, sides: 8, paint: 'wood' },
];

const FLOATING_ROCK: Model = [
    {
        shape: 'lathe',
        profile: [
            [0, -0.78],
            [0.3, -0.42],
            [0.52, -0.1],
        ],
        sides: 7,
        paint: 'underside',
        tones: [0.1, 0.68],
    },
    {
        shape: 'lathe',
        profile: [
            [0.57, -0.12],
            [0.55, 0],
        ],
        sides: 7,
        paint: 'grass',
    },
];

const LAND_BASES: Partial<Record<Surface, Model[]>> = { water: [POND], summit: [PAD, CAIRN] };

/** The pin that stands on the island while the journal has no spot. */
export const FIRST_MARKER: Model = [
    {
        shape: 'lathe',
        profile: [
            [0, 0],
            [0.24, 0.42],
            [0.35, 0.68],
            [0.33, 0.88],
            [0.2, 1.05],
            [0, 1.11],
        ],
        sides: 10,
        scale: [1, 1, 0.7],
        paint: 'raspberry',
    },
    {
        shape: 'cylinder',
        radius: 0.14,
        height: 0.1,
        sides: 12,
        at: [0, 0.82, 0.16],
        rotation: [78, 0, 0],
        paint: 'foam',
    },
];

/** Returns what lets a landmark made for `preferredSurface` stand on a slot of `slotSurface`. */
export function getBaseModels(preferredSurface: Surface, slotSurface: Surface): Model[] {
    if (preferredSurface === 'air' || slotSurface === 'summit') {
        return [];
    }
    if (slotSurface === 'water') {
        return preferredSurface === 'water' ? [] : [DECK];
    }
    const bases = LAND_BASES[preferredSurface] ?? [PAD];
    return slotSurface === 'rock' ? [FLOATING_ROCK, ...bases] : bases;
}
