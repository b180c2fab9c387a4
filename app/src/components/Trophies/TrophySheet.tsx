import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrophyStatus } from '../../domain/progress/trophies';
import { useFormatters } from '../../locales/useFormatters';
import { Badge, Banner, BottomSheet, Button, Card, Footnote, ProgressBar, Text } from '../ui';
import { Medal } from './Medal';
import { ProgressCount } from './ProgressCount';
import { useStyles } from './styles';
import { getTrophyDescription, getTrophyName } from './trophyText';

function TrophyDetails({ trophy }: { trophy: TrophyStatus }): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const styles = useStyles();
    const { tier, icon, progress, threshold, unlockedAt, requiresPremium } = trophy;
    const description = getTrophyDescription(t, trophy);
    return (
        <View style={styles.details}>
            <View style={styles.detailsHero}>
                <Medal tier={tier} icon={icon} size={144} isLocked={unlockedAt === null} />
                <View>
                    <Badge label={t(`trophies.tiers.${tier}`)} />
                </View>
                <Text variant="bodyLarge" align="center">
                    {unlockedAt === null ? t('trophies.goal', { description }) : description}
                </Text>
            </View>
            {unlockedAt === null ? (
                <Card variant="muted" style={styles.progressCard}>
                    <View style={styles.progressHeader}>
                        <Text variant="label">{t('trophies.progress')}</Text>
                        <ProgressCount progress={progress} target={threshold} />
                    </View>
                    <ProgressBar progress={progress / threshold} label={t('trophies.progress')} />
                </Card>
            ) : (
                <Footnote
                    icon="check-circle-outline"
                    text={t('trophies.unlockedOn', { date: formatDate(unlockedAt) })}
                />
            )}
            {requiresPremium && (
                <Banner
                    variant="info"
                    icon="crown"
                    message={t(
                        progress === threshold
                            ? 'trophies.premiumEarnedHint'
                            : 'trophies.premiumHint',
                    )}
                />
            )}
        </View>
    );
}

interface TrophySheetProps {
    /** The sheet is open while this is defined. */
    trophy: TrophyStatus | undefined;
    onClose: () => void;
}

export function TrophySheet({ trophy, onClose }: TrophySheetProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();

    function openPremium(): void {
        onClose();
        navigation.navigate('Premium', { reason: 'trophies' });
    }

    return (
        <BottomSheet
            visible={trophy !== undefined}
            onClose={onClose}
            title={trophy ? getTrophyName(t, trophy) : ''}
            footer={
                trophy?.requiresPremium && (
                    <Button
                        label={t('common.unlockPremium')}
                        icon="crown"
                        variant="highlight"
                        onPress={openPremium}
                    />
                )
            }
        >
            {trophy && <TrophyDetails trophy={trophy} />}
        </BottomSheet>
    );
}
