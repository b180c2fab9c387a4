"""Creates and migrates databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from fernmark_api.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

API_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///fernmark"


def connect_to_maintenance_database(database_url: str) -> Connection:
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=API_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, and migrate it."""
    name = parse_database_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if name and not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database on the server of DATABASE_URL."""
    name = f"fernmark_test_{uuid4().hex}"
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = server_url.set(drivername="postgresql", database=name)
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
