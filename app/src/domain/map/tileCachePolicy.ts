import { hashString } from '../random';
import type { Tile } from './tiles';
import type { TileSource } from './tileSources/types';

export const TILE_CACHE_LIMIT_BYTES = 500_000_000;
/**
 * The native map writes tiles without telling the app, so the cache is pruned periodically, to a
 * size that leaves 1 MB (a screen of tiles) for each viewport until the next pruning.
 */
export const VIEWPORTS_PER_PRUNING = 50;
export const PRUNED_CACHE_BYTES = TILE_CACHE_LIMIT_BYTES - VIEWPORTS_PER_PRUNING * 1_000_000;

export interface CachedTileInfo {
    byteCount: number;
    modifiedAt: number;
}

/** The URL hash keeps the tiles of a replaced source from appearing under the new credit. */
export function getLayerDirectoryName({ id, urlTemplate }: TileSource): string {
    return `${id}-${hashString(urlTemplate).toString(36)}`;
}

/** Returns the path below the cache root, in the layout that react-native-maps uses. */
export function getTilePath(source: TileSource, { z, x, y }: Tile): string {
    return `${getLayerDirectoryName(source)}/${z}/${x}/${y}`;
}

/** Returns the oldest of `tiles`, so that the remaining ones total at most `maxByteCount`. */
export function selectTilesToEvict<Entry extends CachedTileInfo>(
    tiles: readonly Entry[],
    maxByteCount: number,
): Entry[] {
    let totalByteCount = 0;
    return [...tiles]
        .sort((first, second) => second.modifiedAt - first.modifiedAt)
        .filter((tile) => {
            totalByteCount += tile.byteCount;
            return totalByteCount > maxByteCount;
        });
}
