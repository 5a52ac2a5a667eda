"""Every error leaves the API as an ErrorResponse."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from wardiya.api.middleware import BODY_TOO_LARGE
from wardiya.core.database import TRANSIENT_ERRORS, report_transient_error
from wardiya.core.errors import ApiError, ErrorResponse, build_validation_response


def _build_json(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json"), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _build_json(error.status_code, error.response)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of `loc` is the request part: body, query or path.
        errors = ({**item, "loc": item["loc"][1:] or item["loc"]} for item in error.errors())
        return _build_json(422, build_validation_response(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return _build_json(413, BODY_TOO_LARGE)
        code = HTTPStatus(error.status_code).name.lower()
        response = _build_json(error.status_code, ErrorResponse(code=code, message=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.DataError)
    async def handle_data_error(_: Request, __: exc.DataError) -> JSONResponse:
        message = "A request value is outside the range that PostgreSQL accepts"
        return _build_json(422, ErrorResponse(code="validation_failed", message=message))

    async def handle_transient_error(request: Request, error: Exception) -> JSONResponse:
        return await handle_api_error(request, report_transient_error(error))

    for error_class in TRANSIENT_ERRORS:
        app.add_exception_handler(error_class, handle_transient_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        """Starlette raises the exception again afterwards, and uvicorn logs it."""
        message = "The server failed to complete the request"
        return _build_json(500, ErrorResponse(code="internal_error", message=message))
