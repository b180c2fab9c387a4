export type TransferErrorCode =
    | 'emptyFile'
    | 'fileTooLarge'
    | 'tooManyPoints'
    | 'unsupportedFormat'
    | 'notUtf8'
    | 'malformedFile'
    | 'unbalancedQuote'
    | 'missingCoordinateColumns'
    | 'ambiguousCoordinateColumns'
    | 'unexpectedArchive'
    | 'notAnArchive'
    | 'newerVersion'
    | 'invalidSnapshot'
    | 'corruptMedia';

/** A refused file or snapshot. Screens translate `code`; `message` is for developers. */
export class TransferError extends Error {
    readonly code: TransferErrorCode;
    /** The one-based row that caused the refusal, if there is one. */
    readonly rowNumber: number | null;

    constructor(code: TransferErrorCode, message: string, rowNumber: number | null = null) {
        super(message);
        this.name = 'TransferError';
        this.code = code;
        this.rowNumber = rowNumber;
    }
}
