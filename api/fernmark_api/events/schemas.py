from enum import StrEnum, auto
from uuid import UUID

from fernmark_api.schemas import Schema


class EventType(StrEnum):
    READY = auto()
    BACKUP_CREATED = auto()
    ENTITLEMENT_CHANGED = auto()
    ACCOUNT_DELETED = auto()
    SESSION_REVOKED = auto()


class SocketCredentials(Schema):
    """The first and only message that a client sends on the WebSocket `/events`."""

    token: str


class Event(Schema):
    """A message that the server sends on the WebSocket `/events`."""

    type: EventType


class Notification(Schema):
    """The NOTIFY payload that carries an event between instances."""

    type: EventType
    user_id: UUID
    source_session_id: UUID | None

    def is_addressed_to(self, session_id: UUID) -> bool:
        """A revocation goes to its own session, and every other event to the other sessions."""
        is_source = session_id == self.source_session_id
        return is_source if self.type is EventType.SESSION_REVOKED else not is_source
