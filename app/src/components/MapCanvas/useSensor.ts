import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PositionFix, Unsubscribe } from '../../ports/LocationService';
import { useDependencies } from '../../providers/DependenciesProvider';
import { isLocationAllowed } from '../../services/location.service';
import { selectIsAppActive, selectPosition } from '../../store/device.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordPosition } from '../../store/location.thunks';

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
    const { location } = useDependencies();
    const dispatch = useAppDispatch();
    const position = useAppSelector(selectPosition);

    async function watchPosition(): Promise<Unsubscribe | null> {
        const isAllowed = isLocationAllowed(await location.getPermission());
        return isAllowed
            ? location.watchPosition((fix) => void dispatch(recordPosition(fix)))
            : null;
    }

    // A first position signals that permission has just been granted.
    useSensor(watchPosition, position !== null);
    return position;
}
