"""Dependencies of the routers: the transaction, paging and the access rules."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.auth.authenticator import Authenticator
from wardiya.core.context import AppContext
from wardiya.core.errors import ForbiddenError, UnauthorizedError
from wardiya.core.pagination import PageRequest
from wardiya.users.models import Principal, Role
from wardiya.workflows.trip_records import TripWriteCommitter


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_committer(request: Request) -> TripWriteCommitter:
    committer: TripWriteCommitter = request.app.state.committer
    return committer


Committer = Annotated[TripWriteCommitter, Depends(get_committer)]


async def get_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.begin_transaction() as session:
        yield session


# The function scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
Paging = Annotated[PageRequest, Depends()]
_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_user(request: Request, credentials: _Credentials) -> Principal:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "The Authorization header has no bearer token")
    authenticator: Authenticator = request.app.state.authenticator
    return await authenticator.authenticate_token(credentials.credentials)


AnyUser = Annotated[Principal, Depends(require_user)]


def check_role(principal: Principal, role: Role) -> Principal:
    if principal.role is not role:
        raise ForbiddenError(f"role={role} is required, not role={principal.role}")
    return principal


async def require_driver(principal: AnyUser) -> Principal:
    return check_role(principal, Role.DRIVER)


async def require_dispatcher(principal: AnyUser) -> Principal:
    return check_role(principal, Role.DISPATCHER)


Driver = Annotated[Principal, Depends(require_driver)]
Dispatcher = Annotated[Principal, Depends(require_dispatcher)]
