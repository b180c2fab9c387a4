import pytest

from fernmark_api.account.service import purge_deleted_accounts
from tests.support.api_client import (
    EMAIL,
    OTHER_EMAIL,
    build_snapshot,
    create_device,
    get_error,
    grant_premium_to_all,
    request_code,
    verify_code,
)

BACKUP_ROUTES = [
    ("GET", "/backup/media"),
    ("GET", "/backup/media/photo"),
    ("PUT", "/backup/media/photo"),
    ("GET", "/backup/snapshot"),
    ("PUT", "/backup/snapshot"),
    ("GET", "/backup/snapshots"),
    ("GET", "/backup/snapshots/1"),
]
ACCOUNT_ROUTES = [("GET", "/account"), ("DELETE", "/account"), ("POST", "/auth/sign-out")]


@pytest.mark.parametrize(("method", "path"), BACKUP_ROUTES + ACCOUNT_ROUTES)
def test_route_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), BACKUP_ROUTES)
def test_backup_route_requires_premium(free_device, method, path):
    assert get_error(free_device.send_request(method, path)) == (402, "premium_required")


def test_new_account_is_free_and_empty(free_device):
    assert free_device.send_request("GET", "/account").json() == {
        "userId": free_device.user_id,
        "email": "hiker@example.com",
        "entitlement": {"premium": False, "expiresAt": None},
        "usedByteCount": 0,
        "quotaByteCount": 50_000_000_000,
    }


def test_lapse_blocks_the_backup_and_deletes_nothing(device, database):
    device.commit_snapshot(build_snapshot())
    database.execute("UPDATE users SET premium_expires_at = '2020-01-01T00:00:00Z'")
    assert device.send_request("GET", "/backup/snapshot").status_code == 402
    database.execute("UPDATE users SET premium_expires_at = NULL")
    assert device.send_request("GET", "/backup/snapshot").content == build_snapshot()


def test_deletion_ends_access_on_every_device(client, smtp_server, free_device):
    other_device = create_device(client, smtp_server)
    assert free_device.send_request("DELETE", "/account").status_code == 204
    assert free_device.send_request("GET", "/account").status_code == 401
    assert other_device.send_request("GET", "/account").status_code == 401


def test_deletion_invalidates_an_unused_code(client, smtp_server, free_device):
    request_code(client)
    free_device.send_request("DELETE", "/account")
    assert verify_code(client, smtp_server.get_last_code(EMAIL)).status_code == 401


def test_address_of_a_deleted_account_starts_an_empty_one(
    client, smtp_server, database_url, device
):
    device.upload_media("photo", b"photo")
    device.send_request("DELETE", "/account")
    new_device = create_device(client, smtp_server)
    grant_premium_to_all(database_url)
    assert new_device.list_media_ids() == []


def test_purge_removes_the_data_of_deleted_accounts_only(
    client, smtp_server, database, database_url, device, run_job, list_stored_files
):
    other_user = create_device(client, smtp_server, OTHER_EMAIL)
    grant_premium_to_all(database_url)
    other_user.upload_media("retained", b"retained")
    device.upload_media("deleted", b"deleted")
    device.commit_snapshot(build_snapshot({"deleted": b"deleted"}))
    device.send_request("DELETE", "/account")

    run_job(purge_deleted_accounts)

    assert list_stored_files() == ["retained"]
    assert database.execute("SELECT email FROM users").fetchall() == [("climber@example.com",)]
    assert database.execute("SELECT count(*) FROM snapshots").fetchone() == (0,)
