const FAMILY_ICONS = {
    forest: 'pine-tree',
    lake: 'waves',
    peaks: 'image-filter-hdr',
    cave: 'bat',
    sky: 'airballoon',
    snow: 'snowflake',
    water: 'water',
    heritage: 'castle',
    meadow: 'flower',
} as const;

const ALL_YEAR = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

/** Rows of [id, familyId, icon, seasonMonths]. Ids are persisted in journals: never rename one. */
const ACTIVITY_ROWS = [
    ['forestWalk', 'forest', 'forest', ALL_YEAR],
    ['mushroomPicking', 'forest', 'mushroom', [8, 9, 10, 11]],
    ['berryPicking', 'forest', 'basket', [7, 8, 9]],
    ['autumnColours', 'forest', 'leaf-maple', [10, 11]],
    ['wildlifeWatching', 'forest', 'paw', ALL_YEAR],
    ['trailRunning', 'forest', 'run', ALL_YEAR],
    ['mountainBiking', 'forest', 'bike-fast', [4, 5, 6, 7, 8, 9, 10]],
    ['campfire', 'forest', 'campfire', [4, 5, 6, 7, 8, 9, 10]],
    ['ancientTree', 'forest', 'tree', ALL_YEAR],

    ['lakeSwimming', 'lake', 'swim', [6, 7, 8, 9]],
    ['canoeing', 'lake', 'rowing', [4, 5, 6, 7, 8, 9, 10]],
    ['paddleboarding', 'lake', 'oar', [5, 6, 7, 8, 9]],
    ['sailing', 'lake', 'sail-boat', [4, 5, 6, 7, 8, 9, 10]],
    ['windsurfing', 'lake', 'weather-windy', [4, 5, 6, 7, 8, 9, 10]],
    ['fishing', 'lake', 'fish', [3, 4, 5, 6, 7, 8, 9, 10]],
    ['mountainLake', 'lake', 'waves', [6, 7, 8, 9, 10]],
    ['lakesideWalk', 'lake', 'walk', ALL_YEAR],

    ['hiking', 'peaks', 'hiking', [4, 5, 6, 7, 8, 9, 10]],
    ['summitHike', 'peaks', 'summit', [6, 7, 8, 9, 10]],
    ['viewpoint', 'peaks', 'binoculars', ALL_YEAR],
    ['rockClimbing', 'peaks', 'carabiner', [4, 5, 6, 7, 8, 9, 10]],
    ['bouldering', 'peaks', 'hand-back-right', [3, 4, 5, 9, 10, 11]],
    ['viaFerrata', 'peaks', 'ladder', [6, 7, 8, 9, 10]],
    ['mountaineering', 'peaks', 'image-filter-hdr', [6, 7, 8, 9]],
    ['mountainHut', 'peaks', 'home-variant', [6, 7, 8, 9]],
    ['mountainPass', 'peaks', 'sign-direction', [6, 7, 8, 9, 10]],
    ['bivouac', 'peaks', 'weather-night', [6, 7, 8, 9]],

    ['caving', 'cave', 'flashlight', ALL_YEAR],
    ['showCave', 'cave', 'bat', [4, 5, 6, 7, 8, 9, 10]],
    ['iceCave', 'cave', 'snowflake-variant', [5, 6, 7, 8, 9, 10]],
    ['oldMine', 'cave', 'pickaxe', ALL_YEAR],
    ['fossilHunting', 'cave', 'bone', [3, 4, 5, 6, 7, 8, 9, 10]],
    ['crystalHunting', 'cave', 'diamond-stone', [7, 8, 9]],

    ['sunrise', 'sky', 'weather-sunset-up', ALL_YEAR],
    ['sunset', 'sky', 'weather-sunset-down', ALL_YEAR],
    ['stargazing', 'sky', 'telescope', ALL_YEAR],
    ['paragliding', 'sky', 'paragliding', [3, 4, 5, 6, 7, 8, 9, 10]],
    ['ballooning', 'sky', 'airballoon', [4, 5, 6, 7, 8, 9, 10]],
    ['seaOfClouds', 'sky', 'weather-fog', [10, 11, 12, 1, 2]],
    ['aurora', 'sky', 'aurora', [9, 10, 11, 12, 1, 2, 3]],

    ['skiing', 'snow', 'ski', [12, 1, 2, 3, 4]],
    ['snowboarding', 'snow', 'snowboard', [12, 1, 2, 3, 4]],
    ['skiTouring', 'snow', 'slope-uphill', [1, 2, 3, 4, 5]],
    ['nordicSkiing', 'snow', 'ski-cross-country', [12, 1, 2, 3]],
    ['snowshoeing', 'snow', 'snowshoeing', [12, 1, 2, 3]],
    ['sledging', 'snow', 'sledding', [12, 1, 2, 3]],
    ['iceSkating', 'snow', 'skate', [12, 1, 2]],
    ['winterWalk', 'snow', 'shoe-print', [11, 12, 1, 2, 3]],

    ['waterfall', 'water', 'waterfall', [4, 5, 6, 7, 8, 9]],
    ['riverPool', 'water', 'swim', [6, 7, 8, 9]],
    ['spring', 'water', 'water', ALL_YEAR],
    ['rafting', 'water', 'kayaking', [5, 6, 7, 8, 9]],
    ['canyoning', 'water', 'carabiner', [6, 7, 8, 9]],
    ['beach', 'water', 'beach', [5, 6, 7, 8, 9]],
    ['surfing', 'water', 'surfing', ALL_YEAR],
    ['snorkelling', 'water', 'diving-snorkel', [6, 7, 8, 9]],

    ['castle', 'heritage', 'castle', ALL_YEAR],
    ['ruins', 'heritage', 'pillar', ALL_YEAR],
    ['chapel', 'heritage', 'church', ALL_YEAR],
    ['historicVillage', 'heritage', 'home-group', ALL_YEAR],
    ['oldBridge', 'heritage', 'bridge', ALL_YEAR],
    ['lighthouse', 'heritage', 'lighthouse', ALL_YEAR],
    ['prehistoricSite', 'heritage', 'shovel', ALL_YEAR],

    ['picnic', 'meadow', 'table-picnic', [4, 5, 6, 7, 8, 9]],
    ['wildflowers', 'meadow', 'flower-tulip', [4, 5, 6, 7]],
    ['camping', 'meadow', 'tent', [5, 6, 7, 8, 9]],
    ['birdwatching', 'meadow', 'bird', [3, 4, 5, 9, 10]],
    ['cycling', 'meadow', 'bike', [3, 4, 5, 6, 7, 8, 9, 10]],
    ['horseRiding', 'meadow', 'horse-human', ALL_YEAR],
    ['vineyard', 'meadow', 'fruit-grapes', [9, 10]],
    ['kiteFlying', 'meadow', 'kite', [9, 10, 11]],
] as const;

