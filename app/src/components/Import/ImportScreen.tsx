import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { ImportPreview, ImportResult } from '../../services/import.service';
import { useAppDispatch } from '../../store/hooks';
import { previewImport } from '../../store/transfer.thunks';
import { describeTransferError } from '../Transfer/describeTransferError';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Button, EmptyState, LoadingState, Screen, ScreenHeader } from '../ui';
import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';
import { ImportSuccess } from './ImportSuccess';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
    const { t } = useTranslation();
    const { documentPicker } = useDependencies();
    const dispatch = useAppDispatch();
    const { progress, error, runTask } = useTransferTask();
    const [preview, setPreview] = useState<ImportPreview | null>(null);
    const [result, setResult] = useState<ImportResult | null>(null);
    const header = <ScreenHeader title={t('transfer.import.title')} onBack={navigation.goBack} />;

    function chooseFile(): Promise<void> {
        return runTask(async () => {
            const document = await documentPicker.pickDocument();
            if (document) {
                setPreview(null);
                setPreview(await dispatch(previewImport(document)));
            }
        });
    }

    function renderStatus(): ReactElement {
        if (progress !== null) {
            return <LoadingState label={t('transfer.import.reading')} />;
        }
        if (error !== null) {
            return (
                <EmptyState
                    icon="file-alert-outline"
                    title={t('transfer.import.failedTitle')}
                    message={describeTransferError(t, error)}
                />
            );
        }
        if (preview) {
            return (
                <EmptyState
                    icon="map-marker-off-outline"
                    title={t('transfer.import.noPointsTitle')}
                    message={t('transfer.import.noPointsMessage')}
                />
            );
        }
        return <ImportIntro />;
    }

    if (result) {
        return (
            <Screen scrollable header={header}>
                <ImportSuccess
                    result={result}
                    onShowSpots={() => navigation.popTo('Home', { screen: 'Spots' })}
                    onChooseFile={() => {
                        setResult(null);
                        setPreview(null);
                        void chooseFile();
                    }}
                />
            </Screen>
        );
    }
    if (preview && preview.recordCount > 0) {
        return (
            <ImportReview
                header={header}
                preview={preview}
                onChangeFile={chooseFile}
                onImported={setResult}
            />
        );
    }
    const chooseButton = (
        <Button
            icon="file-search-outline"
            label={t(
                preview || error
                    ? 'transfer.import.chooseAnotherFile'
                    : 'transfer.import.chooseFile',
            )}
            disabled={progress !== null}
            onPress={chooseFile}
        />
    );
    return (
        <Screen scrollable header={header} footer={chooseButton} footerVariant="plain">
            {renderStatus()}
        </Screen>
    );
}
