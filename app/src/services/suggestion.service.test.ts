import { addSpot } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import {
    buildPhotos,
    offsetPosition,
    ORIGIN,
    toFakePhoto,
} from '../../../dev/testing/photoLibraries';
import { runScan } from '../../../dev/testing/runScan';
import type { DatedPhoto } from '../domain/photoDays';
import {
    dismissSuggestion,
    loadSuggestionDetails,
    loadUnvisitedPhotoDays,
    openSuggestion,
    undoDismissal,
} from './suggestion.service';
import { addPastVisits } from './visit.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function scanPhotos(photos: DatedPhoto[]) {
    context.photoLibrary.setPhotos(photos.map(toFakePhoto));
    return (await runScan(context)).candidates;
}

describe('openSuggestion', () => {
    it('returns the same id for the same cluster after a rescan', async () => {
        const photos = [
            ...buildPhotos('south', ORIGIN, 3),
            ...buildPhotos('north', offsetPosition(ORIGIN, 70), 4),
        ];
        const firstId = await openSuggestion(context, (await scanPhotos(photos))[0]);
        expect(await openSuggestion(context, (await scanPhotos(photos))[0])).toBe(firstId);
    });

    it('returns the same id after an undone dismissal', async () => {
        const [candidate] = await scanPhotos(buildPhotos('lake', ORIGIN, 3));
        const firstId = await openSuggestion(context, candidate);
        await undoDismissal(context, await dismissSuggestion(context, candidate));
        expect(await openSuggestion(context, candidate)).toBe(firstId);
    });
});

describe('loadSuggestionDetails', () => {
    async function loadDetails(photoCount: number, dayCount: number) {
        const [candidate] = await scanPhotos(buildPhotos('lake', ORIGIN, photoCount, dayCount));
        return loadSuggestionDetails(context, await openSuggestion(context, candidate));
    }

    it('describes each default photo as a media source', async () => {
        expect((await loadDetails(1, 1))?.defaultPhotos).toMatchObject([
            {
                uri: 'ph://lake-0',
                kind: 'photo',
                assetId: 'lake-0',
                takenAt: Date.parse('2020-07-01T10:00:00Z'),
            },
        ]);
    });

    it('attaches at most 50 photos', async () => {
        expect((await loadDetails(120, 3))?.defaultPhotos).toHaveLength(50);
    });

    it.each([
        [19, true],
        [20, false],
    ])('for %d photo days sets addsPastVisitsByDefault to %s', async (dayCount, expected) => {
        expect((await loadDetails(40, dayCount))?.addsPastVisitsByDefault).toBe(expected);
    });

    it('offers no past visit for a day in the future', async () => {
        context.clock.setTime('2020-07-01T20:00:00Z');
        expect((await loadDetails(2, 2))?.pastVisits).toMatchObject([{ localDate: '2020-07-01' }]);
    });

    it('returns null for an unknown id', async () => {
        expect(await loadSuggestionDetails(context, 'unknown')).toBeNull();
    });
});

describe('loadUnvisitedPhotoDays', () => {
    async function listDates(spotId: string) {
        return (await loadUnvisitedPhotoDays(context, spotId)).map(({ localDate }) => localDate);
    }

    it('lists the days with photos within 150 m, newest first', async () => {
        await scanPhotos([
            ...buildPhotos('near', offsetPosition(ORIGIN, 105, 105), 2, 2),
            ...buildPhotos('far', offsetPosition(ORIGIN, 0, 151), 3, 3),
        ]);
        expect(await listDates(await addSpot(context, ORIGIN))).toEqual([
            '2020-07-02',
            '2020-07-01',
        ]);
    });

    it('describes a day by its first photo and its photo count', async () => {
        await scanPhotos(buildPhotos('lake', ORIGIN, 3));
        expect(await loadUnvisitedPhotoDays(context, await addSpot(context, ORIGIN))).toEqual([
            {
                localDate: '2020-07-01',
                visitedAt: Date.parse('2020-07-01T10:00:00Z'),
                firstAssetId: 'lake-0',
                photoCount: 3,
            },
        ]);
    });

    it('finds photos across the antimeridian', async () => {
        await scanPhotos(buildPhotos('reef', { lat: -16.8, lon: 179.9996 }, 1));
        const spotId = await addSpot(context, { lat: -16.8, lon: -179.9996 });
        expect(await listDates(spotId)).toEqual(['2020-07-01']);
    });

    it('omits a day that has a visit', async () => {
        await scanPhotos(buildPhotos('lake', ORIGIN, 2, 2));
        const spotId = await addSpot(context, ORIGIN);
        const [newestDay] = await loadUnvisitedPhotoDays(context, spotId);
        await addPastVisits(context, spotId, [newestDay]);
        expect(await listDates(spotId)).toEqual(['2020-07-01']);
    });

    it('omits photos dated in the future', async () => {
        context.clock.setTime('2020-07-01T20:00:00Z');
        await scanPhotos(buildPhotos('lake', ORIGIN, 2, 2));
        expect(await listDates(await addSpot(context, ORIGIN))).toEqual(['2020-07-01']);
    });
});
