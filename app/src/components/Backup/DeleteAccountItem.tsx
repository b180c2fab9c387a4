import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasBackupErrorCode } from '../../domain/backup/backupError';
import { deleteAccount } from '../../store/account.thunks';
import { selectAccountEmail } from '../../store/backup.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DeletionDialog, ListItem, Text, useSnackbar } from '../ui';

/** Render it only while an account is signed in. */
export function DeleteAccountItem(): ReactElement {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();
    const email = useAppSelector(selectAccountEmail);
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    async function runDeletion(): Promise<void> {
        try {
            await dispatch(deleteAccount());
            showSnackbar({ message: t('account.deletion.done') });
        } catch (error) {
            if (!hasBackupErrorCode(error, 'signInRequired')) {
                throw error;
            }
            // The expired session has unmounted the dialog.
            showSnackbar({ variant: 'error', message: t('account.deletion.signInFirst') });
        }
    }

    return (
        <>
            <ListItem
                destructive
                icon="cloud-remove-outline"
                title={t('account.deletion.action')}
                onPress={() => setIsDialogOpen(true)}
            />
            <DeletionDialog
                visible={isDialogOpen}
                title={t('account.deletion.title')}
                message={t('account.deletion.message', { email })}
                errorMessage={t('account.deletion.failed')}
                onDelete={runDeletion}
                onClose={() => setIsDialogOpen(false)}
            >
                <Text color="textSecondary">{t('account.deletion.kept')}</Text>
            </DeletionDialog>
        </>
    );
}
