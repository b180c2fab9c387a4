import { countElapsedYears } from './memories';

test.each([
    ['2025-10-17', '2026-10-17', 1],
    ['2025-12-30', '2027-01-02', 1],
    ['2025-10-17', '2028-10-16', 2],
    ['2024-02-29', '2027-02-28', 3],
    ['2024-02-29', '2028-02-28', 3],
])('a visit on %s is, on %s, %i years ago', (visitDate, today, expected) => {
    expect(countElapsedYears(visitDate, today)).toBe(expected);
});
