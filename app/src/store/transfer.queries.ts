import type { YearReview } from '../domain/share/yearReview';
import { type JournalSize, measureJournal } from '../services/export.service';
import { loadYearReviews } from '../services/share.service';
import { journalApi } from './journalApi';

export const { useGetJournalSizeQuery, useGetYearReviewsQuery } = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getJournalSize: builder.query<JournalSize, void>({
            query: () => measureJournal,
            providesTags: ['Journal'],
        }),
        getYearReviews: builder.query<YearReview[], void>({
            query: () => loadYearReviews,
            providesTags: ['Journal'],
        }),
    }),
});
