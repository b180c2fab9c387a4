import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PositionFix, Unsubscribe } from '../../ports/LocationService';
import { selectIsAppActive, selectPosition } from '../../store/device.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { watchPosition } from '../../store/map.thunks';

/**
 * Keeps a sensor subscription only while the screen is visible, and renews it when `restartKey`
 * changes. A sensor that is unavailable reports nothing.
 */
export function useSensor(
    subscribe: () => Promise<Unsubscribe | null>,
    restartKey?: unknown,
): void {
    const isFocused = useIsFocused();
    const isAppActive = useAppSelector(selectIsAppActive);
    const startSubscription = useEffectEvent(subscribe);

    useEffect(() => {
        if (!isFocused || !isAppActive) {
            return undefined;
        }
        const subscription = startSubscription().catch(() => null);
        return () => void subscription.then((unsubscribe) => unsubscribe?.());
    }, [isFocused, isAppActive, restartKey]);
}

/** Follows the device's position where permission is already granted. Never prompts. */
export function useLivePosition(): PositionFix | null {
    const dispatch = useAppDispatch();
    const position = useAppSelector(selectPosition);

    // A first position signals that permission has just been granted.
    useSensor(() => dispatch(watchPosition()), position !== null);
    return position;
}
