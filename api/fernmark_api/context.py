from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from fernmark_api.backup.media_storage import MediaStorage
from fernmark_api.config import Settings
from fernmark_api.database import Database, bind_database, create_database_engine
from fernmark_api.events.broker import EventBroker


@dataclass(frozen=True)
class Context:
    """The resources of one server instance, and the first argument of its services."""

    settings: Settings
    database: Database
    media_storage: MediaStorage
    event_broker: EventBroker


@asynccontextmanager
async def open_context(settings: Settings) -> AsyncIterator[Context]:
    media_storage = MediaStorage(settings.media_directory)
    engine = create_database_engine(settings.database_url)
    event_broker = EventBroker(settings.database_url)
    try:
        yield Context(settings, bind_database(engine), media_storage, event_broker)
    finally:
        await engine.dispose()


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.state.context
    return context


CurrentContext = Annotated[Context, Depends(get_context)]
