import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityId } from '../../domain/catalog';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { ImportPreview, ImportResult } from '../../services/import.service';
import { useAppDispatch } from '../../store/hooks';
import { importSpots } from '../../store/transfer.thunks';
import { ActivityPicker } from '../ActivityPicker/ActivityPicker';
import { TransferProgress } from '../Transfer/TransferProgress';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Banner, Button, Screen } from '../ui';
import { ImportList } from './ImportList';
import { ImportSummary } from './ImportSummary';
import { useImportSelection } from './useImportSelection';

interface ImportReviewProps {
    header: ReactNode;
    preview: ImportPreview;
    onChangeFile: () => void;
    onImported: (result: ImportResult) => void;
}

/** Shows what a file would add, and imports the user's choice of it. */
export function ImportReview({
    header,
    preview,
    onChangeFile,
    onImported,
}: ImportReviewProps): ReactElement {
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const dispatch = useAppDispatch();
    const { progress, error, runTask } = useTransferTask();
    const selection = useImportSelection(preview.newSpots);
    const [activityId, setActivityId] = useState<ActivityId | null>(null);
    const [isPickerVisible, setIsPickerVisible] = useState(false);

    const spotCount = selection.selectedSpots.size;
    const visitCount = preview.addedVisits.length;
    const needsActivity =
        selection.maxCount > 0 && preview.newSpots.some((spot) => spot.activityId === null);

    function startImport(): Promise<void> {
        return runTask(async ({ onProgress }) => {
            const selectedSpots = [...selection.selectedSpots];
            const request = { preview, selectedSpots, defaultActivityId: activityId, onProgress };
            onImported(await dispatch(importSpots(request)));
            haptics.playEffect('success');
        });
    }

    function renderAction(): ReactElement {
        if (progress !== null) {
            return <TransferProgress label={t('transfer.import.importing')} progress={progress} />;
        }
        if (spotCount === 0) {
            const label =
                visitCount > 0
                    ? t('transfer.import.importVisits', { count: visitCount })
                    : t('transfer.import.nothingToImport');
            return <Button label={label} disabled={visitCount === 0} onPress={startImport} />;
        }
        if (needsActivity && activityId === null) {
            return <Button label={t('common.continue')} onPress={() => setIsPickerVisible(true)} />;
        }
        return (
            <Button
                icon="tray-arrow-down"
                label={t('transfer.import.importSpots', { count: spotCount })}
                onPress={startImport}
            />
        );
    }

    const footer = (
        <>
            {error !== null && <Banner variant="error" message={t('transfer.import.saveFailed')} />}
            {renderAction()}
        </>
    );
    return (
        <Screen padded={false} header={header} footer={footer}>
            <ImportList preview={preview} selection={selection}>
                <ImportSummary
                    preview={preview}
                    maxSpotCount={selection.maxCount}
                    needsActivity={needsActivity}
                    activityId={activityId}
                    disabled={progress !== null}
                    onChangeFile={onChangeFile}
                    onChangeActivity={setActivityId}
                />
            </ImportList>
            <ActivityPicker
                visible={isPickerVisible}
                value={activityId}
                onChange={setActivityId}
                onClose={() => setIsPickerVisible(false)}
            />
        </Screen>
    );
}
