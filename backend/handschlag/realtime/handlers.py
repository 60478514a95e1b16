"""Turns a function of a validated payload into a Socket.IO handler that always acknowledges."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError

from handschlag.context import AppContext
from handschlag.failures import convert_to_api_error
from handschlag.lang.message import Locale
from handschlag.schemas.base import Schema
from handschlag.schemas.contracts.events import SocketFailure, SocketSuccess
from handschlag.schemas.validation import build_validation_error

RequestT = TypeVar("RequestT", bound=Schema)


@dataclass(frozen=True)
class SocketClient:
    socket_id: str
    user_id: UUID
    locale: Locale
    # Socket.IO starts a task per event. The lock applies a socket's events in arrival order.
    event_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def parse_payload(schema: type[RequestT], arguments: tuple[object, ...]) -> RequestT:
    try:
        return schema.model_validate(arguments[0] if arguments else None, from_attributes=False)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error


def register_handler(
    context: AppContext,
    event_name: str,
    schema: type[RequestT],
    handle: Callable[[AppContext, SocketClient, RequestT], Awaitable[SocketSuccess]],
) -> None:
    """`handle` must commit before it returns, because its result is the acknowledgement."""

    async def handle_event(socket_id: str, *arguments: object) -> dict[str, Any] | None:
        try:
            client: SocketClient = (await context.socket_server.get_session(socket_id))["client"]
        except KeyError:
            # The socket closed first, or its handshake is still being authenticated.
            return None
        acknowledgement: Schema
        try:
            request = parse_payload(schema, arguments)
            async with client.event_lock:
                acknowledgement = await handle(context, client, request)
        except Exception as error:
            message = convert_to_api_error(event_name, error).message
            acknowledgement = SocketFailure(
                ok=False, error_code=message.code, message=message.translate(client.locale)
            )
        return acknowledgement.model_dump(mode="json", by_alias=True)

    context.socket_server.on(event_name, handle_event)
