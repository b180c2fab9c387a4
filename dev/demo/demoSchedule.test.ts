import { toLocalDate } from '../../app/src/domain/dates';
import { calculateStreak } from '../../app/src/domain/streak';
import { scheduleDemoSpots } from './demoSchedule';

const MS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;

describe.each(['2026-10-17', '2027-01-10', '2027-03-29', '2028-07-05'])('on %s', (today) => {
    const now = new Date(`${today}T08:00`).getTime();
    const spots = scheduleDemoSpots(now);
    const visitDates = spots.flatMap((spot) =>
        spot.visits.map((visit) => toLocalDate(visit.visitedAt)),
    );

    test('the journal has 89 visit days', () => {
        expect(new Set(visitDates).size).toBe(89);
    });

    test('a six-week streak awaits a visit this week', () => {
        expect(calculateStreak(visitDates, today)).toMatchObject({
            weekCount: 6,
            status: 'pending',
        });
    });

    test('one visit has its anniversary today', () => {
        expect(visitDates.filter((date) => date.endsWith(today.slice(4)))).toHaveLength(1);
    });

    test('one favourite has had no visit for a year', () => {
        const neglectedSpots = spots.filter(
            (spot) =>
                spot.favourite && spot.visits.every((visit) => now - visit.visitedAt > MS_PER_YEAR),
        );
        expect(neglectedSpots.map((spot) => spot.name)).toEqual(['Glimmerdeep Cave']);
    });
});
