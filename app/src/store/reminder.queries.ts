import type { NotificationPermission } from '../ports/NotificationService';
import { setRemindersEnabled } from '../services/reminder.service';
import { journalApi } from './journalApi';

export const reminderApi = journalApi
    .enhanceEndpoints({ addTagTypes: ['NotificationPermission'] })
    .injectEndpoints({
        endpoints: (builder) => ({
            getNotificationPermission: builder.query<NotificationPermission, void>({
                query: () => (context) => context.notifications.getPermission(),
                providesTags: ['NotificationPermission'],
            }),
            setRemindersEnabled: builder.mutation<null, boolean>({
                query: (isEnabled) => (context) =>
                    setRemindersEnabled(context, isEnabled).then(() => null),
                invalidatesTags: ['NotificationPermission'],
            }),
        }),
    });

export const { useGetNotificationPermissionQuery, useSetRemindersEnabledMutation } = reminderApi;
