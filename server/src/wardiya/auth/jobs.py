from datetime import timedelta

from sqlalchemy import delete

from wardiya.auth.models import AuthSession, LoginFailure
from wardiya.auth.sessions import REFRESH_TOKEN_LIFETIME
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.jobs import Job

LOGIN_FAILURE_RETENTION = timedelta(days=1)


async def delete_expired_sign_ins(context: AppContext) -> None:
    now = get_now()
    async with context.database.begin_transaction() as session:
        await session.execute(
            delete(AuthSession).where(AuthSession.refreshed_at < now - REFRESH_TOKEN_LIFETIME)
        )
        await session.execute(
            delete(LoginFailure).where(LoginFailure.failed_at < now - LOGIN_FAILURE_RETENTION)
        )


JOBS = [Job("delete-expired-sign-ins", timedelta(hours=1), delete_expired_sign_ins)]
