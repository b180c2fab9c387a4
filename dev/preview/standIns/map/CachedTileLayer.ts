import { type Coords, DomUtil, type DoneCallback, GridLayer } from 'leaflet';

import type { MapLayer } from '../../../../app/src/domain/map/mapLayers';
import { TILE_SIZE } from '../../../../app/src/domain/map/mercator';
import { loadTileImage } from '../../../../app/src/services/tile.service';
import { browserTileCache } from './browserTileCache';

const MISSING_TILE_STYLE = { background: '#D7DDDE', boxShadow: 'inset 1px 1px #C5CDCE' };

/** Loads tiles through the cache, as the native overlay does. A loading tile is `aria-busy`. */
export class CachedTileLayer extends GridLayer {
    constructor(
        private readonly layer: MapLayer,
        private readonly isOffline: boolean,
    ) {
        super({ maxNativeZoom: layer.maxNativeZoom, updateWhenZooming: false });
    }

    protected createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
        const element = DomUtil.create('div');
        const tile = { z, x, y, left: 0, top: 0, size: TILE_SIZE };
        element.ariaBusy = 'true';
        void loadTileImage(browserTileCache, this.layer, tile, !this.isOffline).then((image) => {
            if (image) {
                element.style.background = `url("${image.uri}") ${image.left}px ${image.top}px / ${image.size}px`;
            } else {
                Object.assign(element.style, MISSING_TILE_STYLE);
            }
            element.ariaBusy = null;
            done(undefined, element);
        });
        return element;
    }
}
