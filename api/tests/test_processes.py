"""Behaviour that needs real sockets or several server processes."""

import json
from contextlib import closing
from dataclasses import replace
from http.client import HTTPConnection

import pytest
from websockets.sync.client import connect

from tests.support.api_client import (
    EMAIL,
    MULTIPART_END,
    MULTIPART_START,
    MULTIPART_TYPE,
    build_snapshot,
    create_device,
    grant_premium_to_all,
    request_code,
    verify_code,
)
from tests.support.server_process import TIMEOUT_SECONDS, wait_until

PARTIAL_BODY = MULTIPART_START + b"a" * 1000
COMPLETE_BODY_SIZE = len(PARTIAL_BODY + MULTIPART_END)


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def client(server):
    return server.client


def start_upload(server, headers, declared_size=COMPLETE_BODY_SIZE):
    """Send the beginning of an upload and leave the connection open."""
    connection = HTTPConnection("127.0.0.1", server.port, timeout=TIMEOUT_SECONDS)
    body_headers = {"Content-Type": MULTIPART_TYPE, "Content-Length": str(declared_size)}
    connection.request("PUT", "/backup/media/partial", PARTIAL_BODY, headers | body_headers)
    return closing(connection)


def test_guards_answer_before_the_body_arrives(server, free_device, database_url):
    def get_status(headers):
        with start_upload(server, headers, declared_size=2_200_000_000) as connection:
            return connection.getresponse().status

    assert get_status({}) == 401
    assert get_status(free_device.headers) == 402
    grant_premium_to_all(database_url)
    assert get_status(free_device.headers) == 413


def test_dropped_connection_stores_nothing(server, device, list_stored_files):
    with start_upload(server, device.headers):
        wait_until(list_stored_files)
    wait_until(lambda: not list_stored_files())
    assert device.list_media_ids() == []
    assert "Traceback" not in server.log_path.read_text()


def test_account_deletion_refuses_an_upload_in_progress(server, device, list_stored_files):
    with start_upload(server, device.headers) as connection:
        wait_until(list_stored_files)
        device.send_request("DELETE", "/account")
        connection.send(MULTIPART_END)
        assert connection.getresponse().status == 401
    assert list_stored_files() == []


def test_server_killed_during_an_upload_keeps_the_previous_backup(
    server, start_server, device, list_stored_files
):
    snapshot = build_snapshot({"photo": b"hello"})
    device.upload_media("photo", b"hello")
    device.commit_snapshot(snapshot)
    with start_upload(server, device.headers):
        wait_until(lambda: len(list_stored_files()) == 2)
        server.process.kill()
        server.process.wait()

    device = replace(device, client=start_server().client)

    assert device.list_media_ids() == ["photo"]
    assert device.send_request("GET", "/backup/snapshot").content == snapshot
    assert device.send_request("GET", "/backup/media/photo").content == b"hello"
    assert device.upload_media("partial", b"complete").status_code == 200


def test_two_instances_share_codes_and_limits(client, start_server, smtp_server):
    other_client = start_server().client
    statuses = [request_code(instance).status_code for instance in [client, other_client] * 3]
    assert statuses == [204, 204, 204, 204, 204, 429]
    assert verify_code(other_client, smtp_server.get_last_code(EMAIL)).status_code == 200


def test_backup_on_one_instance_reaches_a_device_on_another(start_server, smtp_server, device):
    other_server = start_server()
    other_device = create_device(other_server.client, smtp_server)
    with connect(f"ws://127.0.0.1:{other_server.port}/events", proxy=None) as socket:
        socket.send(json.dumps({"token": other_device.token}))
        assert socket.recv(TIMEOUT_SECONDS) == '{"type":"ready"}'
        device.upload_media("photo", b"hello")
        device.commit_snapshot(build_snapshot({"photo": b"hello"}))
        assert socket.recv(TIMEOUT_SECONDS) == '{"type":"backup_created"}'
    assert other_device.send_request("GET", "/backup/media/photo").content == b"hello"


def test_log_contains_no_token_address_or_journal_text(server, device):
    with connect(f"ws://127.0.0.1:{server.port}/events", proxy=None) as socket:
        socket.send(json.dumps({"token": device.token}))
        socket.recv(TIMEOUT_SECONDS)
    device.commit_snapshot(build_snapshot(spots="Two Heron Cove"))
    device.send_request("GET", "/account")

    log = server.log_path.read_text()
    assert "PUT /backup/snapshot" in log
    assert [text for text in (device.token, EMAIL, "Heron", "Traceback") if text in log] == []
