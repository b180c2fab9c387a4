import { TransferError } from '../transferError';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_POINT_COUNT = 20_000;
const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

export function assertFileSize(byteCount: number): void {
    if (byteCount > MAX_FILE_BYTE_COUNT) {
        throw new TransferError(
            'fileTooLarge',
            `byteCount ${byteCount} exceeds the limit of ${MAX_FILE_MEGABYTES} MB`,
        );
    }
}

export function assertPointCount(pointCount: number): void {
    if (pointCount > MAX_POINT_COUNT) {
        throw new TransferError(
            'tooManyPoints',
            `pointCount ${pointCount} exceeds the limit of ${MAX_POINT_COUNT}`,
        );
    }
}