export type FamilyId = keyof typeof FAMILY_ICONS;
export type ActivityId = (typeof ACTIVITY_ROWS)[number][0];

export interface Family {
    id: FamilyId;
    nameKey: `catalog.families.${FamilyId}`;
    worldTheme: FamilyId;
    /** A MaterialCommunityIcons glyph name. */
    icon: (typeof FAMILY_ICONS)[FamilyId];
}

export interface Activity {
    id: ActivityId;
    familyId: FamilyId;
    nameKey: `catalog.activities.${ActivityId}`;
    /** Months from 1 to 12 in the northern hemisphere; all twelve for an all-year activity. */
    seasonMonths: readonly number[];
    /** A MaterialCommunityIcons glyph name. */
    icon: (typeof ACTIVITY_ROWS)[number][2];
}

export const FAMILIES: readonly Family[] = (Object.keys(FAMILY_ICONS) as FamilyId[]).map((id) => ({
    id,
    nameKey: `catalog.families.${id}`,
    worldTheme: id,
    icon: FAMILY_ICONS[id],
}));

export const ACTIVITIES: readonly Activity[] = ACTIVITY_ROWS.map(
    ([id, familyId, icon, seasonMonths]) => ({
        id,
        familyId,
        nameKey: `catalog.activities.${id}`,
        seasonMonths,
        icon,
    }),
);

export const ACTIVITY_IDS: readonly ActivityId[] = ACTIVITIES.map((activity) => activity.id);

function indexById<Entry extends { id: string }>(
    entries: readonly Entry[],
): Record<Entry['id'], Entry> {
    const pairs = entries.map((entry) => [entry.id, entry]);
    return Object.fromEntries(pairs);
}

const FAMILIES_BY_ID = indexById(FAMILIES);
const ACTIVITIES_BY_ID = indexById(ACTIVITIES);

export function getFamily(id: FamilyId): Family {
    return FAMILIES_BY_ID[id];
}

export function getActivity(id: ActivityId): Activity {
    return ACTIVITIES_BY_ID[id];
}
