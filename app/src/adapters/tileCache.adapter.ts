import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { yieldToEventLoop } from '../domain/eventLoop';
import { type CachedTileInfo, selectTilesToEvict } from '../domain/map/tileCachePolicy';
import type { TileCache } from '../ports/TileCache';
import { deleteIfExists, listEntries } from './fileEntries';

const ROOT_DIRECTORY_NAME = 'tiles';
/** Holds the instant before which every tile is known to be an image. */
const VALIDATION_MARKER_NAME = 'tiles-validated';
const GREY_TILE_NAME = 'grey-tile.png';
const GREY_TILE_BASE64 =
    'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEXFzc7X3d6+buSjAAAANUlEQVRo3u3KoQEAAAgDoH3u6fqBRgtkkkv1ThAEQRAEQRAEQRAEQRAEQRAEQRAEQRAE4TcMKINCclQBDf0AAAAASUVORK5CYII=';
const DOWNLOAD_TIMEOUT_MS = 10_000;

const SIGNATURE_LENGTH = 3;
/** The first bytes of PNG, JPEG and WebP (RIFF) files. */
const IMAGE_SIGNATURES = [
    [0x89, 0x50, 0x4e],
    [0xff, 0xd8, 0xff],
    [0x52, 0x49, 0x46],
];

/** The files that react-native-maps accesses by itself. */
export interface NativeTileFiles {
    /** Returns a decoded path without a scheme, since Android mishandles `file://` there. */
    getLayerDirectoryPath(directoryName: string): string;
    /** Writes the grey tile unless it exists, and returns its URI. */
    ensureGreyTile(): string;
}

interface TileFile extends CachedTileInfo {
    file: File;
}

function getRootDirectory(): Directory {
    return new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
}

/** On iOS, react-native-maps stores the body of an HTTP error as if it were a tile. */
function isImage(file: File): boolean {
    const handle = file.open();
    try {
        const header = handle.readBytes(SIGNATURE_LENGTH);
        return IMAGE_SIGNATURES.some((signature) =>
            signature.every((byte, index) => header[index] === byte),
        );
    } finally {
        handle.close();
    }
}

/** The file API is synchronous, so this yields to the event loop after each directory. */
async function visitFiles(directory: Directory, visitFile: (file: File) => void): Promise<void> {
    await yieldToEventLoop();
    for (const entry of listEntries(directory)) {
        if (entry instanceof Directory) {
            await visitFiles(entry, visitFile);
        } else {
            visitFile(entry);
        }
    }
}

export const nativeTileFiles: NativeTileFiles = {
    getLayerDirectoryPath(directoryName: string): string {
        const { uri } = new Directory(getRootDirectory(), directoryName);
        return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
    },

    ensureGreyTile(): string {
        const file = new File(Paths.cache, GREY_TILE_NAME);
        if (!file.exists) {
            file.write(GREY_TILE_BASE64, { encoding: 'base64' });
        }
        return file.uri;
    },
};

let downloadCount = 0;

export const tileCache: TileCache = {
    async findTile(path: string): Promise<string | null> {
        const file = new File(getRootDirectory(), path);
        return file.exists && isImage(file) ? file.uri : null;
    },

    async downloadTile(path: string, url: string): Promise<string> {
        const file = new File(getRootDirectory(), path);
        // Android can leave a partial file, which must never be readable under `path`.
        downloadCount += 1;
        const temporaryName = `tile-download-${downloadCount}`;
        try {
            const download = await File.downloadFileAsync(
                url,
                new File(Paths.cache, temporaryName),
                {
                    idempotent: true,
                    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
                },
            );
            if (!isImage(download)) {
                throw new Error('The response body for url is not a PNG, JPEG or WebP image');
            }
            file.parentDirectory.create({ intermediates: true, idempotent: true });
            await download.move(file, { overwrite: true });
            return file.uri;
        } finally {
            deleteIfExists(new File(Paths.cache, temporaryName));
        }
    },

    async getByteCount(): Promise<number> {
        // `Directory.size` would traverse thousands of files on the JavaScript thread.
        const info = await getInfoAsync(getRootDirectory().uri);
        return info.exists ? info.size : 0;
    },

    async prune(maxByteCount: number): Promise<void> {
        const marker = new File(Paths.cache, VALIDATION_MARKER_NAME);
        const validatedUntil = marker.exists ? Number(marker.textSync()) : 0;
        const tiles: TileFile[] = [];
        // The marker's own timestamp has the same clock and precision as those of the tiles.
        marker.write(String(validatedUntil));
        const startedAt = marker.lastModified ?? 0;
        await visitFiles(getRootDirectory(), (file) => {
            const modifiedAt = file.lastModified ?? 0;
            if (modifiedAt < validatedUntil || isImage(file)) {
                tiles.push({ file, modifiedAt, byteCount: file.size });
            } else {
                file.delete();
            }
        });
        selectTilesToEvict(tiles, maxByteCount).forEach(({ file }) => deleteIfExists(file));
        marker.write(String(startedAt));
    },

    async clear(): Promise<void> {
        deleteIfExists(getRootDirectory());
    },
};
