import pytest

from fernmark_api.cli import main as run_cli
from tests.support.api_client import EMAIL, create_device


def get_entitlement(device):
    return device.send_request("GET", "/account").json()["entitlement"]


def test_grant_lasts_through_the_given_day(free_device):
    run_cli(["grant-premium", " Hiker@Example.com", "--until", "2099-12-31"])
    assert get_entitlement(free_device) == {"premium": True, "expiresAt": 4_102_444_799_000}


def test_grant_before_the_first_sign_in_creates_the_account(client, smtp_server, capsys):
    run_cli(["grant-premium", EMAIL, "--until", "2099-12-31"])
    assert "the new account hiker@example.com" in capsys.readouterr().out
    assert get_entitlement(create_device(client, smtp_server))["premium"] is True


def test_grant_accepts_the_largest_date(free_device):
    run_cli(["grant-premium", EMAIL, "--until", "9999-12-31"])
    assert get_entitlement(free_device)["premium"] is True


def test_revocation_ends_premium(device):
    run_cli(["revoke-premium", EMAIL])
    assert get_entitlement(device) == {"premium": False, "expiresAt": None}


def test_revocation_of_an_unknown_account_fails():
    with pytest.raises(SystemExit, match="No account has the email hiker@example"):
        run_cli(["revoke-premium", EMAIL])


@pytest.mark.parametrize(
    ("email", "until", "expected_message"),
    [
        (EMAIL, "31.12.2099", "'31.12.2099' is not a date as YYYY-MM-DD"),
        (EMAIL, "2020-01-01", "2020-01-01 is in the past"),
        ("hiker", "2099-12-31", "'hiker' is not an email address"),
    ],
)
def test_invalid_argument_is_named(capsys, email, until, expected_message):
    with pytest.raises(SystemExit):
        run_cli(["grant-premium", email, "--until", until])
    assert expected_message in capsys.readouterr().err


def test_missing_database_url_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    with pytest.raises(SystemExit, match="DATABASE_URL is not set"):
        run_cli(["revoke-premium", EMAIL])
