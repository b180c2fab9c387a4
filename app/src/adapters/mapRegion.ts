import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

import { wrapDegrees } from '../domain/angles';
import { getWorldSize, projectPosition, TILE_SIZE, unprojectPoint } from '../domain/map/mercator';
import type { MapSize, Viewport } from '../domain/map/viewport';
import type { Coordinates } from '../domain/types';

/** Both platforms fit a region into the view, so in a flat region only the width sets the zoom. */
const REGION_ASPECT_RATIO = 100;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
    return { latitude: lat, longitude: lon };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
    return { lat: latitude, lon: longitude };
}

export function toRegion({ lat, lon, zoom }: Viewport, { width }: MapSize): Region {
    // A span of 360° or more is invalid on both platforms.
    const longitudeDelta = Math.min(359, (360 * width) / getWorldSize(zoom));
    return {
        latitude: lat,
        longitude: lon,
        latitudeDelta: longitudeDelta / REGION_ASPECT_RATIO,
        longitudeDelta,
    };
}

/** Android reports the mean of the edge latitudes, which is not the centre of a Mercator view. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
    if (Platform.OS === 'ios') {
        return latitude;
    }
    const top = projectPosition({ lat: latitude + latitudeDelta / 2, lon: 0 });
    const bottom = projectPosition({ lat: latitude - latitudeDelta / 2, lon: 0 });
    return unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 }).lat;
}

export function toViewport(region: Region, { width }: MapSize): Viewport {
    // Android reports east minus west, which is negative across the antimeridian.
    const longitudeSpan =
        region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
    return {
        lat: getCenterLatitude(region),
        lon: wrapDegrees(region.longitude),
        zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeSpan)),
    };
}
