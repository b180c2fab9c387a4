import { MathUtils } from 'three';

import type { FamilyId } from '../../domain/catalog';
import type { RandomGenerator } from '../../domain/random';
import { createList, getJitter } from '../geometry/math';
import type { SceneryItem } from '../scenery/scatter';
import { isDropEdge, type Edge } from './topology';

const BARE_REGIONS: readonly FamilyId[] = ['snow', 'cave'];
const MIN_WALL_HEIGHT = 0.9;
const VINE_PROBABILITY = 0.2;
const STRAND = { count: 3, wallOffset: 0.11, minScale: 0.45, scaleRange: 0.75 };

function canAttachVines(edge: Edge): boolean {
    const { cell, neighbor, start, end } = edge;
    return (
        isDropEdge(edge) &&
        end.x > start.x &&
        !cell.isWater &&
        !BARE_REGIONS.includes(cell.region) &&
        (!neighbor || cell.y - neighbor.y > MIN_WALL_HEIGHT)
    );
}

/** Hangs groups of vines from the tall cliffs that face the viewer. */
export function scatterVines(
    edges: readonly Edge[],
    scale: number,
    random: RandomGenerator,
): SceneryItem[] {
    return edges
        .filter((edge) => canAttachVines(edge) && random() < VINE_PROBABILITY)
        .flatMap(({ cell, start, end }) => {
            const yaw = Math.atan2(start.z - end.z, end.x - start.x);
            return createList(STRAND.count, (index): SceneryItem => {
                const fraction = (index + 1) / (STRAND.count + 1);
                return {
                    kind: 'vine',
                    x: MathUtils.lerp(start.x, end.x, fraction) + Math.sin(yaw) * STRAND.wallOffset,
                    y: cell.y,
                    z: MathUtils.lerp(start.z, end.z, fraction) + Math.cos(yaw) * STRAND.wallOffset,
                    yaw: yaw + getJitter(random, 0.5),
                    scale: scale * (STRAND.minScale + random() * STRAND.scaleRange),
                };
            });
        });
}
