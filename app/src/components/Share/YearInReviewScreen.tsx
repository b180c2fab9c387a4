import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { chooseDefaultReview } from '../../domain/share/yearReview';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useGetYearReviewsQuery } from '../../store/transfer.queries';
import { PendingScreen } from '../Transfer/PendingScreen';
import { Chip, EmptyState, Footnote, Screen, ScreenHeader } from '../ui';
import { ShareCardLayout } from './ShareCardLayout';
import { useStyles } from './styles';
import { YearShareCard } from './YearShareCard';

export function YearInReviewScreen({ navigation }: RootScreenProps<'YearInReview'>): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const { data: reviews, isError, refetch } = useGetYearReviewsQuery();
    const [selectedYear, setSelectedYear] = useState<number | null>(null);
    const header = <ScreenHeader title={t('share.year.title')} onClose={navigation.goBack} />;

    if (!reviews) {
        return <PendingScreen header={header} hasFailed={isError} onRetry={refetch} />;
    }
    if (reviews.length === 0) {
        return (
            <Screen scrollable header={header}>
                <EmptyState
                    families={['snow', 'meadow', 'forest']}
                    title={t('share.year.emptyTitle')}
                    message={t('share.year.emptyMessage')}
                    primaryAction={{
                        label: t('common.scanPhotos'),
                        icon: 'image-search-outline',
                        onPress: () => navigation.replace('PhotoDiscovery'),
                    }}
                />
            </Screen>
        );
    }

    const review =
        reviews.find(({ year }) => year === selectedYear) ?? chooseDefaultReview(reviews, today);
    return (
        <ShareCardLayout header={header} card={<YearShareCard key={review.year} review={review} />}>
            {reviews.length > 1 && (
                <ScrollView
                    horizontal
                    role="radiogroup"
                    aria-label={t('share.year.selector')}
                    showsHorizontalScrollIndicator={false}
                    style={styles.optionScroller}
                    contentContainerStyle={[styles.options, styles.yearOptions]}
                >
                    {reviews.map(({ year }) => (
                        <Chip
                            key={year}
                            label={String(year)}
                            selected={year === review.year}
                            onPress={() => setSelectedYear(year)}
                        />
                    ))}
                </ScrollView>
            )}
            <Footnote icon="map-marker-off-outline" text={t('share.noPosition')} />
        </ShareCardLayout>
    );
}
