from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api_client import (
    OTHER_EMAIL,
    build_snapshot,
    create_device,
    get_error,
    grant_premium_to_all,
)

IF_ABSENT = {"If-None-Match": "*"}


def list_revisions(device):
    return [item["revision"] for item in device.send_request("GET", "/backup/snapshots").json()]


def test_download_is_identical_to_the_upload(device):
    content = build_snapshot(spots=[{"name": "Zürichsee 🦆 \0", "lat": 47.25}], future={"key": 1})
    upload = device.commit_snapshot(content, IF_ABSENT)
    download = device.send_request("GET", "/backup/snapshot")
    assert (download.content, download.headers["ETag"]) == (content, upload.headers["ETag"])


def test_summary_counts_the_journal(device):
    device.upload_media("photo", b"hello")
    response = device.commit_snapshot(
        build_snapshot({"photo": b"hello"}, spots=[{}, {}], visits=[{}] * 3)
    )
    assert response.json() == {
        "revision": 1,
        "etag": response.headers["ETag"],
        "createdAt": 1000,
        "formatVersion": 1,
        "spotCount": 2,
        "visitCount": 3,
        "mediaCount": 1,
        "mediaByteCount": 5,
    }


def test_snapshot_is_not_cacheable(device):
    device.commit_snapshot(build_snapshot())
    assert device.send_request("GET", "/backup/snapshot").headers["Cache-Control"] == "no-store"


def test_users_reach_only_their_own_snapshots(client, smtp_server, database_url, device):
    other_user = create_device(client, smtp_server, OTHER_EMAIL)
    grant_premium_to_all(database_url)
    device.commit_snapshot(build_snapshot())
    assert get_error(other_user.send_request("GET", "/backup/snapshot")) == (404, "not_found")
    assert get_error(other_user.send_request("GET", "/backup/snapshots/1")) == (404, "not_found")


@pytest.mark.parametrize("files", [{"absent": b"hello"}, {"photo": b"other"}])
def test_snapshot_with_media_that_is_not_stored_is_refused(device, files):
    device.upload_media("photo", b"hello")
    assert get_error(device.commit_snapshot(build_snapshot(files))) == (409, "media_missing")
    assert list_revisions(device) == []


@pytest.mark.parametrize("precondition", [IF_ABSENT, {"If-Match": '"stale"'}])
def test_failed_precondition_keeps_the_stored_snapshot(device, precondition):
    device.commit_snapshot(build_snapshot())
    response = device.commit_snapshot(build_snapshot(createdAt=2000), precondition)
    assert get_error(response) == (412, "snapshot_conflict")
    assert device.send_request("GET", "/backup/snapshot").content == build_snapshot()


def test_if_match_fails_without_a_stored_snapshot(device):
    assert device.commit_snapshot(build_snapshot(), {"If-Match": "*"}).status_code == 412


def test_one_of_several_parallel_commits_with_the_same_etag_succeeds(device):
    precondition = {"If-Match": device.commit_snapshot(build_snapshot()).headers["ETag"]}
    contents = [build_snapshot(createdAt=index) for index in range(4)]
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda content: device.commit_snapshot(content, precondition), contents
        )
    assert sorted(response.status_code for response in responses) == [200, 412, 412, 412]


def test_request_repeated_after_a_lost_response_succeeds_without_a_new_revision(device):
    device.commit_snapshot(build_snapshot(), IF_ABSENT)
    assert device.commit_snapshot(build_snapshot(), IF_ABSENT).status_code == 200
    assert list_revisions(device) == [1]


def test_last_five_snapshots_are_retained_in_commit_order(device):
    for created_at in (7, 6, 5, 4, 3, 2, 1):
        device.commit_snapshot(build_snapshot(createdAt=created_at))
    assert list_revisions(device) == [7, 6, 5, 4, 3]


def test_earlier_snapshot_can_be_downloaded(device):
    for created_at in (1000, 2000):
        device.commit_snapshot(build_snapshot(createdAt=created_at))
    assert device.send_request("GET", "/backup/snapshots/1").json()["createdAt"] == 1000


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(build_snapshot()[:-1], id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"{}", id="no fields"),
        pytest.param(b"\xff\xfe{}", id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(build_snapshot(formatVersion="1"), id="version as text"),
        pytest.param(build_snapshot(createdAt=10**30), id="instant out of range"),
        pytest.param(build_snapshot({"../photo": b""}), id="path as media id"),
    ],
)
def test_invalid_snapshot_is_refused(device, content):
    assert get_error(device.commit_snapshot(content)) == (422, "invalid_request")


def test_validation_error_names_the_field_and_not_its_value(device):
    response = device.commit_snapshot(build_snapshot(spots="Two Heron Cove"))
    assert response.json()["message"] == "spots: Input should be a valid array"


@pytest.mark.environment(MAX_SNAPSHOT_BYTES="100")
def test_oversized_snapshot_is_refused(device):
    response = device.commit_snapshot(build_snapshot(note="a" * 100))
    assert get_error(response) == (413, "snapshot_too_large")
