import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { SuggestionCandidate } from '../../domain/suggestions';
import { canReadPhotos, type PhotoPermission } from '../../ports/PhotoLibrary';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { ScanOutcome, ScanProgress } from '../../services/photoScan.service';
import { scanPhotoLibrary } from '../../store/discovery.thunks';
import { useAppDispatch } from '../../store/hooks';

export type ScanStatus = ScanOutcome | 'idle' | 'scanning' | 'failed';

/** Each nullable field is `null` until it is known. */
interface ScanState {
    permission: PhotoPermission | null;
    status: ScanStatus;
    progress: ScanProgress | null;
    candidates: SuggestionCandidate[] | null;
}

export interface PhotoScan extends ScanState {
    startScan: () => Promise<void>;
    cancelScan: () => void;
}

const INITIAL_STATE: ScanState = {
    permission: null,
    status: 'idle',
    progress: null,
    candidates: null,
};

/** Scans on mount, and again whenever the readable photos may have changed. Unmounting cancels. */
export function usePhotoScan(): PhotoScan {
    const dispatch = useAppDispatch();
    const { photoLibrary } = useDependencies();
    const isFocused = useIsFocused();
    const [state, setState] = useState(INITIAL_STATE);
    const controllerRef = useRef<AbortController | null>(null);

    const cancelScan = useCallback((): void => controllerRef.current?.abort(), []);

    const startScan = useCallback(async (): Promise<void> => {
        cancelScan();
        const controller = new AbortController();
        controllerRef.current = controller;

        function updateState(changes: Partial<ScanState>): void {
            const isLatestScan = controllerRef.current === controller;
            if (isLatestScan) {
                setState((previousState) => ({ ...previousState, ...changes }));
            }
        }

        try {
            const permission = await photoLibrary.getPermission();
            if (!canReadPhotos(permission)) {
                updateState({ ...INITIAL_STATE, permission });
                return;
            }
            updateState({ permission, status: 'scanning', progress: null });
            const status = await dispatch(
                scanPhotoLibrary({
                    signal: controller.signal,
                    onProgress: (progress) => updateState({ progress }),
                    onCandidates: (candidates) => updateState({ candidates }),
                }),
            );
            updateState({ status, permission: await photoLibrary.getPermission() });
        } catch {
            updateState({ status: 'failed' });
        }
    }, [cancelScan, dispatch, photoLibrary]);

    useEffect(() => {
        void startScan();
        return cancelScan;
    }, [cancelScan, startScan]);

    // The user may have taken photos, or changed the permission in the system settings.
    const scansOnForeground =
        isFocused && state.status !== 'scanning' && state.status !== 'cancelled';
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active' && scansOnForeground) {
                void startScan();
            }
        });
        return () => subscription.remove();
    }, [scansOnForeground, startScan]);

    // iOS reports a changed selection only through this event. With full access it would also fire
    // for every photo that iCloud synchronises.
    const isLimited = state.permission === 'limited';
    useEffect(
        () => (isLimited ? photoLibrary.subscribeToChanges(() => void startScan()) : undefined),
        [isLimited, photoLibrary, startScan],
    );

    return { ...state, startScan, cancelScan };
}
