import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { clamp } from '../../domain/numbers';
import { durations } from '../../theme';
import { useStyles } from './ProgressBar.styles';
import type { StyleProps } from './types';

const FILL_TIMING = { duration: durations.progress };

interface ProgressBarProps extends StyleProps {
    /** A fraction, clamped to the range 0 to 1. `NaN`, as from 0 / 0, counts as 0. */
    progress: number;
    /** The accessible name. */
    label: string;
    /** `highlight` is for inverse surfaces. */
    variant?: 'secondary' | 'highlight';
}

export function ProgressBar({
    progress,
    label,
    variant = 'secondary',
    style,
}: ProgressBarProps): ReactElement {
    const styles = useStyles();
    const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${percentage}%` as const, FILL_TIMING),
    }));

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={[styles.track, variant === 'highlight' && styles.inverseTrack, style]}
        >
            <Animated.View style={[styles.fill, styles[variant], fillStyle]} />
        </View>
    );
}
