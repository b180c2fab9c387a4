import {
    addDays,
    countDaysBetween,
    type DateRange,
    getMonth,
    getMonthStart,
    getYear,
} from '../calendar';
import { type ActivityId, getActivity } from '../catalog';
import { toLocalDate } from '../dates';
import { getHemisphere, toNorthernMonth } from '../season';
import type { LocalDate, Memory, MemoryKind, Spot, SpotSummary, Visit } from '../types';

const CATCH_UP_DAY_COUNT = 7;
export const NEGLECTED_DAY_COUNT = 365;
const LEAP_DAY = '02-29';

export type VisitDay = Pick<Visit, 'spotId' | 'localDate'>;
export type SeasonalSpot = Pick<Spot, 'id' | 'activityId' | 'lat'>;

export interface FavouriteSpot extends Pick<SpotSummary, 'id' | 'createdAt' | 'lastVisitDate'> {
    /** The date of the spot's latest memory of kind `neglected`. */
    lastMemoryDate: LocalDate | null;
}

/** A memory that is due on `date`, before it is stored. */
export interface DueMemory {
    kind: MemoryKind;
    spotId: string;
    activityId: ActivityId | null;
    date: LocalDate;
}

/** A stored memory with the data that its card displays. */
export interface MemoryDetail extends Pick<Memory, 'id' | 'kind' | 'date' | 'seen'> {
    spot: Pick<SpotSummary, 'id' | 'name' | 'activityId' | 'coverMediaId'>;
    /** For an anniversary, the visit that it recalls. Otherwise the last visit before `date`. */
    visit: Pick<Visit, 'localDate' | 'note'> | null;
}

export interface MemoryFeed {
    today: LocalDate;
    /** Newest first. */
    memories: MemoryDetail[];
    /** The date of the next memory after `today`, or null if the journal has none to come. */
    nextMemoryDate: LocalDate | null;
}

export function getCatchUpRange(today: LocalDate): DateRange {
    return { start: addDays(today, -CATCH_UP_DAY_COUNT), end: today };
}

/** Lists the `MM-DD` values of the visits that can have an anniversary in `range`. */
export function listAnniversaryMonthDays({ start, end }: DateRange): string[] {
    const dayCount = countDaysBetween(start, end) + 1;
    const monthDays = Array.from({ length: dayCount }, (_, offset) =>
        addDays(start, offset).slice(5),
    );
    return [...monthDays, LEAP_DAY];
}

function getAnniversaryDate(visitDate: LocalDate, year: number): LocalDate {
    const monthDay = visitDate.slice(5);
    return monthDay === LEAP_DAY ? addDays(`${year}-03-01`, -1) : `${year}-${monthDay}`;
}

/** Counts the anniversaries of `visitDate` up to and including `today`. */
export function countElapsedYears(visitDate: LocalDate, today: LocalDate): number {
    const yearCount = getYear(today) - getYear(visitDate);
    return today < getAnniversaryDate(visitDate, getYear(today)) ? yearCount - 1 : yearCount;
}

export function listAnniversaries(visitDays: readonly VisitDay[], range: DateRange): DueMemory[] {
    const anniversaries: DueMemory[] = [];
    for (const { spotId, localDate } of visitDays) {
        const firstYear = Math.max(getYear(range.start), getYear(localDate) + 1);
        for (let year = firstYear; year <= getYear(range.end); year += 1) {
            const date = getAnniversaryDate(localDate, year);
            if (date >= range.start && date <= range.end) {
                anniversaries.push({ kind: 'anniversary', spotId, activityId: null, date });
            }
        }
    }
    return anniversaries;
}

function isSeasonStart({ activityId, lat }: SeasonalSpot, month: number): boolean {
    const { seasonMonths } = getActivity(activityId);
    const northernMonth = toNorthernMonth(month, getHemisphere(lat));
    const previousMonth = northernMonth === 1 ? 12 : northernMonth - 1;
    return seasonMonths.includes(northernMonth) && !seasonMonths.includes(previousMonth);
}

/** Lists a memory for each of `spots` whose activity comes into season in the month of `date`. */
export function listSeasonStarts(spots: readonly SeasonalSpot[], date: LocalDate): DueMemory[] {
    return spots
        .filter((spot) => isSeasonStart(spot, getMonth(date)))
        .map(({ id, activityId }) => ({
            kind: 'seasonal',
            spotId: id,
            activityId,
            date: getMonthStart(date),
        }));
}

/** Lists the memory, past or future, of each favourite whose current absence has none yet. */
export function listNeglectedFavourites(favourites: readonly FavouriteSpot[]): DueMemory[] {
    return favourites.flatMap(({ id, createdAt, lastVisitDate, lastMemoryDate }): DueMemory[] => {
        const date = addDays(lastVisitDate ?? toLocalDate(createdAt), NEGLECTED_DAY_COUNT);
        const hasMemory = lastMemoryDate !== null && lastMemoryDate >= date;
        return hasMemory ? [] : [{ kind: 'neglected', spotId: id, activityId: null, date }];
    });
}

function getDeduplicationKey({ kind, spotId, activityId, date }: DueMemory | Memory): string {
    return kind === 'seasonal'
        ? `${kind} ${activityId} ${getMonthStart(date)}`
        : `${kind} ${spotId} ${date}`;
}

/**
 * Returns the `dueMemories` up to `today` that are not among `storedMemories`, without duplicates.
 * A memory that became due before the catch-up range and still applies is dated `today`.
 */
export function selectNewMemories(
    dueMemories: readonly DueMemory[],
    storedMemories: readonly Memory[],
    today: LocalDate,
): DueMemory[] {
    const { start } = getCatchUpRange(today);
    const usedKeys = new Set(storedMemories.map(getDeduplicationKey));
    const newMemories: DueMemory[] = [];
    for (const dueMemory of dueMemories) {
        const memory = dueMemory.date < start ? { ...dueMemory, date: today } : dueMemory;
        const key = getDeduplicationKey(memory);
        if (memory.date <= today && !usedKeys.has(key)) {
            usedKeys.add(key);
            newMemories.push(memory);
        }
    }
    return newMemories;
}
