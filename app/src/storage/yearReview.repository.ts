/** Aggregates by calendar year. No query returns a spot's name or position. */
import type { ActivityId } from '../domain/catalog';
import { BEST_PHOTO_COUNT, TOP_ACTIVITY_COUNT, type YearReview } from '../domain/share/yearReview';
import type { Transaction } from './database';

type YearCounts = Omit<YearReview, 'topActivityIds' | 'bestPhotoUris'>;

interface YearActivity {
    year: number;
    activityId: ActivityId;
}

interface YearPhoto {
    year: number;
    localUri: string;
}

const VISIT_YEAR = 'CAST(substr(localDate, 1, 4) AS INTEGER)';

function formatLocalYear(instantSql: string): string {
    return `CAST(strftime('%Y', ${instantSql} / 1000, 'unixepoch', 'localtime') AS INTEGER)`;
}

const SELECT_COUNTS = `
    SELECT year, COUNT(localDate) AS outdoorDayCount, SUM(visitCount) AS visitCount,
        SUM(spotCount) AS newSpotCount
    FROM (
        SELECT ${VISIT_YEAR} AS year, localDate, COUNT(*) AS visitCount, 0 AS spotCount
        FROM visits GROUP BY localDate
        UNION ALL
        SELECT ${formatLocalYear('createdAt')}, NULL, 0, 1 FROM spots
    )
    GROUP BY year ORDER BY year DESC`;

const SELECT_VISITED_ACTIVITIES = `
    SELECT ${VISIT_YEAR} AS year, activityId FROM visits JOIN spots ON spots.id = spotId
    GROUP BY year, activityId ORDER BY COUNT(*) DESC, activityId`;

const SELECT_NEW_ACTIVITIES = `
    SELECT ${formatLocalYear('createdAt')} AS year, activityId FROM spots
    GROUP BY year, activityId ORDER BY COUNT(*) DESC, activityId`;

/** Ranks by the spot's rating, then favourites, then covers. No spot repeats while others remain. */
const SELECT_BEST_PHOTOS = `
    WITH photos AS (
        SELECT localUri, spots.rowid AS spotKey, COALESCE(rating, 0) AS rating, favourite,
            media.id IS coverMediaId AS isCover,
            COALESCE(${VISIT_YEAR}, ${formatLocalYear('COALESCE(takenAt, createdAt)')}) AS year
        FROM media JOIN spots ON spots.id = media.spotId LEFT JOIN visits ON visits.id = visitId
        WHERE kind = 'photo'
    ), rankedInSpot AS (
        SELECT *, ROW_NUMBER() OVER (
            PARTITION BY year, spotKey ORDER BY isCover DESC, localUri
        ) AS spotRank FROM photos
    ), rankedInYear AS (
        SELECT year, localUri, ROW_NUMBER() OVER (
            PARTITION BY year ORDER BY spotRank, rating DESC, favourite DESC, isCover DESC, localUri
        ) AS yearRank FROM rankedInSpot WHERE spotRank <= ${BEST_PHOTO_COUNT}
    )
    SELECT year, localUri FROM rankedInYear WHERE yearRank <= ${BEST_PHOTO_COUNT} ORDER BY yearRank`;

/** Returns a review of each year with a visit or a new spot, newest first. */
export async function listYearReviews(transaction: Transaction): Promise<YearReview[]> {
    const years = await transaction.queryRows<YearCounts>(SELECT_COUNTS);
    const visitedActivities = await transaction.queryRows<YearActivity>(SELECT_VISITED_ACTIVITIES);
    const newActivities = await transaction.queryRows<YearActivity>(SELECT_NEW_ACTIVITIES);
    const photos = await transaction.queryRows<YearPhoto>(SELECT_BEST_PHOTOS);
    return years.map((counts) => ({
        ...counts,
        topActivityIds: (counts.visitCount > 0 ? visitedActivities : newActivities)
            .filter(({ year }) => year === counts.year)
            .slice(0, TOP_ACTIVITY_COUNT)
            .map(({ activityId }) => activityId),
        bestPhotoUris: photos
            .filter(({ year }) => year === counts.year)
            .map(({ localUri }) => localUri),
    }));
}
