/** Reads the dates of a CSV column as people and spreadsheets write them. */
import { isExists } from 'date-fns/isExists';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';

import { foldText } from '../text';
import { parseTimestamp } from './spotRecords';

type DateOrder = 'dayFirst' | 'monthFirst';
type DateFields = [year: string, month: string, day: string];

const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const NAMES_BY_MONTH_INDEX = MONTH_INDEXES.map((index) =>
    [enGB, fr, de, it].map(({ localize }) => foldText(localize.month(index))),
);

/** As in POSIX, a two-digit year below this is in the 21st century. */
const CENTURY_PIVOT_YEAR = 69;
/** Noon stays on the same date in most other time zones. */
const NOON_HOUR = 12;

const ZONED_DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:\d\d)$/;
const TIME_OF_DAY = /,?[ t]\d\d?:\d\d.*/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED_DATE = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME = /^(\d\d?)(?:st|nd|rd|th|er|\.)?[ -]([a-z]{3,})\.?,?[ -](\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;
/** The day comes first in Europe and second in the United States. */
const REGIONAL_DATE = /^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)$/;

/** A number above 12 can only be a day. Returns `null` when no value, or each order, has one. */
function inferDateOrder(dates: string[]): DateOrder | null {
    const matches = dates.map((date) => REGIONAL_DATE.exec(date));
    const hasDayFirst = matches.some((match) => Number(match?.[1]) > MONTH_INDEXES.length);
    const hasDaySecond = matches.some((match) => Number(match?.[2]) > MONTH_INDEXES.length);
    if (hasDayFirst === hasDaySecond) {
        return null;
    }
    return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

function splitRegionalDate(date: string, columnOrder: DateOrder | null): DateFields | null {
    const match = REGIONAL_DATE.exec(date);
    if (!match) {
        return null;
    }
    const [, first, second, year] = match;
    const order = columnOrder ?? inferDateOrder([date]);
    if (order === null && Number(first) !== Number(second)) {
        return null;
    }
    return order === 'monthFirst' ? [year, first, second] : [year, second, first];
}

function splitDate(date: string, columnOrder: DateOrder | null): DateFields | null {
    const yearFirst = YEAR_FIRST_DATE.exec(date);
    if (yearFirst) {
        return [yearFirst[1], yearFirst[2], yearFirst[3]];
    }
    const dayFirst = DOTTED_DATE.exec(date) ?? DAY_AND_MONTH_NAME.exec(date);
    if (dayFirst) {
        return [dayFirst[3], dayFirst[2], dayFirst[1]];
    }
    const monthFirst = MONTH_NAME_AND_DAY.exec(date);
    if (monthFirst) {
        return [monthFirst[3], monthFirst[1], monthFirst[2]];
    }
    return splitRegionalDate(date, columnOrder);
}

function parseYear(year: string): number {
    if (year.length > 2) {
        return Number(year);
    }
    return Number(year) + (Number(year) < CENTURY_PIVOT_YEAR ? 2000 : 1900);
}

/** Returns `NaN` for an unknown name, or for an abbreviation of two months such as French "jui". */
function parseMonthIndex(month: string): number {
    if (/^\d/.test(month)) {
        return Number(month) - 1;
    }
    const indexes = MONTH_INDEXES.filter((index) =>
        NAMES_BY_MONTH_INDEX[index].some((name) => name.startsWith(month)),
    );
    return indexes.length === 1 ? indexes[0] : NaN;
}

function parseDate(date: string, columnOrder: DateOrder | null): number | null {
    const fields = splitDate(date, columnOrder);
    if (!fields) {
        return null;
    }
    const year = parseYear(fields[0]);
    const monthIndex = parseMonthIndex(fields[1]);
    const day = Number(fields[2]);
    return isExists(year, monthIndex, day)
        ? new Date(year, monthIndex, day, NOON_HOUR).getTime()
        : null;
}

/**
 * Returns the instant of each cell, or `null` for one that is empty, unreadable or ambiguous. A
 * date without a UTC offset becomes local noon.
 */
export function parseDateColumn(cells: string[]): (number | null)[] {
    const dates = cells.map(
        (cell) => cell && foldText(cell).replace(/\s+/g, ' ').replace(TIME_OF_DAY, ''),
    );
    const columnOrder = inferDateOrder(dates);
    return cells.map((cell, index) =>
        ZONED_DATE_TIME.test(cell) ? parseTimestamp(cell) : parseDate(dates[index], columnOrder),
    );
}
