import { addSpot, addVisit, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { insertFixtures } from '../../../dev/testing/progressFixtures';
import { addDays } from '../domain/calendar';
import type { Snapshot } from '../domain/snapshot';
import { loadMemories } from '../services/memory.service';
import { prepareRestore } from '../services/restore.service';
import { grantEarnedRewards } from '../services/reward.service';
import { createSnapshot } from '../services/snapshot.service';
import { celebrationDismissed, selectPendingAchievements } from './celebration.slice';
import { clockTicked } from './device.slice';
import { createSpot, deleteSpot, logVisit } from './journal.thunks';
import { appForegrounded, appLaunched } from './lifecycle.events';
import { deleteAllData } from './settings.thunks';
import { type AppStore, openStore } from './store';
import { restoreJournal } from './transfer.thunks';

let context: TestContext;
let store: AppStore;

beforeEach(async () => {
    context = await createTestContext({ notifications: true });
    context.notifications.permission = 'granted';
    store = await openStore(context);
});

/** The fakes use no timers, so every listener has finished by the next macrotask. */
function flushListeners() {
    return new Promise((resolve) => setImmediate(resolve));
}

async function launchWithVisitOn(localDate: string) {
    await insertFixtures(context, [{ id: 'spot', visits: [{ localDate }] }]);
    store.dispatch(appLaunched());
    await flushListeners();
}

test('generates memories at launch', async () => {
    await launchWithVisitOn('2025-10-17');
    expect(await loadMemories(context)).toMatchObject([{ date: '2026-10-17' }]);
});

test.each([
    ['the app returns to the foreground', () => appForegrounded()],
    ['the app stays open', () => clockTicked(context.clock.now())],
])('generates the memories of a new day when %s', async (_, createAction) => {
    await launchWithVisitOn('2025-10-18');
    context.clock.setTime('2026-10-18T00:01');
    store.dispatch(createAction());
    await flushListeners();
    expect(await loadMemories(context)).toMatchObject([{ date: '2026-10-18' }]);
});

test('reschedules notifications when the language changes', async () => {
    await launchWithVisitOn('2025-11-01');
    await context.settings.update({ language: 'it' });
    await flushListeners();
    expect(context.notifications.scheduled).toMatchObject([{ title: 'Accadde oggi' }]);
});

test.each([
    ['its spot is deleted', () => deleteSpot('spot')],
    ['all data is deleted', () => deleteAllData()],
])('cancels a notification when %s', async (_, createThunk) => {
    await launchWithVisitOn('2025-11-01');
    await store.dispatch(createThunk());
    await flushListeners();
    expect(context.notifications.scheduled).toEqual([]);
});

test('cancels a notification when the setting is disabled while the database is failing', async () => {
    await launchWithVisitOn('2025-11-01');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('disk full'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await context.settings.update({ notifications: false });
    await flushListeners();
    expect(context.notifications.scheduled).toEqual([]);
});

test('coalesces a burst of triggers into the running refresh and one more', async () => {
    const replaceScheduled = jest.spyOn(context.notifications, 'replaceScheduled');
    for (let index = 0; index < 10; index += 1) {
        store.dispatch(appForegrounded());
    }
    await flushListeners();
    expect(replaceScheduled).toHaveBeenCalledTimes(2);
});

test('an upgrade celebrates the world tier already earned', async () => {
    await insertFixtures(context, [
        {
            visits: Array.from({ length: 40 }, (_, index) => ({
                localDate: addDays('2026-01-01', index),
            })),
        },
    ]);
    await grantEarnedRewards(context);
    await context.settings.update({ premium: true });
    await flushListeners();
    expect(selectPendingAchievements(store.getState())).toEqual([
        { kind: 'worldTier', worldTier: 4 },
    ]);
});

describe('a restore with Premium', () => {
    async function restoreWithPremium(snapshot: Snapshot) {
        await context.settings.update({ premium: true });
        await store.dispatch(restoreJournal(await prepareRestore(context, snapshot, 'archive')));
        await flushListeners();
    }

    test('unlocks the legendary trophies that a free journal has earned', async () => {
        const freeContext = await createTestContext();
        await addSpot(freeContext, { lat: 46, lon: 8 });
        await addSpot(freeContext, { lat: -41, lon: 174 });
        await restoreWithPremium(await createSnapshot(freeContext));
        expect(selectPendingAchievements(store.getState())).toMatchObject([
            { trophy: { id: 'spotDistanceKm5000' } },
        ]);
    });

    test('leaves a journal of an earlier season identical', async () => {
        const sourceContext = await createTestContext({ premium: true });
        sourceContext.clock.setTime('2026-05-01T12:00');
        await addVisit(sourceContext, await addSpot(sourceContext, { activityId: 'castle' }));
        const snapshot = await createSnapshot(sourceContext);
        await restoreWithPremium(snapshot);
        expect(await createSnapshot(context)).toEqual({
            ...snapshot,
            createdAt: context.clock.now(),
        });
    });
});

test('the rewards of consecutive actions make one celebration', async () => {
    const { summary } = await store.dispatch(createSpot(buildSpotInput()));
    await store.dispatch(
        logVisit(summary.id, { visitedAt: Date.parse('2026-06-01T10:00Z'), note: null, media: [] }),
    );
    expect(selectPendingAchievements(store.getState())).toMatchObject([
        { trophy: { id: 'spotCount1' } },
        { trophy: { id: 'visitCount1' } },
        { trophy: { id: 'lakeVisitCount1' } },
    ]);
});

test('dismissing a celebration clears it', async () => {
    await store.dispatch(createSpot(buildSpotInput()));
    store.dispatch(celebrationDismissed());
    expect(selectPendingAchievements(store.getState())).toEqual([]);
});
