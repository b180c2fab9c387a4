import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { selectIsAppActive } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';

/** Keeps the last frame on screen while another screen slides over it. */
const UNMOUNT_DELAY_MS = 500;

interface CanvasActivity {
    isMounted: boolean;
    isDrawing: boolean;
}

/**
 * Android destroys the GL context of a hidden view without an event, so the canvas is unmounted
 * when its tab loses focus. On iOS a GL call blocks while the app is inactive, so nothing is
 * mounted or drawn then.
 */
export function useCanvasActivity(): CanvasActivity {
    const isFocused = useIsFocused();
    const isDrawing = useAppSelector(selectIsAppActive) && isFocused;
    const [isMounted, setIsMounted] = useState(isDrawing);
    if (isDrawing && !isMounted) {
        setIsMounted(true);
    }

    useEffect(() => {
        if (isFocused) {
            return undefined;
        }
        const timer = setTimeout(() => setIsMounted(false), UNMOUNT_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isFocused]);

    return { isMounted, isDrawing };
}
