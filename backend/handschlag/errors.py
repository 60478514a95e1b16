"""The exception hierarchy. Services raise these; routes and socket handlers serialize them."""

from handschlag.lang.common import NOT_FOUND
from handschlag.lang.message import Message


class ApiError(Exception):
    status_code = 400

    def __init__(self, message: Message, field_errors: dict[str, Message] | None = None) -> None:
        super().__init__(message.code)
        self.message = message
        self.field_errors = field_errors


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: Message = NOT_FOUND) -> None:
        super().__init__(message)


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class InternalError(ApiError):
    status_code = 500


class UnavailableError(ApiError):
    status_code = 503


class InvalidValueError(ValueError):
    """Raised in a Pydantic validator to give the field a translated error."""

    def __init__(self, message: Message) -> None:
        super().__init__(message.code)
        self.message = message
