import type { AxiosAdapter, AxiosHeaders } from 'axios';
import { md5 } from 'js-md5';

import type { Schemas } from '../../app/src/api/responses';
import { countSnapshot, type Snapshot } from '../../app/src/domain/snapshot';
import { sumByteCounts } from '../../app/src/services/transferSession';

export const FAKE_API_URL = 'https://server.invalid';
export const FAKE_CODE = '482713';

export interface FakeRequest {
    /** Method and path, such as `PUT /backup/snapshot`. */
    route: string;
    headers: AxiosHeaders;
    data: unknown;
}

export interface FakeResponse {
    status: number;
    headers?: Record<string, string>;
    data?: string | Uint8Array;
}

/** Runs around each request. `respond` executes it on the server. Throw to drop the connection. */
export type Interceptor = (
    request: FakeRequest,
    respond: () => Promise<FakeResponse>,
) => Promise<FakeResponse>;

function createJsonResponse(body: unknown): FakeResponse {
    return { status: 200, data: JSON.stringify(body) };
}

function createErrorResponse(status: number, code: Schemas['ErrorCode']): FakeResponse {
    return { status, data: JSON.stringify({ code, message: code }) };
}

function summarizeMedia([id, bytes]: [string, Uint8Array]): Schemas['MediaSummary'] {
    return { id, byteCount: bytes.length, md5: md5(bytes) };
}

/** One account of the server in memory, for Jest. The end-to-end tests use the real server. */
export class FakeServer {
    userId = 'user-1';
    isPremium = true;
    readonly tokens = new Set<string>();
    readonly media = new Map<string, Uint8Array>();
    /** Newest first. */
    readonly snapshots: { summary: Schemas['SnapshotSummary']; json: string }[] = [];
    readonly requests: FakeRequest[] = [];
    interceptor: Interceptor | null = null;

    readonly httpAdapter: AxiosAdapter = async (config) => {
        const route = `${config.method?.toUpperCase()} ${config.url?.replace(FAKE_API_URL, '')}`;
        const request: FakeRequest = { route, headers: config.headers, data: config.data };
        const respond = (): Promise<FakeResponse> => this.handleRequest(request);
        this.requests.push(request);
        const response = await (this.interceptor?.(request, respond) ?? respond());
        return { config, statusText: '', headers: {}, data: '', ...response };
    };

    private async handleRequest(request: FakeRequest): Promise<FakeResponse> {
        if (request.route === 'POST /auth/request-code') {
            return { status: 204 };
        }
        if (request.route === 'POST /auth/verify') {
            return this.verifyCode(JSON.parse(String(request.data)) as Schemas['CodeVerification']);
        }
        const token = String(request.headers.get('Authorization')).replace('Bearer ', '');
        if (!this.tokens.has(token)) {
            return createErrorResponse(401, 'unauthenticated');
        }
        switch (request.route) {
            case 'POST /auth/sign-out':
                this.tokens.delete(token);
                return { status: 204 };
            case 'DELETE /account':
                this.tokens.clear();
                return { status: 204 };
            case 'GET /account':
                return createJsonResponse(this.describeAccount());
            default:
                return this.isPremium
                    ? this.handleBackupRequest(request)
                    : createErrorResponse(402, 'premium_required');
        }
    }

    private verifyCode({ code }: Schemas['CodeVerification']): FakeResponse {
        if (code !== FAKE_CODE) {
            return createErrorResponse(401, 'invalid_code');
        }
        const token = crypto.randomUUID();
        this.tokens.add(token);
        return createJsonResponse({ token, userId: this.userId });
    }

    private describeAccount(): Schemas['Account'] {
        return {
            userId: this.userId,
            email: 'hiker@example.com',
            entitlement: { premium: this.isPremium, expiresAt: null },
            usedByteCount: [...this.media.values()].reduce((sum, bytes) => sum + bytes.length, 0),
            quotaByteCount: 50e9,
        };
    }

    private async handleBackupRequest(request: FakeRequest): Promise<FakeResponse> {
        const [method, path] = request.route.split(' ');
        const [, , resource, id] = path.split('/');
        if (method === 'PUT') {
            return resource === 'media'
                ? this.storeMedia(id, request)
                : this.commitSnapshot(request);
        }
        if (id === undefined) {
            return createJsonResponse(
                resource === 'media'
                    ? [...this.media].map(summarizeMedia)
                    : this.snapshots.map(({ summary }) => summary),
            );
        }
        const data =
            resource === 'media'
                ? this.media.get(id)
                : this.snapshots.find(({ summary }) => summary.revision === Number(id))?.json;
        return data ? { status: 200, data } : createErrorResponse(404, 'not_found');
    }

    private async storeMedia(
        mediaId: string,
        { headers, data }: FakeRequest,
    ): Promise<FakeResponse> {
        const [file] = (data as FormData).getAll('file');
        const bytes = new Uint8Array(await (file as Blob).arrayBuffer());
        if (md5(bytes) !== headers.get('X-File-MD5')) {
            return createErrorResponse(422, 'checksum_mismatch');
        }
        this.media.set(mediaId, bytes);
        return createJsonResponse(summarizeMedia([mediaId, bytes]));
    }

    private commitSnapshot({ headers, data }: FakeRequest): FakeResponse {
        const json = String(data);
        const newest = this.snapshots.at(0);
        if (newest?.json === json) {
            return createJsonResponse(newest.summary);
        }
        if (headers.get('If-Match') !== newest?.summary.etag) {
            return createErrorResponse(412, 'snapshot_conflict');
        }
        const snapshot = JSON.parse(json) as Snapshot;
        if (!snapshot.media.every(({ id }) => this.media.has(id))) {
            return createErrorResponse(409, 'media_missing');
        }
        const summary = {
            revision: this.snapshots.length + 1,
            etag: `"${md5(json)}"`,
            createdAt: snapshot.createdAt,
            formatVersion: snapshot.formatVersion,
            mediaByteCount: sumByteCounts(snapshot.media),
            ...countSnapshot(snapshot),
        };
        this.snapshots.unshift({ summary, json });
        return createJsonResponse(summary);
    }
}
