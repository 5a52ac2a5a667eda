"""Errors that the API reports. The app translates `code`; `message` is for developers."""

from collections.abc import Iterable, Mapping
from typing import Any, ClassVar

from pydantic import JsonValue, ValidationError

from wardiya.core.schemas import ApiModel

ErrorDetails = dict[str, JsonValue]


class FieldError(ApiModel):
    field: str
    """Dotted camelCase path, such as `stops.2.lat`."""
    code: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: ErrorDetails = {}  # noqa: RUF012
    fields: list[FieldError] = []  # noqa: RUF012


class ApiError(Exception):
    status_code: ClassVar[int] = 400

    def __init__(self, code: str, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.response = ErrorResponse(code=code, message=message, details=details or {})


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__("access_denied", message)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} id={resource_id} does not exist")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidFieldError(ApiError):
    status_code = 422

    def __init__(
        self, field: str, code: str, message: str, details: ErrorDetails | None = None
    ) -> None:
        super().__init__(code, message, details)
        self.response.fields = [FieldError(field=field, code=code, message=message)]


class InvalidBodyError(ApiError):
    status_code = 422

    def __init__(self, error: ValidationError) -> None:
        response = build_validation_response(error.errors())
        super().__init__(response.code, response.message)
        self.response = response


class LockedError(ApiError):
    status_code = 423


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__("rate_limited", message)


class UnavailableError(ApiError):
    status_code = 503


def build_validation_response(errors: Iterable[Mapping[str, Any]]) -> ErrorResponse:
    """Convert Pydantic error dictionaries, omitting the rejected input values."""
    fields = [
        FieldError(field=".".join(map(str, error["loc"])), code=error["type"], message=error["msg"])
        for error in errors
    ]
    message = "; ".join(f"{field.field}: {field.message}" for field in fields)
    return ErrorResponse(code="validation_failed", message=message, fields=fields)
