import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { Banner } from './Banner';
import { Dialog } from './Dialog';

interface DeletionDialogProps {
    visible: boolean;
    /** Called on cancellation and after `onDelete` has resolved. */
    onClose: () => void;
    title: string;
    message: string;
    confirmLabel?: string;
    /** Shown in the dialog when `onDelete` rejects. */
    errorMessage?: string;
    onDelete: () => Promise<unknown>;
    children?: ReactNode;
}

/** Confirms a deletion and runs it. After a failure it stays open for another attempt. */
export function DeletionDialog({
    onClose,
    confirmLabel,
    errorMessage,
    onDelete,
    children,
    ...dialogProps
}: DeletionDialogProps): ReactElement {
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

    function closeDialog(): void {
        setStatus('idle');
        onClose();
    }

    function runDeletion(): void {
        haptics.playEffect('warning');
        setStatus('pending');
        onDelete().then(closeDialog, () => setStatus('failed'));
    }

    return (
        <Dialog
            {...dialogProps}
            destructive
            confirmLabel={confirmLabel ?? t('common.delete')}
            loading={status === 'pending'}
            onConfirm={runDeletion}
            onClose={closeDialog}
        >
            {children}
            {status === 'failed' && (
                <Banner variant="error" message={errorMessage ?? t('common.deleteFailed')} />
            )}
        </Dialog>
    );
}
