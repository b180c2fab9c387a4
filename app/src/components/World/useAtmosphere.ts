import { useMemo } from 'react';

import { getSeason, type Season } from '../../domain/season';
import { getDaylight, type Daylight } from '../../domain/world/daylight';
import { selectNow } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { selectHemisphere } from '../../store/selectors';
import { selectSettings } from '../../store/settings.slice';

export interface Atmosphere {
    season: Season;
    daylight: Daylight;
}

/** Returns the user's season and light, as the same object until either changes. */
export function useAtmosphere(): Atmosphere {
    const now = useAppSelector(selectNow);
    const hemisphere = useAppSelector(selectHemisphere);
    const position = useAppSelector((state) => selectSettings(state).lastPosition);
    const season = getSeason(new Date(now).getMonth() + 1, hemisphere);
    const { from, to, fraction } = getDaylight(now, position);
    return useMemo(
        () => ({ season, daylight: { from, to, fraction } }),
        [season, from, to, fraction],
    );
}
