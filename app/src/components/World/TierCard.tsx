import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TierProgress } from '../../domain/progress/worldTier';
import { WORLD_TIERS, type WorldTier } from '../../domain/types';
import { Card, Icon, IconTile, Text, type IconName } from '../ui';
import { useStyles } from './TierCard.styles';
import { TierSegments } from './TierSegments';

const TIER_ICONS: Record<WorldTier, IconName> = {
    1: 'map-marker',
    2: 'island',
    3: 'summit',
    4: 'forest',
    5: 'image-filter-hdr',
    6: 'creation',
};

function TierHint({ progress }: { progress: TierProgress }): ReactElement {
    const { t } = useTranslation();
    const { tier, earnedTier, nextTier, nextTierVisitDayCount, visitDayCount, isNextTierLocked } =
        progress;
    if (nextTier === null || nextTierVisitDayCount === null) {
        return <>{t('world.finalTier')}</>;
    }
    const components = { name: <Text variant="label" color="link" /> };
    if (earnedTier > tier) {
        return (
            <Trans
                i18nKey="world.earnedTierLocked"
                values={{ name: t(`world.tierNames.${earnedTier}`) }}
                components={components}
            />
        );
    }
    return (
        <Trans
            i18nKey={isNextTierLocked ? 'world.nextTierLocked' : 'world.nextTier'}
            count={nextTierVisitDayCount - visitDayCount}
            values={{ name: t(`world.tierNames.${nextTier}`) }}
            components={components}
        />
    );
}

interface TierCardProps {
    progress: TierProgress;
    onUnlock: () => void;
}

/** The card is a button that leads to Premium while the next tier is locked. */
export function TierCard({ progress, onUnlock }: TierCardProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { tier, visitDayCount, nextTierVisitDayCount, isNextTierLocked } = progress;
    const position = t('world.tierPosition', { tier, tierCount: WORLD_TIERS.length });
    const name = t(`world.tierNames.${tier}`);
    const hasGoal = nextTierVisitDayCount !== null && visitDayCount < nextTierVisitDayCount;

    return (
        <Card style={styles.card} onPress={isNextTierLocked ? onUnlock : undefined}>
            <View style={styles.row}>
                <IconTile variant="highlight" icon={TIER_ICONS[tier]} size={44} />
                <View
                    accessible
                    aria-label={`${position}, ${name}. ${t('world.daysOutdoors')}: ${visitDayCount}`}
                    role="group"
                    style={styles.fill}
                >
                    <View style={styles.row}>
                        <Text variant="caption" color="textSecondary" style={styles.fill}>
                            {position}
                        </Text>
                        <Text
                            variant="caption"
                            color="textSecondary"
                            align="right"
                            style={styles.dayCaption}
                        >
                            {t('world.daysOutdoors')}
                        </Text>
                    </View>
                    <View style={styles.row}>
                        <Text variant="title" style={styles.fill}>
                            {name}
                        </Text>
                        <Text variant="title">
                            {visitDayCount}
                            {hasGoal && (
                                <Text
                                    variant="caption"
                                    color="textSecondary"
                                >{` / ${nextTierVisitDayCount}`}</Text>
                            )}
                        </Text>
                    </View>
                </View>
            </View>
            <TierSegments progress={progress} />
            <View style={styles.row}>
                <Text variant="caption" color="textSecondary" style={styles.fill}>
                    <TierHint progress={progress} />
                </Text>
                {isNextTierLocked && <Icon name="chevron-right" color="textSecondary" />}
            </View>
        </Card>
    );
}
