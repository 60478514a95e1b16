from fastapi import APIRouter

from handschlag.routes.dependencies import AUTHENTICATED, Context, CurrentUser, Session
from handschlag.schemas.user import AccountUpdate, UserResponse
from handschlag.services.account_deletion import delete_user

router = APIRouter(prefix="/account", tags=["account"], dependencies=[AUTHENTICATED])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(body: AccountUpdate, user: CurrentUser) -> UserResponse:
    user.locale = body.locale
    return UserResponse.model_validate(user)


@router.delete("", status_code=204)
async def delete_account(context: Context, session: Session, user: CurrentUser) -> None:
    await delete_user(context, session, user)
