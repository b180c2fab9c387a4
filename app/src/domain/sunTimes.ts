import { millisecondsInDay } from 'date-fns/constants';
import { getPosition, getTimes } from 'suncalc';

import type { Coordinates } from './types';

const ALTITUDE_SAMPLE_COUNT = 49;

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

/** Returns the sun's altitude at evenly spaced instants from `start` to `end` inclusive. */
export function sampleSunAltitudes(position: Coordinates, { start, end }: TimeRange): number[] {
    const interval = (end - start) / (ALTITUDE_SAMPLE_COUNT - 1);
    return Array.from({ length: ALTITUDE_SAMPLE_COUNT }, (_, index) =>
        calculateSunAltitude(position, start + index * interval),
    );
}
