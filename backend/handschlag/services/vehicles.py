from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.models.user import User
from handschlag.models.vehicle import Vehicle
from handschlag.schemas.vehicle import VehicleCreateRequest, VehicleUpdateRequest
from handschlag.services.records import get_owned_record, insert_record_once, update_record
from handschlag.services.storage import schedule_file_cleanup


def select_vehicles(user: User) -> Select[Vehicle]:
    return select(Vehicle).where(Vehicle.owner_id == user.id)


async def get_vehicle(session: AsyncSession, user: User, vehicle_id: UUID) -> Vehicle:
    return await get_owned_record(session, select_vehicles(user), Vehicle, vehicle_id)


async def create_vehicle(session: AsyncSession, user: User, body: VehicleCreateRequest) -> Vehicle:
    values = body.model_dump() | {"owner_id": user.id}
    vehicle, _ = await insert_record_once(session, select_vehicles(user), Vehicle, body.id, values)
    return vehicle


async def update_vehicle(
    session: AsyncSession, user: User, vehicle_id: UUID, body: VehicleUpdateRequest
) -> Vehicle:
    vehicle = await get_vehicle(session, user, vehicle_id)
    await update_record(session, vehicle, body.model_dump(exclude_unset=True))
    return vehicle


async def delete_vehicle(
    context: AppContext, session: AsyncSession, user: User, vehicle_id: UUID
) -> None:
    """Foreign keys cascade to the vehicle's appointments, service entries and attachments."""
    await session.delete(await get_vehicle(session, user, vehicle_id))
    schedule_file_cleanup(context, session, user.id)
