from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from fernmark_api.cli import main as run_cli
from tests.support.api_client import EMAIL, OTHER_EMAIL, build_snapshot, create_device


@contextmanager
def connect_socket(device):
    with device.client.websocket_connect("/events") as socket:
        socket.send_json({"token": device.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_backup_is_announced_to_the_other_device(client, smtp_server, device):
    with connect_socket(create_device(client, smtp_server)) as socket:
        device.commit_snapshot(build_snapshot())
        assert socket.receive_json() == {"type": "backup_created"}


def test_backup_is_not_announced_to_its_own_device(device):
    with connect_socket(device) as socket:
        device.commit_snapshot(build_snapshot())
        run_cli(["revoke-premium", EMAIL])
        assert socket.receive_json() == {"type": "entitlement_changed"}


def test_backup_is_not_announced_to_another_user(client, smtp_server, device):
    with connect_socket(create_device(client, smtp_server, OTHER_EMAIL)) as socket:
        device.commit_snapshot(build_snapshot())
        run_cli(["revoke-premium", OTHER_EMAIL])
        assert socket.receive_json() == {"type": "entitlement_changed"}


def test_account_deletion_is_announced_and_closes_the_socket(client, smtp_server, free_device):
    with connect_socket(create_device(client, smtp_server)) as socket:
        free_device.send_request("DELETE", "/account")
        assert socket.receive_json() == {"type": "account_deleted"}
        assert receive_close_code(socket) == 4401


def test_sign_out_closes_its_own_socket(free_device):
    with connect_socket(free_device) as socket:
        free_device.send_request("POST", "/auth/sign-out")
        assert socket.receive_json() == {"type": "session_revoked"}
        assert receive_close_code(socket) == 4401


def test_sign_out_leaves_the_socket_of_another_device_open(client, smtp_server, free_device):
    with connect_socket(create_device(client, smtp_server)) as socket:
        free_device.send_request("POST", "/auth/sign-out")
        run_cli(["revoke-premium", EMAIL])
        assert socket.receive_json() == {"type": "entitlement_changed"}


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [({"text": '{"token": "invalid"}'}, 4401), ({"text": "token"}, 1008), ({"bytes": b"\0"}, 1008)],
)
def test_invalid_credentials_close_the_socket(client, frame, expected_code):
    with client.websocket_connect("/events") as socket:
        socket.send({"type": "websocket.receive", **frame})
        assert receive_close_code(socket) == expected_code


def test_socket_without_credentials_times_out(client, monkeypatch):
    monkeypatch.setattr("fernmark_api.events.router.CREDENTIALS_TIMEOUT_SECONDS", 0)
    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 1008


def test_events_resume_after_the_listen_connection_is_lost(database, free_device):
    with connect_socket(free_device) as socket:
        database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
        assert receive_close_code(socket) == 1013
    with connect_socket(free_device) as socket:
        run_cli(["revoke-premium", EMAIL])
        assert socket.receive_json() == {"type": "entitlement_changed"}
