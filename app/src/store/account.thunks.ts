import { BackupError } from '../domain/backup/backupError';
import * as accountService from '../services/account.service';
import { backupCancelled } from './backup.slice';
import { createServiceThunk } from './createServiceThunk';
import { refreshEntitlement, restorePurchases } from './premium.thunks';
import type { AppThunk } from './types';

export const requestCode = createServiceThunk(accountService.requestCode);

export function signIn(email: string, code: string): AppThunk {
    return async (dispatch, _getState, context) => {
        dispatch(backupCancelled());
        await accountService.signIn(context, email, code);
        await dispatch(restorePurchases());
    };
}

export function signOut(): AppThunk {
    return async (dispatch, _getState, context) => {
        dispatch(backupCancelled());
        await accountService.signOut(context);
        await dispatch(refreshEntitlement());
    };
}

export function expireSession(): AppThunk {
    return async (dispatch, _getState, context) => {
        dispatch(backupCancelled());
        await accountService.expireSession(context);
    };
}

/** Updates the cached account state after the server answered 401 or 402. */
export function handleRefusal(errorCode: string | undefined): AppThunk {
    return async (dispatch) => {
        if (errorCode === 'signInRequired') {
            await dispatch(expireSession());
        } else if (errorCode === 'premiumRequired') {
            await dispatch(refreshEntitlement());
        }
    };
}

export function awaitAuthorizedCall<Result>(call: Promise<Result>): AppThunk<Result> {
    return async (dispatch) => {
        try {
            return await call;
        } catch (error) {
            if (error instanceof BackupError) {
                await dispatch(handleRefusal(error.code));
            }
            throw error;
        }
    };
}

export function deleteAccount(): AppThunk {
    return async (dispatch, _getState, context) => {
        dispatch(backupCancelled());
        await dispatch(awaitAuthorizedCall(accountService.deleteAccount(context)));
        await dispatch(signOut());
    };
}
