import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateLevelProgress } from '../../domain/progress/level';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { useAppTheme } from '../../theme';
import { Card, Logo, ProgressBar, Text } from '../ui';
import { FernFrond } from './FernFrond';
import { useStyles } from './LevelCard.styles';
import { StreakRow } from './StreakRow';

export function LevelCard({
    progress: { xp, level, streak },
}: {
    progress: ProgressSummary;
}): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const styles = useStyles();
    const { remainingXp, fraction } = calculateLevelProgress(xp);
    const nextLevel = level + 1;

    return (
        <Card variant="inverse" padded={false}>
            <View style={styles.level}>
                <FernFrond style={styles.frond} />
                <View style={styles.identity}>
                    <View style={styles.avatar}>
                        <Logo
                            size={36}
                            pinColor={colors.onHighlight}
                            fernColor={colors.highlight}
                        />
                    </View>
                    <View style={styles.shrinkingText}>
                        <Text variant="headline" color="onInverseSurface">
                            {t('profile.level', { level })}
                        </Text>
                        <Text variant="caption" color="inversePrimary">
                            {t('profile.xpSummary', { xp, remainingXp, nextLevel })}
                        </Text>
                    </View>
                </View>
                <ProgressBar
                    variant="highlight"
                    progress={fraction}
                    label={t('profile.levelProgress', { nextLevel })}
                />
            </View>
            <StreakRow streak={streak} />
        </Card>
    );
}
