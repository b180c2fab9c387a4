"""Delivers account events to the WebSockets of every instance, through LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernmark_api.database import CONNECT_TIMEOUT_SECONDS
from fernmark_api.events.schemas import EventType, Notification

logger = logging.getLogger(__name__)

CHANNEL = "account_events"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

# None tells the subscriber that notifications may have been lost.
Subscription = asyncio.Queue[Notification | None]


async def publish_event(
    transaction: AsyncSession,
    event_type: EventType,
    user_id: UUID,
    source_session_id: UUID | None = None,
) -> None:
    """Queue an event, which PostgreSQL delivers only if `transaction` commits."""
    notification = Notification(
        type=event_type, user_id=user_id, source_session_id=source_session_id
    )
    await transaction.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


class EventBroker:
    def __init__(self, database_url: str) -> None:
        self._url = make_url(database_url).set(drivername="postgresql")
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @asynccontextmanager
    async def subscribe_to_user(self, user_id: UUID) -> AsyncIterator[Subscription]:
        await self._is_listening.wait()
        subscription = Subscription()
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except (psycopg.Error, ValueError) as error:
                logger.warning("LISTEN %s failed and will reconnect: %s", CHANNEL, error)
            self._is_listening.clear()
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                for subscription in self._subscriptions.get(notification.user_id, ()):
                    subscription.put_nowait(notification)
