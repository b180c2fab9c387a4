import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZipTaskOptions } from '../../ports/ZipArchiver';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { RestorePlan } from '../../services/restore.service';
import { useAppDispatch } from '../../store/hooks';
import { discardRestore, stageArchive } from '../../store/transfer.thunks';
import { describeTransferError } from '../Transfer/describeTransferError';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Dialog, ListItem, ProgressBar } from '../ui';
import { RestoreDialog } from './RestoreDialog';

/** A row that picks an archive, with the dialogs that check and restore it. */
export function ArchiveRestoreItem(): ReactElement {
    const { t } = useTranslation();
    const { documentPicker } = useDependencies();
    const dispatch = useAppDispatch();
    const { progress, error, runTask, cancelTask } = useTransferTask();
    const [isStaging, setIsStaging] = useState(false);
    const [dismissedError, setDismissedError] = useState<unknown>(null);
    const [plan, setPlan] = useState<RestorePlan | null>(null);

    async function openArchive(options: Required<ZipTaskOptions>): Promise<void> {
        const document = await documentPicker.pickDocument();
        if (!document) {
            return;
        }
        setIsStaging(true);
        try {
            const stagedPlan = await dispatch(stageArchive(document.uri, options));
            if (options.signal.aborted) {
                await dispatch(discardRestore());
            } else {
                setPlan(stagedPlan);
            }
        } finally {
            setIsStaging(false);
        }
    }

    function cancelStaging(): void {
        cancelTask();
        setIsStaging(false);
    }

    return (
        <>
            <ListItem
                icon="archive-arrow-up-outline"
                title={t('transfer.restoreArchive')}
                loading={progress !== null}
                onPress={() => runTask(openArchive)}
            />
            <Dialog
                visible={isStaging}
                title={t('transfer.restore.unpacking')}
                cancelLabel={t('common.cancel')}
                onClose={cancelStaging}
            >
                <ProgressBar label={t('transfer.restore.unpacking')} progress={progress ?? 1} />
            </Dialog>
            <Dialog
                visible={error !== null && error !== dismissedError}
                title={t('transfer.restore.failedTitle')}
                message={describeTransferError(t, error)}
                onClose={() => setDismissedError(error)}
            />
            <RestoreDialog
                plan={plan}
                onCancel={() => setPlan(null)}
                onRestored={() => setPlan(null)}
            />
        </>
    );
}
