from typing import Annotated

from pydantic import ConfigDict, Field
from typing_extensions import TypedDict

from fernmark_api.schemas import EpochMs, Schema

# A media id becomes a file name, also on file systems that ignore case.
MEDIA_ID_PATTERN = r"^[a-z0-9-]{1,64}$"
MD5_PATTERN = r"^[0-9a-f]{32}$"
MAX_INTEGER = 2**31 - 1


class MediaSummary(Schema):
    id: Annotated[str, Field(pattern=MEDIA_ID_PATTERN)]
    byte_count: Annotated[int, Field(ge=0)]
    md5: Annotated[str, Field(pattern=MD5_PATTERN)]


class OpaqueRecord(TypedDict):
    """An object that the server counts without reading its fields."""


class SnapshotDocument(Schema):
    """The fields that the server reads. It stores the whole document, byte for byte."""

    model_config = ConfigDict(strict=True)

    format_version: Annotated[int, Field(ge=1, le=MAX_INTEGER)]
    created_at: EpochMs
    spots: Annotated[list[OpaqueRecord], Field(fail_fast=True)]
    visits: Annotated[list[OpaqueRecord], Field(fail_fast=True)]
    media: Annotated[list[MediaSummary], Field(fail_fast=True)]


class SnapshotSummary(Schema):
    revision: int
    etag: Annotated[str, Field(description="The value of the ETag header, quotes included.")]
    created_at: EpochMs
    format_version: int
    spot_count: int
    visit_count: int
    media_count: int
    media_byte_count: int
