from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.clock import get_current_time
from handschlag.models.base import Record
from handschlag.models.user import User

VehicleColor = Literal[
    "black",
    "grey",
    "silver",
    "white",
    "blue",
    "teal",
    "green",
    "yellow",
    "orange",
    "red",
    "burgundy",
    "brown",
]


class Vehicle(Record):
    __tablename__ = "vehicles"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    make: Mapped[str]
    model: Mapped[str]
    nickname: Mapped[str | None]
    color: Mapped[VehicleColor | None] = mapped_column(Text)
    # A deregistered car has no plate, a classic no 17-character VIN, an import no HSN or TSN.
    plate: Mapped[str | None]
    vin: Mapped[str | None]
    hsn: Mapped[str | None]
    tsn: Mapped[str | None]
    first_registration: Mapped[date | None]
    # As the owner typed it. Service entries never overwrite it.
    mileage_km: Mapped[int]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
