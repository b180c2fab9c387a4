import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    CHALLENGE_ICONS,
    CHALLENGE_XP,
    type ChallengeStatus,
} from '../../domain/progress/challenges';
import { capitalizeFirstLetter } from '../../locales/capitalization';
import { useFormatters } from '../../locales/useFormatters';
import { ProgressCount } from '../Trophies/ProgressCount';
import { IconTile, PremiumBadge, PressableScale, ProgressBar, Text } from '../ui';
import { useStyles } from './styles';

export function ChallengeItem({ challenge }: { challenge: ChallengeStatus }): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const navigation = useNavigation();
    const styles = useStyles();
    const { period, ruleKey, target, progress, requiresPremium } = challenge;
    const isCompleted = challenge.completedAt !== null;
    const title = t(`challenges.rules.${ruleKey}`, { count: target });
    const periodNames = {
        week: t('challenges.thisWeek'),
        month: formatDate(challenge.periodStart, 'month'),
        season: t(`challenges.seasons.${challenge.season}`),
    };
    const status = isCompleted
        ? t('challenges.completed')
        : t('challenges.daysLeft', { count: challenge.remainingDayCount });
    const subtitle = `${capitalizeFirstLetter(periodNames[period])} · ${status}`;

    if (requiresPremium) {
        return (
            <PressableScale
                onPress={() => navigation.navigate('Premium', { reason: 'challenges' })}
                style={styles.challenge}
            >
                <IconTile icon={CHALLENGE_ICONS[ruleKey]} variant="muted" />
                <View style={styles.lockedChallengeBody}>
                    <View style={styles.lockedChallengeText}>
                        <Text variant="label">{title}</Text>
                        <Text variant="caption" color="textSecondary">
                            {subtitle}
                        </Text>
                    </View>
                    <View>
                        <PremiumBadge />
                    </View>
                </View>
            </PressableScale>
        );
    }
    return (
        <View style={styles.challenge}>
            <IconTile
                icon={isCompleted ? 'check-bold' : CHALLENGE_ICONS[ruleKey]}
                variant={isCompleted ? 'highlight' : 'tonal'}
            />
            <View style={styles.flexible}>
                <View style={styles.challengeRow}>
                    <Text variant="label" style={styles.flexible}>
                        {title}
                    </Text>
                    <Text variant="label" color="link">
                        {t('common.xpGain', { xp: CHALLENGE_XP[period] })}
                    </Text>
                </View>
                <View style={styles.challengeRow}>
                    <Text variant="caption" color="textSecondary" style={styles.flexible}>
                        {subtitle}
                    </Text>
                    <ProgressCount progress={progress} target={target} />
                </View>
                <ProgressBar
                    progress={progress / target}
                    label={title}
                    style={styles.challengeBar}
                />
            </View>
        </View>
    );
}
