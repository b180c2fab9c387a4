import { addPhotoFiles, addSpot, addVisit, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { listMedia } from '../storage/media.repository';
import { listVisits } from '../storage/visit.repository';
import {
    createSpot,
    deleteSpot,
    loadSpotDetail,
    loadSpotSummaries,
    patchSpot,
    removeMedia,
    updateSpot,
} from './spot.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function addSpots(spotCount: number) {
    for (let index = 0; index < spotCount; index += 1) {
        await addSpot(context);
    }
}

describe('createSpot', () => {
    it('pays 20 XP', async () => {
        const { rewards } = await createSpot(context, buildSpotInput());
        expect(rewards.xp).toBe(20);
    });

    it('creates no visit', async () => {
        const { summary } = await createSpot(context, buildSpotInput());
        expect(summary.visitCount).toBe(0);
    });

    it('caps the XP of its photos at 10', async () => {
        const media = await addPhotoFiles(context, 7);
        const { rewards } = await createSpot(context, buildSpotInput({ media }));
        expect(rewards.xp).toBe(30);
    });

    it('stores SQL syntax in a name as text', async () => {
        const name = "L'Étang'); DROP TABLE spots; --";
        const { summary } = await createSpot(context, buildSpotInput({ name }));
        expect(summary.name).toBe(name);
    });

    it('refuses a blank name', async () => {
        await expect(addSpot(context, { name: '  ' })).rejects.toThrow('nameRequired');
    });

    it('refuses the 31st spot of a free user', async () => {
        await addSpots(30);
        await expect(addSpot(context)).rejects.toMatchObject({ code: 'spotLimitReached' });
    });

    it('admits only one of two concurrent 30th spots', async () => {
        await addSpots(29);
        await Promise.allSettled([addSpot(context), addSpot(context)]);
        expect(await loadSpotSummaries(context)).toHaveLength(30);
    });

    it('accepts the 31st spot of a Premium user', async () => {
        await context.settings.update({ premium: true });
        await addSpots(31);
        expect(await loadSpotSummaries(context)).toHaveLength(31);
    });

    it('saves nothing when it has 51 media items', async () => {
        const media = await addPhotoFiles(context, 51);
        await expect(addSpot(context, { media })).rejects.toMatchObject({
            code: 'mediaLimitReached',
        });
        expect(await loadSpotSummaries(context)).toEqual([]);
    });
});

describe('updateSpot', () => {
    it('keeps the visits', async () => {
        const spotId = await addSpot(context);
        await addVisit(context, spotId);
        const { summary } = await updateSpot(context, spotId, buildSpotInput({ name: 'Renamed' }));
        expect(summary).toMatchObject({ name: 'Renamed', visitCount: 1 });
    });

    it('keeps the media of the visits', async () => {
        const spotId = await addSpot(context);
        await addVisit(context, spotId, { media: await addPhotoFiles(context, 2) });
        const { summary } = await updateSpot(context, spotId, buildSpotInput());
        expect(summary.mediaCount).toBe(2);
    });

    it('does not pay again for a photo that is removed and added', async () => {
        const spotId = await addSpot(context, { media: await addPhotoFiles(context, 1) });
        await updateSpot(context, spotId, buildSpotInput({ media: [] }));
        const media = await addPhotoFiles(context, 1);
        const { rewards } = await updateSpot(context, spotId, buildSpotInput({ media }));
        expect(rewards.xp).toBe(0);
    });

    it('deletes the files of a removed photo', async () => {
        const spotId = await addSpot(context, { media: await addPhotoFiles(context, 1) });
        await updateSpot(context, spotId, buildSpotInput({ media: [] }));
        expect(context.documents.listPaths()).toEqual([]);
    });
});

describe('the cover', () => {
    it('is the chosen photo', async () => {
        const media = await addPhotoFiles(context, 2);
        const spotId = await addSpot(context, { media });
        const { summary } = await patchSpot(context, spotId, { coverMediaId: media[1].id });
        expect(summary.coverMediaId).toBe(media[1].id);
    });

    it('is the photo of the newest visit when the spot has none of its own', async () => {
        const [olderPhoto, newerPhoto] = await addPhotoFiles(context, 2);
        const spotId = await addSpot(context);
        await addVisit(context, spotId, {
            visitedAt: Date.parse('2026-05-24'),
            media: [olderPhoto],
        });
        await addVisit(context, spotId, {
            visitedAt: Date.parse('2026-08-09'),
            media: [newerPhoto],
        });
        const [summary] = await loadSpotSummaries(context);
        expect(summary.coverMediaId).toBe(newerPhoto.id);
    });

    it('falls back to the first photo when the chosen one is removed', async () => {
        const media = await addPhotoFiles(context, 2);
        const spotId = await addSpot(context, { media });
        await patchSpot(context, spotId, { coverMediaId: media[1].id });
        const { summary } = await removeMedia(context, spotId, media[1].id);
        expect(summary.coverMediaId).toBe(media[0].id);
    });
});

describe('deleteSpot', () => {
    let spotId: string;

    beforeEach(async () => {
        spotId = await addSpot(context, { media: await addPhotoFiles(context, 1) });
        await addVisit(context, spotId, { media: await addPhotoFiles(context, 1) });
        await deleteSpot(context, spotId);
    });

    it('deletes the spot, its visits and its media rows', async () => {
        expect(await loadSpotDetail(context, spotId)).toBeNull();
        expect(await context.database.runTransaction(listVisits)).toEqual([]);
        expect(await context.database.runTransaction(listMedia)).toEqual([]);
    });

    it('deletes the copied files', () => {
        expect(context.documents.listPaths()).toEqual([]);
    });

    it('keeps the library originals', () => {
        expect(context.disk.listUris('file:///library/')).toHaveLength(2);
    });
});

it('loads all summaries in one query', async () => {
    await addSpots(5);
    const queryRows = jest.spyOn(await context.openSqlDriver(), 'queryRows');
    await loadSpotSummaries(context);
    expect(queryRows).toHaveBeenCalledTimes(1);
});
