"""The contract events that the app emits."""

import asyncio

from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.failures import log_failure
from handschlag.realtime.handlers import SocketClient, register_handler
from handschlag.realtime.reconciliation import disconnect_stale_sockets
from handschlag.schemas.contracts.events import (
    ContractRoomRequest,
    FieldUpdateRequest,
    FieldUpdateSuccess,
    PresenceRequest,
    SocketSuccess,
)
from handschlag.services.contracts import presence
from handschlag.services.contracts.changes import begin_change
from handschlag.services.contracts.field_updates import update_field


async def handle_join(
    context: AppContext, client: SocketClient, request: ContractRoomRequest
) -> SocketSuccess:
    async with open_transaction(context.engine) as session:
        change = await begin_change(context, session, request.contract_id, client.user_id)
        await presence.join_room(change, client.socket_id, client.locale)
    return SocketSuccess(ok=True)


async def handle_leave(
    context: AppContext, client: SocketClient, request: ContractRoomRequest
) -> SocketSuccess:
    async with open_transaction(context.engine) as session:
        await presence.leave_room(context, session, client.socket_id, request.contract_id)
    return SocketSuccess(ok=True)


async def handle_field_update(
    context: AppContext, client: SocketClient, request: FieldUpdateRequest
) -> FieldUpdateSuccess:
    events = await update_field(context, client.user_id, request, client.socket_id)
    return FieldUpdateSuccess(ok=True, **vars(events[client.locale]))


async def handle_presence(
    context: AppContext, client: SocketClient, request: PresenceRequest
) -> SocketSuccess:
    async with open_transaction(context.engine) as session:
        await presence.set_focused_field(
            context, session, client.socket_id, request.contract_id, request.field_key
        )
    return SocketSuccess(ok=True)


def register_contract_handlers(context: AppContext) -> None:
    register_handler(context, "contract:join", ContractRoomRequest, handle_join)
    register_handler(context, "contract:leave", ContractRoomRequest, handle_leave)
    register_handler(context, "presence", PresenceRequest, handle_presence)
    register_handler(context, "field:update", FieldUpdateRequest, handle_field_update)


async def renew_presence_periodically(context: AppContext) -> None:
    """Runs until it is cancelled."""
    while True:
        await asyncio.sleep(presence.RENEWAL_INTERVAL.total_seconds())
        try:
            await disconnect_stale_sockets(context)
            await presence.renew_presence(context)
        except Exception as error:
            log_failure("Presence renewal", error)
