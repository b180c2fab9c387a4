import asyncio
import os

import pytest

from fernmark_api.auth.service import purge_expired_records
from fernmark_api.backup.cleanup import purge_unreferenced_media
from fernmark_api.config import Settings
from fernmark_api.context import open_context
from fernmark_api.jobs import run_exclusive_job, schedule_jobs
from tests.support.api_client import OTHER_EMAIL, build_snapshot, create_device, request_code


@pytest.fixture
def old_photo(device, database):
    device.upload_media("photo", b"hello")
    database.execute("UPDATE media SET uploaded_at = now() - interval '8 days'")
    return {"photo": b"hello"}


def test_unreferenced_media_is_deleted_and_frees_its_quota(
    device, old_photo, run_job, list_stored_files
):
    run_job(purge_unreferenced_media)
    assert list_stored_files() == []
    assert device.send_request("GET", "/account").json()["usedByteCount"] == 0


def test_recent_upload_is_retained(device, run_job):
    device.upload_media("photo", b"hello")
    run_job(purge_unreferenced_media)
    assert device.list_media_ids() == ["photo"]


@pytest.mark.parametrize(("later_snapshot_count", "expected_ids"), [(4, ["photo"]), (5, [])])
def test_media_is_retained_as_long_as_its_snapshot(
    device, old_photo, run_job, later_snapshot_count, expected_ids
):
    device.commit_snapshot(build_snapshot(old_photo))
    for index in range(later_snapshot_count):
        device.list_media_ids()
        device.commit_snapshot(build_snapshot(createdAt=index))
    run_job(purge_unreferenced_media)
    assert device.list_media_ids() == expected_ids


def test_media_listed_to_a_backup_in_progress_is_retained(device, old_photo, run_job):
    device.list_media_ids()
    run_job(purge_unreferenced_media)
    assert device.commit_snapshot(build_snapshot(old_photo)).status_code == 200


def test_commit_by_another_device_does_not_end_a_backup_in_progress(
    client, smtp_server, device, old_photo, run_job
):
    device.list_media_ids()
    create_device(client, smtp_server).commit_snapshot(build_snapshot())
    run_job(purge_unreferenced_media)
    assert device.commit_snapshot(build_snapshot(old_photo)).status_code == 200


def test_abandoned_backup_stops_retaining_media(device, database, old_photo, run_job):
    device.list_media_ids()
    database.execute("UPDATE auth_sessions SET backup_started_at = now() - interval '8 days'")
    run_job(purge_unreferenced_media)
    assert device.list_media_ids() == []


def test_file_without_a_row_is_deleted(device, database, run_job, list_stored_files):
    device.upload_media("photo", b"hello")
    database.execute("DELETE FROM media")
    run_job(purge_unreferenced_media)
    assert list_stored_files() == []


def test_only_stale_temporary_files_are_deleted(client, tmp_path, run_job, list_stored_files):
    for name in ("active", "stale"):
        (tmp_path / "temporary" / name).touch()
    os.utime(tmp_path / "temporary" / "stale", (0, 0))
    run_job(purge_unreferenced_media)
    assert list_stored_files() == ["active"]


def test_only_expired_sign_in_records_are_deleted(client, database, free_device, run_job):
    request_code(client)
    database.execute("UPDATE sign_in_codes SET expires_at = now()")
    database.execute("UPDATE auth_sessions SET expires_at = now()")
    database.execute("UPDATE rate_limit_entries SET created_at = now() - interval '1 day'")
    request_code(client, OTHER_EMAIL)

    run_job(purge_expired_records)

    assert database.execute("SELECT email FROM sign_in_codes").fetchall() == [(OTHER_EMAIL,)]
    assert database.execute("SELECT count(*) FROM auth_sessions").fetchone() == (0,)
    assert database.execute("SELECT count(*) FROM rate_limit_entries").fetchone() == (2,)


def test_job_is_skipped_while_another_connection_runs_it(run_job):
    contexts = []

    async def start_again(context):
        contexts.append(context)
        await run_exclusive_job(context, start_again)

    run_job(start_again)
    assert len(contexts) == 1


def test_every_job_is_scheduled():
    async def list_job_names():
        async with open_context(Settings()) as context:
            with schedule_jobs(context) as scheduler:
                return sorted(job.name for job in scheduler.get_jobs())

    assert asyncio.run(list_job_names()) == [
        "purge_deleted_accounts",
        "purge_expired_records",
        "purge_unreferenced_media",
    ]
