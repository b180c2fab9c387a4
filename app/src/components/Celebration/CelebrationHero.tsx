import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSpring,
} from 'react-native-reanimated';

import type { Achievement } from '../../domain/progress/achievements';
import { AchievementEmblem } from './AchievementEmblem';
import { Confetti } from './Confetti';
import { Rays } from './Rays';
import { useStyles } from './styles';

const INITIAL_SCALE = 0.6;
const SPRING_CONFIG = { damping: 11, stiffness: 160, mass: 1 };

interface CelebrationHeroProps {
    achievement: Achievement;
    size: number;
}

export function CelebrationHero({ achievement, size }: CelebrationHeroProps): ReactElement {
    const styles = useStyles();
    const isMotionReduced = useReducedMotion();
    const scale = useSharedValue(isMotionReduced ? 1 : INITIAL_SCALE);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        scale.set(withSpring(1, SPRING_CONFIG));
    }, [scale]);

    return (
        <View aria-hidden style={styles.hero}>
            <Rays />
            {!isMotionReduced && <Confetti emblemSize={size} />}
            <Animated.View style={scaleStyle}>
                <AchievementEmblem achievement={achievement} size={size} />
            </Animated.View>
        </View>
    );
}
