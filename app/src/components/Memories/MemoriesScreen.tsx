import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemoryFeed } from '../../domain/progress/memories';
import { useFormatters } from '../../locales/useFormatters';
import { useGetMemoryFeedQuery } from '../../store/memory.queries';
import { Card, EmptyState, ErrorState, LoadingState, Screen, ScreenHeader } from '../ui';
import { MemoryList } from './MemoryList';
import { NotificationSetting } from './NotificationSetting';
import { PremiumMemoriesCard } from './PremiumMemoriesCard';

function EmptyMemories({ nextMemoryDate }: Pick<MemoryFeed, 'nextMemoryDate'>): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const navigation = useNavigation();
    return (
        <>
            <EmptyState
                families={['meadow', 'peaks', 'snow']}
                title={t('memories.empty.title')}
                message={
                    nextMemoryDate === null
                        ? t('memories.empty.withoutDate')
                        : t('memories.empty.withDate', { date: formatDate(nextMemoryDate) })
                }
                primaryAction={{
                    label: t('common.scanPhotos'),
                    icon: 'image-search-outline',
                    onPress: () => navigation.navigate('PhotoDiscovery'),
                }}
            />
            <Card padded={false}>
                <NotificationSetting />
            </Card>
            <PremiumMemoriesCard />
        </>
    );
}

export function MemoriesScreen(): ReactElement {
    const { t } = useTranslation();
    const { data: feed, isError, refetch } = useGetMemoryFeedQuery();
    const header = <ScreenHeader title={t('memories.title')} />;

    if (isError || !feed) {
        return (
            <Screen header={header}>
                {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
            </Screen>
        );
    }
    if (feed.memories.length === 0) {
        return (
            <Screen header={header} scrollable>
                <EmptyMemories nextMemoryDate={feed.nextMemoryDate} />
            </Screen>
        );
    }
    return (
        <Screen header={header} padded={false}>
            <MemoryList feed={feed} />
        </Screen>
    );
}
