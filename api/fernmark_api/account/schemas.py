from uuid import UUID

from fernmark_api.schemas import EpochMs, Schema


class Entitlement(Schema):
    premium: bool
    expires_at: EpochMs | None


class Account(Schema):
    user_id: UUID
    email: str
    entitlement: Entitlement
    used_byte_count: int
    quota_byte_count: int
