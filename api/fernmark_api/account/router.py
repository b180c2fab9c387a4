from fastapi import APIRouter

from fernmark_api.account import service
from fernmark_api.account.schemas import Account, Entitlement
from fernmark_api.auth.dependencies import CurrentSession
from fernmark_api.context import CurrentContext
from fernmark_api.errors import ErrorCode, describe_errors
from fernmark_api.schemas import convert_to_epoch_ms

router = APIRouter(tags=["account"], responses=describe_errors(ErrorCode.UNAUTHENTICATED))


@router.get("/account")
async def get_account(context: CurrentContext, session: CurrentSession) -> Account:
    user = session.user
    expires_at = user.premium_expires_at
    return Account(
        user_id=user.id,
        email=user.email,
        entitlement=Entitlement(
            premium=user.has_active_premium,
            expires_at=convert_to_epoch_ms(expires_at) if expires_at else None,
        ),
        used_byte_count=user.media_byte_count,
        quota_byte_count=context.settings.max_account_bytes,
    )


@router.delete("/account", status_code=204)
async def delete_account(context: CurrentContext, session: CurrentSession) -> None:
    """Revoke every token of the account and schedule its backup for removal."""
    await service.delete_account(context, session)
