"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import fernmark_api.auth.models
import fernmark_api.backup.models  # noqa: F401 (importing the models registers their tables)
from fernmark_api.config import DatabaseSettings
from fernmark_api.database import Base, parse_database_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
