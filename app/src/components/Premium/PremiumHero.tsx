import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme';
import { Badge, IconButton, Text } from '../ui';
import { useStyles } from './styles';

const HERO_SOURCE: number = require('../../../assets/premium-hero.webp');

interface PremiumHeroProps {
    title: string;
    onClose: () => void;
}

export function PremiumHero({ title, onClose }: PremiumHeroProps): ReactElement {
    const styles = useStyles();
    const { colors, spacing } = useAppTheme();
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
            <Image accessibilityLabel="" source={HERO_SOURCE} style={StyleSheet.absoluteFill} />
            <LinearGradient
                colors={[colors.scrim, 'transparent', 'transparent', colors.imageOverlay]}
                locations={[0, 0.3, 0.45, 0.85]}
                style={StyleSheet.absoluteFill}
            />
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <View style={styles.heroTexts}>
                <Badge label={t('premium.name')} icon="crown" variant="highlight" />
                <Text role="heading" variant="display" color="onImage">
                    {title}
                </Text>
            </View>
        </View>
    );
}
