import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCloudRestore } from '../CloudRestore/useOpenCloudRestore';
import { Button } from '../ui';
import { useStyles } from './styles';

export function RestoreButton({ disabled }: { disabled?: boolean }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const openCloudRestore = useOpenCloudRestore();
    return (
        <Button
            size="small"
            variant="tonal"
            icon="cloud-download-outline"
            label={t('backup.restore')}
            disabled={disabled}
            onPress={openCloudRestore}
            style={styles.action}
        />
    );
}
