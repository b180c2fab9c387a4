import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getActivity, getFamily } from '../../domain/catalog';
import { useAppTheme } from '../../theme';
import { Chip } from '../ui';
import { useStyles } from './styles';
import type { SpotSearch } from './useSpotSearch';

export function FilterChips({ search }: { search: SpotSearch }): ReactElement {
    const { facets, filter, updateFilter, hasCriteria, clearCriteria } = search;
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();

    return (
        // The key resets the scroll offset, so that the chip of a chosen activity is in view.
        <ScrollView
            key={filter.activityId}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.chipScroller}
            contentContainerStyle={styles.chipRow}
        >
            <Chip
                role="checkbox"
                label={t('common.all')}
                selected={!hasCriteria}
                onPress={clearCriteria}
            />
            {filter.activityId && (
                <Chip
                    role="checkbox"
                    selected
                    icon="close"
                    label={t(getActivity(filter.activityId).nameKey)}
                    onPress={() => updateFilter({ activityId: null })}
                />
            )}
            <Chip
                role="checkbox"
                icon="heart"
                iconTint={theme.colors.accent}
                label={t('spotList.favourites')}
                selected={filter.favouritesOnly}
                onPress={() => updateFilter({ favouritesOnly: !filter.favouritesOnly })}
            />
            {facets.map(({ familyId }) => (
                <Chip
                    key={familyId}
                    role="checkbox"
                    icon={getFamily(familyId).icon}
                    iconTint={theme.familyColors[familyId]}
                    label={t(getFamily(familyId).nameKey)}
                    selected={familyId === filter.familyId}
                    onPress={() =>
                        updateFilter({
                            familyId: familyId === filter.familyId ? null : familyId,
                            activityId: null,
                        })
                    }
                />
            ))}
        </ScrollView>
    );
}
