import { useCallback, useEffect, useState } from 'react';

import type { GlSurface } from '../../ports/GlSurface';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { WorldCanvas } from './WorldCanvas';

type EngineState =
    | { status: 'loading' | 'failed' }
    | { status: 'ready'; surface: GlSurface; WorldCanvas: typeof WorldCanvas };

export type WorldEngine = EngineState & { reportFailure: () => void; retry: () => void };

/** Loads the modules that evaluate three.js, after the screen's first render. */
export function useWorldEngine(): WorldEngine {
    const { loadGlSurface } = useDependencies();
    const [state, setState] = useState<EngineState>({ status: 'loading' });
    const reportFailure = useCallback(() => setState({ status: 'failed' }), []);

    useEffect(() => {
        async function loadEngine(): Promise<void> {
            const surface = await loadGlSurface();
            const canvasModule = await import('./WorldCanvas');
            setState({ status: 'ready', surface, WorldCanvas: canvasModule.WorldCanvas });
        }
        if (state.status === 'loading') {
            loadEngine().catch(reportFailure);
        }
    }, [state.status, loadGlSurface, reportFailure]);

    return { ...state, reportFailure, retry: () => setState({ status: 'loading' }) };
}
