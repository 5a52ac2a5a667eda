"""Signed tokens. The audience claim keeps one kind of token from being used as another."""

from datetime import datetime
from functools import cache
from typing import Any

import jwt
from pydantic import SecretStr

from wardiya.core.errors import UnauthorizedError
from wardiya.core.settings import Settings

_ALGORITHM = "HS256"


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), _ALGORITHM)


def encode_token(
    settings: Settings, audience: str, claims: dict[str, Any], expires_at: datetime
) -> str:
    payload = {**claims, "aud": audience, "exp": expires_at}
    return jwt.encode(payload, _load_key(settings.jwt_secret), _ALGORITHM)


def decode_token(settings: Settings, audience: str, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _load_key(settings.jwt_secret), [_ALGORITHM], audience=audience)
    except jwt.ExpiredSignatureError:
        raise UnauthorizedError("token_expired", f"The {audience} token has expired") from None
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise UnauthorizedError("invalid_token", f"Not a valid {audience} token") from None
