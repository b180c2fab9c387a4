import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotSummary } from '../../domain/types';
import type { RootScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import { selectIsAppActive } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { selectSpotById } from '../../store/spots.slice';
import { useLivePosition } from '../MapCanvas/useSensor';
import { useLocateRequest } from '../SpotList/useLocateRequest';
import { EmptyState, LoadingState, Screen, ScreenHeader, SpotCard } from '../ui';
import { CompassGuidance } from './CompassGuidance';

function CompassContent({ spot }: { spot: SpotSummary }): ReactElement {
    const { t } = useTranslation();
    const { clock, systemLinks } = useDependencies();
    const fix = useLivePosition();
    const isAppActive = useAppSelector(selectIsAppActive);
    // The position is not watched in the background, so its age counts from each activation.
    const activatedAt = useMemo(() => (isAppActive ? clock.now() : 0), [clock, isAppActive]);
    const { status, retryRequest } = useLocateRequest();
    const isStale = fix === null || fix.timestamp < activatedAt - millisecondsInMinute;

    // A stale fix is better than none while a new one can still arrive.
    const isBlocked = status === 'denied' || status === 'servicesOff';
    if (fix && !(isStale && isBlocked)) {
        return <CompassGuidance fix={fix} isStale={isStale} target={spot} />;
    }
    if (status === 'locating' || status === 'located') {
        return <LoadingState label={t('directions.compass.locating')} />;
    }

    const retryAction = { label: t('common.retry'), onPress: retryRequest };
    const settingsAction = {
        label: t('common.openSettings'),
        onPress: () => void systemLinks.openSettings(),
    };
    return (
        <EmptyState
            icon="crosshairs-off"
            title={t(`spotEdit.here.${status}.title`)}
            message={t(`directions.locationFailures.${status}`)}
            primaryAction={status === 'denied' ? settingsAction : retryAction}
        />
    );
}

export function CompassScreen({ navigation, route }: RootScreenProps<'Compass'>): ReactElement {
    const { t } = useTranslation();
    const spot = useAppSelector((state) => selectSpotById(state, route.params.spotId));

    return (
        <Screen
            scrollable
            header={
                <ScreenHeader title={t('directions.compass.title')} onBack={navigation.goBack} />
            }
        >
            {spot ? (
                <>
                    <SpotCard variant="compact" spot={spot} />
                    <CompassContent spot={spot} />
                </>
            ) : (
                <EmptyState icon="map-marker-off" title={t('directions.compass.spotMissing')} />
            )}
        </Screen>
    );
}
