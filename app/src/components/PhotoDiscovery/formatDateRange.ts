import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import { parseLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import type { Formatters } from '../../locales/formatters';

/**
 * Formats the span of ascending `localDates`, with less detail as it widens: "12–14 July 2024",
 * "3 May – 14 Jul 2024", "May 2022 – Jul 2024". Hermes lacks `Intl.DateTimeFormat.formatRange`.
 */
export function formatDateRange(
    localDates: readonly LocalDate[],
    { formatDate }: Formatters,
    t: TFunction,
): string {
    const first = localDates[0];
    const last = localDates[localDates.length - 1];
    const firstDate = parseLocalDate(first);
    const lastDate = parseLocalDate(last);
    if (first === last) {
        return formatDate(last);
    }
    if (isSameMonth(firstDate, lastDate)) {
        return t('discovery.suggestions.dayRange', {
            firstDay: firstDate.getDate(),
            lastDate: formatDate(last),
        });
    }
    if (isSameYear(firstDate, lastDate)) {
        return `${formatDate(first, 'dayShortMonth')} – ${formatDate(last, 'medium')}`;
    }
    return [first, last]
        .map((date) => `${formatDate(date, 'shortMonth')} ${formatDate(date, 'year')}`)
        .join(' – ');
}
