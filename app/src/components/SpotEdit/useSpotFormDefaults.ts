import { skipToken } from '@reduxjs/toolkit/query';

import {
    createNewSpotValues,
    createSavedSpotValues,
    createSpotPosition,
    type SpotFormValues,
} from '../../domain/spotForm';
import type { RootStackParamList } from '../../navigation/routes';
import type { MediaSource } from '../../ports/MediaPicker';
import { useGetSuggestionDetailsQuery } from '../../store/discovery.queries';
import { useGetSpotDetailQuery } from '../../store/spot.queries';

type SpotFormDefaults =
    | { status: 'loading' }
    | { status: 'failed'; retryLoading: () => void }
    | { status: 'loaded'; values: SpotFormValues; sources: MediaSource[]; visitMediaCount: number };

/** Loads the form's values for the route: a saved spot, a suggestion or a new position. */
export function useSpotFormDefaults({
    spotId,
    suggestionId,
    position,
}: RootStackParamList['SpotEdit']): SpotFormDefaults {
    const spotQuery = useGetSpotDetailQuery(spotId ?? skipToken);
    const suggestionQuery = useGetSuggestionDetailsQuery(suggestionId ?? skipToken);

    if (spotQuery.data) {
        const values = createSavedSpotValues(spotQuery.data);
        const visitMediaCount = spotQuery.data.media.length - values.media.length;
        return { status: 'loaded', values, sources: [], visitMediaCount };
    }
    if (suggestionId && suggestionQuery.data) {
        const suggestion = suggestionQuery.data;
        const values = {
            ...createNewSpotValues(createSpotPosition(suggestion.position, 'photos')),
            suggestionId,
            addsPastVisits: suggestion.addsPastVisitsByDefault,
        };
        return { status: 'loaded', values, sources: suggestion.defaultPhotos, visitMediaCount: 0 };
    }
    if (spotId ?? suggestionId) {
        const query = spotId ? spotQuery : suggestionQuery;
        return query.isFetching
            ? { status: 'loading' }
            : { status: 'failed', retryLoading: query.refetch };
    }
    return {
        status: 'loaded',
        values: createNewSpotValues(position ?? null),
        sources: [],
        visitMediaCount: 0,
    };
}
