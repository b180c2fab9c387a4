import { TILE_SIZE } from '../../../../app/src/domain/map/mercator';
import type { Tile } from '../../../../app/src/domain/map/tiles';
import { clamp } from '../../../../app/src/domain/numbers';
import { sampleFractalNoise, sampleNoise } from './noise';

export const CELL_SIZE = 4;
/** Samples beyond each tile edge, so that strokes and shading continue across tiles. */
export const MARGIN_CELL_COUNT = 3;
export const TILE_CELL_COUNT = TILE_SIZE / CELL_SIZE;
export const GRID_SIZE = TILE_CELL_COUNT + 2 * MARGIN_CELL_COUNT + 1;

/** Row-major samples on a GRID_SIZE × GRID_SIZE grid. */
export type Field = Float32Array;

interface TerrainFields {
    /** 0 on the valley floor, about 1 on summits. */
    elevation: Field;
    /** Rivers, roads and trails follow the zero isoline of their field. */
    river: Field;
    road: Field;
    trail: Field;
    /** Lakes, forests and villages cover the positive part of their field. */
    lake: Field;
    forest: Field;
    village: Field;
}

function createField(): Field {
    return new Float32Array(GRID_SIZE * GRID_SIZE);
}

/** Feature sizes are fixed in tile units, so every zoom level shows a hiking-scale landscape. */
export function sampleTerrainFields(tile: Tile): TerrainFields {
    const fields: TerrainFields = {
        elevation: createField(),
        river: createField(),
        road: createField(),
        trail: createField(),
        lake: createField(),
        forest: createField(),
        village: createField(),
    };
    for (let index = 0; index < GRID_SIZE * GRID_SIZE; index++) {
        const x = tile.x + ((index % GRID_SIZE) - MARGIN_CELL_COUNT) / TILE_CELL_COUNT;
        const y = tile.y + (Math.floor(index / GRID_SIZE) - MARGIN_CELL_COUNT) / TILE_CELL_COUNT;

        const valley = sampleFractalNoise(x * 0.56 + y * 0.16, y * 0.32, 10, 2);
        const valleyDistance = Math.hypot(valley, 0.07) - 0.07;
        const relief = sampleFractalNoise(x * 2.1, y * 2.1, 20, 4);
        const basin = sampleNoise(x * 0.9, y * 0.9, 30);
        const lake = basin * 0.5 - 0.1 - valleyDistance * 1.3 + relief * 0.05;
        const shoreFactor = clamp(-lake * 7, 0, 1);
        const elevation = valleyDistance * 1.25 + relief * 0.2 * Math.min(1, valleyDistance * 5);
        const woodland = sampleFractalNoise(x * 2.8, y * 2.8, 40, 4);

        fields.elevation[index] = elevation * shoreFactor;
        fields.river[index] = valley + relief * 0.014;
        fields.road[index] = valley - 0.045 - Math.max(0, basin + 0.15) ** 2 * 0.5;
        fields.trail[index] = sampleNoise(x * 0.6, y * 0.6, 50) + relief * 0.07;
        fields.lake[index] = lake;
        fields.forest[index] = woodland * 0.5 + 0.25 - Math.abs(elevation - 0.22) * 1.7;
        fields.village[index] =
            sampleNoise(x * 1.5, y * 1.5, 60) - 0.12 - Math.abs(fields.road[index] - 0.012) * 8;
    }
    return fields;
}
