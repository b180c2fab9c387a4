import { TILE_SIZE } from '../../../../app/src/domain/map/mercator';
import type { Tile } from '../../../../app/src/domain/map/tiles';
import { traceArea, traceIsoline } from './isolines';
import { hashLatticePoint } from './noise';
import type { TerrainPalette } from './palettes';
import {
    CELL_SIZE,
    type Field,
    GRID_SIZE,
    MARGIN_CELL_COUNT,
    sampleTerrainFields,
    TILE_CELL_COUNT,
} from './terrainFields';

const PIXEL_RATIO = 2;
const CONTOUR_INTERVAL = 0.04;
const CONTOURS_PER_INDEX_CONTOUR = 4;

type Context = CanvasRenderingContext2D;

function createContext(size: number): Context {
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    // The tile is read back at once, so a software canvas is faster than a GPU one.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) {
        throw new Error(`Cannot create a 2D canvas context of size ${size}`);
    }
    return context;
}

/** Paints one RGBA colour per grid sample, interpolated in between. */
function drawRaster(context: Context, getColor: (index: number) => number[]): void {
    const raster = createContext(GRID_SIZE);
    const image = raster.createImageData(GRID_SIZE, GRID_SIZE);
    for (let index = 0; index < GRID_SIZE * GRID_SIZE; index++) {
        image.data.set(getColor(index), index * 4);
    }
    raster.putImageData(image, 0, 0);
    const size = GRID_SIZE * CELL_SIZE;
    context.drawImage(raster.canvas, -CELL_SIZE / 2, -CELL_SIZE / 2, size, size);
}

/** The light comes from the north-west, as on printed maps. */
function drawHillshade(context: Context, elevation: Field, palette: TerrainPalette): void {
    drawRaster(context, (index) => {
        const northWest = elevation[index - GRID_SIZE - 1] ?? 0;
        const southEast = elevation[index + GRID_SIZE + 1] ?? 0;
        const shade = Math.tanh((northWest - southEast) * 13);
        return shade > 0 ? [...palette.shadow, shade * 104] : [255, 255, 245, shade * -60];
    });
}

function drawBuildings(context: Context, village: Field, tile: Tile, color: string): void {
    context.fillStyle = color;
    village.forEach((density, index) => {
        const column = index % GRID_SIZE;
        const row = Math.floor(index / GRID_SIZE);
        const getRandom = (seed: number): number =>
            hashLatticePoint(
                tile.x * TILE_CELL_COUNT + column,
                tile.y * TILE_CELL_COUNT + row,
                seed,
            );
        if (getRandom(1) < Math.min(0.26, density * 1.6)) {
            context.save();
            context.translate(column * CELL_SIZE, row * CELL_SIZE);
            context.rotate(0.3 + getRandom(2) * 0.5);
            context.fillRect(-1.5, -1.5, 2.6 + getRandom(3) * 2.4, 2.8);
            context.restore();
        }
    });
}

/** Draws an imaginary landscape that joins up with the neighbouring tiles. */
export function drawTerrainTile(tile: Tile, palette: TerrainPalette): HTMLCanvasElement {
    const { elevation, forest, lake, river, road, trail, village } = sampleTerrainFields(tile);
    const context = createContext(TILE_SIZE * PIXEL_RATIO);
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.translate(-MARGIN_CELL_COUNT * CELL_SIZE, -MARGIN_CELL_COUNT * CELL_SIZE);
    context.lineCap = 'round';

    function fillPath(path: Path2D, color: string): void {
        context.fillStyle = color;
        context.fill(path);
    }

    function strokePath(path: Path2D, color: string, width: number): void {
        context.strokeStyle = color;
        context.lineWidth = width;
        context.stroke(path);
    }

    function strokeCasedPath(path: Path2D, color: string, casingColor: string): void {
        strokePath(path, casingColor, 4.2);
        strokePath(path, color, 2.8);
    }

    drawRaster(context, (index) => {
        const fraction = Math.min(1, elevation[index] * 1.6);
        const color = palette.lowland.map(
            (low, channel) => low + (palette.highland[channel] - low) * fraction,
        );
        return [...color, 255];
    });
    fillPath(traceArea(forest, 0), palette.forest);
    drawHillshade(context, elevation, palette);

    const contourCount = Math.max(...elevation) / CONTOUR_INTERVAL;
    for (let index = 1; index < contourCount; index++) {
        const width = index % CONTOURS_PER_INDEX_CONTOUR === 0 ? 0.95 : 0.45;
        strokePath(traceIsoline(elevation, index * CONTOUR_INTERVAL), palette.contour, width);
    }

    strokePath(traceIsoline(trail, 0, true), palette.trail, 1.1);
    strokeCasedPath(traceIsoline(river, 0), palette.water, palette.shore);
    drawBuildings(context, village, tile, palette.building);
    strokeCasedPath(traceIsoline(road, 0), palette.road, palette.roadCasing);
    fillPath(traceArea(lake, 0), palette.water);
    fillPath(traceArea(lake, 0.06), palette.deepWater);
    strokePath(traceIsoline(lake, 0), palette.shore, 0.9);
    return context.canvas;
}
