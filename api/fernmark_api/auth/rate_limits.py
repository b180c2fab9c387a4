"""Sliding-window limits, stored in PostgreSQL so that all instances share them."""

import hmac
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernmark_api.auth.models import RateLimitEntry
from fernmark_api.config import Settings
from fernmark_api.database import acquire_advisory_lock
from fernmark_api.errors import ApiError, ErrorCode

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    request_count: int
    window: timedelta

    def calculate_delay(self, newest_first: Sequence[datetime], now: datetime) -> timedelta:
        """Return the time until another request is allowed; not positive if it is allowed now."""
        if len(newest_first) < self.request_count:
            return timedelta()
        return newest_first[self.request_count - 1] + self.window - now


def get_client_key(host: str) -> str:
    """Return `host`, or for IPv6 its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def record_request(
    transaction: AsyncSession, settings: Settings, key: str, limits: Sequence[RateLimit]
) -> RateLimitEntry:
    """Count one request for `key`, or raise `rate_limited` if one of `limits` is reached."""
    secret = settings.jwt_secret.get_secret_value().encode()
    key_hash = hmac.new(secret, key.encode(), "sha256").hexdigest()
    await acquire_advisory_lock(transaction, key_hash)
    result = await transaction.scalars(
        select(RateLimitEntry.created_at)
        .where(RateLimitEntry.key_hash == key_hash)
        .order_by(RateLimitEntry.created_at.desc())
    )
    newest_first = result.all()
    now = datetime.now(UTC)
    delay = max(limit.calculate_delay(newest_first, now) for limit in limits)
    if delay > timedelta():
        seconds = math.ceil(delay.total_seconds())
        message = f"Rate limit reached; retry in {seconds} seconds"
        raise ApiError(ErrorCode.RATE_LIMITED, message, {"Retry-After": str(seconds)})
    entry = RateLimitEntry(key_hash=key_hash, created_at=now)
    transaction.add(entry)
    return entry
