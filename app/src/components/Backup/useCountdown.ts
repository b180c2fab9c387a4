import { useSyncExternalStore } from 'react';

import { useDependencies } from '../../providers/DependenciesProvider';

const POLL_INTERVAL_MS = 250;

function subscribeToTimer(onTick: () => void): () => void {
    const timer = setInterval(onTick, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Returns the whole seconds until the instant `deadline`, and 0 after it. */
export function useCountdown(deadline: number): number {
    const { clock } = useDependencies();
    return useSyncExternalStore(subscribeToTimer, () =>
        Math.max(0, Math.ceil((deadline - clock.now()) / 1000)),
    );
}
