"""Size limits of request bodies, applied to Content-Length first and then to the stream."""

from collections.abc import AsyncIterator, Callable, Coroutine
from dataclasses import dataclass
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from fernmark_api.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class SizeLimit:
    max_byte_count: int
    error_code: ErrorCode

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_byte_count:
            raise ApiError(self.error_code, f"The content exceeds {self.max_byte_count} bytes")

    async def limit_stream(self, chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
        byte_count = 0
        async for chunk in chunks:
            byte_count += len(chunk)
            self.check_size(byte_count)
            yield chunk


SMALL_BODY_LIMIT = SizeLimit(4096, ErrorCode.BODY_TOO_LARGE)


def get_declared_size(request: Request) -> int:
    """Return Content-Length, which the HTTP server has validated, or 0 for a chunked body."""
    return int(request.headers.get("Content-Length", 0))


async def read_limited_body(request: Request, limit: SizeLimit) -> bytes:
    limit.check_size(get_declared_size(request))
    return b"".join([chunk async for chunk in limit.limit_stream(request.stream())])


class SmallBodyRequest(Request):
    limited_body: bytes | None = None

    async def body(self) -> bytes:
        if self.limited_body is None:
            self.limited_body = await read_limited_body(self, SMALL_BODY_LIMIT)
        return self.limited_body


class SmallBodyRoute(APIRoute):
    """A route for anonymous callers. FastAPI would buffer a JSON body of any size."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_small_request(request: Request) -> Response:
            small_request = SmallBodyRequest(request.scope, request.receive)
            # Read here, because FastAPI turns any error during its own read into a 400.
            await small_request.body()
            return await handle_request(small_request)

        return handle_small_request
