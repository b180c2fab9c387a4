import type { TFunction } from 'i18next';

import type { MediaFile } from '../../domain/types';

/** Returns the accessible name of `files[index]`, such as "Photo 2 of 5". */
export function getMediaLabel(t: TFunction, files: readonly MediaFile[], index: number): string {
    return t(`media.itemLabel.${files[index].kind}`, { position: index + 1, total: files.length });
}

/** Gives "0:42", or an empty string for an unknown duration. */
export function formatDuration(durationS: number | null): string {
    if (durationS === null) {
        return '';
    }
    const seconds = Math.round(durationS);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
