import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from handschlag.schemas.attachment import AttachmentResponse
from handschlag.schemas.base import OMITTED, MultiLineText, Schema, SingleLineText
from handschlag.schemas.vehicle_fields import MileageKm

MAX_ATTACHMENT_COUNT = 20
MAX_COST_CENTS = 1_000_000_000

CostCents = Annotated[int, Field(ge=0, le=MAX_COST_CENTS)]
AttachmentIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)]
Description = Annotated[MultiLineText, StringConstraints(strip_whitespace=True, min_length=1)]


class OptionalServiceEntryFields(Schema):
    workshop: SingleLineText | None = None
    cost_cents: CostCents | None = None
    attachment_ids: AttachmentIds = Field(default_factory=list)


class ServiceEntryCreateRequest(OptionalServiceEntryFields):
    id: UUID
    vehicle_id: UUID
    date: datetime.date
    mileage_km: MileageKm
    description: Description


class ServiceEntryUpdateRequest(OptionalServiceEntryFields):
    """`attachmentIds` replaces the entry's list. `addedAttachmentIds` and `removedAttachmentIds`
    apply after it and keep every other attachment, so that edits from two phones merge.
    """

    date: datetime.date = OMITTED
    mileage_km: MileageKm = OMITTED
    description: Description = OMITTED
    added_attachment_ids: AttachmentIds = Field(default_factory=list)
    removed_attachment_ids: list[UUID] = Field(default_factory=list)


class ServiceEntryResponse(Schema):
    id: UUID
    vehicle_id: UUID
    date: datetime.date
    mileage_km: int
    workshop: str | None
    description: str
    cost_cents: int | None
    is_from_previous_owner: bool
    is_edited_after_transfer: bool
    created_at: datetime.datetime
    attachments: list[AttachmentResponse]
