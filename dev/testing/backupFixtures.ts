import { parseSnapshot, type Snapshot } from '../../app/src/domain/snapshot';
import { signIn } from '../../app/src/services/account.service';
import {
    type BackupConflict,
    backUpJournal,
    type BackupOptions,
} from '../../app/src/services/backup.service';
import { recordRestore, stageBackup } from '../../app/src/services/cloudRestore.service';
import { commitRestore } from '../../app/src/services/restore.service';
import { createSnapshot } from '../../app/src/services/snapshot.service';
import type { TransferOptions } from '../../app/src/services/transferSession';
import { FakeFileTransfer } from '../fakes/FakeFileTransfer';
import { FAKE_CODE, type FakeServer, type Interceptor } from '../fakes/FakeServer';
import { addPhotoFiles, addSpot } from './builders';
import { createTestContext, type TestContext } from './createTestContext';

export const TEST_EMAIL = 'hiker@example.com';

/** A journal's records and the content of its media files, comparable with `toEqual`. */
interface JournalContent {
    records: Snapshot;
    files: (Uint8Array | undefined)[];
}

/** Creates a signed-in Premium installation. Pass `server` for a second phone of one account. */
export async function createSignedInContext(server?: FakeServer): Promise<TestContext> {
    const context = await createTestContext({ premium: true });
    if (server) {
        context.server = server;
        context.httpAdapter = server.httpAdapter;
        context.fileTransfer = new FakeFileTransfer(context.disk, server.httpAdapter);
    }
    await signIn(context, TEST_EMAIL, FAKE_CODE);
    return context;
}

/** Saves a spot with new photos, advances the clock and returns the spot's id. */
export async function addPhotoSpot(
    context: TestContext,
    name: string,
    photoCount: number,
): Promise<string> {
    const spotId = await addSpot(context, {
        name,
        media: await addPhotoFiles(context, photoCount),
    });
    context.clock.advanceTime(1000);
    return spotId;
}

export function buildTransferOptions(): TransferOptions {
    return { signal: new AbortController().signal, onStatus: () => undefined };
}

export function runBackup(
    context: TestContext,
    options: Partial<BackupOptions> = {},
): Promise<BackupConflict | null> {
    return backUpJournal(context, { ...buildTransferOptions(), ...options });
}

/** Performs the steps of the restore screen. `snapshotIndex` 0 is the newest snapshot. */
export async function runRestore(context: TestContext, snapshotIndex: number = 0): Promise<void> {
    const { summary } = context.server.snapshots[snapshotIndex];
    const plan = await stageBackup(context, summary.revision, buildTransferOptions());
    if (plan.omittedMedia) {
        throw new Error(`The plan omits ${plan.omittedMedia.mediaCount} media files`);
    }
    await commitRestore(context, plan);
    await recordRestore(context, summary);
}

/** Applies `interceptor` to the first request whose route starts with `routePrefix`. */
export function interceptOnce(
    server: FakeServer,
    routePrefix: string,
    interceptor: Interceptor,
): void {
    server.interceptor = (request, respond) => {
        if (!request.route.startsWith(routePrefix)) {
            return respond();
        }
        server.interceptor = null;
        return interceptor(request, respond);
    };
}

/** Returns the routes requested since the last call, with each media id replaced by `:id`. */
export function takeRoutes(server: FakeServer): string[] {
    return server.requests.splice(0).map(({ route }) => route.replace(/media\/.+/, 'media/:id'));
}

export async function readPhoneJournal(context: TestContext): Promise<JournalContent> {
    const records = { ...(await createSnapshot(context)), createdAt: 0 };
    const files = await Promise.all(
        records.media.map((media) => context.documents.readBytes(media.localUri)),
    );
    return { records, files };
}

export function readServerJournal({ snapshots, media }: FakeServer): JournalContent {
    const records = { ...parseSnapshot(JSON.parse(snapshots[0].json)), createdAt: 0 };
    return { records, files: records.media.map(({ id }) => media.get(id)) };
}
