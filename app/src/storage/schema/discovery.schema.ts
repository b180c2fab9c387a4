/**
 * `scanned_photos` is the scan index: one row per asset whose location was read, with NULL
 * coordinates if it has none. `suggestions` holds only those that the user opened, accepted or
 * dismissed; the others are derived from the index. `asset_ids` is a JSON array.
 */
export const DISCOVERY_SCHEMA = `
    CREATE TABLE scanned_photos (
        asset_id TEXT PRIMARY KEY NOT NULL,
        taken_at INTEGER NOT NULL,
        lat REAL,
        lon REAL
    ) WITHOUT ROWID;

    CREATE INDEX scanned_photos_lat ON scanned_photos (lat) WHERE lat IS NOT NULL;

    CREATE TABLE suggestions (
        id TEXT PRIMARY KEY NOT NULL,
        centroid_lat REAL NOT NULL,
        centroid_lon REAL NOT NULL,
        asset_ids TEXT NOT NULL,
        first_at INTEGER NOT NULL,
        last_at INTEGER NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('new', 'accepted', 'dismissed'))
    );
`;
