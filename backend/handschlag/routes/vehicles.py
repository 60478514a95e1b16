from uuid import UUID

from fastapi import APIRouter

from handschlag.models.vehicle import Vehicle
from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Pagination, Session
from handschlag.schemas.base import Page
from handschlag.schemas.vehicle import VehicleCreateRequest, VehicleResponse, VehicleUpdateRequest
from handschlag.services import vehicles
from handschlag.services.pagination import fetch_page

router = APIRouter(prefix="/vehicles", tags=["vehicles"], dependencies=[AUTHENTICATED])


@router.get("")
async def list_vehicles(
    session: Session, user: CurrentUser, page: Pagination
) -> Page[VehicleResponse]:
    records, next_cursor = await fetch_page(session, vehicles.select_vehicles(user), Vehicle, page)
    items = [VehicleResponse.model_validate(record) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_vehicle(
    body: VehicleCreateRequest, session: Session, user: CurrentUser
) -> VehicleResponse:
    return VehicleResponse.model_validate(await vehicles.create_vehicle(session, user, body))


@router.get("/{vehicle_id}")
async def get_vehicle(vehicle_id: UUID, session: Session, user: CurrentUser) -> VehicleResponse:
    return VehicleResponse.model_validate(await vehicles.get_vehicle(session, user, vehicle_id))


@router.patch("/{vehicle_id}")
async def update_vehicle(
    vehicle_id: UUID, body: VehicleUpdateRequest, session: Session, user: CurrentUser
) -> VehicleResponse:
    vehicle = await vehicles.update_vehicle(session, user, vehicle_id, body)
    return VehicleResponse.model_validate(vehicle)


@router.delete("/{vehicle_id}", status_code=204)
async def delete_vehicle(
    vehicle_id: UUID, context: Context, session: Session, user: CurrentUser
) -> None:
    await vehicles.delete_vehicle(context, session, user, vehicle_id)
