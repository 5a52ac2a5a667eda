"""Assembly of the ASGI application."""

import gc
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
import structlog
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from wardiya.api.error_handlers import register_error_handlers
from wardiya.api.message_sockets import register_message_handlers
from wardiya.api.middleware import (
    BodyLimitErrorMiddleware,
    RequireTlsMiddleware,
    ServerTimeMiddleware,
    SocketSignInTimeoutMiddleware,
)
from wardiya.api.routers import ROUTERS
from wardiya.api.sockets import register_connection_handler
from wardiya.api.tracking_sockets import register_tracking_handlers
from wardiya.auth.authenticator import Authenticator
from wardiya.core.context import AppContext, create_context
from wardiya.core.errors import ErrorResponse
from wardiya.core.group_commit import GroupCommitter
from wardiya.core.limits import MAX_BODY_BYTES
from wardiya.core.logs import configure_logging
from wardiya.core.settings import Settings
from wardiya.scheduler import create_scheduler
from wardiya.tracking.tracker import Tracker
from wardiya.workflows.trip_records import record_trip_writes

logger = structlog.get_logger()


@asynccontextmanager
async def _manage_lifespan(api: FastAPI) -> AsyncIterator[None]:
    context: AppContext = api.state.context
    scheduler = create_scheduler(context)
    if api.state.runs_jobs:
        scheduler.start()
    async with api.state.tracker.run_background_tasks():
        logger.info("worker_started", version=api.version, pid=os.getpid())
        yield
    if scheduler.running:
        scheduler.shutdown()
    await context.database.engine.dispose()
    logger.info("worker_stopped", pid=os.getpid())


def create_api() -> FastAPI:
    """Return the HTTP API, not yet bound to a context."""
    api = FastAPI(
        title="Wardiya",
        version=version("wardiya"),
        lifespan=_manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    api.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=1)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def bind_api(api: FastAPI, context: AppContext, *, runs_jobs: bool = True) -> ASGIApp:
    """Return the application that serves `api` and Socket.IO with the resources of `context`."""
    api.state.context = context
    api.state.runs_jobs = runs_jobs
    api.state.tracker = Tracker(context)
    api.state.authenticator = Authenticator(context)
    api.state.committer = GroupCommitter(context.database, record_trip_writes)
    register_connection_handler(context, api.state.authenticator)
    register_tracking_handlers(context, api.state.tracker)
    register_message_handlers(context)
    http_app = ServerTimeMiddleware(BodyLimitErrorMiddleware(api))
    return SocketSignInTimeoutMiddleware(socketio.ASGIApp(context.realtime.server, http_app))


def create_app() -> ASGIApp:
    """The application factory of `wardiya serve`."""
    configure_logging()
    app = RequireTlsMiddleware(bind_api(create_api(), create_context(Settings())))
    # A full collection stalls every socket. This exempts the objects that live until exit.
    gc.freeze()
    # A broadcast allocates tens of thousands of short-lived objects. With the default threshold
    # of 700 they reach the oldest generation and cause a full collection every few broadcasts.
    gc.set_threshold(100_000)
    return app
