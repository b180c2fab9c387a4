import * as Notifications from 'expo-notifications';

import type { NotificationPermission, NotificationService } from '../ports/NotificationService';

const CHANNEL_ID = 'memories';

function toPermission({
    granted,
    status,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (granted) {
        return 'granted';
    }
    return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** Creates or renames the Android channel. It has no effect on iOS. */
async function saveChannel(name: string): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

/** Android lets the user block a channel while the app keeps its permission. iOS has no channels. */
async function isChannelBlocked(): Promise<boolean> {
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createNotificationService(): NotificationService {
    let lastTappedId: string | null = null;

    return {
        async getPermission() {
            const permission = toPermission(await Notifications.getPermissionsAsync());
            return (await isChannelBlocked()) ? 'denied' : permission;
        },

        async requestPermission(channelName) {
            // Android 13 shows no permission prompt until the app has a channel.
            await saveChannel(channelName);
            return toPermission(await Notifications.requestPermissionsAsync());
        },

        async replaceScheduled(notifications, channelName) {
            await saveChannel(channelName);
            await Notifications.cancelAllScheduledNotificationsAsync();
            for (const { title, body, deliverAt, spotId } of notifications) {
                await Notifications.scheduleNotificationAsync({
                    content: { title, body, data: { spotId } },
                    // A trigger without `type` fires immediately.
                    trigger: {
                        type: Notifications.SchedulableTriggerInputTypes.DATE,
                        date: deliverAt,
                        channelId: CHANNEL_ID,
                    },
                });
            }
        },

        async clearAll() {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        },

        subscribeToTaps(listener) {
            function handleResponse(response: Notifications.NotificationResponse | null): void {
                const request = response?.notification.request;
                if (request === undefined || request.identifier === lastTappedId) {
                    return;
                }
                lastTappedId = request.identifier;
                Notifications.clearLastNotificationResponse();
                const spotId = request.content.data?.spotId;
                if (typeof spotId === 'string') {
                    listener(spotId);
                }
            }

            const subscription =
                Notifications.addNotificationResponseReceivedListener(handleResponse);
            // The tap that launched the app can precede the subscription, or reach both paths.
            handleResponse(Notifications.getLastNotificationResponse());
            return () => subscription.remove();
        },
    };
}
