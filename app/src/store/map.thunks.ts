import type { MapLayer } from '../domain/map/mapLayers';
import type { PositionedTile } from '../domain/map/tiles';
import type { Unsubscribe } from '../ports/LocationService';
import { isLocationAllowed } from '../services/location.service';
import * as tileService from '../services/tile.service';
import { selectIsOnline } from './device.slice';
import { recordPosition } from './location.thunks';
import { viewportDisplayed } from './map.events';
import type { AppThunk } from './types';

export function loadTileImages(
    layer: MapLayer,
    tiles: readonly PositionedTile[],
): AppThunk<tileService.TileImage[]> {
    return (dispatch, getState, { tileCache }) => {
        dispatch(viewportDisplayed());
        return tileService.loadTileImages(tileCache, layer, tiles, selectIsOnline(getState()));
    };
}

/** Records each new fix. Without permission it resolves to `null`, and never prompts. */
export function watchPosition(): AppThunk<Unsubscribe | null> {
    return async (dispatch, _getState, { location }) =>
        isLocationAllowed(await location.getPermission())
            ? location.watchPosition((fix) => void dispatch(recordPosition(fix)))
            : null;
}
