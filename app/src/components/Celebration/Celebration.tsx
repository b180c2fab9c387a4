import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Achievement } from '../../domain/progress/achievements';
import { useDependencies } from '../../providers/DependenciesProvider';
import { durations, useAppTheme } from '../../theme';
import { Button, Text, useBackButton, useIsShortScreen, useSnackbarDeferral } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { AchievementList } from './AchievementList';
import { describeCelebration } from './achievementText';
import { CelebrationHero } from './CelebrationHero';
import { CollectionProgress } from './CollectionProgress';
import { useStyles } from './styles';

const ENTER_ANIMATION = FadeIn.duration(durations.enter).reduceMotion(ReduceMotion.Never);
const SINGLE_EMBLEM_SIZE = 200;
const SUMMARY_EMBLEM_SIZE = 140;
const SHORT_SCREEN_SCALE = 0.55;

interface CelebrationProps {
    /** Not empty. */
    achievements: readonly Achievement[];
    onDismiss: () => void;
}

export function Celebration({ achievements, onDismiss }: CelebrationProps): ReactElement {
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const navigation = useNavigation();
    const styles = useStyles();
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isShortScreen = useIsShortScreen();
    const { overline, title, message } = describeCelebration(t, achievements);
    const label = `${overline}: ${title}`;
    const isSummary = achievements.length > 1;
    const kinds = achievements.map((achievement) => achievement.kind);
    const heroScale = isShortScreen ? SHORT_SCREEN_SCALE : 1;

    useAnnouncement(label);
    useSnackbarDeferral();
    useBackButton(onDismiss);

    useEffect(() => {
        Keyboard.dismiss();
        haptics.playEffect('success');
    }, [haptics]);

    function openWorld(): void {
        onDismiss();
        navigation.navigate('Home', { screen: 'World' }, { pop: true });
    }

    function openTrophies(): void {
        onDismiss();
        navigation.navigate('Trophies', undefined, { pop: true });
    }

    return (
        <Animated.View
            testID="celebration"
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            entering={ENTER_ANIMATION}
            style={styles.overlay}
        >
            <StatusBar style="light" />
            <ScrollView
                tabIndex={0}
                contentContainerStyle={[
                    styles.content,
                    { paddingTop: insets.top + 2 * spacing.xxl * heroScale },
                ]}
            >
                <CelebrationHero
                    achievement={achievements[0]}
                    size={(isSummary ? SUMMARY_EMBLEM_SIZE : SINGLE_EMBLEM_SIZE) * heroScale}
                />
                <View style={styles.heading}>
                    <Text variant="subtitle" color="highlight" align="center">
                        {overline}
                    </Text>
                    <Text role="heading" variant="display" color="onInverseSurface" align="center">
                        {title}
                    </Text>
                    {message !== null && (
                        <Text variant="bodyLarge" color="onInverseSurface" align="center">
                            {message}
                        </Text>
                    )}
                </View>
                {isSummary && <AchievementList achievements={achievements} />}
                {!isSummary && kinds.includes('trophy') && <CollectionProgress />}
            </ScrollView>
            <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
                <Button variant="highlight" label={t('common.continue')} onPress={onDismiss} />
                {kinds.includes('worldTier') ? (
                    <Button
                        variant="inverseText"
                        label={t('trophies.celebration.seeWorld')}
                        onPress={openWorld}
                    />
                ) : (
                    kinds.includes('trophy') && (
                        <Button
                            variant="inverseText"
                            label={t('trophies.celebration.seeTrophies')}
                            onPress={openTrophies}
                        />
                    )
                )}
            </View>
        </Animated.View>
    );
}
