import json
import logging

import pytest
from sqlalchemy import exc, text

from wardiya.core.logs import create_log_formatter

ACCOUNT_REF = "AC-7731"


def format_record(message, error):
    exc_info = (type(error), error, error.__traceback__)
    record = logging.LogRecord("asyncio", logging.ERROR, __file__, 1, message, None, exc_info)
    return create_log_formatter().format(record)


@pytest.fixture
async def database_error(context):
    with pytest.raises(exc.DataError, match=ACCOUNT_REF) as raised:
        async with context.database.begin_transaction() as session:
            await session.execute(text("SELECT CAST(:value AS uuid)"), {"value": ACCOUNT_REF})
    return raised.value


async def test_value_quoted_by_postgresql_is_omitted(database_error):
    assert ACCOUNT_REF not in format_record("Job failed", database_error)


async def test_database_error_keeps_its_sqlstate(database_error):
    event = json.loads(format_record("Job failed", database_error))

    assert event["exception"]["cause"]["sqlstate"] == "22P02"


def test_repr_of_a_failed_task_is_omitted():
    error = ValueError(ACCOUNT_REF)
    message = f"Task exception was never retrieved\nfuture: <Task exception={error!r}>"

    assert ACCOUNT_REF not in format_record(message, error)
