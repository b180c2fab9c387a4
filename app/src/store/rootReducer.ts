import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { backupSlice } from './backup.slice';
import { celebrationSlice } from './celebration.slice';
import { deviceSlice } from './device.slice';
import { allDataDeleted } from './journal.events';
import { journalApi } from './journalApi';
import { settingsSlice } from './settings.slice';
import { spotsSlice } from './spots.slice';

const combinedReducer = combineSlices(
    backupSlice,
    celebrationSlice,
    deviceSlice,
    journalApi,
    settingsSlice,
    spotsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
    if (state && allDataDeleted.match(action)) {
        const { device, queries, settings } = state;
        return combinedReducer({ device, queries, settings }, action);
    }
    return combinedReducer(state, action);
}
