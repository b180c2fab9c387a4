/** Values and validation of the spot form. The values are JSON-serializable, for drafts. */
import { z } from 'zod';

import type { ActivityId } from './catalog';
import { type CoordinatesError, formatCoordinates, parseCoordinates } from './coordinates';
import type { Coordinates, MediaFile, SpotDetail, SpotSource } from './types';
import { activityIdSchema, nameSchema, noteSchema, ratingSchema } from './validation';

export type PositionOrigin =
    'device' | 'staleFix' | 'mapCentre' | 'map' | 'photos' | 'typed' | 'saved';

export interface SpotPosition extends Coordinates {
    accuracyM: number | null;
    origin: PositionOrigin;
}

export interface PositionInput {
    text: string;
    /** The position that `text` was formatted from. It applies until the user changes `text`. */
    prefill: SpotPosition | null;
}

export function createSpotPosition(
    { lat, lon }: Coordinates,
    origin: PositionOrigin,
    accuracyM: number | null = null,
): SpotPosition {
    return { lat, lon, accuracyM, origin };
}

export function createPositionInput(prefill: SpotPosition | null): PositionInput {
    return { text: prefill ? formatCoordinates(prefill) : '', prefill };
}

/** Unchanged text keeps the precision, accuracy and origin that formatting drops. */
export function resolvePosition({ text, prefill }: PositionInput): SpotPosition | CoordinatesError {
    if (prefill && text.trim() === formatCoordinates(prefill)) {
        return prefill;
    }
    const result = parseCoordinates(text);
    return 'errorCode' in result ? result : createSpotPosition(result, 'typed');
}

function getSpotSource(origin: PositionOrigin): SpotSource {
    return origin === 'device' || origin === 'staleFix' ? 'here' : 'manual';
}

const positionSchema = z.custom<PositionInput>().transform((input, context) => {
    const result = resolvePosition(input);
    if ('errorCode' in result) {
        context.addIssue(result.errorCode);
        return z.NEVER;
    }
    return result;
});

export const spotFormSchema = z
    .object({
        name: nameSchema,
        activityId: z.custom<ActivityId | null>().pipe(activityIdSchema),
        position: positionSchema,
        rating: ratingSchema.nullable(),
        favourite: z.boolean(),
        note: noteSchema,
        media: z.custom<MediaFile[]>(),
        suggestionId: z.string().nullable(),
        addsPastVisits: z.boolean(),
    })
    .transform(({ position: { origin, ...position }, ...fields }) => ({
        ...fields,
        ...position,
        source: getSpotSource(origin),
    }));

export type SpotFormValues = z.input<typeof spotFormSchema>;
export type SpotFormOutput = z.output<typeof spotFormSchema>;

export function createNewSpotValues(position: SpotPosition | null): SpotFormValues {
    return {
        name: '',
        activityId: null,
        position: createPositionInput(position),
        rating: null,
        favourite: false,
        note: '',
        media: [],
        suggestionId: null,
        addsPastVisits: false,
    };
}

export function createSavedSpotValues({ spot, media }: SpotDetail): SpotFormValues {
    return {
        ...createNewSpotValues(createSpotPosition(spot, 'saved', spot.accuracyM)),
        name: spot.name,
        activityId: spot.activityId,
        rating: spot.rating,
        favourite: spot.favourite,
        note: spot.note ?? '',
        media: media.filter((item) => item.visitId === null),
    };
}

/** Whether restoring `draft` would replace the position that a new spot was requested for. */
export function conflictsWithDraft(
    { position, suggestionId }: { position?: SpotPosition; suggestionId?: string },
    draft: SpotFormValues,
): boolean {
    return suggestionId === undefined
        ? position !== undefined
        : suggestionId !== draft.suggestionId;
}
