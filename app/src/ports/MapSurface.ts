import type { ReactElement, Ref } from 'react';

import type { MapLayer } from '../domain/map/mapLayers';
import type { MapSize, Viewport } from '../domain/map/viewport';
import type { Coordinates } from '../domain/types';

export interface SurfaceMarker {
    /** Must change whenever the appearance does: Android draws `content` into a bitmap once. */
    key: string;
    position: Coordinates;
    label: string;
    content: ReactElement;
    size: MapSize;
    /** The fraction of the height, from the top, that lies on `position`. */
    anchorY: number;
    zIndex: number;
    onPress?: () => void;
}

export interface SurfaceCircle {
    center: Coordinates;
    radiusM: number;
    fillColor: string;
    strokeColor: string;
}

export interface MapSurfaceHandle {
    moveTo(viewport: Viewport, durationMs: number): void;
}

/** A north-up map that only draws and reports gestures. Every decision is made above this port. */
export interface MapSurfaceProps {
    ref?: Ref<MapSurfaceHandle>;
    size: MapSize;
    /** The height that controls cover at the bottom. The provider's logo must stay above it. */
    bottomInset: number;
    initialViewport: Viewport;
    layer: MapLayer;
    /** Restricts tiles to the cache. Missing tiles are grey. */
    isOffline: boolean;
    markers: readonly SurfaceMarker[];
    circle: SurfaceCircle | null;
    /** Called when a gesture or `moveTo` has ended. */
    onViewportChange: (viewport: Viewport) => void;
    /** Not called for a press on a marker. */
    onPress?: (position: Coordinates) => void;
    onLongPress?: (position: Coordinates) => void;
}
