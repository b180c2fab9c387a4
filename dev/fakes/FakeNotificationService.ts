import type {
    NotificationPermission,
    NotificationService,
    ScheduledNotification,
} from '../../app/src/ports/NotificationService';

export class FakeNotificationService implements NotificationService {
    permission: NotificationPermission = 'undetermined';
    /** The user's answer to the permission prompt. */
    promptResult: NotificationPermission = 'granted';
    scheduled: readonly ScheduledNotification[] = [];

    private tapListener: ((spotId: string) => void) | null = null;
    private launchSpotId: string | null = null;

    async getPermission(): Promise<NotificationPermission> {
        return this.permission;
    }

    async requestPermission(): Promise<NotificationPermission> {
        if (this.permission === 'undetermined') {
            this.permission = this.promptResult;
        }
        return this.permission;
    }

    async replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void> {
        this.scheduled = notifications;
    }

    async clearAll(): Promise<void> {
        this.scheduled = [];
    }

    subscribeToTaps(listener: (spotId: string) => void): () => void {
        this.tapListener = listener;
        if (this.launchSpotId !== null) {
            listener(this.launchSpotId);
            this.launchSpotId = null;
        }
        return () => {
            this.tapListener = null;
        };
    }

    /** Simulates a tap. Before the app has subscribed, it simulates a cold start. */
    tapNotification(spotId: string): void {
        if (this.tapListener === null) {
            this.launchSpotId = spotId;
        } else {
            this.tapListener(spotId);
        }
    }
}
