import { createSlice, lruMemoize } from '@reduxjs/toolkit';

import { listAchievements } from '../domain/progress/achievements';
import { mergeRewards, NO_REWARDS } from '../domain/progress/rewards';
import { journalChanged } from './journal.events';

/** Accumulates the rewards that have not been celebrated yet, so that they make one summary. */
export const celebrationSlice = createSlice({
    name: 'celebration',
    initialState: NO_REWARDS,
    reducers: { celebrationDismissed: () => NO_REWARDS },
    extraReducers: (builder) => {
        builder.addCase(journalChanged, (pending, { payload: { rewards } }) =>
            rewards !== null && listAchievements(rewards).length > 0
                ? mergeRewards(pending, rewards)
                : pending,
        );
    },
    selectors: { selectPendingAchievements: lruMemoize(listAchievements) },
});

export const { celebrationDismissed } = celebrationSlice.actions;
export const { selectPendingAchievements } = celebrationSlice.selectors;
