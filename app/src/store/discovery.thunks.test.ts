import { buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import {
    buildPhotos,
    offsetPosition,
    ORIGIN,
    toFakePhoto,
} from '../../../dev/testing/photoLibraries';
import { runScan } from '../../../dev/testing/runScan';
import { selectSuggestionSections, type SuggestionCandidate } from '../domain/suggestions';
import { loadSpotDetail } from '../services/spot.service';
import { loadReviewedSuggestions } from '../services/suggestion.service';
import {
    acceptSuggestion,
    dismissSuggestion,
    openSuggestion,
    undoDismissal,
} from './discovery.thunks';
import { createSpot, updateSpot } from './journal.thunks';
import { type AppStore, openStore } from './store';

const LAKE_PHOTOS = buildPhotos('lake', ORIGIN, 5, 2);

let context: TestContext;
let store: AppStore;
let candidate: SuggestionCandidate;

async function rescanOutings() {
    const { candidates } = await runScan(context);
    return selectSuggestionSections(
        candidates,
        store.getState().spots,
        await loadReviewedSuggestions(context),
    ).outings;
}

async function acceptCandidate(addsPastVisits = true) {
    const suggestionId = await store.dispatch(openSuggestion(candidate));
    return store.dispatch(
        acceptSuggestion({ ...buildSpotInput(ORIGIN), suggestionId, addsPastVisits }),
    );
}

beforeEach(async () => {
    context = await createTestContext();
    store = await openStore(context);
    context.photoLibrary.setPhotos(LAKE_PHOTOS.map(toFakePhoto));
    [candidate] = await rescanOutings();
});

describe('accepting a suggestion', () => {
    it('saves a photo spot with one past visit per photo day', async () => {
        const { summary } = await acceptCandidate();
        expect(await loadSpotDetail(context, summary.id)).toMatchObject({
            spot: { source: 'photo' },
            visits: [
                { localDate: '2020-07-02' },
                { localDate: '2020-07-01', visitedAt: Date.parse('2020-07-01T10:00:00Z') },
            ],
        });
    });

    it('awards XP for the past visits', async () => {
        expect((await acceptCandidate()).rewards.xp).toBe(40);
    });

    it('adds no visits when addsPastVisits is false', async () => {
        expect((await acceptCandidate(false)).summary.visitCount).toBe(0);
    });

    it('keeps it listed while no spot is saved', async () => {
        await store.dispatch(openSuggestion(candidate));
        expect(await rescanOutings()).toHaveLength(1);
    });

    it('keeps it listed when the spot limit refuses the save', async () => {
        for (let index = 0; index < 30; index += 1) {
            await store.dispatch(createSpot(buildSpotInput()));
        }
        await expect(acceptCandidate()).rejects.toMatchObject({ code: 'spotLimitReached' });
        expect(await rescanOutings()).toHaveLength(1);
    });

    it('keeps it hidden after the pin of its spot has moved', async () => {
        const { summary } = await acceptCandidate();
        await store.dispatch(updateSpot(summary.id, buildSpotInput(offsetPosition(ORIGIN, 3000))));
        expect(await rescanOutings()).toEqual([]);
    });
});

describe('dismissing a suggestion', () => {
    it('keeps it hidden after a rescan with a new photo nearby', async () => {
        await store.dispatch(dismissSuggestion(candidate));
        context.photoLibrary.setPhotos(
            [...LAKE_PHOTOS, ...buildPhotos('new', offsetPosition(ORIGIN, 120), 1)].map(
                toFakePhoto,
            ),
        );
        expect(await rescanOutings()).toEqual([]);
    });

    it('can be undone', async () => {
        await store.dispatch(undoDismissal(await store.dispatch(dismissSuggestion(candidate))));
        expect(await rescanOutings()).toHaveLength(1);
    });

    it('stores one row after a double tap', async () => {
        await Promise.all([
            store.dispatch(dismissSuggestion(candidate)),
            store.dispatch(dismissSuggestion(candidate)),
        ]);
        expect(await loadReviewedSuggestions(context)).toHaveLength(1);
    });
});
