from datetime import timedelta
from typing import Literal

from handschlag.clock import get_current_time
from handschlag.models.user import User

Tier = Literal["free", "premium", "lapsed"]

PREMIUM_OFFSET_BY_TIER = {"premium": timedelta(days=365), "lapsed": timedelta(days=-14)}


def set_tier(user: User, tier: Tier) -> None:
    offset = PREMIUM_OFFSET_BY_TIER.get(tier)
    user.premium_expires_at = get_current_time() + offset if offset else None
