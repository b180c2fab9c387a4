import { loadWorld, type World } from '../services/world.service';
import { journalApi } from './journalApi';

export const { useGetWorldQuery } = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getWorld: builder.query<World, void>({
            query: () => loadWorld,
            providesTags: ['Journal'],
        }),
    }),
});
