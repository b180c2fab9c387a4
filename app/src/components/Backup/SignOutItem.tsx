import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../store/account.thunks';
import { selectAccountEmail } from '../../store/backup.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Dialog, ListItem, useSnackbar, waitForOverlayDismissal } from '../ui';

export function SignOutItem(): ReactElement {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();
    const email = useAppSelector(selectAccountEmail);
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    async function confirmSignOut(): Promise<void> {
        setIsDialogOpen(false);
        // Signing out unmounts this row with its dialog.
        await waitForOverlayDismissal();
        await dispatch(signOut()).catch(() =>
            showSnackbar({ variant: 'error', message: t('common.errorTitle') }),
        );
    }

    return (
        <>
            <ListItem
                icon="email-outline"
                title={email}
                actionLabel={t('account.signOut.action')}
                onPress={() => setIsDialogOpen(true)}
            />
            <Dialog
                visible={isDialogOpen}
                title={t('account.signOut.title')}
                message={t('account.signOut.message')}
                confirmLabel={t('account.signOut.action')}
                onConfirm={confirmSignOut}
                onClose={() => setIsDialogOpen(false)}
            />
        </>
    );
}
