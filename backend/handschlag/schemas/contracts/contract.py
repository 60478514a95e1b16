from datetime import date, datetime
from uuid import UUID

from handschlag.content.contracts.keys import (
    ContractAction,
    ContractEventKind,
    ContractFieldKey,
    ContractMode,
    ContractRole,
    ContractStage,
    ContractStatus,
    NextStepKey,
)
from handschlag.schemas.base import MultiLineText, Schema, SingleLineText
from handschlag.schemas.contracts.fields import (
    ContractEvaluation,
    ContractField,
    ContractProgress,
    FieldSuggestion,
)


class CreateContractRequest(Schema):
    id: UUID
    host_role: ContractRole
    mode: ContractMode
    initial_fields: dict[ContractFieldKey, MultiLineText] | None = None
    suggestions: dict[ContractFieldKey, MultiLineText] | None = None
    source_vehicle_id: UUID | None = None


class JoinContractRequest(Schema):
    invite_code: SingleLineText


class InviteResponse(Schema):
    invite_code: str
    invite_expires_at: datetime


class NextStepRequest(Schema):
    is_done: bool


class NextStep(Schema):
    key: NextStepKey
    is_done: bool


class SignatureSummary(Schema):
    stage: ContractStage
    role: ContractRole
    signed_at: datetime


class SignedVersionSummary(Schema):
    """`id` is the `sourceId` of the Document that a party saves."""

    id: UUID
    stage: ContractStage
    version: int
    content_hash: str
    signed_at: datetime


class SoldVehicle(Schema):
    """The signed vehicle data, normalized for the buyer's garage and reminders."""

    make: str
    model: str
    vin: str
    plate: str | None
    hsn: str | None
    tsn: str | None
    first_registration: date
    mileage_km: int
    inspection_due_date: date
    reregistration_due_date: date | None


class ContractOverview(Schema):
    id: UUID
    status: ContractStatus
    mode: ContractMode
    host_role: ContractRole
    own_role: ContractRole
    is_host: bool
    has_guest: bool
    is_amending: bool
    active_stage: ContractStage | None
    vehicle_title: str | None
    counterparty_name: str | None
    allowed_actions: list[ContractAction]
    signed_at: datetime | None
    created_at: datetime
    updated_at: datetime


class ContractSummary(ContractOverview):
    price_cents: int | None
    progress: ContractProgress


class ContractResponse(ContractOverview, ContractEvaluation):
    server_time: datetime
    host_id: UUID | None
    guest_id: UUID | None
    counterparty_email: str | None
    has_deleted_party: bool
    invite_code: str | None
    invite_expires_at: datetime | None
    source_vehicle_id: UUID | None
    fields: dict[ContractFieldKey, ContractField]
    suggestions: dict[ContractFieldKey, FieldSuggestion]
    editable_roles: list[ContractRole]
    editable_field_keys: list[ContractFieldKey]
    locked_stages: list[ContractStage]
    locked_field_keys: list[ContractFieldKey]
    signatures: list[SignatureSummary]
    signed_versions: list[SignedVersionSummary]
    next_steps: list[NextStep]
    sold_vehicle: SoldVehicle | None


class SigningRecordEntry(Schema):
    kind: ContractEventKind
    occurred_at: datetime
    role: ContractRole
    name: str | None
    account_email: str | None
    stage: ContractStage | None
    content_hash: str | None


class SigningRecord(Schema):
    entries: list[SigningRecordEntry]
    signed_versions: list[SignedVersionSummary]
