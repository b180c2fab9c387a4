/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { addPhotoFiles, addSpot, addVisit, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { insertFixtures } from '../../../dev/testing/progressFixtures';
import { describeInTimeZones, setTimeZone } from '../../../dev/testing/timeZones';
import { addDays, getPeriodRange } from '../domain/calendar';
import { ACTIVITY_IDS, type ActivityId } from '../domain/catalog';
import {
    CHALLENGE_TEMPLATES,
    type ChallengeRuleKey,
    selectChallenge,
} from '../domain/progress/challenges';
import { CHALLENGE_PERIODS, type ChallengePeriod } from '../domain/types';
import { loadChallenges } from './challenge.service';
import { grantEarnedRewards } from './reward.service';
import { createSpot, deleteSpot } from './spot.service';

const FAMILY_RULE_ACTIVITIES: Partial<Record<ChallengeRuleKey, ActivityId>> = {
    meadowVisitCount: 'picnic',
    watersideVisitCount: 'beach',
    forestVisitCount: 'forestWalk',
    snowVisitCount: 'sledging',
};
/** UTC times at latitude 0 and longitude 0. */
const SUN_RULE_TIMES: Partial<Record<ChallengeRuleKey, string>> = {
    twilightVisitCount: '18:00',
    nightVisitCount: '22:00',
};

/** Moves the clock to the end of the next period whose challenge has `ruleKey`. */
function moveToChallenge(context: TestContext, period: ChallengePeriod, ruleKey: ChallengeRuleKey) {
    let range = getPeriodRange(period, '2026-10-17');
    while (selectChallenge(period, range.start, 'north').ruleKey !== ruleKey) {
        range = getPeriodRange(period, addDays(range.end, 1));
    }
    context.clock.setTime(`${range.end}T23:59`);
    return range;
}

async function loadChallenge(context: TestContext, period: ChallengePeriod) {
    return (await loadChallenges(context)).find((challenge) => challenge.period === period);
}

describe.each(CHALLENGE_PERIODS)('%s template', (period) => {
    test.each(CHALLENGE_TEMPLATES[period])(
        '$ruleKey completes at $target and no earlier',
        async ({ ruleKey, target }) => {
            setTimeZone('UTC');
            const context = await createTestContext({ premium: true });
            const { start } = moveToChallenge(context, period, ruleKey);
            const completingStepCounts = [];
            for (let index = 0; index <= target; index += 1) {
                const activityId = FAMILY_RULE_ACTIVITIES[ruleKey] ?? ACTIVITY_IDS[index];
                const spot = await createSpot(
                    context,
                    buildSpotInput({ activityId, lat: 0, lon: 0 }),
                );
                const date = addDays(start, period === 'season' ? index * 7 : index);
                const visit = await addVisit(context, spot.summary.id, {
                    visitedAt: Date.parse(`${date}T${SUN_RULE_TIMES[ruleKey] ?? '12:00'}Z`),
                    note: 'Mist',
                    media: await addPhotoFiles(context, 1),
                });
                if (
                    [...spot.rewards.challenges, ...visit.rewards.challenges].some(
                        (challenge) => challenge.period === period,
                    )
                ) {
                    completingStepCounts.push(index + 1);
                }
            }
            expect(completingStepCounts).toEqual([target]);
        },
    );
});

describeInTimeZones('challenges', () => {
    let context: TestContext;

    beforeEach(async () => {
        context = await createTestContext();
    });

    test('count visits from Monday 00:00 and not from the Sunday before', async () => {
        const { start } = moveToChallenge(context, 'week', 'visitCount');
        const spotId = await addSpot(context);
        const weekStartInstant = Date.parse(`${start}T00:00`);
        await addVisit(context, spotId, { visitedAt: weekStartInstant - 1 });
        await addVisit(context, spotId, { visitedAt: weekStartInstant });
        expect(await loadChallenge(context, 'week')).toMatchObject({ progress: 1 });
    });

    test('count new spots from Monday 00:00 and not from the Sunday before', async () => {
        const { start } = moveToChallenge(context, 'week', 'newSpotCount');
        const weekStartInstant = Date.parse(`${start}T00:00`);
        await insertFixtures(context, [
            { createdAt: weekStartInstant - 1 },
            { createdAt: weekStartInstant },
        ]);
        expect(await loadChallenge(context, 'week')).toMatchObject({ progress: 1 });
    });

    test.each([
        ['2026-03-02T00:00', [7, 30, 91]],
        ['2026-11-01T23:30', [1, 30, 30]],
        ['2026-09-27T03:30', [1, 4, 65]],
        ['2026-12-31T12:00', [4, 1, 60]],
        ['2028-02-28T12:00', [7, 2, 2]],
    ])('report the remaining days at %s', async (time, expected) => {
        context.clock.setTime(time);
        expect(
            (await loadChallenges(context)).map(({ remainingDayCount }) => remainingDayCount),
        ).toEqual(expected);
    });
});

test.each([
    ['week', 50],
    ['month', 150],
    ['season', 300],
] as const)('a completed %s challenge pays %i XP', async (period, expectedXp) => {
    const context = await createTestContext({ premium: true });
    const { start } = moveToChallenge(context, period, 'visitDayCount');
    const { target } = selectChallenge(period, start, 'north');
    await insertFixtures(context, [
        {
            visits: Array.from({ length: target }, (_, index) => ({
                localDate: addDays(start, index),
            })),
        },
    ]);
    expect((await grantEarnedRewards(context)).xp).toBe(expectedXp);
});

test('a challenge pays once when its visits are deleted and logged again', async () => {
    const context = await createTestContext();
    moveToChallenge(context, 'week', 'visitCount');
    const visitXp = [];
    for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
        const spotId = await addSpot(context);
        for (let visitIndex = 0; visitIndex < 3; visitIndex += 1) {
            visitXp.push((await addVisit(context, spotId)).rewards.xp);
        }
        await deleteSpot(context, spotId);
    }
    expect(visitXp).toEqual([10, 10, 60, 10, 10, 10]);
});

