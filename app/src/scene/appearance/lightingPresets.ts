import type { Vector3Tuple } from 'three';

import type { Season } from '../../domain/season';
import type { DaylightPhase } from '../../domain/world/daylight';

/** The positions of the sky's gradient stops, from the top of the screen to its bottom. */
export const SKY_STOPS = [0, 0.2, 0.42, 0.66, 1] as const;

export interface Light {
    color: number;
    intensity: number;
}

export interface LightingPreset {
    /** One colour for each of `SKY_STOPS`. */
    sky: number[];
    key: Light;
    keyDirection: Vector3Tuple;
    fill: Light;
    skyAmbient: Light;
    groundAmbient: Light;
    cloudLight: number;
    cloudShade: number;
    ridge: number;
    /** The centre and radius of the sun or moon, in backdrop coordinates. */
    disc: { x: number; y: number; radius: number; color: number };
    /** The strength, from 0 to 1, of windows, lamps and halos. */
    glowGain: number;
    /** 1 shows the moon and stars and shifts colours toward blue. */
    darkness: number;
}

const DAY_HORIZONS: Record<Season, { sky: number[]; ridge: number }> = {
    spring: { sky: [0xffe6ee, 0xe4ccee, 0x8494d4], ridge: 0x6674c0 },
    summer: { sky: [0xd8f3ea, 0xa6e2da, 0x4aaab4], ridge: 0x35879f },
    autumn: { sky: [0xfff2d2, 0xfbd2a4, 0xc47c74], ridge: 0x96606a },
    winter: { sky: [0xd4e4f8, 0xb0c4ec, 0x6c84c0], ridge: 0x5066ac },
};

const DAWN: LightingPreset = {
    sky: [0x4f7cbe, 0xa9aee2, 0xffd9cc, 0xe2bcd8, 0x7888c2],
    key: { color: 0xffdac4, intensity: 3.2 },
    keyDirection: [0.85, 0.52, 0.5],
    fill: { color: 0x9db4ff, intensity: 0.6 },
    skyAmbient: { color: 0xbcc4ff, intensity: 1.9 },
    groundAmbient: { color: 0xe8b4cc, intensity: 1.9 },
    cloudLight: 0xffefe4,
    cloudShade: 0xd4b6de,
    ridge: 0x5868ac,
    disc: { x: 84, y: 184, radius: 22, color: 0xfff4dc },
    glowGain: 0.3,
    darkness: 0.1,
};

const GOLDEN_HOUR: LightingPreset = {
    sky: [0x8c78b8, 0xf2a396, 0xffd692, 0xf9a386, 0x84619c],
    key: { color: 0xffd396, intensity: 3.9 },
    keyDirection: [-0.85, 0.6, 0.5],
    fill: { color: 0xb09bff, intensity: 0.65 },
    skyAmbient: { color: 0xb0bcfa, intensity: 1.75 },
    groundAmbient: { color: 0xf0a8a8, intensity: 1.75 },
    cloudLight: 0xfff1d4,
    cloudShade: 0xf0aaa4,
    ridge: 0x604a8a,
    disc: { x: -98, y: 196, radius: 32, color: 0xfff2c0 },
    glowGain: 0.3,
    darkness: 0,
};

const NIGHT: LightingPreset = {
    sky: [0x0a1230, 0x14224e, 0x213c72, 0x223a70, 0x131f45],
    key: { color: 0x94c0ff, intensity: 2.15 },
    keyDirection: [-0.6, 0.8, 0.45],
    fill: { color: 0x4fb8d6, intensity: 0.45 },
    skyAmbient: { color: 0x5468d8, intensity: 1.45 },
    groundAmbient: { color: 0x6888e0, intensity: 1.45 },
    cloudLight: 0x5f80b8,
    cloudShade: 0x2e4880,
    ridge: 0x0d1736,
    disc: { x: -134, y: 164, radius: 14, color: 0xfff8e4 },
    glowGain: 1,
    darkness: 1,
};

function getDayPreset(season: Season): LightingPreset {
    return {
        sky: [0x4aa6d6, 0x7ccbe2, ...DAY_HORIZONS[season].sky],
        key: { color: 0xfff0d0, intensity: 2.55 },
        keyDirection: [-0.65, 0.8, 0.6],
        fill: { color: 0xb8e6ff, intensity: 0.5 },
        skyAmbient: { color: 0xc4d6ff, intensity: 1.85 },
        groundAmbient: { color: 0xd4d0d8, intensity: 1.85 },
        cloudLight: 0xffffff,
        cloudShade: 0xc4e2f2,
        ridge: DAY_HORIZONS[season].ridge,
        disc: { x: -134, y: 168, radius: 16, color: 0xfffdee },
        glowGain: 0,
        darkness: 0,
    };
}

export function getLightingPreset(phase: DaylightPhase, season: Season): LightingPreset {
    return phase === 'day'
        ? getDayPreset(season)
        : { dawn: DAWN, golden: GOLDEN_HOUR, night: NIGHT }[phase];
}
