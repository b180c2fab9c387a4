from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fernmark_api.auth.models import AuthSession
from fernmark_api.auth.rate_limits import get_client_key
from fernmark_api.auth.service import authenticate_token
from fernmark_api.context import CurrentContext
from fernmark_api.errors import ApiError, ErrorCode, create_authentication_error

Authorization = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_session(context: CurrentContext, authorization: Authorization) -> AuthSession:
    if authorization is None:
        raise create_authentication_error("The Authorization header has no bearer token")
    return await authenticate_token(context, authorization.credentials)


CurrentSession = Annotated[AuthSession, Depends(require_session)]


async def require_premium(session: CurrentSession) -> AuthSession:
    if not session.user.has_active_premium:
        raise ApiError(ErrorCode.PREMIUM_REQUIRED, "The account has no active Premium entitlement")
    return session


PremiumSession = Annotated[AuthSession, Depends(require_premium)]


async def identify_client(request: Request) -> str:
    """Behind a trusted proxy, uvicorn has replaced `request.client` from X-Forwarded-For."""
    return get_client_key(request.client.host if request.client else "")


ClientKey = Annotated[str, Depends(identify_client)]
