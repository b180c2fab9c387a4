import { createLayerCatalog, type MapLayer } from '../../app/src/domain/map/mapLayers';
import type { MapSize } from '../../app/src/domain/map/viewport';

export const PHONE_MAP_SIZE: MapSize = { width: 390, height: 770 };

export function getLayer(layerId: string): MapLayer {
    const layer = createLayerCatalog({}).layers.find(({ id }) => id === layerId);
    if (!layer) {
        throw new Error(`No layer has the layerId ${layerId}`);
    }
    return layer;
}
