from fastapi import APIRouter, Depends, Request

from wardiya.api.dependencies import AnyUser, Context, Session
from wardiya.auth import login, sessions
from wardiya.auth.schemas import LoginRequest, LoginResponse, RefreshRequest, TokenPair

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_sign_ins(context: Context, request: Request) -> None:
    context.sign_in_limiter.consume_token(request.client.host if request.client else "")


@router.post("/login", dependencies=[Depends(limit_sign_ins)])
async def sign_in(context: Context, body: LoginRequest) -> LoginResponse:
    return await login.sign_in(context, body)


@router.post("/refresh")
async def refresh_tokens(context: Context, session: Session, body: RefreshRequest) -> TokenPair:
    return await sessions.refresh_session(session, context.settings, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(session: Session, principal: AnyUser) -> None:
    await sessions.revoke_session(session, principal.session_id)
