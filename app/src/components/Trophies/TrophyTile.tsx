import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrophyId, TrophyStatus } from '../../domain/progress/trophies';
import { Card, Icon, PressableScale, Text } from '../ui';
import { Medal } from './Medal';
import { ProgressCount } from './ProgressCount';
import { useStyles } from './styles';
import { getTrophyName } from './trophyText';

interface TrophyTileProps {
    trophy: TrophyStatus;
    onSelect: (trophyId: TrophyId) => void;
}

function useTrophyLabel(trophy: TrophyStatus): string {
    const { t } = useTranslation();
    const { tier, progress, threshold, unlockedAt, requiresPremium } = trophy;
    const name = getTrophyName(t, trophy);
    if (unlockedAt !== null) {
        return `${name}, ${t(`trophies.tiers.${tier}`)}`;
    }
    const label = t('trophies.lockedLabel', { name, progress, threshold });
    return requiresPremium ? `${label}, ${t('common.premium')}` : label;
}

export const TrophyTile = memo(function TrophyTile({
    trophy,
    onSelect,
}: TrophyTileProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const label = useTrophyLabel(trophy);
    const isLocked = trophy.unlockedAt === null;
    return (
        <Card
            padded={false}
            aria-label={label}
            onPress={() => onSelect(trophy.id)}
            style={styles.tile}
        >
            <Medal tier={trophy.tier} icon={trophy.icon} size={72} isLocked={isLocked} />
            <View style={styles.tileText}>
                <Text
                    variant="label"
                    color={isLocked ? 'textSecondary' : 'onSurface'}
                    align="center"
                >
                    {getTrophyName(t, trophy)}
                </Text>
                {isLocked ? (
                    <ProgressCount progress={trophy.progress} target={trophy.threshold} />
                ) : (
                    <Text variant="caption" color="textSecondary">
                        {t(`trophies.tiers.${trophy.tier}`)}
                    </Text>
                )}
            </View>
            {trophy.requiresPremium && (
                <View style={styles.premiumMark}>
                    <Icon name="crown" size={13} color="onHighlight" />
                </View>
            )}
        </Card>
    );
});

/** A medal and its name, for a row inside a card. */
export function CompactTrophyTile({ trophy, onSelect }: TrophyTileProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const label = useTrophyLabel(trophy);
    const isLocked = trophy.unlockedAt === null;
    return (
        <PressableScale
            aria-label={label}
            onPress={() => onSelect(trophy.id)}
            style={styles.compactTile}
        >
            <Medal tier={trophy.tier} icon={trophy.icon} size={56} isLocked={isLocked} />
            <View style={styles.tileText}>
                <Text
                    variant="caption"
                    color={isLocked ? 'textSecondary' : 'onSurface'}
                    align="center"
                >
                    {getTrophyName(t, trophy)}
                </Text>
                {isLocked && <ProgressCount progress={trophy.progress} target={trophy.threshold} />}
            </View>
        </PressableScale>
    );
}
