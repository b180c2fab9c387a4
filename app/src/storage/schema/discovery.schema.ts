/**
 * `scannedPhotos` is the scan index: a row for each asset whose location was read, with NULL in the
 * other columns if it has none.
 *
 * `suggestions` holds only those that the user opened, accepted or dismissed; the others are
 * derived from the scan index. `assetIds` is a JSON array.
 */
export const DISCOVERY_SCHEMA = `
    CREATE TABLE scannedPhotos (
        assetId TEXT PRIMARY KEY NOT NULL,
        takenAt INTEGER,
        localDate TEXT,
        lat REAL,
        lon REAL
    );
    CREATE INDEX scannedPhotos_by_latitude ON scannedPhotos (lat);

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
