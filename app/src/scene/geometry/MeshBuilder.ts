import { BufferAttribute, BufferGeometry } from 'three';

import type { Point } from '../../domain/world/types';
import { PAINT_ROWS, type PaintName } from '../appearance/paints';
import { BYTE_MAX } from '../appearance/palette';

export interface Vertex extends Point {
    /** The position on the paint's colour ramp, from 0 to 1. */
    tone: number;
    /** Ambient occlusion, from 0 (open) to 1. */
    occlusion: number;
}

/** Unindexed triangles. A vertex has 3 positions and 4 paints: row, tone, brightness, occlusion. */
export interface MeshData {
    positions: Float32Array;
    paints: Uint8Array;
}

/** The byte that leaves a face's brightness unchanged. */
export const NEUTRAL_BRIGHTNESS = 128;

/** Collects flat-shaded faces, whose vertices are counter-clockwise as seen from outside. */
export class MeshBuilder {
    private readonly positions: number[] = [];
    private readonly paints: number[] = [];

    /** `vertices` must form a convex polygon. */
    addFace(vertices: readonly Vertex[], paint: PaintName, brightness = 1): void {
        const row = PAINT_ROWS[paint];
        for (let index = 2; index < vertices.length; index += 1) {
            this.addVertex(vertices[0], row, brightness);
            this.addVertex(vertices[index - 1], row, brightness);
            this.addVertex(vertices[index], row, brightness);
        }
    }

    toMeshData(): MeshData {
        return { positions: new Float32Array(this.positions), paints: new Uint8Array(this.paints) };
    }

    private addVertex(vertex: Vertex, row: number, brightness: number): void {
        this.positions.push(vertex.x, vertex.y, vertex.z);
        this.paints.push(
            row,
            vertex.tone * BYTE_MAX,
            brightness * NEUTRAL_BRIGHTNESS,
            vertex.occlusion * BYTE_MAX,
        );
    }
}

export function createGeometry({ positions, paints }: MeshData): BufferGeometry {
    return new BufferGeometry()
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setAttribute('paint', new BufferAttribute(paints, 4));
}

/**
 * Fills the strip between two polylines with triangles, which face the side from which `first`
 * runs left to right above `second`. The polylines may differ in length.
 */
export function triangulateStrip<Item>(first: readonly Item[], second: readonly Item[]): Item[][] {
    const triangles: Item[][] = [];
    let firstIndex = 0;
    let secondIndex = 0;
    while (firstIndex < first.length - 1 || secondIndex < second.length - 1) {
        const firstProgress = (firstIndex + 0.5) / (first.length - 1);
        const secondProgress = (secondIndex + 0.5) / (second.length - 1);
        if (firstProgress < secondProgress) {
            triangles.push([first[firstIndex], second[secondIndex], first[firstIndex + 1]]);
            firstIndex += 1;
        } else {
            triangles.push([first[firstIndex], second[secondIndex], second[secondIndex + 1]]);
            secondIndex += 1;
        }
    }
    return triangles;
}

/** Repeats the first item at the end, which turns a ring into a polyline. */
export function closeRing<Item>(ring: readonly Item[]): Item[] {
    return [...ring, ring[0]];
}
