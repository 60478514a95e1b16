import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.base import Record
from handschlag.models.vehicle import Vehicle


class ServiceEntry(Record):
    __tablename__ = "service_entries"
    __table_args__ = (Index(None, "vehicle_id", "created_at", "id"),)

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"))
    date: Mapped[datetime.date]
    mileage_km: Mapped[int]
    workshop: Mapped[str | None]
    description: Mapped[str]
    cost_cents: Mapped[int | None]
    # On a transferred copy, the ID of the entry that its author created. It has no foreign key,
    # because the copy outlives that entry.
    original_entry_id: Mapped[UUID | None]
    is_edited_after_transfer: Mapped[bool] = mapped_column(default=False)
