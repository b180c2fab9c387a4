import type { Season } from '../../domain/season';

/** sRGB colours, evenly spaced from tone 0 (the bottom of a primitive) to tone 1 (its top). */
export type ColorRamp = readonly number[];

export interface Paint extends Partial<Record<Season, ColorRamp>> {
    /** Applies in every season that has no ramp of its own. */
    ramp: ColorRamp;
    /** The share of the colour, from 0 to 1, that ignores light and shadow. */
    unlit?: number;
    /** The strength, from 0 to 1, of the light emitted after dark. */
    glow?: number;
    /** The emitted colour, if it differs from the surface colour. */
    glowRamp?: ColorRamp;
}

const SNOW_RAMP = [0xdce9f4, 0xf7fbfd];
const MOUNTAIN_RAMP = [0x908ab8, 0xc8c2e0];
const ROCK_RAMP = [0x44589a, 0x946cac, 0xdc9484, 0xe8bc9c, 0xa9a6c8];
const LANDMARK_LIGHT = { unlit: 0.2, glow: 0.76 };

const GROUND_PAINTS = {
    grass: {
        ramp: [0x5db570, 0xa6d26e],
        spring: [0x7ccb7a, 0xb9e28a],
        autumn: [0x9aac5c, 0xd4c870],
        winter: SNOW_RAMP,
    },
    moss: {
        ramp: [0x35a06c, 0x84c868],
        spring: [0x4fae78, 0x93d47e],
        autumn: [0x8a8c46, 0xc9a24e],
        winter: SNOW_RAMP,
    },
    meadow: {
        ramp: [0xa3ce62, 0xdfe17b],
        spring: [0xa8db7c, 0xddeb98],
        autumn: [0xd8bc66, 0xf0dc8c],
        winter: [0xe4ecf4, 0xffffff],
    },
    pasture: {
        ramp: [0x7cba82, 0xb8d68a],
        spring: [0x8ed096, 0xc6e6a0],
        autumn: [0xb0b06c, 0xdccc88],
        winter: SNOW_RAMP,
    },
    enchantedMoss: {
        ramp: [0x167a70, 0x4cb47c],
        spring: [0x28947c, 0x70c88c],
        autumn: [0x44785c, 0x98a45c],
        winter: [0x7ca4c8, 0xb8d8ec],
    },
    sand: { ramp: [0xe6c88e, 0xf6e2b2], winter: [0xe4e2e6, 0xfaf8f4] },
    caveFloor: { ramp: [0x7a6cb4, 0xa092d2], winter: [0xb4aedc, 0xdcdaf2] },
    snow: { ramp: [0xe2ecf8, 0xffffff], unlit: 0.06 },
    rock: { ramp: ROCK_RAMP, unlit: 0.08 },
    underside: {
        ramp: ROCK_RAMP,
        unlit: 0.22,
        glow: 0.46,
        glowRamp: [0x5058e0, 0x6050c0, 0x303060],
    },
    caveRock: { ramp: [0x584c9c, 0x8478b8, 0xc49ca4], unlit: 0.1 },
    mountain: { ramp: MOUNTAIN_RAMP },
    winterSnow: { ramp: MOUNTAIN_RAMP, winter: SNOW_RAMP },
    masonry: { ramp: [0xdcbc9c, 0xf6e4c8], unlit: 0.08 },
    water: {
        ramp: [0x78dbc8, 0x1e9db4],
        spring: [0x8ce6d4, 0x2fa9bc],
        autumn: [0x7cd2c2, 0x22869f],
        winter: [0xc9f1f2, 0x62b8d8],
        unlit: 0.35,
    },
    foam: { ramp: [0xd4f4f2, 0xffffff], unlit: 0.5, glow: 0.6 },
    cloud: { ramp: [0xe0dcf4, 0xffffff], unlit: 0.55 },
} satisfies Record<string, Paint>;

