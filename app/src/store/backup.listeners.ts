import { type AccountEventType, watchAccountEvents } from '../services/account.service';
import { expireSession, handleRefusal, signOut } from './account.thunks';
import { isCloudBackupsRejection } from './backup.queries';
import { selectIsAutomaticBackupDue, selectShouldConnect } from './backup.selectors';
import { backupCancelled, selectBackup } from './backup.slice';
import { checkForConflict, startBackup } from './backup.thunks';
import { journalChanged } from './journal.events';
import { appLaunched, isAppOpened } from './lifecycle.events';
import { refreshEntitlement } from './premium.thunks';
import type { AppThunk, StartListening } from './types';

function refreshAccount(): AppThunk {
    return async (dispatch) => {
        await dispatch(refreshEntitlement());
        await dispatch(checkForConflict());
    };
}

/** Partial, because a newer server may send further event types. */
const THUNK_BY_EVENT_TYPE: Partial<Record<AccountEventType, () => AppThunk>> = {
    ready: refreshAccount,
    entitlement_changed: refreshAccount,
    backup_created: checkForConflict,
    account_deleted: signOut,
    session_revoked: expireSession,
};

export function registerBackupListeners(startListening: StartListening): void {
    startListening({
        actionCreator: journalChanged,
        effect: (_action, { extra: { settings, clock } }) =>
            settings.update({ journalChangedAt: clock.now() }),
    });
    startListening({
        // A failed or cancelled backup stays due, and starts again when the app is next opened.
        predicate: (action, state, previousState) =>
            selectIsAutomaticBackupDue(state) &&
            (isAppOpened(action) || !selectIsAutomaticBackupDue(previousState)),
        effect: async (_action, { condition, dispatch, getState }) => {
            if (selectBackup(getState()).isRunning) {
                return;
            }
            const hasLeftWifi = await Promise.race([
                condition((_nextAction, state) => !state.device.network.isWifi),
                dispatch(startBackup()).then(() => false),
            ]);
            if (hasLeftWifi) {
                dispatch(backupCancelled());
            }
        },
    });
    startListening({
        predicate: (action, state, previousState) =>
            appLaunched.match(action) ||
            selectShouldConnect(state) !== selectShouldConnect(previousState),
        effect: async (
            _action,
            { cancelActiveListeners, condition, dispatch, getState, signal, extra: context },
        ) => {
            cancelActiveListeners();
            if (!selectShouldConnect(getState())) {
                return;
            }
            await watchAccountEvents(context, signal, (eventType) => {
                const createThunk = THUNK_BY_EVENT_TYPE[eventType];
                if (createThunk) {
                    void dispatch(createThunk());
                }
            });
            // `signal` is aborted when this effect returns.
            await condition((_nextAction, state) => !selectShouldConnect(state));
        },
    });
    startListening({
        matcher: isCloudBackupsRejection,
        effect: (action, { dispatch }) => dispatch(handleRefusal(action.payload?.code)),
    });
}
