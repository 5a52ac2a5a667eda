import asyncio
import sys
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

import uvicorn

from benchmarks.support.processes import find_free_port, run_process
from tests.support.clients import Clients, wait_until
from wardiya.core.context import create_context
from wardiya.main import bind_api, create_api


@asynccontextmanager
async def serve_in_process(api, context):
    """Yield the address of `api`, served over plain HTTP on loopback."""
    app = bind_api(api, context, runs_jobs=False)
    server = uvicorn.Server(uvicorn.Config(app, "127.0.0.1", 0, log_level="warning"))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def run_worker(settings):
    """Yield the Clients of one more in-process worker."""
    context = create_context(settings)
    async with serve_in_process(create_api(), context) as url:
        clients = Clients(context, url)
        async with clients.exit_stack:
            yield clients


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "REDIS_URL": "",
    }


@contextmanager
def run_serve_command(settings, *options, log_file=None, **environment):
    """Run `wardiya serve` as a process. It has the real clock, and runs the jobs."""
    port = find_free_port()
    command = [str(Path(sys.executable).with_name("wardiya")), "serve", f"--port={port}"]
    with run_process(
        [*command, *options], port, build_environment(settings) | environment, log_file
    ) as server:
        yield server
