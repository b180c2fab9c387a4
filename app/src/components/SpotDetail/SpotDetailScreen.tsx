import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotDetail } from '../../domain/types';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetSpotDetailQuery } from '../../store/spot.queries';
import { DeleteSpotDialog } from '../SpotList/DeleteSpotDialog';
import { EmptyState, ErrorState, LoadingState, Screen, ScreenHeader } from '../ui';
import { SpotDetailContent } from './SpotDetailContent';

export function SpotDetailScreen({
    navigation,
    route,
}: RootScreenProps<'SpotDetail'>): ReactElement {
    const { t } = useTranslation();
    const { currentData, isError, refetch } = useGetSpotDetailQuery(route.params.spotId);
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    // A deleted spot stays on screen during the exit transition.
    const [deletedDetail, setDeletedDetail] = useState<SpotDetail | null>(null);
    const detail = deletedDetail ?? currentData;

    if (!detail) {
        return (
            <Screen scrollable header={<ScreenHeader onBack={navigation.goBack} />}>
                {detail === null && (
                    <EmptyState
                        icon="map-marker-off-outline"
                        title={t('spotDetail.missing.title')}
                        message={t('spotDetail.missing.message')}
                    />
                )}
                {detail === undefined &&
                    (isError ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
            </Screen>
        );
    }
    return (
        <>
            <SpotDetailContent
                detail={detail}
                initialVisitForm={route.params.visitForm}
                onDelete={() => setIsConfirmingDeletion(true)}
            />
            <DeleteSpotDialog
                spot={
                    isConfirmingDeletion
                        ? { ...detail.spot, visitCount: detail.visits.length }
                        : null
                }
                onClose={() => setIsConfirmingDeletion(false)}
                onDeleted={() => {
                    setDeletedDetail(detail);
                    navigation.goBack();
                }}
            />
        </>
    );
}
