export interface FileChecksum {
    byteCount: number;
    /** Lower-case hexadecimal digest. */
    md5: string;
}

/**
 * Files below one root directory. Every `path` is relative to that root. Writing creates missing
 * parent directories and replaces an existing file.
 */
export interface FileStore {
    /** Returns the absolute URI that images, players and other ports accept. */
    getUri(path: string): string;
    copyFrom(sourceUri: string, path: string): Promise<void>;
    moveFrom(sourceUri: string, path: string): Promise<void>;
    readBytes(path: string): Promise<Uint8Array>;
    writeBytes(path: string, bytes: Uint8Array): Promise<void>;
    hasFile(path: string): Promise<boolean>;
    /** Rejects when `path` does not exist. */
    getChecksum(path: string): Promise<FileChecksum>;
    /** Returns the names of the files directly in `directory`, or none when it does not exist. */
    listFileNames(directory: string): Promise<string[]>;
    /** Does nothing when `path` does not exist. */
    deleteFile(path: string): Promise<void>;
    /** Deletes `directory` with its contents. Does nothing when it does not exist. */
    deleteDirectory(directory: string): Promise<void>;
    /** Deletes everything below the root directory. */
    clear(): Promise<void>;
}
