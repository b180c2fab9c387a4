import errno
import random
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from tests.support.api_client import (
    MULTIPART_END,
    MULTIPART_START,
    MULTIPART_TYPE,
    OTHER_EMAIL,
    create_device,
    get_error,
    grant_premium_to_all,
)

HELLO_MD5 = "5d41402abc4b2a76b9719d911017c592"


def put_multipart(device, body, content_type=MULTIPART_TYPE):
    return device.put_body("/backup/media/photo", body, {"Content-Type": content_type})


@pytest.mark.parametrize("byte_count", [0, 1, 5_000_000])
def test_download_is_identical_to_the_upload(device, byte_count):
    content = random.Random(1).randbytes(byte_count)
    device.upload_media("photo", content)
    assert device.send_request("GET", "/backup/media/photo").content == content


def test_upload_and_listing_report_size_and_checksum(device):
    expected = {"id": "photo", "byteCount": 5, "md5": HELLO_MD5}
    assert device.upload_media("photo", b"hello", {"X-File-MD5": HELLO_MD5}).json() == expected
    assert device.send_request("GET", "/backup/media").json() == [expected]


def test_corrupt_upload_is_not_stored(device, list_stored_files):
    response = device.upload_media("photo", b"hellp", {"X-File-MD5": HELLO_MD5})
    assert get_error(response) == (422, "checksum_mismatch")
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("body", "content_type"),
    [
        pytest.param(MULTIPART_START + b"hel", MULTIPART_TYPE, id="truncated"),
        pytest.param(b"hello", MULTIPART_TYPE, id="no boundary in the body"),
        pytest.param(b"hello", "image/jpeg", id="not multipart"),
        pytest.param(b"", MULTIPART_TYPE, id="empty"),
    ],
)
def test_malformed_body_is_not_stored(device, list_stored_files, body, content_type):
    assert get_error(put_multipart(device, body, content_type)) == (400, "malformed_body")
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        pytest.param([("note", b"a"), ("file", b"b")], 200, id="small extra field"),
        pytest.param([("note", b"a" * 20_000), ("file", b"b")], 400, id="large extra field"),
        pytest.param([("photo", b"a")], 400, id="no file field"),
        pytest.param([("file", b"a"), ("file", b"b")], 400, id="two file fields"),
    ],
)
def test_body_must_consist_of_one_file_field(client, device, fields, expected_status):
    response = client.put("/backup/media/photo", files=fields, headers=device.headers)
    assert response.status_code == expected_status


@pytest.mark.parametrize("media_id", ["%2E%2E", "a.jpg", "UPPER", "a%00", "a%0A", "a" * 65])
def test_id_that_is_no_safe_file_name_is_refused(device, media_id):
    assert get_error(device.upload_media(media_id, b"hello")) == (422, "invalid_request")


def test_repeated_upload_counts_once(device):
    statuses = [device.upload_media("photo", b"hello").status_code for _ in range(2)]
    assert statuses == [200, 200]
    assert device.send_request("GET", "/account").json()["usedByteCount"] == 5


def test_parallel_uploads_count_each_file_once(device):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(
            lambda name: device.upload_media(name, b"hello"), sorted("abcdefgh" * 3)
        )
    assert {response.status_code for response in responses} == {200}
    assert device.send_request("GET", "/account").json()["usedByteCount"] == 40


def test_upload_survives_connections_that_postgresql_has_closed(device, database):
    device.upload_media("first", b"hello")
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        " AND backend_type = 'client backend'"
    )
    assert device.upload_media("second", b"hello").status_code == 200


def test_file_is_synced_before_the_rename_and_its_directory_after(device, monkeypatch, tmp_path):
    device.upload_media("first", b"hello")
    path = tmp_path / "users" / device.user_id / "second"
    is_renamed_by_call = []
    monkeypatch.setattr("os.fsync", lambda _file: is_renamed_by_call.append(path.exists()))
    device.upload_media("second", b"hello")
    assert is_renamed_by_call == [False, True]


def test_stored_file_is_immutable(device):
    device.upload_media("photo", b"hello")
    assert get_error(device.upload_media("photo", b"other")) == (409, "media_conflict")
    assert device.send_request("GET", "/backup/media/photo").content == b"hello"


@pytest.mark.parametrize(
    "damage_file",
    [
        pytest.param(lambda path: path.unlink(), id="lost"),
        pytest.param(lambda path: path.write_bytes(b"hel"), id="truncated"),
    ],
)
def test_damaged_file_is_unlisted_until_it_is_sent_again(device, tmp_path, damage_file):
    device.upload_media("photo", b"hello")
    damage_file(next(tmp_path.rglob("photo")))
    assert device.list_media_ids() == []
    device.upload_media("photo", b"hello")
    assert device.list_media_ids() == ["photo"]


def test_users_reach_only_their_own_files(client, smtp_server, database_url, device):
    other_user = create_device(client, smtp_server, OTHER_EMAIL)
    grant_premium_to_all(database_url)
    device.upload_media("photo", b"hello")

    assert other_user.list_media_ids() == []
    assert get_error(other_user.send_request("GET", "/backup/media/photo")) == (404, "not_found")
    assert other_user.upload_media("photo", b"other").status_code == 200
    assert device.send_request("GET", "/backup/media/photo").content == b"hello"


@pytest.mark.environment(MAX_MEDIA_BYTES="10")
def test_file_size_limit_is_exact(device):
    assert device.upload_media("small", b"a" * 10).status_code == 200
    assert get_error(device.upload_media("large", b"a" * 11)) == (413, "media_too_large")


@pytest.mark.environment(MAX_MEDIA_BYTES="10")
def test_file_size_limit_applies_without_content_length(device, list_stored_files):
    response = put_multipart(device, iter([MULTIPART_START, b"a" * 11, MULTIPART_END]))
    assert get_error(response) == (413, "media_too_large")
    assert list_stored_files() == []


@pytest.mark.environment(MAX_ACCOUNT_BYTES="10")
def test_parallel_uploads_cannot_exceed_the_quota(device):
    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda name: device.upload_media(name, b"hello"), "abcdef")
    assert sorted(response.status_code for response in responses) == [200, 200, 413, 413, 413, 413]


@pytest.mark.environment(MAX_ACCOUNT_BYTES="5")
def test_full_account_accepts_only_repeated_uploads(device):
    device.upload_media("photo", b"hello")
    assert device.upload_media("photo", b"hello").status_code == 200
    assert get_error(device.upload_media("other", b"a")) == (413, "quota_exceeded")


@pytest.mark.parametrize("failing_call", ["os.fsync", "pathlib.Path.replace"])
def test_full_disk_answers_507_and_stores_nothing(
    device, monkeypatch, list_stored_files, failing_call
):
    monkeypatch.setattr(failing_call, Mock(side_effect=OSError(errno.ENOSPC, "No space left")))
    assert get_error(device.upload_media("photo", b"hello")) == (507, "storage_unavailable")
    assert list_stored_files() == []
    assert device.send_request("GET", "/account").json()["usedByteCount"] == 0
