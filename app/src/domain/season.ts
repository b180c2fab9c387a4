import type { Coordinates, SpotSummary } from './types';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
export type Season = (typeof SEASONS)[number];
export type Hemisphere = 'north' | 'south';

export function getHemisphere(lat: number): Hemisphere {
    return lat >= 0 ? 'north' : 'south';
}

/** Uses the last known position, else the newest spot, else the northern hemisphere. */
export function getUserHemisphere(
    lastPosition: Coordinates | null,
    newestSpot: Pick<SpotSummary, 'lat'> | undefined,
): Hemisphere {
    return getHemisphere((lastPosition ?? newestSpot)?.lat ?? 0);
}

/** Returns the northern month (1–12) that has the same season as `month` in `hemisphere`. */
export function toNorthernMonth(month: number, hemisphere: Hemisphere): number {
    return hemisphere === 'north' ? month : ((month + 5) % 12) + 1;
}

/** Returns the meteorological season of `month` (1–12). Northern winter is December to February. */
export function getSeason(month: number, hemisphere: Hemisphere): Season {
    return SEASONS[Math.floor((toNorthernMonth(month, hemisphere) % 12) / 3)];
}
