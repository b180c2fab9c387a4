import type { ActivityId } from '../catalog';
import type { Surface } from './types';

const LANDMARK_BY_ACTIVITY = {
    forestWalk: 'cabin',
    mushroomPicking: 'mushroom',
    berryPicking: 'mushroom',
    autumnColours: 'treehouse',
    wildlifeWatching: 'lookout',
    trailRunning: 'signpost',
    mountainBiking: 'cabin',
    campfire: 'tent',
    ancientTree: 'treehouse',

    lakeSwimming: 'jetty',
    canoeing: 'rowboat',
    paddleboarding: 'windsurfer',
    sailing: 'sailboat',
    windsurfing: 'windsurfer',
    fishing: 'rowboat',
    mountainLake: 'sailboat',
    lakesideWalk: 'jetty',

    hiking: 'summitFlag',
    summitHike: 'summitFlag',
    viewpoint: 'cableCar',
    rockClimbing: 'climbingRock',
    bouldering: 'climbingRock',
    viaFerrata: 'climbingRock',
    mountaineering: 'summitFlag',
    mountainHut: 'hut',
    mountainPass: 'signpost',
    bivouac: 'tent',

    caving: 'crystalArch',
    showCave: 'crystalArch',
    iceCave: 'geode',
    oldMine: 'mine',
    fossilHunting: 'ammonite',
    crystalHunting: 'geode',

    sunrise: 'balloon',
    sunset: 'goldenBalloon',
    stargazing: 'observatory',
    paragliding: 'paraglider',
    ballooning: 'balloon',
    seaOfClouds: 'airship',
    aurora: 'observatory',

    skiing: 'chalet',
    snowboarding: 'chalet',
    skiTouring: 'skis',
    nordicSkiing: 'skis',
    snowshoeing: 'igloo',
    sledging: 'snowman',
    iceSkating: 'igloo',
    winterWalk: 'snowman',

    waterfall: 'watermill',
    riverPool: 'swimRing',
    spring: 'well',
    rafting: 'kayak',
    canyoning: 'kayak',
    beach: 'lighthouse',
    surfing: 'beachHut',
    snorkelling: 'swimRing',

    castle: 'tower',
    ruins: 'ruin',
    chapel: 'chapel',
    historicVillage: 'townhouses',
    oldBridge: 'coveredBridge',
    lighthouse: 'lighthouse',
    prehistoricSite: 'ruin',

    picnic: 'picnic',
    wildflowers: 'tulips',
    camping: 'tent',
    birdwatching: 'lookout',
    cycling: 'windmill',
    horseRiding: 'barn',
    vineyard: 'barn',
    kiteFlying: 'windmill',
} as const satisfies Record<ActivityId, string>;

export type LandmarkId = (typeof LANDMARK_BY_ACTIVITY)[ActivityId];

const SURFACE_BY_LANDMARK: Partial<Record<LandmarkId, Surface>> = {
    rowboat: 'water',
    sailboat: 'water',
    windsurfer: 'water',
    kayak: 'water',
    swimRing: 'water',
    balloon: 'air',
    goldenBalloon: 'air',
    paraglider: 'air',
    airship: 'air',
    summitFlag: 'summit',
};

export function getLandmarkId(activityId: ActivityId): LandmarkId {
    return LANDMARK_BY_ACTIVITY[activityId];
}

export function getPreferredSurface(landmarkId: LandmarkId): Surface {
    return SURFACE_BY_LANDMARK[landmarkId] ?? 'land';
}
