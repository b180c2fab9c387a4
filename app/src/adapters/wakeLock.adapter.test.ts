import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { wakeLock } from './wakeLock.adapter';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async (tag: string) => mockActiveTags.add(tag)),
    deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

it('holds the lock of one task after an overlapping task has ended', async () => {
    const activeTagCount = await wakeLock.keepAwake(async () => {
        await wakeLock.keepAwake(async () => undefined);
        return mockActiveTags.size;
    });
    expect(activeTagCount).toBe(1);
});

it('releases the lock after a failed task', async () => {
    await expect(wakeLock.keepAwake(() => Promise.reject(new Error('failed')))).rejects.toThrow(
        'failed',
    );
    expect(mockActiveTags.size).toBe(0);
});

it('runs the task when the lock is unavailable', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('No current activity'));
    expect(await wakeLock.keepAwake(async () => 'result')).toBe('result');
});
