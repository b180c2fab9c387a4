import * as accountApi from '../api/account.api';
import { type AccountEventType, subscribeToEvents } from '../api/events.api';
import { isSignedIn } from '../domain/backup/account';
import type { Settings } from '../domain/settings';
import { setBackedUpMedia } from '../storage/backup.repository';
import type { ServiceContext } from './context';

export type { AccountEventType };

/** The settings of a journal that is linked to no online backup. */
const UNLINKED_SETTINGS = {
    backupUserId: null,
    backupEmail: null,
    backupEtag: null,
    pendingBackupAt: null,
    lastBackupAt: null,
    lastBackupSpotCount: null,
    automaticBackup: false,
} satisfies Partial<Settings>;

/** Works offline too. The server then keeps the session until it expires, but its token is gone. */
async function discardToken(context: ServiceContext): Promise<void> {
    const token = await context.tokenStore.readToken().catch(() => null);
    await context.tokenStore.deleteToken();
    if (token !== null) {
        accountApi.revokeToken(context, token).catch(() => undefined);
    }
}

/** Ends the session, but keeps the backup settings for a new sign-in to the same account. */
export async function expireSession(context: ServiceContext): Promise<void> {
    await context.settings.update({ backupEmail: null });
    await discardToken(context);
}

export async function signOut(context: ServiceContext): Promise<void> {
    await Promise.all([context.settings.update(UNLINKED_SETTINGS), discardToken(context)]);
    await context.database.runTransaction((transaction) => setBackedUpMedia(transaction, []));
}

export function requestCode(context: ServiceContext, email: string): Promise<void> {
    return accountApi.requestCode(context, { email }, context.settings.get().language);
}

export async function signIn(context: ServiceContext, email: string, code: string): Promise<void> {
    const { token, userId } = await accountApi.verifyCode(context, { email, code });
    const isSameAccount = userId === context.settings.get().backupUserId;
    await (isSameAccount ? expireSession(context) : signOut(context));
    await context.tokenStore.writeToken(token);
    await context.settings.update({ backupUserId: userId, backupEmail: email });
}

/** Deletes the account and its backup on the server. The caller then signs out. */
export function deleteAccount(context: ServiceContext): Promise<void> {
    return accountApi.deleteAccount(context);
}

/** The iOS keychain outlives an uninstall, so a new installation may find the old one's token. */
export async function deleteStaleToken({ settings, tokenStore }: ServiceContext): Promise<void> {
    if (!isSignedIn(settings.get())) {
        // A locked keychain must not block the launch, and the next launch tries again.
        await tokenStore.deleteToken().catch(() => undefined);
    }
}

/** Reports the events of the signed-in account until `signal` is aborted. */
export async function watchAccountEvents(
    context: ServiceContext,
    signal: AbortSignal,
    onEvent: (eventType: AccountEventType) => void,
): Promise<void> {
    const token = await context.tokenStore.readToken();
    if (signal.aborted) {
        return;
    }
    if (token === null) {
        // A device backup restores the settings onto a new phone, but not the token.
        onEvent('session_revoked');
        return;
    }
    signal.addEventListener('abort', subscribeToEvents(context, { token }, onEvent));
}
