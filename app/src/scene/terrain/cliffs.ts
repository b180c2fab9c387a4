import { MathUtils } from 'three';

import type { RandomGenerator } from '../../domain/random';
import { getJitter } from '../geometry/math';
import { triangulateStrip, type MeshBuilder, type Vertex } from '../geometry/MeshBuilder';
import { isDropEdge, type Corner, type Edge } from './topology';
import { RIM_BASE_TONE } from './underside';

const STRATUM = { height: 0.46, clearance: 0.2, jitter: 0.075, toneContrast: 0.055 };
const BRIGHTNESS_JITTER = 0.04;
const TOP_OCCLUSION = 0.4;
const FOOT_OCCLUSION = 0.45;

/**
 * Returns the vertices of `corner` from top to bottom: one at each adjacent cell's height and one
 * per rock stratum between. The walls that meet at a corner share them, which leaves no gaps.
 */
function buildColumn(
    corner: Corner,
    rimBase: Vertex | undefined,
    islandTop: number,
    random: RandomGenerator,
): Vertex[] {
    const getTone = (y: number, offset: number): number =>
        MathUtils.clamp(
            MathUtils.lerp(RIM_BASE_TONE + 0.06, 0.98, y / islandTop) + offset,
            RIM_BASE_TONE - 0.05,
            1,
        );
    const column = [...new Set(corner.cells.map((cell) => cell.y))].map((y): Vertex => ({
        x: corner.x,
        y,
        z: corner.z,
        tone: getTone(y, 0),
        occlusion: 0,
    }));
    if (rimBase) {
        column.push(rimBase);
    }
    const heights = column.map((vertex) => vertex.y);
    const lastStratum = Math.max(...heights) / STRATUM.height;
    for (
        let stratum = Math.ceil(Math.min(...heights) / STRATUM.height);
        stratum < lastStratum;
        stratum += 1
    ) {
        const y = stratum * STRATUM.height;
        if (heights.every((height) => Math.abs(height - y) > STRATUM.clearance)) {
            column.push({
                x: corner.x + getJitter(random, STRATUM.jitter),
                y: y + getJitter(random, STRATUM.jitter),
                z: corner.z + getJitter(random, STRATUM.jitter),
                tone: getTone(y, stratum % 2 === 0 ? STRATUM.toneContrast : -STRATUM.toneContrast),
                occlusion: 0,
            });
        }
    }
    return column.sort((first, second) => second.y - first.y);
}

/** Cuts the part of `column` that borders the wall of `edge`, and shades its top and foot. */
function getWallSide(column: readonly Vertex[], { cell, neighbor }: Edge): Vertex[] {
    const foot = neighbor?.y ?? -Infinity;
    return column
        .filter(({ y }) => y <= cell.y && y >= foot)
        .map(({ x, y, z, tone }) => ({
            x,
            y,
            z,
            tone: neighbor?.region === 'cave' ? MathUtils.inverseLerp(foot, cell.y, y) : tone,
            occlusion: (y === cell.y ? TOP_OCCLUSION : 0) + (y === foot ? FOOT_OCCLUSION : 0),
        }));
}

/** `rimBases` holds, for each rim corner, the vertex where its cliff meets the underside. */
export function addCliffs(
    builder: MeshBuilder,
    edges: readonly Edge[],
    rimBases: ReadonlyMap<Corner, Vertex>,
    random: RandomGenerator,
): void {
    const dropEdges = edges.filter(isDropEdge);
    const islandTop = Math.max(...dropEdges.map(({ cell }) => cell.y));
    const columns = new Map<Corner, Vertex[]>();

    function getColumn(corner: Corner): Vertex[] {
        const column =
            columns.get(corner) ?? buildColumn(corner, rimBases.get(corner), islandTop, random);
        columns.set(corner, column);
        return column;
    }

    for (const edge of dropEdges) {
        const left = getWallSide(getColumn(edge.start), edge);
        const right = getWallSide(getColumn(edge.end), edge);
        const paint = edge.neighbor?.region === 'cave' ? 'caveRock' : 'rock';
        for (const triangle of triangulateStrip(right, left)) {
            builder.addFace(triangle, paint, 1 + getJitter(random, BRIGHTNESS_JITTER));
        }
    }
}
