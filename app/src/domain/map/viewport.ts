import { wrapDegrees } from '../angles';
import type { Settings } from '../settings';
import type { Coordinates } from '../types';
import { getWorldSize, projectPosition, TILE_SIZE, unprojectPoint } from './mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
/** The zoom at which one spot and its surroundings are shown. */
export const DETAIL_ZOOM = 14;

/** A native map settles slightly off the requested zoom: 12.97 still counts as level 13. */
const ZOOM_TOLERANCE = 0.2;

export interface Viewport extends Coordinates {
    zoom: number;
}

export interface MapSize {
    width: number;
    height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** Shown when there is no saved viewport, spot or known position: the Alps in Europe. */
const OVERVIEW_VIEWPORT: Viewport = { lat: 46.8, lon: 8.2, zoom: 4 };

/** Total space that markers and overlay controls need around fitted positions, in dp. */
const FIT_PADDING: MapSize = { width: 64, height: 280 };

export function getZoomLevel(zoom: number): number {
    return Math.floor(zoom + ZOOM_TOLERANCE);
}

export function createViewport({ lat, lon }: Coordinates, zoom: number): Viewport {
    return { lat, lon, zoom };
}

/** Across the antimeridian `west` is below -180 or `east` is above 180, so `west < east` holds. */
export function getViewportBounds(viewport: Viewport, size: MapSize): Bounds {
    const center = projectPosition(viewport);
    const halfWidth = size.width / 2 / getWorldSize(viewport.zoom);
    const halfHeight = size.height / 2 / getWorldSize(viewport.zoom);
    const southWest = unprojectPoint({ x: center.x - halfWidth, y: center.y + halfHeight });
    const northEast = unprojectPoint({ x: center.x + halfWidth, y: center.y - halfHeight });
    return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function containsPosition(
    [west, south, east, north]: Bounds,
    { lat, lon }: Coordinates,
): boolean {
    const offsetFromCenter = wrapDegrees(lon - (west + east) / 2);
    return lat >= south && lat <= north && Math.abs(offsetFromCenter) <= (east - west) / 2;
}

/** Returns the narrowest bounds around `positions`, which omit the widest longitude gap. */
function getEnclosingBounds(positions: readonly Coordinates[]): Bounds {
    const latitudes = Float64Array.from(positions, ({ lat }) => lat).sort();
    const longitudes = Float64Array.from(positions, ({ lon }) => lon).sort();
    const lastIndex = positions.length - 1;
    let west = longitudes[0];
    let east = longitudes[lastIndex];
    for (let index = 0; index < lastIndex; index += 1) {
        if (longitudes[index] + 360 - longitudes[index + 1] < east - west) {
            west = longitudes[index + 1];
            east = longitudes[index] + 360;
        }
    }
    return [west, latitudes[0], east, latitudes[lastIndex]];
}

/** Returns the closest viewport that shows all `positions`, which must not be empty. */
export function fitPositions(positions: readonly Coordinates[], size: MapSize): Viewport {
    const [west, south, east, north] = getEnclosingBounds(positions);
    const northWest = projectPosition({ lat: north, lon: west });
    const southEast = projectPosition({ lat: south, lon: east });
    const worldSize = Math.min(
        Math.max(1, size.width - FIT_PADDING.width) / (southEast.x - northWest.x),
        Math.max(1, size.height - FIT_PADDING.height) / (southEast.y - northWest.y),
    );
    const zoom = Math.floor(Math.log2(worldSize / TILE_SIZE));
    if (zoom < MIN_ZOOM) {
        // The positions do not fit on one screen, and their centre may show none of them.
        return createViewport(positions[0], MIN_ZOOM);
    }
    const center = unprojectPoint({
        x: (northWest.x + southEast.x) / 2,
        y: (northWest.y + southEast.y) / 2,
    });
    return { lat: center.lat, lon: wrapDegrees(center.lon), zoom: Math.min(zoom, DETAIL_ZOOM) };
}

export function chooseInitialViewport(
    { mapViewport, lastPosition }: Pick<Settings, 'mapViewport' | 'lastPosition'>,
    spots: readonly Coordinates[],
    size: MapSize,
): Viewport {
    if (mapViewport) {
        return mapViewport;
    }
    if (spots.length > 0) {
        return fitPositions(spots, size);
    }
    return lastPosition ? createViewport(lastPosition, DETAIL_ZOOM) : OVERVIEW_VIEWPORT;
}

/** Returns whether `position` is the centre of `viewport`, apart from the map's pixel rounding. */
export function isCenteredOn(viewport: Viewport, position: Coordinates): boolean {
    return containsPosition(getViewportBounds(viewport, { width: 3, height: 3 }), position);
}
