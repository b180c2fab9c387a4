import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { deleteVisit } from '../../store/journal.thunks';
import { Card, DeletionDialog, ListItem, useSnackbar } from '../ui';

interface DeleteVisitItemProps {
    visitId: string;
    onDeleted: () => void;
}

export function DeleteVisitItem({ visitId, onDeleted }: DeleteVisitItemProps): ReactElement {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();
    const [isConfirming, setIsConfirming] = useState(false);

    async function handleDelete(): Promise<void> {
        await dispatch(deleteVisit(visitId));
        showSnackbar({ message: t('visitEdit.deleted') });
        onDeleted();
    }

    return (
        <Card variant="muted" padded={false}>
            <ListItem
                destructive
                icon="trash-can-outline"
                title={t('visitEdit.delete')}
                onPress={() => setIsConfirming(true)}
            />
            <DeletionDialog
                visible={isConfirming}
                title={t('visitEdit.deleteTitle')}
                message={t('visitEdit.deleteMessage')}
                onDelete={handleDelete}
                onClose={() => setIsConfirming(false)}
            />
        </Card>
    );
}
