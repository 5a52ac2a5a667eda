"""Logs as one JSON object per line on standard error, from structlog and from the libraries."""

import logging
import sys
import traceback

import psycopg
import structlog
from structlog.typing import EventDict, Processor


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message, in which PostgreSQL and Pydantic quote the values that they rejected."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error) and error.sqlstate:
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [_describe_exception(member) for member in error.exceptions]
    if error.__cause__ is not None:
        description["cause"] = _describe_exception(error.__cause__)
    return description


def _render_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception"] = _describe_exception(error)
    return event


def _keep_first_line(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """asyncio appends the repr of a failed task, which includes its exception's message."""
    event["event"] = event["event"].partition("\n")[0]
    return event


def create_log_formatter() -> logging.Formatter:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        _render_exception,
        structlog.processors.JSONRenderer(),
    ]
    return structlog.stdlib.ProcessorFormatter(
        processors=processors, foreign_pre_chain=[_keep_first_line]
    )


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    # At INFO, uvicorn logs the URL of every socket, and APScheduler every run of a job.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("wardiya").setLevel(logging.INFO)
    # At WARNING, these log a line for each packet of a client that is not signed in.
    for name in ("socketio", "engineio"):
        logging.getLogger(name).setLevel(logging.ERROR)
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
