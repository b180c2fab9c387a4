import { createFakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import { BackupError } from '../domain/backup/backupError';
import type { SnapshotMedia } from '../domain/snapshot';
import { TransferSession, type TransferStatus } from './transferSession';

const UNREACHABLE = new BackupError('unreachable', '');

function createSession() {
    const { clock, network } = createFakeDependencies();
    const controller = new AbortController();
    const statuses: TransferStatus[] = [];
    const session = new TransferSession(
        { clock, network },
        { signal: controller.signal, onStatus: (status) => statuses.push(status) },
    );
    return { session, network, controller, statuses };
}

function buildMediaList(byteCounts: number[]) {
    return byteCounts.map(
        (byteCount, index) => ({ id: `media-${index}`, byteCount }) as SnapshotMedia,
    );
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('tries five times, after 5 s, 30 s, 2 min and 10 min', async () => {
    const attemptTimes: number[] = [];
    const result = createSession().session.runWithRetries(async () => {
        attemptTimes.push(Date.now());
        throw UNREACHABLE;
    });
    await Promise.all([expect(result).rejects.toBe(UNREACHABLE), jest.runAllTimersAsync()]);
    expect(attemptTimes).toEqual([0, 5000, 35_000, 155_000, 755_000]);
});

it('retries at once when the phone reconnects', async () => {
    const { session, network } = createSession();
    network.setState({ isOnline: false });
    const result = session.runWithRetries(
        jest.fn().mockRejectedValueOnce(UNREACHABLE).mockResolvedValue('response'),
    );
    await jest.advanceTimersByTimeAsync(1);
    network.setState({ isOnline: true });
    expect(await result).toBe('response');
});

it('retries at once when the phone disconnects and reconnects during the delay', async () => {
    const { session, network } = createSession();
    const sendRequest = jest.fn().mockRejectedValueOnce(UNREACHABLE).mockResolvedValue('response');
    void session.runWithRetries(sendRequest);
    await jest.advanceTimersByTimeAsync(1);
    network.setState({ isOnline: false });
    network.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(1);
    expect(sendRequest).toHaveBeenCalledTimes(2);
});

it('sends no further request when it is cancelled during a delay', async () => {
    const { session, controller } = createSession();
    const sendRequest = jest.fn().mockRejectedValue(UNREACHABLE);
    const result = session.runWithRetries(sendRequest);
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    await expect(result).rejects.toThrow('aborted');
    expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('transfers three files at a time', async () => {
    const startTimes: number[] = [];
    const result = createSession().session.transferFiles(buildMediaList([1, 1, 1, 1, 1]), () => {
        startTimes.push(Date.now());
        return new Promise((resolve) => setTimeout(resolve, 10));
    });
    await Promise.all([result, jest.runAllTimersAsync()]);
    expect(startTimes).toEqual([0, 0, 0, 10, 10]);
});

it('weights the progress by bytes', async () => {
    const { session, statuses } = createSession();
    await session.transferFiles(buildMediaList([100, 300]), async () => undefined);
    expect([...new Set(statuses.map((status) => status.percent))]).toEqual([0, 25, 100]);
});

it('aborts the other files after a permanent failure, and reports that failure', async () => {
    const error = new BackupError('quotaExceeded', '');
    const startedIds: string[] = [];
    const result = createSession().session.transferFiles(
        buildMediaList([1, 1, 1, 1]),
        ({ id }, { signal }) => {
            startedIds.push(id);
            return id === 'media-2'
                ? Promise.reject(error)
                : new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
        },
    );
    await expect(result).rejects.toBe(error);
    expect(startedIds).toEqual(['media-0', 'media-1', 'media-2']);
});
