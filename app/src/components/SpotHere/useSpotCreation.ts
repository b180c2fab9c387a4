import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { createSpotPosition, type SpotPosition } from '../../domain/spotForm';
import type { Coordinates } from '../../domain/types';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { LocateResult } from '../../services/location.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateDevice } from '../../store/location.thunks';
import { selectCanAddSpot } from '../../store/selectors';

export interface SpotCreation {
    status: 'idle' | 'locating' | Exclude<LocateResult['status'], 'located'>;
    /** Requires a mounted `SpotHereDialog`, which displays `status`. */
    createSpotHere: () => Promise<void>;
    createSpotAt: (position: Coordinates) => void;
    /** The fallback of `createSpotHere`. `null` while idle and until the user has opened the map. */
    createSpotAtMapCenter: (() => void) | null;
    createSpotByTyping: () => void;
    cancelLocating: () => void;
}

/** The routes to a new spot. Each opens the Premium screen instead when the journal is full. */
export function useSpotCreation(): SpotCreation {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { haptics } = useDependencies();
    const canAddSpot = useAppSelector(selectCanAddSpot);
    const [status, setStatus] = useState<SpotCreation['status']>('idle');
    // Selecting nothing while idle keeps map panning from rendering every caller.
    const mapViewport = useAppSelector((state) =>
        status === 'idle' ? null : state.settings.mapViewport,
    );
    const requestRef = useRef<AbortController | null>(null);

    function cancelLocating(): void {
        requestRef.current?.abort();
        setStatus('idle');
    }

    function openPremium(): void {
        navigation.navigate('Premium', { reason: 'spots' });
    }

    function openForm(position?: SpotPosition): void {
        cancelLocating();
        if (canAddSpot) {
            navigation.navigate('SpotEdit', { position });
        } else {
            openPremium();
        }
    }

    async function createSpotHere(): Promise<void> {
        if (!canAddSpot) {
            openPremium();
            return;
        }
        const request = new AbortController();
        requestRef.current?.abort();
        requestRef.current = request;
        haptics.playEffect('medium');
        setStatus('locating');

        const result = await dispatch(locateDevice()).catch((): LocateResult => ({
            status: 'timeout',
        }));
        if (request.signal.aborted) {
            return;
        }
        if (result.status === 'located') {
            const { fix, isStale } = result;
            openForm(createSpotPosition(fix, isStale ? 'staleFix' : 'device', fix.accuracyM));
        } else {
            setStatus(result.status);
        }
    }

    function createSpotAt(position: Coordinates): void {
        haptics.playEffect('medium');
        openForm(createSpotPosition(position, 'map'));
    }

    return {
        status,
        createSpotHere,
        createSpotAt,
        createSpotAtMapCenter:
            mapViewport && (() => openForm(createSpotPosition(mapViewport, 'mapCentre'))),
        createSpotByTyping: () => openForm(),
        cancelLocating,
    };
}
