import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { unwrapDegrees } from '../../domain/angles';
import { durations, useAppTheme } from '../../theme';
import { Icon } from '../ui';
import { CompassRose, DIAL_VIEW_BOX } from './CompassRose';
import { useStyles } from './styles';

const MAX_DIAL_SIZE = 320;

interface CompassDialProps {
    label: string;
    headingDegrees: number;
    bearingDegrees: number;
    /** Replaces the arrow with a check mark. */
    hasArrived: boolean;
}

/** Turns to `degrees` the short way round, which also smooths the sensor's noise. */
function RotatingLayer({
    degrees,
    children,
}: {
    degrees: number;
    children: ReactNode;
}): ReactElement {
    const styles = useStyles();
    const rotation = useSharedValue(degrees);
    const rotationStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: `${rotation.get()}deg` }],
    }));

    useEffect(() => {
        const timing = { duration: durations.enter, easing: Easing.out(Easing.quad) };
        rotation.set(withTiming(unwrapDegrees(degrees, rotation.get()), timing));
    }, [degrees, rotation]);

    return <Animated.View style={[styles.dialLayer, rotationStyle]}>{children}</Animated.View>;
}

export function CompassDial({
    label,
    headingDegrees,
    bearingDegrees,
    hasArrived,
}: CompassDialProps): ReactElement {
    const styles = useStyles();
    const { colors } = useAppTheme();
    const frame = useSafeAreaFrame();
    const size = Math.min(MAX_DIAL_SIZE, frame.width * 0.8, frame.height * 0.36);

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.dial, { width: size, height: size }]}
        >
            <RotatingLayer degrees={-headingDegrees}>
                <CompassRose />
            </RotatingLayer>
            {hasArrived ? (
                <View style={styles.dialLayer}>
                    <Icon name="map-marker-check" size={size * 0.36} color="highlight" />
                </View>
            ) : (
                <RotatingLayer degrees={bearingDegrees - headingDegrees}>
                    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
                        <Circle
                            cy={-136}
                            r={8}
                            fill={colors.highlight}
                            stroke={colors.inverseSurface}
                            strokeWidth={4}
                        />
                        <Path
                            d="M0-68 42 48 0 26-42 48Z"
                            fill={colors.highlight}
                            stroke={colors.highlight}
                            strokeWidth={10}
                            strokeLinejoin="round"
                        />
                        <Path
                            d="M0-80H12L56 60 0 36Z"
                            fill={colors.inverseSurfaceVariant}
                            opacity={0.16}
                        />
                    </Svg>
                </RotatingLayer>
            )}
        </View>
    );
}
