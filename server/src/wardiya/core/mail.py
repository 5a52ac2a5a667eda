"""Outgoing mail."""

from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema

from wardiya.core.errors import UnavailableError
from wardiya.core.settings import Settings


class MailSender(Protocol):
    async def send_message(self, message: MessageSchema) -> None: ...


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: MessageSchema) -> None:
        settings = self._settings
        if settings.smtp_host is None or settings.smtp_from is None:
            raise UnavailableError("mail_not_configured", "SMTP_HOST and SMTP_FROM must be set")
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.smtp_from,
            MAIL_FROM_NAME="Wardiya",
            TIMEOUT=8,
        )
        await FastMail(config).send_message(message)