const PLANT_PAINTS = {
    leaf: {
        ramp: [0x2f9468, 0xa5d65f],
        spring: [0xf08cb4, 0xffcfe0],
        autumn: [0xd4562a, 0xffa23e],
        winter: [0x9dbfd6, 0xf4faff],
    },
    lightLeaf: {
        ramp: [0x5ba84f, 0xdfe17b],
        spring: [0xf7a8c6, 0xffe8ee],
        autumn: [0xe0922a, 0xffda5a],
        winter: [0xb4c4e2, 0xffffff],
    },
    shrub: {
        ramp: [0x3f9c58, 0x9ed060],
        spring: [0x58b464, 0xb4e27c],
        autumn: [0xd06a2a, 0xf6b040],
        winter: [0xc0dcee, 0xffffff],
    },
    pine: {
        ramp: [0x17605e, 0x3db08c],
        spring: [0x1f7a6e, 0x62c79c],
        autumn: [0x1d5a58, 0x43987c],
    },
    cypress: {
        ramp: [0x17605e, 0x48b484],
        autumn: [0xb87c24, 0xf4c448],
        winter: [0x1e5c60, 0x4c8c8c, 0xeef6fb],
    },
    bark: { ramp: [0x5c3c38, 0x8a5c44] },
    lavender: {
        ramp: [0x7c62c4, 0xb096ec],
        spring: [0xe884b0, 0xffb8d4],
        autumn: [0xd07428, 0xf4a03c],
        winter: SNOW_RAMP,
    },
    wheat: { ramp: [0xdca038, 0xffd868], spring: [0xd8d048, 0xfff07c], winter: SNOW_RAMP },
    petal: { ramp: [0xffffff], spring: [0xffd4e6], autumn: [0xf08c34], unlit: 0.3 },
    ancientBark: {
        ramp: [0x5c4064, 0x9c7078, 0xc89c88],
        unlit: 0.22,
        glow: 0.7,
        glowRamp: [0x38b4b8, 0x8c5c80, 0xe09860, 0xf0a860],
    },
    enchantedLeaf: {
        ramp: [0x144c8c, 0x1cb4a8, 0x5cecb4, 0xf0ffb4],
        spring: [0x7c40a8, 0xe078b8, 0xfab4d4, 0xfff4f4],
        autumn: [0x8c2c48, 0xe86c30, 0xfcac40, 0xfff09c],
        winter: [0x4060b8, 0x80bce8, 0xc0e8f8, 0xffffff],
        unlit: 0.16,
        glow: 0.8,
    },
    tealLeaf: {
        ramp: [0x0a4460, 0x189488, 0x74d898],
        spring: [0x105c6c, 0x2cac8c, 0x9ce8a0],
        autumn: [0x24504c, 0x6c8c44, 0xe0bc4c],
        winter: [0x183c6c, 0x3c7ca8, 0xb4dcf0],
        glow: 0.38,
    },
    violetLeaf: {
        ramp: [0x383494, 0x8068dc, 0xd0b4ff],
        spring: [0xb058b0, 0xf098d0, 0xffe0f0],
        autumn: [0x54307c, 0x9c58b0, 0xe4a8dc],
        winter: [0x6c6cc4, 0xbcb8f4, 0xffffff],
        glow: 0.5,
    },
    toadstoolCap: { ramp: [0xb49cff, 0x7c5ce0, 0x6848d0], unlit: 0.25, glow: 0.85 },
    mintCrystal: { ramp: [0x38b8ac, 0xb8fce4], unlit: 0.3, glow: 0.8 },
    violetCrystal: { ramp: [0x8464e0, 0xdcc8ff], unlit: 0.3, glow: 0.8 },
    caveLight: { ramp: [0x4ce0c0, 0x14505c, 0x14284c], unlit: 0.9, glow: 0.9 },
    lantern: { ramp: [0xffd878, 0xfff6c8], unlit: 0.8, glow: 1 },
} satisfies Record<string, Paint>;

/** `raspberry` marks what can be tapped: no terrain or scenery uses it. */
const LANDMARK_PAINTS = {
    raspberry: { ramp: [0xd1406c, 0xe8547c], ...LANDMARK_LIGHT },
    ruby: { ramp: [0xd1406c, 0xffa0bc], unlit: 0.25, glow: 0.8 },
    wall: { ramp: [0xf6e4d0, 0xfff6e6], ...LANDMARK_LIGHT, glowRamp: [0xd8984c, 0xb48c74] },
    wood: { ramp: [0xa8683c, 0xcc8c50], ...LANDMARK_LIGHT },
    darkWood: { ramp: [0x6c4030, 0x84543c], ...LANDMARK_LIGHT },
    gold: { ramp: [0xf4ac2c, 0xffd050], ...LANDMARK_LIGHT },
    slate: { ramp: [0x1f3c48, 0x2c5460], ...LANDMARK_LIGHT },
    stone: { ramp: [0x9c94c0, 0xd4cce4], unlit: 0.08 },
    ice: { ramp: [0xbce0f4, 0xe4f6ff], ...LANDMARK_LIGHT },
    pad: { ramp: [0xd8bc94, 0xf3e4c2] },
    window: { ramp: [0x1f3c48], glow: 1, glowRamp: [0xffe860, 0xfff8a8] },
    flame: { ramp: [0xff7c28, 0xffe070], unlit: 0.9, glow: 1 },
} satisfies Record<string, Paint>;

export const PAINTS = { ...GROUND_PAINTS, ...PLANT_PAINTS, ...LANDMARK_PAINTS };

export type PaintName = keyof typeof PAINTS;

/** The row of each paint in the palette texture. */
export const PAINT_ROWS = Object.fromEntries(
    Object.keys(PAINTS).map((name, row) => [name, row]),
) as Record<PaintName, number>;
