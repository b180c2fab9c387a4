/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { addSpot, addVisit, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { insertFixtures } from '../../../dev/testing/progressFixtures';
import { describeInTimeZones, setTimeZone } from '../../../dev/testing/timeZones';
import { getMonthStart } from '../domain/calendar';
import {
    countUnseenMemories,
    generateMemories,
    loadMemories,
    loadMemoryFeed,
    markMemoriesSeen,
} from './memory.service';
import { deleteSpot, patchSpot, updateSpot } from './spot.service';
import { deleteVisit } from './visit.service';

const MONTH_STARTS_OF_2027 = Array.from({ length: 12 }, (_, index) =>
    getMonthStart('2027-01-01', index),
);

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext({ premium: true });
});

/** Generates memories at the start and at the end of each of `dates`, and returns their dates. */
async function generateOn(...dates: string[]) {
    const memories = [];
    for (const time of dates.flatMap((date) => [`${date}T00:00`, `${date}T23:59`])) {
        context.clock.setTime(time);
        memories.push(...(await generateMemories(context)));
    }
    return memories.map((memory) => memory.date);
}

function insertVisitsOn(...dates: string[]) {
    return insertFixtures(context, [
        { activityId: 'castle', visits: dates.map((localDate) => ({ localDate })) },
    ]);
}

describeInTimeZones('an anniversary', () => {
    test.each([
        ['is due on the same day of a later year', '2025-10-17', '2026-10-17', ['2026-10-17']],
        ['is not due a day early', '2025-10-17', '2026-10-16', []],
        ['is never due in the year of the visit', '2026-10-15', '2026-10-17', []],
        ['is caught up after 7 days', '2025-10-17', '2026-10-24', ['2026-10-17']],
        ['is not caught up after 8 days', '2025-10-17', '2026-10-25', []],
        ['is caught up across the new year', '2025-12-30', '2027-01-02', ['2026-12-30']],
        ['is not due for a visit just before the new year', '2026-12-30', '2027-01-02', []],
        [
            'is caught up across a 23-hour day in Los Angeles',
            '2025-03-03',
            '2026-03-10',
            ['2026-03-03'],
        ],
        ['is due on a 25-hour day in Auckland', '2025-04-05', '2026-04-05', ['2026-04-05']],
        [
            'of 29 February is due on 28 February in a common year',
            '2024-02-29',
            '2027-02-28',
            ['2027-02-28'],
        ],
        ['of 29 February is not due on 28 February in a leap year', '2024-02-29', '2028-02-28', []],
        [
            'of 29 February is due on 29 February in a leap year',
            '2024-02-29',
            '2028-02-29',
            ['2028-02-29'],
        ],
    ])('%s', async (_, visitDate, today, expected) => {
        await insertVisitsOn(visitDate);
        expect(await generateOn(today)).toEqual(expected);
    });

    test('is generated once per spot and day', async () => {
        await insertVisitsOn('2023-02-28', '2024-02-29', '2025-02-28');
        expect(await generateOn('2027-02-28', '2027-03-01')).toEqual(['2027-02-28']);
    });

    test('returns every year', async () => {
        await insertVisitsOn('2025-10-17');
        expect(await generateOn('2026-10-17', '2027-10-17')).toEqual(['2026-10-17', '2027-10-17']);
    });
});

test('an anniversary keeps the date of the time zone in which the visit was logged', async () => {
    setTimeZone('Europe/Zurich');
    context.clock.setTime('2025-06-15T00:30');
    await addVisit(context, await addSpot(context, { activityId: 'castle' }));
    setTimeZone('America/Los_Angeles');
    expect(await generateOn('2026-06-14', '2026-06-15')).toEqual(['2026-06-15']);
});

describeInTimeZones('a seasonal memory', () => {
    test.each([
        ['is due when the season starts', 'mushroomPicking', 46, ['2027-08-01']],
        ['is shifted by six months in the south', 'mushroomPicking', -41, ['2027-02-01']],
        [
            'is not repeated in January for a season that spans the new year',
            'skiing',
            46,
            ['2027-12-01'],
        ],
        [
            'is due twice for an activity with two seasons',
            'bouldering',
            46,
            ['2027-03-01', '2027-09-01'],
        ],
        ['is never due for an all-year activity', 'castle', 46, []],
    ] as const)('%s', async (_, activityId, lat, expected) => {
        await insertFixtures(context, [{ activityId, lat }]);
        expect(await generateOn(...MONTH_STARTS_OF_2027)).toEqual(expected);
    });

    test('is generated once per activity and season start', async () => {
        await insertFixtures(context, [
            { activityId: 'autumnColours' },
            { activityId: 'autumnColours' },
        ]);
        expect(await generateOn('2026-10-03', '2026-10-20', '2027-10-01')).toEqual([
            '2026-10-01',
            '2027-10-01',
        ]);
    });

    test('is dated today when the app first opens late in the month', async () => {
        await insertFixtures(context, [{ activityId: 'autumnColours' }]);
        expect(await generateOn('2026-10-20', '2026-10-31')).toEqual(['2026-10-20']);
    });

    test('is not due for a spot saved after the season started', async () => {
        await insertFixtures(context, [
            { activityId: 'autumnColours', createdAt: Date.parse('2026-10-02T00:00') },
        ]);
        expect(await generateOn('2026-10-03')).toEqual([]);
    });
});

