import sys

from alembic import command

from wardiya.core.migrations import build_alembic_config


def test_migrations_match_the_models(settings, capsys):
    config = build_alembic_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
