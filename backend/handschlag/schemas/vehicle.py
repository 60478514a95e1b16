from datetime import date, datetime
from uuid import UUID

from handschlag.models.vehicle import VehicleColor
from handschlag.schemas.base import OMITTED, RequiredText, Schema, SingleLineText
from handschlag.schemas.vehicle_fields import Hsn, MileageKm, Plate, Tsn, Vin


class OptionalVehicleFields(Schema):
    nickname: SingleLineText | None = None
    color: VehicleColor | None = None
    plate: Plate | None = None
    vin: Vin | None = None
    hsn: Hsn | None = None
    tsn: Tsn | None = None
    first_registration: date | None = None


class VehicleCreateRequest(OptionalVehicleFields):
    id: UUID
    make: RequiredText
    model: RequiredText
    mileage_km: MileageKm


class VehicleUpdateRequest(OptionalVehicleFields):
    make: RequiredText = OMITTED
    model: RequiredText = OMITTED
    mileage_km: MileageKm = OMITTED


class VehicleResponse(Schema):
    id: UUID
    make: str
    model: str
    nickname: str | None
    color: VehicleColor | None
    plate: str | None
    vin: str | None
    hsn: str | None
    tsn: str | None
    first_registration: date | None
    mileage_km: int
    created_at: datetime
    updated_at: datetime
