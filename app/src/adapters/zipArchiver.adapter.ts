import {
    ErrorCodes,
    listContents,
    NO_COMPRESSION,
    subscribe,
    unzip,
    zip,
} from 'react-native-zip-archive';

import type { ZipArchiver, ZipEntry, ZipTaskOptions } from '../ports/ZipArchiver';

/** The library emits one event at the start and one at the end, besides one per file. */
const BOUNDARY_EVENT_COUNT = 2;

/** The library removes the scheme of a URI but does not decode it. */
function toPath(uri: string): string {
    return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** iOS has an error code for a CRC mismatch. Android reports it only in zip4j's message. */
function isChecksumError(error: unknown): boolean {
    const { code, message } = error as { code?: string; message: string };
    return code === ErrorCodes.CORRUPT_ARCHIVE || message.includes('crc verification failed');
}

/** The library stops at the first corrupt entry, so the list is bisected to reach the others. */
async function unzipIntactEntries(
    archivePath: string,
    directoryPath: string,
    entries: string[],
    signal?: AbortSignal,
): Promise<void> {
    try {
        await unzip(archivePath, directoryPath, { entries, signal });
    } catch (error) {
        if (!isChecksumError(error)) {
            throw error;
        }
        if (entries.length > 1) {
            const middleIndex = Math.floor(entries.length / 2);
            for (const half of [entries.slice(0, middleIndex), entries.slice(middleIndex)]) {
                await unzipIntactEntries(archivePath, directoryPath, half, signal);
            }
        }
    }
}

export const zipArchiver: ZipArchiver = {
    async createArchive(
        fileUris: string[],
        archiveUri: string,
        { onProgress, signal }: ZipTaskOptions = {},
    ): Promise<void> {
        // For a list of files, Android reports 100% after each one, so the events are counted.
        let eventCount = 0;
        const subscription = subscribe(() => {
            eventCount += 1;
            onProgress?.(Math.min(1, eventCount / (fileUris.length + BOUNDARY_EVENT_COUNT)));
        });
        try {
            // Photos and videos are already compressed.
            await zip(fileUris.map(toPath), toPath(archiveUri), {
                compressionLevel: NO_COMPRESSION,
                signal,
            });
        } finally {
            subscription.remove();
        }
    },

    async listEntries(archiveUri: string): Promise<ZipEntry[]> {
        const entries = await listContents(toPath(archiveUri));
        return entries.map((entry) => ({ name: entry.path, byteCount: entry.size }));
    },

    async extractEntries(
        archiveUri: string,
        entryNames: string[],
        directoryUri: string,
        { onProgress, signal }: ZipTaskOptions = {},
    ): Promise<void> {
        if (entryNames.length === 0) {
            return;
        }
        const subscription = subscribe(({ progress }) => onProgress?.(progress));
        try {
            await unzipIntactEntries(toPath(archiveUri), toPath(directoryUri), entryNames, signal);
        } finally {
            subscription.remove();
        }
    },
};
