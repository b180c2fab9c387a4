import { type ReactElement, useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

import { CODE_LENGTH } from '../../domain/backup/account';
import { Text } from '../ui';
import { useStyles } from './styles';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 60;

interface CodeInputProps {
    label: string;
    code: string;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
}

/** Draws one cell per digit below a single input, so pasting, autofill and screen readers work. */
export function CodeInput({ label, code, isInvalid, onChangeText }: CodeInputProps): ReactElement {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const shakeOffset = useSharedValue(0);
    const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

    useEffect(() => {
        if (isInvalid) {
            // Reanimated skips the animation when the system asks for reduced motion.
            const steps = SHAKE_OFFSETS.map((offset) =>
                withTiming(offset, { duration: SHAKE_STEP_MS }),
            );
            shakeOffset.set(withSequence(...steps));
        }
    }, [isInvalid, shakeOffset]);

    return (
        <View>
            <Animated.View aria-hidden style={[styles.cells, shakeStyle]}>
                {Array.from({ length: CODE_LENGTH }, (_, index) => {
                    const isActive = isFocused && index === code.length;
                    return (
                        <View
                            key={index}
                            style={[
                                styles.cell,
                                isActive && styles.activeCell,
                                isInvalid && styles.invalidCell,
                            ]}
                        >
                            {isActive ? (
                                <View style={styles.caret} />
                            ) : (
                                <Text variant="headline">{code[index]}</Text>
                            )}
                        </View>
                    );
                })}
            </Animated.View>
            <TextInput
                autoFocus
                caretHidden
                aria-label={label}
                value={code}
                selection={{ start: code.length, end: code.length }}
                inputMode="numeric"
                autoComplete="one-time-code"
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.hiddenInput}
            />
        </View>
    );
}
