from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fernmark_api.schemas import Email, Schema


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class Credentials(Schema):
    token: str
    user_id: UUID
