import type { TFunction } from 'i18next';

import type { MediaFile } from '../../domain/types';
import type { CopyProgress } from './useCopyQueue';

/** Returns the accessible name of `files[index]`, such as "Photo 2 of 5". */
export function getMediaLabel(t: TFunction, files: readonly MediaFile[], index: number): string {
    return t(`media.itemLabel.${files[index].kind}`, { position: index + 1, total: files.length });
}

/** Describes pending attachments. `copyProgress` is `null` until the picker has returned them. */
export function getPendingLabel(t: TFunction, copyProgress: CopyProgress | null): string {
    return copyProgress ? t('media.copying', { ...copyProgress }) : t('media.picking');
}
