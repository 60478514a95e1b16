"""Socket.IO payloads. `openapi.py` adds SOCKET_SCHEMAS to the OpenAPI document."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from handschlag.content.contracts.keys import (
    ContractEventKind,
    ContractFieldKey,
    ContractRole,
    ContractStage,
    ContractStatus,
)
from handschlag.schemas.base import MultiLineText, Schema
from handschlag.schemas.contracts.fields import ContractEvaluation, ContractField

# The driver cannot convert an earlier instant to UTC.
EditTime = Annotated[AwareDatetime, Field(gt=datetime.min.replace(tzinfo=UTC))]


class ContractRoomRequest(Schema):
    """`contract:join` and `contract:leave`."""

    contract_id: UUID


class FieldUpdateRequest(ContractRoomRequest):
    """`field:update`."""

    field_key: ContractFieldKey
    value: MultiLineText
    updated_at: EditTime


class PresenceRequest(ContractRoomRequest):
    """`presence`, from the app."""

    field_key: ContractFieldKey | None = None


class SocketSuccess(Schema):
    ok: Literal[True]


class SocketFailure(Schema):
    ok: Literal[False]
    error_code: str
    message: str


class FieldUpdatedEvent(ContractField, ContractEvaluation):
    """`field:updated`."""

    contract_id: UUID
    field_key: ContractFieldKey
    field_error: str | None


class FieldUpdateSuccess(SocketSuccess, FieldUpdatedEvent):
    """The acknowledgement of `field:update`. `value` is the stored one, which may be newer."""


class PartyPresence(Schema):
    role: ContractRole
    field_key: ContractFieldKey | None


class PresenceEvent(Schema):
    """`presence`, from the server: every party that has the contract open."""

    contract_id: UUID
    revision: int
    parties: list[PartyPresence]


class StatusChangedEvent(Schema):
    """`status:changed`."""

    contract_id: UUID
    revision: int
    status: ContractStatus
    reason: ContractEventKind
    role: ContractRole


class SignaturesClearedEvent(Schema):
    """`signatures:cleared`."""

    contract_id: UUID
    revision: int
    stage: ContractStage


SOCKET_SCHEMAS: list[type[Schema]] = [
    ContractRoomRequest,
    FieldUpdateRequest,
    PresenceRequest,
    SocketSuccess,
    SocketFailure,
    FieldUpdatedEvent,
    FieldUpdateSuccess,
    PresenceEvent,
    StatusChangedEvent,
    SignaturesClearedEvent,
]
