from fastapi import APIRouter

from handschlag.routes.dependencies import AUTHENTICATED, CurrentUser
from handschlag.schemas.user import UserResponse

router = APIRouter(prefix="/account", tags=["account"], dependencies=[AUTHENTICATED])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)
