/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { format, parseISO } from 'date-fns';
import fc from 'fast-check';

import { describeInTimeZones } from '../../../dev/testing/timeZones';
import {
    addDays,
    countDaysBetween,
    formatIsoWeek,
    getMonthStart,
    getPeriodRange,
} from './calendar';

describeInTimeZones('calendar', () => {
    test.each([
        ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
        ['week', '2026-03-08', '2026-03-02', '2026-03-08'],
        ['week', '2026-09-28', '2026-09-28', '2026-10-04'],
        ['month', '2028-02-29', '2028-02-01', '2028-02-29'],
        ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
        ['season', '2028-01-10', '2027-12-01', '2028-02-29'],
        ['season', '2026-12-01', '2026-12-01', '2027-02-28'],
        ['season', '2026-11-30', '2026-09-01', '2026-11-30'],
    ] as const)('the %s of %s is %s to %s', (period, date, start, end) => {
        expect(getPeriodRange(period, date)).toEqual({ start, end });
    });

    test('counts whole days across daylight-saving changes', () => {
        expect(countDaysBetween('2026-03-01', '2026-04-10')).toBe(40);
    });

    test('offsets months across a year boundary', () => {
        expect(getMonthStart('2026-01-31', -11)).toBe('2025-02-01');
    });

    test('assigns 1 January 2027 to week 53 of 2026', () => {
        expect(formatIsoWeek('2027-01-01')).toBe('2026-W53');
    });

    test('formats ISO weeks as date-fns does', () => {
        fc.assert(
            fc.property(fc.nat(30_000), (dayCount) => {
                const date = addDays('1965-01-01', dayCount);
                expect(formatIsoWeek(date)).toBe(format(parseISO(date), "RRRR-'W'II"));
            }),
            { seed: 5, numRuns: 1000 },
        );
    });
});
