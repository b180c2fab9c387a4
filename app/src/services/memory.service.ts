import { addDays, getMonthStart } from '../domain/calendar';
import { parseLocalDate } from '../domain/dates';
import { canSeeMemory } from '../domain/premium';
import {
    type DueMemory,
    getCatchUpRange,
    listAnniversaries,
    listAnniversaryMonthDays,
    listNeglectedFavourites,
    listSeasonStarts,
    type MemoryDetail,
    type MemoryFeed,
    selectNewMemories,
} from '../domain/progress/memories';
import { getUpcomingRange } from '../domain/progress/reminders';
import { type LocalDate, type Memory, MEMORY_KINDS } from '../domain/types';
import type { Transaction } from '../storage/database';
import {
    insertMemories,
    listEarliestVisitDays,
    listFavouriteSpots,
    listMemoriesSince,
    listMemoryDetails,
    listSeasonalSpots,
    listVisitDaysOn,
    setMemoriesSeen,
} from '../storage/memory.repository';
import { getToday, hasPremium, type ServiceContext } from './context';

const MAX_FEED_LENGTH = 200;
const UPCOMING_MONTH_OFFSETS = Array.from({ length: 12 }, (_, index) => index + 1);

function filterByEntitlement(context: ServiceContext, memories: readonly DueMemory[]): DueMemory[] {
    const isPremium = hasPremium(context);
    return memories.filter((memory) => canSeeMemory(memory.kind, isPremium));
}

async function listDueMemories(transaction: Transaction, today: LocalDate): Promise<DueMemory[]> {
    const range = getCatchUpRange(today);
    const visitDays = await listVisitDaysOn(transaction, listAnniversaryMonthDays(range));
    // A spot saved after the first day of the month has missed this season start.
    const firstDayEnd = parseLocalDate(addDays(getMonthStart(today), 1)).getTime() - 1;
    return [
        ...listAnniversaries(visitDays, range),
        ...listSeasonStarts(await listSeasonalSpots(transaction, firstDayEnd), today),
        ...listNeglectedFavourites(await listFavouriteSpots(transaction)),
    ];
}

/** Stores and returns the memories that have become due. A repeated call adds nothing. */
export function generateMemories(context: ServiceContext): Promise<Memory[]> {
    return context.database.runTransaction(async (transaction) => {
        const today = getToday(context);
        const dueMemories = filterByEntitlement(context, await listDueMemories(transaction, today));
        const storedMemories = await listMemoriesSince(
            transaction,
            getMonthStart(getCatchUpRange(today).start),
        );
        const memories = selectNewMemories(dueMemories, storedMemories, today).map((memory) => ({
            ...memory,
            id: context.idGenerator.createId(),
            seen: false,
        }));
        await insertMemories(transaction, memories);
        return memories;
    });
}

/**
 * Predicts the memories of the coming year if the journal does not change. Each day that will have
 * a memory has at least one in the result.
 */
export function predictMemories(context: ServiceContext): Promise<DueMemory[]> {
    return context.database.runTransaction(async (transaction) => {
        const today = getToday(context);
        const seasonalSpots = await listSeasonalSpots(transaction, context.clock.now());
        return filterByEntitlement(context, [
            ...listAnniversaries(await listEarliestVisitDays(transaction), getUpcomingRange(today)),
            ...UPCOMING_MONTH_OFFSETS.flatMap((offset) =>
                listSeasonStarts(seasonalSpots, getMonthStart(today, offset)),
            ),
            ...listNeglectedFavourites(await listFavouriteSpots(transaction)),
        ]).filter((memory) => memory.date > today);
    });
}

/** Returns the newest memories that the current entitlement shows. */
export function loadMemories(context: ServiceContext): Promise<MemoryDetail[]> {
    const kinds = MEMORY_KINDS.filter((kind) => canSeeMemory(kind, hasPremium(context)));
    return context.database.runTransaction((transaction) =>
        listMemoryDetails(transaction, kinds, getToday(context), MAX_FEED_LENGTH),
    );
}

export async function loadMemoryFeed(context: ServiceContext): Promise<MemoryFeed> {
    const upcomingDates = (await predictMemories(context)).map((memory) => memory.date);
    return {
        today: getToday(context),
        memories: await loadMemories(context),
        nextMemoryDate: upcomingDates.sort().at(0) ?? null,
    };
}

export async function countUnseenMemories(context: ServiceContext): Promise<number> {
    return (await loadMemories(context)).filter((memory) => !memory.seen).length;
}

export function markMemoriesSeen(
    context: ServiceContext,
    memoryIds: readonly string[],
): Promise<void> {
    return context.database.runTransaction((transaction) =>
        setMemoriesSeen(transaction, memoryIds),
    );
}
