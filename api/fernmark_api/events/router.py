import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from fernmark_api.auth.service import authenticate_token
from fernmark_api.context import Context, CurrentContext
from fernmark_api.errors import ApiError
from fernmark_api.events.broker import Subscription
from fernmark_api.events.schemas import Event, EventType, SocketCredentials

router = APIRouter()

CREDENTIALS_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHENTICATED = 4401
FINAL_EVENT_TYPES = (EventType.ACCOUNT_DELETED, EventType.SESSION_REVOKED)


async def receive_text(socket: WebSocket) -> str:
    """Unlike `socket.receive_text`, return an empty string for a binary frame."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def wait_for_disconnect(socket: WebSocket) -> None:
    while True:
        await receive_text(socket)


async def send_event(socket: WebSocket, event_type: EventType) -> None:
    await socket.send_text(Event(type=event_type).model_dump_json())


async def forward_events(socket: WebSocket, subscription: Subscription, session_id: UUID) -> None:
    await send_event(socket, EventType.READY)
    while notification := await subscription.get():
        if not notification.is_addressed_to(session_id):
            continue
        await send_event(socket, notification.type)
        if notification.type in FINAL_EVENT_TYPES:
            await socket.close(CLOSE_CODE_UNAUTHENTICATED)
            return
    await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_socket(context: Context, socket: WebSocket) -> None:
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
        token = SocketCredentials.model_validate_json(await receive_text(socket)).token
    session = await authenticate_token(context, token)
    async with context.event_broker.subscribe_to_user(session.user_id) as subscription:
        # A revocation just before the subscription started would otherwise go unnoticed.
        await authenticate_token(context, token)
        tasks = [
            asyncio.create_task(forward_events(socket, subscription, session.id)),
            asyncio.create_task(wait_for_disconnect(socket)),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/events")
async def stream_events(context: CurrentContext, socket: WebSocket) -> None:
    """The token arrives as the first message, because a URL would put it in access logs."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(context, socket)
        except ApiError:
            await socket.close(CLOSE_CODE_UNAUTHENTICATED)
        except (TimeoutError, ValidationError):
            await socket.close(status.WS_1008_POLICY_VIOLATION)
        except SQLAlchemyError:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
