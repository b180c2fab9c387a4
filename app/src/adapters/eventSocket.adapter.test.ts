import { eventSocket } from './eventSocket.adapter';

function openTestConnection() {
    const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
    Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
    const onClose = jest.fn();
    const closeConnection = eventSocket.openConnection({
        url: 'wss://server.invalid/events',
        firstMessage: 'credentials',
        onMessage: jest.fn(),
        onClose,
    });
    return { socket, onClose, closeConnection };
}

it('sends the first message when the socket opens', () => {
    const { socket } = openTestConnection();
    socket.onopen?.({} as Event);
    expect(socket.send).toHaveBeenCalledWith('credentials');
});

it('reports the close code', () => {
    const { socket, onClose } = openTestConnection();
    socket.onclose?.({ code: 4401 } as CloseEvent);
    expect(onClose).toHaveBeenCalledWith(4401);
});

it('closes a socket again if it opens after it was closed', () => {
    const { socket, closeConnection } = openTestConnection();
    closeConnection();
    socket.onopen?.({} as Event);
    expect(socket.send).not.toHaveBeenCalled();
    expect(socket.close).toHaveBeenCalledTimes(2);
});
