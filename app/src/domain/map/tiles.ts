import { getWorldSize, projectPosition, TILE_SIZE } from './mercator';
import type { TileSource } from './tileSources/types';
import { getZoomLevel, type MapSize, type Viewport } from './viewport';

/** Width of the EPSG:3857 plane in meters. */
const PROJECTED_WORLD_WIDTH_M = 2 * Math.PI * 6_378_137;

export interface Tile {
    z: number;
    x: number;
    y: number;
}

/** A tile and its frame within a map view, in dp. */
export interface PositionedTile extends Tile {
    left: number;
    top: number;
    size: number;
}

export function getTileUrl({ urlTemplate }: TileSource, { z, x, y }: Tile): string {
    const toMeters = (index: number): string =>
        ((index / 2 ** z - 0.5) * PROJECTED_WORLD_WIDTH_M).toFixed(4);
    const values: Record<string, number | string> = {
        z,
        x,
        y,
        width: TILE_SIZE,
        height: TILE_SIZE,
        minX: toMeters(x),
        maxX: toMeters(x + 1),
        minY: toMeters(2 ** z - y - 1),
        maxY: toMeters(2 ** z - y),
    };
    return urlTemplate.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
}

/** Returns exactly the tiles of `source` that a view of `size` shows at `viewport`. */
export function getVisibleTiles(
    source: TileSource,
    viewport: Viewport,
    size: MapSize,
): PositionedTile[] {
    const z = Math.min(getZoomLevel(viewport.zoom), source.maxNativeZoom);
    const tileCount = 2 ** z;
    const worldSize = getWorldSize(viewport.zoom);
    const tileSize = worldSize / tileCount;
    const center = projectPosition(viewport);
    // Integer offsets prevent hairline gaps between tiles.
    const left = Math.round(center.x * worldSize - size.width / 2);
    const top = Math.round(center.y * worldSize - size.height / 2);
    const endRow = Math.min(tileCount, (top + size.height) / tileSize);
    const endColumn = (left + size.width) / tileSize;

    const tiles: PositionedTile[] = [];
    for (let y = Math.max(0, Math.floor(top / tileSize)); y < endRow; y += 1) {
        for (let column = Math.floor(left / tileSize); column < endColumn; column += 1) {
            const x = ((column % tileCount) + tileCount) % tileCount;
            tiles.push({
                z,
                x,
                y,
                left: column * tileSize - left,
                top: y * tileSize - top,
                size: tileSize,
            });
        }
    }
    return tiles;
}

/** Returns the tile one zoom level lower that contains `tile`, enlarged to line up with it. */
export function getParentTile({ z, x, y, left, top, size }: PositionedTile): PositionedTile {
    return {
        z: z - 1,
        x: Math.floor(x / 2),
        y: Math.floor(y / 2),
        left: left - (x % 2) * size,
        top: top - (y % 2) * size,
        size: size * 2,
    };
}
