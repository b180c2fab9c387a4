import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, ProgressBar, Text } from '../ui';
import { useStyles } from './ScanStatusCard.styles';
import type { PhotoScan, ScanStatus } from './usePhotoScan';

const FAILURE_KEYS = { title: 'discovery.scan.failed', action: 'common.retry' } as const;
const SCANNING_KEYS = { title: 'discovery.scan.scanning', action: 'common.cancel' } as const;

const STATUS_KEYS = {
    idle: SCANNING_KEYS,
    scanning: SCANNING_KEYS,
    completed: { title: 'discovery.scan.completed', action: 'discovery.scan.again' },
    cancelled: { title: 'discovery.scan.cancelled', action: 'discovery.scan.resume' },
    accessRevoked: FAILURE_KEYS,
    locationDenied: FAILURE_KEYS,
    failed: FAILURE_KEYS,
} as const satisfies Record<ScanStatus, unknown>;

export function ScanStatusCard({ scan }: { scan: PhotoScan }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { status, progress } = scan;
    const isScanning = status === 'scanning';

    function describeProgress(): string {
        if (!progress) {
            return t(isScanning ? 'discovery.scan.counting' : 'discovery.scan.resumeHint');
        }
        const { scannedCount, totalCount: count } = progress;
        return status === 'completed'
            ? t('common.photoCount', { count })
            : t('discovery.scan.progress', { scannedCount, count });
    }

    return (
        <Card variant="inverse" style={styles.card}>
            <View style={styles.header}>
                <View style={styles.texts}>
                    <Text
                        accessibilityLiveRegion="polite"
                        variant="subtitle"
                        color="onInverseSurface"
                    >
                        {t(STATUS_KEYS[status].title)}
                    </Text>
                    <Text variant="caption" color="onInverseSurface">
                        {describeProgress()}
                    </Text>
                    {progress && progress.unreadableCount > 0 && (
                        <Text variant="caption" color="onInverseSurface">
                            {t('discovery.scan.unreadable', { count: progress.unreadableCount })}
                        </Text>
                    )}
                </View>
                <Button
                    label={t(STATUS_KEYS[status].action)}
                    variant="inverse"
                    size="small"
                    onPress={isScanning ? scan.cancelScan : () => void scan.startScan()}
                />
            </View>
            {status !== 'completed' && (
                <ProgressBar
                    label={t('discovery.scan.progressLabel')}
                    progress={
                        progress?.totalCount ? progress.scannedCount / progress.totalCount : 0
                    }
                    variant="highlight"
                />
            )}
            <View style={styles.privacy}>
                <Icon name="lock-outline" size={16} color="inversePrimary" />
                <Text variant="caption" color="inversePrimary" style={styles.privacyText}>
                    {t('discovery.scan.privacy')}
                </Text>
            </View>
        </Card>
    );
}
