import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPOT_SORT_ORDERS, type SpotSortOrder } from '../../domain/spotSearch';
import { type IconName, OptionSheet, Text, TextLink } from '../ui';
import { PositionBanner } from './PositionBanner';
import { useStyles } from './styles';
import type { SpotSearch } from './useSpotSearch';

const SORT_ICONS: Record<SpotSortOrder, IconName> = {
    newest: 'calendar-plus-outline',
    lastVisit: 'history',
    rating: 'star-outline',
    nearest: 'near-me',
    name: 'sort-alphabetical-ascending',
};

/** The result count and the sort control. */
export function ResultsHeader({ search }: { search: SpotSearch }): ReactElement {
    const { results, sortOrder, setSortOrder } = search;
    const styles = useStyles();
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const sortLabel = t(`spotList.sortOrders.${sortOrder}`);

    return (
        <View>
            <View style={styles.resultsRow}>
                <Text accessibilityLiveRegion="polite" variant="caption" color="textSecondary">
                    {t('common.spotCount', { count: results.length })}
                </Text>
                <TextLink
                    icon="swap-vertical"
                    label={sortLabel}
                    aria-label={t('spotList.sortedBy', { order: sortLabel })}
                    onPress={() => setIsSheetOpen(true)}
                />
            </View>
            {sortOrder === 'nearest' && <PositionBanner style={styles.positionBanner} />}
            <OptionSheet
                visible={isSheetOpen}
                title={t('spotList.sortBy')}
                options={SPOT_SORT_ORDERS.map((key) => ({
                    key,
                    icon: SORT_ICONS[key],
                    title: t(`spotList.sortOrders.${key}`),
                }))}
                selectedKey={sortOrder}
                onSelect={setSortOrder}
                onClose={() => setIsSheetOpen(false)}
            />
        </View>
    );
}
