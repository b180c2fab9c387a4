import type { RandomGenerator } from '../../domain/random';
import {
    getGroundDistance,
    isUnderMountain,
    type Cell,
    type Island,
} from '../../domain/world/island';
import type { Point } from '../../domain/world/types';
import { FULL_TURN, createList, getJitter } from '../geometry/math';
import type { TierStyle } from '../terrain/tierStyles';
import { WATER_FLORA, type SceneryMix } from './flora';
import { getSceneryType, type SceneryKind } from './sceneryModels';

export interface SceneryItem extends Point {
    kind: SceneryKind;
    yaw: number;
    scale: number;
}

const POSITIONS_PER_CELL = 3;
const ANGLE_JITTER = 0.35;
const SCALE_JITTER = 0.24;
const STRUCTURE_CLEARANCE = 0.45;
const CROP = { lavenderShare: 0.6, yaw: -0.9 };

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
    const isFarmland = cell.region === 'meadow' && !cell.isGrove && !cell.isWater;
    if (isFarmland && random() < style.cropProbability) {
        const kind = random() < CROP.lavenderShare ? 'lavender' : 'wheat';
        return [{ kind, x: cell.x, y: cell.y, z: cell.z, yaw: CROP.yaw, scale: 1 }];
    }
    const mix = cell.isWater ? (WATER_FLORA[cell.region] ?? {}) : style.flora[cell.region];
    // The first position is to one side, where an item can stay beside a small landmark.
    const firstAngle =
        (random() < 0.5 ? -0.25 : 0.25) * FULL_TURN + getJitter(random, ANGLE_JITTER);
    const treeScale = cell.isGrove ? style.groveTreeScale : style.treeScale;
    return createList(POSITIONS_PER_CELL, (index): SceneryItem[] => {
        const kind = pickCellKind(cell, mix, random);
        if (!kind) {
            return [];
        }
        const angle = firstAngle + (index / POSITIONS_PER_CELL) * FULL_TURN;
        const x = cell.x + Math.sin(angle) * style.sceneryOffset;
        const z = cell.z + Math.cos(angle) * style.sceneryOffset;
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
    return island.cells.flatMap((cell) => {
        const obstacles = structurePoints.filter(
            (point) => Math.abs(point.y - cell.y) < STRUCTURE_CLEARANCE,
        );
        return scatterCell(cell, style, random).filter(
            (item) =>
                !isUnderMountain(island, item) &&
                obstacles.every((point) => getGroundDistance(point, item) > STRUCTURE_CLEARANCE),
        );
    });
}
