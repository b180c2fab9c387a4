import { addListener, isAnyOf, removeListener } from '@reduxjs/toolkit';

import { hasBackupErrorCode } from '../domain/backup/backupError';
import * as backupService from '../services/backup.service';
import * as cloudRestoreService from '../services/cloudRestore.service';
import type { RestorePlan } from '../services/restore.service';
import type { TransferOptions } from '../services/transferSession';
import { awaitAuthorizedCall } from './account.thunks';
import { selectCanUseBackup } from './backup.selectors';
import {
    backupCancelled,
    backupEnded,
    backupFailed,
    backupProgressed,
    backupStarted,
    backupSuspensionChanged,
    conflictChecked,
    selectBackup,
} from './backup.slice';
import { dataDeletionStarted } from './journal.events';
import type { AppThunk } from './types';

type BackupOutcome = 'completed' | 'conflict' | 'premiumRequired' | 'failed' | 'cancelled';

function runBackup(signal: AbortSignal, replacedEtag?: string): AppThunk<BackupOutcome> {
    return async (dispatch, _getState, context) => {
        dispatch(backupStarted());
        try {
            const call = context.wakeLock.keepAwake(() =>
                backupService.backUpJournal(context, {
                    signal,
                    replacedEtag,
                    onStatus: (status) => dispatch(backupProgressed(status)),
                }),
            );
            const conflict = await dispatch(awaitAuthorizedCall(call));
            if (signal.aborted) {
                return 'cancelled';
            }
            dispatch(backupEnded(conflict));
            return conflict ? 'conflict' : 'completed';
        } catch (error) {
            if (signal.aborted) {
                return 'cancelled';
            }
            dispatch(backupFailed(error));
            return hasBackupErrorCode(error, 'premiumRequired') ? 'premiumRequired' : 'failed';
        }
    };
}

/** Never rejects: the slice holds the error. Does nothing during a backup or a restore. */
export function startBackup(replacedEtag?: string): AppThunk<BackupOutcome> {
    return async (dispatch, getState) => {
        const { isRunning, isSuspended } = selectBackup(getState());
        if (isRunning || isSuspended) {
            return 'cancelled';
        }
        if (!selectCanUseBackup(getState())) {
            return 'premiumRequired';
        }
        const controller = new AbortController();
        const cancellation = {
            matcher: isAnyOf(backupCancelled, dataDeletionStarted),
            effect: () => controller.abort(),
        };
        dispatch(addListener(cancellation));
        const outcome = await dispatch(runBackup(controller.signal, replacedEtag));
        dispatch(removeListener(cancellation));
        return outcome;
    };
}

/** A backup that overlapped `replaceJournal` would record its ETag for the new journal. */
export function runWithBackupSuspended(replaceJournal: () => Promise<void>): AppThunk {
    return async (dispatch) => {
        dispatch(backupSuspensionChanged(true));
        dispatch(backupCancelled());
        try {
            await replaceJournal();
        } finally {
            dispatch(backupSuspensionChanged(false));
        }
    };
}

/** Looks for a backup from another phone. It uploads nothing, and ignores a failed request. */
export function checkForConflict(): AppThunk {
    return async (dispatch, getState, context) => {
        const { backup, settings } = getState();
        if (backup.isRunning || !selectCanUseBackup(getState())) {
            return;
        }
        const result = await backupService.findConflict(context).catch(() => null);
        const current = getState();
        const isOutdated =
            current.backup.isRunning ||
            current.settings.backupEmail !== settings.backupEmail ||
            current.settings.backupEtag !== settings.backupEtag;
        if (result && !isOutdated) {
            dispatch(conflictChecked(result.conflict));
        }
    };
}

export function stageBackup(revision: number, options: TransferOptions): AppThunk<RestorePlan> {
    return (dispatch, _getState, context) => {
        const call = context.wakeLock.keepAwake(() =>
            cloudRestoreService.stageBackup(context, revision, options),
        );
        return dispatch(awaitAuthorizedCall(call));
    };
}

export function recordRestore(summary: backupService.SnapshotSummary): AppThunk {
    return async (dispatch, _getState, context) => {
        // An automatic backup may have started between the journal's replacement and this call.
        dispatch(backupCancelled());
        await cloudRestoreService.recordRestore(context, summary);
    };
}
