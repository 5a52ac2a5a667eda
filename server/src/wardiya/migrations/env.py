import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import wardiya.main  # noqa: F401  Registers every model on Base.metadata.
from wardiya.core.database import build_engine_url
from wardiya.core.models import Base

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
