import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import type { StyleProps } from './types';

const PIN_PATH =
    'M50 3C29.5 3 14 18.6 14 38.5c0 21.5 21 42.5 32.6 56.4a4.4 4.4 0 0 0 6.8 0C65 81 86 60 86 38.5 86 18.6 70.5 3 50 3Z';
const STEM_PATH = 'M49 78Q43.6 46 56 22';
const LEAF_PATH = 'M0 0C4 -4.3 12.4 -4.3 20 0C12.4 4.3 4 4.3 0 0Z';

const LEAF_TRANSFORMS = [
    'translate(47.3 62.4) rotate(-149)',
    'translate(47.3 62.4) rotate(-33) scale(1.06)',
    'translate(47.7 50.8) rotate(-142.4) scale(1.1)',
    'translate(47.7 50.8) rotate(-26.4) scale(1.165)',
    'translate(49.4 40.3) rotate(-135.3) scale(0.925)',
    'translate(49.4 40.3) rotate(-19.3) scale(0.98)',
    'translate(51.9 31.5) rotate(-128.5) scale(0.7)',
    'translate(51.9 31.5) rotate(-12.5) scale(0.74)',
    'translate(54.7 24.7) rotate(-122.7) scale(0.45)',
    'translate(54.7 24.7) rotate(-6.7) scale(0.475)',
    'translate(55.6 22.8) rotate(-60) scale(0.45 0.535)',
];

interface LogoProps extends StyleProps {
    size?: number;
    pinColor?: string;
    fernColor?: string;
}

export function Logo({ size = 24, pinColor, fernColor, style }: LogoProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const fernFill = fernColor ?? (dark ? colors.onPrimary : colors.inversePrimary);
    return (
        <View aria-hidden style={style}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Path d={PIN_PATH} fill={pinColor ?? colors.primary} />
                <Path
                    d={STEM_PATH}
                    fill="none"
                    stroke={fernFill}
                    strokeWidth={2.4}
                    strokeLinecap="round"
                />
                {LEAF_TRANSFORMS.map((transform) => (
                    <Path key={transform} d={LEAF_PATH} fill={fernFill} transform={transform} />
                ))}
            </Svg>
        </View>
    );
}
