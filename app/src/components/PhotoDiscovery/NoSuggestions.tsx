import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useSpotCreation } from '../SpotHere/useSpotCreation';
import { EmptyState, type IconName } from '../ui';
import type { PhotoScan } from './usePhotoScan';

type EmptyReason = 'searching' | 'interrupted' | 'noPhotos' | 'noLocations' | 'nothingNew';

const REASON_ICONS: Partial<Record<EmptyReason, IconName>> = {
    interrupted: 'pause',
    noPhotos: 'image-off-outline',
    noLocations: 'map-marker-off-outline',
};

function getEmptyReason({ status, progress, candidates }: PhotoScan): EmptyReason {
    if (status !== 'completed') {
        return status === 'scanning' ? 'searching' : 'interrupted';
    }
    if (progress?.totalCount === 0) {
        return 'noPhotos';
    }
    return candidates?.length === 0 ? 'noLocations' : 'nothingNew';
}

export function NoSuggestions({ scan }: { scan: PhotoScan }): ReactElement {
    const { t } = useTranslation();
    const { createSpotByTyping } = useSpotCreation();
    const { systemLinks } = useDependencies();
    const manualAction = { label: t('discovery.addManually'), onPress: createSpotByTyping };
    if (scan.status === 'locationDenied') {
        return (
            <EmptyState
                title={t('discovery.locationDenied.title')}
                message={t('discovery.locationDenied.message')}
                icon="map-marker-off-outline"
                primaryAction={{
                    label: t('common.openSettings'),
                    icon: 'cog-outline',
                    onPress: () => void systemLinks.openSettings(),
                }}
                secondaryAction={manualAction}
            />
        );
    }
    const reason = getEmptyReason(scan);
    return (
        <EmptyState
            title={t(`discovery.empty.${reason}Title`)}
            message={t(`discovery.empty.${reason}Message`)}
            families={['water', 'peaks', 'meadow']}
            icon={REASON_ICONS[reason]}
            secondaryAction={scan.status === 'completed' ? manualAction : undefined}
        />
    );
}
