"""Who takes part: inviting, joining, removing the guest and switching to two phones."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.codes import generate_code, normalize_code
from handschlag.content.contracts.catalogue import FIELD_BY_KEY
from handschlag.content.contracts.keys import OPPOSITE_ROLE
from handschlag.context import AppContext
from handschlag.errors import ConflictError, NotFoundError
from handschlag.lang import contracts as messages
from handschlag.models.contract import Contract, ContractEvent
from handschlag.schemas.contracts.contract import InviteResponse
from handschlag.services.contracts.changes import Change, clear_pending_signatures, publish_change
from handschlag.services.contracts.prefill import (
    DEFAULT_VALUES,
    build_stored_fields,
    fetch_personal_values,
)
from handschlag.services.contracts.presence import revoke_room_access
from handschlag.services.contracts.state import require_action
from handschlag.services.contracts.values import get_values

INVITE_CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=24)


async def generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = generate_code(INVITE_CODE_LENGTH)
        if not await session.scalar(select(exists().where(Contract.invite_code == code))):
            return code


async def create_invite(change: Change) -> InviteResponse:
    contract = change.contract
    require_action(contract, change.user_id, "invite")
    invite = InviteResponse(
        invite_code=await generate_unused_code(change.session),
        invite_expires_at=get_current_time() + INVITE_LIFETIME,
    )
    contract.invite_code = invite.invite_code
    contract.invite_expires_at = invite.invite_expires_at
    contract.status = "shared"
    publish_change(change, "invited")
    return invite


def is_invite_open(contract: Contract) -> bool:
    expires_at = contract.invite_expires_at
    return contract.guest_id is None and expires_at is not None and expires_at > get_current_time()


async def join_contract(
    context: AppContext, session: AsyncSession, user_id: UUID, typed_code: str
) -> Contract:
    contract = await session.scalar(
        select(Contract).where(Contract.invite_code == normalize_code(typed_code)).with_for_update()
    )
    if contract is None:
        raise NotFoundError(messages.INVITE_INVALID)
    if contract.guest_id == user_id:
        return contract
    if contract.host_id == user_id:
        raise ConflictError(messages.OWN_INVITE)
    if contract.guest_id is not None:
        raise ConflictError(messages.GUEST_ALREADY_JOINED)
    if not is_invite_open(contract):
        raise NotFoundError(messages.INVITE_EXPIRED)

    personal_values = await fetch_personal_values(
        session, user_id, OPPOSITE_ROLE[contract.host_role]
    )
    # Values that the host typed in solo mode stay.
    typed_values = get_values(contract.fields)
    prefilled_values = {
        key: value for key, value in personal_values.items() if key not in typed_values
    }
    contract.fields = contract.fields | build_stored_fields(prefilled_values, user_id)
    contract.guest_id = user_id
    publish_change(Change(context, session, contract, user_id), "joined")
    return contract


async def remove_guest(change: Change) -> None:
    contract = change.contract
    require_action(contract, change.user_id, "removeGuest")
    guest_id = contract.guest_id
    assert guest_id is not None
    contract.fields = build_stored_fields(DEFAULT_VALUES, change.user_id) | {
        key: field
        for key, field in contract.fields.items()
        if FIELD_BY_KEY[key].role == contract.host_role
    }
    contract.guest_id = contract.invite_code = contract.invite_expires_at = None
    contract.status = "draft"
    await clear_pending_signatures(change)
    # The next guest reads the signing record, and must not learn who was removed.
    await change.session.execute(
        update(ContractEvent)
        .where(ContractEvent.contract_id == contract.id, ContractEvent.role != contract.host_role)
        .values(user_id=None, name=None)
    )
    publish_change(change, "guestRemoved")
    await revoke_room_access(change, guest_id)


async def switch_to_live(change: Change) -> None:
    require_action(change.contract, change.user_id, "switchToLive")
    change.contract.mode = "live"
    change.contract.status = "draft"
    await clear_pending_signatures(change)
    publish_change(change, "switchedToLive")


async def clear_expired_invites(session: AsyncSession) -> None:
    """Free expired codes for reuse. Responses already omit them, so no revision changes."""
    await session.execute(
        update(Contract)
        .where(Contract.invite_expires_at <= get_current_time())
        .values(invite_code=None, invite_expires_at=None)
    )
