import { subscribe, unzip, zip } from 'react-native-zip-archive';

import { zipArchiver } from './zipArchiver.adapter';

jest.mock('react-native-zip-archive', () => ({
    ErrorCodes: { CORRUPT_ARCHIVE: 'ERR_CORRUPT_ARCHIVE' },
    NO_COMPRESSION: 0,
    subscribe: jest.fn(),
    unzip: jest.fn(),
    zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
    jest.resetAllMocks();
    jest.mocked(subscribe).mockReturnValue(subscription);
});

test('passes decoded paths', async () => {
    await zipArchiver.createArchive(['file:///My%20App/a.jpg'], 'file:///My%20App/a.zip');
    expect(zip).toHaveBeenCalledWith(['/My App/a.jpg'], '/My App/a.zip', { compressionLevel: 0 });
});

test('derives progress from the number of events, since Android reports 100% per file', async () => {
    const onProgress = jest.fn();
    const task = zipArchiver.createArchive(['file:///a', 'file:///b'], 'file:///a.zip', {
        onProgress,
    });
    const [[emitProgress]] = jest.mocked(subscribe).mock.calls;
    [0, 1, 1, 1].forEach((progress) => emitProgress({ progress, filePath: '/a.zip' }));
    await task;
    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
});

test('unsubscribes after a failure', async () => {
    jest.mocked(zip).mockRejectedValue(new Error('ERR_ZIP'));
    await expect(zipArchiver.createArchive([], 'file:///a.zip')).rejects.toThrow('ERR_ZIP');
    expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('extracts only the named entries', async () => {
    await zipArchiver.extractEntries('file:///a.zip', ['journal.json'], 'file:///restore');
    expect(unzip).toHaveBeenCalledWith('/a.zip', '/restore', { entries: ['journal.json'] });
});

test('extracts nothing for an empty list of names', async () => {
    await zipArchiver.extractEntries('file:///a.zip', [], 'file:///restore');
    expect(unzip).not.toHaveBeenCalled();
});

test.each([
    { code: 'ERR_CORRUPT_ARCHIVE', message: 'failed to extract zip entry' },
    { code: 'ERR_UNZIP', message: 'Reached end of entry, but crc verification failed for b' },
])('extracts the other entries after a checksum error with code $code', async (error) => {
    const extractedNames = new Set<string>();
    jest.mocked(unzip).mockImplementation(async (_source, target, options) => {
        for (const name of (options as { entries: string[] }).entries) {
            if (name === 'b') {
                throw Object.assign(new Error(), error);
            }
            extractedNames.add(name);
        }
        return target;
    });
    await zipArchiver.extractEntries('file:///a.zip', ['a', 'b', 'c', 'd'], 'file:///restore');
    expect([...extractedNames]).toEqual(['a', 'c', 'd']);
});

test('rejects when the disk is full', async () => {
    const error = Object.assign(new Error('failed to write extracted file'), { code: 'ERR_UNZIP' });
    jest.mocked(unzip).mockRejectedValue(error);
    await expect(
        zipArchiver.extractEntries('file:///a.zip', ['a', 'b'], 'file:///restore'),
    ).rejects.toBe(error);
});
