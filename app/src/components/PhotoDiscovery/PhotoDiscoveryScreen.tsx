import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetReviewedSuggestionsQuery } from '../../store/discovery.queries';
import { ErrorState, LoadingState, Screen, ScreenHeader } from '../ui';
import { PhotoAccessScreen } from './PhotoAccessScreen';
import { SuggestionList } from './SuggestionList';
import { usePhotoScan } from './usePhotoScan';

export function PhotoDiscoveryScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const scan = usePhotoScan();
    const reviewedQuery = useGetReviewedSuggestionsQuery();
    const header = <ScreenHeader title={t('discovery.title')} onBack={navigation.goBack} />;

    function retryLoading(): void {
        void reviewedQuery.refetch();
        void scan.startScan();
    }

    if (scan.permission === 'undetermined' || scan.permission === 'denied') {
        return <PhotoAccessScreen header={header} scan={scan} />;
    }
    if (scan.candidates && reviewedQuery.data) {
        return (
            <Screen header={header} padded={false}>
                <SuggestionList
                    scan={scan}
                    candidates={scan.candidates}
                    reviewed={reviewedQuery.data}
                />
            </Screen>
        );
    }
    const hasFailed = scan.status === 'failed' || reviewedQuery.isError;
    return (
        <Screen header={header} scrollable>
            {hasFailed ? <ErrorState onRetry={retryLoading} /> : <LoadingState />}
        </Screen>
    );
}
