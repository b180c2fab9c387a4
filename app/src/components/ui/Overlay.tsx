import {
    createContext,
    memo,
    type ReactElement,
    type ReactNode,
    useContext,
    useEffect,
} from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations } from '../../theme';
import { useStyles } from './Overlay.styles';
import { useOverlayPresence } from './useOverlayPresence';

interface OverlayProps {
    visible: boolean;
    /** Called for the scrim, the Android back button and the screen reader's escape gesture. */
    onClose: () => void;
    /** The accessible name. */
    label: string;
    placement: 'bottom' | 'center';
    children: ReactNode;
}

const ParentVisibilityContext = createContext(true);

/** Keeps the last visible children during the exit animation, when the caller's data may be gone. */
const RetainedContent = memo(
    function RetainedContent({ children }: Pick<OverlayProps, 'visible' | 'children'>): ReactNode {
        return children;
    },
    (_, nextProps) => !nextProps.visible,
);

function OverlayModal({
    visible,
    onClose,
    label,
    placement,
    children,
}: OverlayProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height } = useSafeAreaFrame();
    const progress = useSharedValue(0);

    useEffect(() => {
        const duration = visible ? durations.enter : durations.exit;
        progress.set(withTiming(visible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
    }, [visible, progress]);

    const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const transitionStyle = useAnimatedStyle(() =>
        placement === 'bottom'
            ? { transform: [{ translateY: (1 - progress.get()) * height }] }
            : { opacity: progress.get() },
    );

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={[styles.fill, !visible && styles.closing]}>
                <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        onPress={onClose}
                        style={StyleSheet.absoluteFill}
                    />
                </Animated.View>
                <KeyboardAvoidingView
                    behavior="padding"
                    keyboardVerticalOffset={-insets.bottom}
                    style={[styles.layer, { paddingTop: insets.top }]}
                >
                    <Animated.View
                        onAccessibilityEscape={onClose}
                        style={[styles.layer, styles[placement], transitionStyle]}
                    >
                        <RetainedContent visible={visible}>{children}</RetainedContent>
                    </Animated.View>
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}

/** The modal layer under `BottomSheet` and `Dialog`. */
export function Overlay(props: OverlayProps): ReactElement | null {
    const isParentVisible = useContext(ParentVisibilityContext);
    const isMounted = useOverlayPresence(props.visible);

    useEffect(() => {
        if (props.visible) {
            Keyboard.dismiss();
        }
    }, [props.visible]);

    // A nested overlay unmounts before its parent. If both are dismissed at once, iOS keeps one.
    if (!isMounted || !isParentVisible) {
        return null;
    }
    return (
        <ParentVisibilityContext value={props.visible}>
            <OverlayModal {...props} />
        </ParentVisibilityContext>
    );
}
