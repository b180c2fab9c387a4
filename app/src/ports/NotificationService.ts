export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
    title: string;
    body: string;
    /** Epoch milliseconds. Must be in the future. */
    deliverAt: number;
    /** The spot that a tap opens. */
    spotId: string;
}

export interface NotificationService {
    getPermission(): Promise<NotificationPermission>;
    /** `channelName` labels the notification channel in Android's system settings. */
    requestPermission(channelName: string): Promise<NotificationPermission>;
    /** Cancels every pending notification and schedules `notifications`. */
    replaceScheduled(
        notifications: readonly ScheduledNotification[],
        channelName: string,
    ): Promise<void>;
    /** Cancels pending notifications and dismisses delivered ones. */
    clearAll(): Promise<void>;
    /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
    subscribeToTaps(listener: (spotId: string) => void): () => void;
}
