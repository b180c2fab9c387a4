import { addSpot, addVisit, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { insertFixtures, type SpotFixture } from '../../../dev/testing/progressFixtures';
import { addDays, getMonthStart } from '../domain/calendar';
import { ACTIVITIES, type ActivityId, FAMILIES } from '../domain/catalog';
import { selectChallenge } from '../domain/progress/challenges';
import { TROPHIES, type TrophyId, type TrophyRuleKey } from '../domain/progress/trophies';
import type { Visit } from '../domain/types';
import { saveChallenge } from '../storage/challenge.repository';
import { saveStoredProgress } from '../storage/progress.repository';
import { listVisits } from '../storage/visit.repository';
import { grantEarnedRewards } from './reward.service';
import { deleteSpot, updateSpot } from './spot.service';
import { loadTrophies } from './trophy.service';
import { updateVisit } from './visit.service';

// Instants at the default spot in the Alps, where the sun rises at 03:38 and sets at 19:12 UTC.
const SUNRISE = Date.parse('2026-06-01T03:40:00Z');
const SUNSET = Date.parse('2026-06-01T19:10:00Z');
const NIGHT = Date.parse('2026-06-01T23:00:00Z');
const KM_PER_DEGREE = 111.195;

function buildArray<Item>(length: number, buildItem: (index: number) => Item) {
    return Array.from({ length }, (_, index) => buildItem(index));
}

function buildSpots(fields: SpotFixture) {
    return (count: number) => buildArray(count, () => fields);
}

function buildVisits(
    buildVisit: (index: number) => Partial<Visit>,
    activityId: ActivityId = 'canoeing',
) {
    return (count: number) => [{ activityId, visits: buildArray(count, buildVisit) }];
}

function buildActivityVisits(activityId: ActivityId) {
    return buildVisits(() => ({}), activityId);
}

/** Each builds a journal in which its rule has exactly the given value. */
const JOURNAL_BUILDERS: Record<
    Exclude<TrophyRuleKey, 'level' | 'challengeCount'>,
    (value: number) => SpotFixture[]
> = {
    spotCount: buildSpots({}),
    favouriteSpotCount: buildSpots({ favourite: true }),
    ratedSpotCount: buildSpots({ rating: 3 }),
    discoveredSpotCount: buildSpots({ source: 'photo' }),
    onSiteSpotCount: buildSpots({ source: 'here' }),
    photoCount: buildSpots({ media: [{ kind: 'photo' }] }),
    videoCount: buildSpots({ media: [{ kind: 'video' }] }),
    sameDaySpotCount: buildSpots({ visits: [{}, {}] }),
    allSeasonSpotCount: buildSpots({
        visits: ['2025-05-31', '2025-06-01', '2025-11-30', '2025-12-01'].map((localDate) => ({
            localDate,
        })),
    }),
    spotDistanceKm: (distanceKm) => [
        { lat: 0, lon: 0 },
        { lat: 0, lon: (distanceKm + 0.5) / KM_PER_DEGREE },
    ],
    visitCount: buildVisits(() => ({})),
    sameSpotVisitCount: buildVisits(() => ({})),
    noteCount: buildVisits(() => ({ note: 'Mist' })),
    visitDayCount: buildVisits((index) => ({ localDate: addDays('2024-01-01', index) })),
    streakWeekCount: buildVisits((index) => ({ localDate: addDays('2024-01-01', index * 7) })),
    calendarMonthCount: buildVisits((index) => ({ localDate: getMonthStart('2024-01-01', index) })),
    sameSpotYearCount: buildVisits((index) => ({ localDate: `${2020 + index}-06-01` })),
    sunriseVisitCount: buildVisits(() => ({ visitedAt: SUNRISE })),
    sunsetVisitCount: buildVisits(() => ({ visitedAt: SUNSET })),
    nightVisitCount: buildVisits(() => ({ visitedAt: NIGHT })),
    forestVisitCount: buildActivityVisits('forestWalk'),
    lakeVisitCount: buildActivityVisits('canoeing'),
    peaksVisitCount: buildActivityVisits('hiking'),
    caveVisitCount: buildActivityVisits('caving'),
    skyVisitCount: buildActivityVisits('stargazing'),
    snowVisitCount: buildActivityVisits('skiing'),
    waterVisitCount: buildActivityVisits('waterfall'),
    heritageVisitCount: buildActivityVisits('castle'),
    meadowVisitCount: buildActivityVisits('picnic'),
    visitedActivityCount: (count) =>
        ACTIVITIES.slice(0, count).map(({ id }) => ({ activityId: id, visits: [{}] })),
    visitedFamilyCount: (count) =>
        FAMILIES.slice(0, count).map(({ id }) => ({
            activityId: ACTIVITIES.find(({ familyId }) => familyId === id)?.id,
            visits: [{}],
        })),
};

async function listTrophiesUnlockedAt(ruleKey: TrophyRuleKey, value: number) {
    const context = await createTestContext({ premium: true });
    if (ruleKey === 'level') {
        await context.database.runTransaction((transaction) =>
            saveStoredProgress(transaction, { xp: 50 * (value - 1) ** 2, highestWorldTier: 1 }),
        );
    } else if (ruleKey === 'challengeCount') {
        for (const date of buildArray(value, (index) => addDays('2024-01-01', index * 7))) {
            await context.database.runTransaction((transaction) =>
                saveChallenge(transaction, {
                    ...selectChallenge('week', date, 'north'),
                    completedAt: 1,
                }),
            );
        }
    } else {
        await insertFixtures(context, JOURNAL_BUILDERS[ruleKey](value));
    }
    return (await grantEarnedRewards(context)).trophyIds;
}

async function loadTrophy(context: TestContext, trophyId: TrophyId) {
    return (await loadTrophies(context)).find(({ id }) => id === trophyId);
}

describe.each(TROPHIES)('$id', ({ id, ruleKey, threshold }) => {
    test('unlocks at its threshold', async () => {
        expect(await listTrophiesUnlockedAt(ruleKey, threshold)).toContain(id);
    });

    test('stays locked one below its threshold', async () => {
        expect(await listTrophiesUnlockedAt(ruleKey, threshold - 1)).not.toContain(id);
    });
});

test('a plain daytime visit unlocks only the first spot, visit and family trophies', async () => {
    expect(await listTrophiesUnlockedAt('visitCount', 1)).toEqual([
        'spotCount1',
        'visitCount1',
        'lakeVisitCount1',
    ]);
});

test('four seasons spread over two spots do not count as four at one spot', async () => {
    const context = await createTestContext();
    await insertFixtures(context, [
        {
            visits: ['2024-12-10', '2025-02-10', '2025-04-10', '2025-07-10'].map((localDate) => ({
                localDate,
            })),
        },
        { visits: [{ localDate: '2025-10-10' }] },
    ]);
    expect(await loadTrophy(context, 'allSeasonSpotCount1')).toMatchObject({ progress: 0 });
});

test('editing the time of a visit changes its sun phase', async () => {
    const context = await createTestContext();
    await addVisit(context, await addSpot(context), { visitedAt: SUNRISE });
    const [visit] = await context.database.runTransaction(listVisits);
    const { rewards } = await updateVisit(context, visit.id, {
        visitedAt: NIGHT,
        note: null,
        media: [],
    });
    expect(rewards.trophyIds).toEqual(['nightVisitCount1']);
});

test('moving a spot changes the sun phase of its visits', async () => {
    const context = await createTestContext();
    const spotId = await addSpot(context);
    await addVisit(context, spotId, { visitedAt: SUNRISE });
    const { rewards } = await updateSpot(context, spotId, buildSpotInput({ lat: 40.7, lon: -74 }));
    expect(rewards.trophyIds).toEqual(['nightVisitCount1']);
});

test('a trophy stays unlocked after its spot is deleted', async () => {
    const context = await createTestContext();
    await deleteSpot(context, await addSpot(context));
    expect(await loadTrophy(context, 'spotCount1')).toMatchObject({
        progress: 1,
        unlockedAt: context.clock.now(),
    });
});

test('lists the newest unlock first, then the locked trophy closest to unlocking', async () => {
    const context = await createTestContext();
    await insertFixtures(context, [{}, {}, {}]);
    await grantEarnedRewards(context);
    context.clock.advanceTime(1000);
    await addSpot(context, { source: 'photo' });
    expect((await loadTrophies(context)).slice(0, 3).map(({ id }) => id)).toEqual([
        'discoveredSpotCount1',
        'spotCount1',
        'spotCount5',
    ]);
});

test('lists a trophy at 13 / 15 before those at 0 / 1', async () => {
    const context = await createTestContext();
    await insertFixtures(context, JOURNAL_BUILDERS.spotCount(13));
    await grantEarnedRewards(context);
    expect(
        (await loadTrophies(context)).find(({ unlockedAt }) => unlockedAt === null),
    ).toMatchObject({ id: 'spotCount15' });
});

test('lists trophies that were unlocked together by descending tier', async () => {
    const context = await createTestContext();
    await insertFixtures(context, JOURNAL_BUILDERS.spotCount(30));
    await grantEarnedRewards(context);
    expect((await loadTrophies(context)).slice(0, 3).map(({ tier }) => tier)).toEqual([
        'gold',
        'silver',
        'bronze',
    ]);
});

describe('a legendary trophy that a free user has earned', () => {
    let context: TestContext;

    beforeEach(async () => {
        context = await createTestContext();
        await insertFixtures(context, JOURNAL_BUILDERS.visitedFamilyCount(9));
        await grantEarnedRewards(context);
    });

    test('stays locked and shows full progress', async () => {
        expect(await loadTrophy(context, 'visitedFamilyCount9')).toMatchObject({
            progress: 9,
            unlockedAt: null,
            requiresPremium: true,
        });
    });

    test('unlocks on upgrade', async () => {
        await context.settings.update({ premium: true });
        expect((await grantEarnedRewards(context)).trophyIds).toEqual(['visitedFamilyCount9']);
    });

    test('stays unlocked after a lapse', async () => {
        await context.settings.update({ premium: true });
        await grantEarnedRewards(context);
        await context.settings.update({ premium: false });
        expect(await loadTrophy(context, 'visitedFamilyCount9')).toMatchObject({
            unlockedAt: context.clock.now(),
            requiresPremium: false,
        });
    });
});
