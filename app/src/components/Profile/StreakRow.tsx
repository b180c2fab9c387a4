import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Streak } from '../../domain/streak';
import { Icon, Text } from '../ui';
import { useStyles } from './LevelCard.styles';

export function StreakRow({
    streak: { status, weekCount, recentWeeks },
}: {
    streak: Streak;
}): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const isActive = status === 'extended' || status === 'pending';
    const weeksLabel = t('profile.streak.recentWeeks', {
        activeCount: recentWeeks.filter(Boolean).length,
        totalCount: recentWeeks.length,
    });

    return (
        <View style={styles.streak}>
            <View style={styles.streakRow}>
                <View style={styles.streakTitle}>
                    <Icon name="fire" size={22} color={isActive ? 'inverseAccent' : 'outline'} />
                    <Text variant="label" color="onInverseSurface" style={styles.shrinkingText}>
                        {isActive
                            ? t('profile.streak.weekCount', { count: weekCount })
                            : t(`profile.streak.${status}`)}
                    </Text>
                </View>
                <View accessible role="img" aria-label={weeksLabel} style={styles.weeks}>
                    {recentWeeks.map((hasVisit, index) => {
                        const emptyStyle =
                            index === recentWeeks.length - 1
                                ? styles.currentWeek
                                : styles.missedWeek;
                        return (
                            <View
                                key={index}
                                style={[styles.week, hasVisit ? styles.visitedWeek : emptyStyle]}
                            >
                                {hasVisit && (
                                    <Icon name="check-bold" size={12} color="onHighlight" />
                                )}
                            </View>
                        );
                    })}
                </View>
            </View>
            {status !== 'extended' && (
                <Text variant="caption" color="inversePrimary">
                    {t(`profile.streak.hints.${status}`)}
                </Text>
            )}
        </View>
    );
}
