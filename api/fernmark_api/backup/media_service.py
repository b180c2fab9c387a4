import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from fernmark_api.account.models import User
from fernmark_api.account.service import lock_active_user
from fernmark_api.auth.models import AuthSession
from fernmark_api.backup.file_writer import Checksum, open_file_writer
from fernmark_api.backup.models import Media
from fernmark_api.body_limits import SizeLimit
from fernmark_api.context import Context
from fernmark_api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Locks the account, inserts the row and charges the quota in one round trip. It changes and returns
# nothing if the account is deleted, the quota would be exceeded or the row exists.
INSERT_MEDIA = text("""
    WITH locked_user AS (
        SELECT id, media_byte_count FROM users WHERE id = :user_id AND deleted_at IS NULL FOR UPDATE
    ), new_media AS (
        INSERT INTO media (user_id, id, byte_count, md5, uploaded_at)
        SELECT id, :media_id, :byte_count, :md5, now() FROM locked_user
        WHERE media_byte_count + :byte_count <= :max_account_bytes
        ON CONFLICT DO NOTHING
        RETURNING user_id
    )
    UPDATE users SET media_byte_count = media_byte_count + :byte_count
    WHERE id = (SELECT user_id FROM new_media)
    RETURNING id
""")


async def read_stored_checksums(
    context: Context, transaction: AsyncSession, user_id: UUID
) -> dict[str, Checksum]:
    """Map media ids to checksums. A lost or truncated file is omitted, so the app resends it."""
    rows = await transaction.execute(
        select(Media.id, Media.byte_count, Media.md5).where(Media.user_id == user_id)
    )
    file_sizes = await asyncio.to_thread(context.media_storage.read_file_sizes, user_id)
    return {
        media_id: Checksum(byte_count, md5)
        for media_id, byte_count, md5 in rows
        if file_sizes.get(media_id) == byte_count
    }


async def set_backup_start(
    transaction: AsyncSession, session_id: UUID, started_at: datetime | None
) -> None:
    await transaction.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(backup_started_at=started_at)
    )


async def start_backup(context: Context, session: AuthSession) -> dict[str, Checksum]:
    """Return the stored media, and exempt it from cleanup until `session` commits a snapshot."""
    async with context.database.begin() as transaction:
        await lock_active_user(transaction, session.user_id)
        await set_backup_start(transaction, session.id, datetime.now(UTC))
        return await read_stored_checksums(context, transaction, session.user_id)


async def find_media(context: Context, user_id: UUID, media_id: str) -> Media | None:
    async with context.database.begin() as transaction:
        return await transaction.get(Media, (user_id, media_id))


async def get_upload_limit(context: Context, user: User, media_id: str) -> SizeLimit:
    """Return the lower of the file size limit and the account's remaining quota."""
    settings = context.settings
    remaining_byte_count = max(0, settings.max_account_bytes - user.media_byte_count)
    if remaining_byte_count >= settings.max_media_bytes:
        return SizeLimit(settings.max_media_bytes, ErrorCode.MEDIA_TOO_LARGE)
    # A repeated upload replaces its own file and needs no further quota.
    media = await find_media(context, user.id, media_id)
    return SizeLimit(
        max(remaining_byte_count, media.byte_count if media else 0), ErrorCode.QUOTA_EXCEEDED
    )


async def renew_media(
    transaction: AsyncSession, user_id: UUID, media_id: str, checksum: Checksum
) -> None:
    """Accept a repeated upload, or raise the reason why `INSERT_MEDIA` inserted nothing."""
    await lock_active_user(transaction, user_id)
    media = await transaction.get(Media, (user_id, media_id))
    if media is None:
        message = f"{checksum.byte_count} more bytes would exceed the account's quota"
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, message)
    if Checksum(media.byte_count, media.md5) != checksum:
        message = f"Media {media_id} is stored with md5 {media.md5}, received {checksum.md5}"
        raise ApiError(ErrorCode.MEDIA_CONFLICT, message)
    media.uploaded_at = datetime.now(UTC)


@asynccontextmanager
async def register_media(
    context: Context, user_id: UUID, media_id: str, checksum: Checksum
) -> AsyncIterator[None]:
    """Hold the account's lock while the block installs the file, then commit the file's row."""
    parameters = {
        "user_id": user_id,
        "media_id": media_id,
        "byte_count": checksum.byte_count,
        "md5": checksum.md5,
        "max_account_bytes": context.settings.max_account_bytes,
    }
    async with context.database.begin() as transaction:
        if await transaction.scalar(INSERT_MEDIA, parameters) is None:
            await renew_media(transaction, user_id, media_id, checksum)
        yield


async def store_media(
    context: Context,
    user_id: UUID,
    media_id: str,
    chunks: AsyncIterator[bytes],
    expected_md5: str | None,
) -> Checksum:
    """Store a file completely or not at all. No database connection is held while it arrives."""
    storage = context.media_storage
    temporary_path = storage.create_temporary_path()
    try:
        async with open_file_writer(temporary_path) as writer:
            checksum = await writer.write_chunks(chunks)
            if expected_md5 not in (None, checksum.md5):
                message = f"Expected md5 {expected_md5}, received {checksum.md5}"
                raise ApiError(ErrorCode.CHECKSUM_MISMATCH, message)
            # A crash before the commit leaves a file without a row, which cleanup removes.
            async with register_media(context, user_id, media_id, checksum):
                await writer.wait_for_sync()
                await asyncio.to_thread(storage.install_file, temporary_path, user_id, media_id)
    except OSError as error:
        logger.error("Writing to MEDIA_DIRECTORY failed: %s", error)
        raise ApiError(
            ErrorCode.STORAGE_UNAVAILABLE, "The media volume is full or not writable"
        ) from error
    return checksum


async def get_media_path(context: Context, user_id: UUID, media_id: str) -> Path:
    path = context.media_storage.get_path(user_id, media_id)
    if not await asyncio.to_thread(path.is_file):
        raise ApiError(ErrorCode.NOT_FOUND, f"Media {media_id} does not exist")
    return path
