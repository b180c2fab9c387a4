import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';
import type { StyleProps } from './types';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps
    extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'>, StyleProps {
    children?: ReactNode;
}

/** A pressable that shrinks and dims while pressed. With reduced motion it only dims. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
    const scaleReduction = useReducedMotion() ? 0 : 0.03;
    const pressProgress = useSharedValue(0);
    const pressStyle = useAnimatedStyle(() => ({
        opacity: 1 - 0.15 * pressProgress.get(),
        transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
    }));

    return (
        <AnimatedPressable
            role="button"
            onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.press }))}
            onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.press }))}
            style={[style, pressStyle]}
            {...pressableProps}
        />
    );
}
