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

export const ENCHANTED_FLORA: Flora = {
    forest: { tealTree: 0.2, pine: 0.26, glowingTree: 0.07, violetTree: 0.04, toadstools: 0.1 },
    lake: { glowingTree: 0.1, violetTree: 0.06, toadstools: 0.25 },
    peaks: { pine: 0.46, tealTree: 0.14, toadstools: 0.05 },
    cave: { violetTree: 0.26, mintCrystals: 0.18, violetCrystals: 0.16 },
    sky: { tealTree: 0.24, pine: 0.16, glowingTree: 0.08, violetTree: 0.06, toadstools: 0.05 },
    snow: { snowyPine: 0.55 },
    water: { glowingTree: 0.14, tealTree: 0.08, toadstools: 0.15 },
    heritage: { violetTree: 0.18, tealTree: 0.2, pine: 0.2, toadstools: 0.08 },
    meadow: { glowingTree: 0.14, tealTree: 0.22, pine: 0.14, violetTree: 0.06, toadstools: 0.12 },
};

export const WATER_FLORA: Partial<Flora> = { lake: { lilyPads: 0.13 } };
