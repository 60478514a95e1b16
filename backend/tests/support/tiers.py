from datetime import timedelta

from sqlalchemy import update

from handschlag.clock import get_current_time
from handschlag.models.user import User
from tests.support.rows import execute_statement

PREMIUM_OFFSET_BY_TIER = {"premium": timedelta(days=30), "lapsed": timedelta(days=-1)}


def get_premium_expiry(tier):
    """`tier` is "free", "premium" or "lapsed"."""
    return None if tier == "free" else get_current_time() + PREMIUM_OFFSET_BY_TIER[tier]


async def set_tier(context, account, tier):
    statement = update(User).where(User.id == account.user_id)
    await execute_statement(context, statement.values(premium_expires_at=get_premium_expiry(tier)))
