from uuid import UUID

import jwt

from fernmark_api.auth.models import AuthSession
from fernmark_api.config import Settings
from fernmark_api.errors import create_authentication_error

ALGORITHM = "HS256"


def encode_token(settings: Settings, session: AuthSession) -> str:
    claims = {"sub": str(session.user_id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    secret = settings.jwt_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [ALGORITHM], options={"require": ["exp", "jti"]})
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise create_authentication_error("The token is invalid or expired") from error
