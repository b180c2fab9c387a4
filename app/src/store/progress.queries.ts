import type { ChallengeStatus } from '../domain/progress/challenges';
import type { JournalTotals, ProgressSummary } from '../domain/progress/progressSummary';
import type { TrophyStatus } from '../domain/progress/trophies';
import { loadChallenges } from '../services/challenge.service';
import { loadJournalTotals, loadProgress } from '../services/progress.service';
import { loadTrophies } from '../services/trophy.service';
import { journalApi } from './journalApi';

export const {
    useGetProgressQuery,
    useGetJournalTotalsQuery,
    useGetChallengesQuery,
    useGetTrophiesQuery,
} = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getProgress: builder.query<ProgressSummary, void>({
            query: () => loadProgress,
            providesTags: ['Journal'],
        }),
        getJournalTotals: builder.query<JournalTotals, void>({
            query: () => loadJournalTotals,
            providesTags: ['Journal'],
        }),
        getChallenges: builder.query<ChallengeStatus[], void>({
            query: () => loadChallenges,
            providesTags: ['Journal'],
        }),
        getTrophies: builder.query<TrophyStatus[], void>({
            query: () => loadTrophies,
            providesTags: ['Journal'],
        }),
    }),
});
