import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
    KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme';
import { useStyles } from './Screen.styles';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
    header?: ReactNode;
    /** Stays at the bottom of the screen, above the keyboard when that is open. */
    footer?: ReactNode;
    footerVariant?: 'surface' | 'plain';
    scrollable?: boolean;
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
    /** When false, the content handles its own margins and, unless scrollable, its bottom inset. */
    padded?: boolean;
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function Screen({
    header,
    footer,
    footerVariant = 'surface',
    scrollable = false,
    scrollRef,
    padded = true,
    contentStyle,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const bottomInset = useBottomInset();
    const [footerHeight, setFooterHeight] = useState(0);
    const [isScrolled, setIsScrolled] = useState(false);
    const bottomPadding = { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) };
    const safeAreaPadding = {
        paddingTop: insets.top + spacing.sm,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    return (
        <View style={[styles.screen, safeAreaPadding]}>
            {header}
            {scrollable && isScrolled && <View style={styles.scrollEdge} />}
            {scrollable ? (
                <KeyboardAwareScrollView
                    ref={scrollRef}
                    tabIndex={0}
                    bottomOffset={spacing.xxl + (footer ? footerHeight : 0)}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="interactive"
                    onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
                    contentContainerStyle={[
                        styles.scrollContent,
                        padded && styles.padded,
                        bottomPadding,
                        contentStyle,
                    ]}
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View
                    style={[styles.content, padded && [styles.padded, bottomPadding], contentStyle]}
                >
                    {children}
                </View>
            )}
            {footer ? (
                <KeyboardStickyView
                    offset={{ opened: bottomInset }}
                    onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    style={[
                        styles.footer,
                        footerVariant === 'surface' && styles.surfaceFooter,
                        { paddingBottom: bottomInset + spacing.md },
                    ]}
                >
                    {footer}
                </KeyboardStickyView>
            ) : null}
        </View>
    );
}
