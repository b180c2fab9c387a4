import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_SPOT_FILTER } from '../../domain/spotSearch';
import type { SpotSummary } from '../../domain/types';
import { EmptyState, IconButton, SearchBar, useBottomInset } from '../ui';
import { ActivityFilterSheet } from './ActivityFilterSheet';
import { FilterChips } from './FilterChips';
import { ResultsHeader } from './ResultsHeader';
import { SpotRow } from './SpotRow';
import { useStyles } from './styles';
import { useSpotSearch } from './useSpotSearch';

interface SpotBrowserProps {
    onRequestDelete: (spot: SpotSummary) => void;
}

/** The search field, the filters and the virtualized results. */
export function SpotBrowser({ onRequestDelete }: SpotBrowserProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const bottomInset = useBottomInset();
    const search = useSpotSearch();
    const { filter, updateFilter, sortOrder } = search;
    const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
    const listRef = useRef<FlashListRef<SpotSummary>>(null);

    useScrollToTop(listRef);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [filter, sortOrder]);

    const renderRow = useCallback(
        ({ item }: ListRenderItemInfo<SpotSummary>): ReactElement => (
            <SpotRow spot={item} onRequestDelete={onRequestDelete} />
        ),
        [onRequestDelete],
    );

    return (
        <>
            <SearchBar
                value={filter.query}
                onChangeText={(query) => updateFilter({ query })}
                placeholder={t('spotList.searchPlaceholder')}
                style={styles.searchBar}
            >
                <IconButton
                    icon="tune-variant"
                    label={t('spotList.filterByActivity')}
                    variant={filter.activityId ? 'tonal' : 'plain'}
                    size="small"
                    onPress={() => setIsFilterSheetOpen(true)}
                />
            </SearchBar>
            <FilterChips search={search} />
            <FlashList
                ref={listRef}
                data={search.results}
                keyExtractor={(spot) => spot.id}
                renderItem={renderRow}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottomInset }}
                ListHeaderComponent={<ResultsHeader search={search} />}
                ListEmptyComponent={
                    <EmptyState
                        icon="magnify"
                        families={['water', 'lake', 'peaks']}
                        title={t('spotList.noResults.title')}
                        message={t('spotList.noResults.message')}
                        secondaryAction={{
                            label: t('spotList.noResults.showAll'),
                            onPress: () => updateFilter(EMPTY_SPOT_FILTER),
                        }}
                        style={styles.noResults}
                    />
                }
            />
            <ActivityFilterSheet
                visible={isFilterSheetOpen}
                facets={search.facets}
                selectedActivityId={filter.activityId}
                onSelect={(activityId) => updateFilter({ activityId, familyId: null })}
                onClose={() => setIsFilterSheetOpen(false)}
            />
        </>
    );
}
