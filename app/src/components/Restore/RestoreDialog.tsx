import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countSnapshot } from '../../domain/snapshot';
import { useFormatters } from '../../locales/useFormatters';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { RestorePlan } from '../../services/restore.service';
import { useAppDispatch } from '../../store/hooks';
import { discardRestore, restoreJournal } from '../../store/transfer.thunks';
import { describeTransferError } from '../Transfer/describeTransferError';
import { OmittedMediaBanner } from '../Transfer/OmittedMediaBanner';
import { TransferProgress } from '../Transfer/TransferProgress';
import { Banner, Dialog, useSnackbar } from '../ui';
import { CountComparison } from './CountComparison';

interface RestoreDialogProps {
    /** The dialog is closed while this is `null`. */
    plan: RestorePlan | null;
    onCancel: () => void;
    onRestored: () => void;
}

/** Asks before a staged archive or backup replaces the journal, then replaces it. */
export function RestoreDialog({
    plan,
    onCancel,
    onRestored,
}: RestoreDialogProps): ReactElement | null {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { haptics } = useDependencies();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();
    const [progress, setProgress] = useState<number | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    // The last plan stays rendered during the closing animation.
    const [displayedPlan, setDisplayedPlan] = useState(plan);
    if (plan && plan !== displayedPlan) {
        setDisplayedPlan(plan);
        setErrorMessage(null);
    }
    if (!displayedPlan) {
        return null;
    }

    async function confirmRestore(confirmedPlan: RestorePlan): Promise<void> {
        setErrorMessage(null);
        setProgress(0);
        try {
            await dispatch(restoreJournal(confirmedPlan, setProgress));
        } catch (error) {
            setErrorMessage(describeTransferError(t, error));
            return;
        } finally {
            setProgress(null);
        }
        haptics.playEffect('success');
        showSnackbar({ message: t('transfer.restore.done') });
        onRestored();
    }

    function cancelRestore(): void {
        // Staged files that cannot be deleted now are deleted at the next launch.
        dispatch(discardRestore()).catch(() => undefined);
        onCancel();
    }

    const { snapshot, source, currentCounts, omittedMedia } = displayedPlan;
    const isReplacing = currentCounts.spotCount > 0;
    return (
        <Dialog
            visible={plan !== null}
            title={t(isReplacing ? 'transfer.restore.replaceTitle' : 'transfer.restore.title')}
            message={t(`transfer.restore.dates.${source}`, {
                date: formatDate(snapshot.createdAt),
                time: formatDate(snapshot.createdAt, 'time'),
            })}
            confirmLabel={t(isReplacing ? 'transfer.restore.replace' : 'transfer.restore.confirm')}
            destructive={isReplacing}
            loading={progress !== null}
            onConfirm={() => confirmRestore(displayedPlan)}
            onClose={cancelRestore}
        >
            <CountComparison
                currentCounts={currentCounts}
                incomingCounts={countSnapshot(snapshot)}
                source={source}
            />
            {omittedMedia && (
                <OmittedMediaBanner
                    omittedMedia={omittedMedia}
                    message={t('transfer.omittedMedia.restoreMessage')}
                />
            )}
            {progress !== null && (
                <TransferProgress label={t('transfer.restore.restoring')} progress={progress} />
            )}
            {errorMessage !== null && (
                <Banner
                    variant="error"
                    title={t('transfer.restore.unchanged')}
                    message={errorMessage}
                />
            )}
            {isReplacing && progress === null && errorMessage === null && (
                <Banner message={t('transfer.restore.warning')} />
            )}
        </Dialog>
    );
}
