import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, model_validator

from handschlag.codes import normalize_code
from handschlag.errors import InvalidValueError
from handschlag.lang.transfers import SINGLE_RECIPIENT_REQUIRED
from handschlag.models.transfer import TransferStatus
from handschlag.models.vehicle import VehicleColor
from handschlag.schemas.base import Schema, SingleLineText

TransferCode = Annotated[SingleLineText, AfterValidator(normalize_code)]


class TransferredVehicle(Schema):
    """The buyer's copy of a vehicle. The nickname is the seller's own and is left out."""

    make: str
    model: str
    color: VehicleColor | None
    plate: str | None
    vin: str | None
    hsn: str | None
    tsn: str | None
    first_registration: datetime.date | None
    mileage_km: int


class HistorySummary(Schema):
    vehicle: TransferredVehicle
    include_costs_and_receipts: bool
    entry_count: int
    receipt_count: int
    photo_count: int


class SnapshotEntry(Schema):
    """Stored in `HistoryTransfer.snapshot_entries`; `attachment_ids` name the snapshot's copies."""

    original_entry_id: UUID
    date: datetime.date
    mileage_km: int
    workshop: str | None
    description: str
    cost_cents: int | None
    is_edited_after_transfer: bool
    created_at: datetime.datetime
    attachment_ids: list[UUID]


class TransferCreateRequest(Schema):
    """`transferCode`, a buyer's code, or `contractId` addresses the transfer to one buyer."""

    vehicle_id: UUID
    include_costs_and_receipts: bool
    transfer_code: TransferCode | None = None
    contract_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_recipient(self) -> Self:
        if self.transfer_code is not None and self.contract_id is not None:
            raise InvalidValueError(SINGLE_RECIPIENT_REQUIRED)
        return self


class TransferCodeRequest(Schema):
    transfer_code: TransferCode


class RedeemRequest(TransferCodeRequest):
    """`mergeVehicleId` adds the entries to that vehicle of the caller's instead of a new one."""

    merge_vehicle_id: UUID | None = None


class RedeemResponse(Schema):
    vehicle_id: UUID


class TransferResponse(Schema):
    """`vehicleId` is the caller's own vehicle: the one sent, or the one that received."""

    id: UUID
    transfer_code: str
    direction: Literal["outgoing", "incoming"]
    status: TransferStatus
    is_addressed: bool
    expires_at: datetime.datetime
    vehicle_id: UUID | None
    contract_id: UUID | None
    summary: HistorySummary | None


class TransferPreview(Schema):
    """`matchingVehicleId` has the same VIN; `receivedVehicleId` is set after the redeem."""

    summary: HistorySummary
    matching_vehicle_id: UUID | None
    received_vehicle_id: UUID | None
