"""What a contract's state permits. Both the guards and `allowedActions` read these rules."""

from typing import get_args
from uuid import UUID

from handschlag.content.contracts.catalogue import Field
from handschlag.content.contracts.keys import (
    OPPOSITE_ROLE,
    ROLES,
    ContractAction,
    ContractRole,
    ContractStage,
    FieldValues,
)
from handschlag.errors import ApiError, ConflictError, ForbiddenError
from handschlag.lang import contracts as messages
from handschlag.models.contract import Contract
from handschlag.services.contracts.evaluation import Evaluation, evaluate_values
from handschlag.services.contracts.values import get_field_stage, has_later_handover

ACTIONS: tuple[ContractAction, ...] = get_args(ContractAction.__value__)
HOST_ACTIONS: tuple[ContractAction, ...] = ("invite", "removeGuest", "switchToLive")


def get_own_role(contract: Contract, user_id: UUID) -> ContractRole:
    return contract.host_role if user_id == contract.host_id else OPPOSITE_ROLE[contract.host_role]


def get_counterparty_id(contract: Contract, user_id: UUID) -> UUID | None:
    return contract.guest_id if user_id == contract.host_id else contract.host_id


def list_editable_roles(contract: Contract, user_id: UUID) -> list[ContractRole]:
    return list(ROLES) if contract.mode == "solo" else [get_own_role(contract, user_id)]


def get_version_count(contract: Contract, stage: ContractStage) -> int:
    return (
        contract.purchase_version_count if stage == "purchase" else contract.handover_version_count
    )


def was_completed(contract: Contract) -> bool:
    return contract.purchase_version_count > 0


def is_amending(contract: Contract) -> bool:
    return contract.status == "signing" and was_completed(contract)


def list_locked_stages(contract: Contract) -> list[ContractStage]:
    if contract.status != "completed":
        return []
    return ["purchase", "handover"] if contract.handover_version_count else ["purchase"]


def get_current_version(contract: Contract, stage: ContractStage) -> int:
    """Return the signed version of a locked stage, or the version that an open one will become."""
    version_count = get_version_count(contract, stage)
    return version_count if stage in list_locked_stages(contract) else version_count + 1


def get_read_only_error(contract: Contract) -> ApiError | None:
    if contract.status == "cancelled":
        return ConflictError(messages.CONTRACT_CANCELLED)
    if contract.has_deleted_party:
        return ConflictError(messages.CONTRACT_READ_ONLY)
    return None


def get_active_stage(contract: Contract, values: FieldValues) -> ContractStage | None:
    if get_read_only_error(contract):
        return None
    if contract.status != "completed":
        return "purchase"
    return (
        "handover" if has_later_handover(values) and not contract.handover_version_count else None
    )


def evaluate_contract(contract: Contract, values: FieldValues) -> Evaluation:
    stage = get_active_stage(contract, values) or "purchase"
    return evaluate_values(values, stage, list_locked_stages(contract))


def get_lock_error(contract: Contract, field: Field, values: FieldValues) -> ApiError | None:
    """Return why no party can change `field`, or None."""
    if error := get_read_only_error(contract):
        return error
    if get_field_stage(field, values) in list_locked_stages(contract):
        return ConflictError(messages.STAGE_LOCKED)
    if field.key == "agreements.handoverTiming" and was_completed(contract):
        return ConflictError(messages.HANDOVER_TIMING_FIXED)
    return None


def get_action_error(contract: Contract, user_id: UUID, action: ContractAction) -> ApiError | None:
    """Return why `user_id` cannot perform `action` now, or None."""
    if action == "delete":
        is_deletable = contract.status in ("draft", "cancelled")
        return None if is_deletable else ConflictError(messages.CONTRACT_IN_USE)
    if action in HOST_ACTIONS and user_id != contract.host_id:
        return ForbiddenError(messages.HOST_ONLY)
    if error := get_read_only_error(contract):
        return error
    match action:
        case "invite" | "removeGuest" | "switchToLive" | "cancel" if was_completed(contract):
            return ConflictError(messages.ALREADY_SIGNED)
        case "invite" if contract.mode == "solo":
            return ConflictError(messages.CONTRACT_IS_SOLO)
        case "invite" if contract.guest_id is not None:
            return ConflictError(messages.GUEST_ALREADY_JOINED)
        case "removeGuest" if contract.guest_id is None:
            return ConflictError(messages.GUEST_MISSING)
        case "switchToLive" if contract.mode == "live":
            return ConflictError(messages.CONTRACT_IS_LIVE)
        case "amend" if is_amending(contract):
            return ConflictError(messages.AMENDMENT_OPEN)
        case "amend" if not was_completed(contract):
            return ConflictError(messages.NOT_COMPLETED)
        case "amend" if contract.handover_version_count:
            return ConflictError(messages.HANDOVER_SIGNED)
        case "discardAmendment" if not is_amending(contract):
            return ConflictError(messages.NO_AMENDMENT)
    return None


def require_action(contract: Contract, user_id: UUID, action: ContractAction) -> None:
    if error := get_action_error(contract, user_id, action):
        raise error


def list_allowed_actions(contract: Contract, user_id: UUID) -> list[ContractAction]:
    return [action for action in ACTIONS if get_action_error(contract, user_id, action) is None]


def require_role(contract: Contract, user_id: UUID, role: ContractRole) -> None:
    if role not in list_editable_roles(contract, user_id):
        raise ForbiddenError(messages.WRONG_ROLE)
