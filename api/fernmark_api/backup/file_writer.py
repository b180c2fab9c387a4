"""Writes a stream to disk. Receiving, hashing and writing run in parallel, in bounded memory."""

import asyncio
import hashlib
import os
import sys
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

# Each batch costs two thread switches, and a slow connection delivers chunks of a few kilobytes.
MIN_BATCH_BYTES = 500_000
MAX_QUEUED_BATCHES = 8

Batch = list[bytes]
# An empty batch marks the end of the stream.
BatchQueue = asyncio.Queue[Batch]


@dataclass(frozen=True)
class Checksum:
    byte_count: int
    md5: str


async def collect_batches(chunks: AsyncIterator[bytes]) -> AsyncIterator[Batch]:
    """Group `chunks` into batches, followed by an empty one."""
    batch: Batch = []
    byte_count = 0
    async for chunk in chunks:
        batch.append(chunk)
        byte_count += len(chunk)
        if byte_count >= MIN_BATCH_BYTES:
            yield batch
            batch, byte_count = [], 0
    if batch:
        yield batch
    yield []


async def hash_batches(queue: BatchQueue) -> Checksum:
    digest = hashlib.md5(usedforsecurity=False)
    byte_count = 0

    def hash_batch(batch: Batch) -> None:
        for chunk in batch:
            digest.update(chunk)

    while batch := await queue.get():
        await asyncio.to_thread(hash_batch, batch)
        byte_count += sum(map(len, batch))
    return Checksum(byte_count, digest.hexdigest())


def write_batch(file: BinaryIO, batch: Batch) -> None:
    file.writelines(batch)
    file.flush()
    if sys.platform == "linux":
        # Starts the writeback, so that little is left for fsync, and frees the page cache.
        os.posix_fadvise(file.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)


async def write_batches(queue: BatchQueue, file: BinaryIO) -> None:
    while batch := await queue.get():
        await asyncio.to_thread(write_batch, file, batch)
    await asyncio.to_thread(os.fsync, file)


async def write_durable_file(path: Path, chunks: AsyncIterator[bytes]) -> Checksum:
    """Create `path` from `chunks` and fsync it. After an error the caller deletes `path`."""
    hash_queue, write_queue = BatchQueue(MAX_QUEUED_BATCHES), BatchQueue(MAX_QUEUED_BATCHES)
    with await asyncio.to_thread(lambda: path.open("xb")) as file:
        try:
            async with asyncio.TaskGroup() as tasks:
                hash_task = tasks.create_task(hash_batches(hash_queue))
                tasks.create_task(write_batches(write_queue, file))
                async for batch in collect_batches(chunks):
                    await hash_queue.put(batch)
                    await write_queue.put(batch)
        except ExceptionGroup as errors:
            # The first error cancelled the other tasks, and callers handle it by its type.
            raise errors.exceptions[0] from None
    return hash_task.result()
