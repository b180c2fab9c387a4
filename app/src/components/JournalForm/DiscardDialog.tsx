import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui';

interface DiscardDialogProps {
    visible: boolean;
    onClose: () => void;
    onDiscard: () => void;
}

export function DiscardDialog({ visible, onClose, onDiscard }: DiscardDialogProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Dialog
            destructive
            visible={visible}
            title={t('spotEdit.discard.title')}
            message={t('spotEdit.discard.message')}
            cancelLabel={t('common.keepEditing')}
            confirmLabel={t('common.discard')}
            onClose={onClose}
            onConfirm={onDiscard}
        />
    );
}
