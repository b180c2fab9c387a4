import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { SpotSummary } from '../domain/types';

/** The summary of every spot, newest first. */
const initialState: SpotSummary[] = [];

export const spotsSlice = createSlice({
    name: 'spots',
    initialState,
    reducers: {
        spotsLoaded: (_spots, action: PayloadAction<SpotSummary[]>) => action.payload,
        // `current` avoids creating one Immer proxy per spot.
        spotSaved: (state, { payload: summary }: PayloadAction<SpotSummary>) => {
            const spots = current(state);
            const index = spots.findIndex((spot) => spot.id === summary.id);
            return index === -1 ? [summary, ...spots] : spots.with(index, summary);
        },
        spotDeleted: (state, { payload: spotId }: PayloadAction<string>) =>
            current(state).filter((spot) => spot.id !== spotId),
    },
    selectors: {
        selectSpots: (spots) => spots,
        selectSpotCount: (spots) => spots.length,
        selectSpotById: (spots, spotId: string) => spots.find((spot) => spot.id === spotId),
    },
});

export const { spotsLoaded, spotSaved, spotDeleted } = spotsSlice.actions;
export const { selectSpots, selectSpotCount, selectSpotById } = spotsSlice.selectors;
