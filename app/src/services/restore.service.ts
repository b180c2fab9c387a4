/**
 * Replaces the journal with a snapshot, from an archive or from the online backup.
 *
 * The caller stages the files of `listMissingMedia`, then calls `prepareRestore` and, once the
 * user has confirmed, `commitRestore`. Media files are immutable and named by id, so moving the
 * new ones in does not affect the old journal. The row transaction is the only switch: a crash
 * before it leaves the old journal, a crash after it the new one, each with some orphan files.
 */
import { omitMedia, type ReducedSnapshot } from '../domain/backup/omittedMedia';
import { getThumbnailPath } from '../domain/mediaPaths';
import {
    getMediaFileName,
    type JournalCounts,
    type Snapshot,
    type SnapshotMedia,
} from '../domain/snapshot';
import { TransferError } from '../domain/transferError';
import type { FileStore } from '../ports/FileStore';
import { listMedia } from '../storage/media.repository';
import { countJournal, replaceJournalRows } from '../storage/snapshot.repository';
import type { ServiceContext } from './context';
import { createThumbnail, deleteOrphanFiles } from './mediaFile.service';

/** In `documents`, because the operating system may purge the cache during a long download. */
export const STAGING_DIRECTORY = 'restore';

export type RestoreSource = 'archive' | 'backup';

export interface RestorePlan extends ReducedSnapshot {
    source: RestoreSource;
    /** The size of the journal that the snapshot would replace. */
    currentCounts: JournalCounts;
}

export function getStagedPath(media: SnapshotMedia): string {
    return `${STAGING_DIRECTORY}/${getMediaFileName(media)}`;
}

export async function hasIntactFile(
    documents: FileStore,
    path: string,
    media: SnapshotMedia,
): Promise<boolean> {
    if (!(await documents.hasFile(path))) {
        return false;
    }
    // `getChecksum` rejects for an unreadable file.
    const checksum = await documents.getChecksum(path).catch(() => null);
    return checksum?.byteCount === media.byteCount && checksum.md5 === media.md5;
}

function createCorruptMediaError(media: SnapshotMedia): TransferError {
    return new TransferError(
        'corruptMedia',
        `No file of media ${media.id} has byteCount ${media.byteCount} and md5 ${media.md5}`,
    );
}

/** Returns the media whose file is intact neither in the staging directory nor in the journal. */
export async function listMissingMedia(
    { documents }: ServiceContext,
    snapshot: Snapshot,
): Promise<SnapshotMedia[]> {
    const missingMedia: SnapshotMedia[] = [];
    for (const media of snapshot.media) {
        // A staged file replaces the journal's, so it is the one that must be intact.
        const stagedPath = getStagedPath(media);
        const path = (await documents.hasFile(stagedPath)) ? stagedPath : media.localUri;
        if (!(await hasIntactFile(documents, path, media))) {
            missingMedia.push(media);
        }
    }
    return missingMedia;
}

/** Refuses a snapshot whose files would overwrite other content that the current journal uses. */
async function assertMediaImmutable(
    { database }: ServiceContext,
    snapshot: Snapshot,
): Promise<void> {
    const currentMedia = await database.runTransaction(listMedia);
    const md5ById = new Map(currentMedia.map(({ id, md5 }) => [id, md5]));
    const conflict = snapshot.media.find(
        ({ id, md5 }) => md5ById.has(id) && md5ById.get(id) !== md5,
    );
    if (conflict) {
        throw new TransferError(
            'invalidSnapshot',
            `Media ${conflict.id} has another md5 in the current journal`,
        );
    }
}

/**
 * Verifies the size and checksum of every file of `snapshot`, without changing the journal. A
 * backup with a damaged file is refused, because its download can be repeated. An archive may be
 * the only copy, so the plan omits its damaged files.
 */
export async function prepareRestore(
    context: ServiceContext,
    snapshot: Snapshot,
    source: RestoreSource,
): Promise<RestorePlan> {
    await assertMediaImmutable(context, snapshot);
    const missingMedia = await listMissingMedia(context, snapshot);
    if (source === 'backup' && missingMedia.length > 0) {
        throw createCorruptMediaError(missingMedia[0]);
    }
    const currentCounts = await context.database.runTransaction(countJournal);
    return { ...omitMedia(snapshot, missingMedia), source, currentCounts };
}

async function installMedia(context: ServiceContext, media: SnapshotMedia): Promise<void> {
    const { documents } = context;
    const stagedPath = getStagedPath(media);
    if (await documents.hasFile(stagedPath)) {
        await documents.moveFrom(documents.getUri(stagedPath), media.localUri);
    } else if (!(await documents.hasFile(media.localUri))) {
        throw createCorruptMediaError(media);
    }
    if (await documents.hasFile(getThumbnailPath(media.id))) {
        return;
    }
    try {
        await createThumbnail(context, media);
    } catch (error) {
        // This phone may lack the codec of a video recorded on another. Photos are always JPEG.
        if (media.kind === 'photo') {
            throw error;
        }
    }
}

export function discardRestore({ documents }: ServiceContext): Promise<void> {
    return documents.deleteDirectory(STAGING_DIRECTORY);
}

async function switchJournal(
    { database, settings }: ServiceContext,
    snapshot: Snapshot,
    source: RestoreSource,
): Promise<void> {
    const { backupUserId, backupEtag, lastBackupAt, pendingBackupAt, automaticBackup } =
        settings.get();
    try {
        // Cleared first. Otherwise, after a crash, an automatic backup could replace the newest
        // online snapshot with the restored journal without a conflict.
        await settings.update({
            backupEtag: null,
            lastBackupAt: null,
            pendingBackupAt: null,
            automaticBackup: source === 'backup' && automaticBackup,
        });
        await database.runTransaction((transaction) =>
            replaceJournalRows(transaction, snapshot, { backedUp: source === 'backup' }),
        );
    } catch (error) {
        // The old journal keeps its backup, unless the account was signed out meanwhile.
        if (settings.get().backupUserId === backupUserId) {
            await settings.update({ backupEtag, lastBackupAt, pendingBackupAt, automaticBackup });
        }
        throw error;
    }
}

/** Replaces the journal. If it rejects, the old journal is intact and the call can be repeated. */
export async function commitRestore(
    context: ServiceContext,
    { snapshot, source }: RestorePlan,
    onProgress?: (progress: number) => void,
): Promise<void> {
    for (const [index, media] of snapshot.media.entries()) {
        await installMedia(context, media);
        onProgress?.((index + 1) / snapshot.media.length);
    }
    await switchJournal(context, snapshot, source);
    // The restore has succeeded, and both cleanups run again at the next launch.
    await Promise.allSettled([deleteOrphanFiles(context), discardRestore(context)]);
}
