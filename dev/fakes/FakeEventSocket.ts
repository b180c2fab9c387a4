import type { AccountEventType } from '../../app/src/api/events.api';
import type { EventSocket, SocketOptions } from '../../app/src/ports/EventSocket';

export class FakeEventSocket implements EventSocket {
    connections: SocketOptions[] = [];

    openConnection(options: SocketOptions): () => void {
        this.connections.push(options);
        return () => {
            this.connections = this.connections.filter((connection) => connection !== options);
        };
    }

    emitEvent(type: AccountEventType): void {
        this.connections.forEach((connection) => connection.onMessage(JSON.stringify({ type })));
    }

    closeConnections(closeCode: number): void {
        this.connections.splice(0).forEach((connection) => connection.onClose(closeCode));
    }
}
