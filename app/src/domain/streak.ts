import { getWeekIndex } from './calendar';
import type { LocalDate } from './types';

const RECENT_WEEK_COUNT = 7;

export interface Streak {
    /** Consecutive ISO weeks with a visit, ending in the week of the latest visit. */
    weekCount: number;
    /**
     * `extended`: the current week has a visit. `pending`: the previous week has the latest one.
     * `ended`: a whole week has passed without a visit.
     */
    status: 'notStarted' | 'extended' | 'pending' | 'ended';
    /** Whether each of the most recent weeks has a visit. The last item is the current week. */
    recentWeeks: boolean[];
}

function listWeekIndexes(localDates: readonly LocalDate[]): number[] {
    return [...new Set(localDates.map(getWeekIndex))].sort((left, right) => left - right);
}

/** Returns the length of each run of consecutive values in the ascending `weekIndexes`. */
function listRunLengths(weekIndexes: number[]): number[] {
    const runLengths: number[] = [];
    weekIndexes.forEach((weekIndex, index) => {
        if (weekIndexes[index - 1] === weekIndex - 1) {
            runLengths[runLengths.length - 1] += 1;
        } else {
            runLengths.push(1);
        }
    });
    return runLengths;
}

/**
 * Counts the consecutive ISO weeks with a visit, ending in the week of the latest visit.
 * `localDates` are `YYYY-MM-DD` strings in any order.
 */
export function calculateStreakWeeks(localDates: readonly LocalDate[]): number {
    return listRunLengths(listWeekIndexes(localDates)).at(-1) ?? 0;
}

export function calculateLongestStreakWeeks(localDates: readonly LocalDate[]): number {
    return Math.max(0, ...listRunLengths(listWeekIndexes(localDates)));
}

function getStreakStatus(weekIndexes: number[], currentWeekIndex: number): Streak['status'] {
    const latestWeekIndex = weekIndexes.at(-1);
    if (latestWeekIndex === undefined) {
        return 'notStarted';
    }
    // The latest visit is in a later week after the device crosses the date line eastwards.
    if (latestWeekIndex >= currentWeekIndex) {
        return 'extended';
    }
    return latestWeekIndex === currentWeekIndex - 1 ? 'pending' : 'ended';
}

export function calculateStreak(localDates: readonly LocalDate[], today: LocalDate): Streak {
    const weekIndexes = listWeekIndexes(localDates);
    const currentWeekIndex = getWeekIndex(today);
    const firstRecentWeekIndex = currentWeekIndex - RECENT_WEEK_COUNT + 1;
    return {
        weekCount: calculateStreakWeeks(localDates),
        status: getStreakStatus(weekIndexes, currentWeekIndex),
        recentWeeks: Array.from({ length: RECENT_WEEK_COUNT }, (_, offset) =>
            weekIndexes.includes(firstRecentWeekIndex + offset),
        ),
    };
}
