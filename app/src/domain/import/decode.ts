import { TransferError } from '../transferError';

/** Decodes UTF-8 and drops a byte order mark. Invalid sequences are refused, never replaced. */
export function decodeText(bytes: Uint8Array): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new TransferError('notUtf8', 'The file encoding is not UTF-8');
    }
}

export function decodeJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new TransferError('malformedFile', 'The file is not valid JSON');
    }
}
