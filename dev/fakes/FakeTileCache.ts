import { type CachedTileInfo, selectTilesToEvict } from '../../app/src/domain/map/tileCachePolicy';
import type { TileCache } from '../../app/src/ports/TileCache';

/** The size of a typical topographic tile. */
const TILE_BYTE_COUNT = 40_000;

type TileLoader = (path: string, url: string) => Promise<string>;

interface StoredTile extends CachedTileInfo {
    path: string;
    uri: string;
}

export class FakeTileCache implements TileCache {
    readonly requestedUrls: string[] = [];
    private readonly tiles = new Map<string, StoredTile>();

    /** `loadTile` replaces the download and returns the image URI to store. */
    constructor(private readonly loadTile: TileLoader = async (path) => `file:///tiles/${path}`) {}

    async findTile(path: string): Promise<string | null> {
        return this.tiles.get(path)?.uri ?? null;
    }

    async downloadTile(path: string, url: string): Promise<string> {
        const requestCount = this.requestedUrls.push(url);
        const uri = await this.loadTile(path, url);
        this.tiles.set(path, { path, uri, byteCount: TILE_BYTE_COUNT, modifiedAt: requestCount });
        return uri;
    }

    async getByteCount(): Promise<number> {
        return this.tiles.size * TILE_BYTE_COUNT;
    }

    async prune(maxByteCount: number): Promise<void> {
        for (const { path } of selectTilesToEvict([...this.tiles.values()], maxByteCount)) {
            this.tiles.delete(path);
        }
    }

    async clear(): Promise<void> {
        this.tiles.clear();
    }
}
