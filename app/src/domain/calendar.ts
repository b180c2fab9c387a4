/**
 * Arithmetic on local dates. A date-only string parses as UTC and every calculation stays in UTC,
 * so the results are independent of the device's time zone and of daylight saving.
 */
import { millisecondsInDay } from 'date-fns/constants';

import type { ChallengePeriod, LocalDate } from './types';

const FIRST_EPOCH_MONDAY = '1970-01-05';

/** Both bounds are inclusive. */
export interface DateRange {
    start: LocalDate;
    end: LocalDate;
}

function formatUtcDate(instant: number): LocalDate {
    return new Date(instant).toISOString().slice(0, 10);
}

export function getYear(date: LocalDate): number {
    return Number(date.slice(0, 4));
}

/** Returns the month from 1 to 12. */
export function getMonth(date: LocalDate): number {
    return Number(date.slice(5, 7));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
    return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset: number = 0): LocalDate {
    return formatUtcDate(Date.UTC(getYear(date), getMonth(date) - 1 + monthOffset));
}

/** Numbers ISO weeks continuously across years. */
export function getWeekIndex(date: LocalDate): number {
    return Math.floor(countDaysBetween(FIRST_EPOCH_MONDAY, date) / 7);
}

/** Returns the ISO week, month or meteorological season that contains `date`. */
export function getPeriodRange(period: ChallengePeriod, date: LocalDate): DateRange {
    if (period === 'week') {
        const start = addDays(FIRST_EPOCH_MONDAY, getWeekIndex(date) * 7);
        return { start, end: addDays(start, 6) };
    }
    // Seasons start in the months that are multiples of three, in both hemispheres.
    const monthCount = period === 'season' ? 3 : 1;
    const start = getMonthStart(date, -(getMonth(date) % monthCount));
    return { start, end: addDays(getMonthStart(start, monthCount), -1) };
}

/** Formats the ISO week of `date` as `YYYY-Www`. A week belongs to the year of its Thursday. */
export function formatIsoWeek(date: LocalDate): string {
    const year = getYear(addDays(getPeriodRange('week', date).start, 3));
    const weekNumber = getWeekIndex(date) - getWeekIndex(`${year}-01-04`) + 1;
    return `${year}-W${String(weekNumber).padStart(2, '0')}`;
}
