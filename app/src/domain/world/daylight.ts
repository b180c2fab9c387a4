import { getPosition } from 'suncalc';

import { clamp } from '../numbers';
import type { Coordinates } from '../types';

export type DaylightPhase = 'dawn' | 'day' | 'golden' | 'night';

/** A blend of two phases: `fraction` 0 is `from` alone and 1 is `to` alone. */
export interface Daylight {
    from: DaylightPhase;
    to: DaylightPhase;
    fraction: number;
}

/** Sun altitudes in degrees between which the light blends. */
const NIGHT_TO_TWILIGHT = { start: -9, end: -2 };
const TWILIGHT_TO_DAY = { start: 6, end: 14 };

/** The sun that is assumed without a position: up from 06:30 to 19:30, highest at 13:00. */
const CLOCK_SUN = { noonHour: 13, halfDayHours: 6.5, degreesPerHour: 8 };

interface Sun {
    altitude: number;
    isRising: boolean;
}

function getSun(date: Date, position: Coordinates | null): Sun {
    if (position) {
        const { altitude, azimuth } = getPosition(date, position.lat, position.lon);
        return { altitude, isRising: azimuth < 180 };
    }
    const hoursFromNoon = date.getHours() + date.getMinutes() / 60 - CLOCK_SUN.noonHour;
    return {
        altitude: (CLOCK_SUN.halfDayHours - Math.abs(hoursFromNoon)) * CLOCK_SUN.degreesPerHour,
        isRising: hoursFromNoon < 0,
    };
}

function getFraction(altitude: number, { start, end }: { start: number; end: number }): number {
    return clamp((altitude - start) / (end - start), 0, 1);
}

/** Follows the sun at `position`, or the local clock when `position` is null. */
export function getDaylight(now: number, position: Coordinates | null): Daylight {
    const { altitude, isRising } = getSun(new Date(now), position);
    const twilight = isRising ? 'dawn' : 'golden';
    return altitude < TWILIGHT_TO_DAY.start
        ? { from: 'night', to: twilight, fraction: getFraction(altitude, NIGHT_TO_TWILIGHT) }
        : { from: twilight, to: 'day', fraction: getFraction(altitude, TWILIGHT_TO_DAY) };
}

export function getDominantPhase({ from, to, fraction }: Daylight): DaylightPhase {
    return fraction < 0.5 ? from : to;
}

/** True while white text has more contrast on the sky than dark text. */
export function isSkyDark({ from, fraction }: Daylight): boolean {
    return from === 'night' && fraction < 0.75;
}
