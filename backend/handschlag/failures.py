"""Classifies and logs the exceptions that no service has turned into an `ApiError`."""

import errno
import logging
import traceback

from kombu import exceptions as broker_errors
from redis import exceptions as redis_errors
from sqlalchemy import exc as database_errors

from handschlag.errors import ApiError, InternalError, UnavailableError
from handschlag.lang.common import INTERNAL_ERROR, SERVICE_UNAVAILABLE

logger = logging.getLogger(__name__)

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, and
# operator intervention such as a shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
CONNECTION_ERRORS = (
    OSError,
    broker_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.OperationalError,
    database_errors.TimeoutError,
    redis_errors.ConnectionError,
    redis_errors.TimeoutError,
)


def get_sqlstate(error: Exception) -> str:
    # SQLAlchemy wraps the driver's error, except for one raised while connecting.
    return getattr(getattr(error, "orig", error), "sqlstate", None) or ""


def describe_error(error: Exception) -> str:
    """Name the class and codes. The message is left out: it can quote a row or a rejected value."""
    codes = [get_sqlstate(error), errno.errorcode.get(getattr(error, "errno", None) or 0)]
    return " ".join(filter(None, [f"{type(error).__module__}.{type(error).__name__}", *codes]))


def is_transient_error(error: Exception) -> bool:
    return isinstance(error, CONNECTION_ERRORS) or get_sqlstate(error).startswith(
        TRANSIENT_SQLSTATE_CLASSES
    )


def log_failure(operation: str, error: Exception) -> None:
    if is_transient_error(error):
        logger.warning("%s failed, service unavailable: %s", operation, describe_error(error))
    else:
        frames = "".join(traceback.format_tb(error.__traceback__))
        logger.error("%s failed: %s\n%s", operation, describe_error(error), frames)


def convert_to_api_error(operation: str, error: Exception) -> ApiError:
    """Return what the caller of `operation` is told, and log `error` unless it is a refusal."""
    if isinstance(error, ApiError):
        return error
    log_failure(operation, error)
    if is_transient_error(error):
        return UnavailableError(SERVICE_UNAVAILABLE)
    return InternalError(INTERNAL_ERROR)
