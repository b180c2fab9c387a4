import { canUseLayer } from '../premium';
import type { Coordinates } from '../types';
import type { LayerCatalog, MapLayer } from './mapLayers';
import { containsPosition, createViewport, getZoomLevel, type Viewport } from './viewport';

/** Tiles enlarged by more zoom levels than this are too blurred to read. */
const MAX_OVERZOOM = 4;
const MIN_CHIP_COUNT = 3;
const MAX_RECENT_LAYER_COUNT = 3;

type FallbackReason = 'outsideBounds' | 'zoomTooLow' | 'zoomTooHigh';

function coversPosition(layer: MapLayer, position: Coordinates): boolean {
    const excludedAreas = layer.kind === 'national' ? (layer.excludedAreas ?? []) : [];
    return (
        containsPosition(layer.bounds, position) &&
        !excludedAreas.some((area) => containsPosition(area, position))
    );
}

function getMaxZoom(layer: MapLayer): number {
    return layer.maxNativeZoom + MAX_OVERZOOM;
}

/** Returns why the outdoor layer replaces `layer` at `viewport`, or `null` when it does not. */
export function getFallbackReason(layer: MapLayer, viewport: Viewport): FallbackReason | null {
    if (layer.kind === 'outdoor') {
        return null;
    }
    if (!coversPosition(layer, viewport)) {
        return 'outsideBounds';
    }
    const zoomLevel = getZoomLevel(viewport.zoom);
    if (zoomLevel < layer.minZoom) {
        return 'zoomTooLow';
    }
    return zoomLevel > getMaxZoom(layer) ? 'zoomTooHigh' : null;
}

/** Returns the layer `layerId`, or the outdoor layer when that one is unknown or locked. */
export function getActiveLayer(
    catalog: LayerCatalog,
    layerId: string,
    isPremium: boolean,
): MapLayer {
    const layer = catalog.layers.find(({ id }) => id === layerId);
    return layer && canUseLayer(layer, isPremium) ? layer : catalog.outdoorLayer;
}

export function getDisplayedLayer(
    catalog: LayerCatalog,
    activeLayer: MapLayer,
    viewport: Viewport,
): MapLayer {
    return getFallbackReason(activeLayer, viewport) ? catalog.outdoorLayer : activeLayer;
}

/** Returns where the map must move to display `layer`, or `null` when it can stay. */
export function getViewportForLayer(layer: MapLayer, viewport: Viewport): Viewport | null {
    switch (getFallbackReason(layer, viewport)) {
        case 'outsideBounds':
            return layer.kind === 'national' ? layer.defaultViewport : null;
        case 'zoomTooLow':
            return createViewport(viewport, layer.minZoom);
        case 'zoomTooHigh':
            return createViewport(viewport, getMaxZoom(layer));
        case null:
            return null;
    }
}

/** Only national layers are recorded, since the worldwide layers always have a chip. */
export function addRecentLayer(recentLayerIds: readonly string[], layer: MapLayer): string[] {
    const layerIds = layer.kind === 'national' ? [layer.id, ...recentLayerIds] : recentLayerIds;
    return [...new Set(layerIds)].slice(0, MAX_RECENT_LAYER_COUNT);
}

/**
 * Returns the worldwide layers and the usable recent layers, or the free layers when there is no
 * such recent layer. The catalog order keeps a chip in place when it is pressed.
 */
export function getChipLayers(
    { layers }: LayerCatalog,
    recentLayerIds: readonly string[],
    isPremium: boolean,
): MapLayer[] {
    const chipLayers = layers.filter(
        (layer) =>
            layer.kind !== 'national' ||
            (recentLayerIds.includes(layer.id) && canUseLayer(layer, isPremium)),
    );
    return chipLayers.length >= MIN_CHIP_COUNT
        ? chipLayers
        : layers.filter((layer) => !layer.premiumOnly);
}
