"""Serializes every failure as `{errorCode, message, fieldErrors?}`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from handschlag.errors import ApiError, UnavailableError
from handschlag.lang import common
from handschlag.lang.message import Message, parse_locale
from handschlag.schemas.base import ErrorResponse
from handschlag.schemas.validation import build_validation_error

logger = logging.getLogger(__name__)


def build_error_response(
    request: Request,
    status_code: int,
    message: Message,
    field_errors: dict[str, Message] | None = None,
) -> JSONResponse:
    locale = parse_locale(request.headers.get("accept-language"))
    body = ErrorResponse(error_code=message.code, message=message.translate(locale))
    if field_errors:
        body.field_errors = {path: error.translate(locale) for path, error in field_errors.items()}
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(request, error.status_code, error.message, error.field_errors)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        return await handle_api_error(request, build_validation_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception raised while it reads the body in a 400.
        if isinstance(error.__cause__, ApiError):
            return await handle_api_error(request, error.__cause__)
        message = common.NOT_FOUND if error.status_code == 404 else common.INVALID_REQUEST
        response = build_error_response(request, error.status_code, message)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ConnectionError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    async def handle_lost_connection(request: Request, error: Exception) -> JSONResponse:
        logger.warning("Backing service unavailable: %s", type(error).__name__)
        return await handle_api_error(request, UnavailableError(common.SERVICE_UNAVAILABLE))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(request, 500, common.INTERNAL_ERROR)
