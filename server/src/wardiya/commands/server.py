import ssl

import click
import uvicorn

from wardiya.api.upgrade_queue import UpgradeQueueProtocol
from wardiya.commands.runner import load_settings, report_errors, run_with_context
from wardiya.core.jobs import run_job
from wardiya.core.limits import MAX_SOCKET_MESSAGE_BYTES
from wardiya.core.logs import configure_logging
from wardiya.core.migrations import is_schema_current, upgrade_database
from wardiya.scheduler import JOBS

_FILE_PATH = click.Path(exists=True, dir_okay=False)
_SHUTDOWN_TIMEOUT_SEC = 10


def _check_tls_files(certfile: str | None, keyfile: str | None) -> None:
    if certfile is None and keyfile is None:
        return
    if certfile is None or keyfile is None:
        raise click.ClickException("--ssl-certfile and --ssl-keyfile must be given together")
    try:
        ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER).load_cert_chain(certfile, keyfile)
    except ssl.SSLError:
        raise click.ClickException(
            f"--ssl-certfile={certfile} and --ssl-keyfile={keyfile} are not a PEM certificate "
            "and its key"
        ) from None


@click.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to this release's schema."""
    with report_errors():
        upgrade_database(load_settings().database_url)


@click.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8443, show_default=True, type=click.IntRange(1, 65535))
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
@click.option("--ssl-certfile", type=_FILE_PATH)
@click.option("--ssl-keyfile", type=_FILE_PATH)
def serve_api(
    host: str, port: int, workers: int, ssl_certfile: str | None, ssl_keyfile: str | None
) -> None:
    """Serve over TLS, or behind a proxy in FORWARDED_ALLOW_IPS that reports HTTPS."""
    settings = load_settings()
    if workers > 1 and settings.redis_url is None:
        raise click.ClickException(f"--workers={workers} requires REDIS_URL")
    _check_tls_files(ssl_certfile, ssl_keyfile)
    with report_errors():
        if not is_schema_current(settings.database_url):
            raise click.ClickException(
                "The database does not have this release's schema. Run: wardiya migrate"
            )
    configure_logging()
    uvicorn.run(
        "wardiya.main:create_app",
        factory=True,
        http=UpgradeQueueProtocol,
        host=host,
        port=port,
        workers=workers,
        ssl_certfile=ssl_certfile,
        ssl_keyfile=ssl_keyfile,
        # With the default of 5 s, a busy host kills each worker while it is still importing.
        timeout_worker_healthcheck=60,
        log_config=None,
        # Paths and query strings contain account references.
        access_log=False,
        ws_per_message_deflate=False,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Buffered positions are stored after the last request, which must not wait forever.
        timeout_graceful_shutdown=_SHUTDOWN_TIMEOUT_SEC,
    )


@click.command("run-job")
@click.argument("name", type=click.Choice(sorted(JOBS)))
def run_named_job(name: str) -> None:
    """Run one of the periodic jobs once."""
    configure_logging()
    run_with_context(lambda context: run_job(context, JOBS[name]))


COMMANDS = [migrate_database, serve_api, run_named_job]
