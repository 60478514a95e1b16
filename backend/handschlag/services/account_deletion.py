from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from handschlag.context import AppContext
from handschlag.models.auth import AuthSession, SignInCode
from handschlag.models.transfer import HistoryTransfer
from handschlag.models.user import User
from handschlag.services.auth_sessions import revoke_auth_sessions
from handschlag.services.contracts.lifecycle import release_user_contracts
from handschlag.services.storage import schedule_file_cleanup
from handschlag.services.transfers import delete_transfers


async def delete_user(context: AppContext, session: AsyncSession, user: User) -> None:
    """Delete `user` and, after the commit, their files. Rows not named here cascade."""
    # Contracts are locked before the user, as in every contract change; the reverse deadlocks.
    await release_user_contracts(context, session, user.id)
    # The lock blocks new foreign keys to the user. The second pass releases a contract that another
    # of the user's phones created or joined before the lock was taken.
    await session.execute(select(User.id).where(User.id == user.id).with_for_update())
    await release_user_contracts(context, session, user.id)
    # The files of an incoming transfer are in the seller's directory.
    await delete_transfers(context, session, HistoryTransfer.to_user_id == user.id)
    await revoke_auth_sessions(context, session, AuthSession.user_id == user.id)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
    schedule_file_cleanup(context, session, user.id)
