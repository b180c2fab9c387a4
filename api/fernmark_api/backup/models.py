from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from fernmark_api.account.models import User
from fernmark_api.database import Base


class Media(Base):
    """An immutable file in `MediaStorage`. The app chooses `id`, unique within one account."""

    __tablename__ = "media"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int] = mapped_column(BigInteger)
    md5: Mapped[str]
    uploaded_at: Mapped[datetime]


class Snapshot(Base):
    __tablename__ = "snapshots"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Increments with each commit. The phone's clock never decides which snapshot is the newest.
    revision: Mapped[int] = mapped_column(primary_key=True)
    etag: Mapped[str]
    # The document's `createdAt`: epoch milliseconds on the phone's clock.
    created_at: Mapped[int] = mapped_column(BigInteger)
    format_version: Mapped[int]
    spot_count: Mapped[int]
    visit_count: Mapped[int]
    media_count: Mapped[int]
    media_byte_count: Mapped[int] = mapped_column(BigInteger)
    media_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    # The request body, compressed with zlib.
    compressed_content: Mapped[bytes] = mapped_column(deferred=True)
