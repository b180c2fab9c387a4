import type { Plan } from '../domain/plans';
import { loadPlans } from '../services/premium.service';
import { journalApi } from './journalApi';

export const { useGetPlansQuery } = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        getPlans: builder.query<Plan[], void>({ query: () => loadPlans }),
    }),
});
