"""Every error leaves the API as an ErrorResponse."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from wardiya.core.errors import ApiError, ErrorResponse, build_validation_response

logger = structlog.get_logger()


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
        code = HTTPStatus(error.status_code).name.lower()
        response = _build_json(error.status_code, ErrorResponse(code=code, message=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.DataError)
    async def handle_data_error(_: Request, __: exc.DataError) -> JSONResponse:
        message = "A request value is outside the range that PostgreSQL accepts"
        return _build_json(422, ErrorResponse(code="validation_failed", message=message))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.warning("database_unavailable", error=str(error))
        message = "The database did not complete the request; retry it"
        return _build_json(503, ErrorResponse(code="database_unavailable", message=message))
