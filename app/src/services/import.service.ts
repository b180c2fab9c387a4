/** Merges the spots of a file into the journal. An import earns no XP. */
import type { ActivityId } from '../domain/catalog';
import { type ImportPlan, planImport } from '../domain/import/importPlan';
import { assertFileSize } from '../domain/import/limits';
import { parseSpotFile } from '../domain/import/parseSpotFile';
import type { ImportedSpot, SkippedRow } from '../domain/import/types';
import { assertSpotCapacity } from '../domain/premium';
import type { Rewards } from '../domain/progress/rewards';
import type { Spot, Visit } from '../domain/types';
import type { PickedDocument } from '../ports/DocumentPicker';
import type { Transaction } from '../storage/database';
import { countSpots, insertSpots, listSpots } from '../storage/spot.repository';
import { insertVisits, listVisits } from '../storage/visit.repository';
import { hasPremium, type ServiceContext } from './context';
import { applyRewards } from './reward.service';
import { consumeTemporaryFile } from './transferFiles';

const PROGRESS_BATCH_SIZE = 250;

export interface ImportPreview extends ImportPlan {
    fileName: string;
    /** New, duplicate and skipped records together. */
    recordCount: number;
    skippedRows: SkippedRow[];
}

export interface ImportRequest {
    preview: ImportPreview;
    /** The user's choice among `preview.newSpots`. */
    selectedSpots: ImportedSpot[];
    /** The activity of the spots for which the file names none. */
    defaultActivityId: ActivityId | null;
    onProgress?: (progress: number) => void;
}

export interface ImportResult {
    spotCount: number;
    visitCount: number;
    rewards: Rewards;
}

async function planMerge(
    transaction: Transaction,
    importedSpots: ImportedSpot[],
): Promise<ImportPlan> {
    return planImport(importedSpots, {
        spots: await listSpots(transaction),
        visits: await listVisits(transaction),
    });
}

/** Reads `document` and compares it with the journal, without changing the journal. */
export async function previewImport(
    context: ServiceContext,
    document: PickedDocument,
): Promise<ImportPreview> {
    const bytes = await consumeTemporaryFile(context, document.uri, (path) => {
        assertFileSize(document.byteCount ?? 0);
        return context.cache.readBytes(path);
    });
    const { spots, skippedRows } = parseSpotFile(document.name, bytes);
    const plan = await context.database.runTransaction((transaction) =>
        planMerge(transaction, spots),
    );
    return {
        ...plan,
        fileName: document.name,
        recordCount: spots.length + skippedRows.length,
        skippedRows,
    };
}

function buildSpot(
    { clock, idGenerator }: ServiceContext,
    imported: ImportedSpot,
    defaultActivityId: ActivityId | null,
): Spot {
    const importFields = { source: 'import', coverMediaId: null, photoXpAwarded: 0 } as const;
    if (imported.original) {
        return { ...imported.original.spot, ...importFields };
    }
    const activityId = imported.activityId ?? defaultActivityId;
    if (activityId === null) {
        throw new Error(`Row ${imported.rowNumber} has no activity and defaultActivityId is null`);
    }
    const now = clock.now();
    return {
        id: idGenerator.createId(),
        name: imported.name,
        activityId,
        lat: imported.lat,
        lon: imported.lon,
        accuracyM: null,
        rating: imported.rating,
        favourite: false,
        note: imported.note,
        createdAt: Math.min(imported.createdAt ?? now, now),
        updatedAt: now,
        ...importFields,
    };
}

function clearVisitXp(visit: Visit): Visit {
    return { ...visit, xpAwarded: 0, photoXpAwarded: 0 };
}

/** Adds the spots in one transaction, which checks duplicates and the spot limit again. */
export function importSpots(
    context: ServiceContext,
    { preview, selectedSpots, defaultActivityId, onProgress }: ImportRequest,
): Promise<ImportResult> {
    // A duplicate from a snapshot can still add visits to the spot that it matches.
    const spots = [...selectedSpots, ...preview.duplicateSpots.filter((spot) => spot.original)];
    return context.database.runTransaction(async (transaction) => {
        const { newSpots, addedVisits } = await planMerge(transaction, spots);
        assertSpotCapacity(await countSpots(transaction), newSpots.length, hasPremium(context));

        for (let offset = 0; offset < newSpots.length; offset += PROGRESS_BATCH_SIZE) {
            const batch = newSpots.slice(offset, offset + PROGRESS_BATCH_SIZE);
            await insertSpots(
                transaction,
                batch.map((spot) => buildSpot(context, spot, defaultActivityId)),
            );
            onProgress?.((offset + batch.length) / newSpots.length);
        }
        const visits = newSpots.flatMap((spot) => spot.original?.visits ?? []).concat(addedVisits);
        await insertVisits(transaction, visits.map(clearVisitXp));

        const rewards = await applyRewards(transaction, context, 0);
        return { spotCount: newSpots.length, visitCount: visits.length, rewards };
    });
}
