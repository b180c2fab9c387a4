import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaSource } from '../../ports/MediaPicker';
import { toMediaSource } from '../../ports/PhotoLibrary';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useGetSuggestionDetailsQuery } from '../../store/discovery.queries';
import { Card, Divider, IconTile, ListItem, SwitchItem } from '../ui';
import { PhotoSelectionSheet } from './PhotoSelectionSheet';

interface SuggestionFieldsProps {
    suggestionId: string;
    /** The library assets in the form, whether copied or still queued. */
    attachedAssetIds: readonly string[];
    /** How many more media items the spot can hold. */
    freeSlotCount: number;
    onChangePhotos: (addedSources: MediaSource[], removedAssetIds: string[]) => void;
    addsPastVisits: boolean;
    onChangeAddsPastVisits: (addsPastVisits: boolean) => void;
}

/** The fields that the spot form gains when it accepts a suggestion. */
export function SuggestionFields({
    suggestionId,
    attachedAssetIds,
    freeSlotCount,
    onChangePhotos,
    addsPastVisits,
    onChangeAddsPastVisits,
}: SuggestionFieldsProps): ReactElement | null {
    const { t } = useTranslation();
    const { photoLibrary } = useDependencies();
    const { data: details } = useGetSuggestionDetailsQuery(suggestionId);
    const suggestedIds = useMemo(
        () => new Set(details?.photos.map(({ assetId }) => assetId)),
        [details],
    );
    const attachedIds = attachedAssetIds.filter((assetId) => suggestedIds.has(assetId));
    const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (!details?.photos.length) {
        return null;
    }
    const { photos, pastVisits } = details;

    function openSheet(): void {
        setSelectedIds(attachedIds);
        setIsSheetVisible(true);
    }

    function applySelection(): void {
        setIsSheetVisible(false);
        const addedIds = new Set(selectedIds.filter((assetId) => !attachedIds.includes(assetId)));
        onChangePhotos(
            photos
                .filter(({ assetId }) => addedIds.has(assetId))
                .map((photo) => toMediaSource(photoLibrary, photo)),
            attachedIds.filter((assetId) => !selectedIds.includes(assetId)),
        );
    }

    return (
        <Card padded={false}>
            <ListItem
                leading={<IconTile icon="image-multiple-outline" />}
                title={t('discovery.form.choosePhotos')}
                subtitle={t('discovery.form.chosenCount', {
                    chosenCount: attachedIds.length,
                    count: photos.length,
                })}
                onPress={openSheet}
            />
            {pastVisits.length > 0 && (
                <>
                    <Divider />
                    <SwitchItem
                        leading={<IconTile icon="history" />}
                        title={t('discovery.form.pastVisits', { count: pastVisits.length })}
                        subtitle={t('discovery.form.pastVisitsHint')}
                        value={addsPastVisits}
                        onValueChange={onChangeAddsPastVisits}
                    />
                </>
            )}
            <PhotoSelectionSheet
                visible={isSheetVisible}
                photos={photos}
                selectedIds={selectedIds}
                maxCount={attachedIds.length + freeSlotCount}
                onChange={setSelectedIds}
                onClose={applySelection}
            />
        </Card>
    );
}
