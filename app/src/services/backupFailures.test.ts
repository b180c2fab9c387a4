/** Injects each failure at each request of a backup and of a restore. */
import type { Interceptor } from '../../../dev/fakes/FakeServer';
import {
    addPhotoSpot,
    createSignedInContext,
    readPhoneJournal,
    readServerJournal,
    runBackup,
    runRestore,
    takeRoutes,
} from '../../../dev/testing/backupFixtures';
import type { TestContext } from '../../../dev/testing/createTestContext';
import { findConflict } from './backup.service';
import { openServiceContext } from './context';

const BACKUP_STEPS = [
    'GET /backup/snapshots',
    'GET /backup/media',
    'PUT /backup/media/:id',
    'PUT /backup/media/:id',
    'PUT /backup/snapshot',
];
const RESTORE_STEPS = ['GET /backup/snapshots/1', 'GET /backup/media/:id', 'GET /backup/media/:id'];

const NETWORK_FAILURES: Record<string, Interceptor> = {
    'a dropped connection': () => Promise.reject(new Error('ECONNRESET')),
    'a 5xx response': async () => ({ status: 503 }),
    'a 429 response': async () => ({ status: 429, headers: { 'retry-after': '60' } }),
    'a server killed before it responds': async (_request, respond) => {
        await respond();
        throw new Error('ECONNRESET');
    },
    'a truncated response': async (_request, respond) => {
        const response = await respond();
        return { ...response, data: response.data?.slice(0, -1) };
    },
    'a corrupt file': async ({ data: requestData }, respond) => {
        if (requestData instanceof FormData) {
            requestData.set('file', new Blob(['corrupt']));
        }
        const { status, data } = await respond();
        return { status, data: typeof data === 'string' ? data : data?.map((byte) => byte ^ 1) };
    },
};

/** The app's code never continues after the request. */
const APP_KILLS: Record<string, Interceptor> = {
    'an app killed before sending': () => new Promise(() => undefined),
    'an app killed before the response': (_request, respond) =>
        respond().then(() => new Promise(() => undefined)),
};

let phone: TestContext;

const fillDisk: Interceptor = (_request, respond) => {
    phone.disk.isFull = true;
    return respond();
};

/**
 * Runs `operation` with `failureCount` requests failing from `stepIndex` on, until it settles or
 * can make no more progress. Then it removes the failure and restarts the app.
 */
async function runWithFailure(
    operation: (context: TestContext) => Promise<unknown>,
    failure: Interceptor,
    stepIndex: number,
    failureCount: number,
) {
    let requestCount = 0;
    phone.server.interceptor = (request, respond) => {
        requestCount += 1;
        const isFailing = requestCount > stepIndex && requestCount <= stepIndex + failureCount;
        return isFailing ? failure(request, respond) : respond();
    };
    let outcome = 'killed';
    operation(phone).then(
        () => (outcome = 'completed'),
        () => (outcome = 'failed'),
    );
    for (let turnCount = 0; turnCount < 20 && outcome === 'killed'; turnCount += 1) {
        await jest.runAllTimersAsync();
    }
    phone.server.interceptor = null;
    phone.disk.isFull = false;
    phone = await openServiceContext(phone);
    return outcome;
}

function listCases(failures: Record<string, Interceptor>, steps: string[]) {
    return Object.entries(failures).flatMap(([name, failure]) =>
        steps.map((route, stepIndex) => ({ name, failure, route, stepIndex })),
    );
}

beforeEach(async () => {
    phone = await createSignedInContext();
    await addPhotoSpot(phone, 'Cove', 1);
});

afterEach(() => jest.useRealTimers());

describe('backup', () => {
    beforeEach(async () => {
        await runBackup(phone);
        await addPhotoSpot(phone, 'Ridge', 2);
        takeRoutes(phone.server);
        jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    });

    it('consists of the tested steps', async () => {
        await runBackup(phone);
        expect(takeRoutes(phone.server)).toEqual(BACKUP_STEPS);
    });

    it.each(listCases(NETWORK_FAILURES, BACKUP_STEPS))(
        'completes by retrying after $name at step $stepIndex, $route',
        async ({ failure, stepIndex }) => {
            expect(await runWithFailure(runBackup, failure, stepIndex, 1)).toBe('completed');
            expect(phone.server.snapshots).toHaveLength(2);
            expect(readServerJournal(phone.server)).toEqual(await readPhoneJournal(phone));
            expect(phone.settings.get().lastBackupAt).toBe(phone.clock.now());
        },
    );

    it.each(listCases({ ...NETWORK_FAILURES, ...APP_KILLS }, BACKUP_STEPS))(
        'keeps both journals whole after $name from step $stepIndex, $route',
        async ({ failure, stepIndex }) => {
            const newJournal = await readPhoneJournal(phone);
            const journalByTime = new Map([
                [phone.settings.get().lastBackupAt, readServerJournal(phone.server)],
                [phone.clock.now(), newJournal],
            ]);

            await runWithFailure(runBackup, failure, stepIndex, Infinity);

            expect(await readPhoneJournal(phone)).toEqual(newJournal);
            expect(phone.server.snapshots.map(({ summary }) => summary.createdAt)).toContain(
                phone.settings.get().lastBackupAt,
            );
            expect((await findConflict(phone)).conflict).toBeNull();
            expect(readServerJournal(phone.server)).toEqual(
                journalByTime.get(phone.settings.get().lastBackupAt),
            );
            await runBackup(phone);
            expect(readServerJournal(phone.server)).toEqual(newJournal);
        },
    );
});

describe('restore', () => {
    beforeEach(async () => {
        const otherPhone = await createSignedInContext(phone.server);
        await addPhotoSpot(otherPhone, 'Ridge', 2);
        await runBackup(otherPhone);
        takeRoutes(phone.server);
        jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    });

    it('consists of the tested steps', async () => {
        await runRestore(phone);
        expect(takeRoutes(phone.server)).toEqual(RESTORE_STEPS);
    });

    it.each(listCases(NETWORK_FAILURES, RESTORE_STEPS))(
        'completes by retrying after $name at step $stepIndex, $route',
        async ({ failure, stepIndex }) => {
            expect(await runWithFailure(runRestore, failure, stepIndex, 1)).toBe('completed');
            expect(await readPhoneJournal(phone)).toEqual(readServerJournal(phone.server));
        },
    );

    it.each(
        listCases({ ...NETWORK_FAILURES, ...APP_KILLS, 'a full disk': fillDisk }, RESTORE_STEPS),
    )(
        'keeps the old journal after $name from step $stepIndex, $route',
        async ({ failure, stepIndex }) => {
            const oldJournal = await readPhoneJournal(phone);

            await runWithFailure(runRestore, failure, stepIndex, Infinity);

            expect(await readPhoneJournal(phone)).toEqual(oldJournal);
            expect(phone.settings.get().lastBackupAt).toBeNull();
            await runRestore(phone);
            expect(await readPhoneJournal(phone)).toEqual(readServerJournal(phone.server));
        },
    );
});
