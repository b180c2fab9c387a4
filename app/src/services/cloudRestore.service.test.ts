import {
    addPhotoSpot,
    buildTransferOptions,
    createSignedInContext,
    interceptOnce,
    readPhoneJournal,
    runBackup,
    runRestore,
    takeRoutes,
} from '../../../dev/testing/backupFixtures';
import { addVisit } from '../../../dev/testing/builders';
import type { TestContext } from '../../../dev/testing/createTestContext';
import { stageBackup } from './cloudRestore.service';

let oldPhone: TestContext;
let newPhone: TestContext;

beforeEach(async () => {
    oldPhone = await createSignedInContext();
    await addVisit(oldPhone, await addPhotoSpot(oldPhone, 'Cove', 2), { note: 'Flat calm' });
    await runBackup(oldPhone);
    newPhone = await createSignedInContext(oldPhone.server);
    takeRoutes(oldPhone.server);
});

it('restores spots, visits and identical media on a new phone', async () => {
    await runRestore(newPhone);
    expect(await readPhoneJournal(newPhone)).toEqual(await readPhoneJournal(oldPhone));
});

it('backs up without a conflict after a restore', async () => {
    await runRestore(newPhone);
    await addPhotoSpot(newPhone, 'Ridge', 1);
    expect(await runBackup(newPhone)).toBeNull();
});

describe('an earlier snapshot', () => {
    beforeEach(async () => {
        await addPhotoSpot(oldPhone, 'Ridge', 1);
        await runBackup(oldPhone);
        takeRoutes(oldPhone.server);
        await runRestore(oldPhone, 1);
    });

    it('replaces the journal', async () => {
        expect((await readPhoneJournal(oldPhone)).records.spots).toMatchObject([{ name: 'Cove' }]);
    });

    it('needs no download of files that the phone has', () => {
        expect(takeRoutes(oldPhone.server)).toEqual(['GET /backup/snapshots/1']);
    });

    it('does not replace the newest backup without a question', async () => {
        expect(await runBackup(oldPhone)).toMatchObject({ cloudSnapshot: { spotCount: 2 } });
    });
});

it('refuses a newer format before downloading media', async () => {
    newPhone.server.snapshots[0].json = '{"formatVersion":2}';
    await expect(runRestore(newPhone)).rejects.toMatchObject({ code: 'newerVersion' });
});

it('reports a full disk before downloading media', async () => {
    newPhone.disk.isFull = true;
    await expect(runRestore(newPhone)).rejects.toMatchObject({ code: 'diskFull' });
    expect(takeRoutes(newPhone.server)).toEqual(['GET /backup/snapshots/1']);
});

it('reports a disk that fills up during the download', async () => {
    interceptOnce(newPhone.server, 'GET /backup/media/', (_request, respond) => {
        newPhone.disk.isFull = true;
        return respond();
    });
    await expect(runRestore(newPhone)).rejects.toMatchObject({ code: 'diskFull' });
});

describe('a file that the server cannot deliver intact', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it.each([
        ['missing', (mediaId: string) => newPhone.server.media.delete(mediaId)],
        ['damaged', (mediaId: string) => newPhone.server.media.set(mediaId, Uint8Array.of(1))],
    ])('is named and omitted from the plan when it is %s', async (_name, damageFile) => {
        damageFile([...newPhone.server.media.keys()][0]);
        const [plan] = await Promise.all([
            stageBackup(newPhone, 1, buildTransferOptions()),
            jest.advanceTimersByTimeAsync(5000),
        ]);
        expect(plan.omittedMedia).toEqual({ mediaCount: 1, spotNames: ['Cove'] });
        expect(plan.snapshot.media).toHaveLength(1);
    });
});

it('reuses the files of an earlier download', async () => {
    await stageBackup(newPhone, 1, buildTransferOptions());
    takeRoutes(newPhone.server);
    await runRestore(newPhone);
    expect(takeRoutes(newPhone.server)).toEqual(['GET /backup/snapshots/1']);
});

it('leaves no file behind when it is cancelled', async () => {
    const controller = new AbortController();
    const result = stageBackup(newPhone, 1, {
        signal: controller.signal,
        onStatus: ({ completedFileCount }) => completedFileCount > 0 && controller.abort(),
    });
    await expect(result).rejects.toThrow('aborted');
    expect(newPhone.documents.listPaths()).toEqual([]);
});
