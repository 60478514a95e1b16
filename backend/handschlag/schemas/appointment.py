from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from handschlag.models.appointment import AppointmentType
from handschlag.schemas.base import OMITTED, MultiLineText, Schema

RemindDaysBefore = Annotated[int, Field(ge=0, le=60)]
RepeatIntervalMonths = Annotated[int, Field(ge=1, le=120)]


class OptionalAppointmentFields(Schema):
    is_reminder_enabled: bool = True
    repeat_interval_months: RepeatIntervalMonths | None = None
    note: MultiLineText | None = None
    done: bool = False


class AppointmentCreateRequest(OptionalAppointmentFields):
    id: UUID
    vehicle_id: UUID
    type: AppointmentType
    due_date: date
    remind_days_before: RemindDaysBefore


class AppointmentUpdateRequest(OptionalAppointmentFields):
    vehicle_id: UUID = OMITTED
    type: AppointmentType = OMITTED
    due_date: date = OMITTED
    remind_days_before: RemindDaysBefore = OMITTED


class AppointmentResponse(Schema):
    id: UUID
    vehicle_id: UUID
    type: AppointmentType
    due_date: date
    remind_days_before: int
    is_reminder_enabled: bool
    repeat_interval_months: int | None
    note: str | None
    done: bool
