import { useMemo } from 'react';

import { getActiveLayer } from '../../domain/map/layerSelection';
import { createLayerCatalog, type LayerCatalog, type MapLayer } from '../../domain/map/mapLayers';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';

interface MapLayers {
    catalog: LayerCatalog;
    /** The user's choice, which the outdoor layer may replace at a given viewport. */
    activeLayer: MapLayer;
}

export function useMapLayers(): MapLayers {
    const { tileSources } = useDependencies().config;
    const activeLayerId = useAppSelector((state) => state.settings.activeLayerId);
    const isPremium = useAppSelector(selectIsPremium);
    const catalog = useMemo(() => createLayerCatalog(tileSources), [tileSources]);
    return { catalog, activeLayer: getActiveLayer(catalog, activeLayerId, isPremium) };
}
