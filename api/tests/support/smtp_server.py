"""A loopback SMTP server that keeps messages in memory."""

import re
import socket
import ssl
from base64 import b64decode
from collections.abc import Iterator
from contextlib import contextmanager, suppress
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
        # With a context, the server offers STARTTLS, or with `is_implicit_tls` starts in TLS.
        self.tls_context: ssl.SSLContext | None = None
        self.is_implicit_tls = False
        # The username and password that a client must send before a message.
        self.credentials: tuple[str, str] | None = None

    def get_last_code(self, recipient: str) -> str:
        message = next(message for message in reversed(self.messages) if message["To"] == recipient)
        return str(re.findall(r"\b\d{6}\b", message.get_content())[0])


class SmtpHandler(StreamRequestHandler):
    server: SmtpServer
    is_authenticated = False

    def handle(self) -> None:
        # A client that rejects the certificate aborts the handshake.
        with suppress(ssl.SSLError, ConnectionError):
            if self.server.tls_context and self.server.is_implicit_tls:
                self.start_tls(self.server.tls_context)
            self.send_reply("220 Ready")
            while line := self.rfile.readline():
                self.execute_command(line)

    def finish(self) -> None:
        super().finish()
        self.request.close()

    def execute_command(self, line: bytes) -> None:
        match line.split()[0].upper():
            case b"EHLO" if isinstance(self.request, ssl.SSLSocket):
                self.send_reply("250-localhost\r\n250 AUTH PLAIN")
            case b"EHLO" if self.server.tls_context:
                self.send_reply("250-localhost\r\n250 STARTTLS")
            case b"STARTTLS" if self.server.tls_context:
                self.send_reply("220 Ready")
                self.start_tls(self.server.tls_context)
            case b"AUTH":
                _, username, password = b64decode(line.split()[2]).decode().split("\0")
                self.is_authenticated = (username, password) == self.server.credentials
                self.send_reply("235 OK" if self.is_authenticated else "535 Invalid credentials")
            case b"MAIL" if self.server.credentials and not self.is_authenticated:
                self.send_reply("530 Authentication required")
            case b"DATA" if self.server.is_failing:
                self.send_reply("451 Local error")
            case b"DATA":
                self.receive_message()
            case b"QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("250 OK")

    def send_reply(self, reply: str) -> None:
        self.wfile.write(f"{reply}\r\n".encode())

    def start_tls(self, tls_context: ssl.SSLContext) -> None:
        self.request = tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def receive_message(self) -> None:
        self.send_reply("354 Continue")
        content = b"".join(takewhile(lambda line: line != b".\r\n", self.rfile))
        self.server.messages.append(message_from_bytes(content, policy=policy.default))
        self.send_reply("250 OK")


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    with SmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
