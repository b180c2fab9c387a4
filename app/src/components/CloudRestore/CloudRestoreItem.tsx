import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../ui';
import { useOpenCloudRestore } from './useOpenCloudRestore';

/** Render it only in a build with a server. */
export function CloudRestoreItem(): ReactElement {
    const { t } = useTranslation();
    const openCloudRestore = useOpenCloudRestore();
    return (
        <ListItem
            icon="cloud-download-outline"
            title={t('backup.cloud.action')}
            onPress={openCloudRestore}
        />
    );
}
