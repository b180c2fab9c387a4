/** An archive is a ZIP file with the snapshot and every media file at its top level. */
import { omitMedia, type OmittedMedia } from '../domain/backup/omittedMedia';
import { decodeJson, decodeText } from '../domain/import/decode';
import {
    getMediaFileName,
    parseSnapshot,
    type Snapshot,
    SNAPSHOT_FILE_NAME,
    type SnapshotMedia,
} from '../domain/snapshot';
import { TransferError } from '../domain/transferError';
import type { ZipTaskOptions } from '../ports/ZipArchiver';
import type { ServiceContext } from './context';
import {
    discardRestore,
    hasIntactFile,
    listMissingMedia,
    prepareRestore,
    type RestorePlan,
    STAGING_DIRECTORY,
} from './restore.service';
import { createSnapshot } from './snapshot.service';
import { consumeTemporaryFile, getTransferPath, writeTextFile } from './transferFiles';

/** Admits every snapshot that the server accepts by default. */
const MAX_SNAPSHOT_BYTE_COUNT = 100 * 1024 * 1024;
/** The part of an export's progress that the checksums take. Packing takes the rest. */
const VERIFICATION_FRACTION = 0.4;

async function listDamagedMedia(
    { documents }: ServiceContext,
    snapshot: Snapshot,
    { onProgress, signal }: ZipTaskOptions,
): Promise<SnapshotMedia[]> {
    const damagedMedia: SnapshotMedia[] = [];
    for (const [index, media] of snapshot.media.entries()) {
        if (signal?.aborted) {
            throw new Error(`Verification was aborted at media index ${index}`);
        }
        if (!(await hasIntactFile(documents, media.localUri, media))) {
            damagedMedia.push(media);
        }
        onProgress?.((index + 1) / snapshot.media.length);
    }
    return damagedMedia;
}

async function packSnapshot(
    context: ServiceContext,
    snapshot: Snapshot,
    path: string,
    options: ZipTaskOptions,
): Promise<void> {
    const { cache, documents, zipArchiver } = context;
    const snapshotPath = getTransferPath(SNAPSHOT_FILE_NAME);
    await cache.deleteFile(path);
    await writeTextFile(context, snapshotPath, JSON.stringify(snapshot));
    const fileUris = [
        cache.getUri(snapshotPath),
        ...snapshot.media.map((media) => documents.getUri(media.localUri)),
    ];
    try {
        await zipArchiver.createArchive(fileUris, cache.getUri(path), options);
    } catch (error) {
        await cache.deleteFile(path);
        throw error;
    }
}

/**
 * Writes the archive to `path` in the cache and returns the damaged media that it omits. It runs
 * the checks of a restore, so that a problem is known while the user still has this phone.
 */
export async function writeArchive(
    context: ServiceContext,
    path: string,
    { onProgress, signal }: ZipTaskOptions,
): Promise<OmittedMedia | null> {
    const fullSnapshot = parseSnapshot(await createSnapshot(context));
    const damagedMedia = await listDamagedMedia(context, fullSnapshot, {
        signal,
        onProgress: (progress) => onProgress?.(progress * VERIFICATION_FRACTION),
    });
    const { snapshot, omittedMedia } = omitMedia(fullSnapshot, damagedMedia);
    await packSnapshot(context, snapshot, path, {
        signal,
        onProgress: (progress) =>
            onProgress?.(VERIFICATION_FRACTION + progress * (1 - VERIFICATION_FRACTION)),
    });
    return omittedMedia;
}

async function readEntrySizes(
    { zipArchiver }: ServiceContext,
    archiveUri: string,
): Promise<Map<string, number>> {
    try {
        const entries = await zipArchiver.listEntries(archiveUri);
        return new Map(entries.map(({ name, byteCount }) => [name, byteCount]));
    } catch {
        throw new TransferError('notAnArchive', 'The file has no readable ZIP directory');
    }
}

async function extractSnapshot(
    { documents, zipArchiver }: ServiceContext,
    archiveUri: string,
    byteCount: number | undefined,
): Promise<Snapshot> {
    if (byteCount === undefined) {
        throw new TransferError('notAnArchive', `The ZIP file has no entry ${SNAPSHOT_FILE_NAME}`);
    }
    if (byteCount > MAX_SNAPSHOT_BYTE_COUNT) {
        throw new TransferError(
            'invalidSnapshot',
            `Snapshot byteCount ${byteCount} exceeds ${MAX_SNAPSHOT_BYTE_COUNT}`,
        );
    }
    await zipArchiver.extractEntries(
        archiveUri,
        [SNAPSHOT_FILE_NAME],
        documents.getUri(STAGING_DIRECTORY),
    );
    const bytes = await documents.readBytes(`${STAGING_DIRECTORY}/${SNAPSHOT_FILE_NAME}`);
    return parseSnapshot(decodeJson(decodeText(bytes)));
}

/**
 * Only names that derive from the validated snapshot are extracted, and only at the size that it
 * states. No entry can therefore be written outside the staging directory.
 */
async function stageEntries(
    context: ServiceContext,
    archiveUri: string,
    options?: ZipTaskOptions,
): Promise<RestorePlan> {
    const entrySizes = await readEntrySizes(context, archiveUri);
    const snapshot = await extractSnapshot(context, archiveUri, entrySizes.get(SNAPSHOT_FILE_NAME));
    const entryNames = (await listMissingMedia(context, snapshot))
        .filter((media) => entrySizes.get(getMediaFileName(media)) === media.byteCount)
        .map(getMediaFileName);
    await context.zipArchiver.extractEntries(
        archiveUri,
        entryNames,
        context.documents.getUri(STAGING_DIRECTORY),
        options,
    );
    return prepareRestore(context, snapshot, 'archive');
}

/** Unpacks and validates the archive at `temporaryUri`, then deletes it. */
export async function stageArchive(
    context: ServiceContext,
    temporaryUri: string,
    options?: ZipTaskOptions,
): Promise<RestorePlan> {
    await discardRestore(context);
    try {
        return await consumeTemporaryFile(context, temporaryUri, (path) =>
            stageEntries(context, context.cache.getUri(path), options),
        );
    } catch (error) {
        await discardRestore(context);
        throw error;
    }
}
