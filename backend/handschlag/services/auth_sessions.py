"""Session tokens and the sockets that they authenticate."""

from datetime import timedelta
from functools import partial
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from handschlag.clock import get_current_time
from handschlag.context import AppContext
from handschlag.database import run_after_commit
from handschlag.errors import UnauthorizedError
from handschlag.lang.auth import SIGN_IN_REQUIRED
from handschlag.models.auth import AuthSession, SocketConnection
from handschlag.models.user import User
from handschlag.schemas.auth import SignInResponse
from handschlag.schemas.user import UserResponse

# Expiry clears the phone's reminders, so a session outlasts the 24-month inspection interval.
SESSION_LIFETIME = timedelta(days=3 * 365)
JWT_ALGORITHM = "HS256"


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def create_auth_session(
    context: AppContext, session: AsyncSession, user: User
) -> SignInResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    token = jwt.encode(claims, load_signing_key(context), JWT_ALGORITHM)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


async def authenticate_token(context: AppContext, session: AsyncSession, token: str) -> AuthSession:
    """Return the session that `token` names, with its user loaded."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(context),
            [JWT_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthorizedError(SIGN_IN_REQUIRED) from error
    auth_session = await session.get(
        AuthSession, UUID(claims["sid"]), options=[joinedload(AuthSession.user)]
    )
    if auth_session is None:
        raise UnauthorizedError(SIGN_IN_REQUIRED)
    return auth_session


async def list_socket_ids(session: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Return the open sockets, on every process, of the auth sessions matching `condition`."""
    statement = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    return list(await session.scalars(statement))


async def revoke_auth_sessions(
    context: AppContext, session: AsyncSession, condition: ColumnElement[bool]
) -> None:
    """Delete the auth sessions matching `condition` and disconnect their sockets."""
    for socket_id in await list_socket_ids(session, condition):
        run_after_commit(session, partial(context.socket_server.disconnect, socket_id))
    await session.execute(delete(AuthSession).where(condition))


async def register_socket(session: AsyncSession, auth_session: AuthSession, socket_id: str) -> None:
    session.add(SocketConnection(socket_id=socket_id, auth_session_id=auth_session.id))
    await session.flush()


async def unregister_socket(session: AsyncSession, socket_id: str) -> None:
    await session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))
