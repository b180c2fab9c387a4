/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import fc from 'fast-check';

import { describeInTimeZones } from '../../../dev/testing/timeZones';
import { addDays } from './calendar';
import { calculateLongestStreakWeeks, calculateStreak, calculateStreakWeeks } from './streak';

describeInTimeZones('calculateStreakWeeks', () => {
    test.each([
        ['no visits', [], 0],
        ['several visits in one week', ['2026-10-12', '2026-10-12', '2026-10-18'], 1],
        ['a Sunday and the next Monday', ['2026-10-11', '2026-10-12'], 2],
        ['a Monday and the Sunday of the next week', ['2026-10-05', '2026-10-18'], 2],
        ['weeks 52, 53 and 1', ['2026-12-27', '2027-01-01', '2027-01-04'], 3],
        ['weeks 52 and 1 around an empty week 53', ['2026-12-27', '2027-01-04'], 1],
        ['weeks 52 and 1 of a year without week 53', ['2025-12-28', '2025-12-29'], 2],
        ['a visit after a gap week', ['2026-09-21', '2026-09-28', '2026-10-12'], 1],
        ['dates in any order', ['2026-10-12', '2026-09-28', '2026-10-05'], 3],
        [
            'the start of daylight saving in Los Angeles',
            ['2026-03-02', '2026-03-09', '2026-03-16'],
            3,
        ],
        ['the end of daylight saving in Auckland', ['2026-03-29', '2026-04-05', '2026-04-06'], 3],
        ['29 February', ['2028-02-27', '2028-02-29', '2028-03-06'], 3],
    ])('counts %s', (_, localDates, expected) => {
        expect(calculateStreakWeeks(localDates)).toBe(expected);
    });

    test('counts one visit on any weekday of each consecutive week', () => {
        const weekdays = fc.array(fc.integer({ min: 0, max: 6 }), { maxLength: 120 });
        fc.assert(
            fc.property(fc.nat(2000), weekdays, (firstWeek, weekdayOffsets) => {
                const localDates = weekdayOffsets.map((offset, index) =>
                    addDays('2001-01-01', (firstWeek + index) * 7 + offset),
                );
                expect(calculateStreakWeeks(localDates)).toBe(weekdayOffsets.length);
            }),
            { seed: 5 },
        );
    });
});

describeInTimeZones('calculateStreak', () => {
    test.each([
        ['2026-10-11', 'extended'],
        ['2026-10-18', 'extended'],
        ['2026-10-19', 'pending'],
        ['2026-10-25', 'pending'],
        ['2026-10-26', 'ended'],
    ])('on %s, a streak last extended on 12 October is %s', (today, expected) => {
        expect(calculateStreak(['2026-10-12'], today).status).toBe(expected);
    });

    test('has not started without visits', () => {
        expect(calculateStreak([], '2026-10-17').status).toBe('notStarted');
    });

    test('marks the recent weeks that have a visit', () => {
        const { recentWeeks } = calculateStreak(['2026-08-31', '2026-10-05'], '2026-10-17');
        expect(recentWeeks).toEqual([true, false, false, false, false, true, false]);
    });
});

test('the longest streak can precede the latest one', () => {
    expect(
        calculateLongestStreakWeeks(['2026-01-05', '2026-01-12', '2026-01-19', '2026-10-12']),
    ).toBe(3);
});
