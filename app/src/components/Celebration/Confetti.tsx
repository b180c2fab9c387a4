import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    Easing,
    interpolate,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { createRandomGenerator } from '../../domain/random';
import { useAppTheme } from '../../theme';
import { useStyles } from './styles';

const DURATION_MS = 1600;
const PARTICLE_COUNT = 36;
const PARTICLE_COLORS = ['highlight', 'inversePrimary', 'inverseAccent'] as const;

const getRandomFraction = createRandomGenerator(7);
/** Final positions, in multiples of the emblem's size. Particles are spread over its upper side. */
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
    const angle = ((index + getRandomFraction()) / PARTICLE_COUNT - 0.5) * 1.35 * Math.PI;
    const distance = 0.62 + getRandomFraction() * 0.45;
    return {
        x: Math.sin(angle) * Math.min(distance, 0.88),
        y: -Math.cos(angle) * distance,
        size: 5 + getRandomFraction() * 8,
        rotationDegrees: (getRandomFraction() - 0.5) * 1080,
        color: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
    };
});

interface ParticleProps {
    particle: (typeof PARTICLES)[number];
    emblemSize: number;
    progress: SharedValue<number>;
}

function Particle({
    particle: { x, y, size, rotationDegrees, color },
    emblemSize,
    progress,
}: ParticleProps): ReactElement {
    const styles = useStyles();
    const { colors } = useAppTheme();
    const motionStyle = useAnimatedStyle(() => ({
        opacity: interpolate(progress.get(), [0, 0.4, 1], [0, 1, 1]),
        transform: [
            { translateX: x * emblemSize * progress.get() },
            { translateY: y * emblemSize * progress.get() },
            { rotate: `${rotationDegrees * progress.get()}deg` },
        ],
    }));
    const shapeStyle = {
        width: size,
        height: size,
        borderTopLeftRadius: size,
        borderBottomRightRadius: size,
        backgroundColor: colors[color],
    };
    return <Animated.View style={[styles.particle, shapeStyle, motionStyle]} />;
}

export function Confetti({ emblemSize }: Pick<ParticleProps, 'emblemSize'>): ReactElement {
    const styles = useStyles();
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
    }, [progress]);

    return (
        <View style={styles.centeredLayer}>
            {PARTICLES.map((particle, index) => (
                <Particle
                    key={index}
                    particle={particle}
                    emblemSize={emblemSize}
                    progress={progress}
                />
            ))}
        </View>
    );
}
