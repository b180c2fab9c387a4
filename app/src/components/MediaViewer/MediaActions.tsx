import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Media } from '../../domain/types';
import { useAppDispatch } from '../../store/hooks';
import { patchSpot, removeMedia } from '../../store/journal.thunks';
import { Button, DeletionDialog, IconButton, useSnackbar } from '../ui';
import { useStyles } from './styles';

export function CoverButton({ item, isCover }: { item: Media; isCover: boolean }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();

    function setCover(): void {
        dispatch(patchSpot(item.spotId, { coverMediaId: item.id })).catch(() =>
            showSnackbar({ variant: 'error', message: t('common.saveFailed') }),
        );
    }

    return (
        <Button
            variant="tonal"
            icon={isCover ? 'check' : 'image-outline'}
            label={t(isCover ? 'media.isCover' : 'media.setCover')}
            disabled={isCover}
            onPress={setCover}
            style={styles.fill}
        />
    );
}

export function RemoveButton({ item }: { item: Media }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <IconButton
                icon="trash-can-outline"
                color="error"
                label={t('common.remove')}
                onPress={() => setIsConfirming(true)}
            />
            <DeletionDialog
                visible={isConfirming}
                title={t(`media.removeTitle.${item.kind}`)}
                message={t('media.removeMessage')}
                confirmLabel={t('common.remove')}
                errorMessage={t('media.removeFailed')}
                onDelete={() => dispatch(removeMedia(item.spotId, item.id))}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
