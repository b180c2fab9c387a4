const TRANSIENT_CODES = [
    'unreachable',
    'serverUnavailable',
    'rateLimited',
    'corruptTransfer',
] as const;

export type BackupErrorCode =
    | (typeof TRANSIENT_CODES)[number]
    | 'invalidCode'
    | 'invalidRequest'
    | 'mailUnavailable'
    | 'signInRequired'
    | 'premiumRequired'
    | 'notFound'
    /** The journal or the server's state changed between two steps of a backup. */
    | 'concurrentChange'
    | 'quotaExceeded'
    | 'snapshotTooLarge'
    | 'mediaTooLarge'
    | 'damagedMedia'
    | 'diskFull';

interface BackupErrorDetails {
    retryAfterMs?: number;
    /** The spot whose media file caused the error. */
    spotName?: string;
    requiredByteCount?: number;
}

/** A failed sign-in, backup or download. Screens translate `code`; `message` is for developers. */
export class BackupError extends Error {
    readonly code: BackupErrorCode;
    readonly details: BackupErrorDetails;

    constructor(code: BackupErrorCode, message: string, details: BackupErrorDetails = {}) {
        super(message);
        this.name = 'BackupError';
        this.code = code;
        this.details = details;
    }
}

export function hasBackupErrorCode(
    error: unknown,
    ...codes: BackupErrorCode[]
): error is BackupError {
    return error instanceof BackupError && codes.includes(error.code);
}

/** Returns whether the same request may succeed later. */
export function isTransientError(error: unknown): error is BackupError {
    return hasBackupErrorCode(error, ...TRANSIENT_CODES);
}
