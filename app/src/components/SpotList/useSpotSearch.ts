import { useMemo, useState } from 'react';

import {
    buildSpotIndex,
    EMPTY_SPOT_FILTER,
    type FamilyFacet,
    filterSpotIndex,
    listFamilyFacets,
    sortSpotIndex,
    type SpotFilter,
    type SpotSortOrder,
} from '../../domain/spotSearch';
import type { SpotSummary } from '../../domain/types';
import { selectPosition } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { selectSpots } from '../../store/spots.slice';

export interface SpotSearch {
    results: SpotSummary[];
    facets: FamilyFacet[];
    filter: SpotFilter;
    updateFilter: (changes: Partial<SpotFilter>) => void;
    /** True when a criterion other than the query is set. */
    hasCriteria: boolean;
    /** Clears every criterion except the query. */
    clearCriteria: () => void;
    sortOrder: SpotSortOrder;
    setSortOrder: (order: SpotSortOrder) => void;
}

export function useSpotSearch(): SpotSearch {
    const [filter, setFilter] = useState(EMPTY_SPOT_FILTER);
    const [sortOrder, setSortOrder] = useState<SpotSortOrder>('newest');
    const spots = useAppSelector(selectSpots);
    const origin = useAppSelector((state) =>
        sortOrder === 'nearest' ? selectPosition(state) : null,
    );

    const index = useMemo(() => buildSpotIndex(spots), [spots]);
    const facets = useMemo(() => listFamilyFacets(index), [index]);
    const sortedIndex = useMemo(
        () => sortSpotIndex(index, sortOrder, origin),
        [index, sortOrder, origin],
    );
    const results = useMemo(() => filterSpotIndex(sortedIndex, filter), [sortedIndex, filter]);

    return {
        results,
        facets,
        filter,
        updateFilter: (changes) => setFilter((previous) => ({ ...previous, ...changes })),
        hasCriteria:
            filter.favouritesOnly || filter.familyId !== null || filter.activityId !== null,
        clearCriteria: () => setFilter(({ query }) => ({ ...EMPTY_SPOT_FILTER, query })),
        sortOrder,
        setSortOrder,
    };
}
