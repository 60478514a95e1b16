"""Who has a contract open, and in which field. The rows are shared by all API processes."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, delete, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.content.contracts.keys import ContractFieldKey, ContractRole
from handschlag.context import AppContext
from handschlag.database import open_transaction, run_after_commit
from handschlag.lang.message import Locale
from handschlag.models.auth import AuthSession
from handschlag.models.contract import Contract, ContractPresence
from handschlag.schemas.contracts.events import PartyPresence, PresenceEvent
from handschlag.services.auth_sessions import list_socket_ids
from handschlag.services.contracts.changes import Change
from handschlag.services.contracts.rooms import (
    emit_event,
    enter_rooms,
    get_room,
    leave_rooms,
    list_local_socket_ids,
)
from handschlag.services.contracts.state import get_own_role

RENEWAL_INTERVAL = timedelta(seconds=15)
PRESENCE_LIFETIME = 3 * RENEWAL_INTERVAL


async def broadcast_presence(
    context: AppContext, contract_ids: Collection[UUID], *, is_local: bool = False
) -> None:
    """Emit the committed state. Of a party's several sockets, the last one focused counts."""
    if not contract_ids:
        return
    parties: dict[tuple[UUID, int], dict[ContractRole, PartyPresence]] = defaultdict(dict)
    async with open_transaction(context.engine) as session:
        for presence, revision in await session.execute(
            select(ContractPresence, Contract.revision)
            .join(Contract)
            .where(
                ContractPresence.contract_id.in_(contract_ids),
                ContractPresence.expires_at > get_current_time(),
            )
            .order_by(ContractPresence.focused_at)
        ):
            party = PartyPresence.model_validate(presence)
            parties[presence.contract_id, revision][presence.role] = party
    for (contract_id, revision), party_by_role in parties.items():
        event = PresenceEvent(
            contract_id=contract_id, revision=revision, parties=list(party_by_role.values())
        )
        await emit_event(context, "presence", event, get_room(contract_id), is_local=is_local)


async def join_room(change: Change, socket_id: str, locale: Locale) -> None:
    """The rooms are entered under the row lock, so a concurrent removal cannot miss the socket."""
    contract, now = change.contract, get_current_time()
    columns = {"field_key": None, "focused_at": now, "expires_at": now + PRESENCE_LIFETIME}
    await change.session.execute(
        insert(ContractPresence)
        .values(
            socket_id=socket_id,
            contract_id=contract.id,
            role=get_own_role(contract, change.user_id),
            **columns,
        )
        .on_conflict_do_update(index_elements=["socket_id", "contract_id"], set_=columns)
    )
    await enter_rooms(change.context, socket_id, contract.id, locale)
    run_after_commit(change.session, partial(broadcast_presence, change.context, [contract.id]))


async def delete_presences(
    context: AppContext, session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    contract_ids = await session.scalars(
        delete(ContractPresence).where(*conditions).returning(ContractPresence.contract_id)
    )
    run_after_commit(session, partial(broadcast_presence, context, set(contract_ids)))


async def leave_room(
    context: AppContext, session: AsyncSession, socket_id: str, contract_id: UUID
) -> None:
    run_after_commit(session, partial(leave_rooms, context, socket_id, contract_id))
    await delete_presences(
        context,
        session,
        ContractPresence.socket_id == socket_id,
        ContractPresence.contract_id == contract_id,
    )


async def clear_socket_presence(context: AppContext, session: AsyncSession, socket_id: str) -> None:
    await delete_presences(context, session, ContractPresence.socket_id == socket_id)


async def revoke_room_access(change: Change, user_id: UUID) -> None:
    """Take the user's sockets, on every process, out of the rooms after the queued events."""
    for socket_id in await list_socket_ids(change.session, AuthSession.user_id == user_id):
        await leave_room(change.context, change.session, socket_id, change.contract.id)


async def set_focused_field(
    context: AppContext,
    session: AsyncSession,
    socket_id: str,
    contract_id: UUID,
    field_key: ContractFieldKey | None,
) -> None:
    """Does nothing unless the socket has joined the contract."""
    contract_ids = await session.scalars(
        update(ContractPresence)
        .where(ContractPresence.socket_id == socket_id, ContractPresence.contract_id == contract_id)
        .values(field_key=field_key, focused_at=get_current_time())
        .returning(ContractPresence.contract_id)
    )
    run_after_commit(session, partial(broadcast_presence, context, set(contract_ids)))


async def renew_presence(context: AppContext) -> None:
    """Extend the rows of this process's sockets and delete those that a dead process left.

    The broadcast for every renewed contract reaches this process's sockets without Redis. Its
    revision tells the app whether it has missed an event.
    """
    socket_ids = literal(list_local_socket_ids(context), ARRAY(Text))
    now = get_current_time()
    async with open_transaction(context.engine) as session:
        renewed_contract_ids = await session.scalars(
            update(ContractPresence)
            .where(ContractPresence.socket_id == any_(socket_ids))
            .values(expires_at=now + PRESENCE_LIFETIME)
            .returning(ContractPresence.contract_id)
        )
        run_after_commit(
            session, partial(broadcast_presence, context, set(renewed_contract_ids), is_local=True)
        )
        await session.execute(delete(ContractPresence).where(ContractPresence.expires_at <= now))
