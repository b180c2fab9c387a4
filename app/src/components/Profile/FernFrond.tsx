import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import type { StyleProps } from '../ui';

const LEAFLET_PATH = 'M0 0C8 -4.6 26 -4.6 40 0C26 4.6 8 4.6 0 0Z';
const LEAFLET_PAIR_COUNT = 14;
/** Start, control and end coordinates of the stem, a quadratic Bézier curve. */
const STEM_X = [150, 112, 8] as const;
const STEM_Y = [112, 28, 16] as const;
const STEM_PATH = `M${STEM_X[0]} ${STEM_Y[0]}Q${STEM_X[1]} ${STEM_Y[1]} ${STEM_X[2]} ${STEM_Y[2]}`;

function evaluateBezier(
    [start, control, end]: readonly number[],
    fraction: number,
): { value: number; slope: number } {
    const first = start + (control - start) * fraction;
    const second = control + (end - control) * fraction;
    return { value: first + (second - first) * fraction, slope: second - first };
}

const LEAFLET_TRANSFORMS = Array.from({ length: LEAFLET_PAIR_COUNT }, (_, index) => {
    const fraction = ((index + 1) / (LEAFLET_PAIR_COUNT + 1)) ** 0.85;
    const x = evaluateBezier(STEM_X, fraction);
    const y = evaluateBezier(STEM_Y, fraction);
    const stemDegrees = (Math.atan2(y.slope, x.slope) * 180) / Math.PI;
    return [-58, 58].map(
        (offsetDegrees) =>
            `translate(${x.value} ${y.value}) rotate(${stemDegrees + offsetDegrees}) scale(${1.15 - fraction})`,
    );
}).flat();

export function FernFrond({ style }: StyleProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={style}>
            <Svg width={150} height={104} viewBox="0 0 150 104">
                <Path d={STEM_PATH} fill="none" stroke={colors.inversePrimary} strokeWidth={1.5} />
                {LEAFLET_TRANSFORMS.map((transform) => (
                    <Path
                        key={transform}
                        d={LEAFLET_PATH}
                        fill={colors.inversePrimary}
                        transform={transform}
                    />
                ))}
            </Svg>
        </View>
    );
}
