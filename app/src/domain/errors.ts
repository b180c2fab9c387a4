export type JournalErrorCode =
    'spotLimitReached' | 'mediaLimitReached' | 'visitInFuture' | 'spotNotFound' | 'visitNotFound';

/** A refused action. Screens translate `code`; `message` is for developers. */
export class JournalError extends Error {
    readonly code: JournalErrorCode;

    constructor(code: JournalErrorCode, message: string) {
        super(message);
        this.name = 'JournalError';
        this.code = code;
    }
}

export function hasErrorCode(error: unknown, code: JournalErrorCode): boolean {
    return error instanceof JournalError && error.code === code;
}
