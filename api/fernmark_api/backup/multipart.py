"""Streams one field of a multipart body. `UploadFile` would spool the whole body first."""

from collections.abc import AsyncIterator

from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from fernmark_api.errors import ApiError, ErrorCode

FIELD_NAME = b"file"
# Allowance for everything in the body but the file: boundaries, part headers and other fields.
MAX_OVERHEAD_BYTES = 16 * 1024


class FileFieldParser:
    def __init__(self, boundary: bytes) -> None:
        self.file_count = 0
        self.is_complete = False
        self._is_in_file = False
        self._header_name = b""
        self._header_value = b""
        self._file_chunks: list[bytes] = []
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._finish_header,
                "on_part_data": self._append_part_data,
                "on_part_end": self._finish_part,
                "on_end": self._finish_body,
            },
        )

    def parse_chunk(self, body_chunk: bytes) -> bytes:
        """Return the bytes of `body_chunk` that belong to the file."""
        self._parser.write(body_chunk)
        file_chunks, self._file_chunks = self._file_chunks, []
        return b"".join(file_chunks)

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(self._header_value)
            if options.get(b"name") == FIELD_NAME:
                self._is_in_file = True
                self.file_count += 1
        self._header_name = self._header_value = b""

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file:
            self._file_chunks.append(data[start:end])

    def _finish_part(self) -> None:
        self._is_in_file = False

    def _finish_body(self) -> None:
        self.is_complete = True


def get_boundary(content_type: str) -> bytes:
    media_type, options = parse_options_header(content_type)
    if media_type.lower() != b"multipart/form-data" or not options.get(b"boundary"):
        raise FormParserError("Content-Type is not multipart/form-data with a boundary")
    return options[b"boundary"]


async def stream_file_field(content_type: str, body: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    """Yield the content of the field `file`, or raise `malformed_body`."""
    try:
        parser = FileFieldParser(get_boundary(content_type))
        overhead_byte_count = 0
        async for body_chunk in body:
            file_chunk = parser.parse_chunk(body_chunk)
            overhead_byte_count += len(body_chunk) - len(file_chunk)
            if overhead_byte_count > MAX_OVERHEAD_BYTES:
                raise FormParserError(
                    f"over {MAX_OVERHEAD_BYTES} bytes are outside the field 'file'"
                )
            yield file_chunk
        if not parser.is_complete:
            raise FormParserError("the closing boundary is missing")
        if parser.file_count != 1:
            raise FormParserError(f"expected 1 field named 'file', found {parser.file_count}")
    except FormParserError as error:
        raise ApiError(ErrorCode.MALFORMED_BODY, f"Invalid multipart body: {error}") from error
