import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotSummary } from '../../domain/types';
import { useAppDispatch } from '../../store/hooks';
import { deleteSpot } from '../../store/journal.thunks';
import { DeletionDialog, useSnackbar } from '../ui';

interface DeleteSpotDialogProps {
    /** The dialog is visible while this is not `null`. */
    spot: Pick<SpotSummary, 'id' | 'name' | 'visitCount'> | null;
    onClose: () => void;
    onDeleted?: () => void;
}

export function DeleteSpotDialog({
    spot,
    onClose,
    onDeleted,
}: DeleteSpotDialogProps): ReactElement {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();

    async function handleDelete(): Promise<void> {
        if (spot) {
            await dispatch(deleteSpot(spot.id));
            showSnackbar({ message: t('spotList.deletion.done') });
            onDeleted?.();
        }
    }

    return (
        <DeletionDialog
            visible={spot !== null}
            title={t('spotList.deletion.title', { name: spot?.name ?? '' })}
            message={
                spot?.visitCount
                    ? t('spotList.deletion.messageWithVisits', { count: spot.visitCount })
                    : t('spotList.deletion.message')
            }
            onDelete={handleDelete}
            onClose={onClose}
        />
    );
}
