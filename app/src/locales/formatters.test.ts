import { formatDuration, getFormatters } from './formatters';

const NOW = new Date('2026-10-17T00:10').getTime();

it.each([
    ['en', '11 October 2026'],
    ['fr', '11 octobre 2026'],
    ['de', '11. Oktober 2026'],
    ['it', '11 ottobre 2026'],
] as const)('formats a date in %s', (language, expected) => {
    expect(getFormatters(language).formatDate('2026-10-11')).toBe(expected);
});

it.each([
    ['2026-04-01T01:01', 'long', '1er avril 2026'],
    ['2026-04-01T01:01', 'weekdayDayMonth', 'mercredi 1er avril'],
    ['2026-04-01T01:01', 'time', '1:01'],
    ['2026-04-21T01:01', 'dayMonth', '21 avril'],
] as const)('formats %s in French with style %s as "%s"', (dateTime, style, expected) => {
    expect(getFormatters('fr').formatDate(Date.parse(dateTime), style)).toBe(expected);
});

it('formats a German number', () => {
    expect(getFormatters('de').formatNumber(2870.5, 1)).toBe('2.870,5');
});

it.each([
    ['2026-10-17', 'today'],
    ['2026-10-16', 'yesterday'],
    ['2026-10-11', '6 days ago'],
    ['2024-05-01', '2 years ago'],
])('describes %s as %s', (localDate, expected) => {
    expect(getFormatters('en').formatRelativeDate(localDate, NOW)).toBe(expected);
});

it.each([
    [140, '140\u00a0m'],
    [999.7, '1\u00a0km'],
    [2430, '2.4\u00a0km'],
    [135_400, '135\u00a0km'],
])('formats %d metres as %s', (distanceM, expected) => {
    expect(getFormatters('en').formatDistance(distanceM)).toBe(expected);
});

it.each([
    [7, '0:07'],
    [179.6, '3:00'],
])('formats %d seconds as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
});
