import type { EventSocket } from '../ports/EventSocket';

export const eventSocket: EventSocket = {
    openConnection({ url, firstMessage, onMessage, onClose }) {
        const socket = new WebSocket(url);
        socket.onopen = () => socket.send(firstMessage);
        socket.onmessage = (event) => onMessage(String(event.data));
        socket.onclose = (event) => onClose(event.code);
        return () => {
            // On Android, `close` does nothing while the socket is still connecting.
            socket.onopen = () => socket.close();
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
        };
    },
};
