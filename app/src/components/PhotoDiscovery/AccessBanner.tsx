import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { Banner } from '../ui';
import type { PhotoScan } from './usePhotoScan';

/** Offers wider access when the system hides some photos, or their locations, from the scan. */
export function AccessBanner({ scan }: { scan: PhotoScan }): ReactElement | null {
    const { t } = useTranslation();
    const { photoLibrary, systemLinks } = useDependencies();

    if (scan.status === 'locationDenied') {
        return (
            <Banner
                icon="map-marker-off-outline"
                title={t('discovery.locationDenied.title')}
                message={t('discovery.locationDenied.message')}
                action={{
                    label: t('common.openSettings'),
                    onPress: () => void systemLinks.openSettings(),
                }}
            />
        );
    }
    if (scan.permission === 'limited') {
        return (
            <Banner
                variant="info"
                icon="image-multiple-outline"
                title={t('discovery.limited.title')}
                message={t('discovery.limited.message')}
                action={{
                    label: t('discovery.limited.chooseMore'),
                    onPress: () => void photoLibrary.selectMorePhotos().finally(scan.startScan),
                }}
            />
        );
    }
    return null;
}
