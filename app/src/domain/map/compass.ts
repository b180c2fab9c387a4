import { unwrapDegrees } from '../angles';
import { calculateBearingDegrees, calculateDistanceM } from '../geo';
import type { Coordinates } from '../types';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const MIN_ARRIVAL_RADIUS_M = 10;
const MAX_ARRIVAL_RADIUS_M = 30;

type CompassPoint = (typeof COMPASS_POINTS)[number];

interface Guidance {
    distanceM: number;
    /** Degrees clockwise from north. */
    bearingDegrees: number;
    compassPoint: CompassPoint;
    /** `uncertain`: the target lies within a poor fix's error radius, so the bearing means little. */
    proximity: 'distant' | 'uncertain' | 'arrived';
}

function getProximity(distanceM: number, accuracyM: number | null): Guidance['proximity'] {
    const errorRadiusM = Math.max(accuracyM ?? 0, MIN_ARRIVAL_RADIUS_M);
    if (distanceM > errorRadiusM) {
        return 'distant';
    }
    return errorRadiusM <= MAX_ARRIVAL_RADIUS_M ? 'arrived' : 'uncertain';
}

export function calculateGuidance(
    fix: Coordinates & { accuracyM: number | null },
    target: Coordinates,
): Guidance {
    const distanceM = calculateDistanceM(fix, target);
    const bearingDegrees = Math.round(calculateBearingDegrees(fix, target)) % 360;
    const pointIndex = Math.round((bearingDegrees / 360) * COMPASS_POINTS.length);
    return {
        distanceM,
        bearingDegrees,
        compassPoint: COMPASS_POINTS[pointIndex % COMPASS_POINTS.length],
        proximity: getProximity(distanceM, fix.accuracyM),
    };
}

/** Returns the direction of a bearing as an hour from 1 to 12, where 12 is straight ahead. */
export function getClockDirection(bearingDegrees: number, headingDegrees: number): number {
    return Math.round(unwrapDegrees(bearingDegrees - headingDegrees, 180) / 30) || 12;
}
