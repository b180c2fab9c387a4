import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { SNAPSHOT_FILE_NAME } from '../snapshot';
import { TransferError } from '../transferError';
import { decodeText } from './decode';
import { readKmlRecords } from './kml';
import { assertFileSize } from './limits';
import type { SpotRecord } from './types';
import { parseXml } from './xml';

const INFLATE_CHUNK_BYTE_COUNT = 4096;

export function listZipEntries(archive: Uint8Array): UnzipFileInfo[] {
    const entries: UnzipFileInfo[] = [];
    unzipSync(archive, {
        filter: (entry) => {
            entries.push(entry);
            return false;
        },
    });
    return entries;
}

/** Inflates in chunks, so that an entry larger than its declared size fails at the first excess. */
function inflateEntries(archive: Uint8Array, entries: UnzipFileInfo[]): Uint8Array[] {
    const contents = new Map(
        entries.map((entry) => [entry.name, new Uint8Array(entry.originalSize)]),
    );
    const unzip = new Unzip((file) => {
        const content = contents.get(file.name);
        if (!content) {
            return;
        }
        let offset = 0;
        file.ondata = (error, chunk) => {
            if (error) {
                throw error;
            }
            content.set(chunk, offset);
            offset += chunk.length;
        };
        file.start();
    });
    unzip.register(UnzipInflate);
    for (let start = 0; start < archive.length; start += INFLATE_CHUNK_BYTE_COUNT) {
        const end = start + INFLATE_CHUNK_BYTE_COUNT;
        unzip.push(archive.subarray(start, end), end >= archive.length);
    }
    return [...contents.values()];
}

function extractKmlEntries(archive: Uint8Array): Uint8Array[] {
    const entries = listZipEntries(archive);
    if (entries.some((entry) => entry.name === SNAPSHOT_FILE_NAME)) {
        throw new TransferError('unexpectedArchive', 'The ZIP file is a journal archive');
    }
    const kmlEntries = entries.filter(
        ({ name }) => /\.kml$/i.test(name) && !name.startsWith('__MACOSX/'),
    );
    if (kmlEntries.length === 0) {
        throw new TransferError('unsupportedFormat', 'The ZIP file has no KML entry');
    }
    assertFileSize(kmlEntries.reduce((total, entry) => total + entry.originalSize, 0));
    return inflateEntries(archive, kmlEntries);
}

/** Reads every KML entry in memory. Other entries are never inflated. */
export function readKmzRecords(archive: Uint8Array): SpotRecord[] {
    try {
        return readKmlRecords(
            extractKmlEntries(archive).map((entry) => parseXml(decodeText(entry))),
        );
    } catch (error) {
        throw error instanceof TransferError
            ? error
            : new TransferError('malformedFile', `Invalid ZIP data: ${String(error)}`);
    }
}
