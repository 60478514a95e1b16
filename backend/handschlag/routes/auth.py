from fastapi import APIRouter

from handschlag.models.auth import AuthSession
from handschlag.routes.dependencies import (
    ClientAddress,
    Context,
    CurrentAuthSession,
    RequestLocale,
    Session,
)
from handschlag.schemas.auth import CodeRequest, SignInResponse, VerifyRequest
from handschlag.services.auth_sessions import create_auth_session, revoke_auth_sessions
from handschlag.services.rate_limits import enforce_rate_limits
from handschlag.services.sign_in_codes import consume_sign_in_code, send_sign_in_code
from handschlag.services.users import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest, context: Context, locale: RequestLocale, client_address: ClientAddress
) -> None:
    await enforce_rate_limits(
        context, "request_code", account=body.email, client_address=client_address
    )
    await send_sign_in_code(context, body.email, locale)


@router.post("/verify")
async def verify_code(
    body: VerifyRequest,
    context: Context,
    session: Session,
    locale: RequestLocale,
    client_address: ClientAddress,
) -> SignInResponse:
    await enforce_rate_limits(
        context, "verify_code", account=body.email, client_address=client_address
    )
    await consume_sign_in_code(context, session, body.email, body.verification_code)
    user = await get_or_create_user(session, body.email, locale)
    return await create_auth_session(context, session, user)


@router.delete("/session", status_code=204)
async def sign_out(context: Context, session: Session, auth_session: CurrentAuthSession) -> None:
    await revoke_auth_sessions(context, session, AuthSession.id == auth_session.id)
