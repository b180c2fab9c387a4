import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canReachWorldTier } from '../../domain/premium';
import type { TierProgress } from '../../domain/progress/worldTier';
import { WORLD_TIERS } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { Icon, ProgressBar } from '../ui';
import { useStyles } from './TierCard.styles';

/** One segment per tier. The card's text says the same, so screen readers skip them. */
export function TierSegments({ progress }: { progress: TierProgress }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const isPremium = useAppSelector(selectIsPremium);

    return (
        <View aria-hidden style={styles.segments}>
            {WORLD_TIERS.map((tier) =>
                canReachWorldTier(tier, isPremium) ? (
                    <ProgressBar
                        key={tier}
                        label={t(`world.tierNames.${tier}`)}
                        progress={progress.tier - tier + progress.fraction}
                        style={styles.fill}
                    />
                ) : (
                    <View key={tier} testID="locked-tier" style={styles.lockedSegment}>
                        <View style={styles.lock}>
                            <Icon name="lock" size={11} color="onHighlight" />
                        </View>
                    </View>
                ),
            )}
        </View>
    );
}
