"""What the subcommands share: settings, a context, and errors as one line."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

import click
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import OperationalError

from wardiya.core.context import AppContext, create_context
from wardiya.core.errors import ApiError, build_validation_response
from wardiya.core.settings import Settings

ResultT = TypeVar("ResultT")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        )
        raise click.ClickException("; ".join(problems)) from None
    except SettingsError as error:
        raise click.ClickException(f"{error}: the value must be JSON") from None


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.response.message) from None
    except ValidationError as error:
        raise click.ClickException(build_validation_response(error.errors()).message) from None
    except OperationalError as error:
        raise click.ClickException(f"DATABASE_URL is not usable: {error.orig}") from None


def run_with_context(operation: Callable[[AppContext], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        context = create_context(load_settings())
        try:
            return await operation(context)
        finally:
            await context.database.engine.dispose()

    with report_errors():
        return asyncio.run(run_operation())
