"""Operator commands. They need only DATABASE_URL."""

import argparse
import asyncio
import sys
from collections.abc import Sequence
from datetime import UTC, date, datetime, time

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from fernmark_api.account.service import find_user, get_or_create_user, set_entitlement
from fernmark_api.config import DatabaseSettings
from fernmark_api.database import open_database
from fernmark_api.schemas import MAX_INSTANT, normalize_email


class CommandError(Exception):
    pass


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise argparse.ArgumentTypeError(f"{text!r} is not an email address: {error}") from error


def parse_expiry(text: str) -> datetime:
    """Return the last second, in UTC, of the date `text`."""
    try:
        expires_at = datetime.combine(date.fromisoformat(text), time(23, 59, 59), UTC)
    except ValueError as error:
        raise argparse.ArgumentTypeError(f"{text!r} is not a date as YYYY-MM-DD") from error
    if expires_at < datetime.now(UTC):
        raise argparse.ArgumentTypeError(f"{text} is in the past")
    return min(expires_at, MAX_INSTANT)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m fernmark_api.cli", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    grant = commands.add_parser("grant-premium", help="grant Premium, creating a missing account")
    grant.add_argument("email", type=parse_email)
    grant.add_argument(
        "--until", type=parse_expiry, required=True, metavar="YYYY-MM-DD", help="last day, in UTC"
    )
    revoke = commands.add_parser("revoke-premium", help="end Premium now and keep the backup")
    revoke.add_argument("email", type=parse_email)
    return parser


async def grant_premium(transaction: AsyncSession, email: str, expires_at: datetime) -> str:
    account_state = "existing" if await find_user(transaction, email) else "new"
    user = await get_or_create_user(transaction, email)
    await set_entitlement(transaction, user.id, premium=True, expires_at=expires_at)
    return f"Granted Premium to the {account_state} account {email} until {expires_at:%Y-%m-%d}."


async def revoke_premium(transaction: AsyncSession, email: str) -> str:
    user = await find_user(transaction, email)
    if user is None:
        raise CommandError(f"No account has the email {email}.")
    await set_entitlement(transaction, user.id, premium=False, expires_at=None)
    return f"Revoked Premium from {email}."


async def execute_command(database_url: str, arguments: argparse.Namespace) -> str:
    async with open_database(database_url) as database, database.begin() as transaction:
        if arguments.command == "grant-premium":
            return await grant_premium(transaction, arguments.email, arguments.until)
        return await revoke_premium(transaction, arguments.email)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        settings = DatabaseSettings()
    except ValidationError:
        sys.exit("DATABASE_URL is not set.")
    try:
        print(asyncio.run(execute_command(settings.database_url, arguments)))
    except CommandError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        sys.exit(f"The database at DATABASE_URL failed: {error.orig}")


if __name__ == "__main__":
    main()
