import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { startOfDay } from 'date-fns/startOfDay';

import { parseLocalDate } from '../domain/dates';
import type { Language } from '../domain/settings';
import type { LocalDate } from '../domain/types';

const LOCALES: Record<Language, { tag: string; dateLocale: Locale; recentDays: string[] }> = {
    en: { tag: 'en-GB', dateLocale: enGB, recentDays: ['today', 'yesterday'] },
    fr: { tag: 'fr-FR', dateLocale: fr, recentDays: ['aujourd’hui', 'hier'] },
    de: { tag: 'de-DE', dateLocale: de, recentDays: ['heute', 'gestern'] },
    it: { tag: 'it-IT', dateLocale: it, recentDays: ['oggi', 'ieri'] },
};

const DATE_STYLES = {
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    dayMonth: { day: 'numeric', month: 'long' },
    dayShortMonth: { day: 'numeric', month: 'short' },
    weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
    monthYear: { month: 'long', year: 'numeric' },
    month: { month: 'long' },
    shortMonth: { month: 'short' },
    year: { year: 'numeric' },
    time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** French writes the first day of a month as an ordinal, which Intl does not. */
const FIRST_DAY_PATTERN = /\b1(?=\s)/;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
    /** BCP 47 tag of the language. */
    locale: string;
    formatNumber: (value: number, maximumFractionDigits?: number) => string;
    /** Formats an instant or a local date. The default style gives "11 October 2026". */
    formatDate: (value: number | LocalDate, style?: DateStyle) => string;
    /** Gives "today", "yesterday", "6 days ago" or "2 months ago". */
    formatRelativeDate: (localDate: LocalDate, now: number) => string;
    /** Gives "140 m", "2.4 km" or "135 km". */
    formatDistance: (distanceM: number) => string;
    /** Gives "0.4 MB" or "1.2 GB". */
    formatByteCount: (byteCount: number) => string;
}

/** Constructing an Intl formatter is slow on Hermes, so each is constructed on first use. */
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
    const cache = new Map<Key, Value>();
    return (key) => {
        const value = cache.get(key) ?? createValue(key);
        cache.set(key, value);
        return value;
    };
}

function createFormatters(language: Language): Formatters {
    const { tag, dateLocale, recentDays } = LOCALES[language];
    const getDateFormat = memoize(
        (style: DateStyle) =>
            new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    );
    const getNumberFormat = memoize(
        (maximumFractionDigits: number) => new Intl.NumberFormat(tag, { maximumFractionDigits }),
    );

    function formatNumber(value: number, maximumFractionDigits: number = 0): string {
        return getNumberFormat(maximumFractionDigits).format(value);
    }

    // A cached formatter keeps the time zone of its construction. Formatting the wall-clock time
    // as UTC stays correct when the device changes time zone while the app runs.
    function formatDate(value: number | LocalDate, style: DateStyle = 'long'): string {
        const date = typeof value === 'string' ? parseLocalDate(value) : new Date(value);
        const text = getDateFormat(style).format(
            date.getTime() - date.getTimezoneOffset() * 60_000,
        );
        return language === 'fr' ? text.replace(FIRST_DAY_PATTERN, '1er') : text;
    }

    function formatRelativeDate(localDate: LocalDate, now: number): string {
        const date = parseLocalDate(localDate);
        const dayCount = Math.max(0, differenceInCalendarDays(now, date));
        return (
            recentDays[dayCount] ??
            formatDistanceStrict(date, startOfDay(now), {
                addSuffix: true,
                locale: dateLocale,
                roundingMethod: 'floor',
            })
        );
    }

    function formatDistance(distanceM: number): string {
        if (Math.round(distanceM) < 1000) {
            return `${formatNumber(distanceM)}\u00a0m`;
        }
        return `${formatNumber(distanceM / 1000, distanceM < 100_000 ? 1 : 0)}\u00a0km`;
    }

    function formatByteCount(byteCount: number): string {
        const [divisor, prefix] = byteCount < 1e9 ? [1e6, 'M'] : [1e9, 'G'];
        return `${formatNumber(byteCount / divisor, 1)}\u00a0${prefix}${language === 'fr' ? 'o' : 'B'}`;
    }

    return {
        locale: tag,
        formatNumber,
        formatDate,
        formatRelativeDate,
        formatDistance,
        formatByteCount,
    };
}

export const getFormatters = memoize(createFormatters);

/** Gives "0:42" or "3:00", in every language. */
export function formatDuration(durationS: number): string {
    const seconds = Math.round(durationS);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
