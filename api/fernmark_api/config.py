"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MEGABYTE = 10**6
GIGABYTE = 10**9


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path

    mail_from: str
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    max_media_bytes: PositiveInt = 2 * GIGABYTE
    max_snapshot_bytes: PositiveInt = 100 * MEGABYTE
    max_account_bytes: PositiveInt = 50 * GIGABYTE
    client_codes_per_hour: PositiveInt = 30

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        # smtplib encodes them as ASCII, so other characters would fail every sign-in.
        if not f"{self.smtp_username}{self.smtp_password.get_secret_value()}".isascii():
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must contain only ASCII characters")
        return self
