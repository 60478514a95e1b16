"""Socket.IO rooms. Field updates hold translated text, so each language has its own room too."""

from typing import get_args
from uuid import UUID

from handschlag.context import AppContext
from handschlag.lang.message import Locale
from handschlag.schemas.base import Schema

LOCALES: tuple[Locale, ...] = get_args(Locale)


def get_room(contract_id: UUID, locale: Locale | None = None) -> str:
    return f"contract:{contract_id}:{locale}" if locale else f"contract:{contract_id}"


def list_rooms(contract_id: UUID) -> list[str]:
    return [get_room(contract_id, locale) for locale in (*LOCALES, None)]


def list_local_socket_ids(context: AppContext) -> list[str]:
    """Return the sockets of this process that have completed their handshake."""
    return [socket_id for socket_id, _ in context.socket_server.manager.get_participants("/", None)]


async def enter_rooms(
    context: AppContext, socket_id: str, contract_id: UUID, locale: Locale
) -> None:
    await context.socket_server.enter_room(socket_id, get_room(contract_id))
    await context.socket_server.enter_room(socket_id, get_room(contract_id, locale))


async def leave_rooms(context: AppContext, socket_id: str, contract_id: UUID) -> None:
    """`socket_id` may belong to another process."""
    for room in list_rooms(contract_id):
        await context.socket_server.leave_room(socket_id, room)


async def emit_event(
    context: AppContext,
    event_name: str,
    payload: Schema,
    room: str,
    *,
    skip_socket_id: str | None = None,
    is_local: bool = False,
) -> None:
    """With `is_local`, only the sockets of this process receive the event."""
    data = payload.model_dump(mode="json", by_alias=True)
    await context.socket_server.emit(
        event_name, data, room=room, skip_sid=skip_socket_id, ignore_queue=is_local
    )
