import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PremiumBadge, PressableScale, Text } from '../ui';
import type { LayerOption } from './layerOption';
import { useStyles } from './styles';

/** Bundled illustrations, so that the picker requests no tiles. */
const THUMBNAILS: Partial<Record<string, number>> = {
    outdoor: require('../../../assets/layers/outdoor.webp'),
    aerial: require('../../../assets/layers/aerial.webp'),
    'fr-ign': require('../../../assets/layers/national-1.webp'),
    'ch-swisstopo': require('../../../assets/layers/national-2.webp'),
    'de-topplusopen': require('../../../assets/layers/national-3.webp'),
};
const DEFAULT_THUMBNAIL: number = require('../../../assets/layers/national-4.webp');

export function LayerTile({
    layer,
    title,
    isSelected,
    isLocked,
    onPress,
}: LayerOption): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const subtitle = t(`map.layerKinds.${layer.kind}`);

    return (
        <PressableScale
            role="radio"
            aria-checked={isSelected}
            aria-label={[title, subtitle, ...(isLocked ? [t('common.premium')] : [])].join(', ')}
            onPress={onPress}
            style={styles.tile}
        >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <Image
                    source={THUMBNAILS[layer.id] ?? DEFAULT_THUMBNAIL}
                    accessibilityLabel=""
                    style={styles.thumbnail}
                />
                {isSelected && (
                    <View style={styles.check}>
                        <Icon name="check" size={16} color="surface" />
                    </View>
                )}
                {isLocked && <PremiumBadge style={styles.badge} />}
            </View>
            <Text
                variant="label"
                color={isSelected ? 'link' : 'onSurface'}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
                {subtitle}
            </Text>
        </PressableScale>
    );
}
