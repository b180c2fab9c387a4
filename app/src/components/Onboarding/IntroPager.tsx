import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, PageIndicator, Text, useIsShortScreen } from '../ui';
import { DiscoveryIllustration, JournalIllustration, WorldIllustration } from './Illustrations';
import { useStyles } from './IntroPager.styles';
import { usePagerGesture } from './usePagerGesture';

export const INTRO_PANELS = [
    { key: 'journal', Illustration: JournalIllustration, statusBarStyle: 'light' },
    { key: 'discovery', Illustration: DiscoveryIllustration, statusBarStyle: 'dark' },
    { key: 'world', Illustration: WorldIllustration, statusBarStyle: 'dark' },
] as const;

interface IntroPagerProps {
    panelIndex: number;
    /** Receives `INTRO_PANELS.length` when the introduction is finished or skipped. */
    onChangeIndex: (index: number) => void;
}

export function IntroPager({ panelIndex, onChangeIndex }: IntroPagerProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { width } = useSafeAreaFrame();
    const [illustrationHeight, setIllustrationHeight] = useState(0);
    const pageCount = INTRO_PANELS.length;
    const { gesture, position } = usePagerGesture({
        pageIndex: panelIndex,
        pageCount,
        pageWidth: width,
        onChangeIndex,
    });
    const translationStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: -position.get() * width }],
    }));
    const trackStyle = [styles.track, { width: width * pageCount }, translationStyle];
    const isLastPanel = panelIndex === pageCount - 1;
    const isCompact = useIsShortScreen();

    return (
        <GestureDetector gesture={gesture}>
            <View style={styles.screen}>
                <StatusBar style={INTRO_PANELS[panelIndex].statusBarStyle} />
                <Animated.View
                    aria-hidden
                    onLayout={(event) => setIllustrationHeight(event.nativeEvent.layout.height)}
                    style={[styles.illustrations, trackStyle]}
                >
                    {INTRO_PANELS.map(({ key, Illustration }) => (
                        <View key={key} style={styles.illustration}>
                            {illustrationHeight > 0 && (
                                <Illustration width={width} height={illustrationHeight} />
                            )}
                        </View>
                    ))}
                </Animated.View>
                {!isLastPanel && (
                    <Chip
                        label={t('common.skip')}
                        variant="floating"
                        onPress={() => onChangeIndex(pageCount)}
                        style={[styles.skipButton, { marginTop: insets.top }]}
                    />
                )}
                <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
                    <PageIndicator
                        count={pageCount}
                        activeIndex={panelIndex}
                        style={styles.indicator}
                    />
                    <ScrollView
                        tabIndex={0}
                        alwaysBounceVertical={false}
                        style={styles.textScroller}
                    >
                        <Animated.View style={trackStyle}>
                            {INTRO_PANELS.map(({ key }, index) => (
                                <View
                                    key={key}
                                    aria-hidden={index !== panelIndex}
                                    style={styles.texts}
                                >
                                    <Text
                                        role="heading"
                                        variant={isCompact ? 'headline' : 'display'}
                                    >
                                        {t(`onboarding.${key}.title`)}
                                    </Text>
                                    <Text
                                        variant={isCompact ? 'body' : 'bodyLarge'}
                                        color="textSecondary"
                                    >
                                        {t(`onboarding.${key}.message`)}
                                    </Text>
                                </View>
                            ))}
                        </Animated.View>
                    </ScrollView>
                    <Button
                        label={t(isLastPanel ? 'onboarding.getStarted' : 'common.next')}
                        onPress={() => onChangeIndex(panelIndex + 1)}
                        style={styles.nextButton}
                    />
                </View>
            </View>
        </GestureDetector>
    );
}
