import { buildSpot, buildVisit } from '../../../dev/testing/builders';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { SNAPSHOT } from '../../../dev/testing/transferFiles';
import type { Media, Visit } from '../domain/types';
import { insertMedia } from './media.repository';
import { insertSpots } from './spot.repository';
import { insertVisits } from './visit.repository';
import { listYearReviews } from './yearReview.repository';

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
    buildVisit({ id: 'a', spotId: 'wood', localDate: '2026-01-01' }),
    buildVisit({ id: 'b', spotId: 'lake', localDate: '2026-01-01' }),
    buildVisit({ id: 'c', spotId: 'lake', localDate: '2026-07-04' }),
];

async function listReviews(journalVisits: Visit[], media: Media[] = []) {
    const { database } = await createTestContext();
    return database.runTransaction(async (transaction) => {
        await insertSpots(transaction, spots);
        await insertVisits(transaction, journalVisits);
        await insertMedia(transaction, media);
        return listYearReviews(transaction);
    });
}

function buildPhoto(localUri: string, spotId: string, overrides: Partial<Media> = {}): Media {
    return { ...SNAPSHOT.media[0], backedUp: false, id: localUri, localUri, spotId, ...overrides };
}

test('counts days, visits and new spots per year, newest first', async () => {
    expect(await listReviews(visits)).toMatchObject([
        { year: 2026, outdoorDayCount: 2, visitCount: 3, newSpotCount: 1 },
        { year: 2025, outdoorDayCount: 1, visitCount: 1, newSpotCount: 1 },
    ]);
});

test('ranks activities by visits', async () => {
    expect((await listReviews(visits))[0].topActivityIds).toEqual(['canoeing', 'forestWalk']);
});

test('ranks the activities of new spots in a year without visits', async () => {
    expect((await listReviews([]))[0].topActivityIds).toEqual(['canoeing']);
});

test('picks photos of the best rated spots, one per spot first', async () => {
    const media = [
        buildPhoto('lake-1', 'lake'),
        buildPhoto('lake-2', 'lake'),
        buildPhoto('wood-1', 'wood'),
        buildPhoto('wood-2', 'wood'),
    ];
    expect((await listReviews(visits, media))[0].bestPhotoUris).toEqual([
        'wood-1',
        'lake-1',
        'wood-2',
    ]);
});

test('leaves out videos and the photos of other years', async () => {
    const media = [
        buildPhoto('video', 'lake', { kind: 'video' }),
        buildPhoto('old', 'wood', { visitId: 'old' }),
    ];
    expect((await listReviews(visits, media)).map((review) => review.bestPhotoUris)).toEqual([
        [],
        ['old'],
    ]);
});

test('dates a photo in the local time zone', async () => {
    const media = [
        buildPhoto('first', 'lake', { takenAt: new Date(2026, 0, 1, 0, 1).getTime() }),
        buildPhoto('last', 'lake', { takenAt: new Date(2025, 11, 31, 23, 59).getTime() }),
    ];
    expect(await listReviews(visits, media)).toMatchObject([
        { bestPhotoUris: ['first'] },
        { bestPhotoUris: ['last'] },
    ]);
});
