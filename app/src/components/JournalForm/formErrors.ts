import type { TFunction } from 'i18next';

import type { CoordinatesErrorCode } from '../../domain/coordinates';
import { hasErrorCode } from '../../domain/errors';
import { FREE_SPOT_LIMIT } from '../../domain/premium';
import {
    MAX_MEDIA_PER_SPOT,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    type ValidationCode,
} from '../../domain/validation';

const REFUSAL_CODES = ['spotLimitReached', 'mediaLimitReached', 'visitInFuture'] as const;

type SaveErrorCode = (typeof REFUSAL_CODES)[number] | 'saveFailed';

/** In a form, `parseCoordinates` reports the range errors. */
type FormErrorCode =
    Exclude<ValidationCode, `${string}OutOfRange`> | CoordinatesErrorCode | SaveErrorCode;

export function getSaveErrorCode(error: unknown): SaveErrorCode {
    return REFUSAL_CODES.find((code) => hasErrorCode(error, code)) ?? 'saveFailed';
}

/** Translates a react-hook-form error whose `message` is a `FormErrorCode`. */
export function translateFormError(t: TFunction, error?: { message?: string }): string | undefined {
    if (!error?.message) {
        return undefined;
    }
    return t(`spotEdit.errors.${error.message as FormErrorCode}`, {
        maxNameLength: MAX_NAME_LENGTH,
        maxNoteLength: MAX_NOTE_LENGTH,
        maxMediaCount: MAX_MEDIA_PER_SPOT,
        freeSpotLimit: FREE_SPOT_LIMIT,
    });
}
