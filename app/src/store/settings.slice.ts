import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

/** Mirrors `context.settings`, which is the only place to change a setting. */
export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (_settings, action: PayloadAction<Settings>) => action.payload,
    },
    selectors: {
        selectSettings: (settings) => settings,
        selectLanguage: (settings) => settings.language,
    },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage } = settingsSlice.selectors;
