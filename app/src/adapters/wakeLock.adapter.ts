import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../ports/WakeLock';

let lockCount = 0;

export const wakeLock: WakeLock = {
    async keepAwake(task) {
        lockCount += 1;
        const tag = `wakeLock-${lockCount}`;
        // Both calls reject on Android while no activity exists, which must not fail `task`.
        await activateKeepAwakeAsync(tag).catch(() => undefined);
        try {
            return await task();
        } finally {
            await deactivateKeepAwake(tag).catch(() => undefined);
        }
    },
};
