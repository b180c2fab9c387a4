import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    isUnlocked,
    TROPHY_TIERS,
    type TrophyId,
    type TrophyStatus,
} from '../../domain/progress/trophies';
import { useAppTheme } from '../../theme';
import { EmptyState, StatCard, Tabs, useBottomInset } from '../ui';
import { Medal } from './Medal';
import { useStyles } from './styles';
import { TrophySheet } from './TrophySheet';
import { TrophyTile } from './TrophyTile';
import { useColumnCount } from './useColumnCount';

const MIN_TILE_WIDTH = 104;
const FILTERS = ['all', 'unlocked', 'locked'] as const;

export function TrophyCollection({ trophies }: { trophies: TrophyStatus[] }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const { spacing } = useAppTheme();
    const bottomInset = useBottomInset();
    const columnCount = useColumnCount(MIN_TILE_WIDTH);
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
    const [selectedId, setSelectedId] = useState<TrophyId | null>(null);
    const visibleTrophies = trophies.filter(
        (trophy) => filter === 'all' || isUnlocked(trophy) === (filter === 'unlocked'),
    );

    return (
        <>
            <View style={styles.summary}>
                <StatCard
                    stats={TROPHY_TIERS.map((tier) => ({
                        value: String(
                            trophies.filter((trophy) => trophy.tier === tier && isUnlocked(trophy))
                                .length,
                        ),
                        label: t(`trophies.tiers.${tier}`),
                        leading: <Medal tier={tier} icon="star" size={26} />,
                    }))}
                />
                <Tabs
                    tabs={FILTERS.map((key) => ({ key, label: t(`trophies.filters.${key}`) }))}
                    selectedKey={filter}
                    onSelect={setFilter}
                />
            </View>
            <FlashList
                // A new key returns the list to the top when the filter changes.
                key={filter}
                data={visibleTrophies}
                numColumns={columnCount}
                keyExtractor={(trophy) => trophy.id}
                renderItem={({ item }) => <TrophyTile trophy={item} onSelect={setSelectedId} />}
                ListEmptyComponent={
                    filter === 'all' ? null : (
                        <EmptyState
                            icon="trophy-outline"
                            style={styles.emptyState}
                            title={t(`trophies.empty.${filter}.title`)}
                            message={t(`trophies.empty.${filter}.message`)}
                        />
                    )
                }
                contentContainerStyle={[styles.grid, { paddingBottom: bottomInset + spacing.md }]}
            />
            <TrophySheet
                trophy={trophies.find((trophy) => trophy.id === selectedId)}
                onClose={() => setSelectedId(null)}
            />
        </>
    );
}
