/**
 * `scannedPhotos` is the scan index: a row for each asset whose location was read, with NULL in the
 * other columns if it has none. It has no key or SQL index, because asset ids and positions arrive
 * in random order and each insert would rewrite a different B-tree page. Overlapping scans can
 * therefore store an asset twice, and queries select DISTINCT rows.
 *
 * `suggestions` holds only those that the user opened, accepted or dismissed; the others are
 * derived from the scan index. `assetIds` is a JSON array.
 */
export const DISCOVERY_SCHEMA = `
    CREATE TABLE scannedPhotos (
        assetId TEXT NOT NULL,
        takenAt INTEGER,
        localDate TEXT,
        lat REAL,
        lon REAL
    );

    CREATE TABLE suggestions (
        id TEXT PRIMARY KEY NOT NULL,
        centroidLat REAL NOT NULL,
        centroidLon REAL NOT NULL,
        assetIds TEXT NOT NULL,
        firstAt INTEGER NOT NULL,
        lastAt INTEGER NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('new', 'accepted', 'dismissed'))
    );
`;
