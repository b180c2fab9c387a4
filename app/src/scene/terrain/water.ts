import { BufferGeometry, Float32BufferAttribute, MathUtils } from 'three';

import type { RandomGenerator } from '../../domain/random';
import type { Cell } from '../../domain/world/island';
import { createList } from '../geometry/math';
import { triangulateStrip } from '../geometry/MeshBuilder';
import type { Primitive } from '../geometry/primitives';
import { isDropEdge, type Corner, type Direction, type Edge } from './topology';

/** The curve of falling water: how far it has moved forward after each drop. */
const FALL_CURVE = [
    { reach: 0, drop: 0 },
    { reach: 0.12, drop: 0.04 },
    { reach: 0.2, drop: 0.2 },
];
const FALL_REACH = 0.26;

/** An edge faces the viewer if its width is at least this share of its depth. */
const MIN_FALL_SLOPE = 0.6;
const SHORE_SEARCH_RADIUS = 1.6;
const SPRAY = { puffsPerEdge: 3, minRadius: 0.09, radiusRange: 0.08 };

/** Water falls toward the viewer only: into lower water, or off the island. */
function isFallEdge(edge: Edge): boolean {
    const { cell, neighbor, start, end } = edge;
    const facesViewer = end.x - start.x > Math.abs(end.z - start.z) * MIN_FALL_SLOPE;
    return cell.isWater && isDropEdge(edge) && (neighbor?.isWater ?? facesViewer);
}

function isShoreEdge(edge: Edge): boolean {
    return edge.cell.isWater && !edge.neighbor?.isWater && !isFallEdge(edge);
}

function getEdgeDistance({ x, z }: Direction, { start, end }: Edge): number {
    const edgeX = end.x - start.x;
    const edgeZ = end.z - start.z;
    const projection =
        ((x - start.x) * edgeX + (z - start.z) * edgeZ) / (edgeX * edgeX + edgeZ * edgeZ);
    const fraction = MathUtils.clamp(projection, 0, 1);
    return Math.hypot(x - start.x - edgeX * fraction, z - start.z - edgeZ * fraction);
}

/** Each vertex holds its distance from the shore, from which the shader draws depth and foam. */
export function buildWaterGeometry(edges: readonly Edge[]): BufferGeometry {
    const shoreEdges = edges.filter(isShoreEdge);
    const nearbyShores = new Map<Cell, Edge[]>();
    const positions: number[] = [];
    const shoreDistances: number[] = [];

    for (const { cell, start, end } of edges.filter((edge) => edge.cell.isWater)) {
        const shore =
            nearbyShores.get(cell) ??
            shoreEdges.filter(
                (edge) =>
                    edge.cell.y === cell.y && getEdgeDistance(cell, edge) < SHORE_SEARCH_RADIUS,
            );
        nearbyShores.set(cell, shore);
        const middle = { x: (start.x + end.x) / 2, z: (start.z + end.z) / 2 };
        const points = [cell, start, middle, end];
        const distances = points.map((point) =>
            shore.reduce((nearest, edge) => Math.min(nearest, getEdgeDistance(point, edge)), 1),
        );
        for (const index of [0, 1, 2, 0, 2, 3]) {
            positions.push(points[index].x, cell.y, points[index].z);
            shoreDistances.push(distances[index]);
        }
    }
    return new BufferGeometry()
        .setAttribute('position', new Float32BufferAttribute(positions, 3))
        .setAttribute('shoreDistance', new Float32BufferAttribute(shoreDistances, 1));
}

/**
 * Each vertex's `flow` holds the distance fallen, that distance as a share of the fall's length,
 * and 1 if the fall leaves the island, where it fades out over `rimFallLength`.
 */
export function buildWaterfallGeometry(
    edges: readonly Edge[],
    rimFallLength: number,
): BufferGeometry {
    const positions: number[] = [];
    const flows: number[] = [];
    for (const { cell, neighbor, start, end } of edges.filter(isFallEdge)) {
        const length = neighbor ? cell.y - neighbor.y : rimFallLength;
        const curve = [...FALL_CURVE, { reach: FALL_REACH, drop: length }];
        const [left, right] = [start, end].map((corner: Corner) =>
            curve.map((step) => ({ corner, ...step })),
        );
        for (const { corner, reach, drop } of triangulateStrip(right, left).flat()) {
            positions.push(corner.x, cell.y - drop, corner.z + reach);
            flows.push(drop, drop / length, neighbor ? 0 : 1);
        }
    }
    return new BufferGeometry()
        .setAttribute('position', new Float32BufferAttribute(positions, 3))
        .setAttribute('flow', new Float32BufferAttribute(flows, 3));
}

/** Returns puffs of foam where each waterfall lands. */
export function createSpray(edges: readonly Edge[], random: RandomGenerator): Primitive[] {
    return edges.filter(isFallEdge).flatMap(({ neighbor, start, end }) => {
        if (!neighbor) {
            return [];
        }
        return createList(SPRAY.puffsPerEdge, (index): Primitive => {
            const fraction = (index + 0.5) / SPRAY.puffsPerEdge;
            const x = MathUtils.lerp(start.x, end.x, fraction);
            const z = MathUtils.lerp(start.z, end.z, fraction) + FALL_REACH;
            const radius = SPRAY.minRadius + random() * SPRAY.radiusRange;
            return { shape: 'sphere', radius, at: [x, neighbor.y, z], paint: 'foam' };
        });
    });
}
