import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import type { Media } from '../../domain/types';
import { FamilyCover, MediaImage, PressableScale, useSelectionHandler } from '../ui';
import { useStyles } from './styles';

interface PicturePickerProps {
    photos: Media[];
    familyId: FamilyId;
    /** `null` selects the family's cover. */
    selectedPhoto: Media | null;
    onSelect: (photo: Media | null) => void;
}

export function PicturePicker({
    photos,
    familyId,
    selectedPhoto,
    onSelect,
}: PicturePickerProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const handleSelect = useSelectionHandler(onSelect);
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('share.picture')}
            showsHorizontalScrollIndicator={false}
            style={styles.optionScroller}
            contentContainerStyle={styles.options}
        >
            {[...photos, null].map((photo, index) => {
                const isSelected = photo?.id === selectedPhoto?.id;
                return (
                    <PressableScale
                        key={photo?.id ?? familyId}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={
                            photo
                                ? t('share.photoOption', { photoNumber: index + 1 })
                                : t('share.illustrationOption')
                        }
                        onPress={() => handleSelect(photo)}
                        style={[styles.option, isSelected && styles.selectedOption]}
                    >
                        {photo ? (
                            <MediaImage mediaId={photo.id} style={styles.optionImage} />
                        ) : (
                            <FamilyCover familyId={familyId} style={styles.optionImage} />
                        )}
                    </PressableScale>
                );
            })}
        </ScrollView>
    );
}
