import asyncio
import hashlib
import zlib
from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import Select, delete, select
from sqlalchemy.orm import undefer

from fernmark_api.account.service import lock_active_user
from fernmark_api.auth.models import AuthSession
from fernmark_api.backup.file_writer import Checksum
from fernmark_api.backup.media_service import read_stored_checksums, set_backup_start
from fernmark_api.backup.models import Snapshot
from fernmark_api.backup.schemas import SnapshotDocument
from fernmark_api.context import Context
from fernmark_api.errors import ApiError, ErrorCode, create_validation_error
from fernmark_api.events.broker import publish_event
from fernmark_api.events.schemas import EventType

RETAINED_SNAPSHOT_COUNT = 5


def matches_etag(header_value: str, etag: str | None) -> bool:
    candidates = {candidate.strip() for candidate in header_value.split(",")}
    return etag is not None and not candidates.isdisjoint({etag, "*"})


@dataclass(frozen=True)
class Precondition:
    if_match: str | None
    if_none_match: str | None

    def check_etag(self, current_etag: str | None) -> None:
        fails_match = self.if_match is not None and not matches_etag(self.if_match, current_etag)
        if fails_match or matches_etag(self.if_none_match or "", current_etag):
            raise ApiError(ErrorCode.SNAPSHOT_CONFLICT, f"The current ETag is {current_etag}")


def select_newest_first(user_id: UUID) -> Select[Snapshot]:
    return select(Snapshot).where(Snapshot.user_id == user_id).order_by(Snapshot.revision.desc())


def parse_document(content: bytes) -> SnapshotDocument:
    try:
        return SnapshotDocument.model_validate_json(content, by_name=False)
    except ValidationError as error:
        raise create_validation_error(error.errors(include_input=False)) from None


def build_snapshot(user_id: UUID, document: SnapshotDocument, content: bytes) -> Snapshot:
    return Snapshot(
        user_id=user_id,
        etag=f'"{hashlib.sha256(content).hexdigest()}"',
        created_at=document.created_at,
        format_version=document.format_version,
        spot_count=len(document.spots),
        visit_count=len(document.visits),
        media_count=len(document.media),
        media_byte_count=sum(media.byte_count for media in document.media),
        media_ids=[media.id for media in document.media],
        compressed_content=zlib.compress(content, zlib.Z_BEST_SPEED),
    )


def check_media_stored(document: SnapshotDocument, stored_checksums: dict[str, Checksum]) -> None:
    missing_ids = [
        media.id
        for media in document.media
        if stored_checksums.get(media.id) != Checksum(media.byte_count, media.md5)
    ]
    if missing_ids:
        message = f"{len(missing_ids)} media files are absent or differ, first {missing_ids[0]}"
        raise ApiError(ErrorCode.MEDIA_MISSING, message)


async def commit_snapshot(
    context: Context, session: AuthSession, content: bytes, precondition: Precondition
) -> Snapshot:
    """Store `content` as the newest snapshot, if the server holds all of its media."""
    user_id = session.user_id
    document = await asyncio.to_thread(parse_document, content)
    snapshot = await asyncio.to_thread(build_snapshot, user_id, document, content)
    async with context.database.begin() as transaction:
        await lock_active_user(transaction, user_id)
        newest = await transaction.scalar(select_newest_first(user_id).limit(1))
        newest_etag = newest.etag if newest else None
        # A request that is repeated after a lost response succeeds without a new revision.
        is_repeated = newest_etag == snapshot.etag
        if not is_repeated:
            precondition.check_etag(newest_etag)
        check_media_stored(document, await read_stored_checksums(context, transaction, user_id))
        await set_backup_start(transaction, session.id, None)
        if newest and is_repeated:
            return newest

        snapshot.revision = newest.revision + 1 if newest else 1
        transaction.add(snapshot)
        await transaction.execute(
            delete(Snapshot).where(
                Snapshot.user_id == user_id,
                Snapshot.revision <= snapshot.revision - RETAINED_SNAPSHOT_COUNT,
            )
        )
        await publish_event(transaction, EventType.BACKUP_CREATED, user_id, session.id)
    return snapshot


async def list_snapshots(context: Context, user_id: UUID) -> list[Snapshot]:
    async with context.database.begin() as transaction:
        return list(await transaction.scalars(select_newest_first(user_id)))


async def read_snapshot(
    context: Context, user_id: UUID, revision: int | None = None
) -> tuple[bytes, str]:
    """Return the content and the ETag of `revision`, by default of the newest snapshot."""
    statement = select_newest_first(user_id).options(undefer(Snapshot.compressed_content))
    if revision is not None:
        statement = statement.where(Snapshot.revision == revision)
    async with context.database.begin() as transaction:
        snapshot = await transaction.scalar(statement.limit(1))
    if snapshot is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The snapshot does not exist")
    return await asyncio.to_thread(zlib.decompress, snapshot.compressed_content), snapshot.etag
