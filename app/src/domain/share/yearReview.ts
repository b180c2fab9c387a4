/** Summaries of calendar years. They hold no spot name and no position. */
import type { ActivityId } from '../catalog';
import type { LocalDate } from '../types';

export const TOP_ACTIVITY_COUNT = 3;
export const BEST_PHOTO_COUNT = 3;

export interface YearReview {
    year: number;
    outdoorDayCount: number;
    newSpotCount: number;
    visitCount: number;
    topActivityIds: ActivityId[];
    /** Paths relative to the documents directory, best first. */
    bestPhotoUris: string[];
}

/** Returns the newest of `reviews`, except in January, when the year just ended is of more interest. */
export function chooseDefaultReview(reviews: YearReview[], today: LocalDate): YearReview {
    const isJanuary = today.slice(5, 7) === '01';
    const previousYearReview = reviews.find(
        (review) => review.year === Number(today.slice(0, 4)) - 1,
    );
    return isJanuary && previousYearReview ? previousYearReview : reviews[0];
}
