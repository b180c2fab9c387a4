import { isWeekend, setHours, startOfDay, subDays, subYears } from 'date-fns';

import { type ActivityId, getActivity } from '../../app/src/domain/catalog';
import { createRandomGenerator } from '../../app/src/domain/random';
import { DEMO_SPOTS, type DemoSpot, type DemoVisit } from './demoSpots';

export interface ScheduledVisit extends DemoVisit {
    visitedAt: number;
}

export interface ScheduledSpot extends DemoSpot {
    visits: ScheduledVisit[];
}

const DAYS_PER_YEAR = 365;
const HISTORY_DAY_COUNT = 3 * DAYS_PER_YEAR;
/** Leaves a whole week empty before the six weeks of the streak. */
const MIN_DAYS_AGO = 56;
/** Days after each whole year that stay empty, so that only the fixed visits are anniversaries. */
const ANNIVERSARY_MARGIN_DAYS = 10;

/** Returns the weekend days that are available for seasonal visits, newest first. */
function listAvailableDays(today: Date): Date[] {
    return Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => daysAgo)
        .filter(
            (daysAgo) =>
                daysAgo >= MIN_DAYS_AGO && daysAgo % DAYS_PER_YEAR >= ANNIVERSARY_MARGIN_DAYS,
        )
        .map((daysAgo) => subDays(today, daysAgo))
        .filter((day) => isWeekend(day));
}

/** Dates every demo visit relative to `now`. Each visit gets a day of its own. */
export function scheduleDemoSpots(now: number): ScheduledSpot[] {
    const today = startOfDay(now);
    const availableDays = new Set(listAvailableDays(today));
    const getRandom = createRandomGenerator(1);

    /** `ageFraction` selects among the days in season, from 0 (newest) to 1 (oldest). */
    function reserveSeasonalDay(activityId: ActivityId, ageFraction: number): Date {
        const { seasonMonths } = getActivity(activityId);
        const days = [...availableDays].filter((day) => seasonMonths.includes(day.getMonth() + 1));
        const day = days[Math.floor(ageFraction * days.length)];
        availableDays.delete(day);
        return day;
    }

    function chooseDay(spot: DemoSpot, visitIndex: number): Date {
        const { daysAgo, yearsAgo } = spot.visits[visitIndex];
        if (daysAgo !== undefined) {
            return subDays(today, daysAgo);
        }
        if (yearsAgo !== undefined) {
            return subYears(today, yearsAgo);
        }
        return reserveSeasonalDay(spot.activityId, (visitIndex + getRandom()) / spot.visits.length);
    }

    return DEMO_SPOTS.map((spot) => ({
        ...spot,
        visits: spot.visits.map((visit, index) => ({
            ...visit,
            visitedAt: setHours(chooseDay(spot, index), 9).getTime(),
        })),
    }));
}
