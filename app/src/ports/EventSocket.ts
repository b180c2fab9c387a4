export interface SocketOptions {
    url: string;
    /** Sent as soon as the connection is open. */
    firstMessage: string;
    onMessage: (message: string) => void;
    /** Also called when the connection could not be opened. */
    onClose: (closeCode: number) => void;
}

export interface EventSocket {
    /** Opens a WebSocket. Returns a function that closes it and stops all callbacks. */
    openConnection(options: SocketOptions): () => void;
}
