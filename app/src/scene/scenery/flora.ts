import type { FamilyId } from '../../domain/catalog';
import type { SceneryKind } from './sceneryModels';

/** The probability of each kind at one position. What is missing to 1 stays bare. */
export type SceneryMix = Partial<Record<SceneryKind, number>>;

export type Flora = Record<FamilyId, SceneryMix>;

export const NATURAL_FLORA: Flora = {
    forest: { pine: 0.5, broadleaf: 0.24, lightBroadleaf: 0.16, shrub: 0.1 },
    lake: { pine: 0.12, broadleaf: 0.2, lightBroadleaf: 0.08, shrub: 0.2, flowers: 0.3 },
    peaks: { pine: 0.3, boulder: 0.2, flowers: 0.25 },
    cave: { mintCrystals: 0.2, violetCrystals: 0.16, boulder: 0.18 },
    sky: { lightBroadleaf: 0.14, broadleaf: 0.08, sheep: 0.18, flowers: 0.35 },
    snow: { snowyPine: 0.4, boulder: 0.1 },
    water: { palm: 0.16, boulder: 0.12, shrub: 0.08 },
    heritage: { cypress: 0.32, lightBroadleaf: 0.1, shrub: 0.12, flowers: 0.3 },
    meadow: { broadleaf: 0.08, lightBroadleaf: 0.1, shrub: 0.08, flowers: 0.55 },
};

/** Each region keeps to one hue, so that the canopy forms large areas behind the landmarks. */
export const ENCHANTED_FLORA: Flora = {
    forest: { pine: 0.42, tealTree: 0.24 },
    lake: { glowingTree: 0.16, toadstools: 0.08 },
    peaks: { pine: 0.66 },
    cave: { violetTree: 0.24, mintCrystals: 0.06, violetCrystals: 0.06 },
    sky: { pine: 0.42, tealTree: 0.22 },
    snow: { snowyPine: 0.25, pine: 0.4 },
    water: { glowingTree: 0.14, toadstools: 0.06 },
    heritage: { tealTree: 0.38, pine: 0.26 },
    meadow: { tealTree: 0.38, pine: 0.22, toadstools: 0.04 },
};

export const WATER_FLORA: Partial<Flora> = { lake: { lilyPads: 0.13 } };
