from sqlalchemy.ext.asyncio import AsyncSession

from dev.backend.tiers import Tier
from handschlag.context import AppContext
from handschlag.models.user import User


async def seed_checks(context: AppContext, session: AsyncSession, users: dict[Tier, User]) -> None:
    pass
