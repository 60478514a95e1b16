from fastapi import APIRouter
from sqlalchemy import select

from handschlag.clock import get_current_time
from handschlag.routes.dependencies import Session
from handschlag.schemas.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(server_time=get_current_time())
