import { BackupError } from '../domain/backup/backupError';
import type { Snapshot, SnapshotMedia } from '../domain/snapshot';
import type { AppDependencies } from '../ports/AppDependencies';
import type { FileRequest } from '../ports/FileTransfer';
import { type ApiPorts, buildAuthorizationHeader, buildUrl, requireToken, sendAuthorizedRequest } from './client';
import { assertSuccessStatus, parseResponse, type Schemas, throwUnreachableError } from './responses';

export type SnapshotSummary = Schemas['SnapshotSummary'];
export type FileOptions = Pick<FileRequest, 'signal' | 'onProgress'>;
type FilePorts = ApiPorts & Pick<AppDependencies, 'fileTransfer'>;

/** Covers the whole transfer of a large snapshot on a slow connection. */
const SNAPSHOT_TIMEOUT_MS = 300_000;

export function listSnapshots(ports: ApiPorts, signal?: AbortSignal): Promise<SnapshotSummary[]> {
    return sendAuthorizedRequest(ports, { method: 'GET', path: '/backup/snapshots', signal });
}

export function downloadSnapshot(ports: ApiPorts, revision: number, signal: AbortSignal): Promise<Schemas['SnapshotDocument']> {
    const path = `/backup/snapshots/${revision}`;
    return sendAuthorizedRequest(ports, { method: 'GET', path, signal, timeout: SNAPSHOT_TIMEOUT_MS });
}

/** The server refuses `snapshot` unless its newest one has `expectedEtag`; `null` means none. */
export function commitSnapshot(ports: ApiPorts, snapshot: Snapshot, expectedEtag: string | null, signal: AbortSignal): Promise<SnapshotSummary> {
    return sendAuthorizedRequest(ports, {
        method: 'PUT',
        path: '/backup/snapshot',
        headers: expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': expectedEtag },
        data: snapshot,
        signal,
        timeout: SNAPSHOT_TIMEOUT_MS,
    });
}

export function listStoredMedia(ports: ApiPorts, signal: AbortSignal): Promise<Schemas['MediaSummary'][]> {
    return sendAuthorizedRequest(ports, { method: 'GET', path: '/backup/media', signal });
}

async function buildFileRequest(ports: ApiPorts, mediaId: string, path: string, options: FileOptions): Promise<FileRequest> {
    const headers = buildAuthorizationHeader(await requireToken(ports));
    return { url: buildUrl(ports, `/backup/media/${mediaId}`), headers, path, ...options };
}

export async function uploadMedia(ports: FilePorts, media: SnapshotMedia, options: FileOptions): Promise<void> {
    const request = await buildFileRequest(ports, media.id, media.localUri, options);
    request.headers['X-File-MD5'] = media.md5;
    const response = await ports.fileTransfer.uploadFile(request).catch(throwUnreachableError);
    const { byteCount, md5 } = parseResponse<Schemas['MediaSummary']>(response);
    if (byteCount !== media.byteCount || md5 !== media.md5) {
        throw new BackupError('corruptTransfer', `Media ${media.id} was stored with md5 ${md5}`);
    }
}

export async function downloadMedia(ports: FilePorts, mediaId: string, path: string, options: FileOptions): Promise<void> {
    const request = await buildFileRequest(ports, mediaId, path, options);
    const status = await ports.fileTransfer.downloadFile(request).catch(throwUnreachableError);
    assertSuccessStatus({ status, headers: {}, body: '' });
}
