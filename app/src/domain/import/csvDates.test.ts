import { toLocalDate } from '../dates';
import { parseDateColumn } from './csvDates';

const parseLocalDates = (...cells: string[]) =>
    parseDateColumn(cells).map((instant) => (instant === null ? null : toLocalDate(instant)));

test.each([
    '2024-08-02',
    '2024/8/2',
    '2024-08-02 23:59:59',
    '2024-08-02T00:10',
    '02.08.2024',
    '2.8.24 18:30',
    '2 August 2024',
    '2nd Aug 2024',
    '02-Aug-24',
    'August 2, 2024, 6:30 PM',
    '2\u00a0août 2024',
    '2. August 2024',
    '2 ago 2024',
])('reads %s', (cell) => {
    expect(parseLocalDates(cell)).toEqual(['2024-08-02']);
});

test('keeps the instant of a time with a UTC offset', () => {
    expect(parseDateColumn(['2024-05-02T12:00:00+02:00'])).toEqual([1714644000000]);
});

test('reads a two-digit year of the last century', () => {
    expect(parseLocalDates('31.12.99')).toEqual(['1999-12-31']);
});

test.each([
    ['25/12/2023', '2024-02-01'],
    ['12/25/2023', '2024-01-02'],
])('takes the order of day and month from the row %s', (otherCell, expected) => {
    expect(parseLocalDates('01/02/2024', otherCell)).toEqual([expected, '2023-12-25']);
});

test('does not guess the order of day and month', () => {
    expect(parseLocalDates('01/02/2024', '03/03/2024')).toEqual([null, '2024-03-03']);
});

test('reads only the unambiguous dates of a column that mixes both orders', () => {
    expect(parseLocalDates('01/02/2024', '25/12/2023', '12/26/2023')).toEqual([
        null,
        '2023-12-25',
        '2023-12-26',
    ]);
});

test.each(['', 'last summer', '2023-02-29', '31.04.2024', '2 jui 2024', '45414'])(
    'reads no date from %j',
    (cell) => {
        expect(parseDateColumn([cell])).toEqual([null]);
    },
);
