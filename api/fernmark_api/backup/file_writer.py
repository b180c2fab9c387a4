"""Writes a stream to disk. Receiving, hashing and writing run in parallel, in bounded memory."""

import asyncio
import hashlib
import os
from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

# uvicorn delivers chunks of about 256 KB at most.
MAX_QUEUED_CHUNKS = 16

# None marks the end of the stream.
ChunkQueue = asyncio.Queue[bytes | None]


@dataclass(frozen=True)
class Checksum:
    byte_count: int
    md5: str


async def consume_chunks(queue: ChunkQueue, process_chunk: Callable[[bytes], object]) -> None:
    """Call `process_chunk` in order, in a worker thread, with one thread switch per batch."""

    def process_batch(batch: list[bytes | None]) -> None:
        for chunk in filter(None, batch):
            process_chunk(chunk)

    while True:
        batch = [await queue.get()]
        batch.extend(queue.get_nowait() for _ in range(queue.qsize()))
        await asyncio.to_thread(process_batch, batch)
        if batch[-1] is None:
            return


def sync_file(file: BinaryIO) -> None:
    file.flush()
    os.fsync(file.fileno())


async def write_chunks(queue: ChunkQueue, file: BinaryIO) -> None:
    await consume_chunks(queue, file.write)
    await asyncio.to_thread(sync_file, file)


async def write_durable_file(path: Path, chunks: AsyncIterator[bytes]) -> Checksum:
    """Create `path` from `chunks` and fsync it. After an error the caller deletes `path`."""
    digest = hashlib.md5(usedforsecurity=False)
    byte_count = 0
    hash_queue, write_queue = ChunkQueue(MAX_QUEUED_CHUNKS), ChunkQueue(MAX_QUEUED_CHUNKS)
    with await asyncio.to_thread(lambda: path.open("xb")) as file:
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(consume_chunks(hash_queue, digest.update))
                tasks.create_task(write_chunks(write_queue, file))
                async for chunk in chunks:
                    byte_count += len(chunk)
                    await hash_queue.put(chunk)
                    await write_queue.put(chunk)
                await write_queue.put(None)
                await hash_queue.put(None)
        except ExceptionGroup as errors:
            # The first error cancelled the other tasks, and callers handle it by its type.
            raise errors.exceptions[0] from None
    return Checksum(byte_count, digest.hexdigest())
