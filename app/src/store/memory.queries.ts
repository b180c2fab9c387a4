import type { MemoryFeed } from '../domain/progress/memories';
import { countUnseenMemories, loadMemoryFeed, markMemoriesSeen } from '../services/memory.service';
import { journalApi } from './journalApi';

export const memoryApi = journalApi
    .enhanceEndpoints({ addTagTypes: ['Memories'] })
    .injectEndpoints({
        endpoints: (builder) => ({
            getMemoryFeed: builder.query<MemoryFeed, void>({
                query: () => loadMemoryFeed,
                providesTags: ['Journal', 'Memories'],
            }),
            getUnseenMemoryCount: builder.query<number, void>({
                query: () => countUnseenMemories,
                providesTags: ['Journal', 'Memories'],
            }),
            markMemoriesSeen: builder.mutation<null, string[]>({
                query: (memoryIds) => (context) =>
                    markMemoriesSeen(context, memoryIds).then(() => null),
                invalidatesTags: ['Memories'],
            }),
        }),
    });

export const { useGetMemoryFeedQuery, useGetUnseenMemoryCountQuery, useMarkMemoriesSeenMutation } =
    memoryApi;
