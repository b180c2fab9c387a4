import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import { MapUnavailable } from '../MapCanvas/MapUnavailable';
import { Screen, ScreenHeader } from '../ui';
import { SpotMap } from './SpotMap';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
    const { t } = useTranslation();
    const { config } = useDependencies();

    if (!config.isMapAvailable) {
        return (
            <Screen scrollable header={<ScreenHeader title={t('common.tabs.map')} />}>
                <MapUnavailable
                    action={{
                        label: t('map.showSpots'),
                        onPress: () => navigation.navigate('Spots'),
                    }}
                />
            </Screen>
        );
    }
    return (
        <SpotMap
            requestedSpotId={route.params?.spotId}
            onRequestHandled={() => navigation.setParams({ spotId: undefined })}
        />
    );
}
