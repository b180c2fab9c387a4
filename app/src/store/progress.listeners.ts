import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import { listAchievements } from '../domain/progress/achievements';
import { generateMemories } from '../services/memory.service';
import { scheduleReminders } from '../services/reminder.service';
import { grantEarnedRewards } from '../services/reward.service';
import { allDataDeleted, journalChanged } from './journal.events';
import { appForegrounded, appLaunched } from './lifecycle.events';
import { memoryApi } from './memory.queries';
import { reminderApi } from './reminder.queries';
import { selectIsPremium, selectToday } from './selectors';
import { selectLanguage } from './settings.slice';
import type { AppThunk, RootState, StartListening } from './types';

const isMemoryTrigger = isAnyOf(appLaunched, appForegrounded, journalChanged, allDataDeleted);

/** The state that memories and their notifications depend on, besides the journal. */
const MEMORY_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
    selectToday,
    selectIsPremium,
    selectLanguage,
    (state) => state.settings.notifications,
];

/** Matches a change that reported no rewards, such as a restore. */
function isChangeWithoutRewards(action: UnknownAction): boolean {
    return journalChanged.match(action) && action.payload.rewards === null;
}

function refreshMemories(): AppThunk {
    return async (dispatch, _getState, context) => {
        try {
            const memories = await generateMemories(context);
            if (memories.length > 0) {
                dispatch(memoryApi.util.invalidateTags(['Memories']));
            }
        } finally {
            // Disabling notifications must cancel them even if the database is failing.
            await scheduleReminders(context);
        }
    };
}

export function registerProgressListeners(startListening: StartListening): void {
    startListening({
        predicate: (action, state, previousState) =>
            isChangeWithoutRewards(action) ||
            (selectIsPremium(state) && !selectIsPremium(previousState)),
        effect: async (_action, { dispatch, extra: context }) => {
            const rewards = await grantEarnedRewards(context);
            if (listAchievements(rewards).length > 0) {
                dispatch(journalChanged({ rewards }));
            }
        },
    });

    startListening({
        actionCreator: appForegrounded,
        effect: (_action, { dispatch }) => {
            dispatch(reminderApi.util.invalidateTags(['NotificationPermission']));
        },
    });

    const runSerially = pLimit(1);
    startListening({
        predicate: (action, state, previousState) =>
            isMemoryTrigger(action) ||
            MEMORY_INPUT_SELECTORS.some((selector) => selector(state) !== selector(previousState)),
        effect: async (_action, { dispatch }) => {
            // A refresh that is still queued will read this change too.
            if (runSerially.pendingCount === 0) {
                await runSerially(() => dispatch(refreshMemories()));
            }
        },
    });
}
