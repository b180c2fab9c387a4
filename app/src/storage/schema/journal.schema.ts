/** Column names equal the field names of the domain types. Booleans are stored as 0 or 1. */
export const JOURNAL_SCHEMA = `
    CREATE TABLE spots (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL,
        activityId TEXT NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        accuracyM REAL,
        rating INTEGER,
        favourite INTEGER NOT NULL,
        note TEXT,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        coverMediaId TEXT REFERENCES media (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
        source TEXT NOT NULL,
        photoXpAwarded INTEGER NOT NULL
    );
    CREATE INDEX spots_by_cover ON spots (coverMediaId);

    CREATE TABLE visits (
        id TEXT PRIMARY KEY NOT NULL,
        spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
        visitedAt INTEGER NOT NULL,
        localDate TEXT NOT NULL,
        note TEXT,
        xpAwarded INTEGER NOT NULL,
        photoXpAwarded INTEGER NOT NULL
    );
    CREATE INDEX visits_by_spot ON visits (spotId, localDate, visitedAt);
    CREATE INDEX visits_by_date ON visits (localDate, spotId);

    CREATE TABLE media (
        id TEXT PRIMARY KEY NOT NULL,
        spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
        visitId TEXT REFERENCES visits (id) ON DELETE CASCADE,
        kind TEXT NOT NULL,
        localUri TEXT NOT NULL,
        assetId TEXT,
        takenAt INTEGER,
        durationS REAL,
        byteCount INTEGER NOT NULL,
        md5 TEXT NOT NULL,
        backedUp INTEGER NOT NULL,
        sortIndex INTEGER NOT NULL
    );
    CREATE INDEX media_by_spot ON media (spotId);
    CREATE INDEX media_by_visit ON media (visitId);

    CREATE TABLE drafts (
        key TEXT PRIMARY KEY NOT NULL,
        valuesJson TEXT NOT NULL,
        mediaIdsJson TEXT NOT NULL,
        spotId TEXT REFERENCES spots (id) ON DELETE CASCADE,
        visitId TEXT REFERENCES visits (id) ON DELETE CASCADE
    );
`;
