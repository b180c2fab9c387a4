import asyncio
import secrets
from datetime import UTC, datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from passlib.hash import pbkdf2_sha256
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from fernmark_api.account.service import get_or_create_user
from fernmark_api.auth.mail import build_code_message, send_message
from fernmark_api.auth.models import AuthSession, RateLimitEntry, SignInCode
from fernmark_api.auth.rate_limits import DAY, HOUR, RateLimit, record_request
from fernmark_api.auth.schemas import Credentials
from fernmark_api.auth.tokens import decode_session_id, encode_token
from fernmark_api.context import Context
from fernmark_api.errors import ApiError, ErrorCode, create_authentication_error
from fernmark_api.events.broker import publish_event
from fernmark_api.events.schemas import EventType

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
SESSION_LIFETIME = timedelta(days=365)
ADDRESS_LIMITS = (RateLimit(5, HOUR), RateLimit(10, DAY))

SELECT_SESSION = select(AuthSession).where(AuthSession.id == bindparam("session_id"))


async def store_code(context: Context, email: str, code: str) -> None:
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with context.database.begin() as transaction:
        await transaction.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


async def request_code(context: Context, email: str, client_key: str, language: str) -> None:
    """Mail a new code. It never reads `users`, so it cannot reveal whether an account exists."""
    settings = context.settings
    client_limits = [RateLimit(settings.client_codes_per_hour, HOUR)]
    async with context.database.begin() as transaction:
        await record_request(transaction, settings, f"client:{client_key}", client_limits)
        entry = await record_request(transaction, settings, f"address:{email}", ADDRESS_LIMITS)

    code = f"{secrets.randbelow(1_000_000):06d}"
    message = build_code_message(
        sender=settings.mail_from,
        recipient=email,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
        language=language,
    )
    try:
        # Not asyncio's thread pool: a slow SMTP server would occupy the threads that uploads use.
        await run_in_threadpool(send_message, settings, message, email)
    except ApiError:
        # No code was issued: the previous one stays valid, and the address keeps its allowance.
        async with context.database.begin() as transaction:
            await transaction.delete(entry)
        raise
    await store_code(context, email, code)


async def consume_code(context: Context, email: str, code: str) -> bool:
    """Delete the code of `email` and return True if it is valid and equals `code`."""
    # The attempt is committed before the comparison, so parallel guesses share the maximum.
    async with context.database.begin() as transaction:
        code_hash = await transaction.scalar(
            update(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.expires_at > func.now(),
                SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hash)
        )
    if code_hash is None or not await asyncio.to_thread(pbkdf2_sha256.verify, code, code_hash):
        return False
    async with context.database.begin() as transaction:
        deleted_email = await transaction.scalar(
            delete(SignInCode)
            .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
            .returning(SignInCode.email)
        )
    return deleted_email is not None


async def verify_code(context: Context, email: str, code: str, client_key: str) -> Credentials:
    settings = context.settings
    client_limits = [RateLimit(settings.client_codes_per_hour * MAX_CODE_ATTEMPTS, HOUR)]
    async with context.database.begin() as transaction:
        await record_request(transaction, settings, f"verification:{client_key}", client_limits)
    if not await consume_code(context, email, code):
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used")
    async with context.database.begin() as transaction:
        user = await get_or_create_user(transaction, email)
        session = AuthSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
        transaction.add(session)
    return Credentials(token=encode_token(settings, session), user_id=user.id)


async def authenticate_token(context: Context, token: str) -> AuthSession:
    session_id = decode_session_id(context.settings, token)
    session = await context.database.query_scalar(SELECT_SESSION, {"session_id": session_id})
    if not isinstance(session, AuthSession):
        raise create_authentication_error("The token was revoked")
    return session


async def revoke_session(context: Context, session: AuthSession) -> None:
    async with context.database.begin() as transaction:
        await transaction.execute(delete(AuthSession).where(AuthSession.id == session.id))
        await publish_event(transaction, EventType.SESSION_REVOKED, session.user_id, session.id)


async def purge_expired_records(context: Context) -> None:
    """Delete expired codes, sessions and rate limit entries."""
    now = func.now()
    async with context.database.begin() as transaction:
        await transaction.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await transaction.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
        await transaction.execute(
            delete(RateLimitEntry).where(RateLimitEntry.created_at <= now - DAY)
        )
