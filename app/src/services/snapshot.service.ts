import { type Snapshot, SNAPSHOT_FORMAT_VERSION } from '../domain/snapshot';
import { readJournalRows } from '../storage/snapshot.repository';
import type { ServiceContext } from './context';

/** Reads the whole journal in one transaction, so that a concurrent edit cannot split it. */
export async function createSnapshot({ database, clock }: ServiceContext): Promise<Snapshot> {
    const rows = await database.runTransaction(readJournalRows);
    return { formatVersion: SNAPSHOT_FORMAT_VERSION, createdAt: clock.now(), ...rows };
}
