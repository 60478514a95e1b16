"""A contract as one party sees it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.content.contracts.catalogue import FIELD_BY_KEY, FIELDS, SECTIONS
from handschlag.content.contracts.keys import OPPOSITE_ROLE, FieldValues
from handschlag.lang.message import Locale
from handschlag.models.contract import Contract, ContractEvent, ContractSignature, SignedVersion
from handschlag.models.user import User
from handschlag.schemas.base import Page
from handschlag.schemas.contracts.contract import (
    ContractOverview,
    ContractResponse,
    ContractSummary,
    SignatureSummary,
    SignedVersionSummary,
    SigningRecord,
    SigningRecordEntry,
)
from handschlag.schemas.contracts.fields import (
    CatalogueField,
    ContractCatalogue,
    FieldCondition,
    FieldSuggestion,
)
from handschlag.services.contracts import state
from handschlag.services.contracts.access import list_signed_versions, match_party
from handschlag.services.contracts.after_sale import (
    build_sold_vehicle,
    get_signed_values,
    list_next_steps,
)
from handschlag.services.contracts.evaluation import translate_evaluation
from handschlag.services.contracts.fields import build_field_response
from handschlag.services.contracts.formatting import format_reading
from handschlag.services.contracts.invites import is_invite_open
from handschlag.services.contracts.values import (
    get_cents,
    get_field_stage,
    get_max_length,
    get_party_name,
    get_values,
    get_vehicle_title,
)
from handschlag.services.pagination import PageRequest, fetch_page

CATALOGUE = ContractCatalogue(
    sections=SECTIONS,
    fields=[
        CatalogueField(
            key=field.key,
            section=field.section,
            role=field.role,
            type=field.type,
            is_required=field.is_required,
            max_length=get_max_length(field),
            choices=list(field.choices),
            visible_when=FieldCondition(
                field_key=field.visible_when[0], value=field.visible_when[1]
            )
            if field.visible_when
            else None,
        )
        for field in FIELDS
    ],
)


def build_overview(contract: Contract, user_id: UUID, values: FieldValues) -> ContractOverview:
    own_role = state.get_own_role(contract, user_id)
    return ContractOverview(
        id=contract.id,
        status=contract.status,
        mode=contract.mode,
        host_role=contract.host_role,
        own_role=own_role,
        is_host=user_id == contract.host_id,
        has_guest=contract.guest_id is not None,
        is_amending=state.is_amending(contract),
        active_stage=state.get_active_stage(contract, values),
        vehicle_title=get_vehicle_title(values) or None,
        counterparty_name=get_party_name(values, OPPOSITE_ROLE[own_role]) or None,
        allowed_actions=state.list_allowed_actions(contract, user_id),
        signed_at=contract.signed_at,
        created_at=contract.created_at,
        updated_at=contract.updated_at,
    )


def build_summary(contract: Contract, user_id: UUID) -> ContractSummary:
    values = get_values(contract.fields)
    return ContractSummary(
        **dict(build_overview(contract, user_id, values)),
        price_cents=get_cents(values, "payment.price"),
        progress=state.evaluate_contract(contract, values).progress,
    )


async def list_summaries(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[ContractSummary]:
    contracts, next_cursor = await fetch_page(
        session, select(Contract).where(match_party(user_id)), Contract, page
    )
    return Page(
        items=[build_summary(contract, user_id) for contract in contracts], next_cursor=next_cursor
    )


def summarize_versions(versions: Sequence[SignedVersion]) -> list[SignedVersionSummary]:
    return [
        SignedVersionSummary(
            id=version.id,
            stage=version.stage,
            version=version.version,
            content_hash=version.content_hash,
            signed_at=version.created_at,
        )
        for version in versions
    ]


async def summarize_signatures(session: AsyncSession, contract: Contract) -> list[SignatureSummary]:
    signatures = await session.scalars(
        select(ContractSignature)
        .where(ContractSignature.contract_id == contract.id)
        .order_by(ContractSignature.created_at)
    )
    return [
        SignatureSummary(stage=signature.stage, role=signature.role, signed_at=signature.created_at)
        for signature in signatures
        if signature.version == state.get_current_version(contract, signature.stage)
    ]


async def build_contract_response(
    session: AsyncSession, contract: Contract, user_id: UUID, locale: Locale
) -> ContractResponse:
    values = get_values(contract.fields)
    overview = build_overview(contract, user_id, values)
    evaluation = state.evaluate_contract(contract, values)
    editable_roles = state.list_editable_roles(contract, user_id)
    locked_stages = state.list_locked_stages(contract)
    versions = await list_signed_versions(session, contract)
    signed_values = get_signed_values(versions)
    counterparty_id = state.get_counterparty_id(contract, user_id)
    has_invite = is_invite_open(contract)
    return ContractResponse(
        **dict(overview),
        **dict(translate_evaluation(evaluation, contract.revision, locale)),
        server_time=get_current_time(),
        host_id=contract.host_id,
        guest_id=contract.guest_id,
        counterparty_email=await session.scalar(
            select(User.email).where(User.id == counterparty_id)
        ),
        has_deleted_party=contract.has_deleted_party,
        invite_code=contract.invite_code if has_invite else None,
        invite_expires_at=contract.invite_expires_at if has_invite else None,
        source_vehicle_id=contract.source_vehicle_id if overview.is_host else None,
        fields={
            key: build_field_response(key, field, locale) for key, field in contract.fields.items()
        },
        suggestions={
            key: FieldSuggestion(
                value=value, display_value=format_reading(FIELD_BY_KEY[key], value, locale)
            )
            for key, value in contract.suggestions.items()
        },
        editable_roles=editable_roles,
        editable_field_keys=[
            field.key
            for field in FIELDS
            if field.role in editable_roles and not state.get_lock_error(contract, field, values)
        ],
        locked_stages=locked_stages,
        locked_field_keys=[
            field.key for field in FIELDS if get_field_stage(field, values) in locked_stages
        ],
        signatures=await summarize_signatures(session, contract),
        signed_versions=summarize_versions(versions),
        next_steps=list_next_steps(contract, overview.own_role, signed_values) if versions else [],
        sold_vehicle=build_sold_vehicle(signed_values) if versions else None,
    )


async def build_signing_record(session: AsyncSession, contract: Contract) -> SigningRecord:
    values = get_values(contract.fields)
    rows = await session.execute(
        select(ContractEvent, User.email)
        .outerjoin(User)
        .where(ContractEvent.contract_id == contract.id)
        .order_by(ContractEvent.id)
    )
    entries = []
    for event, email in rows:
        # A party who created or joined had often not typed their name yet.
        current_name = get_party_name(values, event.role) if event.user_id else ""
        entries.append(
            SigningRecordEntry(
                kind=event.kind,
                occurred_at=event.occurred_at,
                role=event.role,
                name=event.name or current_name or None,
                account_email=email,
                stage=event.stage,
                content_hash=event.content_hash,
            )
        )
    versions = await list_signed_versions(session, contract)
    return SigningRecord(entries=entries, signed_versions=summarize_versions(versions))
