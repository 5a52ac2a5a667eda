from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from wardiya.core.database import build_engine_url


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "wardiya:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def is_schema_current(database_url: str) -> bool:
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head
