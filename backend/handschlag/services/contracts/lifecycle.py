"""Creating, cancelling, amending and leaving contracts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY
from handschlag.context import AppContext
from handschlag.errors import ForbiddenError, InvalidInputError
from handschlag.lang.contracts import SUGGESTIONS_NOT_ALLOWED, WRONG_ROLE
from handschlag.models.contract import Contract
from handschlag.models.user import User
from handschlag.schemas.contracts.contract import CreateContractRequest
from handschlag.services.access import require_premium
from handschlag.services.contracts.access import list_signed_versions, match_party
from handschlag.services.contracts.changes import (
    Change,
    advance_revision,
    begin_change,
    clear_pending_signatures,
    emit_signatures_cleared,
    publish_change,
)
from handschlag.services.contracts.fields import (
    build_stored_field,
    get_update_time,
    require_valid_length,
)
from handschlag.services.contracts.prefill import (
    DEFAULT_VALUES,
    build_stored_fields,
    fetch_personal_values,
)
from handschlag.services.contracts.presence import revoke_room_access
from handschlag.services.contracts.state import (
    get_counterparty_id,
    is_amending,
    require_action,
    was_completed,
)
from handschlag.services.contracts.values import select_stage_fields


def validate_initial_values(request: CreateContractRequest) -> None:
    for key, value in (request.initial_fields or {}).items():
        if FIELD_BY_KEY[key].role != request.host_role:
            raise ForbiddenError(WRONG_ROLE)
        require_valid_length(FIELD_BY_KEY[key], value)
    for key, value in (request.suggestions or {}).items():
        if request.host_role != "buyer" or FIELD_BY_KEY[key].role != "seller":
            raise InvalidInputError(SUGGESTIONS_NOT_ALLOWED)
        require_valid_length(FIELD_BY_KEY[key], value)


async def create_contract(
    context: AppContext, session: AsyncSession, user: User, request: CreateContractRequest
) -> Contract:
    """A repeated `request.id` returns the existing contract unchanged, also after a lapse."""
    validate_initial_values(request)
    personal_values = await fetch_personal_values(session, user.id, request.host_role)
    values = DEFAULT_VALUES | personal_values | (request.initial_fields or {})
    inserted_id = await session.scalar(
        insert(Contract)
        .values(
            id=request.id,
            host_id=user.id,
            host_role=request.host_role,
            mode=request.mode,
            fields=build_stored_fields(values, user.id),
            suggestions=request.suggestions or {},
            source_vehicle_id=request.source_vehicle_id,
        )
        .on_conflict_do_nothing(index_elements=[Contract.id])
        .returning(Contract.id)
    )
    change = await begin_change(context, session, request.id, user.id)
    if inserted_id is not None:
        require_premium(user)
        publish_change(change, "created")
    return change.contract


async def cancel_contract(change: Change) -> None:
    contract = change.contract
    if contract.status == "cancelled":
        return
    require_action(contract, change.user_id, "cancel")
    contract.status = "cancelled"
    contract.invite_code = contract.invite_expires_at = None
    await clear_pending_signatures(change)
    publish_change(change, "cancelled")


async def start_amendment(change: Change) -> None:
    if is_amending(change.contract):
        return
    require_action(change.contract, change.user_id, "amend")
    change.contract.status = "signing"
    publish_change(change, "amendmentStarted", stage="purchase")
    emit_signatures_cleared(change, "purchase")
    await clear_pending_signatures(change, ("handover",))


async def discard_amendment(change: Change) -> None:
    """Restore the purchase fields of the latest signed version."""
    contract = change.contract
    require_action(contract, change.user_id, "discardAmendment")
    await clear_pending_signatures(change, ("purchase",))
    signed_fields = (await list_signed_versions(change.session, contract))[-1].fields
    restored_fields = dict(contract.fields)
    for key, amended_field in select_stage_fields(contract.fields, "purchase").items():
        signed_value = signed_fields[key]["value"] if key in signed_fields else ""
        if amended_field["value"] != signed_value:
            # The restored value must win last-write-wins in both apps.
            updated_at = max(get_current_time(), get_update_time(amended_field))
            restored_fields[key] = build_stored_field(signed_value, change.user_id, updated_at)
    contract.fields = restored_fields
    contract.status = "completed"
    publish_change(change, "amendmentDiscarded", stage="purchase")


async def leave_contract(change: Change) -> None:
    """End the user's access. The contract is deleted with its last party."""
    contract = change.contract
    contract.invite_code = contract.invite_expires_at = None
    await revoke_room_access(change, change.user_id)
    if get_counterparty_id(contract, change.user_id) is None:
        await change.session.flush()
        await change.session.delete(contract)
    elif change.user_id == contract.host_id:
        contract.host_id = contract.source_vehicle_id = None
        advance_revision(contract)
    else:
        contract.guest_id = None
        advance_revision(contract)


async def delete_contract(change: Change) -> None:
    require_action(change.contract, change.user_id, "delete")
    await leave_contract(change)


async def release_user_contracts(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    """Apply the account-deletion rules. Call it before the user's row is deleted."""
    # Locking in ID order keeps two parties' concurrent deletions from deadlocking.
    statement = (
        select(Contract)
        .where(match_party(user_id))
        .order_by(Contract.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    for contract in (await session.scalars(statement)).all():
        change = Change(context, session, contract, user_id)
        if not was_completed(contract):
            await cancel_contract(change)
        elif is_amending(contract):
            await discard_amendment(change)
        await clear_pending_signatures(change, ("handover",))
        contract.has_deleted_party = True
        publish_change(change, "accountDeleted")
        await leave_contract(change)
    await session.flush()
