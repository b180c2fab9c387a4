"""Development server. Environment variables override its defaults."""

import argparse
import os
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import create_development_app
from dev.database import (
    API_DIRECTORY,
    DEFAULT_DATABASE_URL,
    create_temporary_database,
    prepare_database,
)
from fernmark_api.config import Settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "JWT_SECRET": "development-only-secret-never-for-production",
    "MEDIA_DIRECTORY": str(API_DIRECTORY / ".media"),
    "MAIL_FROM": "Fernmark <sign-in@fernmark.example>",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "1025",
    "SMTP_SECURITY": "none",
    # Every development client shares the loopback address.
    "CLIENT_CODES_PER_HOUR": "1000",
}


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and delete both on exit",
    )
    return parser


@contextmanager
def prepare_settings(*, is_temporary: bool) -> Iterator[Settings]:
    if is_temporary:
        with create_temporary_database() as database_url, TemporaryDirectory() as directory:
            yield Settings(database_url=database_url, media_directory=Path(directory))
    else:
        settings = Settings()
        prepare_database(settings.database_url)
        yield settings


def main() -> None:
    arguments = create_parser().parse_args()
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ[name] = os.environ.get(name) or value
    try:
        with prepare_settings(is_temporary=arguments.temporary) as settings:
            # uvicorn raises SIGTERM again after its shutdown, which by default skips the cleanup.
            signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
            uvicorn.run(create_development_app(settings), host=arguments.host, port=arguments.port)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"The server did not start: {make_url(os.environ['DATABASE_URL'])} is unavailable "
            f"({cause}). Start PostgreSQL or set DATABASE_URL. "
            "The app works without the server, except for sign-in and backup."
        )


if __name__ == "__main__":
    main()
