import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../locales/useFormatters';
import {
    useGetChallengesQuery,
    useGetJournalTotalsQuery,
    useGetProgressQuery,
    useGetTrophiesQuery,
} from '../../store/progress.queries';
import {
    Card,
    ErrorState,
    IconButton,
    IconTile,
    ListGroup,
    ListItem,
    LoadingState,
    Screen,
    ScreenHeader,
    SectionHeader,
    StatCard,
} from '../ui';
import { ChallengeItem } from './ChallengeItem';
import { LevelCard } from './LevelCard';
import { TrophyPreview } from './TrophyPreview';
import { VisitChart } from './VisitChart';

function ProfileContent(): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const navigation = useNavigation();
    const queries = [
        useGetProgressQuery(),
        useGetJournalTotalsQuery(),
        useGetChallengesQuery(),
        useGetTrophiesQuery(),
    ] as const;
    const [{ data: progress }, { data: totals }, { data: challenges }, { data: trophies }] =
        queries;

    if (queries.some((query) => query.isError)) {
        return <ErrorState onRetry={() => queries.forEach((query) => query.refetch())} />;
    }
    if (!progress || !totals || !challenges || !trophies) {
        return <LoadingState />;
    }

    const counts = [
        ['spots', totals.spotCount],
        ['visits', totals.visitCount],
        ['days', progress.visitDates.length],
    ] as const;
    return (
        <>
            <LevelCard progress={progress} />
            <StatCard
                stats={counts.map(([key, count]) => ({
                    value: formatNumber(count),
                    label: t(`profile.stats.${key}`, { count }),
                }))}
            />
            <SectionHeader title={t('challenges.title')} />
            <ListGroup inset={false}>
                {challenges.map((challenge) => (
                    <ChallengeItem key={challenge.id} challenge={challenge} />
                ))}
            </ListGroup>
            <TrophyPreview trophies={trophies} />
            <SectionHeader title={t('profile.chart.title')} detail={t('profile.chart.period')} />
            <VisitChart months={totals.recentMonths} />
            <Card padded={false}>
                <ListItem
                    title={t('profile.yearInReview.title')}
                    subtitle={t('profile.yearInReview.subtitle')}
                    leading={<IconTile icon="calendar-star" variant="highlight" />}
                    onPress={() => navigation.navigate('YearInReview')}
                />
            </Card>
        </>
    );
}

export function ProfileScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const header = (
        <ScreenHeader title={t('profile.title')}>
            <IconButton
                icon="crown-outline"
                label={t('common.premium')}
                onPress={() => navigation.navigate('Premium')}
            />
            <IconButton
                icon="cog-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
            />
        </ScreenHeader>
    );
    return (
        <Screen header={header} scrollable>
            <ProfileContent />
        </Screen>
    );
}
