import ssl
import subprocess

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from fernmark_api.main import create_app
from tests.support.api_client import EMAIL, request_code

CREDENTIALS = {"SMTP_USERNAME": "mailer", "SMTP_PASSWORD": "p@ss word"}
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=test"
    " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture(params=["starttls", "tls"])
def tls_server(request, monkeypatch, smtp_server, certificate_path):
    smtp_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    smtp_server.tls_context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    smtp_server.is_implicit_tls = request.param == "tls"
    monkeypatch.setenv("SMTP_SECURITY", request.param)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return smtp_server


def get_code_request_status():
    with TestClient(create_app()) as client:
        return request_code(client).status_code


def test_code_is_delivered_over_tls(tls_server):
    assert get_code_request_status() == 204
    assert [message["To"] for message in tls_server.messages] == [EMAIL]


@pytest.mark.environment(**CREDENTIALS)
def test_code_is_delivered_after_authentication(tls_server):
    tls_server.credentials = ("mailer", "p@ss word")
    assert get_code_request_status() == 204
    assert [message["To"] for message in tls_server.messages] == [EMAIL]


@pytest.mark.environment(**CREDENTIALS)
def test_wrong_password_answers_503_and_logs_the_cause(tls_server, caplog):
    tls_server.credentials = ("mailer", "other")
    assert get_code_request_status() == 503
    assert "SMTP delivery failed: SMTPAuthenticationError, status 535" in caplog.messages


def test_untrusted_certificate_is_refused(tls_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    assert get_code_request_status() == 503
    assert tls_server.messages == []


@pytest.mark.parametrize("smtp_security", ["", "starttls", "tls"])
def test_code_is_never_sent_unencrypted_unless_configured(monkeypatch, smtp_server, smtp_security):
    monkeypatch.setenv("SMTP_SECURITY", smtp_security)
    assert get_code_request_status() == 503
    assert smtp_server.messages == []


@pytest.mark.environment(SMTP_USERNAME="mailer", SMTP_PASSWORD="pässword")
def test_password_that_smtplib_cannot_encode_is_refused_at_startup():
    with pytest.raises(ValidationError, match="SMTP_PASSWORD must contain only ASCII"):
        create_app()
