"""Building blocks of the request and response schemas."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)
# A year below `datetime.max`, so that no time zone offset overflows.
MAX_INSTANT = datetime(9999, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def convert_to_epoch_ms(instant: datetime) -> int:
    return (instant - EPOCH) // MILLISECOND


def normalize_email(email: str) -> str:
    """Return `email` trimmed, in lower case and with an ASCII domain, or raise ValueError."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
EpochMs = Annotated[
    int, Field(ge=0, le=convert_to_epoch_ms(MAX_INSTANT), description="Epoch milliseconds.")
]
