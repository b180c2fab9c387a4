import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ServiceContext } from '../services/context';

type ServiceCall = (context: ServiceContext) => Promise<unknown>;

const callService: BaseQueryFn<ServiceCall, unknown, SerializedError> = async (
    serviceCall,
    { extra },
) => {
    try {
        return { data: await serviceCall(extra as ServiceContext) };
    } catch (error) {
        return { error: miniSerializeError(error) };
    }
};

/**
 * Caches the results of reading services. Each feature injects its endpoints. Those with the
 * `Journal` tag are read again when the journal, the date or the entitlement changes.
 */
export const journalApi = createApi({
    reducerPath: 'queries',
    baseQuery: callService,
    tagTypes: ['Journal'],
    // Reads are local and fast, so a screen never starts from an earlier screen's result.
    keepUnusedDataFor: 0,
    // By default, one pending network request would delay the refresh of every screen.
    invalidationBehavior: 'immediately',
    endpoints: () => ({}),
});
