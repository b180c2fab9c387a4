import { chooseDefaultReview, type YearReview } from './yearReview';

const reviews = [{ year: 2026 }, { year: 2025 }] as YearReview[];

test.each([
    ['2026-01-31', 2025],
    ['2026-02-01', 2026],
    ['2028-01-10', 2026],
])('on %s opens the review of %d', (today, year) => {
    expect(chooseDefaultReview(reviews, today).year).toBe(year);
});
