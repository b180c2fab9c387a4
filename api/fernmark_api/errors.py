"""Error codes, their HTTP statuses, and the handlers that give every error the same body."""

import logging
from collections import defaultdict
from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from fernmark_api.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    MALFORMED_BODY = auto()
    INVALID_CODE = auto()
    UNAUTHENTICATED = auto()
    PREMIUM_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    MEDIA_MISSING = auto()
    MEDIA_CONFLICT = auto()
    SNAPSHOT_CONFLICT = auto()
    BODY_TOO_LARGE = auto()
    MEDIA_TOO_LARGE = auto()
    SNAPSHOT_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    INVALID_REQUEST = auto()
    CHECKSUM_MISMATCH = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    MAIL_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.MALFORMED_BODY: 400,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.PREMIUM_REQUIRED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.MEDIA_MISSING: 409,
    ErrorCode.MEDIA_CONFLICT: 409,
    ErrorCode.SNAPSHOT_CONFLICT: 412,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.MEDIA_TOO_LARGE: 413,
    ErrorCode.SNAPSHOT_TOO_LARGE: 413,
    ErrorCode.QUOTA_EXCEEDED: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.CHECKSUM_MISMATCH: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 507,
}
CODE_BY_FRAMEWORK_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


class ErrorResponse(Schema):
    """`code` is stable. `message` is for developers and may change."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.headers = headers

    def create_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=str(self))
        return JSONResponse(body.model_dump(), STATUS_BY_CODE[self.code], self.headers)


def create_authentication_error(message: str) -> ApiError:
    return ApiError(ErrorCode.UNAUTHENTICATED, message, {"WWW-Authenticate": "Bearer"})


def create_validation_error(issues: Sequence[Mapping[str, Any]]) -> ApiError:
    """Name the first of pydantic's `issues` without echoing the input."""
    location = ".".join(str(part) for part in issues[0]["loc"]) or "body"
    return ApiError(ErrorCode.INVALID_REQUEST, f"{location}: {issues[0]['msg']}")


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for `codes`."""
    names_by_status: dict[int, list[str]] = defaultdict(list)
    for code in codes:
        names_by_status[STATUS_BY_CODE[code]].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(names)}
        for status, names in names_by_status.items()
    }


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.create_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_validation_error(error.errors()).create_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.MALFORMED_BODY)
        return ApiError(code, error.detail, error.headers).create_response()

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return ApiError(ErrorCode.MALFORMED_BODY, "The body is incomplete").create_response()

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database request failed: %s", error)
        return ApiError(
            ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL is unavailable"
        ).create_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error").create_response()
