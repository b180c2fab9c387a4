import { type Ref, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';

import {
    addRecentLayer,
    getDisplayedLayer,
    getViewportForLayer,
} from '../../domain/map/layerSelection';
import type { MapLayer } from '../../domain/map/mapLayers';
import { chooseInitialViewport, type MapSize, type Viewport } from '../../domain/map/viewport';
import type { MapSurfaceHandle } from '../../ports/MapSurface';
import { useAppDispatch } from '../../store/hooks';
import { viewportDisplayed } from '../../store/map.events';
import type { RootState } from '../../store/types';
import { useUpdateSettings } from '../Settings/useUpdateSettings';
import { useMapLayers } from './useMapLayers';

const ANIMATION_DURATION_MS = 400;

export interface MapController {
    size: MapSize;
    initialViewport: Viewport;
    viewport: Viewport;
    displayedLayer: MapLayer;
    animateTo: (viewport: Viewport) => void;
    /** Requests no tiles for the area between the two viewports. */
    jumpTo: (viewport: Viewport) => void;
    selectLayer: (layer: MapLayer) => void;
    surfaceRef: Ref<MapSurfaceHandle>;
    handleLayout: (event: LayoutChangeEvent) => void;
    handleViewportChange: (viewport: Viewport) => void;
}

/** Holds the state of one `MapCanvas`, which opens at `requestedViewport` when that is given. */
export function useMapController(requestedViewport: Viewport | null): MapController {
    const store = useStore<RootState>();
    const dispatch = useAppDispatch();
    const updateSettings = useUpdateSettings();
    const { catalog, activeLayer } = useMapLayers();
    const isMotionReduced = useReducedMotion();
    const frame = useSafeAreaFrame();
    const surfaceRef = useRef<MapSurfaceHandle>(null);
    const [size, setSize] = useState<MapSize>({ width: frame.width, height: frame.height });
    const [initialViewport] = useState(() => {
        const { settings, spots } = store.getState();
        return requestedViewport ?? chooseInitialViewport(settings, spots, size);
    });
    const [viewport, setViewport] = useState(initialViewport);

    function jumpTo(target: Viewport): void {
        setViewport(target);
        surfaceRef.current?.moveTo(target, 0);
    }

    function selectLayer(layer: MapLayer): void {
        const target = getViewportForLayer(layer, viewport);
        if (target) {
            jumpTo(target);
        }
        updateSettings({
            activeLayerId: layer.id,
            recentLayerIds: addRecentLayer(store.getState().settings.recentLayerIds, layer),
        });
    }

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden screen can report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    }

    function handleViewportChange(nextViewport: Viewport): void {
        setViewport(nextViewport);
        dispatch(viewportDisplayed());
    }

    return {
        size,
        initialViewport,
        viewport,
        displayedLayer: getDisplayedLayer(catalog, activeLayer, viewport),
        animateTo: (target) =>
            surfaceRef.current?.moveTo(target, isMotionReduced ? 0 : ANIMATION_DURATION_MS),
        jumpTo,
        selectLayer,
        surfaceRef,
        handleLayout,
        handleViewportChange,
    };
}
