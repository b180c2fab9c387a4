import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import { useStyles } from './styles';

const RADIUS = 300;
const RAY_COUNT = 18;

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
    const [start, end] = [index - 0.25, index + 0.25].map((position) => {
        const angle = (position / RAY_COUNT) * 2 * Math.PI;
        return `${(RADIUS * Math.sin(angle)).toFixed(1)} ${(RADIUS * Math.cos(angle)).toFixed(1)}`;
    });
    return `M0 0L${start}L${end}Z`;
}).join('');

export function Rays(): ReactElement {
    const styles = useStyles();
    const { colors } = useAppTheme();
    const gradientId = useId();
    const diameter = 2 * RADIUS;
    return (
        <View style={styles.centeredLayer}>
            <View>
                <Svg
                    width={diameter}
                    height={diameter}
                    viewBox={`${-RADIUS} ${-RADIUS} ${diameter} ${diameter}`}
                >
                    <Defs>
                        <RadialGradient
                            id={gradientId}
                            gradientUnits="userSpaceOnUse"
                            cx={0}
                            cy={0}
                            r={RADIUS}
                        >
                            <Stop offset={0} stopColor={colors.highlight} stopOpacity={0.4} />
                            <Stop offset={0.55} stopColor={colors.highlight} stopOpacity={0.1} />
                            <Stop offset={1} stopColor={colors.highlight} stopOpacity={0} />
                        </RadialGradient>
                    </Defs>
                    <Circle r={RADIUS} fill={`url(#${gradientId})`} opacity={0.3} />
                    <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
                </Svg>
            </View>
        </View>
    );
}
