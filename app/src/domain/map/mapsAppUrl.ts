import type { Coordinates } from '../types';

/** Returns a link that opens `position`, and nothing else about the spot, in the maps app. */
export function getMapsAppUrl({ lat, lon }: Coordinates, platform: string): string {
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    return platform === 'ios'
        ? `maps://?ll=${position}&q=${position}`
        : `geo:${position}?q=${position}`;
}
