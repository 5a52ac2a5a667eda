import asyncio

import pytest
from click.testing import CliRunner

from tests.support.gtfs import build_feed, edit_feed
from wardiya.cli import main


@pytest.fixture
def run_command(context, tmp_path):
    environment = {
        "DATABASE_URL": context.settings.database_url,
        "JWT_SECRET": context.settings.jwt_secret.get_secret_value(),
    }

    def invoke_command(source):
        feed_path = tmp_path / "feed.zip"
        feed_path.write_bytes(source.read())
        return CliRunner(env=environment).invoke(main, ["import-gtfs", str(feed_path)])

    # The command starts an event loop of its own.
    return lambda source: asyncio.to_thread(invoke_command, source)


async def test_command_prints_what_was_imported_and_skipped(run_command):
    result = await run_command(build_feed())

    assert result.stdout.splitlines() == [
        "Skipped T1 (not_bus) Beach Tram",
        "Routes: 2 created, 0 updated, 0 unchanged, 1 skipped, 1 with an approximate line",
    ]


async def test_command_fails_with_the_file_and_row(run_command):
    result = await run_command(edit_feed("stop_times", "C,3", "Z,3"))

    assert (result.exit_code, result.stderr.splitlines()[-1]) == (
        1,
        "Error: stop_times.txt, row 4: unknown id stop_id='Z'",
    )
