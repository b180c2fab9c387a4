import type { Settings } from '../domain/settings';
import * as dataDeletionService from '../services/dataDeletion.service';
import { allDataDeleted, dataDeletionStarted } from './journal.events';
import { reloadJournal } from './journal.thunks';
import type { AppThunk } from './types';

export function updateSettings(changes: Partial<Settings>): AppThunk {
    return (_dispatch, _getState, context) => context.settings.update(changes);
}

export function deleteAllData(): AppThunk {
    return async (dispatch, _getState, context) => {
        dispatch(dataDeletionStarted());
        try {
            await dataDeletionService.deleteAllData(context);
        } catch (error) {
            // The rows may have been deleted before the failing step.
            await dispatch(reloadJournal());
            throw error;
        }
        dispatch(allDataDeleted());
    };
}
