import { journalApi } from './journalApi';

export const { useGetTileCacheByteCountQuery } = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getTileCacheByteCount: builder.query<number, void>({
            query: () => (context) => context.tileCache.getByteCount(),
        }),
    }),
});
