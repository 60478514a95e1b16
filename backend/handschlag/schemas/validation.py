"""Translates Pydantic's validation errors into user-facing messages."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from handschlag.errors import InvalidInputError, InvalidValueError
from handschlag.lang import common
from handschlag.lang.message import Message

MESSAGE_BY_ERROR_TYPE = {
    "missing": common.VALUE_REQUIRED,
    "string_too_short": common.VALUE_REQUIRED,
    "string_too_long": common.TEXT_TOO_LONG,
    "too_long": common.LIST_TOO_LONG,
    "greater_than_equal": common.NUMBER_TOO_SMALL,
    "less_than_equal": common.NUMBER_TOO_LARGE,
}
REQUEST_LOCATIONS = ("body", "query", "path")


def get_error_message(error: ErrorDetails) -> Message:
    error_context = error.get("ctx", {})
    cause = error_context.get("error")
    if isinstance(cause, InvalidValueError):
        return cause.message
    return MESSAGE_BY_ERROR_TYPE.get(error["type"], common.VALUE_INVALID).format(**error_context)


def get_field_path(error: ErrorDetails) -> str:
    return ".".join(str(part) for part in error["loc"] if part not in REQUEST_LOCATIONS)


def build_validation_error(errors: Sequence[ErrorDetails]) -> InvalidInputError:
    """The first field's message is also the top-level message, so that it names the limit."""
    field_errors = {get_field_path(error): get_error_message(error) for error in errors}
    return InvalidInputError(get_error_message(errors[0]), field_errors)
