import type { SpotDetail } from '../domain/types';
import { loadSpotDetail } from '../services/spot.service';
import { journalApi } from './journalApi';

export const { useGetSpotDetailQuery } = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getSpotDetail: builder.query<SpotDetail | null, string>({
            query: (spotId) => (context) => loadSpotDetail(context, spotId),
            providesTags: ['Journal'],
        }),
    }),
});
