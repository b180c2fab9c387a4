import { MathUtils } from 'three';

import type { RandomGenerator } from '../../domain/random';
import { getGroundDistance } from '../../domain/world/island';
import { getCentroid } from '../../domain/world/slots';
import type { Point } from '../../domain/world/types';
import { FULL_TURN, createList, getJitter } from '../geometry/math';
import {
    closeRing,
    triangulateStrip,
    type MeshBuilder,
    type Vertex,
} from '../geometry/MeshBuilder';
import type { Corner } from './topology';

/** The tone of the rock ramp where the cliffs meet the underside. */
export const RIM_BASE_TONE = 0.54;

const RIM_BASE = { drop: 0.45, heightShare: 0.45, jitter: 0.1 };

/** `width` and `depth` are shares of the whole cone; `density` scales the ring's vertex count. */
const RINGS = [
    { width: 0.96, depth: 0.08, density: 4.2, tone: 0.56 },
    { width: 0.83, depth: 0.18, density: 3.4, tone: 0.46 },
    { width: 0.72, depth: 0.31, density: 3.2, tone: 0.38 },
    { width: 0.56, depth: 0.44, density: 2.4, tone: 0.27 },
    { width: 0.36, depth: 0.58, density: 1.3, tone: 0.18 },
    { width: 0.16, depth: 0.75, density: 0.7, tone: 0.09 },
];
const RING_OCCLUSION = 0.14;
const MIN_RING_VERTEX_COUNT = 5;
const RING_JITTER_RATIO = 0.04;

/** The cone leans toward the viewer by this share of the radius, which shows more of it. */
const LEAN_RATIO = 0.42;
const BRIGHTNESS_JITTER = 0.09;

const SPIRE = {
    ringIndex: 3,
    vertexStep: 2,
    inset: 0.16,
    radiusRatio: 0.16,
    lengthRatio: 0.3,
    sideCount: 5,
};

interface Underside {
    /** One vertex per rim corner, where the cliff ends. */
    rimBase: Vertex[];
    tip: Point;
}

function buildRimBase(rim: readonly Corner[], random: RandomGenerator): Vertex[] {
    const heights = rim.map(({ cells }) => Math.min(...cells.map((cell) => cell.y)));
    const lowest = Math.min(...heights);
    return rim.map(({ x, z }, index) => ({
        x,
        y:
            MathUtils.lerp(lowest, heights[index], RIM_BASE.heightShare) -
            RIM_BASE.drop +
            getJitter(random, RIM_BASE.jitter),
        z,
        tone: RIM_BASE_TONE,
        occlusion: 0,
    }));
}

/** Connects `rings`, listed from top to bottom, and closes the last one at `tip`. */
function addTaper(
    builder: MeshBuilder,
    rings: readonly Vertex[][],
    tip: Point,
    random: RandomGenerator,
): void {
    const polylines = [...rings.map(closeRing), [{ ...tip, tone: 0, occlusion: 0 }]];
    for (let index = 1; index < polylines.length; index += 1) {
        for (const triangle of triangulateStrip(polylines[index - 1], polylines[index])) {
            builder.addFace(triangle, 'underside', 1 + getJitter(random, BRIGHTNESS_JITTER));
        }
    }
}

function addSpire(
    builder: MeshBuilder,
    root: Vertex,
    radius: number,
    length: number,
    random: RandomGenerator,
): void {
    const createRing = (ringRadius: number, y: number): Vertex[] =>
        createList(SPIRE.sideCount, (side) => {
            const angle = ((side + getJitter(random, 0.25)) / SPIRE.sideCount) * FULL_TURN;
            return {
                ...root,
                x: root.x + Math.sin(angle) * ringRadius,
                y,
                z: root.z + Math.cos(angle) * ringRadius,
            };
        });
    const rings = [
        createRing(radius, root.y + length * 0.6),
        createRing(radius * 0.65, root.y - length * 0.25),
    ];
    addTaper(builder, rings, { ...root, y: root.y - length }, random);
}

/** Adds the rock cone below one land mass. Its depth is `depthRatio` times the rim's radius. */
export function addUnderside(
    builder: MeshBuilder,
    rim: readonly Corner[],
    depthRatio: number,
    random: RandomGenerator,
): Underside {
    const rimBase = buildRimBase(rim, random);
    const center = getCentroid(rimBase);
    const radius =
        rimBase.reduce((sum, vertex) => sum + getGroundDistance(vertex, center), 0) / rim.length;
    const totalDepth = radius * depthRatio;
    const tip = { x: center.x, y: center.y - totalDepth, z: center.z + radius * LEAN_RATIO };
    const jitter = radius * RING_JITTER_RATIO;

    const rings = RINGS.map(({ width, depth, density, tone }) => {
        const vertexCount = Math.max(
            MIN_RING_VERTEX_COUNT,
            Math.round(Math.sqrt(rim.length) * density),
        );
        return createList(vertexCount, (index): Vertex => {
            const source = rimBase[Math.round((index * rim.length) / vertexCount) % rim.length];
            return {
                x: MathUtils.lerp(center.x, source.x, width) + getJitter(random, jitter),
                y:
                    MathUtils.lerp(center.y, source.y, width) -
                    depth * totalDepth +
                    getJitter(random, jitter),
                z: MathUtils.lerp(tip.z, source.z, width) + getJitter(random, jitter),
                tone,
                occlusion: RING_OCCLUSION,
            };
        });
    });

    addTaper(builder, [rimBase, ...rings], tip, random);

    for (const vertex of rings[SPIRE.ringIndex].filter(
        (_, index) => index % SPIRE.vertexStep === 0,
    )) {
        const root = {
            ...vertex,
            x: MathUtils.lerp(vertex.x, center.x, SPIRE.inset),
            z: MathUtils.lerp(vertex.z, center.z, SPIRE.inset),
        };
        const length = totalDepth * SPIRE.lengthRatio * (0.55 + random() * 0.45);
        addSpire(builder, root, radius * SPIRE.radiusRatio, length, random);
    }
    return { rimBase, tip };
}
