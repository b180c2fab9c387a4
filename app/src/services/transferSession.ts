import pLimit from 'p-limit';

import type { FileOptions } from '../api/backup.api';
import { BackupError } from '../domain/backup/backupError';
import { getRetryDelayMs } from '../domain/backup/backupSchedule';
import type { SnapshotMedia } from '../domain/snapshot';
import type { NetworkMonitor } from '../ports/NetworkMonitor';
import type { ServiceContext } from './context';

const PARALLEL_FILE_COUNT = 3;

export interface TransferStatus {
    completedFileCount: number;
    fileCount: number;
    /** The transferred share of all files' bytes, in whole percent. */
    percent: number;
    /** When a failed request is repeated, or `null` while none is waiting. */
    retryAt: number | null;
}

export interface TransferOptions {
    signal: AbortSignal;
    onStatus: (status: TransferStatus) => void;
}

export function sumByteCounts(mediaList: readonly SnapshotMedia[]): number {
    return mediaList.reduce((sum, media) => sum + media.byteCount, 0);
}

export function assertFreeSpace({ fileTransfer }: ServiceContext, requiredByteCount: number): void {
    const freeByteCount = fileTransfer.getFreeByteCount();
    if (freeByteCount < requiredByteCount) {
        const message = `freeByteCount ${freeByteCount} is less than ${requiredByteCount}`;
        throw new BackupError('diskFull', message, { requiredByteCount });
    }
}

/** Resolves after `delayMs`, when an offline phone reconnects, or when `signal` is aborted. */
async function waitForRetry(
    network: NetworkMonitor,
    delayMs: number,
    signal: AbortSignal,
): Promise<void> {
    let { isOnline: wasOnline } = await network.getState();
    if (signal.aborted) {
        return;
    }
    await new Promise<void>((resolve) => {
        const timer = setTimeout(endWait, delayMs);
        const unsubscribe = network.subscribe(({ isOnline }) => {
            if (isOnline && !wasOnline) {
                endWait();
            }
            wasOnline = isOnline;
        });
        signal.addEventListener('abort', endWait);

        function endWait(): void {
            clearTimeout(timer);
            unsubscribe();
            signal.removeEventListener('abort', endWait);
            resolve();
        }
    });
}

/** The retries, parallelism, progress and cancellation of one backup or one download. */
export class TransferSession {
    /** Aborted by the caller, or by the first file that fails permanently. */
    readonly signal: AbortSignal;
    private readonly failureController = new AbortController();
    private readonly context: Pick<ServiceContext, 'clock' | 'network'>;
    private readonly onStatus: TransferOptions['onStatus'];
    private status: TransferStatus = {
        completedFileCount: 0,
        fileCount: 0,
        percent: 0,
        retryAt: null,
    };

    constructor(context: Pick<ServiceContext, 'clock' | 'network'>, options: TransferOptions) {
        this.context = context;
        this.onStatus = options.onStatus;
        this.signal = AbortSignal.any([options.signal, this.failureController.signal]);
    }

    /** Repeats `sendRequest` after transient errors. It never resolves after an abort. */
    async runWithRetries<Result>(
        sendRequest: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result> {
        for (let attemptCount = 1; ; attemptCount += 1) {
            this.assertNotAborted();
            try {
                const result = await sendRequest(this.signal);
                this.assertNotAborted();
                return result;
            } catch (error) {
                this.assertNotAborted();
                const delayMs = getRetryDelayMs(error, attemptCount);
                if (delayMs === null) {
                    throw error;
                }
                this.updateStatus({ retryAt: this.context.clock.now() + delayMs });
                await waitForRetry(this.context.network, delayMs, this.signal);
                this.updateStatus({ retryAt: null });
            }
        }
    }

    /** After a failure it aborts the other files, waits for them and rejects with that failure. */
    async transferFiles(
        mediaList: readonly SnapshotMedia[],
        transferFile: (media: SnapshotMedia, options: FileOptions) => Promise<void>,
    ): Promise<void> {
        const recordProgress = this.createProgressRecorder(sumByteCounts(mediaList));
        const errors: unknown[] = [];
        this.updateStatus({ completedFileCount: 0, fileCount: mediaList.length, percent: 0 });
        await pLimit(PARALLEL_FILE_COUNT).map(mediaList, async (media) => {
            try {
                await this.runWithRetries((signal) =>
                    transferFile(media, {
                        signal,
                        onProgress: (byteCount) => recordProgress(media, byteCount),
                    }),
                );
                recordProgress(media, media.byteCount);
                this.updateStatus({ completedFileCount: this.status.completedFileCount + 1 });
            } catch (error) {
                errors.push(error);
                this.failureController.abort();
            }
        });
        if (errors.length > 0) {
            throw errors[0];
        }
    }

    assertNotAborted(): void {
        if (this.signal.aborted) {
            throw new Error('The transfer was aborted');
        }
    }

    private createProgressRecorder(
        totalByteCount: number,
    ): (media: SnapshotMedia, byteCount: number) => void {
        const byteCountById = new Map<string, number>();
        let transferredByteCount = 0;
        return (media, byteCount) => {
            // An upload also counts its multipart headers.
            const fileByteCount = Math.min(byteCount, media.byteCount);
            transferredByteCount += fileByteCount - (byteCountById.get(media.id) ?? 0);
            byteCountById.set(media.id, fileByteCount);
            const percent = Math.floor((100 * transferredByteCount) / Math.max(totalByteCount, 1));
            if (percent !== this.status.percent) {
                this.updateStatus({ percent });
            }
        };
    }

    private updateStatus(changes: Partial<TransferStatus>): void {
        this.status = { ...this.status, ...changes };
        if (!this.signal.aborted) {
            this.onStatus(this.status);
        }
    }
}
