/** Each action changes the real journal through its service, and the model by the product rules. */
import { millisecondsInDay } from 'date-fns/constants';

import { stageArchive, writeArchive } from '../../app/src/services/archive.service';
import { openServiceContext } from '../../app/src/services/context';
import { importSpots, previewImport } from '../../app/src/services/import.service';
import { deleteOrphanFiles } from '../../app/src/services/mediaFile.service';
import { generateMemories } from '../../app/src/services/memory.service';
import { refreshEntitlement } from '../../app/src/services/premium.service';
import { commitRestore } from '../../app/src/services/restore.service';
import * as spotService from '../../app/src/services/spot.service';
import { openSuggestion } from '../../app/src/services/suggestion.service';
import * as visitService from '../../app/src/services/visit.service';
import { listVisits } from '../../app/src/storage/visit.repository';
import { addPhotoFiles, addSpot, addVisit, buildSpotInput } from '../testing/builders';
import type { TestContext } from '../testing/createTestContext';
import { buildPhotos, toFakePhoto } from '../testing/photoLibraries';
import { runScan } from '../testing/runScan';
import { buildModelVisit, type Model, type ModelSpot } from './journalModel';

export interface ActionParameters {
    spotIndex: number;
    photoCount: number;
    dayCount: number;
}

type Action = (context: TestContext, model: Model, parameters: ActionParameters) => Promise<void>;
type SpotAction = (
    context: TestContext,
    model: Model,
    parameters: ActionParameters & { spotId: string; spot: ModelSpot },
) => Promise<void>;

const ARCHIVE_PATH = 'endurance.zip';
const IMPORTED_SPOT_COUNT = 9;

function calculatePhotoXp(photoCount: number): number {
    return Math.min(10, 2 * photoCount);
}

function hasCapacity(model: Model, addedCount: number): boolean {
    return model.isPremium || Object.keys(model.journal.spotsById).length + addedCount <= 30;
}

async function expectSpotLimit(result: Promise<unknown>): Promise<void> {
    await expect(result).rejects.toMatchObject({ code: 'spotLimitReached' });
}

/** Applies `action` to the spot that `spotIndex` selects, if the journal has any. */
function targetSpot(action: SpotAction): Action {
    return async (context, model, parameters) => {
        const entries = Object.entries(model.journal.spotsById);
        if (entries.length > 0) {
            const [spotId, spot] = entries[parameters.spotIndex % entries.length];
            await action(context, model, { ...parameters, spotId, spot });
        }
    };
}

