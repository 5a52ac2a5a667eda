from wardiya.core.context import AppContext


def register_message_handlers(context: AppContext) -> None:
    """Register the socket events of messages."""
