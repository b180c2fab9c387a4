/** Reads and replaces every table that belongs to a snapshot. */
import type { JournalCounts, Snapshot } from '../domain/snapshot';
import type { Challenge, Memory } from '../domain/types';
import type { WorldSlot } from '../domain/world/types';
import { saveChallenge } from './challenge.repository';
import type { Transaction } from './database';
import { insertMedia, listMedia } from './media.repository';
import { insertMemories } from './memory.repository';
import { getStoredProgress, saveStoredProgress } from './progress.repository';
import { countSpots, insertSpots, listSpots } from './spot.repository';
import { queryNumber } from './sql';
import { listReviewedSuggestions, replaceSuggestions } from './suggestion.repository';
import { insertTrophyUnlocks, listTrophyUnlocks } from './trophy.repository';
import { insertVisits, listVisits } from './visit.repository';
import { insertWorldSlots } from './world.repository';

type JournalRows = Omit<Snapshot, 'formatVersion' | 'createdAt'>;

async function listMemories(transaction: Transaction): Promise<Memory[]> {
    const rows = await transaction.queryRows<Omit<Memory, 'seen'> & { seen: number }>(
        'SELECT * FROM memories ORDER BY date, id',
    );
    return rows.map((row) => ({ ...row, seen: row.seen === 1 }));
}

export async function readJournalRows(transaction: Transaction): Promise<JournalRows> {
    const media = await listMedia(transaction);
    return {
        spots: await listSpots(transaction),
        visits: await listVisits(transaction),
        media: media.map(({ backedUp, ...record }) => record),
        progress: await getStoredProgress(transaction),
        trophies: await listTrophyUnlocks(transaction),
        challenges: await transaction.queryRows<Challenge>('SELECT * FROM challenges ORDER BY id'),
        memories: await listMemories(transaction),
        worldSlots: await transaction.queryRows<WorldSlot>(
            'SELECT * FROM worldSlots ORDER BY tier, slotIndex',
        ),
        suggestions: await listReviewedSuggestions(transaction),
    };
}

export async function replaceJournalRows(
    transaction: Transaction,
    rows: JournalRows,
    { backedUp }: { backedUp: boolean },
): Promise<void> {
    // Deleting the spots cascades to all their rows. Emptying the large tables first is faster.
    await transaction.executeScript(`
        DELETE FROM visitSunPhases;
        DELETE FROM media;
        DELETE FROM visits;
        DELETE FROM spots;
        DELETE FROM memories;
        DELETE FROM challenges;
        DELETE FROM trophyUnlocks;
    `);
    await insertSpots(transaction, rows.spots);
    await insertVisits(transaction, rows.visits);
    await insertMedia(
        transaction,
        rows.media.map((record) => ({ ...record, backedUp })),
    );
    await saveStoredProgress(transaction, rows.progress);
    await insertTrophyUnlocks(transaction, rows.trophies);
    for (const challenge of rows.challenges) {
        await saveChallenge(transaction, challenge);
    }
    await insertMemories(transaction, rows.memories);
    await insertWorldSlots(transaction, rows.worldSlots);
    await replaceSuggestions(transaction, rows.suggestions);
}

export async function countJournal(transaction: Transaction): Promise<JournalCounts> {
    return {
        spotCount: await countSpots(transaction),
        visitCount: await queryNumber(transaction, 'SELECT COUNT(*) FROM visits'),
        mediaCount: await queryNumber(transaction, 'SELECT COUNT(*) FROM media'),
    };
}

export function sumMediaByteCounts(transaction: Transaction): Promise<number> {
    return queryNumber(transaction, 'SELECT TOTAL(byteCount) FROM media');
}
