"""Backup routes. None declares a body parameter, so FastAPI runs their guards before the read."""

from typing import Annotated, Any

from fastapi import APIRouter, Header, Path, Request, Response
from fastapi.responses import FileResponse

from fernmark_api.auth.dependencies import PremiumSession
from fernmark_api.backup import media_service, snapshot_service
from fernmark_api.backup.multipart import MAX_OVERHEAD_BYTES, stream_file_field
from fernmark_api.backup.schemas import (
    MAX_INTEGER,
    MD5_PATTERN,
    MEDIA_ID_PATTERN,
    MediaSummary,
    SnapshotSummary,
)
from fernmark_api.body_limits import SizeLimit, get_declared_size, read_limited_body
from fernmark_api.config import MEGABYTE
from fernmark_api.context import CurrentContext
from fernmark_api.errors import ErrorCode, describe_errors

router = APIRouter(
    prefix="/backup",
    tags=["backup"],
    responses=describe_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.PREMIUM_REQUIRED),
)

MediaId = Annotated[str, Path(pattern=MEDIA_ID_PATTERN)]
OptionalHeader = Annotated[str | None, Header()]

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_CONTENT = {
    "multipart/form-data": {
        "schema": {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
    }
}
SNAPSHOT_CONTENT = {
    "application/json": {"schema": {"$ref": "#/components/schemas/SnapshotDocument"}}
}


class MediaResponse(FileResponse):
    media_type = "application/octet-stream"
    chunk_size = MEGABYTE


def describe_download(content: dict[str, Any]) -> dict[int | str, dict[str, Any]]:
    return {
        200: {"content": content},
        **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.INVALID_REQUEST),
    }


def create_snapshot_response(content: bytes, etag: str) -> Response:
    return Response(content, media_type="application/json", headers={"ETag": etag})


@router.get("/media")
async def list_media(context: CurrentContext, session: PremiumSession) -> list[MediaSummary]:
    """Start a backup: list the stored files, which cleanup then keeps until the snapshot."""
    checksums = await media_service.start_backup(context, session)
    return [
        MediaSummary(id=media_id, byte_count=checksum.byte_count, md5=checksum.md5)
        for media_id, checksum in checksums.items()
    ]


@router.put(
    "/media/{media_id}",
    openapi_extra={"requestBody": {"required": True, "content": UPLOAD_CONTENT}},
    responses=describe_errors(
        ErrorCode.MALFORMED_BODY,
        ErrorCode.MEDIA_CONFLICT,
        ErrorCode.MEDIA_TOO_LARGE,
        ErrorCode.QUOTA_EXCEEDED,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.CHECKSUM_MISMATCH,
        ErrorCode.STORAGE_UNAVAILABLE,
    ),
)
async def upload_media(
    context: CurrentContext,
    session: PremiumSession,
    request: Request,
    media_id: MediaId,
    expected_md5: Annotated[str | None, Header(alias="X-File-MD5", pattern=MD5_PATTERN)] = None,
) -> MediaSummary:
    """Store an immutable file. Repeating the request with the same content succeeds."""
    limit = await media_service.get_upload_limit(context, session.user, media_id)
    limit.check_size(get_declared_size(request) - MAX_OVERHEAD_BYTES)
    chunks = stream_file_field(request.headers.get("Content-Type", ""), request.stream())
    checksum = await media_service.store_media(
        context, session.user_id, media_id, limit.limit_stream(chunks), expected_md5
    )
    return MediaSummary(id=media_id, byte_count=checksum.byte_count, md5=checksum.md5)


@router.get(
    "/media/{media_id}",
    response_class=MediaResponse,
    responses=describe_download({MediaResponse.media_type: {"schema": BINARY_SCHEMA}}),
)
async def download_media(
    context: CurrentContext, session: PremiumSession, media_id: MediaId
) -> MediaResponse:
    path = await media_service.get_media_path(context, session.user_id, media_id)
    return MediaResponse(path, media_type=MediaResponse.media_type)


@router.put(
    "/snapshot",
    openapi_extra={"requestBody": {"required": True, "content": SNAPSHOT_CONTENT}},
    responses=describe_errors(
        ErrorCode.MEDIA_MISSING,
        ErrorCode.SNAPSHOT_CONFLICT,
        ErrorCode.SNAPSHOT_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
    ),
)
async def commit_snapshot(
    context: CurrentContext,
    session: PremiumSession,
    request: Request,
    response: Response,
    if_match: OptionalHeader = None,
    if_none_match: OptionalHeader = None,
) -> SnapshotSummary:
    """Finish a backup. Send `If-Match` with the last known ETag, or `If-None-Match: *`."""
    limit = SizeLimit(context.settings.max_snapshot_bytes, ErrorCode.SNAPSHOT_TOO_LARGE)
    content = await read_limited_body(request, limit)
    precondition = snapshot_service.Precondition(if_match, if_none_match)
    snapshot = await snapshot_service.commit_snapshot(context, session, content, precondition)
    response.headers["ETag"] = snapshot.etag
    return SnapshotSummary.model_validate(snapshot)


@router.get("/snapshot", responses=describe_download(SNAPSHOT_CONTENT))
async def download_newest_snapshot(context: CurrentContext, session: PremiumSession) -> Response:
    content, etag = await snapshot_service.read_snapshot(context, session.user_id)
    return create_snapshot_response(content, etag)


@router.get("/snapshots")
async def list_snapshots(context: CurrentContext, session: PremiumSession) -> list[SnapshotSummary]:
    """List the retained snapshots, newest first."""
    snapshots = await snapshot_service.list_snapshots(context, session.user_id)
    return [SnapshotSummary.model_validate(snapshot) for snapshot in snapshots]


@router.get("/snapshots/{revision}", responses=describe_download(SNAPSHOT_CONTENT))
async def download_snapshot(
    context: CurrentContext,
    session: PremiumSession,
    revision: Annotated[int, Path(ge=1, le=MAX_INTEGER)],
) -> Response:
    content, etag = await snapshot_service.read_snapshot(context, session.user_id, revision)
    return create_snapshot_response(content, etag)
