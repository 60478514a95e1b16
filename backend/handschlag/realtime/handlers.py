"""Turns a function of a validated payload into a Socket.IO handler that always acknowledges."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import exc as database_errors
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.errors import ApiError
from handschlag.lang.common import INTERNAL_ERROR, SERVICE_UNAVAILABLE
from handschlag.lang.message import Locale, Message
from handschlag.schemas.base import Schema
from handschlag.schemas.contracts.events import SocketFailure, SocketSuccess
from handschlag.schemas.validation import build_validation_error

logger = logging.getLogger(__name__)

RequestT = TypeVar("RequestT", bound=Schema)

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, and
# operator intervention such as a shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
CONNECTION_ERRORS = (
    OSError,
    database_errors.InterfaceError,
    database_errors.OperationalError,
    database_errors.TimeoutError,
)


@dataclass(frozen=True)
class SocketClient:
    socket_id: str
    user_id: UUID
    locale: Locale
    # Socket.IO starts a task per event. The lock applies a socket's events in arrival order.
    event_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def is_transient_error(error: Exception) -> bool:
    # SQLAlchemy wraps the driver's error, except for one raised while connecting.
    sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None) or ""
    return isinstance(error, CONNECTION_ERRORS) or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)


def get_failure_message(error: Exception) -> Message:
    if isinstance(error, ApiError):
        return error.message
    if is_transient_error(error):
        logger.warning("Backing service unavailable: %s", type(error).__name__)
        return SERVICE_UNAVAILABLE
    logger.error("Socket handler failed", exc_info=error)
    return INTERNAL_ERROR


def parse_payload(schema: type[RequestT], arguments: tuple[object, ...]) -> RequestT:
    try:
        return schema.model_validate(arguments[0] if arguments else None, from_attributes=False)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error


def register_handler(
    context: AppContext,
    event_name: str,
    schema: type[RequestT],
    handle: Callable[[AppContext, AsyncSession, SocketClient, RequestT], Awaitable[SocketSuccess]],
) -> None:
    """`handle` runs in one transaction, which commits before the acknowledgement is sent."""

    async def handle_event(socket_id: str, *arguments: object) -> dict[str, Any] | None:
        try:
            client: SocketClient = (await context.socket_server.get_session(socket_id))["client"]
        except KeyError:
            # The socket closed first, or its handshake is still being authenticated.
            return None
        acknowledgement: Schema
        try:
            request = parse_payload(schema, arguments)
            async with client.event_lock, open_transaction(context.engine) as session:
                acknowledgement = await handle(context, session, client, request)
        except Exception as error:
            message = get_failure_message(error)
            acknowledgement = SocketFailure(
                ok=False, error_code=message.code, message=message.translate(client.locale)
            )
        return acknowledgement.model_dump(mode="json", by_alias=True)

    context.socket_server.on(event_name, handle_event)
