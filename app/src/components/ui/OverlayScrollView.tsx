import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { styles } from './OverlayScrollView.styles';
import type { StyleProps } from './types';

/** Space kept above the focused input, for its label. */
const LABEL_HEIGHT = 32;

/**
 * Keeps the focused input in view while the keyboard shrinks the overlay.
 * `KeyboardAwareScrollView` does not apply here: it assumes that its own frame stays still.
 */
export function OverlayScrollView({
    children,
    style,
}: StyleProps & { children: ReactNode }): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const viewportHeightRef = useRef(0);

    /** Scrolls the input's label to the top, or its last line to the bottom if both do not fit. */
    const revealFocusedInput = useCallback((): void => {
        if (!contentRef.current || !KeyboardController.isVisible()) {
            return;
        }
        TextInput.State.currentlyFocusedInput()?.measureLayout(
            contentRef.current,
            (_left, top, _width, height) =>
                scrollRef.current?.scrollTo({
                    y: Math.max(0, top - LABEL_HEIGHT, top + height - viewportHeightRef.current),
                }),
        );
    }, []);

    // On Android, React Native's `Keyboard` observes the activity's window and not the `Modal`'s.
    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', revealFocusedInput);
        return () => subscription.remove();
    }, [revealFocusedInput]);

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        viewportHeightRef.current = nativeEvent.layout.height;
    }

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={handleLayout}
            onContentSizeChange={revealFocusedInput}
            style={styles.scrollView}
        >
            <View ref={contentRef} collapsable={false} style={style}>
                {children}
            </View>
        </ScrollView>
    );
}
