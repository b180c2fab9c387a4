import type { FamilyId } from '../../domain/catalog';
import type { RandomGenerator } from '../../domain/random';
import type { Cell } from '../../domain/world/island';
import type { PaintName } from '../appearance/paints';
import { getJitter } from '../geometry/math';
import type { MeshBuilder, Vertex } from '../geometry/MeshBuilder';
import { getOutwardDirection, isDropEdge, type Corner, type Edge } from './topology';

export type GroundPaints = Record<FamilyId, PaintName>;

/** The turf that overhangs a cliff: a light bevel, then a darker side. */
const BEVEL = { reach: 0.08, drop: 0.04, tone: 0.95, occlusion: 0 };
const SKIRT = { reach: 0.07, drop: 0.17, tone: 0.15, occlusion: 0.15 };

const WALL_OCCLUSION = 0.6;
const MIN_OCCLUDING_HEIGHT = 0.2;
const BRIGHTNESS_JITTER = 0.014;

/** Returns a tone from 0 to 1 that varies smoothly over a few cells. */
function getGroundTone(x: number, z: number): number {
    return 0.58 + 0.24 * Math.sin(x * 1.3 + z * 0.7 + 1) + 0.18 * Math.sin(z * 1.9 - x * 0.8);
}

function getCornerVertex({ x, z, cells }: Corner, { y }: Cell): Vertex {
    const isBelowWall = cells.some((cell) => cell.y > y + MIN_OCCLUDING_HEIGHT);
    return { x, y, z, tone: getGroundTone(x, z), occlusion: isBelowWall ? WALL_OCCLUSION : 0 };
}

function getOverhangProfile(corner: Corner, cell: Cell): Vertex[] {
    const outward = getOutwardDirection(corner, cell.y);
    const overhang = [BEVEL, SKIRT].map(({ reach, drop, tone, occlusion }) => ({
        x: corner.x + outward.x * reach,
        y: cell.y - drop,
        z: corner.z + outward.z * reach,
        tone,
        occlusion,
    }));
    return [getCornerVertex(corner, cell), ...overhang];
}

function addOverhang(builder: MeshBuilder, { cell, start, end }: Edge, paint: PaintName): void {
    const left = getOverhangProfile(start, cell);
    const right = getOverhangProfile(end, cell);
    builder.addFace([left[0], left[1], right[1], right[0]], paint);
    builder.addFace([left[1], left[2], right[2], right[1]], paint);
}

export function addPlateaus(
    builder: MeshBuilder,
    edges: readonly Edge[],
    groundPaints: GroundPaints,
    random: RandomGenerator,
): void {
    for (const edge of edges.filter(({ cell }) => !cell.isWater)) {
        const { cell, start, end } = edge;
        const { x, y, z } = cell;
        const paint = groundPaints[cell.region];
        const center = { x, y, z, tone: getGroundTone(x, z), occlusion: 0 };
        builder.addFace(
            [center, getCornerVertex(start, cell), getCornerVertex(end, cell)],
            paint,
            1 + getJitter(random, BRIGHTNESS_JITTER),
        );
        if (isDropEdge(edge)) {
            addOverhang(builder, edge, paint);
        }
    }
}
