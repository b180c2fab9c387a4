import { assertSpotCapacity } from '../domain/premium';
import type { Rewards } from '../domain/progress/rewards';
import { calculatePhotoXp, calculateUnpaidPhotoXp, SPOT_XP } from '../domain/progress/xp';
import type { MediaFile, Spot, SpotDetail, SpotSource, SpotSummary } from '../domain/types';
import { type SpotFields, spotFieldsSchema } from '../domain/validation';
import { deleteDraftRow } from '../storage/draft.repository';
import { deleteMediaRow, listSpotMedia } from '../storage/media.repository';
import {
    countSpots,
    deleteSpotRow,
    findSpot,
    getSpot,
    insertSpots,
    listSpotSummaries,
    updateSpotRow,
} from '../storage/spot.repository';
import { markSuggestionAccepted } from '../storage/suggestion.repository';
import { listSpotVisits } from '../storage/visit.repository';
import { hasPremium, type ServiceContext } from './context';
import { deleteUnreferencedFiles } from './mediaFile.service';
import { replaceMediaGroup } from './mediaGroup';
import { applyRewards } from './reward.service';
import { runSpotAction, type SpotChange } from './spotAction';
import { insertPastVisits, type PastVisit } from './visit.service';

export interface SpotInput extends SpotFields {
    /** The spot's own media, without that of its visits. */
    media: MediaFile[];
}

export interface NewSpotInput extends SpotInput {
    source: SpotSource;
    pastVisits?: PastVisit[];
    /** The suggestion that saving this spot accepts. */
    suggestionId?: string;
}

export function loadSpotSummaries(context: ServiceContext): Promise<SpotSummary[]> {
    return context.database.runTransaction(listSpotSummaries);
}

export function loadSpotDetail(
    context: ServiceContext,
    spotId: string,
): Promise<SpotDetail | null> {
    return context.database.runTransaction(async (transaction) => {
        const spot = await findSpot(transaction, spotId);
        if (!spot) {
            return null;
        }
        const visits = await listSpotVisits(transaction, spotId);
        const media = await listSpotMedia(transaction, spotId);
        return { spot, visits, media };
    });
}

export function createSpot(context: ServiceContext, input: NewSpotInput): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        assertSpotCapacity(await countSpots(transaction), 1, hasPremium(context));
        const now = context.clock.now();
        const spot: Spot = {
            ...spotFieldsSchema.parse(input),
            id: context.idGenerator.createId(),
            createdAt: now,
            updatedAt: now,
            coverMediaId: null,
            source: input.source,
            photoXpAwarded: calculatePhotoXp(input.media),
        };
        await insertSpots(transaction, [spot]);
        await replaceMediaGroup(transaction, { spotId: spot.id, visitId: null }, input.media);
        const visitXp = await insertPastVisits(
            transaction,
            context,
            spot.id,
            input.pastVisits ?? [],
        );
        if (input.suggestionId) {
            await markSuggestionAccepted(transaction, input.suggestionId);
        }
        await deleteDraftRow(transaction, { form: 'spot', spotId: null });
        return { spotId: spot.id, earnedXp: SPOT_XP + spot.photoXpAwarded + visitXp };
    });
}

export function updateSpot(
    context: ServiceContext,
    spotId: string,
    input: SpotInput,
): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        const spot = await getSpot(transaction, spotId);
        const earnedXp = calculateUnpaidPhotoXp(input.media, spot.photoXpAwarded);
        await updateSpotRow(transaction, {
            ...spot,
            ...spotFieldsSchema.parse(input),
            updatedAt: context.clock.now(),
            photoXpAwarded: spot.photoXpAwarded + earnedXp,
        });
        const removedMedia = await replaceMediaGroup(
            transaction,
            { spotId, visitId: null },
            input.media,
        );
        await deleteDraftRow(transaction, { form: 'spot', spotId });
        return { spotId, earnedXp, removedMedia };
    });
}

export type SpotPatch = Partial<Pick<Spot, 'favourite' | 'coverMediaId'>>;

/** Changes the fields that the user sets outside the form. */
export function patchSpot(
    context: ServiceContext,
    spotId: string,
    patch: SpotPatch,
): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        const spot = await getSpot(transaction, spotId);
        await updateSpotRow(transaction, { ...spot, ...patch, updatedAt: context.clock.now() });
        return { spotId };
    });
}

export function removeMedia(
    context: ServiceContext,
    spotId: string,
    mediaId: string,
): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        const spotMedia = await listSpotMedia(transaction, spotId);
        await deleteMediaRow(transaction, mediaId);
        return { spotId, removedMedia: spotMedia.filter((media) => media.id === mediaId) };
    });
}

/** Deletes the spot, its visits and the app's media copies. Earned rewards are kept. */
export async function deleteSpot(context: ServiceContext, spotId: string): Promise<Rewards> {
    const { removedMedia, rewards } = await context.database.runTransaction(async (transaction) => {
        const spotMedia = await listSpotMedia(transaction, spotId);
        await deleteSpotRow(transaction, spotId);
        // `applyRewards` lowers the progress of incomplete challenges.
        return { removedMedia: spotMedia, rewards: await applyRewards(transaction, context, 0) };
    });
    await deleteUnreferencedFiles(context, removedMedia);
    return rewards;
}
