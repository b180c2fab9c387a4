import json
import sys

import pytest
from alembic import command
from fastapi.testclient import TestClient
from pydantic import ValidationError

from dev.database import create_alembic_config, create_temporary_database
from fernmark_api.errors import STATUS_BY_CODE, ErrorCode
from fernmark_api.main import create_app
from fernmark_api.openapi import OUTPUT_PATH, build_openapi_document
from tests.support.api_client import get_error


def test_health_succeeds_with_postgresql(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_postgresql(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///fernmark?host={tmp_path}")
    with TestClient(create_app()) as client:
        assert get_error(client.get("/health")) == (503, "database_unavailable")


@pytest.mark.parametrize("jwt_secret", ["", "too-short"])
def test_server_does_not_start_without_a_strong_secret(monkeypatch, jwt_secret):
    monkeypatch.setenv("JWT_SECRET", jwt_secret)
    with pytest.raises(ValidationError, match="jwt_secret"):
        create_app()


def test_routing_errors_have_a_code(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_openapi_file_is_current():
    assert json.loads(OUTPUT_PATH.read_text()) == build_openapi_document()


def test_migrations_are_reversible_and_match_the_models(capsys):
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        config.stdout = sys.stdout
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)
    assert capsys.readouterr().out == "No new upgrade operations detected.\n"
