from pathlib import Path

import aiofiles
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema
from pydantic import SecretStr

from wardiya.core.clock import get_now

_CONFIG = ConnectionConfig(
    MAIL_SERVER="localhost",
    MAIL_PORT=25,
    MAIL_STARTTLS=False,
    MAIL_SSL_TLS=False,
    MAIL_USERNAME="",
    MAIL_PASSWORD=SecretStr(""),
    MAIL_FROM="wardiya@example.com",
)


class DiskMailSender:
    """Writes each message to an .eml file instead of sending it."""

    def __init__(self, output_directory: Path) -> None:
        output_directory.mkdir(parents=True, exist_ok=True)
        self._output_directory = output_directory

    async def send_message(self, message: MessageSchema) -> None:
        mime_message = await FastMail(_CONFIG).get_message(message)
        path = self._output_directory / f"{get_now():%Y%m%d-%H%M%S-%f}.eml"
        async with aiofiles.open(path, "w", encoding="utf-8") as file:
            await file.write(str(mime_message))
