"""The content that a party reviews, their signature, and the signed version."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY
from handschlag.content.contracts.keys import ROLES, ContractStage
from handschlag.errors import ConflictError, NotFoundError
from handschlag.lang import contracts as messages
from handschlag.lang.message import Locale
from handschlag.models.contract import Contract, ContractSignature, SignedVersion
from handschlag.schemas.contracts.content import ContractContent, SignatureRequest
from handschlag.services.contracts import state
from handschlag.services.contracts.access import list_signed_versions
from handschlag.services.contracts.changes import Change, clear_pending_signatures, publish_change
from handschlag.services.contracts.formatting import format_berlin_time
from handschlag.services.contracts.templates import build_handover_draft, build_purchase_draft
from handschlag.services.contracts.values import (
    get_field_stage,
    get_values,
    has_later_handover,
    select_stage_fields,
)


async def build_stage_draft(
    session: AsyncSession, contract: Contract, stage: ContractStage
) -> ContractContent:
    values = get_values(contract.fields)
    if stage == "purchase":
        return build_purchase_draft(contract, values)
    if not has_later_handover(values):
        raise ConflictError(messages.NO_SEPARATE_HANDOVER)
    versions = await list_signed_versions(session, contract)
    if not versions:
        return build_handover_draft(contract, values, None)
    # The protocol refers to the signed purchase, also while an amendment is open.
    fields = versions[-1].fields | select_stage_fields(contract.fields, "handover")
    return build_handover_draft(contract, get_values(fields), versions[-1])


async def list_current_signatures(
    session: AsyncSession, contract: Contract, stage: ContractStage
) -> Sequence[ContractSignature]:
    statement = (
        select(ContractSignature)
        .where(
            ContractSignature.contract_id == contract.id,
            ContractSignature.stage == stage,
            ContractSignature.version == state.get_current_version(contract, stage),
        )
        .options(undefer(ContractSignature.strokes))
    )
    return (await session.scalars(statement)).all()


def add_signatures(content: ContractContent, signatures: Sequence[ContractSignature]) -> None:
    """Fill the signature lines of `content`. A signature on any other hash is left out."""
    signature_by_role = {
        signature.role: signature
        for signature in signatures
        if signature.content_hash == content.content_hash
    }
    for line in content.signatures:
        if signature := signature_by_role.get(line.role):
            line.strokes = [[(x, y) for x, y in stroke] for stroke in signature.strokes]
            line.signed_at_text = format_berlin_time(signature.created_at)


async def get_signed_content(
    session: AsyncSession, contract: Contract, stage: ContractStage, version: int
) -> ContractContent:
    content = await session.scalar(
        select(SignedVersion.content).where(
            SignedVersion.contract_id == contract.id,
            SignedVersion.stage == stage,
            SignedVersion.version == version,
        )
    )
    if content is None:
        raise NotFoundError
    return ContractContent.model_validate(content)


async def get_content(
    session: AsyncSession,
    contract: Contract,
    stage: ContractStage,
    version: int | None,
    locale: Locale,
) -> ContractContent:
    """Without `version`, return a locked stage's signed version or an open stage's draft."""
    if version is None and stage in state.list_locked_stages(contract):
        version = state.get_current_version(contract, stage)
    if version is not None:
        return await get_signed_content(session, contract, stage, version)
    content = await build_stage_draft(session, contract, stage)
    add_signatures(content, await list_current_signatures(session, contract, stage))
    values = get_values(contract.fields)
    warnings = [
        warning.translate(locale)
        for key, warning in state.evaluate_contract(contract, values).warnings.items()
        if get_field_stage(FIELD_BY_KEY[key], values) == stage
    ]
    content.warnings = list(dict.fromkeys(warnings))
    return content


def require_open_stage(contract: Contract, stage: ContractStage) -> None:
    if error := state.get_read_only_error(contract):
        raise error
    if stage in state.list_locked_stages(contract):
        raise ConflictError(messages.ALREADY_SIGNED)
    if stage == "handover" and state.is_amending(contract):
        raise ConflictError(messages.AMENDMENT_OPEN)
    if stage == "handover" and not state.was_completed(contract):
        raise ConflictError(messages.NOT_COMPLETED)
    if contract.mode == "live" and contract.guest_id is None:
        raise ConflictError(messages.GUEST_MISSING)


def complete_stage(
    change: Change,
    stage: ContractStage,
    content: ContractContent,
    signatures: Sequence[ContractSignature],
) -> None:
    contract = change.contract
    add_signatures(content, signatures)
    content.is_draft = False
    content.source_id = uuid4()
    content.version = state.get_current_version(contract, stage)
    signed_at = signatures[-1].created_at
    change.session.add(
        SignedVersion(
            id=content.source_id,
            created_at=signed_at,
            contract_id=contract.id,
            stage=stage,
            version=content.version,
            content_hash=content.content_hash,
            content=content.model_dump(mode="json"),
            fields=select_stage_fields(contract.fields, stage),
        )
    )
    if stage == "purchase":
        contract.purchase_version_count += 1
        contract.status = "completed"
        contract.signed_at = signed_at
    else:
        contract.handover_version_count += 1
    publish_change(
        change,
        "completed",
        role=signatures[-1].role,
        stage=stage,
        content_hash=content.content_hash,
    )


async def sign_contract(change: Change, request: SignatureRequest) -> None:
    """Store one signature; the second on the same hash completes the stage."""
    contract, stage = change.contract, request.stage
    state.require_role(contract, change.user_id, request.role)
    signatures = await list_current_signatures(change.session, contract, stage)
    is_repeat = any(
        signature.role == request.role and signature.content_hash == request.content_hash
        for signature in signatures
    )
    if is_repeat:
        return
    require_open_stage(contract, stage)
    content = await build_stage_draft(change.session, contract, stage)
    if request.content_hash != content.content_hash:
        raise ConflictError(messages.CONTENT_CHANGED)
    if state.evaluate_contract(contract, get_values(contract.fields)).missing_keys:
        raise ConflictError(messages.FIELDS_MISSING)

    # A release can change the template between the two signatures.
    if any(signature.content_hash != content.content_hash for signature in signatures):
        await clear_pending_signatures(change, (stage,))
        signatures = []
    signature = ContractSignature(
        created_at=get_current_time(),
        contract_id=contract.id,
        stage=stage,
        version=state.get_current_version(contract, stage),
        role=request.role,
        account_id=change.user_id,
        content_hash=content.content_hash,
        strokes=request.strokes,
    )
    change.session.add(signature)
    if stage == "purchase":
        contract.status = "signing"
    publish_change(
        change, "signed", role=request.role, stage=stage, content_hash=content.content_hash
    )
    if len(signatures) + 1 == len(ROLES):
        complete_stage(change, stage, content, [*signatures, signature])
