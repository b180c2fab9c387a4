import { createFakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import { subscribeToEvents } from './events.api';

function createSubscription() {
    const { config, eventSocket } = createFakeDependencies();
    const onEvent = jest.fn();
    const unsubscribe = subscribeToEvents({ config, eventSocket }, { token: 'secret' }, onEvent);
    return { eventSocket, onEvent, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token in the first message and not in the URL', () => {
    expect(createSubscription().eventSocket.connections).toMatchObject([{ url: 'wss://server.invalid/events', firstMessage: '{"token":"secret"}' }]);
});

it('doubles the reconnection delay after each failure', () => {
    const { eventSocket } = createSubscription();
    const delays = [1, 2, 3].map(() => {
        const closedAt = Date.now();
        eventSocket.closeConnections(1006);
        jest.advanceTimersToNextTimer();
        return Date.now() - closedAt;
    });
    expect(delays).toEqual([1000, 2000, 4000]);
});

it('reports a refused token instead of reconnecting', () => {
    const { eventSocket, onEvent } = createSubscription();
    eventSocket.closeConnections(4401);
    jest.runAllTimers();
    expect(onEvent.mock.calls).toEqual([['session_revoked']]);
    expect(eventSocket.connections).toEqual([]);
});

it('does not reconnect after unsubscribing', () => {
    const { eventSocket, unsubscribe } = createSubscription();
    eventSocket.closeConnections(1006);
    unsubscribe();
    jest.runAllTimers();
    expect(eventSocket.connections).toEqual([]);
});
