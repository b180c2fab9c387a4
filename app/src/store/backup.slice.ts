import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupConflict } from '../services/backup.service';
import type { TransferStatus } from '../services/transferSession';
import { dataDeletionStarted } from './journal.events';

interface BackupState {
    isRunning: boolean;
    /** `null` until a running backup has reported its first status. */
    transferStatus: TransferStatus | null;
    /** Why the last backup failed, else `null`. */
    error: unknown;
    conflict: BackupConflict | null;
    /** No backup may start, because a restore is replacing the journal. */
    isSuspended: boolean;
}

const IDLE_STATE = {
    isRunning: false,
    transferStatus: null,
    error: null,
    conflict: null,
};
const initialState: BackupState = { ...IDLE_STATE, isSuspended: false };

export const backupSlice = createSlice({
    name: 'backup',
    initialState,
    reducers: {
        backupStarted: (backup) => ({ ...backup, ...IDLE_STATE, isRunning: true }),
        backupProgressed(backup, action: PayloadAction<TransferStatus>) {
            backup.transferStatus = action.payload;
        },
        backupEnded: (backup, action: PayloadAction<BackupConflict | null>) => ({
            ...backup,
            ...IDLE_STATE,
            conflict: action.payload,
        }),
        backupFailed: (backup, action: PayloadAction<unknown>) => ({
            ...backup,
            ...IDLE_STATE,
            error: action.payload,
        }),
        /** Aborts a running backup, and clears the result of the last one. */
        backupCancelled: (backup) => ({ ...backup, ...IDLE_STATE }),
        backupSuspensionChanged(backup, action: PayloadAction<boolean>) {
            backup.isSuspended = action.payload;
        },
        conflictChecked(backup, action: PayloadAction<BackupConflict | null>) {
            backup.conflict = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(dataDeletionStarted, (backup) => ({ ...backup, ...IDLE_STATE })),
    selectors: {
        selectBackup: (backup) => backup,
    },
});

export const {
    backupStarted,
    backupProgressed,
    backupEnded,
    backupFailed,
    backupCancelled,
    backupSuspensionChanged,
    conflictChecked,
} = backupSlice.actions;
export const { selectBackup } = backupSlice.selectors;
