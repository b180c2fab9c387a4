import { toLocalDate } from '../domain/dates';
import { calculatePhotoXp, calculateUnpaidPhotoXp, VISIT_XP } from '../domain/progress/xp';
import type { MediaFile, Visit } from '../domain/types';
import {
    assertVisitNotInFuture,
    isVisitInFuture,
    type VisitFields,
    visitFieldsSchema,
} from '../domain/validation';
import type { Transaction } from '../storage/database';
import { deleteDraftRow } from '../storage/draft.repository';
import { getSpot } from '../storage/spot.repository';
import {
    deleteVisitRow,
    getVisit,
    insertVisits,
    listSpotVisits,
    updateVisitRow,
} from '../storage/visit.repository';
import type { ServiceContext } from './context';
import { replaceMediaGroup } from './mediaGroup';
import { runSpotAction, type SpotChange } from './spotAction';

export interface VisitInput extends VisitFields {
    media: MediaFile[];
}

/** A day on which the user's photos place them at a spot. */
export type PastVisit = Pick<Visit, 'visitedAt' | 'localDate'>;

export function logVisit(
    context: ServiceContext,
    spotId: string,
    input: VisitInput,
): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        const fields = visitFieldsSchema.parse(input);
        assertVisitNotInFuture(fields.visitedAt, context.clock.now());
        const spot = await getSpot(transaction, spotId);
        const photoXp = calculatePhotoXp(input.media);
        const visit: Visit = {
            ...fields,
            id: context.idGenerator.createId(),
            spotId: spot.id,
            localDate: toLocalDate(fields.visitedAt),
            xpAwarded: VISIT_XP + photoXp,
            photoXpAwarded: photoXp,
        };
        await insertVisits(transaction, [visit]);
        await replaceMediaGroup(transaction, { spotId, visitId: visit.id }, input.media);
        await deleteDraftRow(transaction, { form: 'visit', spotId, visitId: null });
        return { spotId, earnedXp: visit.xpAwarded };
    });
}

export function updateVisit(
    context: ServiceContext,
    visitId: string,
    input: VisitInput,
): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        const fields = visitFieldsSchema.parse(input);
        assertVisitNotInFuture(fields.visitedAt, context.clock.now());
        const visit = await getVisit(transaction, visitId);
        const { spotId } = visit;
        const earnedXp = calculateUnpaidPhotoXp(input.media, visit.photoXpAwarded);
        await updateVisitRow(transaction, {
            ...visit,
            ...fields,
            // An unchanged instant keeps the date of the time zone in which it was logged.
            localDate:
                fields.visitedAt === visit.visitedAt
                    ? visit.localDate
                    : toLocalDate(fields.visitedAt),
            xpAwarded: visit.xpAwarded + earnedXp,
            photoXpAwarded: visit.photoXpAwarded + earnedXp,
        });
        const removedMedia = await replaceMediaGroup(transaction, { spotId, visitId }, input.media);
        await deleteDraftRow(transaction, { form: 'visit', spotId, visitId });
        return { spotId, earnedXp, removedMedia };
    });
}

export function deleteVisit(context: ServiceContext, visitId: string): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => {
        const { spotId } = await getVisit(transaction, visitId);
        const removedMedia = await replaceMediaGroup(transaction, { spotId, visitId }, []);
        await deleteVisitRow(transaction, visitId);
        return { spotId, removedMedia };
    });
}

/**
 * Inserts `pastVisits` and returns their XP. Skips the days that already have a visit, and future
 * instants, which come from a camera with a wrong clock.
 */
export async function insertPastVisits(
    transaction: Transaction,
    context: ServiceContext,
    spotId: string,
    pastVisits: readonly PastVisit[],
): Promise<number> {
    const now = context.clock.now();
    const existingVisits = await listSpotVisits(transaction, spotId);
    const visitedDates = new Set(existingVisits.map((visit) => visit.localDate));
    const visits = pastVisits
        .filter(
            ({ visitedAt, localDate }) =>
                !isVisitInFuture(visitedAt, now) && !visitedDates.has(localDate),
        )
        .map(({ visitedAt, localDate }): Visit => ({
            id: context.idGenerator.createId(),
            spotId,
            visitedAt,
            localDate,
            note: null,
            xpAwarded: VISIT_XP,
            photoXpAwarded: 0,
        }));
    await insertVisits(transaction, visits);
    return visits.length * VISIT_XP;
}

export function addPastVisits(
    context: ServiceContext,
    spotId: string,
    pastVisits: readonly PastVisit[],
): Promise<SpotChange> {
    return runSpotAction(context, async (transaction) => ({
        spotId,
        earnedXp: await insertPastVisits(transaction, context, spotId, pastVisits),
    }));
}
