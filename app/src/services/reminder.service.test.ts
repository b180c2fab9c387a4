/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { insertFixtures, type SpotFixture } from '../../../dev/testing/progressFixtures';
import { describeInTimeZones, setTimeZone } from '../../../dev/testing/timeZones';
import { addDays } from '../domain/calendar';
import { toLocalDate } from '../domain/dates';
import { generateMemories, markMemoriesSeen } from './memory.service';
import { scheduleReminders, setRemindersEnabled } from './reminder.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
    await setRemindersEnabled(context, true);
});

function buildSpotVisitedOn(...dates: string[]): SpotFixture {
    return { visits: dates.map((localDate) => ({ localDate })) };
}

async function scheduleAt(time: string, fixtures: SpotFixture[]) {
    context.clock.setTime(time);
    await insertFixtures(context, fixtures);
    await generateMemories(context);
    await scheduleReminders(context);
    return context.notifications.scheduled;
}

async function listScheduledDates(time: string, fixtures: SpotFixture[]) {
    return (await scheduleAt(time, fixtures)).map(({ deliverAt }) => toLocalDate(deliverAt));
}

test.each([
    ['UTC', ['2025-03-07', '2025-03-08'], ['2026-03-07T09:00:00.000Z', '2026-03-08T09:00:00.000Z']],
    [
        'America/Los_Angeles',
        ['2025-03-07', '2025-03-08'],
        ['2026-03-07T17:00:00.000Z', '2026-03-08T16:00:00.000Z'],
    ],
    [
        'Pacific/Auckland',
        ['2025-04-04', '2025-04-05'],
        ['2026-04-03T20:00:00.000Z', '2026-04-04T21:00:00.000Z'],
    ],
])(
    'schedules 09:00 local time in %s across a daylight-saving change',
    async (timeZone, visitDates, expected) => {
        setTimeZone(timeZone);
        const scheduled = await scheduleAt('2026-03-01T12:00', [buildSpotVisitedOn(...visitDates)]);
        expect(scheduled.map(({ deliverAt }) => new Date(deliverAt).toISOString())).toEqual(
            expected,
        );
    },
);

describeInTimeZones('scheduleReminders', () => {
    test('includes today before 09:00', async () => {
        expect(
            await listScheduledDates('2026-10-17T08:59', [buildSpotVisitedOn('2025-10-17')]),
        ).toEqual(['2026-10-17', '2027-10-17']);
    });

    test('excludes today from 09:00', async () => {
        expect(
            await listScheduledDates('2026-10-17T09:00', [buildSpotVisitedOn('2025-10-17')]),
        ).toEqual(['2027-10-17']);
    });

    test('schedules a 29 February visit on 28 February', async () => {
        expect(
            await listScheduledDates('2026-10-17T12:00', [buildSpotVisitedOn('2024-02-29')]),
        ).toEqual(['2027-02-28']);
    });
});

test('excludes a memory that was seen before 09:00', async () => {
    context.clock.setTime('2026-10-17T07:00');
    await insertFixtures(context, [buildSpotVisitedOn('2025-10-17')]);
    await markMemoriesSeen(
        context,
        (await generateMemories(context)).map(({ id }) => id),
    );
    expect(await listScheduledDates('2026-10-17T07:05', [])).toEqual(['2027-10-17']);
});

test('schedules one notification per day and prefers the anniversary', async () => {
    await context.settings.update({ premium: true });
    const scheduled = await scheduleAt('2026-10-17T12:00', [
        { ...buildSpotVisitedOn('2025-12-01'), activityId: 'skiing', favourite: true },
    ]);
    expect(scheduled.map(({ title }) => title)).toEqual(['On this day']);
});

test.each([
    [true, ['Back in season', 'A favourite is waiting']],
    [false, []],
])('with premium = %s, schedules the Premium kinds %j', async (premium, expected) => {
    await context.settings.update({ premium });
    const scheduled = await scheduleAt('2026-10-17T12:00', [
        { activityId: 'skiing', favourite: true },
    ]);
    expect(scheduled.map(({ title }) => title)).toEqual(expected);
});

test('schedules the nearest 60 days at most', async () => {
    const visitDates = Array.from({ length: 100 }, (_, index) => addDays('2025-11-01', index));
    const dates = await listScheduledDates('2026-10-17T12:00', [buildSpotVisitedOn(...visitDates)]);
    expect([dates.length, dates.at(-1)]).toEqual([60, '2026-12-30']);
});

test('writes the text in the app language, without the spot name', async () => {
    await context.settings.update({ language: 'de' });
    expect(
        await scheduleAt('2026-10-17T12:00', [{ ...buildSpotVisitedOn('2025-11-01'), id: 'spot' }]),
    ).toEqual([
        {
            title: 'An diesem Tag',
            body: 'An diesem Datum warst du draußen. Schau nach, wo.',
            spotId: 'spot',
            deliverAt: Date.parse('2026-11-01T09:00'),
        },
    ]);
});

test('cancels every notification when the setting is off', async () => {
    await scheduleAt('2026-10-17T12:00', [buildSpotVisitedOn('2025-11-01')]);
    await setRemindersEnabled(context, false);
    expect(await scheduleAt('2026-10-17T12:01', [])).toEqual([]);
});

test('schedules nothing without the permission', async () => {
    context.notifications.permission = 'denied';
    expect(await scheduleAt('2026-10-17T12:00', [buildSpotVisitedOn('2025-11-01')])).toEqual([]);
});
