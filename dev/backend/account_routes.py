"""Test logins, the mailbox and the premium switch."""

import re

from fastapi import APIRouter, Request

from dev.backend.tiers import Tier, set_tier
from handschlag.errors import NotFoundError
from handschlag.routes.dependencies import Context, CurrentUser, RequestLocale, Session
from handschlag.schemas.auth import NormalizedEmail, SignInResponse
from handschlag.schemas.base import Schema
from handschlag.schemas.user import UserResponse
from handschlag.services.auth_sessions import create_auth_session
from handschlag.services.users import get_or_create_user

router = APIRouter(prefix="/dev")


class TestSignInRequest(Schema):
    email: NormalizedEmail
    tier: Tier | None = None


class MailboxResponse(Schema):
    verification_code: str


class PremiumRequest(Schema):
    is_premium: bool


@router.post("/sign-in")
async def sign_in_test_user(
    body: TestSignInRequest, context: Context, session: Session, locale: RequestLocale
) -> SignInResponse:
    user = await get_or_create_user(session, body.email, locale)
    if body.tier is not None:
        set_tier(user, body.tier)
    return await create_auth_session(context, session, user)


@router.get("/mailbox")
async def read_mailbox(email: NormalizedEmail, request: Request) -> MailboxResponse:
    mail = request.app.state.mailer.latest_mail_by_recipient.get(email)
    if mail is None:
        raise NotFoundError
    return MailboxResponse(verification_code=re.findall(r"\d{6}", mail.body)[0])


@router.put("/premium")
async def set_premium(body: PremiumRequest, user: CurrentUser) -> UserResponse:
    if body.is_premium:
        set_tier(user, "premium")
    elif user.is_premium:
        set_tier(user, "lapsed")
    return UserResponse.model_validate(user)
