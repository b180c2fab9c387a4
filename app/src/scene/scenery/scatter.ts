import type { RandomGenerator } from '../../domain/random';
import {
    VIEW_PITCH,
    getGroundDistance,
    isUnderMountain,
    type Cell,
    type Island,
} from '../../domain/world/island';
import type { Point } from '../../domain/world/types';
import { FULL_TURN, createList, getJitter } from '../geometry/math';
import type { TierStyle } from '../terrain/tierStyles';
import { NATURAL_FLORA, type SceneryMix } from './flora';
import { getSceneryType, type SceneryKind } from './sceneryModels';

export interface SceneryItem extends Point {
    kind: SceneryKind;
    yaw: number;
    scale: number;
}

const POSITIONS_PER_CELL = 3;
const POSITION_RADIUS = 0.28;
const SCALE_JITTER = 0.24;
const STRUCTURE_CLEARANCE = 0.45;
const CROP = { probability: 0.45, lavenderShare: 0.6, yaw: -0.9 };

/** The footprint of a landmark, and how much of its base scenery may hide, at scale 1. */
const LANDMARK = { radius: 0.44, visibleHalfWidth: 0.24, hiddenHeight: 0.3 };
const MIN_VISIBLE_SCALE = 0.42;

function pickKind(mix: SceneryMix, random: RandomGenerator): SceneryKind | undefined {
    let remainder = random();
    return (Object.keys(mix) as SceneryKind[]).find((kind) => {
        remainder -= mix[kind] ?? 0;
        return remainder < 0;
    });
}

/** A grove draws a second time when the first draw is not a tree. */
function pickCellKind(
    cell: Cell,
    mix: SceneryMix,
    random: RandomGenerator,
): SceneryKind | undefined {
    const kind = pickKind(mix, random);
    return cell.isGrove && !(kind && getSceneryType(kind).isTree)
        ? (pickKind(mix, random) ?? kind)
        : kind;
}

function scatterCell(cell: Cell, style: TierStyle, random: RandomGenerator): SceneryItem[] {
    const isFarmland = style.flora === NATURAL_FLORA && cell.region === 'meadow' && !cell.isGrove;
    if (isFarmland && random() < CROP.probability) {
        const kind = random() < CROP.lavenderShare ? 'lavender' : 'wheat';
        return [{ kind, x: cell.x, y: cell.y, z: cell.z, yaw: CROP.yaw, scale: 1 }];
    }
    const firstAngle = random() * FULL_TURN;
    const treeScale = cell.isGrove ? style.groveTreeScale : style.treeScale;
    return createList(POSITIONS_PER_CELL, (index): SceneryItem[] => {
        const kind = pickCellKind(cell, style.flora[cell.region], random);
        if (!kind) {
            return [];
        }
        const angle = firstAngle + (index / POSITIONS_PER_CELL) * FULL_TURN;
        const x = cell.x + Math.sin(angle) * POSITION_RADIUS;
        const z = cell.z + Math.cos(angle) * POSITION_RADIUS;
        const scale =
            (getSceneryType(kind).isTree ? treeScale : 1) * (1 + getJitter(random, SCALE_JITTER));
        return [{ kind, x, y: cell.y, z, yaw: random() * FULL_TURN, scale }];
    }).flat();
}

export function scatterScenery(
    island: Island,
    style: TierStyle,
    structurePoints: readonly Point[],
    random: RandomGenerator,
): SceneryItem[] {
    return island.cells
        .filter((cell) => !cell.isWater)
        .flatMap((cell) => {
            const obstacles = structurePoints.filter(
                (point) => Math.abs(point.y - cell.y) < STRUCTURE_CLEARANCE,
            );
            return scatterCell(cell, style, random).filter(
                (item) =>
                    !isUnderMountain(island, item) &&
                    obstacles.every(
                        (point) => getGroundDistance(point, item) > STRUCTURE_CLEARANCE,
                    ),
            );
        });
}

/** Returns the largest scale at which `item` neither touches nor hides `landmark`. */
function getMaxScale(item: SceneryItem, landmark: Point, landmarkScale: number): number {
    const { height, radius } = getSceneryType(item.kind);
    const forwardDistance = item.z - landmark.z;
    const sideGap = Math.abs(item.x - landmark.x) - LANDMARK.visibleHalfWidth * landmarkScale;
    const groundGap = getGroundDistance(item, landmark) - LANDMARK.radius * landmarkScale;
    const touchScale = groundGap / (radius * 0.6);
    if (forwardDistance <= 0) {
        return touchScale;
    }
    const sightHeight =
        landmark.y -
        item.y +
        LANDMARK.hiddenHeight * landmarkScale +
        forwardDistance * Math.tan(VIEW_PITCH);
    return Math.min(touchScale, Math.max(sightHeight / height, sideGap / (radius * 0.8)));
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
            landmarks.filter(({ x }) => Math.abs(x - column) < 1.4);
        landmarksByColumn.set(column, nearby);
        let scale = item.scale;
        for (const landmark of nearby) {
            if (landmark.z < item.z + 1 && landmark.z > item.z - 4) {
                scale = Math.min(scale, getMaxScale(item, landmark, landmarkScale));
            }
        }
        return scale < MIN_VISIBLE_SCALE ? [] : [{ ...item, scale }];
    });
}
