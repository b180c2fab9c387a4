import { addPhotoFiles, addSpot, addVisit, buildVisit } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { insertVisits, listVisits } from '../storage/visit.repository';
import { addPastVisits, deleteVisit, updateVisit } from './visit.service';

let context: TestContext;
let spotId: string;

beforeEach(async () => {
    context = await createTestContext();
    spotId = await addSpot(context);
});

async function readFirstVisit() {
    return (await context.database.runTransaction(listVisits))[0];
}

describe('logVisit', () => {
    it.each([
        [0, 10],
        [2, 14],
        [6, 20],
    ])('with %i photos pays %i XP', async (photoCount, expectedXp) => {
        await addVisit(context, spotId, { media: await addPhotoFiles(context, photoCount) });
        expect((await readFirstVisit()).xpAwarded).toBe(expectedXp);
    });

    it('stores the local date', async () => {
        await addVisit(context, spotId, { visitedAt: new Date('2026-06-15T00:30').getTime() });
        expect((await readFirstVisit()).localDate).toBe('2026-06-15');
    });

    it('refuses a future instant', async () => {
        const visitedAt = context.clock.now() + 1;
        await expect(addVisit(context, spotId, { visitedAt })).rejects.toMatchObject({
            code: 'visitInFuture',
        });
    });

    it('counts the media of all visits toward the limit of 50', async () => {
        await addVisit(context, spotId, { media: await addPhotoFiles(context, 50) });
        const media = await addPhotoFiles(context, 1);
        await expect(addVisit(context, spotId, { media })).rejects.toMatchObject({
            code: 'mediaLimitReached',
        });
    });

    it('keeps the newest visit as the last one when an older one is added', async () => {
        await addVisit(context, spotId);
        const { summary } = await addVisit(context, spotId, {
            visitedAt: Date.parse('2025-01-05'),
        });
        expect(summary.lastVisitDate).toBe('2026-10-17');
    });
});

describe('updateVisit', () => {
    // Logged in a time zone whose date differs from that of every other zone.
    const visit = buildVisit({
        visitedAt: Date.parse('2026-06-14T10:30Z'),
        localDate: '2026-06-15',
    });

    beforeEach(() =>
        context.database.runTransaction((transaction) =>
            insertVisits(transaction, [{ ...visit, spotId }]),
        ),
    );

    it('keeps the original local date when only the note changes', async () => {
        await updateVisit(context, visit.id, {
            visitedAt: visit.visitedAt,
            note: 'Fog',
            media: [],
        });
        expect(await readFirstVisit()).toMatchObject({ note: 'Fog', localDate: '2026-06-15' });
    });

    it('changes the local date with the instant', async () => {
        const visitedAt = new Date('2026-03-02T12:00').getTime();
        await updateVisit(context, visit.id, { visitedAt, note: null, media: [] });
        expect((await readFirstVisit()).localDate).toBe('2026-03-02');
    });
});

it('deletes a visit with its files', async () => {
    await addVisit(context, spotId, { media: await addPhotoFiles(context, 1) });
    const { summary } = await deleteVisit(context, (await readFirstVisit()).id);
    expect(summary).toMatchObject({ visitCount: 0, mediaCount: 0 });
    expect(context.documents.listPaths()).toEqual([]);
});

it('adds a past visit only once for a day', async () => {
    const pastVisits = [{ visitedAt: Date.parse('2024-07-12T10:00Z'), localDate: '2024-07-12' }];
    await addPastVisits(context, spotId, pastVisits);
    const { summary } = await addPastVisits(context, spotId, pastVisits);
    expect(summary.visitCount).toBe(1);
});
