/** Input rules shared by forms, services and imports. Schema messages are `ValidationCode`s. */
import { z } from 'zod';

import { ACTIVITY_IDS } from './catalog';
import { JournalError } from './errors';
import { MAX_LATITUDE, MAX_LONGITUDE } from './geo';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_RATING = 5;
export const MAX_MEDIA_PER_SPOT = 50;
export const MAX_VIDEO_DURATION_S = 180;
const ACCURACY_WARNING_M = 100;

export type ValidationCode =
    | 'nameRequired'
    | 'nameTooLong'
    | 'noteTooLong'
    | 'activityRequired'
    | 'latitudeOutOfRange'
    | 'longitudeOutOfRange';

export const nameSchema = z
    .string()
    .trim()
    .min(1, 'nameRequired')
    .max(MAX_NAME_LENGTH, 'nameTooLong');
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'noteTooLong');
export const activityIdSchema = z.enum(ACTIVITY_IDS, 'activityRequired');
export const ratingSchema = z.int().min(0).max(MAX_RATING);
export const latitudeSchema = z
    .number()
    .min(-MAX_LATITUDE, 'latitudeOutOfRange')
    .max(MAX_LATITUDE, 'latitudeOutOfRange');
export const longitudeSchema = z
    .number()
    .min(-MAX_LONGITUDE, 'longitudeOutOfRange')
    .max(MAX_LONGITUDE, 'longitudeOutOfRange');

const storedNoteSchema = noteSchema.nullable().transform((note) => note || null);

export const spotFieldsSchema = z.object({
    name: nameSchema,
    activityId: activityIdSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    accuracyM: z.number().nonnegative().nullable(),
    rating: ratingSchema.nullable(),
    favourite: z.boolean(),
    note: storedNoteSchema,
});
export type SpotFields = z.infer<typeof spotFieldsSchema>;

export const visitFieldsSchema = z.object({ visitedAt: z.int(), note: storedNoteSchema });
export type VisitFields = z.infer<typeof visitFieldsSchema>;

export function isAccuracyPoor(accuracyM: number | null): boolean {
    return accuracyM !== null && accuracyM > ACCURACY_WARNING_M;
}

/** Compares whole seconds, so that a video that players display as 3:00 is accepted. */
export function isVideoTooLong(durationS: number | null): boolean {
    return durationS !== null && Math.round(durationS) > MAX_VIDEO_DURATION_S;
}

export function isVisitInFuture(visitedAt: number, now: number): boolean {
    return visitedAt > now;
}

export function assertVisitNotInFuture(visitedAt: number, now: number): void {
    if (isVisitInFuture(visitedAt, now)) {
        throw new JournalError('visitInFuture', `visitedAt ${visitedAt} is after now ${now}`);
    }
}

export function assertMediaCapacity(mediaCount: number): void {
    if (mediaCount > MAX_MEDIA_PER_SPOT) {
        throw new JournalError(
            'mediaLimitReached',
            `mediaCount ${mediaCount} exceeds ${MAX_MEDIA_PER_SPOT}`,
        );
    }
}
