from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from fernmark_api.backup.media_storage import MediaStorage
from fernmark_api.config import Settings
from fernmark_api.database import Database, open_database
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
    async with open_database(settings.database_url) as database:
        yield Context(settings, database, media_storage, EventBroker(settings.database_url))


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.state.context
    return context


CurrentContext = Annotated[Context, Depends(get_context)]
