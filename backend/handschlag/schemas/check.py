import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from handschlag.models.check import CheckCategory, CheckItemStatus, CheckStatus, Drivetrain, Gearbox
from handschlag.schemas.base import OMITTED, MultiLineText, RequiredText, Schema, SingleLineText
from handschlag.schemas.vehicle_fields import MileageKm, Vin

MAX_ITEM_COUNT = 200
MAX_ITEM_PHOTO_COUNT = 5
MAX_PRICE_CENTS = 1_000_000_000

# The checklist ships with the app, so any well-formed key is valid.
ItemKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z][A-Za-z0-9_.-]{0,63}$")]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_ITEM_PHOTO_COUNT)]
PriceCents = Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]
CalendarMonth = Annotated[str, StringConstraints(pattern=r"^[12][0-9]{3}-(0[1-9]|1[0-2])$")]


class CheckItemCreateRequest(Schema):
    key: ItemKey
    category: CheckCategory
    status: CheckItemStatus = "unchecked"
    note: MultiLineText | None = None
    attachment_ids: PhotoIds = Field(default_factory=list)


class CheckItemUpdateRequest(Schema):
    """Only what changed, so that edits of one item from two phones merge."""

    category: CheckCategory
    status: CheckItemStatus = OMITTED
    note: MultiLineText | None = None
    added_attachment_ids: PhotoIds = Field(default_factory=list)
    removed_attachment_ids: list[UUID] = Field(default_factory=list)


class CheckItemResponse(Schema):
    key: str
    category: CheckCategory
    status: CheckItemStatus
    note: str | None
    attachment_ids: list[UUID]


class OptionalCheckFields(Schema):
    location: SingleLineText | None = None
    status: CheckStatus = "inProgress"
    make: SingleLineText = ""
    model: SingleLineText = ""
    drivetrain: Drivetrain = "petrol"
    gearbox: Gearbox = "manual"
    asking_price_cents: PriceCents | None = None
    mileage_km: MileageKm | None = None
    first_registration_month: CalendarMonth | None = None
    vin: Vin | None = None
    seller_contact: SingleLineText | None = None
    report_document_id: UUID | None = None


class CheckCreateRequest(OptionalCheckFields):
    id: UUID
    title: RequiredText
    date: datetime.date
    items: list[CheckItemCreateRequest] = Field(default_factory=list, max_length=MAX_ITEM_COUNT)


class CheckUpdateRequest(OptionalCheckFields):
    title: RequiredText = OMITTED
    date: datetime.date = OMITTED


class CheckResponse(Schema):
    id: UUID
    title: str
    date: datetime.date
    location: str | None
    status: CheckStatus
    make: str
    model: str
    drivetrain: Drivetrain
    gearbox: Gearbox
    asking_price_cents: int | None
    mileage_km: int | None
    first_registration_month: str | None
    vin: str | None
    seller_contact: str | None
    report_document_id: UUID | None
    items: list[CheckItemResponse]
    created_at: datetime.datetime
