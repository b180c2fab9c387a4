import asyncio
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fernmark_api.account.models import User
from fernmark_api.auth.models import AuthSession, SignInCode
from fernmark_api.context import Context
from fernmark_api.errors import create_authentication_error
from fernmark_api.events.broker import publish_event
from fernmark_api.events.schemas import EventType


async def find_user(transaction: AsyncSession, email: str) -> User | None:
    users = await transaction.scalars(select(User).where(User.email == email))
    return users.one_or_none()


async def get_or_create_user(transaction: AsyncSession, email: str) -> User:
    # DO UPDATE instead of DO NOTHING returns an existing row, locked against deletion.
    users = await transaction.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return users.one()


async def lock_active_user(transaction: AsyncSession, user_id: UUID) -> User:
    """Serialise the writes to one account across instances, until `transaction` ends."""
    user = await transaction.get(User, user_id, with_for_update=True)
    if user is None or user.deleted_at is not None:
        raise create_authentication_error("The account was deleted")
    return user


async def set_entitlement(
    transaction: AsyncSession, user_id: UUID, *, premium: bool, expires_at: datetime | None
) -> None:
    await transaction.execute(
        update(User)
        .where(User.id == user_id)
        .values(premium=premium, premium_expires_at=expires_at)
    )
    await publish_event(transaction, EventType.ENTITLEMENT_CHANGED, user_id)


async def delete_account(context: Context, session: AuthSession) -> None:
    """End all access now. `purge_deleted_accounts` removes the data."""
    async with context.database.begin() as transaction:
        user = await lock_active_user(transaction, session.user_id)
        await transaction.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
        await transaction.execute(delete(SignInCode).where(SignInCode.email == user.email))
        user.email = None
        user.deleted_at = datetime.now(UTC)
        await publish_event(transaction, EventType.ACCOUNT_DELETED, user.id)


async def purge_deleted_accounts(context: Context) -> None:
    async with context.database.begin() as transaction:
        user_ids = list(
            await transaction.scalars(select(User.id).where(User.deleted_at.is_not(None)))
        )
    for user_id in user_ids:
        # Files first: after a crash, the remaining row makes the next run finish the purge.
        await asyncio.to_thread(context.media_storage.delete_user_directory, user_id)
        async with context.database.begin() as transaction:
            await transaction.execute(delete(User).where(User.id == user_id))
