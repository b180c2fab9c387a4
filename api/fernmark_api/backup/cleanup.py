"""Deletes media that no retained snapshot references and no backup in progress may need."""

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernmark_api.account.models import User
from fernmark_api.auth.models import AuthSession
from fernmark_api.backup.models import Media, Snapshot
from fernmark_api.context import Context

# How long an interrupted backup can resume without sending its files again.
BACKUP_GRACE_PERIOD = timedelta(days=7)
TEMPORARY_FILE_LIFETIME = timedelta(days=1)


async def has_backup_in_progress(transaction: AsyncSession, user_id: UUID) -> bool:
    condition = exists().where(
        AuthSession.user_id == user_id,
        AuthSession.backup_started_at > func.now() - BACKUP_GRACE_PERIOD,
    )
    return bool(await transaction.scalar(select(condition)))


async def delete_unreferenced_rows(transaction: AsyncSession, user_id: UUID) -> int:
    """Return the sum of `byte_count` over the deleted rows."""
    expired_ids = select(Media.id).where(
        Media.user_id == user_id, Media.uploaded_at <= func.now() - BACKUP_GRACE_PERIOD
    )
    referenced_ids = select(func.unnest(Snapshot.media_ids)).where(Snapshot.user_id == user_id)
    byte_counts = await transaction.scalars(
        delete(Media)
        .where(Media.user_id == user_id, Media.id.in_(expired_ids.except_(referenced_ids)))
        .returning(Media.byte_count)
    )
    return sum(byte_counts)


async def purge_user_media(context: Context, user_id: UUID) -> None:
    storage = context.media_storage
    # The row lock excludes uploads and commits until both the rows and the files are deleted.
    async with context.database.begin() as transaction:
        user = await transaction.get(User, user_id, with_for_update=True)
        if user is None or await has_backup_in_progress(transaction, user_id):
            return
        user.media_byte_count -= await delete_unreferenced_rows(transaction, user_id)
        retained_ids = await transaction.scalars(select(Media.id).where(Media.user_id == user_id))
        ids_on_disk = set(await asyncio.to_thread(storage.read_file_sizes, user_id))
        await asyncio.to_thread(storage.delete_files, user_id, ids_on_disk - set(retained_ids))


async def purge_unreferenced_media(context: Context) -> None:
    modified_before = datetime.now(UTC) - TEMPORARY_FILE_LIFETIME
    await asyncio.to_thread(context.media_storage.delete_temporary_files, modified_before)
    async with context.database.begin() as transaction:
        user_ids = list(await transaction.scalars(select(User.id).where(User.deleted_at.is_(None))))
    for user_id in user_ids:
        await purge_user_media(context, user_id)
