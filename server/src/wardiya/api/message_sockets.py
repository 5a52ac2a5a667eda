from wardiya.api.sockets import register_event_handler
from wardiya.core.context import AppContext
from wardiya.messages.events import MessageAckEvent
from wardiya.messages.receipts import acknowledge_message
from wardiya.users.models import Principal, Role


def register_message_handlers(context: AppContext) -> None:
    async def handle_ack(_socket_id: str, driver: Principal, event: MessageAckEvent) -> None:
        async with context.database.begin_transaction() as session:
            await acknowledge_message(session, driver, event.message_id, event)

    register_event_handler(context, MessageAckEvent, Role.DRIVER, handle_ack)
