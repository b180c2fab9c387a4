from collections.abc import AsyncIterator, Mapping
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Executable, MetaData, Text, func, make_url, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def parse_database_url(database_url: str) -> URL:
    """Select psycopg 3 for a `postgres://` or `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **options: object) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Parameters contain email addresses and snapshots, which must not reach a log.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        **options,
    )


class Database:
    def __init__(self, transaction_engine: AsyncEngine, autocommit_engine: AsyncEngine) -> None:
        self._transaction_sessions = async_sessionmaker(transaction_engine, expire_on_commit=False)
        self._autocommit_sessions = async_sessionmaker(autocommit_engine)

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        return self._transaction_sessions.begin()

    async def query_scalar(self, statement: Executable, parameters: Mapping[str, object]) -> object:
        """Run an idempotent `statement` in one round trip, without a ping, BEGIN or COMMIT."""
        try:
            async with self._autocommit_sessions() as session:
                return await session.scalar(statement, parameters)
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
        # The disconnect has invalidated the whole pool, so this attempt opens a new connection.
        async with self._autocommit_sessions() as session:
            return await session.scalar(statement, parameters)


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[Database]:
    transaction_engine = create_database_engine(database_url, pool_pre_ping=True)
    autocommit_engine = create_database_engine(database_url, isolation_level="AUTOCOMMIT")
    try:
        yield Database(transaction_engine, autocommit_engine)
    finally:
        await transaction_engine.dispose()
        await autocommit_engine.dispose()


async def acquire_advisory_lock(transaction: AsyncSession, lock_name: str) -> None:
    """Wait for the lock `lock_name`, which all instances share, and hold it until commit."""
    await transaction.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0)))
    )


async def try_advisory_lock(transaction: AsyncSession, lock_name: str) -> bool:
    """Like `acquire_advisory_lock`, but return False instead of waiting."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(lock_name, 0)))
    return bool(await transaction.scalar(statement))
