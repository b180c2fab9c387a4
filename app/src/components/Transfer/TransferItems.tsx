import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveRestoreItem } from '../Restore/ArchiveRestoreItem';
import { Divider, ListItem } from '../ui';

/** The rows of the Settings screen for import, export and archive restore. */
export function TransferItems(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <ListItem
                icon="tray-arrow-down"
                title={t('transfer.importTitle')}
                onPress={() => navigation.navigate('Import')}
            />
            <Divider inset />
            <ListItem
                icon="tray-arrow-up"
                title={t('transfer.exportTitle')}
                onPress={() => navigation.navigate('Export')}
            />
            <Divider inset />
            <ArchiveRestoreItem />
        </>
    );
}