describeInTimeZones('a neglected favourite', () => {
    const favourite = { id: 'favourite', activityId: 'castle', favourite: true } as const;

    test('without visits is due 365 days after its creation', async () => {
        await insertFixtures(context, [
            { ...favourite, createdAt: Date.parse('2027-06-01T23:30') },
        ]);
        expect([await generateOn('2028-05-30'), await generateOn('2028-05-31')]).toEqual([
            [],
            ['2028-05-31'],
        ]);
    });

    test('is generated once per absence', async () => {
        await insertFixtures(context, [{ ...favourite, visits: [{ localDate: '2024-01-10' }] }]);
        expect(await generateOn('2026-10-17', '2026-10-18', '2028-10-17')).toEqual(['2026-10-17']);
    });

    test('is generated again after a new absence', async () => {
        await insertFixtures(context, [{ ...favourite, visits: [{ localDate: '2024-01-10' }] }]);
        await generateOn('2026-10-17');
        await addVisit(context, favourite.id);
        expect(await generateOn('2027-10-16', '2027-11-20')).toEqual(['2027-11-20']);
    });
});

describe('the feed', () => {
    async function generateAnniversary() {
        await insertFixtures(context, [
            {
                id: 'spot',
                activityId: 'castle',
                visits: [
                    { id: 'recalled', localDate: '2025-10-17', note: 'Golden slope' },
                    { localDate: '2026-03-01', note: 'Snow' },
                ],
                media: [{ id: 'spotPhoto' }, { id: 'visitPhoto', visitId: 'recalled' }],
            },
        ]);
        await generateOn('2026-10-17');
    }

    test('shows the note and the photo of the recalled visit', async () => {
        await generateAnniversary();
        expect(await loadMemories(context)).toMatchObject([
            {
                kind: 'anniversary',
                spot: { id: 'spot', coverMediaId: 'visitPhoto' },
                visit: { localDate: '2025-10-17', note: 'Golden slope' },
            },
        ]);
    });

    test('recalls a 29 February visit on 28 February', async () => {
        await insertVisitsOn('2024-02-29');
        await generateOn('2027-02-28');
        expect(await loadMemories(context)).toMatchObject([{ visit: { localDate: '2024-02-29' } }]);
    });

    test('omits an anniversary whose visit was deleted', async () => {
        await generateAnniversary();
        await deleteVisit(context, 'recalled');
        expect(await loadMemories(context)).toEqual([]);
    });

    test('omits the memories of a deleted spot', async () => {
        await generateAnniversary();
        await deleteSpot(context, 'spot');
        expect(await loadMemories(context)).toEqual([]);
    });

    test('omits a future memory after the clock is set back', async () => {
        await generateAnniversary();
        context.clock.setTime('2026-03-02T12:00');
        expect(await loadMemories(context)).toEqual([]);
    });

    test.each([
        ['is visited again', () => addVisit(context, 'spot')],
        [
            'gets a backdated visit',
            () => addVisit(context, 'spot', { visitedAt: Date.parse('2025-10-18T12:00') }),
        ],
        ['is no longer a favourite', () => patchSpot(context, 'spot', { favourite: false })],
    ])('omits a neglected favourite that %s', async (_, editSpot) => {
        await insertFixtures(context, [
            { id: 'spot', favourite: true, visits: [{ localDate: '2024-01-10' }] },
        ]);
        expect(await generateOn('2026-10-17')).toEqual(['2026-10-17']);
        await editSpot();
        expect(await loadMemories(context)).toEqual([]);
    });

    test('omits a seasonal memory whose spot has changed activity', async () => {
        await insertFixtures(context, [{ id: 'spot', activityId: 'autumnColours' }]);
        expect(await generateOn('2026-10-01')).toEqual(['2026-10-01']);
        await updateSpot(context, 'spot', buildSpotInput({ activityId: 'castle' }));
        expect(await loadMemories(context)).toEqual([]);
    });

    test('counts a memory as unseen until it is marked', async () => {
        await generateAnniversary();
        const initialCount = await countUnseenMemories(context);
        await markMemoriesSeen(
            context,
            (await loadMemories(context)).map(({ id }) => id),
        );
        expect([initialCount, await countUnseenMemories(context)]).toEqual([1, 0]);
    });

    test('points a seasonal memory at the favourite spot of its activity', async () => {
        await insertFixtures(context, [
            { activityId: 'autumnColours', rating: 5 },
            { id: 'favourite', activityId: 'autumnColours', favourite: true },
        ]);
        await generateOn('2026-10-01');
        expect(await loadMemories(context)).toMatchObject([
            { kind: 'seasonal', spot: { id: 'favourite' } },
        ]);
    });

    test('reports the date of the next memory', async () => {
        context.clock.setTime('2027-10-17T12:00');
        await insertVisitsOn('2027-10-17');
        expect((await loadMemoryFeed(context)).nextMemoryDate).toBe('2028-10-17');
    });
});

describe('the Premium gate', () => {
    beforeEach(() =>
        insertFixtures(context, [
            { activityId: 'autumnColours', visits: [{ localDate: '2025-10-17' }] },
            { favourite: true, visits: [{ localDate: '2024-01-10' }] },
        ]),
    );

    async function listKindsAs(premium: boolean) {
        await context.settings.update({ premium });
        await generateOn('2026-10-17');
        return (await loadMemories(context)).map(({ kind }) => kind);
    }

    test('gives a free user anniversaries only', async () => {
        expect(await listKindsAs(false)).toEqual(['anniversary']);
    });

    test('adds the other kinds on the day of an upgrade', async () => {
        await listKindsAs(false);
        expect(await listKindsAs(true)).toEqual(['anniversary', 'neglected', 'seasonal']);
    });

    test('hides the other kinds after a lapse', async () => {
        await listKindsAs(true);
        expect(await listKindsAs(false)).toEqual(['anniversary']);
    });
});
