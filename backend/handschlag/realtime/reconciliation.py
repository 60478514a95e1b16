"""Repeats the revocations that never reached this process, as during a Redis outage."""

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.models.auth import SocketConnection
from handschlag.models.contract import ContractPresence
from handschlag.services.contracts.rooms import list_local_socket_ids, list_rooms


async def fetch_permitted_rooms(context: AppContext, socket_ids: list[str]) -> dict[str, set[str]]:
    """Return the rooms by socket ID, without the sockets whose session has ended."""
    async with open_transaction(context.engine) as session:
        rows = await session.execute(
            select(SocketConnection.socket_id, ContractPresence.contract_id)
            .outerjoin(ContractPresence, ContractPresence.socket_id == SocketConnection.socket_id)
            .where(SocketConnection.socket_id == any_(literal(socket_ids, ARRAY(Text))))
        )
    rooms_by_socket_id: dict[str, set[str]] = {}
    for socket_id, contract_id in rows:
        # Socket.IO puts every socket into a room named after it.
        rooms = rooms_by_socket_id.setdefault(socket_id, {socket_id})
        if contract_id is not None:
            rooms.update(list_rooms(contract_id))
    return rooms_by_socket_id


async def disconnect_stale_sockets(context: AppContext) -> None:
    """Disconnect each local socket that has lost its session or is in a room without a presence.

    The app then reconnects and joins again, which checks both. That also makes it harmless to
    disconnect a socket whose join has not committed yet.
    """
    server = context.socket_server
    entered_rooms = {
        socket_id: set(server.rooms(socket_id)) for socket_id in list_local_socket_ids(context)
    }
    permitted_rooms = await fetch_permitted_rooms(context, list(entered_rooms))
    for socket_id, rooms in entered_rooms.items():
        if not rooms <= permitted_rooms.get(socket_id, set()):
            await server.disconnect(socket_id, ignore_queue=True)
