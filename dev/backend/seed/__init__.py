"""Invented sample data for the three test logins."""

from sqlalchemy import select

from dev.backend.seed.checks import seed_checks
from dev.backend.seed.contracts import seed_contracts
from dev.backend.seed.garage import seed_garage
from dev.backend.seed.service_book import seed_service_book
from dev.backend.tiers import Tier, set_tier
from handschlag.context import AppContext
from handschlag.database import open_transaction
from handschlag.models.user import User
from handschlag.services.users import get_or_create_user

EMAIL_BY_TIER: dict[Tier, str] = {
    "premium": "erika@example.org",
    "free": "jonas@example.org",
    "lapsed": "selin@example.org",
}


async def seed_database(context: AppContext) -> None:
    """Seed an empty database; leave any other as it is."""
    async with open_transaction(context.engine) as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            users: dict[Tier, User] = {}
            for tier, email in EMAIL_BY_TIER.items():
                users[tier] = await get_or_create_user(session, email, "de")
                set_tier(users[tier], tier)
            for seed in (seed_garage, seed_service_book, seed_checks, seed_contracts):
                await seed(context, session, users)
    # The pooled connections belong to this event loop, and the server starts another.
    await context.engine.dispose()
