import { isAnyOf } from '@reduxjs/toolkit';

import { deleteOrphanFiles } from '../services/mediaFile.service';
import { clockTicked } from './device.slice';
import { allDataDeleted, journalChanged } from './journal.events';
import { journalApi } from './journalApi';
import { appLaunched, isAppOpened } from './lifecycle.events';
import { refreshCachedPosition } from './location.thunks';
import { selectIsPremium, selectToday } from './selectors';
import type { StartListening } from './types';

const isJournalChange = isAnyOf(journalChanged, allDataDeleted);

export function registerJournalListeners(startListening: StartListening): void {
    startListening({
        predicate: (action, state, previousState) =>
            isJournalChange(action) ||
            selectToday(state) !== selectToday(previousState) ||
            selectIsPremium(state) !== selectIsPremium(previousState),
        effect: (_action, { dispatch, extra: context }) => {
            dispatch(clockTicked(context.clock.now()));
            dispatch(journalApi.util.invalidateTags(['Journal']));
        },
    });
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { extra: context }) => deleteOrphanFiles(context),
    });
    startListening({
        matcher: isAppOpened,
        effect: (_action, { dispatch }) => dispatch(refreshCachedPosition()),
    });
}
