/**
 * `scannedPhotos` is the scan index: one row per asset whose location was read, with NULL in the
 * other columns if it has none. `suggestions` holds only those that the user opened, accepted or
 * dismissed; the others are derived from the index. `assetIds` is a JSON array.
 */
export const DISCOVERY_SCHEMA = `
    CREATE TABLE scannedPhotos (
        assetId TEXT PRIMARY KEY ON CONFLICT REPLACE,
        takenAt INTEGER,
        localDate TEXT,
        lat REAL,
        lon REAL
    ) WITHOUT ROWID;

    CREATE INDEX scannedPhotos_by_lat ON scannedPhotos (lat) WHERE lat IS NOT NULL;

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
