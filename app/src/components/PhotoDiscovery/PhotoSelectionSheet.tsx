import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { DatedPhoto } from '../../domain/photoDays';
import { useFormatters } from '../../locales/useFormatters';
import {
    BottomSheet,
    Button,
    Footnote,
    Icon,
    PressableScale,
    Text,
    TextLink,
    useSelectionHandler,
} from '../ui';
import { LibraryImage } from './LibraryImage';
import { useStyles } from './PhotoSelectionSheet.styles';

const COLUMN_COUNT = 3;
const MAX_GRID_HEIGHT_RATIO = 0.6;

interface PhotoSelectionSheetProps {
    visible: boolean;
    photos: readonly DatedPhoto[];
    selectedIds: readonly string[];
    maxCount: number;
    onChange: (selectedIds: readonly string[]) => void;
    onClose: () => void;
}

export function PhotoSelectionSheet({
    visible,
    photos,
    selectedIds,
    maxCount,
    onChange,
    onClose,
}: PhotoSelectionSheetProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const changeSelection = useSelectionHandler(onChange);
    const { width, height } = useWindowDimensions();
    const isFull = selectedIds.length >= maxCount && selectedIds.length < photos.length;
    const rowCount = Math.ceil(photos.length / COLUMN_COUNT);
    const gridHeight = Math.min((rowCount * width) / COLUMN_COUNT, height * MAX_GRID_HEIGHT_RATIO);

    function togglePhoto(assetId: string): void {
        changeSelection(
            selectedIds.includes(assetId)
                ? selectedIds.filter((selectedId) => selectedId !== assetId)
                : [...selectedIds, assetId],
        );
    }

    function renderPhoto({ item: photo }: ListRenderItemInfo<DatedPhoto>): ReactElement {
        const isSelected = selectedIds.includes(photo.assetId);
        const isDisabled = isFull && !isSelected;
        return (
            <PressableScale
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t('discovery.form.photoLabel', {
                    date: formatDate(photo.takenAt),
                    time: formatDate(photo.takenAt, 'time'),
                })}
                disabled={isDisabled}
                onPress={() => togglePhoto(photo.assetId)}
                style={styles.cell}
            >
                <LibraryImage
                    assetId={photo.assetId}
                    style={[styles.photo, isDisabled && styles.disabledPhoto]}
                />
                <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                    {isSelected && <Icon name="check-bold" size={16} color="onHighlight" />}
                </View>
            </PressableScale>
        );
    }

    const footer = (
        <>
            {isFull && <Footnote text={t('discovery.form.selectionFull')} />}
            <Button label={t('common.done')} onPress={onClose} />
        </>
    );

    return (
        <BottomSheet
            visible={visible}
            onClose={onClose}
            title={t('discovery.form.choosePhotos')}
            footer={footer}
            scrollable={false}
        >
            <View style={styles.toolbar}>
                <Text variant="caption" color="textSecondary">
                    {t('discovery.form.selection', {
                        selectedCount: selectedIds.length,
                        maxCount: Math.min(maxCount, photos.length),
                    })}
                </Text>
                {selectedIds.length > 0 && (
                    <TextLink
                        label={t('discovery.form.deselectAll')}
                        onPress={() => changeSelection([])}
                    />
                )}
            </View>
            <View style={[styles.grid, { height: gridHeight }]}>
                <FlashList
                    data={photos}
                    extraData={selectedIds}
                    numColumns={COLUMN_COUNT}
                    keyExtractor={({ assetId }) => assetId}
                    renderItem={renderPhoto}
                />
            </View>
        </BottomSheet>
    );
}
