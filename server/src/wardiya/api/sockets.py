"""Authentication of sockets and validation of the events that they send."""

from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from wardiya.api.dependencies import check_role
from wardiya.api.middleware import cancel_sign_in_timeout
from wardiya.auth.authenticator import Authenticator
from wardiya.core.context import AppContext
from wardiya.core.database import TRANSIENT_ERRORS, report_transient_error
from wardiya.core.errors import ApiError, build_validation_response
from wardiya.core.realtime import (
    DISPATCHERS_ROOM,
    DRIVERS_ROOM,
    ClientEvent,
    get_session_room,
    get_user_room,
)
from wardiya.users.models import Principal, Role

EventT = TypeVar("EventT", bound=ClientEvent)


def register_connection_handler(context: AppContext, authenticator: Authenticator) -> None:
    server = context.realtime.server

    async def handle_connect(socket_id: str, environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            principal = await authenticator.authenticate_token(str(token))
        except ApiError as error:
            raise SocketRefusedError(error.response.code) from None
        except TRANSIENT_ERRORS as error:
            raise SocketRefusedError(report_transient_error(error).response.code) from None
        cancel_sign_in_timeout(environ["asgi.scope"])
        await server.save_session(socket_id, {"principal": principal})
        role_room = DISPATCHERS_ROOM if principal.is_dispatcher else DRIVERS_ROOM
        for room in (
            role_room,
            get_user_room(principal.id),
            get_session_room(principal.session_id),
        ):
            await server.enter_room(socket_id, room)

    server.on("connect", handle_connect)


def register_event_handler(
    context: AppContext,
    event_model: type[EventT],
    role: Role,
    handler: Callable[[str, Principal, EventT], Awaitable[None]],
) -> None:
    """Call `handler(socket_id, principal, event)`. The acknowledgement is `{ok, error?}`."""
    server = context.realtime.server

    async def handle_event(socket_id: str, payload: object = None, *_: object) -> dict[str, Any]:
        try:
            context.socket_event_limiter.consume_token(socket_id)
            principal = check_role((await server.get_session(socket_id))["principal"], role)
            await handler(socket_id, principal, event_model.model_validate(payload))
        except ValidationError as error:
            return {"ok": False, "error": build_validation_response(error.errors()).model_dump()}
        except ApiError as error:
            return {"ok": False, "error": error.response.model_dump()}
        except TRANSIENT_ERRORS as error:
            return {"ok": False, "error": report_transient_error(error).response.model_dump()}
        return {"ok": True}

    server.on(event_model.event_name, handle_event)
