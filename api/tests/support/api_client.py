"""The requests that the app makes, for tests and benchmarks."""

import hashlib
import json
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

import httpx2
import psycopg

from tests.support.smtp_server import SmtpServer

EMAIL = "hiker@example.com"
OTHER_EMAIL = "climber@example.com"
MULTIPART_TYPE = "multipart/form-data; boundary=test-boundary-7MA4YWxkTrZu0gW"
MULTIPART_START = (
    b"--test-boundary-7MA4YWxkTrZu0gW\r\n"
    b'Content-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
)
MULTIPART_END = b"\r\n--test-boundary-7MA4YWxkTrZu0gW--\r\n"


def build_snapshot(files: Mapping[str, bytes] | None = None, **fields: object) -> bytes:
    """Return a snapshot that references `files`, which maps media ids to their content."""
    media = [
        {"id": media_id, "byteCount": len(content), "md5": hashlib.md5(content).hexdigest()}
        for media_id, content in (files or {}).items()
    ]
    document = {"formatVersion": 1, "createdAt": 1000, "spots": [], "visits": [], "media": media}
    return json.dumps(document | fields, ensure_ascii=False).encode()


def request_code(client: httpx2.Client, email: str = EMAIL) -> httpx2.Response:
    return client.post("/auth/request-code", json={"email": email})


def verify_code(client: httpx2.Client, code: str, email: str = EMAIL) -> httpx2.Response:
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_error(response: httpx2.Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


@dataclass(frozen=True)
class Device:
    """One signed-in installation of the app."""

    client: httpx2.Client
    token: str
    user_id: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def send_request(self, method: str, path: str) -> httpx2.Response:
        return self.client.request(method, path, headers=self.headers)

    def put_body(
        self, path: str, body: bytes | Iterable[bytes], headers: Mapping[str, str] | None = None
    ) -> httpx2.Response:
        return self.client.put(path, content=body, headers={**self.headers, **(headers or {})})

    def upload_media(
        self, media_id: str, content: bytes, headers: Mapping[str, str] | None = None
    ) -> httpx2.Response:
        return self.client.put(
            f"/backup/media/{media_id}",
            files={"file": content},
            headers={**self.headers, **(headers or {})},
        )

    def commit_snapshot(
        self, content: bytes, headers: Mapping[str, str] | None = None
    ) -> httpx2.Response:
        return self.put_body("/backup/snapshot", content, headers)

    def list_media_ids(self) -> list[str]:
        return sorted(media["id"] for media in self.send_request("GET", "/backup/media").json())


def create_device(client: httpx2.Client, smtp_server: SmtpServer, email: str = EMAIL) -> Device:
    request_code(client, email).raise_for_status()
    body = verify_code(client, smtp_server.get_last_code(email), email).raise_for_status().json()
    return Device(client, body["token"], body["userId"])


def grant_premium_to_all(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        connection.execute("UPDATE users SET premium = true")
