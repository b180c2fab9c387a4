import asyncio
import errno
from unittest.mock import Mock

import pytest

from fernmark_api.backup.file_writer import Checksum, write_durable_file
from fernmark_api.backup.multipart import stream_file_field
from tests.support.api_client import MULTIPART_END, MULTIPART_START, MULTIPART_TYPE


async def split_into_chunks(content, chunk_size):
    for offset in range(0, len(content), chunk_size):
        yield content[offset : offset + chunk_size]


@pytest.mark.parametrize("chunk_size", [1, 2, 7, 33, 1000])
def test_content_resembling_the_boundary_survives_any_chunk_size(tmp_path, chunk_size):
    content = b"\r\n--test-boundary\r\r\n--\r\n--test-boundary-7MA4YWxkTrZu0gWx\r\n"
    body = split_into_chunks(MULTIPART_START + content + MULTIPART_END, chunk_size)
    asyncio.run(write_durable_file(tmp_path / "file", stream_file_field(MULTIPART_TYPE, body)))
    assert (tmp_path / "file").read_bytes() == content


def test_checksum_covers_more_batches_than_the_queues_hold(tmp_path, monkeypatch):
    monkeypatch.setattr("fernmark_api.backup.file_writer.MIN_BATCH_BYTES", 3000)
    chunks = split_into_chunks(b"a" * 1_000_000, 1000)
    checksum = asyncio.run(write_durable_file(tmp_path / "file", chunks))
    assert checksum == Checksum(1_000_000, "7707d6ae4e027c70eea2a935c2296f21")


def test_write_error_ends_an_upload_that_fills_the_queues(tmp_path, monkeypatch):
    write_batch = Mock(side_effect=OSError(errno.ENOSPC, "No space left"))
    monkeypatch.setattr("fernmark_api.backup.file_writer.write_batch", write_batch)
    chunks = split_into_chunks(bytes(20_000_000), 250_000)
    with pytest.raises(OSError, match="No space left"):
        asyncio.run(write_durable_file(tmp_path / "file", chunks))
