import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivity, getFamily } from '../../domain/catalog';
import { containsCoordinates } from '../../domain/share/shareCard';
import type { Media, SpotDetail } from '../../domain/types';
import { MAX_NAME_LENGTH } from '../../domain/validation';
import { useDependencies } from '../../providers/DependenciesProvider';
import { Card, Dialog, IconButton, IconTile, ScreenHeader, SwitchItem, TextField } from '../ui';
import { PicturePicker } from './PicturePicker';
import { ShareCardLayout } from './ShareCardLayout';
import { SpotShareCard } from './SpotShareCard';

interface SpotCardEditorProps {
    detail: SpotDetail;
    onClose: () => void;
}

/** The choices made here apply to one card. None is stored. */
export function SpotCardEditor({
    detail: { spot, media },
    onClose,
}: SpotCardEditorProps): ReactElement {
    const { t } = useTranslation();
    const { documents } = useDependencies();
    const { familyId } = getActivity(spot.activityId);
    const photos = media.filter((item) => item.kind === 'photo');

    const [photo, setPhoto] = useState<Media | null>(
        photos.find(({ id }) => id === spot.coverMediaId) ?? photos[0] ?? null,
    );
    const [isLocationIncluded, setIsLocationIncluded] = useState(false);
    const [customTitle, setCustomTitle] = useState<string | null>(null);
    const [isEditingTitle, setIsEditingTitle] = useState(false);

    const neutralTitle = t(getFamily(familyId).nameKey);
    const title = customTitle ?? (containsCoordinates(spot.name) ? '' : spot.name);

    return (
        <ShareCardLayout
            header={
                <ScreenHeader title={t('common.share')} onClose={onClose}>
                    <IconButton
                        icon="pencil-outline"
                        label={t('share.editTitle')}
                        onPress={() => setIsEditingTitle(true)}
                    />
                </ScreenHeader>
            }
            card={
                <SpotShareCard
                    title={title.trim() || neutralTitle}
                    activityId={spot.activityId}
                    rating={spot.rating}
                    photoUri={photo && documents.getUri(photo.localUri)}
                    position={isLocationIncluded ? spot : null}
                />
            }
        >
            {photos.length > 0 && (
                <PicturePicker
                    photos={photos}
                    familyId={familyId}
                    selectedPhoto={photo}
                    onSelect={setPhoto}
                />
            )}
            <Card padded={false}>
                <SwitchItem
                    leading={
                        <IconTile
                            icon={isLocationIncluded ? 'map-marker' : 'map-marker-off'}
                            variant={isLocationIncluded ? 'highlight' : 'tonal'}
                        />
                    }
                    title={t('share.includeLocation')}
                    subtitle={t(isLocationIncluded ? 'share.locationOn' : 'share.locationOff')}
                    value={isLocationIncluded}
                    onValueChange={setIsLocationIncluded}
                />
            </Card>
            <Dialog
                visible={isEditingTitle}
                title={t('share.editTitle')}
                message={t('share.titleHelp')}
                cancelLabel={t('common.done')}
                onClose={() => setIsEditingTitle(false)}
            >
                <TextField
                    autoFocus
                    selectTextOnFocus
                    label={t('share.titleLabel')}
                    value={title}
                    placeholder={neutralTitle}
                    maxLength={MAX_NAME_LENGTH}
                    returnKeyType="done"
                    onChangeText={setCustomTitle}
                    onSubmitEditing={() => setIsEditingTitle(false)}
                />
            </Dialog>
        </ShareCardLayout>
    );
}
