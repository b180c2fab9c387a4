"""Runs the server as its own process, started the way production starts it."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx2

TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path
    client: httpx2.Client


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(0.02)


def build_environment(database_url: str, media_directory: Path, smtp_port: int) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "test-secret-of-at-least-32-characters",
        "MEDIA_DIRECTORY": str(media_directory),
        "MAIL_FROM": "Fernmark <sign-in@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
    }


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_server_process(
    environment: Mapping[str, str], factory: str = "fernmark_api.main:create_app"
) -> Iterator[ServerProcess]:
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)]
    with (
        NamedTemporaryFile() as log,
        subprocess.Popen(
            command, env={**os.environ, **environment}, stdout=log, stderr=log
        ) as process,
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx2.Limits(),
            trust_env=False,
        ) as client,
    ):
        log_path = Path(log.name)
        try:
            wait_until(lambda: "running on" in log_path.read_text() or process.poll() is not None)
            if process.poll() is not None:
                raise RuntimeError(f"{factory} did not start:\n{log_path.read_text()}")
            yield ServerProcess(process, port, log_path, client)
        finally:
            process.kill()
