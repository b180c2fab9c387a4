import { setHours } from 'date-fns/setHours';

import { addDays, type DateRange } from '../calendar';
import { parseLocalDate, toLocalDate } from '../dates';
import { type LocalDate, MEMORY_KINDS } from '../types';
import type { DueMemory } from './memories';

const REMINDER_HOUR = 9;
/** iOS keeps at most 64 pending notifications per app. */
const MAX_REMINDER_COUNT = 60;
/** Includes the first anniversary of a visit made today, across a leap day too. */
const UPCOMING_DAY_COUNT = 366;

type DatedMemory = Pick<DueMemory, 'kind' | 'spotId' | 'date'>;

export interface Reminder extends Pick<DueMemory, 'kind' | 'spotId'> {
    deliverAt: number;
}

export function getUpcomingRange(today: LocalDate): DateRange {
    return { start: today, end: addDays(today, UPCOMING_DAY_COUNT) };
}

function compareMemories(left: DatedMemory, right: DatedMemory): number {
    if (left.date !== right.date) {
        return left.date < right.date ? -1 : 1;
    }
    return MEMORY_KINDS.indexOf(left.kind) - MEMORY_KINDS.indexOf(right.kind);
}

/** Plans at most one reminder per day, at 09:00 in the device's time zone and after `now`. */
export function planReminders(memories: readonly DatedMemory[], now: number): Reminder[] {
    const today = toLocalDate(now);
    return memories
        .filter((memory) => memory.date >= today)
        .sort(compareMemories)
        .filter((memory, index, sorted) => memory.date !== sorted[index - 1]?.date)
        .map(({ kind, spotId, date }) => ({
            kind,
            spotId,
            deliverAt: setHours(parseLocalDate(date), REMINDER_HOUR).getTime(),
        }))
        .filter((reminder) => reminder.deliverAt > now)
        .slice(0, MAX_REMINDER_COUNT);
}
