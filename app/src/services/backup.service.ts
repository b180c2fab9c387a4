/** Online backup: uploads the media that the server lacks, then commits the snapshot. */
import * as backupApi from '../api/backup.api';
import { BackupError, hasBackupErrorCode } from '../domain/backup/backupError';
import { hasLostMostSpots } from '../domain/backup/backupSchedule';
import {
    type JournalCounts,
    parseSnapshot,
    type Snapshot,
    type SnapshotMedia,
} from '../domain/snapshot';
import { setBackedUpMedia } from '../storage/backup.repository';
import { listUnreferencedMediaIds } from '../storage/media.repository';
import { countJournal } from '../storage/snapshot.repository';
import type { ServiceContext } from './context';
import { hasIntactFile } from './restore.service';
import { createSnapshot } from './snapshot.service';
import { assertFreeSpace, type TransferOptions, TransferSession } from './transferSession';

export type SnapshotSummary = backupApi.SnapshotSummary;

/** The server's newest snapshot did not come from this journal, or has far more spots. */
export interface BackupConflict {
    cloudSnapshot: SnapshotSummary;
    currentCounts: JournalCounts;
}

export interface BackupOptions extends TransferOptions {
    /** The ETag of a conflicting snapshot that the user chose to replace. */
    replacedEtag?: string;
}

const MAX_RESTART_COUNT = 4;

/** `lastBackupAt` is when the snapshot was read, so every earlier change is in the backup. */
export function recordBackup(
    { settings }: ServiceContext,
    { etag, createdAt, spotCount }: SnapshotSummary,
): Promise<void> {
    const { journalChangedAt } = settings.get();
    const hasLaterChange = journalChangedAt !== null && journalChangedAt >= createdAt;
    return settings.update({
        backupEtag: etag,
        lastBackupAt: createdAt,
        lastBackupSpotCount: spotCount,
        pendingBackupAt: null,
        journalChangedAt: hasLaterChange ? journalChangedAt : null,
    });
}

/**
 * Returns the server's newest snapshot. It also corrects `lastBackupAt` if the server stored this
 * phone's snapshot without the response arriving, or no longer retains it.
 */
async function fetchNewestSnapshot(
    context: ServiceContext,
    signal?: AbortSignal,
): Promise<SnapshotSummary | undefined> {
    const etagBeforeRequest = context.settings.get().backupEtag;
    const snapshots = await backupApi.listSnapshots(context, signal);
    const { backupEtag, pendingBackupAt } = context.settings.get();
    const pendingSnapshot = snapshots.find(({ createdAt }) => createdAt === pendingBackupAt);
    const isEvicted = backupEtag !== null && !snapshots.some(({ etag }) => etag === backupEtag);
    if (pendingSnapshot) {
        await recordBackup(context, pendingSnapshot);
    } else if (isEvicted && backupEtag === etagBeforeRequest) {
        await context.settings.update({ backupEtag: null, lastBackupAt: null });
    }
    return snapshots.at(0);
}

export async function findConflict(
    context: ServiceContext,
    signal?: AbortSignal,
): Promise<{ newestEtag: string | null; conflict: BackupConflict | null }> {
    const cloudSnapshot = await fetchNewestSnapshot(context, signal);
    if (!cloudSnapshot) {
        return { newestEtag: null, conflict: null };
    }
    const currentCounts = await context.database.runTransaction(countJournal);
    const hasConflict =
        cloudSnapshot.etag !== context.settings.get().backupEtag ||
        hasLostMostSpots(cloudSnapshot.spotCount, currentCounts.spotCount);
    return {
        newestEtag: cloudSnapshot.etag,
        conflict: hasConflict ? { cloudSnapshot, currentCounts } : null,
    };
}

/** Distinguishes a failure of the local file, which no retry can fix, from one of the network. */
async function classifyUploadError(
    context: ServiceContext,
    snapshot: Snapshot,
    media: SnapshotMedia,
    error: unknown,
): Promise<unknown> {
    const spotName = snapshot.spots.find((spot) => spot.id === media.spotId)?.name;
    if (hasBackupErrorCode(error, 'mediaTooLarge', 'damagedMedia')) {
        return new BackupError(error.code, error.message, { spotName });
    }
    if (await hasIntactFile(context.documents, media.localUri, media)) {
        if (hasBackupErrorCode(error, 'unreachable')) {
            // iOS copies the multipart body to a temporary file, and fails like a lost connection.
            assertFreeSpace(context, media.byteCount);
        }
        return error;
    }
    const deletedIds = await context.database.runTransaction((transaction) =>
        listUnreferencedMediaIds(transaction, [media.id]),
    );
    return deletedIds.length > 0
        ? new BackupError('concurrentChange', `Media ${media.id} was deleted during the backup`)
        : new BackupError('damagedMedia', `No file of media ${media.id} has md5 ${media.md5}`, {
              spotName,
          });
}

async function uploadMissingMedia(
    context: ServiceContext,
    session: TransferSession,
    snapshot: Snapshot,
): Promise<void> {
    const storedMedia = await session.runWithRetries((signal) =>
        backupApi.listStoredMedia(context, signal),
    );
    const storedMd5ById = new Map(storedMedia.map(({ id, md5 }) => [id, md5]));
    const missingMedia = snapshot.media.filter(({ id, md5 }) => storedMd5ById.get(id) !== md5);
    await session.transferFiles(missingMedia, async (media, options) => {
        try {
            await backupApi.uploadMedia(context, media, options);
        } catch (error) {
            throw options.signal.aborted
                ? error
                : await classifyUploadError(context, snapshot, media, error);
        }
    });
}

async function attemptBackup(
    context: ServiceContext,
    options: BackupOptions,
): Promise<BackupConflict | null> {
    const session = new TransferSession(context, options);
    // Checked first, so that no file is uploaded before the user has decided.
    const { newestEtag, conflict } = await session.runWithRetries((signal) =>
        findConflict(context, signal),
    );
    if (conflict && newestEtag !== options.replacedEtag) {
        return conflict;
    }
    // Validated as a restore would, so that an unrestorable snapshot never displaces a good one.
    const snapshot = parseSnapshot(await createSnapshot(context));
    await uploadMissingMedia(context, session, snapshot);

    await context.settings.update({ pendingBackupAt: snapshot.createdAt });
    const summary = await session.runWithRetries((signal) =>
        backupApi.commitSnapshot(context, snapshot, newestEtag, signal),
    );
    await recordBackup(context, summary);
    const mediaIds = snapshot.media.map((media) => media.id);
    await context.database.runTransaction((transaction) => setBackedUpMedia(transaction, mediaIds));
    return null;
}

/** Resolves with `null` after a complete backup, or with the conflict that prevents one. */
export async function backUpJournal(
    context: ServiceContext,
    options: BackupOptions,
): Promise<BackupConflict | null> {
    for (let restartCount = 0; ; restartCount += 1) {
        try {
            return await attemptBackup(context, options);
        } catch (error) {
            if (
                !hasBackupErrorCode(error, 'concurrentChange') ||
                restartCount === MAX_RESTART_COUNT
            ) {
                throw error;
            }
        }
    }
}
