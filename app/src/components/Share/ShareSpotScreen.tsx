import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { useGetSpotDetailQuery } from '../../store/spot.queries';
import { PendingScreen } from '../Transfer/PendingScreen';
import { ScreenHeader } from '../ui';
import { SpotCardEditor } from './SpotCardEditor';

export function ShareSpotScreen({ navigation, route }: RootScreenProps<'ShareSpot'>): ReactElement {
    const { t } = useTranslation();
    const { data: detail, isLoading, refetch } = useGetSpotDetailQuery(route.params.spotId);

    if (!detail) {
        const header = <ScreenHeader title={t('common.share')} onClose={navigation.goBack} />;
        return <PendingScreen header={header} hasFailed={!isLoading} onRetry={refetch} />;
    }
    return <SpotCardEditor key={detail.spot.id} detail={detail} onClose={navigation.goBack} />;
}
