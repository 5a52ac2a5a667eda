"""The resources of one server process."""

from dataclasses import dataclass

from wardiya.core import limits
from wardiya.core.database import Database
from wardiya.core.mail import MailSender, SmtpMailSender
from wardiya.core.rate_limit import RateLimiter
from wardiya.core.realtime import Realtime
from wardiya.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    realtime: Realtime
    mail_sender: MailSender
    sign_in_limiter: RateLimiter
    socket_event_limiter: RateLimiter


def create_context(settings: Settings, mail_sender: MailSender | None = None) -> AppContext:
    realtime = Realtime(settings.redis_url)
    return AppContext(
        settings,
        Database(settings, realtime),
        realtime,
        mail_sender or SmtpMailSender(settings),
        sign_in_limiter=RateLimiter(limits.SIGN_IN_BURST_COUNT, limits.MAX_SIGN_INS_PER_SEC),
        socket_event_limiter=RateLimiter(
            limits.SOCKET_EVENT_BURST_COUNT, limits.MAX_SOCKET_EVENTS_PER_SEC
        ),
    )
