import { getTilePath } from '../domain/map/tileCachePolicy';
import { getParentTile, getTileUrl, type PositionedTile } from '../domain/map/tiles';
import type { TileSource } from '../domain/map/tileSources/types';
import type { TileCache } from '../ports/TileCache';

/** The native map searches as many lower zoom levels when offline. */
const MAX_ANCESTOR_DEPTH = 3;

export interface TileImage extends PositionedTile {
    uri: string;
}

async function findCachedImage(
    tileCache: TileCache,
    source: TileSource,
    tile: PositionedTile,
    ancestorDepth: number,
): Promise<TileImage | null> {
    const uri = await tileCache.findTile(getTilePath(source, tile));
    if (uri) {
        return { ...tile, uri };
    }
    return ancestorDepth > 0 && tile.z > 0
        ? findCachedImage(tileCache, source, getParentTile(tile), ancestorDepth - 1)
        : null;
}

/**
 * Returns the cached image of `tile`, else downloads it. Offline or after a failed download it
 * returns an enlarged cached ancestor, or `null` when there is none.
 */
export async function loadTileImage(
    tileCache: TileCache,
    source: TileSource,
    tile: PositionedTile,
    isOnline: boolean,
): Promise<TileImage | null> {
    if (isOnline) {
        const path = getTilePath(source, tile);
        const uri =
            (await tileCache.findTile(path)) ??
            (await tileCache.downloadTile(path, getTileUrl(source, tile)).catch(() => null));
        if (uri) {
            return { ...tile, uri };
        }
    }
    return findCachedImage(tileCache, source, tile, MAX_ANCESTOR_DEPTH);
}

/** Returns the distinct images that could be loaded for `tiles`, ancestors first. Never rejects. */
export async function loadTileImages(
    tileCache: TileCache,
    source: TileSource,
    tiles: readonly PositionedTile[],
    isOnline: boolean,
): Promise<TileImage[]> {
    const results = await Promise.all(
        tiles.map((tile) => loadTileImage(tileCache, source, tile, isOnline).catch(() => null)),
    );
    const images = results.filter((image) => image !== null);
    const imagesByUri = new Map(images.map((image) => [image.uri, image]));
    return [...imagesByUri.values()].sort((first, second) => first.z - second.z);
}
