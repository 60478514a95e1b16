from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.backend.tiers import Tier
from handschlag.clock import get_current_time
from handschlag.context import AppContext
from handschlag.models.appointment import Appointment, AppointmentType
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle


def build_appointment(
    vehicle: Vehicle,
    appointment_type: AppointmentType,
    days_until_due: int,
    repeat_interval_months: int,
    note: str | None = None,
) -> Appointment:
    return Appointment(
        vehicle_id=vehicle.id,
        type=appointment_type,
        due_date=get_current_time().date() + timedelta(days=days_until_due),
        remind_days_before=7,
        repeat_interval_months=repeat_interval_months,
        note=note,
    )


async def seed_garage(context: AppContext, session: AsyncSession, users: dict[Tier, User]) -> None:
    """The free user's garage stays empty."""
    golf = Vehicle(
        owner_id=users["premium"].id,
        nickname="Familiengolf",
        make="VW",
        model="Golf Variant",
        color="grey",
        plate="M AB 1234",
        vin="WVWZZZAUZKP512345",
        hsn="0603",
        tsn="BJM",
        first_registration=date(2019, 3, 14),
        mileage_km=84_200,
    )
    zoe = Vehicle(
        owner_id=users["premium"].id,
        nickname="Stadtflitzer",
        make="Renault",
        model="Zoe",
        color="teal",
        plate="M ZE 88E",
        vin="VF1AG000X66123456",
        hsn="3333",
        tsn="BKW",
        first_registration=date(2021, 6, 2),
        mileage_km=31_050,
    )
    corsa = Vehicle(
        owner_id=users["premium"].id,
        nickname="Omas Corsa",
        make="Opel",
        model="Corsa",
        color="burgundy",
        plate="TÖL-K 512",
        vin="W0L0SDL68B4123456",
        hsn="0035",
        tsn="AFJ",
        first_registration=date(2011, 9, 20),
        mileage_km=142_900,
    )
    fabia = Vehicle(
        owner_id=users["lapsed"].id,
        make="Škoda",
        model="Fabia",
        color="blue",
        plate="A-SY 407",
        vin="TMBEP6NJ5HZ123456",
        hsn="8004",
        tsn="APN",
        first_registration=date(2017, 5, 8),
        mileage_km=96_400,
    )
    # One flush per vehicle gives each a later creation time, which orders the garage.
    for vehicle in (golf, zoe, corsa, fabia):
        session.add(vehicle)
        await session.flush()
    session.add_all(
        [
            build_appointment(golf, "inspection", 12, 24, "Fahrzeugschein mitnehmen"),
            build_appointment(golf, "other", 81, 6, "Reifenwechsel"),
            build_appointment(zoe, "service", 124, 12),
            build_appointment(corsa, "insurance", -3, 12, "Tarife vergleichen"),
            build_appointment(fabia, "inspection", 140, 24),
        ]
    )
