from wardiya.api.sockets import register_event_handler
from wardiya.core.context import AppContext
from wardiya.tracking.schemas import LocationUpdateEvent
from wardiya.tracking.tracker import Tracker
from wardiya.users.models import Principal, Role


def register_tracking_handlers(context: AppContext, tracker: Tracker) -> None:
    server = context.realtime.server

    async def handle_location_update(
        socket_id: str, driver: Principal, update: LocationUpdateEvent
    ) -> None:
        if reply := await tracker.record_position(driver, update):
            # The socket is on this worker, so the reply need not pass through Redis.
            await server.emit(reply.event_name, reply, to=socket_id, ignore_queue=True)

    register_event_handler(context, LocationUpdateEvent, Role.DRIVER, handle_location_update)
