import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferError } from '../../domain/transferError';
import type { RootScreenProps } from '../../navigation/routes';
import type { ExportFile, ExportFormat } from '../../services/export.service';
import { useAppDispatch } from '../../store/hooks';
import { useGetJournalSizeQuery } from '../../store/transfer.queries';
import { createExport, shareExport } from '../../store/transfer.thunks';
import { describeTransferError } from '../Transfer/describeTransferError';
import { PendingScreen } from '../Transfer/PendingScreen';
import { TransferProgress } from '../Transfer/TransferProgress';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Banner, Button, EmptyState, Screen, ScreenHeader } from '../ui';
import { ExportOptions } from './ExportOptions';
import { IncompleteArchive } from './IncompleteArchive';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { data: journalSize, isError, refetch } = useGetJournalSizeQuery();
    const { progress, error, runTask, cancelTask } = useTransferTask();
    const [format, setFormat] = useState<ExportFormat>('zip');
    const [incompleteFile, setIncompleteFile] = useState<ExportFile | null>(null);
    const header = <ScreenHeader title={t('transfer.export.title')} onBack={navigation.goBack} />;

    function startExport(): Promise<void> {
        return runTask(async (options) => {
            const file = await dispatch(createExport(format, options));
            if (options.signal.aborted) {
                return;
            }
            if (file.omittedMedia) {
                setIncompleteFile(file);
            } else {
                await dispatch(shareExport(file));
            }
        });
    }

    if (!journalSize) {
        return <PendingScreen header={header} hasFailed={isError} onRetry={refetch} />;
    }
    if (journalSize.spotCount === 0) {
        return (
            <Screen scrollable header={header}>
                <EmptyState
                    icon="tray-arrow-up"
                    title={t('transfer.export.emptyTitle')}
                    message={t('transfer.export.emptyMessage')}
                    primaryAction={{
                        label: t('transfer.importTitle'),
                        icon: 'tray-arrow-down',
                        onPress: () => navigation.replace('Import'),
                    }}
                />
            </Screen>
        );
    }
    if (incompleteFile?.omittedMedia) {
        return (
            <IncompleteArchive
                header={header}
                omittedMedia={incompleteFile.omittedMedia}
                onShare={() => dispatch(shareExport(incompleteFile))}
            />
        );
    }

    const errorMessage =
        error instanceof TransferError
            ? describeTransferError(t, error)
            : t('transfer.export.failed');
    const footer =
        progress === null ? (
            <>
                {error !== null && <Banner variant="error" message={errorMessage} />}
                <Button
                    icon="tray-arrow-up"
                    label={t('transfer.export.action', { format: format.toUpperCase() })}
                    onPress={startExport}
                />
            </>
        ) : (
            <>
                <TransferProgress label={t('transfer.export.writing')} progress={progress} />
                <Button variant="outlined" label={t('common.cancel')} onPress={cancelTask} />
            </>
        );
    return (
        <Screen scrollable header={header} footer={footer}>
            <ExportOptions
                journalSize={journalSize}
                selectedFormat={format}
                disabled={progress !== null}
                onSelect={setFormat}
            />
        </Screen>
    );
}