export const ACTIONS: Record<string, Action> = {
    async createSpot(context, model, { photoCount }) {
        if (!hasCapacity(model, 1)) {
            return expectSpotLimit(addSpot(context));
        }
        const name = `Spot ${model.stepIndex}`;
        const spotId = await addSpot(context, {
            name,
            media: await addPhotoFiles(context, photoCount),
        });
        model.journal.spotsById[spotId] = {
            name,
            photoCount,
            paidPhotoCount: photoCount,
            visits: [],
        };
        model.journal.actionXp += 20 + calculatePhotoXp(photoCount);
    },

    editSpot: targetSpot(async (context, model, { spotId, spot, photoCount }) => {
        const name = `Edited ${model.stepIndex}`;
        const media = await addPhotoFiles(context, photoCount);
        await spotService.updateSpot(context, spotId, buildSpotInput({ name, media }));
        const paidPhotoCount = Math.max(photoCount, spot.paidPhotoCount);
        model.journal.actionXp +=
            calculatePhotoXp(paidPhotoCount) - calculatePhotoXp(spot.paidPhotoCount);
        Object.assign(spot, { name, photoCount, paidPhotoCount });
    }),

    deleteSpot: targetSpot(async (context, model, { spotId }) => {
        await spotService.deleteSpot(context, spotId);
        delete model.journal.spotsById[spotId];
    }),

    logVisit: targetSpot(async (context, model, { spotId, spot, photoCount, dayCount }) => {
        const note = `Visit ${model.stepIndex}`;
        const visitedAt = context.clock.now() - dayCount * millisecondsInDay;
        await addVisit(context, spotId, {
            note,
            visitedAt,
            media: await addPhotoFiles(context, photoCount),
        });
        spot.visits.push(buildModelVisit(note, visitedAt, photoCount));
        model.journal.actionXp += 10 + calculatePhotoXp(photoCount);
    }),

    deleteVisit: targetSpot(async (context, _model, { spotId, spot }) => {
        const modelVisit = spot.visits.pop();
        const visits = await context.database.runTransaction(listVisits);
        const visit = visits.find((row) => row.spotId === spotId && row.note === modelVisit?.note);
        if (visit) {
            await visitService.deleteVisit(context, visit.id);
        }
    }),

    async scanAndAccept(context, model) {
        const name = `Outing ${model.stepIndex}`;
        const photos = buildPhotos(name, { lat: 40, lon: model.stepIndex }, 3);
        context.photoLibrary.setPhotos(photos.map(toFakePhoto));
        const { candidates } = await runScan(context);
        const suggestionId = await openSuggestion(context, candidates[0]);
        const { takenAt: visitedAt, localDate } = photos[0];
        const result = addSpot(context, {
            name,
            source: 'photo',
            suggestionId,
            pastVisits: [{ visitedAt, localDate }],
        });
        if (!hasCapacity(model, 1)) {
            return expectSpotLimit(result);
        }
        const visits = [{ note: null, localDate, photoCount: 0 }];
        model.journal.spotsById[await result] = { name, photoCount: 0, paidPhotoCount: 0, visits };
        model.journal.actionXp += 30;
    },

    async importFile(context, model) {
        const names = Array.from(
            { length: IMPORTED_SPOT_COUNT },
            (_, index) => `Imported ${model.stepIndex}.${index}`,
        );
        const rows = names.map((name, index) => `${name},${index + 1},${model.stepIndex}`);
        const bytes = new TextEncoder().encode(['name,lat,lon', ...rows].join('\n'));
        await context.cache.writeBytes('spots.csv', bytes);
        const preview = await previewImport(context, {
            name: 'spots.csv',
            uri: context.cache.getUri('spots.csv'),
            byteCount: bytes.length,
        });
        const result = importSpots(context, {
            preview,
            selectedSpots: preview.newSpots,
            defaultActivityId: 'canoeing',
        });
        if (!hasCapacity(model, IMPORTED_SPOT_COUNT)) {
            return expectSpotLimit(result);
        }
        await result;
        const summaries = await spotService.loadSpotSummaries(context);
        for (const name of names) {
            const spotId = summaries.find((summary) => summary.name === name)?.id ?? 'missing';
            model.journal.spotsById[spotId] = {
                name,
                photoCount: 0,
                paidPhotoCount: 0,
                visits: [],
            };
        }
    },

    async upgradeToPremium(context, model) {
        await context.billing.grantPremium();
        await refreshEntitlement(context);
        model.isPremium = true;
    },

    async lapsePremium(context, model) {
        await context.billing.lapsePremium();
        await refreshEntitlement(context);
        model.isPremium = false;
    },

    async changeDate(context, _model, { dayCount }) {
        context.clock.advanceTime(dayCount * millisecondsInDay);
        await generateMemories(context);
    },

    async exportArchive(context, model) {
        await writeArchive(context, ARCHIVE_PATH);
        model.archivedJournal = structuredClone(model.journal);
    },

    async restoreArchive(context, model) {
        if (model.archivedJournal) {
            await context.cache.copyFrom(context.cache.getUri(ARCHIVE_PATH), 'copy.zip');
            await commitRestore(
                context,
                await stageArchive(context, context.cache.getUri('copy.zip')),
            );
            model.journal = structuredClone(model.archivedJournal);
        }
    },

    /** The app is killed while a form holds copied photos that no draft refers to yet. */
    async restartApp(context, _model, { photoCount }) {
        await addPhotoFiles(context, photoCount);
        Object.assign(context, await openServiceContext(context));
        await deleteOrphanFiles(context);
    },
};
