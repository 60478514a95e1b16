from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from handschlag.models.base import Record
from handschlag.models.vehicle import Vehicle

AppointmentType = Literal["inspection", "insurance", "service", "other"]


class Appointment(Record):
    """Has no notification ID: each phone schedules its own notifications."""

    __tablename__ = "appointments"

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"), index=True)
    type: Mapped[AppointmentType] = mapped_column(Text)
    due_date: Mapped[date]
    remind_days_before: Mapped[int]
    is_reminder_enabled: Mapped[bool] = mapped_column(default=True)
    repeat_interval_months: Mapped[int | None]
    note: Mapped[str | None]
    done: Mapped[bool] = mapped_column(default=False)
