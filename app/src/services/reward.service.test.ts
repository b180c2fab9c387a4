import { addSpot, addVisit, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { NO_REWARDS } from '../domain/progress/rewards';
import { loadJournalTotals, loadProgress } from './progress.service';
import { applyRewards, grantEarnedRewards } from './reward.service';
import { createSpot, deleteSpot } from './spot.service';

const FIVE_DATES = ['2026-05-01', '2026-05-02', '2026-05-03', '2026-05-04', '2026-05-05'];

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function logVisitsOn(spotId: string, dates: string[]) {
    const rewards = [];
    for (const date of dates) {
        rewards.push(
            (await addVisit(context, spotId, { visitedAt: Date.parse(`${date}T12:00`) })).rewards,
        );
    }
    return rewards;
}

test('the first spot earns 20 XP and one trophy', async () => {
    const { rewards } = await createSpot(context, buildSpotInput({ source: 'here' }));
    expect(rewards).toEqual({
        xp: 20,
        level: null,
        worldTier: null,
        trophyIds: ['spotCount1'],
        challenges: [],
    });
});

test('reports a level on the action that reaches it', async () => {
    const rewards = await logVisitsOn(await addSpot(context), FIVE_DATES);
    expect(rewards.map(({ level }) => level)).toEqual([null, null, 2, null, null]);
});

test('reports a world tier on the visit day that reaches it', async () => {
    const rewards = await logVisitsOn(await addSpot(context), FIVE_DATES);
    expect(rewards.map(({ worldTier }) => worldTier)).toEqual([null, null, null, null, 2]);
});

test('does not report a world tier that is reached a second time', async () => {
    const spotId = await addSpot(context);
    await logVisitsOn(spotId, FIVE_DATES);
    await deleteSpot(context, spotId);
    const rewards = await logVisitsOn(await addSpot(context), FIVE_DATES);
    expect(rewards.at(-1)?.worldTier).toBeNull();
});

test('a repeated call reports nothing', async () => {
    await logVisitsOn(await addSpot(context), FIVE_DATES);
    expect(await grantEarnedRewards(context)).toEqual(NO_REWARDS);
});

test('rewards roll back with their transaction', async () => {
    const action = context.database.runTransaction(async (transaction) => {
        await applyRewards(transaction, context, 500);
        throw new Error('disk full');
    });
    await expect(action).rejects.toThrow('disk full');
    expect((await loadProgress(context)).xp).toBe(0);
});

test('deleting a spot keeps the XP and recomputes the streak and tier', async () => {
    const spotId = await addSpot(context);
    await logVisitsOn(spotId, FIVE_DATES);
    await deleteSpot(context, spotId);
    expect(await loadProgress(context)).toMatchObject({
        xp: 70,
        level: 2,
        streakWeeks: 0,
        lastOutdoorWeek: null,
        worldTier: 1,
    });
});

test('a backdated visit closes a gap in the streak', async () => {
    await logVisitsOn(await addSpot(context), ['2026-09-28', '2026-10-12', '2026-10-05']);
    expect(await loadProgress(context)).toMatchObject({
        streakWeeks: 3,
        lastOutdoorWeek: '2026-W42',
    });
});

test('counts the visits of each of the last 12 months', async () => {
    await logVisitsOn(await addSpot(context), [
        '2025-10-31',
        '2025-11-01',
        '2026-10-01',
        '2026-10-02',
    ]);
    const { recentMonths } = await loadJournalTotals(context);
    expect(recentMonths.map(({ visitCount }) => visitCount)).toEqual([
        1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2,
    ]);
});
