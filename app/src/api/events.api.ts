import type { AppDependencies } from '../ports/AppDependencies';
import { buildUrl } from './client';
import type { Schemas } from './responses';

export type AccountEventType = Schemas['EventType'];

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 300_000;

/**
 * Reports the account's events until the returned function is called, and reconnects after a
 * lost connection. Each connection starts with `ready`; events before that may have been missed.
 */
export function subscribeToEvents(
    ports: Pick<AppDependencies, 'config' | 'eventSocket'>,
    credentials: Schemas['SocketCredentials'],
    onEvent: (eventType: AccountEventType) => void,
): () => void {
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let closeConnection: () => void;

    function handleMessage(message: string): void {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        onEvent((JSON.parse(message) as Schemas['Event']).type);
    }

    function handleClose(closeCode: number): void {
        if (closeCode === CLOSE_CODE_UNAUTHENTICATED) {
            onEvent('session_revoked');
            return;
        }
        reconnectTimer = setTimeout(openConnection, reconnectDelayMs);
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }

    function openConnection(): void {
        closeConnection = ports.eventSocket.openConnection({
            url: buildUrl(ports, '/events').replace(/^http/, 'ws'),
            firstMessage: JSON.stringify(credentials),
            onMessage: handleMessage,
            onClose: handleClose,
        });
    }

    openConnection();
    return () => {
        clearTimeout(reconnectTimer);
        closeConnection();
    };
}
