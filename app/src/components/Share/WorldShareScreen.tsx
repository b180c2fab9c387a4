import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useGetProgressQuery } from '../../store/progress.queries';
import { selectSpotCount } from '../../store/spots.slice';
import { PendingScreen } from '../Transfer/PendingScreen';
import { Footnote, ScreenHeader } from '../ui';
import { ShareCardLayout } from './ShareCardLayout';
import { WorldShareCard } from './WorldShareCard';

export function WorldShareScreen({
    navigation,
    route,
}: RootScreenProps<'WorldShare'>): ReactElement {
    const { t } = useTranslation();
    const spotCount = useAppSelector(selectSpotCount);
    const { data: progress, isError, refetch } = useGetProgressQuery();
    const header = <ScreenHeader title={t('common.share')} onClose={navigation.goBack} />;

    if (!progress) {
        return <PendingScreen header={header} hasFailed={isError} onRetry={refetch} />;
    }
    return (
        <ShareCardLayout
            header={header}
            card={
                <WorldShareCard
                    imageUri={route.params.imageUri}
                    tierProgress={progress.tierProgress}
                    spotCount={spotCount}
                />
            }
        >
            <Footnote icon="map-marker-off-outline" text={t('share.noPosition')} />
        </ShareCardLayout>
    );
}
