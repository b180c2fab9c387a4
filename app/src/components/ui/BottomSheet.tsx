import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, useAppTheme } from '../../theme';
import { useStyles } from './BottomSheet.styles';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { Text } from './Text';

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

interface BottomSheetProps {
    visible: boolean;
    /** A request to close. The sheet stays open until `visible` becomes false. */
    onClose: () => void;
    title: string;
    footer?: ReactNode;
    /** Pass false when the content scrolls by itself. */
    scrollable?: boolean;
    children: ReactNode;
}

function SheetPanel({
    onClose,
    title,
    footer,
    scrollable = true,
    children,
}: Omit<BottomSheetProps, 'visible'>): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const safeAreaPadding = { paddingBottom: insets.bottom + spacing.md };
    const contentStyle = [styles.content, !footer && safeAreaPadding];
    const dragOffset = useSharedValue(0);
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(10)
        .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
        .onEnd((event) => {
            dragOffset.set(withTiming(0, { duration: durations.enter }));
            if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
                onClose();
            }
        });

    return (
        <Animated.View style={[styles.sheet, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                    <View style={styles.handle} />
                    <View style={styles.header}>
                        <Text role="heading" variant="headline" style={styles.title}>
                            {title}
                        </Text>
                        <IconButton
                            icon="close"
                            label={t('common.close')}
                            variant="muted"
                            size="small"
                            onPress={onClose}
                        />
                    </View>
                </View>
            </GestureDetector>
            {scrollable ? (
                <OverlayScrollView style={contentStyle}>{children}</OverlayScrollView>
            ) : (
                <View style={[contentStyle, styles.staticContent]}>{children}</View>
            )}
            {footer ? <View style={[styles.footer, safeAreaPadding]}>{footer}</View> : null}
        </Animated.View>
    );
}

export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactElement {
    return (
        <Overlay
            visible={visible}
            onClose={panelProps.onClose}
            label={panelProps.title}
            placement="bottom"
        >
            <SheetPanel {...panelProps} />
        </Overlay>
    );
}
