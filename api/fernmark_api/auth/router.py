from typing import Annotated

from fastapi import APIRouter, Header

from fernmark_api.auth import service
from fernmark_api.auth.dependencies import ClientKey, CurrentSession
from fernmark_api.auth.mail import choose_language
from fernmark_api.auth.schemas import CodeRequest, CodeVerification, Credentials
from fernmark_api.body_limits import SmallBodyRoute
from fernmark_api.context import CurrentContext
from fernmark_api.errors import ErrorCode, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"], route_class=SmallBodyRoute)

SIGN_IN_ERRORS = (ErrorCode.BODY_TOO_LARGE, ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED)


@router.post(
    "/request-code",
    status_code=204,
    responses=describe_errors(
        *SIGN_IN_ERRORS, ErrorCode.MAIL_UNAVAILABLE, ErrorCode.DATABASE_UNAVAILABLE
    ),
)
async def request_code(
    context: CurrentContext,
    body: CodeRequest,
    client_key: ClientKey,
    accept_language: Annotated[str, Header(description="Language of the email.")] = "",
) -> None:
    """Email a six-digit code, which replaces the address's previous one."""
    await service.request_code(context, body.email, client_key, choose_language(accept_language))


@router.post("/verify", responses=describe_errors(*SIGN_IN_ERRORS, ErrorCode.INVALID_CODE))
async def verify_code(
    context: CurrentContext, body: CodeVerification, client_key: ClientKey
) -> Credentials:
    """Exchange a code for a token. The first sign-in creates the account."""
    return await service.verify_code(context, body.email, body.code, client_key)


@router.post("/sign-out", status_code=204, responses=describe_errors(ErrorCode.UNAUTHENTICATED))
async def revoke_session(context: CurrentContext, session: CurrentSession) -> None:
    """Revoke the request's token. The account's other tokens stay valid."""
    await service.revoke_session(context, session)
