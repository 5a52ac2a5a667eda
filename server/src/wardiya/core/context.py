"""The resources of one server process."""

from dataclasses import dataclass

from wardiya.core.database import Database
from wardiya.core.mail import MailSender, SmtpMailSender
from wardiya.core.realtime import Realtime
from wardiya.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    realtime: Realtime
    mail_sender: MailSender


def create_context(settings: Settings, mail_sender: MailSender | None = None) -> AppContext:
    realtime = Realtime(settings.redis_url)
    database = Database(settings, realtime)
    return AppContext(settings, database, realtime, mail_sender or SmtpMailSender(settings))
