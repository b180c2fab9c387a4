import pytest
from fastapi.testclient import TestClient

from dev.__main__ import main as run_development_server
from dev.app import create_development_app
from fernmark_api.config import Settings
from tests.support.api_client import create_device


@pytest.fixture
def development_client():
    with TestClient(create_development_app(Settings())) as test_client:
        yield test_client


@pytest.mark.parametrize("expires_at", [None, 4_102_444_799_123])
def test_entitlement_route_grants_premium(development_client, smtp_server, expires_at):
    device = create_device(development_client, smtp_server)
    entitlement = {"premium": True, "expiresAt": expires_at}
    development_client.put("/dev/entitlement", json=entitlement, headers=device.headers)
    assert device.send_request("GET", "/account").json()["entitlement"] == entitlement


def test_production_has_no_entitlement_route(free_device):
    assert free_device.send_request("PUT", "/dev/entitlement").status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://127.0.0.1:8082", True), ("http://localhost.example.com", False)],
)
def test_only_loopback_origins_are_allowed(development_client, origin, is_allowed):
    response = development_client.get("/health", headers={"Origin": origin})
    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


@pytest.mark.environment(CLIENT_CODES_PER_HOUR="30")
def test_unreachable_postgresql_is_reported_in_one_line(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///fernmark?host={tmp_path}")
    monkeypatch.setattr("sys.argv", ["dev"])
    with pytest.raises(SystemExit, match=r"^The server did not start: .*Start PostgreSQL.*$"):
        run_development_server()
