/** Files for the tests of import, export and restore. */
import { strToU8, zipSync } from 'fflate';

import snapshotFixture from '../../app/src/domain/fixtures/snapshot.v1.json';
import { parseSpotFile } from '../../app/src/domain/import/parseSpotFile';
import type { ParsedSpotFile } from '../../app/src/domain/import/types';
import { getMediaFileName, parseSnapshot, SNAPSHOT_FILE_NAME } from '../../app/src/domain/snapshot';

/** Has a row in every table. The content of each media file is its `kind`. */
export const SNAPSHOT = parseSnapshot(snapshotFixture);

export function parseText(fileName: string, text: string): ParsedSpotFile {
    return parseSpotFile(fileName, strToU8(text));
}

/** Returns a CSV file of the distinct spots `Place 1` to `Place <spotCount>`. */
export function buildCsv(spotCount: number): string {
    const rows = Array.from({ length: spotCount }, (_, index) => `Place ${index + 1},46.5,8.25`);
    return ['name,lat,lon', ...rows].join('\n');
}

/** Returns the archive of `SNAPSHOT`. Each of `overrides` adds or replaces an entry. */
export function buildArchive(overrides: Record<string, string> = {}): Uint8Array {
    const entries = {
        [SNAPSHOT_FILE_NAME]: JSON.stringify(SNAPSHOT),
        ...Object.fromEntries(SNAPSHOT.media.map((media) => [getMediaFileName(media), media.kind])),
        ...overrides,
    };
    return zipSync(
        Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)])),
    );
}
