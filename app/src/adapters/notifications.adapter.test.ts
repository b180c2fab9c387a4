import * as Notifications from 'expo-notifications';

import { createNotificationService } from './notifications.adapter';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    getNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOTIFICATION = {
    title: 'On this day',
    body: 'See where.',
    deliverAt: 1_800_000_000_000,
    spotId: 'spot-1',
};

function buildResponse(data: Record<string, unknown>) {
    return {
        notification: { request: { identifier: 'request-1', content: { data } } },
    } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
    library.addNotificationResponseReceivedListener.mock.calls[0][0](response);
}

function getCallOrder({ mock }: { mock: { invocationCallOrder: number[] } }) {
    return mock.invocationCallOrder[0];
}

beforeEach(() => jest.clearAllMocks());

test.each(['granted', 'denied', 'undetermined'])(
    'reports the permission status %s',
    async (status) => {
        library.getPermissionsAsync.mockResolvedValueOnce({
            status,
            granted: status === 'granted',
        } as Notifications.NotificationPermissionsStatus);
        expect(await createNotificationService().getPermission()).toBe(status);
    },
);

test('reports a blocked Android channel as denied', async () => {
    library.getNotificationChannelAsync.mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);
    expect(await createNotificationService().getPermission()).toBe('denied');
});

test('creates the channel before requesting the permission', async () => {
    await createNotificationService().requestPermission('Memories');
    expect(getCallOrder(library.setNotificationChannelAsync)).toBeLessThan(
        getCallOrder(library.requestPermissionsAsync),
    );
});

test('schedules with a date trigger on the memories channel', async () => {
    await createNotificationService().replaceScheduled([NOTIFICATION], 'Memories');
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
        content: { title: 'On this day', body: 'See where.', data: { spotId: 'spot-1' } },
        trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'memories' },
    });
});

test.each(['setNotificationChannelAsync', 'cancelAllScheduledNotificationsAsync'] as const)(
    'calls %s before scheduling',
    async (functionName) => {
        await createNotificationService().replaceScheduled([NOTIFICATION], 'Memories');
        expect(getCallOrder(library[functionName])).toBeLessThan(
            getCallOrder(library.scheduleNotificationAsync),
        );
    },
);

test('clears pending and delivered notifications', async () => {
    await createNotificationService().clearAll();
    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app is running', () => {
    const listener = jest.fn();
    createNotificationService().subscribeToTaps(listener);
    emitResponse(buildResponse({ spotId: 'spot-1' }));
    expect(listener.mock.calls).toEqual([['spot-1']]);
});

test('reports a cold-start tap once and clears it', () => {
    const listener = jest.fn();
    const response = buildResponse({ spotId: 'spot-1' });
    library.getLastNotificationResponse.mockReturnValueOnce(response);
    createNotificationService().subscribeToTaps(listener);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    emitResponse(response);
    expect(listener.mock.calls).toEqual([['spot-1']]);
});

test('ignores a tap without a spot id', () => {
    const listener = jest.fn();
    createNotificationService().subscribeToTaps(listener);
    emitResponse(buildResponse({}));
    expect(listener).not.toHaveBeenCalled();
});
