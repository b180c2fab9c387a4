import { getPosition } from 'suncalc';

import type { Coordinates } from '../types';

/** Civil twilight ends at 6° below the horizon, and the golden hour at 6° above it. */
const TWILIGHT_ALTITUDE_DEGREES = 6;

export type SunPhase = 'sunrise' | 'day' | 'sunset' | 'night';

export function getSunPhase(instant: number, { lat, lon }: Coordinates): SunPhase {
    const { altitude, azimuth } = getPosition(new Date(instant), lat, lon);
    if (altitude < -TWILIGHT_ALTITUDE_DEGREES) {
        return 'night';
    }
    if (altitude > TWILIGHT_ALTITUDE_DEGREES) {
        return 'day';
    }
    return azimuth < 180 ? 'sunrise' : 'sunset';
}
