from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from handschlag.models.passkey import Passkey
from handschlag.routes.dependencies import (
    AUTHENTICATED,
    ClientAddress,
    Context,
    CurrentUser,
    Pagination,
    Session,
)
from handschlag.schemas.auth import SignInResponse
from handschlag.schemas.base import Page
from handschlag.schemas.passkeys import (
    AddPasskeyRequest,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
    PasskeyResponse,
    PasskeySignInRequest,
)
from handschlag.services import passkeys
from handschlag.services.auth_sessions import create_auth_session
from handschlag.services.pagination import fetch_page
from handschlag.services.rate_limits import ADDRESS_LIMIT, enforce_limit, enforce_rate_limits
from handschlag.services.relying_party import build_android_asset_links, build_apple_association

router = APIRouter(tags=["passkeys"])
account_router = APIRouter(prefix="/passkeys", dependencies=[AUTHENTICATED])


@router.post("/auth/passkey/options")
async def create_passkey_sign_in_options(
    context: Context, session: Session, client_address: ClientAddress
) -> PasskeyRequestOptions:
    await enforce_limit(context, ADDRESS_LIMIT, "passkey_sign_in", "address", client_address)
    return await passkeys.create_sign_in_options(context.settings, session)


@router.post("/auth/passkey")
async def sign_in_with_passkey(
    body: PasskeySignInRequest, context: Context, session: Session
) -> SignInResponse:
    user = await passkeys.authenticate_passkey(context.settings, session, body.credential)
    return await create_auth_session(context, session, user)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: Context) -> dict[str, Any]:
    return build_apple_association(context.settings)


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(context: Context) -> list[dict[str, Any]]:
    return build_android_asset_links(context.settings)


@account_router.post("/options")
async def create_passkey_registration_options(
    context: Context, session: Session, user: CurrentUser, client_address: ClientAddress
) -> PasskeyCreationOptions:
    await enforce_rate_limits(
        context, "passkey_registration", account=str(user.id), client_address=client_address
    )
    return await passkeys.create_registration_options(context.settings, session, user)


@account_router.post("", status_code=201)
async def add_passkey(
    body: AddPasskeyRequest, context: Context, session: Session, user: CurrentUser
) -> PasskeyResponse:
    passkey = await passkeys.register_passkey(context.settings, session, user, body)
    return PasskeyResponse.model_validate(passkey)


@account_router.get("")
async def list_passkeys(
    session: Session, user: CurrentUser, page: Pagination
) -> Page[PasskeyResponse]:
    statement = select(Passkey).where(Passkey.user_id == user.id)
    records, next_cursor = await fetch_page(session, statement, Passkey, page)
    items = [PasskeyResponse.model_validate(record) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@account_router.delete("/{passkey_id}", status_code=204)
async def delete_passkey(passkey_id: UUID, session: Session, user: CurrentUser) -> None:
    await passkeys.delete_passkey(session, user, passkey_id)


router.include_router(account_router)
