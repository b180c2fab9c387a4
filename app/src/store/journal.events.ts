import { createAction } from '@reduxjs/toolkit';

import type { Rewards } from '../domain/progress/rewards';

/** Dispatched after each committed change to the journal, restore and import included. */
export const journalChanged = createAction<{ rewards: Rewards | null }>('journal/changed');

/** Dispatched before "Delete all data" starts, so that a running backup can abort. */
export const dataDeletionStarted = createAction('journal/dataDeletionStarted');

/** Dispatched after "Delete all data". It resets every slice except `device` and `settings`. */
export const allDataDeleted = createAction('journal/allDataDeleted');
