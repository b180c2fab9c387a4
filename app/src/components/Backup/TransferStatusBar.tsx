import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TransferStatus } from '../../services/transferSession';
import { formatDuration } from '../../locales/formatters';
import { ProgressBar, Text } from '../ui';
import { useStyles } from './styles';
import { useCountdown } from './useCountdown';

export function TransferStatusBar({ status }: { status: TransferStatus | null }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { completedFileCount = 0, fileCount = 0, percent = 0, retryAt } = status ?? {};
    const secondsUntilRetry = useCountdown(retryAt ?? 0);

    function getLabel(): string {
        if (secondsUntilRetry > 0) {
            return t('backup.progress.retrying', { duration: formatDuration(secondsUntilRetry) });
        }
        if (completedFileCount < fileCount) {
            return t('backup.progress.files', { completedFileCount, fileCount });
        }
        return t(fileCount === 0 ? 'backup.progress.preparing' : 'backup.progress.finishing');
    }

    const label = getLabel();
    return (
        <View style={styles.progress}>
            <ProgressBar label={label} progress={percent / 100} />
            <Text aria-hidden variant="caption" color="textSecondary">
                {label}
            </Text>
        </View>
    );
}
