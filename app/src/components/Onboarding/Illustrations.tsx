import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../locales/useFormatters';
import { CenteredPin } from '../MapCanvas/SpotPin';
import { FamilyCover, Icon, SpotCard, Text } from '../ui';
import { useStyles } from './Illustrations.styles';

const SAMPLE_SPOT = {
    activityId: 'lakeSwimming',
    rating: 5,
    favourite: true,
    coverMediaId: null,
    mediaCount: 0,
    visitCount: 4,
    lastVisitDate: null,
} as const;

/** The illustration size at which the pin and the card are unscaled. */
const JOURNAL_REFERENCE_SIZE = 400;

/** The photo collage is laid out at this size and then scaled to fit. */
const COLLAGE_SIZE = { width: 390, height: 540 };

const SAMPLE_PHOTOS = [
    { familyId: 'heritage', date: '2022-05-03', left: 28, top: 112, rotate: '-8deg' },
    { familyId: 'peaks', date: '2023-10-08', left: 212, top: 130, rotate: '7deg' },
    { familyId: 'water', date: '2024-07-13', left: 120, top: 258, rotate: '-2deg' },
] as const;

interface IllustrationProps {
    width: number;
    height: number;
}

export function JournalIllustration({ width, height }: IllustrationProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    // The pin is positioned in percentages of the square image, so it stays above the island.
    const imageSize = Math.max(width, height);

    return (
        <>
            <View style={{ width: imageSize, height: imageSize }}>
                <Image
                    source={require('../../../assets/onboarding/lake.webp')}
                    style={StyleSheet.absoluteFill}
                />
                <View style={styles.pin}>
                    <CenteredPin familyId="lake" scale={imageSize / JOURNAL_REFERENCE_SIZE} />
                </View>
            </View>
            <SpotCard
                variant="compact"
                spot={{ ...SAMPLE_SPOT, name: t('onboarding.journal.sampleSpotName') }}
                style={[
                    styles.spotCard,
                    { transform: [{ scale: Math.min(height / JOURNAL_REFERENCE_SIZE, 1) }] },
                ]}
            />
        </>
    );
}

export function DiscoveryIllustration({ width, height }: IllustrationProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const scale = Math.min(width / COLLAGE_SIZE.width, height / COLLAGE_SIZE.height);

    return (
        <>
            <Image
                source={require('../../../assets/onboarding/map.webp')}
                style={StyleSheet.absoluteFill}
            />
            <View style={[COLLAGE_SIZE, { transform: [{ scale }] }]}>
                {SAMPLE_PHOTOS.map(({ familyId, date, left, top, rotate }) => (
                    <View
                        key={familyId}
                        style={[styles.photoFrame, { left, top, transform: [{ rotate }] }]}
                    >
                        <View style={styles.photoCaption}>
                            <Icon name="map-marker" size={16} color="accent" />
                            <Text variant="caption" allowFontScaling={false} numberOfLines={1}>
                                {formatDate(date, 'monthYear')}
                            </Text>
                        </View>
                        <FamilyCover familyId={familyId} style={styles.photo} />
                    </View>
                ))}
                <View style={styles.scanResult}>
                    <Icon name="image-search" size={18} color="highlight" />
                    <Text variant="label" color="onInverseSurface" allowFontScaling={false}>
                        {t('onboarding.discovery.sampleResult')}
                    </Text>
                </View>
            </View>
        </>
    );
}

export function WorldIllustration(size: IllustrationProps): ReactElement {
    return (
        <Image
            source={require('../../../assets/world/onboarding.webp')}
            contentPosition={{ top: '30%', left: '50%' }}
            style={size}
        />
    );
}
