from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from fernmark_api.auth.rate_limits import HOUR, RateLimit, get_client_key
from fernmark_api.main import create_app
from tests.support.api_client import OTHER_EMAIL, get_error, request_code, verify_code


def request_codes(client, request_count):
    return [request_code(client).status_code for _ in range(request_count)]


def advance_time(database, interval):
    database.execute(
        "UPDATE rate_limit_entries SET created_at = created_at - %s::interval", [interval]
    )


def test_address_gets_five_codes_an_hour_under_parallel_requests(client):
    with ThreadPoolExecutor(8) as executor:
        statuses = executor.map(lambda _: request_code(client).status_code, range(8))
    assert sorted(statuses) == [204, 204, 204, 204, 204, 429, 429, 429]


def test_refusal_states_the_delay_in_retry_after(client):
    request_codes(client, 5)
    response = request_code(client)
    assert get_error(response) == (429, "rate_limited")
    assert 3000 < int(response.headers["Retry-After"]) <= 3600


def test_address_gets_ten_codes_a_day(client, database):
    for _ in range(2):
        assert request_codes(client, 5) == [204] * 5
        advance_time(database, "1 hour")
    assert request_codes(client, 1) == [429]
    advance_time(database, "22 hours")
    assert request_codes(client, 1) == [204]


def test_limit_of_one_address_does_not_affect_another(client):
    request_codes(client, 6)
    assert request_code(client, OTHER_EMAIL).status_code == 204


def test_mail_failure_does_not_count_against_the_address(client, smtp_server):
    smtp_server.is_failing = True
    request_codes(client, 5)
    smtp_server.is_failing = False
    assert request_codes(client, 1) == [204]


@pytest.mark.environment(CLIENT_CODES_PER_HOUR="2")
def test_client_limit_spans_addresses(client):
    statuses = [request_code(client, f"user{index}@example.com").status_code for index in range(3)]
    assert statuses == [204, 204, 429]


@pytest.mark.environment(CLIENT_CODES_PER_HOUR="1")
def test_limit_of_one_client_does_not_affect_another(client):
    request_codes(client, 2)
    with TestClient(create_app(), client=("192.0.2.7", 50000)) as other_client:
        assert request_codes(other_client, 1) == [204]


@pytest.mark.environment(CLIENT_CODES_PER_HOUR="1")
def test_client_limit_covers_verification(client):
    statuses = [verify_code(client, "123456").status_code for _ in range(6)]
    assert statuses == [401, 401, 401, 401, 401, 429]


def test_delay_ends_when_the_oldest_counted_request_leaves_the_window():
    now = datetime(2026, 6, 1, 12, tzinfo=UTC)
    newest_first = [now - timedelta(minutes=age) for age in (5, 20, 50)]
    assert RateLimit(2, HOUR).calculate_delay(newest_first, now) == timedelta(minutes=40)


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:aaaa::5", "2001:db8:0:1::/64"),
    ],
)
def test_client_key_is_the_ipv4_address_or_the_ipv6_network(host, expected_key):
    assert get_client_key(host) == expected_key
