/**
 * One row per spot and tier that has been displayed. `activityId` is the activity that the slot
 * was chosen for; the spot gets a new slot when its activity differs.
 */
export const WORLD_SCHEMA = `
    CREATE TABLE worldSlots (
        spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
        tier INTEGER NOT NULL,
        slotIndex INTEGER NOT NULL,
        activityId TEXT NOT NULL,
        PRIMARY KEY (spotId, tier),
        UNIQUE (tier, slotIndex)
    );
`;
