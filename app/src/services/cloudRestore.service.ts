/** Downloads an online backup into staging. restore.service.ts then replaces the journal. */
import { getAccount } from '../api/account.api';
import * as backupApi from '../api/backup.api';
import { BackupError, hasBackupErrorCode } from '../domain/backup/backupError';
import { omitMedia } from '../domain/backup/omittedMedia';
import { parseSnapshot, type SnapshotMedia } from '../domain/snapshot';
import { recordBackup, type SnapshotSummary } from './backup.service';
import type { ServiceContext } from './context';
import {
    discardRestore,
    getStagedPath,
    listMissingMedia,
    prepareRestore,
    type RestorePlan,
} from './restore.service';
import {
    assertFreeSpace,
    sumByteCounts,
    type TransferOptions,
    TransferSession,
} from './transferSession';

export interface CloudBackups {
    /** Newest first. */
    snapshots: SnapshotSummary[];
    usedByteCount: number;
    quotaByteCount: number;
}

export async function loadCloudBackups(context: ServiceContext): Promise<CloudBackups> {
    const [snapshots, { usedByteCount, quotaByteCount }] = await Promise.all([
        backupApi.listSnapshots(context),
        getAccount(context),
    ]);
    return { snapshots, usedByteCount, quotaByteCount };
}

/** Resolves with the MD5 of the staged file, or with `null` if the server has no such file. */
async function downloadFile(
    context: ServiceContext,
    media: SnapshotMedia,
    options: backupApi.FileOptions,
): Promise<string | null> {
    const path = getStagedPath(media);
    try {
        await backupApi.downloadMedia(context, media.id, path, options);
    } catch (error) {
        if (hasBackupErrorCode(error, 'notFound')) {
            return null;
        }
        // The native download reports a full disk and a lost connection alike.
        await context.documents.deleteFile(path);
        assertFreeSpace(context, media.byteCount);
        throw error;
    }
    return (await context.documents.getChecksum(path)).md5;
}

/** Resolves with those of `mediaList` whose file is missing or damaged on the server. */
async function stageMedia(
    context: ServiceContext,
    session: TransferSession,
    mediaList: SnapshotMedia[],
): Promise<SnapshotMedia[]> {
    assertFreeSpace(context, sumByteCounts(mediaList));
    const receivedMd5ById = new Map<string, string | null>();
    await session.transferFiles(mediaList, async (media, options) => {
        const previousMd5 = receivedMd5ById.get(media.id);
        const md5 = await downloadFile(context, media, options);
        receivedMd5ById.set(media.id, md5);
        // The same wrong content twice was not damaged in transit, so no retry can fix it.
        if (md5 !== null && md5 !== media.md5 && md5 !== previousMd5) {
            throw new BackupError('corruptTransfer', `Media ${media.id} arrived with md5 ${md5}`);
        }
    });
    return mediaList.filter(({ id, md5 }) => receivedMd5ById.get(id) !== md5);
}

/** Never changes the journal. After a failure the verified files stay, so a new call resumes. */
export async function stageBackup(
    context: ServiceContext,
    revision: number,
    options: TransferOptions,
): Promise<RestorePlan> {
    const session = new TransferSession(context, options);
    try {
        const snapshot = parseSnapshot(
            await session.runWithRetries((signal) =>
                backupApi.downloadSnapshot(context, revision, signal),
            ),
        );
        const missingMedia = await listMissingMedia(context, snapshot);
        const { snapshot: restorableSnapshot, omittedMedia } = omitMedia(
            snapshot,
            await stageMedia(context, session, missingMedia),
        );
        const plan = await prepareRestore(context, restorableSnapshot, 'backup');
        session.assertNotAborted();
        return { ...plan, omittedMedia };
    } finally {
        if (options.signal.aborted) {
            await discardRestore(context);
        }
    }
}

/** Links the restored journal to its snapshot, so that the next backup finds no conflict. */
export async function recordRestore(
    context: ServiceContext,
    summary: SnapshotSummary,
): Promise<void> {
    await recordBackup(context, summary);
    await context.settings.update({ journalChangedAt: null });
}