test('one new spot with photos completes no challenge in any week of two years', async () => {
    const context = await createTestContext({ premium: true });
    for (let weekIndex = 0; weekIndex < 104; weekIndex += 1) {
        context.clock.setTime(`${addDays('2026-01-05', weekIndex * 7)}T12:00`);
        const { summary, rewards } = await createSpot(
            context,
            buildSpotInput({ media: await addPhotoFiles(context, 20) }),
        );
        expect(rewards.challenges).toEqual([]);
        await deleteSpot(context, summary.id);
    }
});

test.each(['newSpotCount', 'visitCount'] as const)(
    'imported rows do not count towards %s',
    async (ruleKey) => {
        const context = await createTestContext();
        const { end } = moveToChallenge(context, 'week', ruleKey);
        await insertFixtures(context, [
            {
                source: 'import',
                createdAt: context.clock.now(),
                visits: [{ localDate: end, xpAwarded: 0 }],
            },
        ]);
        expect(await loadChallenge(context, 'week')).toMatchObject({ progress: 0 });
    },
);

test('a monthly challenge that a free user has met is paid on upgrade', async () => {
    const context = await createTestContext();
    const { start } = moveToChallenge(context, 'month', 'noteCount');
    await insertFixtures(context, [
        { visits: Array.from({ length: 5 }, () => ({ localDate: start, note: 'Mist' })) },
    ]);
    const freeRewards = await grantEarnedRewards(context);
    await context.settings.update({ premium: true });
    expect([freeRewards.xp, (await grantEarnedRewards(context)).xp]).toEqual([0, 150]);
});

test('the season follows the last known position before the newest spot', async () => {
    const context = await createTestContext({ lastPosition: { lat: -41, lon: 174 } });
    await addSpot(context);
    expect(await loadChallenge(context, 'season')).toMatchObject({ season: 'spring' });
});

test('the season follows the newest spot without a known position', async () => {
    const context = await createTestContext();
    await insertFixtures(context, [
        { lat: -41, createdAt: 2000 },
        { lat: 46, createdAt: 1000 },
    ]);
    expect(await loadChallenge(context, 'season')).toMatchObject({ season: 'spring' });
});
