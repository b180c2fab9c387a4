import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoCluster } from '../../domain/photoClusters';
import { selectSuggestionSections, type SuggestionCandidate } from '../../domain/suggestions';
import { useFormatters } from '../../locales/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectSpots } from '../../store/spots.slice';
import { SectionHeader, useBottomInset } from '../ui';
import { AccessBanner } from './AccessBanner';
import { FrequentLocationsToggle } from './FrequentLocationsToggle';
import { NoSuggestions } from './NoSuggestions';
import { ScanStatusCard } from './ScanStatusCard';
import { SuggestionCard } from './SuggestionCard';
import { useStyles } from './SuggestionList.styles';
import { SuggestionMapSheet } from './SuggestionMapSheet';
import type { PhotoScan } from './usePhotoScan';
import { useSuggestionActions } from './useSuggestionActions';

type Row = SuggestionCandidate | 'frequentToggle';

interface SuggestionListProps {
    scan: PhotoScan;
    candidates: SuggestionCandidate[];
    reviewed: PhotoCluster[];
}

export function SuggestionList({ scan, candidates, reviewed }: SuggestionListProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const bottomInset = useBottomInset();
    const spots = useAppSelector(selectSpots);
    const actions = useSuggestionActions();
    const [isExpanded, setIsExpanded] = useState(false);
    // The candidate outlives `visible`, so that the sheet keeps its content while it closes.
    const [mapSheet, setMapSheet] = useState<{
        candidate: SuggestionCandidate;
        visible: boolean;
    }>();

    const { outings, frequentLocations } = useMemo(
        () => selectSuggestionSections(candidates, spots, reviewed),
        [candidates, spots, reviewed],
    );
    const frequentCount = frequentLocations.length;
    const count = outings.length + frequentCount;
    const rows = useMemo(
        (): Row[] =>
            frequentLocations.length === 0
                ? outings
                : [...outings, 'frequentToggle', ...(isExpanded ? frequentLocations : [])],
        [outings, frequentLocations, isExpanded],
    );

    const renderRow = useCallback(
        ({ item: row }: ListRenderItemInfo<Row>): ReactElement => (
            <View style={styles.row}>
                {row === 'frequentToggle' ? (
                    <FrequentLocationsToggle
                        count={frequentCount}
                        isExpanded={isExpanded}
                        onChange={setIsExpanded}
                    />
                ) : (
                    <SuggestionCard
                        candidate={row}
                        actions={actions}
                        onShowMap={() => setMapSheet({ candidate: row, visible: true })}
                    />
                )}
            </View>
        ),
        [actions, frequentCount, isExpanded, styles],
    );

    const header = (
        <View style={styles.header}>
            <ScanStatusCard scan={scan} />
            {(count > 0 || scan.status !== 'locationDenied') && <AccessBanner scan={scan} />}
            {count > 0 && (
                <SectionHeader
                    title={t('discovery.suggestions.title')}
                    detail={
                        scan.status === 'completed'
                            ? formatNumber(count)
                            : t('discovery.suggestions.countSoFar', { count })
                    }
                />
            )}
        </View>
    );

    return (
        <>
            <FlashList
                data={rows}
                renderItem={renderRow}
                keyExtractor={(row) => (row === 'frequentToggle' ? row : row.assetIds[0])}
                getItemType={(row) => (row === 'frequentToggle' ? row : 'candidate')}
                ListHeaderComponent={header}
                ListEmptyComponent={<NoSuggestions scan={scan} />}
                // Following a row would scroll the list each time the scan ranks that row anew.
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
            />
            {mapSheet && (
                <SuggestionMapSheet
                    {...mapSheet}
                    actions={actions}
                    onClose={() => setMapSheet({ ...mapSheet, visible: false })}
                />
            )}
        </>
    );
}
