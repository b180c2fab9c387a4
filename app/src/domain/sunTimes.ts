import { millisecondsInDay } from 'date-fns/constants';
import { getPosition, getTimes } from 'suncalc';

import type { Coordinates } from './types';

export interface TimeRange {
    start: number;
    end: number;
}

/** One solar day at a position, from solar midnight (`start`) to solar midnight (`end`). */
export interface SunDay extends TimeRange {
    /** From sunrise to sunset, or the reason why the day has neither. */
    daylight: TimeRange | 'polarDay' | 'polarNight';
    /** The periods in which the sun is up and lower than 6°, in chronological order. */
    goldenHours: TimeRange[];
}

/** Returns the solar day at `position` that contains the instant `now`. */
export function calculateSunDay({ lat, lon }: Coordinates, now: number): SunDay {
    const times = getTimes(new Date(now), lat, lon);
    const start = times.solarNoon.getTime() - millisecondsInDay / 2;
    const end = start + millisecondsInDay;
    if (times.alwaysDown) {
        return { start, end, daylight: 'polarNight', goldenHours: [] };
    }

    const sunUp = { start: times.sunrise?.getTime() ?? start, end: times.sunset?.getTime() ?? end };
    const daylight = times.alwaysUp ? 'polarDay' : sunUp;
    if (times.goldenHourEnd && times.goldenHour) {
        const morning = { start: sunUp.start, end: times.goldenHourEnd.getTime() };
        const evening = { start: times.goldenHour.getTime(), end: sunUp.end };
        return { start, end, daylight, goldenHours: [morning, evening] };
    }
    // The sun never crosses 6°: it stays above during a polar day, and below otherwise.
    return { start, end, daylight, goldenHours: times.alwaysUp ? [] : [sunUp] };
}

/** Returns the sun's angle above the horizon in degrees. */
export function calculateSunAltitude({ lat, lon }: Coordinates, instant: number): number {
    return getPosition(new Date(instant), lat, lon).altitude;
}

/** Returns the part of `day` in which the sun is above the horizon, or `null` when it never is. */
export function getSunUpRange(day: SunDay): TimeRange | null {
    if (day.daylight === 'polarNight') {
        return null;
    }
    return day.daylight === 'polarDay' ? day : day.daylight;
}
