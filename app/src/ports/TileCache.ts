/** Map tiles on disk, shared with the native map. Each `path` comes from `getTilePath`. */
export interface TileCache {
    /** Returns the image URI of a cached tile, or `null`. Makes no request. */
    findTile(path: string): Promise<string | null>;
    /** Stores `url` at `path` and returns its image URI. Rejects when no image arrives. */
    downloadTile(path: string, url: string): Promise<string>;
    getByteCount(): Promise<number>;
    /** Deletes the oldest tiles until at most `maxByteCount` remain. */
    prune(maxByteCount: number): Promise<void>;
    clear(): Promise<void>;
}
