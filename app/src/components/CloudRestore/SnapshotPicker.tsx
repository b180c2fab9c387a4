import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../locales/useFormatters';
import type { CloudBackups } from '../../services/cloudRestore.service';
import type { RestorePlan } from '../../services/restore.service';
import type { TransferStatus } from '../../services/transferSession';
import { recordRestore, stageBackup } from '../../store/backup.thunks';
import { useAppDispatch } from '../../store/hooks';
import { TransferStatusBar } from '../Backup/TransferStatusBar';
import { useBackupTexts } from '../Backup/useBackupTexts';
import { RestoreDialog } from '../Restore/RestoreDialog';
import { useTransferTask } from '../Transfer/useTransferTask';
import {
    Banner,
    Button,
    Footnote,
    ListGroup,
    Screen,
    Text,
    useSnackbar,
    waitForOverlayDismissal,
} from '../ui';
import { SnapshotItem } from './SnapshotItem';

interface SnapshotPickerProps {
    header: ReactNode;
    backups: CloudBackups;
}

/** Downloads the chosen snapshot, then asks before it replaces the journal. */
export function SnapshotPicker({ header, backups }: SnapshotPickerProps): ReactElement {
    const { t } = useTranslation();
    const { formatByteCount } = useFormatters();
    const { describeError } = useBackupTexts();
    const { showSnackbar } = useSnackbar();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { progress, error, runTask, cancelTask } = useTransferTask();
    const [selectedSnapshot, setSelectedSnapshot] = useState(backups.snapshots[0]);
    const [status, setStatus] = useState<TransferStatus | null>(null);
    const [plan, setPlan] = useState<RestorePlan | null>(null);
    const isDownloading = progress !== null;

    async function downloadBackup({ signal }: { signal: AbortSignal }): Promise<void> {
        setStatus(null);
        setPlan(
            await dispatch(stageBackup(selectedSnapshot.revision, { signal, onStatus: setStatus })),
        );
    }

    async function completeRestore(): Promise<void> {
        setPlan(null);
        // An incomplete journal stays unlinked, so it cannot replace the backup without a question.
        if (!plan?.omittedMedia) {
            await dispatch(recordRestore(selectedSnapshot)).catch(() =>
                showSnackbar({ variant: 'error', message: t('common.saveFailed') }),
            );
        }
        await waitForOverlayDismissal();
        navigation.goBack();
    }

    const usage = t('backup.cloud.usage', {
        used: formatByteCount(backups.usedByteCount),
        quota: formatByteCount(backups.quotaByteCount),
    });
    const footer = isDownloading ? (
        <>
            <TransferStatusBar status={status} />
            <Button variant="outlined" label={t('common.cancel')} onPress={cancelTask} />
        </>
    ) : (
        <>
            {error !== null && (
                <Banner
                    variant="error"
                    title={t('transfer.restore.unchanged')}
                    message={describeError(error)}
                />
            )}
            <Button
                icon="cloud-download-outline"
                label={t('backup.cloud.download')}
                onPress={() => runTask(downloadBackup)}
            />
        </>
    );

    return (
        <Screen scrollable header={header} footer={footer}>
            <Text color="textSecondary">{t('backup.cloud.message')}</Text>
            <ListGroup inset={false}>
                {backups.snapshots.map((snapshot, index) => (
                    <SnapshotItem
                        key={snapshot.revision}
                        snapshot={snapshot}
                        isLatest={index === 0}
                        selected={snapshot.revision === selectedSnapshot.revision}
                        disabled={isDownloading}
                        onPress={() => setSelectedSnapshot(snapshot)}
                    />
                ))}
            </ListGroup>
            <Footnote text={`${t('backup.retention')} ${usage}`} />
            <RestoreDialog
                plan={plan}
                onCancel={() => setPlan(null)}
                onRestored={completeRestore}
            />
        </Screen>
    );
}
