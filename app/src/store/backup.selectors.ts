import { isSessionExpired, isSignedIn } from '../domain/backup/account';
import { isTransientError } from '../domain/backup/backupError';
import { isAutomaticBackupDue } from '../domain/backup/backupSchedule';
import { canUseBackup } from '../domain/premium';
import { selectIsAppActive, selectIsOnline, selectNow } from './device.slice';
import { selectIsPremium } from './selectors';
import type { RootState } from './types';

export function selectIsSignedIn(state: RootState): boolean {
    return isSignedIn(state.settings);
}

export function selectCanUseBackup(state: RootState): boolean {
    return canUseBackup(selectIsPremium(state));
}

export function selectShouldConnect(state: RootState): boolean {
    return selectIsSignedIn(state) && selectIsOnline(state) && selectIsAppActive(state);
}

export function selectIsAutomaticBackupDue(state: RootState): boolean {
    return (
        isAutomaticBackupDue(state.settings, selectNow(state)) &&
        selectShouldConnect(state) &&
        selectCanUseBackup(state) &&
        state.device.network.isWifi
    );
}

export function selectAccountEmail(state: RootState): string {
    return state.settings.backupEmail ?? '';
}

/** Automatic backup is on, and cannot succeed until the user acts. */
export function selectIsAutomaticBackupBlocked(state: RootState): boolean {
    const { settings, backup } = state;
    const hasPermanentError = backup.error !== null && !isTransientError(backup.error);
    return (
        settings.automaticBackup &&
        (!selectCanUseBackup(state) ||
            isSessionExpired(settings) ||
            backup.conflict !== null ||
            hasPermanentError)
    );
}
