"""Serializes every failure as `{errorCode, message, fieldErrors?}`."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.types import Message as AsgiMessage

from handschlag.errors import ApiError
from handschlag.failures import convert_to_api_error
from handschlag.lang import common
from handschlag.lang.message import Message, parse_locale
from handschlag.schemas.base import ErrorResponse
from handschlag.schemas.validation import build_validation_error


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


class FailureMiddleware:
    """Answers an unhandled exception with a 500 or 503.

    Starlette re-raises after a handler for `Exception`, and uvicorn would then log the message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_and_record(message: AsgiMessage) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except Exception as cause:
            error = convert_to_api_error(f"{scope['method']} {scope['path']!r}", cause)
            if not has_response_started:
                response = build_error_response(Request(scope), error.status_code, error.message)
                await response(scope, receive, send)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(FailureMiddleware)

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
