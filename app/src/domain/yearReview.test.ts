import { buildSpot, buildVisit } from '../../../dev/testing/builders';
import { SNAPSHOT } from '../../../dev/testing/transferFiles';
import type { Media } from './types';
import { chooseDefaultReview, summarizeYears } from './yearReview';

const spots = [
    buildSpot({ id: 'lake', rating: 3 }),
    buildSpot({
        id: 'wood',
        rating: 5,
        activityId: 'forestWalk',
        createdAt: Date.parse('2025-06-01'),
    }),
];
const visits = [
    buildVisit({ id: 'old', spotId: 'wood', localDate: '2025-12-31' }),
    buildVisit({ spotId: 'wood', localDate: '2026-01-01' }),
    buildVisit({ spotId: 'lake', localDate: '2026-01-01' }),
    buildVisit({ spotId: 'lake', localDate: '2026-07-04' }),
];
const reviews = summarizeYears({ spots, visits, media: [] });

function buildPhoto(localUri: string, spotId: string, overrides: Partial<Media> = {}): Media {
    return { ...SNAPSHOT.media[0], backedUp: false, localUri, spotId, ...overrides };
}

test('counts days, visits and new spots per year, newest first', () => {
    expect(reviews).toMatchObject([
        { year: 2026, outdoorDayCount: 2, visitCount: 3, newSpotCount: 1 },
        { year: 2025, outdoorDayCount: 1, visitCount: 1, newSpotCount: 1 },
    ]);
});

test('ranks activities by visits', () => {
    expect(reviews[0].topActivityIds).toEqual(['canoeing', 'forestWalk']);
});

test('ranks the activities of new spots in a year without visits', () => {
    expect(summarizeYears({ spots, visits: [], media: [] })[0].topActivityIds).toEqual([
        'canoeing',
    ]);
});

test('picks photos of the best rated spots, one per spot first', () => {
    const media = [
        buildPhoto('lake-1', 'lake'),
        buildPhoto('lake-2', 'lake'),
        buildPhoto('wood-1', 'wood'),
        buildPhoto('wood-2', 'wood'),
    ];
    expect(summarizeYears({ spots, visits, media })[0].bestPhotoUris).toEqual([
        'wood-1',
        'lake-1',
        'wood-2',
    ]);
});

test('leaves out videos and the photos of other years', () => {
    const media = [
        buildPhoto('video', 'lake', { kind: 'video' }),
        buildPhoto('old', 'wood', { visitId: 'old' }),
    ];
    expect(summarizeYears({ spots, visits, media }).map((review) => review.bestPhotoUris)).toEqual([
        [],
        ['old'],
    ]);
});

test.each([
    ['2026-01-31', 2025],
    ['2026-02-01', 2026],
    ['2028-01-10', 2026],
])('on %s opens the review of %d', (today, year) => {
    expect(chooseDefaultReview(reviews, today).year).toBe(year);
});
