import asyncio
import errno
import threading
from unittest.mock import Mock

import pytest

from fernmark_api.backup.file_writer import Checksum, FileWriter, open_file_writer
from fernmark_api.backup.multipart import stream_file_field
from tests.support.api_client import MULTIPART_END, MULTIPART_START, MULTIPART_TYPE
from tests.support.server_process import wait_until


async def split_into_chunks(content, chunk_size):
    for offset in range(0, len(content), chunk_size):
        yield content[offset : offset + chunk_size]


async def write_durable_file(path, chunks):
    async with open_file_writer(path) as writer:
        checksum = await writer.write_chunks(chunks)
        await writer.wait_for_sync()
    return checksum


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


@pytest.mark.parametrize("chunk_count", [2, 80])
def test_one_failed_write_ends_the_upload_and_deletes_the_file(tmp_path, monkeypatch, chunk_count):
    results = [OSError(errno.ENOSPC, "No space left"), *[None] * chunk_count]
    monkeypatch.setattr(FileWriter, "_write_batch", Mock(side_effect=results))
    chunks = split_into_chunks(bytes(chunk_count * 250_000), 250_000)
    with pytest.raises(OSError, match="No space left"):
        asyncio.run(write_durable_file(tmp_path / "file", chunks))
    assert not (tmp_path / "file").exists()


def test_file_that_cannot_be_created_raises(tmp_path):
    with pytest.raises(FileNotFoundError):
        asyncio.run(write_durable_file(tmp_path / "absent" / "file", split_into_chunks(b"a", 1)))


def test_worker_threads_end_with_the_upload(tmp_path):
    initial_threads = set(threading.enumerate())
    asyncio.run(write_durable_file(tmp_path / "file", split_into_chunks(b"a", 1)))
    wait_until(lambda: set(threading.enumerate()) <= initial_threads)
