import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getDominantPhase } from '../../domain/world/daylight';
import { SKY_STOPS, getLightingPreset } from '../../scene/appearance/lightingPresets';
import type { Atmosphere } from './useAtmosphere';

/** The scene's sky without GL, shown until the first frame is drawn. */
export function SkyGradient({ atmosphere }: { atmosphere: Atmosphere }): ReactElement {
    const { sky } = getLightingPreset(getDominantPhase(atmosphere.daylight), atmosphere.season);
    const [first, second, ...rest] = sky.map((color) => `#${color.toString(16).padStart(6, '0')}`);
    return (
        <LinearGradient
            colors={[first, second, ...rest]}
            locations={SKY_STOPS}
            style={StyleSheet.absoluteFill}
        />
    );
}
