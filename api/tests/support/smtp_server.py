"""A loopback SMTP server that keeps messages in memory. It offers neither STARTTLS nor AUTH."""

import re
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from itertools import takewhile
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = socket.SOMAXCONN

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.messages: list[EmailMessage] = []
        self.is_failing = False

    def get_last_code(self, recipient: str) -> str:
        message = next(message for message in reversed(self.messages) if message["To"] == recipient)
        return str(re.findall(r"\b\d{6}\b", message.get_content())[0])


class SmtpHandler(StreamRequestHandler):
    server: SmtpServer

    def handle(self) -> None:
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self.wfile.write(b"221 Closing\r\n")
                return
            if command == b"DATA" and self.server.is_failing:
                self.wfile.write(b"451 Local error\r\n")
                continue
            if command == b"DATA":
                self.receive_message()
            self.wfile.write(b"250 OK\r\n")

    def receive_message(self) -> None:
        self.wfile.write(b"354 Continue\r\n")
        content = b"".join(takewhile(lambda line: line != b".\r\n", self.rfile))
        self.server.messages.append(message_from_bytes(content, policy=policy.default))


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    with SmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
