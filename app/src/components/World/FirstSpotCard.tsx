import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '../ui';
import { useStyles } from './styles';

interface FirstSpotCardProps {
    isLocating: boolean;
    onSpotHere: () => void;
    onScanPhotos: () => void;
}

export function FirstSpotCard({
    isLocating,
    onSpotHere,
    onScanPhotos,
}: FirstSpotCardProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <Card style={styles.prompt}>
            <Text role="heading" variant="title">
                {t('world.emptyTitle')}
            </Text>
            <Text variant="caption" color="textSecondary">
                {t('world.emptyMessage')}
            </Text>
            <View style={styles.promptActions}>
                <Button
                    variant="accent"
                    size="small"
                    icon="map-marker-plus"
                    label={t('common.spotHere')}
                    loading={isLocating}
                    onPress={onSpotHere}
                    style={styles.promptAction}
                />
                <Button
                    variant="tonal"
                    size="small"
                    icon="image-search"
                    label={t('common.scanPhotos')}
                    onPress={onScanPhotos}
                    style={styles.promptAction}
                />
            </View>
        </Card>
    );
}
