import type { TFunction } from 'i18next';

import type { MediaFile } from '../../domain/types';

/** Returns the accessible name of `files[index]`, such as "Photo 2 of 5". */
export function getMediaLabel(t: TFunction, files: readonly MediaFile[], index: number): string {
    return t(`media.itemLabel.${files[index].kind}`, { position: index + 1, total: files.length });
}
