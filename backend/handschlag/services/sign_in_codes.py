import asyncio
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.clock import get_current_time
from handschlag.codes import normalize_code
from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.errors import InvalidInputError
from handschlag.integrations.mail import Mail
from handschlag.lang.auth import CODE_EXPIRED, CODE_INCORRECT, CODE_MAIL_BODY, CODE_MAIL_SUBJECT
from handschlag.lang.message import Locale
from handschlag.models.auth import SignInCode

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_sign_in_code(context: AppContext, email: str, locale: Locale) -> None:
    """Replace the code of `email` and mail the new one. A mailer failure fails the request."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with open_transaction(context.engine) as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    subject = CODE_MAIL_SUBJECT.format(code=code).translate(locale)
    body = CODE_MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES).translate(locale)
    await context.mailer.send_mail(Mail(email, subject, body))


async def record_attempt(context: AppContext, email: str) -> str | None:
    """Return the code's hash, or None if it has expired or has no attempts left.

    The increment commits in its own transaction, so it survives the request's rollback.
    """
    async with open_transaction(context.engine) as session:
        return await session.scalar(
            update(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
                SignInCode.expires_at > get_current_time(),
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hash)
        )


async def consume_sign_in_code(
    context: AppContext, session: AsyncSession, email: str, typed_code: str
) -> None:
    code_hash = await record_attempt(context, email)
    if code_hash is None:
        raise InvalidInputError(CODE_EXPIRED)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, normalize_code(typed_code), code_hash):
        raise InvalidInputError(CODE_INCORRECT)
    deleted_email = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if deleted_email is None:
        raise InvalidInputError(CODE_EXPIRED)
