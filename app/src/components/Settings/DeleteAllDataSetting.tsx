import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/settings.thunks';
import { DeletionDialog, ListItem, Text } from '../ui';

export function DeleteAllDataSetting(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    return (
        <>
            <ListItem
                destructive
                icon="trash-can-outline"
                title={t('settings.deleteAll.action')}
                onPress={() => setIsDialogOpen(true)}
            />
            <DeletionDialog
                visible={isDialogOpen}
                title={t('settings.deleteAll.title')}
                message={t('settings.deleteAll.message')}
                confirmLabel={t('settings.deleteAll.confirm')}
                errorMessage={t('settings.deleteAll.failed')}
                onDelete={() => dispatch(deleteAllData())}
                onClose={() => setIsDialogOpen(false)}
            >
                <Text color="textSecondary">{t('settings.deleteAll.kept')}</Text>
            </DeletionDialog>
        </>
    );
}
