import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TierProgress } from '../../domain/progress/worldTier';
import { useAppTheme } from '../../theme';
import { useCardStyles } from './card.styles';
import { CardBrand, CardPicture, CardText } from './CardParts';

interface WorldShareCardProps {
    imageUri: string;
    tierProgress: TierProgress;
    spotCount: number;
}

export function WorldShareCard({
    imageUri,
    tierProgress,
    spotCount,
}: WorldShareCardProps): ReactElement {
    const styles = useCardStyles();
    const { colors } = useAppTheme();
    const { t } = useTranslation();
    const counts = [
        t('common.spotCount', { count: spotCount }),
        t('share.outdoorDayCount', { count: tierProgress.visitDayCount }),
    ];

    return (
        <>
            <CardPicture uri={imageUri} familyId="forest" />
            <LinearGradient
                colors={['transparent', colors.imageOverlay, colors.inverseSurfaceVariant]}
                locations={[0, 0.4, 1]}
                style={[styles.caption, styles.worldCaption]}
            >
                <CardText variant="label" color="highlight">
                    {t('share.worldHeading')}
                </CardText>
                <CardText variant="headline" color="onImage">
                    {t(`world.tierNames.${tierProgress.tier}`)}
                </CardText>
                <View style={styles.row}>
                    <CardText variant="caption" color="onImage" style={styles.fill}>
                        {counts.join(' · ')}
                    </CardText>
                    <CardBrand inverse />
                </View>
            </LinearGradient>
        </>
    );
}
