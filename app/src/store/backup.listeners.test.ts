import {
    addPhotoSpot,
    createSignedInContext,
    interceptOnce,
    readPhoneJournal,
    runBackup,
} from '../../../dev/testing/backupFixtures';
import type { TestContext } from '../../../dev/testing/createTestContext';
import { prepareRestore } from '../services/restore.service';
import { createSnapshot } from '../services/snapshot.service';
import { deleteAccount, signOut } from './account.thunks';
import { backupCancelled } from './backup.slice';
import { startBackup } from './backup.thunks';
import { appActivityChanged, clockTicked, networkChanged } from './device.slice';
import { journalChanged } from './journal.events';
import { appForegrounded, appLaunched } from './lifecycle.events';
import { deleteAllData } from './settings.thunks';
import { type AppStore, openStore } from './store';
import { restoreJournal } from './transfer.thunks';

let context: TestContext;
let store: AppStore;

async function waitUntilIdle() {
    do {
        await new Promise(setImmediate);
    } while (store.getState().backup.isRunning);
}

async function advanceHours(hourCount: number) {
    context.clock.advanceTime(hourCount * 3_600_000);
    store.dispatch(clockTicked(context.clock.now()));
    await waitUntilIdle();
}

async function backUpOtherPhone() {
    await runBackup(await createSignedInContext(context.server));
}

beforeEach(async () => {
    context = await createSignedInContext();
    await addPhotoSpot(context, 'Cove', 1);
    store = await openStore(context);
    store.dispatch(networkChanged({ isOnline: true, isWifi: true }));
    store.dispatch(appLaunched());
    await waitUntilIdle();
    await advanceHours(1);
});

describe('automatic backup', () => {
    async function enableAutomaticBackup() {
        await context.settings.update({ automaticBackup: true });
        await waitUntilIdle();
    }

    it('is off by default', async () => {
        store.dispatch(journalChanged({ rewards: null }));
        await advanceHours(48);
        expect(context.server.snapshots).toHaveLength(0);
    });

    it('waits for Wi-Fi', async () => {
        store.dispatch(networkChanged({ isOnline: true, isWifi: false }));
        await enableAutomaticBackup();
        expect(context.server.snapshots).toHaveLength(0);
        store.dispatch(networkChanged({ isOnline: true, isWifi: true }));
        await waitUntilIdle();
        expect(context.server.snapshots).toHaveLength(1);
    });

    it('stops when the phone leaves Wi-Fi', async () => {
        interceptOnce(context.server, 'GET /backup/media', (_request, respond) => {
            store.dispatch(networkChanged({ isOnline: true, isWifi: false }));
            return respond();
        });
        await enableAutomaticBackup();
        await waitUntilIdle();
        expect(context.server.media.size).toBe(0);
    });

    it('runs a day after the last backup if the journal has changed', async () => {
        await enableAutomaticBackup();
        store.dispatch(journalChanged({ rewards: null }));
        await advanceHours(23);
        expect(context.server.snapshots).toHaveLength(1);
        await advanceHours(1);
        expect(context.server.snapshots).toHaveLength(2);
    });

    it('does not run again without a change', async () => {
        await enableAutomaticBackup();
        await advanceHours(25);
        store.dispatch(appForegrounded());
        await waitUntilIdle();
        expect(context.server.snapshots).toHaveLength(1);
    });

    it('does not start during a restore, which would link the archive to the backup', async () => {
        const snapshot = await createSnapshot(context);
        await addPhotoSpot(context, 'Ridge', 0);
        store.dispatch(networkChanged({ isOnline: true, isWifi: false }));
        await enableAutomaticBackup();
        const plan = await prepareRestore(context, snapshot, 'archive');
        const joinWifi = () => store.dispatch(networkChanged({ isOnline: true, isWifi: true }));
        await store.dispatch(restoreJournal(plan, joinWifi));
        await waitUntilIdle();
        expect(context.server.snapshots).toEqual([]);
        expect(context.settings.get().backupEtag).toBeNull();
    });

    it('never replaces the backup of another phone', async () => {
        await backUpOtherPhone();
        await enableAutomaticBackup();
        expect(context.server.snapshots).toHaveLength(1);
        expect(store.getState().backup.conflict).toMatchObject({ cloudSnapshot: { revision: 1 } });
    });
});

it('backs up after a failed restore', async () => {
    const plan = await prepareRestore(context, await createSnapshot(context), 'archive');
    jest.spyOn(context.documents, 'hasFile').mockRejectedValueOnce(new Error('I/O error'));
    await expect(store.dispatch(restoreJournal(plan))).rejects.toThrow('I/O error');
    expect(await store.dispatch(startBackup())).toBe('completed');
});

describe('a running backup', () => {
    it('is not started twice', async () => {
        expect(
            await Promise.all([store.dispatch(startBackup()), store.dispatch(startBackup())]),
        ).toEqual(['completed', 'cancelled']);
    });

    it.each([
        ['Cancel', async () => store.dispatch(backupCancelled())],
        ['sign-out', () => store.dispatch(signOut())],
        ['account deletion', () => store.dispatch(deleteAccount())],
        ['"Delete all data"', () => store.dispatch(deleteAllData())],
    ])('is aborted by %s', async (_name, interruptBackup) => {
        interceptOnce(context.server, 'PUT /backup/media', async (_request, respond) => {
            await interruptBackup();
            return respond();
        });
        expect(await store.dispatch(startBackup())).toBe('cancelled');
        expect(context.server.snapshots).toEqual([]);
    });

    it('ends the session after a 401 and touches no data', async () => {
        const journal = await readPhoneJournal(context);
        context.server.tokens.clear();
        await store.dispatch(startBackup());
        expect(context.settings.get()).toMatchObject({ backupEmail: null, backupUserId: 'user-1' });
        expect(await readPhoneJournal(context)).toEqual(journal);
    });

    it('asks for Premium after a 402', async () => {
        context.server.isPremium = false;
        expect(await store.dispatch(startBackup())).toBe('premiumRequired');
    });

    it('keeps the session when the keychain is locked', async () => {
        jest.spyOn(context.tokenStore, 'readToken').mockRejectedValue(
            new Error('The keychain is locked'),
        );
        expect(await store.dispatch(startBackup())).toBe('failed');
        expect(context.settings.get().backupEmail).toBe('hiker@example.com');
    });
});

describe('account events', () => {
    it('are received only while the app is active', async () => {
        expect(context.eventSocket.connections).toHaveLength(1);
        store.dispatch(appActivityChanged(false));
        await waitUntilIdle();
        expect(context.eventSocket.connections).toHaveLength(0);
    });

    it('report a backup from another phone', async () => {
        await backUpOtherPhone();
        context.eventSocket.emitEvent('backup_created');
        await waitUntilIdle();
        expect(store.getState().backup.conflict).toMatchObject({ cloudSnapshot: { spotCount: 0 } });
    });

    it('refresh a changed entitlement', async () => {
        jest.spyOn(context.billing, 'getEntitlement').mockResolvedValue({
            premium: false,
            expiresAt: null,
        });
        context.eventSocket.emitEvent('entitlement_changed');
        await waitUntilIdle();
        expect(context.settings.get().premium).toBe(false);
    });

    it('sign out of a deleted account and keep the journal', async () => {
        context.eventSocket.emitEvent('account_deleted');
        await waitUntilIdle();
        expect(context.settings.get().backupUserId).toBeNull();
        expect(store.getState().spots).toHaveLength(1);
    });
});
