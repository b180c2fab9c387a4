import type { MapLayer } from '../../domain/map/mapLayers';

export interface LayerOption {
    layer: MapLayer;
    title: string;
    isSelected: boolean;
    isLocked: boolean;
    onPress: () => void;
}
