import { useEffect, useState } from 'react';

import type { MapLayer } from '../../domain/map/mapLayers';
import { getVisibleTiles } from '../../domain/map/tiles';
import type { MapSize, Viewport } from '../../domain/map/viewport';
import type { TileImage } from '../../services/tile.service';
import { selectIsOnline } from '../../store/device.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadTileImages } from '../../store/map.thunks';

/** Returns the available images of a static view in drawing order, or `null` while loading. */
export function useTileImages(
    layer: MapLayer,
    { lat, lon, zoom }: Viewport,
    { width, height }: MapSize,
): TileImage[] | null {
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const [images, setImages] = useState<TileImage[] | null>(null);

    useEffect(() => {
        let isCurrent = true;
        const tiles = getVisibleTiles(layer, { lat, lon, zoom }, { width, height });
        void dispatch(loadTileImages(layer, tiles)).then((loadedImages) => {
            if (isCurrent) {
                setImages(loadedImages);
            }
        });
        return () => {
            isCurrent = false;
        };
        // `isOnline` loads the missing tiles when the connection returns.
    }, [dispatch, layer, lat, lon, zoom, width, height, isOnline]);

    return images;
}
