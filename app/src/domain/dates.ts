import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './types';

/** Returns the calendar date of `instant` in the device's current time zone. */
export function toLocalDate(instant: number | Date): LocalDate {
    return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` in the device's current time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
    return parseISO(localDate);
}
