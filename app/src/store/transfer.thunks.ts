import * as archiveService from '../services/archive.service';
import * as exportService from '../services/export.service';
import * as importService from '../services/import.service';
import * as restoreService from '../services/restore.service';
import * as shareService from '../services/share.service';
import { runWithBackupSuspended } from './backup.thunks';
import { createServiceThunk } from './createServiceThunk';
import { reloadJournal } from './journal.thunks';
import type { AppThunk } from './types';

export const previewImport = createServiceThunk(importService.previewImport);
export const createExport = createServiceThunk(exportService.createExport);
export const shareExport = createServiceThunk(exportService.shareExport);
export const stageArchive = createServiceThunk(archiveService.stageArchive);
export const discardRestore = createServiceThunk(restoreService.discardRestore);
export const shareCard = createServiceThunk(shareService.shareCard);

export function importSpots(
    request: importService.ImportRequest,
): AppThunk<importService.ImportResult> {
    return async (dispatch, _getState, context) => {
        const result = await importService.importSpots(context, request);
        await dispatch(reloadJournal(result.rewards));
        return result;
    };
}

export function restoreJournal(
    plan: restoreService.RestorePlan,
    onProgress?: (progress: number) => void,
): AppThunk {
    return async (dispatch, _getState, context) => {
        await dispatch(
            runWithBackupSuspended(() => restoreService.commitRestore(context, plan, onProgress)),
        );
        await dispatch(reloadJournal());
    };
}
