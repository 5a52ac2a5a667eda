"""A real server process has the real clock and runs jobs, so it gets a database of its own."""

import pytest

from benchmarks.support.processes import create_temporary_settings
from wardiya.core.context import create_context


@pytest.fixture(scope="module")
async def context():
    with create_temporary_settings() as settings:
        context = create_context(settings)
        yield context
        await context.database.engine.dispose()
