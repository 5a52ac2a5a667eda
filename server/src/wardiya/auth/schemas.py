from typing import Annotated

from pydantic import StringConstraints

from wardiya.core.schemas import ApiModel, Identifier
from wardiya.users.schemas import Password, UserResponse


class LoginRequest(ApiModel):
    staff_id: Identifier
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, StringConstraints(max_length=2000)]


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    user: UserResponse
