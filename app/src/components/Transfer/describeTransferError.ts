import type { TFunction } from 'i18next';

import { MAX_FILE_MEGABYTES, MAX_POINT_COUNT } from '../../domain/import/limits';
import { TransferError } from '../../domain/transferError';

export function describeTransferError(t: TFunction, error: unknown): string {
    if (!(error instanceof TransferError)) {
        return t('transfer.errors.unknown');
    }
    return t(`transfer.errors.${error.code}`, {
        rowNumber: error.rowNumber,
        maxMegabytes: MAX_FILE_MEGABYTES,
        maxPointCount: MAX_POINT_COUNT,
    });
}
