from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from fastapi.testclient import TestClient

from fernmark_api.main import create_app
from tests.support.api_client import (
    EMAIL,
    OTHER_EMAIL,
    create_device,
    get_error,
    request_code,
    verify_code,
)
from tests.support.server_process import find_free_port


@pytest.fixture
def code(client, smtp_server):
    request_code(client)
    return smtp_server.get_last_code(EMAIL)


@pytest.fixture
def wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_mailed_code_returns_a_token_for_the_account(client, code):
    body = verify_code(client, code).json()
    account = client.get("/account", headers={"Authorization": f"Bearer {body['token']}"}).json()
    assert (account["userId"], account["email"]) == (body["userId"], "hiker@example.com")


def test_code_is_stored_as_a_hash(database, code):
    (code_hash,) = database.execute("SELECT code_hash FROM sign_in_codes").fetchone()
    assert code_hash.startswith("$pbkdf2-sha256$")


def test_code_keeps_its_leading_zeros(client, smtp_server, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 42)
    request_code(client)
    assert smtp_server.get_last_code(EMAIL) == "000042"


def test_code_is_single_use(client, code):
    verify_code(client, code)
    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_code_is_single_use_under_parallel_requests(client, code):
    with ThreadPoolExecutor(5) as executor:
        statuses = executor.map(lambda _: verify_code(client, code).status_code, range(5))
    assert sorted(statuses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("age", "expected_status"), [("9 minutes", 200), ("10 minutes", 401)])
def test_code_expires_after_ten_minutes(client, database, code, age, expected_status):
    database.execute("UPDATE sign_in_codes SET expires_at = expires_at - %s::interval", [age])
    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, code, wrong_code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, wrong_code)
    assert verify_code(client, code).status_code == expected_status


def test_parallel_guesses_share_the_five_attempts(client, database, wrong_code):
    with ThreadPoolExecutor(30) as executor:
        list(executor.map(lambda _: verify_code(client, wrong_code), range(30)))
    assert database.execute("SELECT attempt_count FROM sign_in_codes").fetchone() == (5,)


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(codes))
    request_code(client)
    request_code(client)
    assert [verify_code(client, code).status_code for code in ("111111", "222222")] == [401, 200]


def test_code_is_refused_for_another_address(client, code):
    assert get_error(verify_code(client, code, OTHER_EMAIL)) == (401, "invalid_code")


def test_address_ignores_case_and_surrounding_spaces(client, smtp_server, free_device):
    request_code(client, "  Hiker@Example.COM\n")
    response = verify_code(client, smtp_server.get_last_code(EMAIL), "HIKER@example.com ")
    assert response.json()["userId"] == free_device.user_id


def test_international_domain_is_mailed_in_ascii(client, smtp_server):
    request_code(client, "hiker@zürich.example.com")
    assert smtp_server.messages[0]["To"] == "hiker@xn--zrich-kva.example.com"


@pytest.mark.parametrize(
    "email",
    ["", "hiker", "hiker@", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"],
)
def test_invalid_address_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")


def test_responses_do_not_reveal_whether_an_account_exists(client, free_device, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 111111)

    def collect_responses(email):
        responses = [request_code(client, email), verify_code(client, "222222", email)]
        return [(response.status_code, response.headers, response.text) for response in responses]

    assert collect_responses(EMAIL) == collect_responses(OTHER_EMAIL)


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("de-CH,de;q=0.9", "Dein Anmeldecode für Fernmark"),
        ("es, fr;q=0.5", "Votre code de connexion Fernmark"),
        ("it", "Il tuo codice di accesso a Fernmark"),
        ("ja", "Your Fernmark sign-in code"),
    ],
)
def test_mail_follows_the_requested_language(
    client, smtp_server, accept_language, expected_subject
):
    client.headers["Accept-Language"] = accept_language
    request_code(client)
    assert smtp_server.messages[0]["Subject"] == expected_subject


def test_refused_mail_answers_503(client, smtp_server):
    smtp_server.is_failing = True
    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_unreachable_smtp_server_answers_503(monkeypatch):
    monkeypatch.setenv("SMTP_PORT", str(find_free_port()))
    with TestClient(create_app()) as client:
        assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_mail_failure_keeps_the_previous_code_valid(client, smtp_server, code):
    smtp_server.is_failing = True
    request_code(client)
    assert verify_code(client, code).status_code == 200


def test_oversized_body_is_refused(client):
    assert get_error(request_code(client, "a" * 5000)) == (413, "body_too_large")


def test_sign_out_revokes_only_its_own_token(client, smtp_server, free_device):
    other_device = create_device(client, smtp_server)
    assert free_device.send_request("POST", "/auth/sign-out").status_code == 204
    assert get_error(free_device.send_request("GET", "/account")) == (401, "unauthenticated")
    assert other_device.send_request("GET", "/account").status_code == 200


@pytest.mark.parametrize(
    ("changed_claims", "secret_suffix"),
    [({"exp": 1}, ""), ({}, "-other"), ({"jti": "not-a-uuid"}, "")],
    ids=["expired", "wrong signature", "invalid session id"],
)
def test_invalid_token_is_refused(client, environment, free_device, changed_claims, secret_suffix):
    secret = environment["JWT_SECRET"]
    claims = jwt.decode(free_device.token, secret, ["HS256"]) | changed_claims
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, secret + secret_suffix)}"
    assert get_error(client.get("/account")) == (401, "unauthenticated")
