import { useEffect, useLayoutEffect, useState } from 'react';

import { clamp } from '../../domain/numbers';
import { durations } from '../../theme';

/** The exit animation plus a margin for the native dismissal that follows it. */
const DISMISSAL_DURATION_MS = durations.exit + 120;

/** The `performance.now()` value at which the most recent dismissal completes. */
let dismissalEndTime = 0;

function recordDismissal(): void {
    dismissalEndTime = performance.now() + DISMISSAL_DURATION_MS;
}

function getRemainingDismissalMs(): number {
    return clamp(dismissalEndTime - performance.now(), 0, DISMISSAL_DURATION_MS);
}

/**
 * Resolves once an overlay that was just closed has left the screen. iOS drops a system picker or
 * share sheet that is presented earlier.
 */
export function waitForOverlayDismissal(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}

/**
 * Returns whether an overlay's `Modal` is mounted. It stays mounted during the exit animation, and
 * mounts only after any other overlay's dismissal, because iOS cannot present a `Modal` until then.
 */
export function useOverlayPresence(visible: boolean): boolean {
    const [isMounted, setIsMounted] = useState(false);
    const isOpen = visible && isMounted;

    // A layout effect runs before the passive effect of an overlay that opens in the same commit.
    useLayoutEffect(() => (isOpen ? recordDismissal : undefined), [isOpen]);

    useEffect(() => {
        if (visible === isMounted) {
            return undefined;
        }
        const delayMs = visible ? getRemainingDismissalMs() : durations.exit;
        const timer = setTimeout(() => setIsMounted(visible), delayMs);
        return () => clearTimeout(timer);
    }, [visible, isMounted]);

    return isMounted;
}
