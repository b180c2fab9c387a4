/** Converts HTTP responses to typed bodies or to a `BackupError`. */
import { BackupError, type BackupErrorCode } from '../domain/backup/backupError';
import type { HttpResponse } from '../ports/FileTransfer';
import type { components } from './schema.generated';

export type Schemas = components['schemas'];

const CODE_BY_SERVER_CODE: Partial<Record<Schemas['ErrorCode'], BackupErrorCode>> = {
    invalid_code: 'invalidCode',
    mail_unavailable: 'mailUnavailable',
    malformed_body: 'corruptTransfer',
    checksum_mismatch: 'corruptTransfer',
    media_missing: 'concurrentChange',
    snapshot_conflict: 'concurrentChange',
    media_conflict: 'damagedMedia',
    media_too_large: 'mediaTooLarge',
    snapshot_too_large: 'snapshotTooLarge',
    quota_exceeded: 'quotaExceeded',
};

/** These need no body, which a proxy's answer and a native download do not provide. */
const CODE_BY_STATUS: Partial<Record<number, BackupErrorCode>> = {
    401: 'signInRequired',
    402: 'premiumRequired',
    404: 'notFound',
    408: 'unreachable',
    429: 'rateLimited',
};

function parseServerCode(body: string): BackupErrorCode | undefined {
    try {
        return CODE_BY_SERVER_CODE[(JSON.parse(body) as Schemas['ErrorResponse']).code];
    } catch {
        return undefined;
    }
}

function parseRetryAfterMs(headers: HttpResponse['headers']): number | undefined {
    const header = Object.entries(headers).find(([name]) => name.toLowerCase() === 'retry-after');
    return Number(header?.[1]) * 1000 || undefined;
}

export function assertSuccessStatus({ status, headers, body }: HttpResponse): void {
    if (status >= 200 && status < 300) {
        return;
    }
    const defaultCode = status >= 500 ? 'serverUnavailable' : 'invalidRequest';
    const code = parseServerCode(body) ?? CODE_BY_STATUS[status] ?? defaultCode;
    throw new BackupError(code, `The server answered with status ${status}`, { retryAfterMs: parseRetryAfterMs(headers) });
}

export function parseResponse<Body>(response: HttpResponse): Body {
    assertSuccessStatus(response);
    try {
        return (response.status === 204 ? undefined : JSON.parse(response.body)) as Body;
    } catch {
        throw new BackupError('corruptTransfer', 'The response body is not complete JSON');
    }
}

export function throwUnreachableError(cause: unknown): never {
    throw new BackupError('unreachable', `The request got no response: ${String(cause)}`);
}
