from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from fernmark_api.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL after deletion, so that the address can start a new account before the purge.
    email: Mapped[str | None] = mapped_column(unique=True)
    premium: Mapped[bool] = mapped_column(default=False)
    premium_expires_at: Mapped[datetime | None]
    # Sum of `Media.byte_count`, maintained under this row's lock.
    media_byte_count: Mapped[int] = mapped_column(BigInteger, default=0)
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def has_active_premium(self) -> bool:
        expires_at = self.premium_expires_at
        return self.premium and (expires_at is None or datetime.now(UTC) < expires_at)
