import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { MediaSource } from '../../ports/MediaPicker';
import { useDependencies } from '../../providers/DependenciesProvider';

interface MediaPickerState {
    /** `picking` outlasts the system picker, which exports or downloads the items after closing. */
    status: 'idle' | 'picking' | 'failed';
    openPicker: (selectionLimit: number) => Promise<void>;
    /** Discards the pending selection when it arrives. */
    cancelPicking: () => void;
}

export function useMediaPicker(onPick: (sources: MediaSource[]) => void): MediaPickerState {
    const { mediaPicker } = useDependencies();
    const [status, setStatus] = useState<MediaPickerState['status']>('idle');
    const requestRef = useRef<AbortController | null>(null);

    useEffect(() => () => requestRef.current?.abort(), []);

    async function openPicker(selectionLimit: number): Promise<void> {
        // A second request would replace the first in the native module.
        if (status === 'picking') {
            return;
        }
        const request = new AbortController();
        requestRef.current = request;
        // The keyboard would return after the picker and cover the added items.
        Keyboard.dismiss();
        setStatus('picking');

        const sources = await mediaPicker.pickMedia(selectionLimit).catch(() => null);
        if (request.signal.aborted) {
            await mediaPicker.releaseMedia(sources ?? []);
        } else if (sources) {
            setStatus('idle');
            onPick(sources);
        } else {
            setStatus('failed');
        }
    }

    function cancelPicking(): void {
        requestRef.current?.abort();
        setStatus('idle');
    }

    return { status, openPicker, cancelPicking };
}
