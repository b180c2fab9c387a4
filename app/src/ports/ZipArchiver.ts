export interface ZipEntry {
    name: string;
    /** The declared uncompressed size. */
    byteCount: number;
}

export interface ZipTaskOptions {
    /** Receives a fraction from 0 to 1. */
    onProgress?: (progress: number) => void;
    signal?: AbortSignal;
}

/** Reads and writes ZIP files on disk, without loading their contents into JavaScript. */
export interface ZipArchiver {
    /** Stores each file at the top level, under its own name. `archiveUri` must not exist. */
    createArchive(fileUris: string[], archiveUri: string, options?: ZipTaskOptions): Promise<void>;
    listEntries(archiveUri: string): Promise<ZipEntry[]>;
    /**
     * Extracts only the entries in `entryNames`. A corrupt entry does not fail the call, so the
     * caller must verify each file.
     */
    extractEntries(
        archiveUri: string,
        entryNames: string[],
        directoryUri: string,
        options?: ZipTaskOptions,
    ): Promise<void>;
}
