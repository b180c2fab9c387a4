import { VIEW_PITCH, getGroundDistance } from '../../domain/world/island';
import type { Point } from '../../domain/world/types';
import type { SceneryItem } from './scatter';
import { getSceneryType } from './sceneryModels';

/** The footprint of a landmark, and how much of its base scenery may hide, at scale 1. */
const LANDMARK = { radius: 0.44, visibleHalfWidth: 0.3, hiddenHeight: 0.14 };
const MIN_VISIBLE_SCALE = 0.42;

/** The share of an item's radius that must clear a landmark's footprint. */
const SOLID_RADIUS_SHARE = 0.7;

/** Landmarks farther from an item than this many cells cannot be touched or hidden by it. */
const REACH = { sideways: 1.5, behind: 4.5, inFront: 1.2 };

/** Returns the largest scale at which `item` neither touches nor hides `landmark`. */
function getMaxScale(item: SceneryItem, landmark: Point, landmarkScale: number): number {
    const { height, radius } = getSceneryType(item.kind);
    const forwardDistance = item.z - landmark.z;
    const sideGap = Math.abs(item.x - landmark.x) - LANDMARK.visibleHalfWidth * landmarkScale;
    const groundGap = getGroundDistance(item, landmark) - LANDMARK.radius * landmarkScale;
    const touchScale = groundGap / (radius * SOLID_RADIUS_SHARE);
    if (forwardDistance <= 0) {
        return touchScale;
    }
    const sightHeight =
        landmark.y -
        item.y +
        LANDMARK.hiddenHeight * landmarkScale +
        forwardDistance * Math.tan(VIEW_PITCH);
    return Math.min(touchScale, Math.max(sightHeight / height, sideGap / radius));
}

/** Shrinks or drops the items that stand on a landmark or between it and the default camera. */
export function clearSightlines(
    items: readonly SceneryItem[],
    landmarks: readonly Point[],
    landmarkScale: number,
): SceneryItem[] {
    const landmarksByColumn = new Map<number, Point[]>();
    return items.flatMap((item) => {
        if (item.kind === 'vine') {
            return [item];
        }
        const column = Math.round(item.x);
        const nearby =
            landmarksByColumn.get(column) ??
            landmarks.filter(({ x }) => Math.abs(x - column) < REACH.sideways);
        landmarksByColumn.set(column, nearby);
        let scale = item.scale;
        for (const landmark of nearby) {
            if (landmark.z < item.z + REACH.inFront && landmark.z > item.z - REACH.behind) {
                scale = Math.min(scale, getMaxScale(item, landmark, landmarkScale));
            }
        }
        return scale < MIN_VISIBLE_SCALE ? [] : [{ ...item, scale }];
    });
}
