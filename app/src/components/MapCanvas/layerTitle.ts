import type { TFunction } from 'i18next';

import type { MapLayer } from '../../domain/map/mapLayers';

export function getLayerTitle(layer: MapLayer, t: TFunction): string {
    return layer.kind === 'national'
        ? t(`map.countries.${layer.country}`)
        : t(`map.layerTitles.${layer.kind}`);
}
