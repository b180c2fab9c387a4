"""Writes a stream to disk. Receiving, hashing and writing run in parallel, in bounded memory."""

import asyncio
import hashlib
import os
import sys
from collections import deque
from collections.abc import AsyncIterator, Callable
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import BinaryIO

# Each batch wakes two threads, and a slow connection delivers chunks of a few kilobytes.
MIN_BATCH_BYTES = 500_000
MAX_QUEUED_CALLS = 10
WRITEBACK_INTERVAL_BYTES = 1_000_000


@dataclass(frozen=True)
class Checksum:
    byte_count: int
    md5: str


async def collect_batches(chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    batch: list[bytes] = []
    byte_count = 0
    async for chunk in chunks:
        batch.append(chunk)
        byte_count += len(chunk)
        if byte_count >= MIN_BATCH_BYTES:
            yield b"".join(batch)
            batch, byte_count = [], 0
    yield b"".join(batch)


class SerialWorker:
    """A thread that runs calls in order, without returning to the event loop between them."""

    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(max_workers=1)
        self._futures: deque[Future[None]] = deque()

    async def submit_call(self, function: Callable[[], None]) -> None:
        """Wait while the queue is full. May raise the error of an earlier call."""
        if len(self._futures) == MAX_QUEUED_CALLS:
            await asyncio.wrap_future(self._futures.popleft())
        self._futures.append(self.executor.submit(function))

    async def wait_for_calls(self) -> None:
        await asyncio.wrap_future(self._futures[-1])
        for future in self._futures:
            future.result()


class FileWriter:
    def __init__(self, path: Path) -> None:
        self._path = path
        self._hash_worker = SerialWorker()
        self._disk_worker = SerialWorker()
        self._file_future = self._disk_worker.executor.submit(lambda: path.open("xb"))
        self._dirty_byte_count = 0

    async def write_chunks(self, chunks: AsyncIterator[bytes]) -> Checksum:
        """Return as soon as the checksum is known. The file is durable after `wait_for_sync`."""
        digest = hashlib.md5(usedforsecurity=False)
        byte_count = 0
        async for batch in collect_batches(chunks):
            await self._hash_worker.submit_call(partial(digest.update, batch))
            await self._disk_worker.submit_call(partial(self._write_batch, batch))
            byte_count += len(batch)
        await self._disk_worker.submit_call(self._sync_file)
        await self._hash_worker.wait_for_calls()
        return Checksum(byte_count, digest.hexdigest())

    async def wait_for_sync(self) -> None:
        await self._disk_worker.wait_for_calls()

    async def discard_file(self) -> None:
        await asyncio.wrap_future(self._disk_worker.executor.submit(self._delete_file))

    def stop_workers(self) -> None:
        for worker in (self._hash_worker, self._disk_worker):
            worker.executor.shutdown(wait=False)

    # The members below run on the disk worker.

    @property
    def _file(self) -> BinaryIO:
        return self._file_future.result()

    def _write_batch(self, batch: bytes) -> None:
        self._dirty_byte_count += self._file.write(batch)
        if sys.platform == "linux" and self._dirty_byte_count >= WRITEBACK_INTERVAL_BYTES:
            # Starts the writeback, so that little is left for fsync, and frees the page cache.
            os.posix_fadvise(self._file.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)
            self._dirty_byte_count = 0

    def _sync_file(self) -> None:
        with self._file as file:
            file.flush()
            os.fsync(file)

    def _delete_file(self) -> None:
        # Closing flushes the buffer, which fails again on a full disk.
        with suppress(OSError):
            self._file.close()
        self._path.unlink(missing_ok=True)


@asynccontextmanager
async def open_file_writer(path: Path) -> AsyncIterator[FileWriter]:
    """Create the file `path`, and delete it if the block raises."""
    writer = FileWriter(path)
    try:
        yield writer
    except BaseException:
        await writer.discard_file()
        raise
    finally:
        writer.stop_workers()
