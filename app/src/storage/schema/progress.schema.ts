/**
 * `progress` holds at most one row. `highestWorldTier` is the highest tier that has been reported
 * as a reward, so that a tier is celebrated once.
 *
 * `visitSunPhases` is a cache derived from `visits` and `spots`, and is not part of a snapshot.
 * Its triggers set `sunPhase` to NULL whenever the value needs to be recomputed.
 */
export const PROGRESS_SCHEMA = `
    CREATE TABLE progress (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        xp INTEGER NOT NULL,
        highestWorldTier INTEGER NOT NULL DEFAULT 1
    );

    CREATE TABLE trophyUnlocks (
        trophyId TEXT PRIMARY KEY NOT NULL,
        unlockedAt INTEGER NOT NULL
    );

    CREATE TABLE challenges (
        id TEXT PRIMARY KEY NOT NULL,
        period TEXT NOT NULL,
        periodStart TEXT NOT NULL,
        ruleKey TEXT NOT NULL,
        target INTEGER NOT NULL,
        progress INTEGER NOT NULL,
        completedAt INTEGER
    );

    CREATE TABLE memories (
        id TEXT PRIMARY KEY NOT NULL,
        kind TEXT NOT NULL,
        spotId TEXT REFERENCES spots (id) ON DELETE CASCADE,
        activityId TEXT,
        date TEXT NOT NULL,
        seen INTEGER NOT NULL
    );
    CREATE INDEX memories_by_spot ON memories (spotId, kind, date);
    CREATE INDEX memories_by_date ON memories (date);

    CREATE TABLE visitSunPhases (
        visitId TEXT PRIMARY KEY NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
        sunPhase TEXT
    ) WITHOUT ROWID;
    CREATE INDEX visitSunPhases_by_phase ON visitSunPhases (sunPhase);

    CREATE TRIGGER add_sun_phase_after_visit_insert AFTER INSERT ON visits
    BEGIN
        INSERT INTO visitSunPhases (visitId) VALUES (new.id);
    END;

    CREATE TRIGGER reset_sun_phase_after_visit_update AFTER UPDATE OF visitedAt, spotId ON visits
    BEGIN
        UPDATE visitSunPhases SET sunPhase = NULL WHERE visitId = new.id;
    END;

    CREATE TRIGGER reset_sun_phases_after_spot_update AFTER UPDATE OF lat, lon ON spots
    WHEN new.lat <> old.lat OR new.lon <> old.lon
    BEGIN
        UPDATE visitSunPhases SET sunPhase = NULL
        WHERE visitId IN (SELECT id FROM visits WHERE spotId = new.id);
    END;
`;
