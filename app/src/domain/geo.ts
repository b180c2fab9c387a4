import type { Coordinates } from './types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function isValidPosition({ lat, lon }: Coordinates): boolean {
    return Math.abs(lat) <= MAX_LATITUDE && Math.abs(lon) <= MAX_LONGITUDE;
}

/** Returns the great-circle distance in metres, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
    const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
    const cosineProduct =
        Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = latitudeTerm * latitudeTerm + cosineProduct * longitudeTerm * longitudeTerm;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing in degrees clockwise from north, in [0, 360). */
export function calculateBearingDegrees(from: Coordinates, to: Coordinates): number {
    const fromLatitude = from.lat * RADIANS_PER_DEGREE;
    const toLatitude = to.lat * RADIANS_PER_DEGREE;
    const longitudeDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
    const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
    const north =
        Math.cos(fromLatitude) * Math.sin(toLatitude) -
        Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
    return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
