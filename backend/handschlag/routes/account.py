from fastapi import APIRouter

from handschlag.routes.dependencies import AUTHENTICATED, CurrentUser
from handschlag.schemas.user import AccountUpdate, UserResponse

router = APIRouter(prefix="/account", tags=["account"], dependencies=[AUTHENTICATED])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(body: AccountUpdate, user: CurrentUser) -> UserResponse:
    user.locale = body.locale
    return UserResponse.model_validate(user)
