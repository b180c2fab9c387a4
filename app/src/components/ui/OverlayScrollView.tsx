import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { styles } from './OverlayScrollView.styles';
import type { StyleProps } from './types';

/** Space kept above the focused input, for its label. */
const LABEL_HEIGHT = 32;

/**
 * Scrolls the focused input into view after the keyboard has shrunk the overlay.
 * `KeyboardAwareScrollView` does not apply here: it assumes that its own frame stays still.
 */
export function OverlayScrollView({
    children,
    style,
}: StyleProps & { children: ReactNode }): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            if (contentRef.current) {
                TextInput.State.currentlyFocusedInput()?.measureLayout(
                    contentRef.current,
                    (_, top) => scrollRef.current?.scrollTo({ y: Math.max(top - LABEL_HEIGHT, 0) }),
                );
            }
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
        >
            <View ref={contentRef} collapsable={false} style={style}>
                {children}
            </View>
        </ScrollView>
    );
}
