/** Summaries of calendar years. They hold no spot name and no position. */
import type { ActivityId } from './catalog';
import type { LocalDate, Media, Spot, Visit } from './types';

const TOP_ACTIVITY_COUNT = 3;
const BEST_PHOTO_COUNT = 3;

export interface YearReview {
    year: number;
    outdoorDayCount: number;
    newSpotCount: number;
    visitCount: number;
    topActivityIds: ActivityId[];
    /** Paths relative to the documents directory, best first. */
    bestPhotoUris: string[];
}

interface Journal {
    spots: Spot[];
    visits: Visit[];
    media: Media[];
}

function getYear(value: number | LocalDate): number {
    return typeof value === 'string' ? Number(value.slice(0, 4)) : new Date(value).getFullYear();
}

/** Orders the distinct `activityIds` by frequency. */
function rankActivities(activityIds: ActivityId[]): ActivityId[] {
    const counts = new Map<ActivityId, number>();
    for (const activityId of activityIds) {
        counts.set(activityId, (counts.get(activityId) ?? 0) + 1);
    }
    return [...counts]
        .sort((first, second) => second[1] - first[1])
        .map(([activityId]) => activityId);
}

/** Ranks by the spot's rating, then favourites, then covers. No spot repeats while others remain. */
function rankPhotos(photos: Media[], spotsById: Record<string, Spot>): Media[] {
    const rankedPhotos = [...photos].sort((first, second) => {
        const firstSpot = spotsById[first.spotId];
        const secondSpot = spotsById[second.spotId];
        return (
            (secondSpot.rating ?? 0) - (firstSpot.rating ?? 0) ||
            Number(secondSpot.favourite) - Number(firstSpot.favourite) ||
            Number(second.id === secondSpot.coverMediaId) -
                Number(first.id === firstSpot.coverMediaId)
        );
    });
    const bestBySpotId = new Map<string, Media>();
    for (const photo of rankedPhotos) {
        if (!bestBySpotId.has(photo.spotId)) {
            bestBySpotId.set(photo.spotId, photo);
        }
    }
    return [...new Set([...bestBySpotId.values(), ...rankedPhotos])];
}

/** Returns a review of each year with a visit or a new spot, newest first. */
export function summarizeYears({ spots, visits, media }: Journal): YearReview[] {
    const spotsById = Object.fromEntries(spots.map((spot) => [spot.id, spot]));
    const visitDates = new Map<string | null, LocalDate>(
        visits.map((visit) => [visit.id, visit.localDate]),
    );
    const photos = media.filter((item) => item.kind === 'photo');

    function getPhotoYear(photo: Media): number {
        return getYear(
            visitDates.get(photo.visitId) ?? photo.takenAt ?? spotsById[photo.spotId].createdAt,
        );
    }

    function summarizeYear(year: number): YearReview {
        const yearVisits = visits.filter((visit) => getYear(visit.localDate) === year);
        const newSpots = spots.filter((spot) => getYear(spot.createdAt) === year);
        const activeSpots =
            yearVisits.length > 0 ? yearVisits.map((visit) => spotsById[visit.spotId]) : newSpots;
        const yearPhotos = photos.filter((photo) => getPhotoYear(photo) === year);
        return {
            year,
            outdoorDayCount: new Set(yearVisits.map((visit) => visit.localDate)).size,
            newSpotCount: newSpots.length,
            visitCount: yearVisits.length,
            topActivityIds: rankActivities(activeSpots.map((spot) => spot.activityId)).slice(
                0,
                TOP_ACTIVITY_COUNT,
            ),
            bestPhotoUris: rankPhotos(yearPhotos, spotsById)
                .slice(0, BEST_PHOTO_COUNT)
                .map((photo) => photo.localUri),
        };
    }

    const years = new Set([
        ...visits.map((visit) => getYear(visit.localDate)),
        ...spots.map((spot) => getYear(spot.createdAt)),
    ]);
    return [...years].sort((first, second) => second - first).map(summarizeYear);
}

/** Returns the newest of `reviews`, except in January, when the year just ended is of more interest. */
export function chooseDefaultReview(reviews: YearReview[], today: LocalDate): YearReview {
    const isJanuary = today.slice(5, 7) === '01';
    const previousYearReview = reviews.find((review) => review.year === getYear(today) - 1);
    return isJanuary && previousYearReview ? previousYearReview : reviews[0];
}
