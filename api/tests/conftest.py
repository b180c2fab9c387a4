import asyncio
from contextlib import ExitStack

import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.database import create_temporary_database
from fernmark_api.config import Settings
from fernmark_api.context import open_context
from fernmark_api.jobs import run_exclusive_job
from fernmark_api.main import create_app
from tests.support.api_client import create_device, grant_premium_to_all
from tests.support.server_process import build_environment, run_server_process
from tests.support.smtp_server import run_smtp_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table in ("users", "sign_in_codes", "rate_limit_entries"):
            connection.execute(f"DELETE FROM {table}")
        yield connection


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(autouse=True)
def environment(request, monkeypatch, database, database_url, smtp_server, tmp_path):
    """The server's variables. `@pytest.mark.environment(NAME="value")` overrides them."""
    variables = build_environment(database_url, tmp_path, smtp_server.port)
    if marker := request.node.get_closest_marker("environment"):
        variables |= marker.kwargs
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def client():
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture
def start_server(environment):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(run_server_process(environment))


@pytest.fixture
def free_device(client, smtp_server):
    return create_device(client, smtp_server)


@pytest.fixture
def device(free_device, database_url):
    grant_premium_to_all(database_url)
    return free_device


@pytest.fixture
def list_stored_files(tmp_path):
    return lambda: sorted(path.name for path in tmp_path.rglob("*") if path.is_file())


@pytest.fixture
def run_job():
    async def run_in_new_context(job):
        async with open_context(Settings()) as context:
            await run_exclusive_job(context, job)

    return lambda job: asyncio.run(run_in_new_context(job))
