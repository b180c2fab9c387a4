import type { PhotoCluster } from '../domain/photoClusters';
import type { PhotoDaySummary } from '../domain/photoDays';
import {
    loadReviewedSuggestions,
    loadSuggestionDetails,
    loadUnvisitedPhotoDays,
    type SuggestionDetails,
} from '../services/suggestion.service';
import { journalApi } from './journalApi';

export const {
    useGetReviewedSuggestionsQuery,
    useGetSuggestionDetailsQuery,
    useGetUnvisitedPhotoDaysQuery,
} = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getReviewedSuggestions: builder.query<PhotoCluster[], void>({
            query: () => loadReviewedSuggestions,
            providesTags: ['Journal'],
        }),
        getSuggestionDetails: builder.query<SuggestionDetails | null, string>({
            query: (suggestionId) => (context) => loadSuggestionDetails(context, suggestionId),
        }),
        getUnvisitedPhotoDays: builder.query<PhotoDaySummary[], string>({
            query: (spotId) => (context) => loadUnvisitedPhotoDays(context, spotId),
            providesTags: ['Journal'],
        }),
    }),
});
