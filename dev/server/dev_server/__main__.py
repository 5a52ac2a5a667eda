"""The dev entry point: plain HTTP on loopback, mail on disk, and the /dev controls."""

import asyncio
import logging
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import click
import psycopg
import uvicorn
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from dev_server import controls
from dev_server.databases import create_temporary_database, prepare_database
from dev_server.mail import DiskMailSender
from dev_server.seed import seed_database
from wardiya.api.middleware import SERVER_TIME_HEADER
from wardiya.core.context import create_context
from wardiya.core.settings import Settings
from wardiya.main import bind_api, create_api
from wardiya.users.passwords import crypt_context

DEV_DIRECTORY = Path(__file__).parents[3] / ".dev"


class GracefulServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # `npm run dev` delivers Ctrl-C twice, and uvicorn aborts its shutdown on a second SIGINT.
        super().handle_exit(signal.SIGTERM, frame)


async def serve_api(port: int, database_url: str, directory: Path, *, is_temporary: bool) -> None:
    settings = Settings(
        database_url=database_url,
        jwt_secret=SecretStr("secret-of-the-dev-server-on-loopback"),
        upload_directory=directory / "uploads",
        operations_email="operations@example.com",
    )
    context = create_context(settings, DiskMailSender(directory / "mail"))
    if not is_temporary:
        await seed_database(context)
    api = create_api()
    api.include_router(controls.router)
    app = CORSMiddleware(
        bind_api(api, context, runs_jobs=not is_temporary),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
    config = uvicorn.Config(app, "127.0.0.1", port, access_log=False, timeout_graceful_shutdown=2)
    # At INFO, uvicorn logs two lines per socket. The end-to-end tests read the port from this one.
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: record.levelno > logging.INFO or "running on" in record.getMessage()
    )
    await GracefulServer(config).serve()


@click.command()
@click.option("--port", default=8000, help="0 selects a free port.")
@click.option(
    "--temporary", is_flag=True, help="Use an empty database that is dropped on exit; run no jobs."
)
def main(port: int, temporary: bool) -> None:
    # SystemExit unwinds the stack below; the default action of SIGTERM would not.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        try:
            if temporary:
                crypt_context.update(bcrypt_sha256__rounds=4)
                database_url = stack.enter_context(create_temporary_database())
                directory = Path(stack.enter_context(TemporaryDirectory()))
            else:
                database_url, directory = prepare_database("wardiya_dev"), DEV_DIRECTORY
        except psycopg.OperationalError as error:
            cause = str(error).splitlines()[0]
            raise click.ClickException(f"Start PostgreSQL or set DATABASE_URL ({cause})") from None
        asyncio.run(serve_api(port, database_url, directory, is_temporary=temporary))


main()
