from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.clock import get_current_time
from handschlag.content.contracts.keys import (
    ContractEventKind,
    ContractFieldKey,
    ContractMode,
    ContractRole,
    ContractStage,
    ContractStatus,
    FieldValues,
    NextStepKey,
)
from handschlag.models.base import Base, Record
from handschlag.models.user import User


class StoredField(TypedDict):
    value: str
    updated_by: str
    updated_at: str


StoredFields = dict[ContractFieldKey, StoredField]


class Contract(Record):
    """Holds the fields as one JSON value, so that the row lock also reads all of them."""

    __tablename__ = "contracts"

    # NULL once that party has left: the contract stays with the other one.
    host_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    guest_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    has_deleted_party: Mapped[bool] = mapped_column(default=False)
    host_role: Mapped[ContractRole] = mapped_column(Text)
    mode: Mapped[ContractMode] = mapped_column(Text)
    status: Mapped[ContractStatus] = mapped_column(Text, default="draft")
    revision: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Kept after the join until it expires, so that the guest can repeat the request.
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    fields: Mapped[StoredFields] = mapped_column(JSONB)
    suggestions: Mapped[FieldValues] = mapped_column(JSONB)
    source_vehicle_id: Mapped[UUID | None]
    # The two roles have disjoint step keys.
    completed_steps: Mapped[list[NextStepKey]] = mapped_column(JSONB, default=list)
    # Summaries of `signed_versions`, which keep that table off the field-update path.
    purchase_version_count: Mapped[int] = mapped_column(default=0)
    handover_version_count: Mapped[int] = mapped_column(default=0)
    signed_at: Mapped[datetime | None]


class ContractSignature(Record):
    """Pending until the signed version with its `stage` and `version` exists, then immutable."""

    __tablename__ = "contract_signatures"
    __table_args__ = (UniqueConstraint("contract_id", "stage", "version", "role"),)

    contract_id: Mapped[UUID] = mapped_column(ForeignKey(Contract.id, ondelete="CASCADE"))
    stage: Mapped[ContractStage] = mapped_column(Text)
    version: Mapped[int]
    role: Mapped[ContractRole] = mapped_column(Text)
    # No foreign key: a signed version still identifies an account after its deletion.
    account_id: Mapped[UUID]
    content_hash: Mapped[str]
    strokes: Mapped[list[list[tuple[float, float]]]] = mapped_column(
        JSONB, deferred=True, deferred_raiseload=True
    )


class SignedVersion(Record):
    """What both parties signed. Never updated."""

    __tablename__ = "signed_versions"
    __table_args__ = (UniqueConstraint("contract_id", "stage", "version"),)

    contract_id: Mapped[UUID] = mapped_column(ForeignKey(Contract.id, ondelete="CASCADE"))
    stage: Mapped[ContractStage] = mapped_column(Text)
    version: Mapped[int]
    content_hash: Mapped[str]
    # The complete `ContractContent`, signatures included.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True, deferred_raiseload=True)
    # The fields of `stage` only.
    fields: Mapped[StoredFields] = mapped_column(JSONB)
    # The Document `sourceId`s of the sale notices that are built from this version.
    registration_notice_id: Mapped[UUID] = mapped_column(default=uuid4, unique=True)
    insurer_notice_id: Mapped[UUID] = mapped_column(default=uuid4, unique=True)


class ContractEvent(Base):
    """An entry of the signing record."""

    __tablename__ = "contract_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    contract_id: Mapped[UUID] = mapped_column(
        ForeignKey(Contract.id, ondelete="CASCADE"), index=True
    )
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)
    kind: Mapped[ContractEventKind] = mapped_column(Text)
    role: Mapped[ContractRole] = mapped_column(Text)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    name: Mapped[str | None]
    stage: Mapped[ContractStage | None] = mapped_column(Text)
    content_hash: Mapped[str | None]


class ContractPresence(Base):
    """A socket that has a contract open. Its process renews `expires_at` while it lives."""

    __tablename__ = "contract_presences"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    contract_id: Mapped[UUID] = mapped_column(
        ForeignKey(Contract.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[ContractRole] = mapped_column(Text)
    field_key: Mapped[ContractFieldKey | None] = mapped_column(Text)
    focused_at: Mapped[datetime]
    expires_at: Mapped[datetime]
