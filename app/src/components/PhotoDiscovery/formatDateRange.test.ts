import { getFormatters } from '../../locales/formatters';
import { createI18n } from '../../locales/i18n';
import { formatDateRange } from './formatDateRange';

describe('formatDateRange', () => {
    it.each([
        ['en', ['2024-07-12'], '12 July 2024'],
        ['en', ['2024-07-12', '2024-07-13', '2024-07-14'], '12–14 July 2024'],
        ['en', ['2024-05-03', '2024-07-14'], '3 May – 14 Jul 2024'],
        ['en', ['2022-07-03', '2024-07-14'], 'Jul 2022 – Jul 2024'],
        ['de', ['2024-07-12', '2024-07-14'], '12.–14. Juli 2024'],
    ] as const)('formats in %s the dates %j as "%s"', (language, localDates, expected) => {
        expect(formatDateRange(localDates, getFormatters(language), createI18n(language).t)).toBe(
            expected,
        );
    });
});
