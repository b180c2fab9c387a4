import { FAKE_CODE } from '../../../dev/fakes/FakeServer';
import {
    addPhotoSpot,
    createSignedInContext,
    runBackup,
    takeRoutes,
    TEST_EMAIL,
} from '../../../dev/testing/backupFixtures';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { readAccountEntitlement } from '../api/account.api';
import { deleteStaleToken, expireSession, requestCode, signIn, signOut } from './account.service';

const UNLINKED = { backupEtag: null, lastBackupAt: null, automaticBackup: false };

async function createBackedUpContext() {
    const context = await createSignedInContext();
    await runBackup(context);
    await context.settings.update({ automaticBackup: true });
    return context;
}

it('requests the email in the language of the app', async () => {
    const context = await createTestContext({ language: 'de' });
    await requestCode(context, TEST_EMAIL);
    expect(context.server.requests[0].headers.get('Accept-Language')).toBe('de');
});

it('uploads nothing when signing in', async () => {
    const context = await createTestContext();
    await addPhotoSpot(context, 'Cove', 1);
    await signIn(context, TEST_EMAIL, FAKE_CODE);
    expect(takeRoutes(context.server)).toEqual(['POST /auth/verify']);
});

it('keeps the token out of the unencrypted settings', async () => {
    const context = await createSignedInContext();
    const [token] = context.server.tokens;
    expect(await context.tokenStore.readToken()).toBe(token);
    expect([...context.keyValueStore.items.values()].join()).not.toContain(token);
});

it('keeps the current session after a wrong code', async () => {
    const context = await createSignedInContext();
    await expect(signIn(context, 'other@example.com', '000000')).rejects.toMatchObject({
        code: 'invalidCode',
    });
    expect(await readAccountEntitlement(context)).toEqual({ premium: true, expiresAt: null });
});

it('revokes the token when signing out', async () => {
    const context = await createSignedInContext();
    await signOut(context);
    await new Promise(setImmediate);
    expect(context.server.tokens.size).toBe(0);
});

it('signs out and unlinks the backup while the server is unreachable', async () => {
    const context = await createBackedUpContext();
    context.server.interceptor = () => Promise.reject(new Error('ECONNREFUSED'));
    await signOut(context);
    expect(context.settings.get()).toMatchObject(UNLINKED);
    expect(await readAccountEntitlement(context)).toBeNull();
});

it('resumes the backup without a conflict after an expired session', async () => {
    const context = await createBackedUpContext();
    await expireSession(context);
    await signIn(context, TEST_EMAIL, FAKE_CODE);
    expect(await runBackup(context)).toBeNull();
});

it('unlinks the backup when another account signs in', async () => {
    const context = await createBackedUpContext();
    context.server.userId = 'user-2';
    await signIn(context, 'other@example.com', FAKE_CODE);
    expect(context.settings.get()).toMatchObject({ ...UNLINKED, backupUserId: 'user-2' });
});

it('deletes a token that an earlier installation left in the keychain', async () => {
    const context = await createTestContext();
    await context.tokenStore.writeToken('stale');
    await deleteStaleToken(context);
    expect(await context.tokenStore.readToken()).toBeNull();
});
