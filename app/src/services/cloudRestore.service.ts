/** Downloads an online backup into staging. restore.service.ts then replaces the journal. */
import { getAccount } from '../api/account.api';
import * as backupApi from '../api/backup.api';
import { BackupError } from '../domain/backupError';
import { parseSnapshot, type SnapshotMedia } from '../domain/snapshot';
import { recordBackup, type SnapshotSummary } from './backup.service';
import type { ServiceContext } from './context';
import {
    discardRestore,
    getStagedPath,
    hasIntactFile,
    listMissingMedia,
    prepareRestore,
    type RestorePlan,
} from './restore.service';
import { sumByteCounts, type TransferOptions, TransferSession } from './transferSession';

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

function assertFreeSpace({ fileTransfer }: ServiceContext, requiredByteCount: number): void {
    const freeByteCount = fileTransfer.getFreeByteCount();
    if (freeByteCount < requiredByteCount) {
        const message = `freeByteCount ${freeByteCount} is less than ${requiredByteCount}`;
        throw new BackupError('diskFull', message, { requiredByteCount });
    }
}

async function stageMedia(
    context: ServiceContext,
    media: SnapshotMedia,
    options: backupApi.FileOptions,
): Promise<void> {
    const path = getStagedPath(media);
    try {
        await backupApi.downloadMedia(context, media.id, path, options);
    } catch (error) {
        // The native download reports a full disk and a lost connection alike.
        await context.documents.deleteFile(path);
        assertFreeSpace(context, media.byteCount);
        throw error;
    }
    if (!(await hasIntactFile(context.documents, path, media))) {
        throw new BackupError(
            'corruptTransfer',
            `The download of media ${media.id} does not have md5 ${media.md5}`,
        );
    }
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
        assertFreeSpace(context, sumByteCounts(missingMedia));
        await session.transferFiles(missingMedia, (media, fileOptions) =>
            stageMedia(context, media, fileOptions),
        );
        const plan = await prepareRestore(context, snapshot, 'backup');
        session.assertNotAborted();
        return plan;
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
