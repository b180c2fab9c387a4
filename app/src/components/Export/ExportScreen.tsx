import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import type { ExportFormat } from '../../services/export.service';
import { useAppDispatch } from '../../store/hooks';
import { useGetJournalSizeQuery } from '../../store/transfer.queries';
import { exportJournal } from '../../store/transfer.thunks';
import { PendingScreen } from '../Transfer/PendingScreen';
import { TransferProgress } from '../Transfer/TransferProgress';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Banner, Button, EmptyState, Screen, ScreenHeader } from '../ui';
import { ExportOptions } from './ExportOptions';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { data: journalSize, isError, refetch } = useGetJournalSizeQuery();
    const { progress, error, runTask, cancelTask } = useTransferTask();
    const [format, setFormat] = useState<ExportFormat>('zip');
    const header = <ScreenHeader title={t('transfer.export.title')} onBack={navigation.goBack} />;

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

    const footer =
        progress === null ? (
            <>
                {error !== null && <Banner variant="error" message={t('transfer.export.failed')} />}
                <Button
                    icon="tray-arrow-up"
                    label={t('transfer.export.action', { format: format.toUpperCase() })}
                    onPress={() => runTask((options) => dispatch(exportJournal(format, options)))}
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
