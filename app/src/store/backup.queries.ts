import { type CloudBackups, loadCloudBackups } from '../services/cloudRestore.service';
import { journalApi } from './journalApi';

const backupApi = journalApi.injectEndpoints({
    endpoints: (builder) => ({
        // The tag repeats the request after a purchase.
        getCloudBackups: builder.query<CloudBackups, void>({
            query: () => loadCloudBackups,
            providesTags: ['Journal'],
        }),
    }),
});

export const { useGetCloudBackupsQuery } = backupApi;
export const { matchRejected: isCloudBackupsRejection } = backupApi.endpoints.getCloudBackups;
