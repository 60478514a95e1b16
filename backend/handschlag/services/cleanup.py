"""Removes expired data. Every reader checks expiry itself, so a missed run grants nothing."""

from datetime import timedelta

from sqlalchemy import delete

from handschlag.clock import get_current_time
from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.models.auth import AuthSession, SignInCode, SocketConnection
from handschlag.models.passkey import PasskeyChallenge
from handschlag.services.attachments import delete_unclaimed_attachments
from handschlag.services.auth_sessions import revoke_auth_sessions
from handschlag.services.contracts.invites import clear_expired_invites
from handschlag.services.transfers import delete_expired_transfers

# A killed API process leaves its sockets' rows behind. A socket that is still open when its row is
# deleted is disconnected by its process, and the app reconnects.
SOCKET_LIFETIME = timedelta(days=1)


async def delete_expired_records(context: AppContext) -> None:
    """Use one transaction per area: holding two areas' locks could deadlock with a request."""
    now = get_current_time()
    async with open_transaction(context.engine) as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
        await revoke_auth_sessions(context, session, AuthSession.expires_at <= now)
    async with open_transaction(context.engine) as session:
        is_expired = SocketConnection.created_at <= now - SOCKET_LIFETIME
        await session.execute(delete(SocketConnection).where(is_expired))
    async with open_transaction(context.engine) as session:
        await clear_expired_invites(session)
    async with open_transaction(context.engine) as session:
        await delete_expired_transfers(context, session)
    async with open_transaction(context.engine) as session:
        await delete_unclaimed_attachments(session)
