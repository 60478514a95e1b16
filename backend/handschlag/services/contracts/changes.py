"""The steps that every change of a locked contract shares: revision, record and events."""

from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.content.contracts.keys import ContractEventKind, ContractRole, ContractStage
from handschlag.context import AppContext
from handschlag.database import run_after_commit
from handschlag.models.contract import Contract, ContractEvent, ContractSignature
from handschlag.schemas.base import Schema
from handschlag.schemas.contracts.events import SignaturesClearedEvent, StatusChangedEvent
from handschlag.services.contracts.access import lock_contract
from handschlag.services.contracts.rooms import emit_event, get_room
from handschlag.services.contracts.state import get_own_role, get_version_count
from handschlag.services.contracts.values import get_party_name, get_values

STAGES: tuple[ContractStage, ...] = ("purchase", "handover")


@dataclass(frozen=True)
class Change:
    """A transaction in which the party `user_id` holds the row lock of `contract`."""

    context: AppContext
    session: AsyncSession
    contract: Contract
    user_id: UUID


async def begin_change(
    context: AppContext, session: AsyncSession, contract_id: UUID, user_id: UUID
) -> Change:
    return Change(context, session, await lock_contract(session, contract_id, user_id), user_id)


def advance_revision(contract: Contract) -> None:
    contract.revision += 1
    contract.updated_at = get_current_time()


def emit_after_commit(change: Change, event_name: str, payload: Schema) -> None:
    room = get_room(change.contract.id)
    run_after_commit(change.session, partial(emit_event, change.context, event_name, payload, room))


def publish_change(
    change: Change,
    kind: ContractEventKind,
    *,
    role: ContractRole | None = None,
    stage: ContractStage | None = None,
    content_hash: str | None = None,
) -> None:
    """Advance the revision, add `kind` to the signing record and emit `status:changed`.

    `role` defaults to the acting user's own.
    """
    contract = change.contract
    role = role or get_own_role(contract, change.user_id)
    advance_revision(contract)
    change.session.add(
        ContractEvent(
            contract_id=contract.id,
            kind=kind,
            role=role,
            user_id=change.user_id,
            name=get_party_name(get_values(contract.fields), role) or None,
            stage=stage,
            content_hash=content_hash,
        )
    )
    event = StatusChangedEvent(
        contract_id=contract.id,
        revision=contract.revision,
        status=contract.status,
        reason=kind,
        role=role,
    )
    emit_after_commit(change, "status:changed", event)


def emit_signatures_cleared(change: Change, stage: ContractStage) -> None:
    contract = change.contract
    event = SignaturesClearedEvent(contract_id=contract.id, revision=contract.revision, stage=stage)
    emit_after_commit(change, "signatures:cleared", event)


async def clear_pending_signatures(
    change: Change, stages: tuple[ContractStage, ...] = STAGES
) -> None:
    """Delete the signatures of `stages` that belong to no signed version."""
    for stage in stages:
        deleted_id = await change.session.scalar(
            delete(ContractSignature)
            .where(
                ContractSignature.contract_id == change.contract.id,
                ContractSignature.stage == stage,
                ContractSignature.version > get_version_count(change.contract, stage),
            )
            .returning(ContractSignature.id)
        )
        if deleted_id is not None:
            publish_change(change, "signaturesCleared", stage=stage)
            emit_signatures_cleared(change, stage)
