/** Actions on one spot. */
import { millisecondsInDay } from 'date-fns/constants';

import { toLocalDate } from '../../app/src/domain/dates';
import { discardDraft, saveDraft } from '../../app/src/services/draft.service';
import * as spotService from '../../app/src/services/spot.service';
import { openSuggestion } from '../../app/src/services/suggestion.service';
import * as visitService from '../../app/src/services/visit.service';
import { addPhotoFiles, addSpot, addVisit, buildSpotInput } from '../testing/builders';
import type { TestContext } from '../testing/createTestContext';
import { buildPhotos, toFakePhoto } from '../testing/photoLibraries';
import { runScan } from '../testing/runScan';
import { type Action, type ActionParameters, expectSpotLimit } from './action';
import {
    buildModelSpot,
    buildModelVisit,
    hasCapacity,
    type ModelSpot,
    type PhotoGroup,
} from './journalModel';

type SpotAction = Action<ActionParameters & { spotId: string; spot: ModelSpot }>;

function calculatePhotoXp(photoCount: number): number {
    return Math.min(10, 2 * photoCount);
}

async function findVisitId(
    context: TestContext,
    spotId: string,
    note: string | null,
): Promise<string> {
    const detail = await spotService.loadSpotDetail(context, spotId);
    return detail?.visits.find((visit) => visit.note === note)?.id ?? 'missing';
}

/** Updates the photo counts of `group`, and returns the XP that was not paid before. */
function replacePhotos(group: PhotoGroup, photoCount: number): number {
    const paidXp = calculatePhotoXp(group.paidPhotoCount);
    group.photoCount = photoCount;
    group.paidPhotoCount = Math.max(photoCount, group.paidPhotoCount);
    return calculatePhotoXp(group.paidPhotoCount) - paidXp;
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

export const SPOT_ACTIONS: Record<string, Action> = {
    async createSpot(context, model, { photoCount }) {
        if (!hasCapacity(model, 1)) {
            return expectSpotLimit(addSpot(context));
        }
        const spot = buildModelSpot(`Spot ${model.stepIndex}`);
        const media = await addPhotoFiles(context, photoCount);
        model.journal.spotsById[await addSpot(context, { name: spot.name, media })] = spot;
        model.journal.actionXp += 20 + replacePhotos(spot, photoCount);
    },

    editSpot: targetSpot(async (context, model, { spotId, spot, photoCount }) => {
        spot.name = `Edited ${model.stepIndex}`;
        const media = await addPhotoFiles(context, photoCount);
        await spotService.updateSpot(context, spotId, buildSpotInput({ name: spot.name, media }));
        model.journal.actionXp += replacePhotos(spot, photoCount);
    }),

    removeCoverPhoto: targetSpot(async (context, _model, { spotId, spot }) => {
        const detail = await spotService.loadSpotDetail(context, spotId);
        const photo = detail?.media.find((media) => media.visitId === null);
        if (photo) {
            await spotService.patchSpot(context, spotId, { coverMediaId: photo.id });
            await spotService.removeMedia(context, spotId, photo.id);
            spot.photoCount -= 1;
        }
    }),

    /** Chooses a visit's photo too, so that later deletions and restores meet the reference. */
    chooseCover: targetSpot(async (context, _model, { spotId }) => {
        const detail = await spotService.loadSpotDetail(context, spotId);
        const coverMediaId = detail?.media.at(-1)?.id ?? null;
        await spotService.patchSpot(context, spotId, { coverMediaId, favourite: true });
    }),

    discardEdit: targetSpot(async (context, _model, { spotId, photoCount }) => {
        const detail = await spotService.loadSpotDetail(context, spotId);
        const media = [...(detail?.media ?? []), ...(await addPhotoFiles(context, photoCount))];
        await saveDraft(context, { form: 'spot', spotId }, { media });
        await discardDraft(context, { form: 'spot', spotId });
    }),

    deleteSpot: targetSpot(async (context, model, { spotId }) => {
        await spotService.deleteSpot(context, spotId);
        delete model.journal.spotsById[spotId];
    }),

    logVisit: targetSpot(async (context, model, { spotId, spot, photoCount, dayCount }) => {
        const note = `Visit ${model.stepIndex}`;
        const visitedAt = context.clock.now() - dayCount * millisecondsInDay;
        const media = await addPhotoFiles(context, photoCount);
        await addVisit(context, spotId, { note, visitedAt, media });
        const visit = buildModelVisit(note, toLocalDate(visitedAt));
        spot.visits.push(visit);
        model.journal.actionXp += 10 + replacePhotos(visit, photoCount);
    }),

    editVisit: targetSpot(async (context, model, { spotId, spot, photoCount, dayCount }) => {
        const visit = spot.visits.at(0);
        if (visit) {
            const { note } = visit;
            const visitId = await findVisitId(context, spotId, note);
            const visitedAt = context.clock.now() - dayCount * millisecondsInDay;
            const media = await addPhotoFiles(context, photoCount);
            await visitService.updateVisit(context, visitId, { note, visitedAt, media });
            visit.localDate = toLocalDate(visitedAt);
            model.journal.actionXp += replacePhotos(visit, photoCount);
        }
    }),

    deleteVisit: targetSpot(async (context, _model, { spotId, spot }) => {
        const visit = spot.visits.pop();
        if (visit) {
            await visitService.deleteVisit(context, await findVisitId(context, spotId, visit.note));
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
        model.journal.spotsById[await result] = buildModelSpot(name, [
            buildModelVisit(null, localDate),
        ]);
        model.journal.actionXp += 30;
    },
};
