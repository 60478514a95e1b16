from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import generate_challenge

from handschlag.clock import get_current_time
from handschlag.errors import InvalidInputError
from handschlag.lang.passkeys import CHALLENGE_EXPIRED
from handschlag.models.passkey import PasskeyChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)


async def issue_challenge(session: AsyncSession, user_id: UUID | None) -> bytes:
    """`user_id` is the registering user, or None for a sign-in. Expired challenges are deleted."""
    now = get_current_time()
    await session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
    challenge = generate_challenge()
    session.add(
        PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=now + CHALLENGE_LIFETIME)
    )
    return challenge


async def consume_challenge(session: AsyncSession, challenge: bytes, user_id: UUID | None) -> None:
    """Delete `challenge` and commit, so that a response that fails verification uses it up too."""
    expires_at = await session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.challenge == challenge,
            PasskeyChallenge.user_id.is_not_distinct_from(user_id),
        )
        .returning(PasskeyChallenge.expires_at)
    )
    await session.commit()
    if expires_at is None or expires_at <= get_current_time():
        raise InvalidInputError(CHALLENGE_EXPIRED)
