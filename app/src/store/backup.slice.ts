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
}

const initialState: BackupState = {
    isRunning: false,
    transferStatus: null,
    error: null,
    conflict: null,
};

export const backupSlice = createSlice({
    name: 'backup',
    initialState,
    reducers: {
        backupStarted: () => ({ ...initialState, isRunning: true }),
        backupProgressed(backup, action: PayloadAction<TransferStatus>) {
            backup.transferStatus = action.payload;
        },
        backupEnded: (_backup, action: PayloadAction<BackupConflict | null>) => ({
            ...initialState,
            conflict: action.payload,
        }),
        backupFailed: (_backup, action: PayloadAction<unknown>) => ({
            ...initialState,
            error: action.payload,
        }),
        /** Aborts a running backup, and clears the result of the last one. */
        backupCancelled: () => initialState,
        conflictChecked(backup, action: PayloadAction<BackupConflict | null>) {
            backup.conflict = action.payload;
        },
    },
    extraReducers: (builder) => builder.addCase(dataDeletionStarted, () => initialState),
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
    conflictChecked,
} = backupSlice.actions;
export const { selectBackup } = backupSlice.selectors;
